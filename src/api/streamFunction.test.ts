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

  finishResponse(text, status = 200) {
    this.status = status;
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

test('an error frame rejects with its details', async () => {
  const { request, result } = await startCall();
  request.finishResponse(`data: ${ERROR_BODY}\n\n`);
  await expect(result).rejects.toMatchObject({ code: 'resource-exhausted', retryAt: 5 });
});

test.each([
  [429, 'Rate exceeded.', /is busy/],
  [500, '{"error":{"status":"INTERNAL"}}', /is busy/],
  [503, '<html>Service Unavailable</html>', /is busy/],
  [404, 'Not Found', /Something went wrong/],
])('HTTP %i with the body %s rejects with %p', async (status, body, messagePattern) => {
  const { request, result } = await startCall();
  request.finishResponse(body, status);
  await expect(result).rejects.toThrow(messagePattern);
});

test.each([
  ['ends without a result', 'data: {"message":"Try"}\n\n'],
  ['ends inside a frame', 'data: {"resu'],
  ['is not an event stream', '<html>Sign in to this network</html>\n\n'],
])('a response that %s rejects as offline', async (_name, body) => {
  const { request, result } = await startCall();
  request.finishResponse(body);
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
