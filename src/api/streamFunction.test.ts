import { defineContract } from '@corklight/core/callable';
import { z } from 'zod';
import { streamFunction } from './streamFunction';

jest.mock('./firebase', () => ({
  getFirebase: () => ({
    functionsUrl: 'http://127.0.0.1/functions',
    auth: { authStateReady: async () => {}, currentUser: { getIdToken: async () => 'id-token' } },
  }),
}));

const CONTRACT = defineContract('echo', z.object({}), z.string());
const ERROR_BODY = JSON.stringify({
  error: { details: { code: 'resource-exhausted', message: 'Limit reached.', retryAt: 5 } },
});

class FakeXmlHttpRequest {
  responseText = '';
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn(() => this.onloadend());

  send() {
    FakeXmlHttpRequest.onSend(this);
  }

  receiveText(text) {
    this.responseText += text;
    this.onprogress();
  }

  finishResponse(text) {
    this.responseText += text;
    this.onload();
    this.onloadend();
  }
}

async function startCall(signal = undefined) {
  global.XMLHttpRequest = FakeXmlHttpRequest;
  const chunks = [];
  const result = streamFunction(
    CONTRACT,
    {},
    { chunkSchema: z.string(), onChunk: chunk => chunks.push(chunk), signal },
  );
  const request = await new Promise(resolve => {
    FakeXmlHttpRequest.onSend = resolve;
  });
  return { request, chunks, result };
}

test('a frame split across progress events is delivered once, before the result', async () => {
  const { request, chunks, result } = await startCall();
  request.receiveText(': ping\n\ndata: {"mess');
  request.receiveText('age":"Try"}\n\n');
  expect(chunks).toEqual(['Try']);
  request.finishResponse('data: {"result":"done"}\n\n');
  expect([await result, chunks]).toEqual(['done', ['Try']]);
});

test.each([
  ['an error frame', `data: ${ERROR_BODY}\n\n`],
  ['a plain JSON error', ERROR_BODY],
])('%s rejects with its details', async (_name, body) => {
  const { request, result } = await startCall();
  request.finishResponse(body);
  await expect(result).rejects.toMatchObject({ code: 'resource-exhausted', retryAt: 5 });
});

test('a stream that ends without a result rejects as offline', async () => {
  const { request, result } = await startCall();
  request.finishResponse('data: {"message":"Try"}\n\n');
  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

test('a malformed frame rejects and closes the connection', async () => {
  const { request, result } = await startCall();
  request.receiveText('data: {\n\n');
  await expect(result).rejects.toMatchObject({ code: 'internal' });
  expect(request.abort).toHaveBeenCalled();
});

test('the signal aborts the request', async () => {
  const controller = new AbortController();
  const { result } = await startCall(controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'offline' });
});
