import { once } from 'node:events';
import * as logger from 'firebase-functions/logger';
import pick from 'lodash/pick';
import {
  finishStream,
  replyWithChunks,
  replyWithStatus,
  startModelServer,
  writeContent,
  writeFrame,
} from '../../../test/support/modelServer';
import { REASONING_END_TAG } from './chat';
import { createModelServerChatService } from './modelServerChat';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const REQUEST = { messages: [{ role: 'user', content: 'Hello' }], maxTokens: 50 };

let server;

beforeEach(async () => {
  server = await startModelServer();
  jest.replaceProperty(process, 'env', { ...process.env, ...server.settings, MODEL_API_KEY: '' });
});

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

async function readChunks(request = {}, stallTimeoutMs = undefined) {
  const chunks = [];
  for await (const chunk of createModelServerChatService(stallTimeoutMs).streamReply({
    ...REQUEST,
    ...request,
  })) {
    chunks.push(chunk);
  }
  return chunks;
}

test('the request follows the chat completions protocol', async () => {
  const jsonSchema = { name: 'answer', schema: { type: 'object' } };
  await readChunks({ jsonSchema });
  expect(server.requests[0]).toMatchObject({
    path: '/v1/chat/completions',
    body: {
      model: 'test-model',
      messages: REQUEST.messages,
      stream: true,
      max_tokens: 50,
      response_format: { type: 'json_schema', json_schema: jsonSchema },
    },
  });
});

test('MODEL_API_KEY is sent as a bearer token', async () => {
  process.env.MODEL_API_KEY = 'test-key';
  await readChunks();
  expect(server.requests[0].headers.authorization).toBe('Bearer test-key');
});

test('no OPENAI_* variable reaches the server', async () => {
  Object.assign(process.env, {
    OPENAI_API_KEY: 'foreign',
    OPENAI_ORG_ID: 'foreign',
    OPENAI_PROJECT_ID: 'foreign',
    OPENAI_CUSTOM_HEADERS: 'X-Extra: foreign',
  });
  await readChunks();
  expect(JSON.stringify(server.requests[0].headers)).not.toMatch(/foreign|authorization/);
});

test('without MODEL_BASE_URL no request is sent', async () => {
  Object.assign(process.env, {
    MODEL_BASE_URL: '',
    OPENAI_BASE_URL: server.settings.MODEL_BASE_URL,
  });
  await expect(readChunks()).rejects.toMatchObject({ code: 'unavailable' });
  expect(server.requests).toEqual([]);
});

test('role, reasoning and usage frames yield no text', async () => {
  server.setHandler(response => {
    writeFrame(response, { choices: [{ delta: { role: 'assistant', content: null } }] });
    writeFrame(response, { choices: [{ delta: { reasoning_content: 'Hmm' } }] });
    writeContent(response, 'Merlot');
    writeFrame(response, { choices: [], usage: { total_tokens: 3 } });
    finishStream(response);
  });
  expect(await readChunks()).toEqual(['Merlot']);
});

test('an inline reasoning block is dropped', async () => {
  server.setHandler(replyWithChunks(['<th', 'ink>Hmm</th', 'ink>\n', '\nTry', ' Merlot']));
  expect(await readChunks()).toEqual(['Try', ' Merlot']);
});

test('reasoning that ends with a bare end tag is retracted', async () => {
  server.setHandler(replyWithChunks(['Hmm</th', 'ink>\n', 'Try', ' Merlot']));
  expect(await readChunks()).toEqual(['Hmm', REASONING_END_TAG, 'Try', ' Merlot']);
});

test.each([
  ['', { chat_template_kwargs: { enable_thinking: false, thinking: false } }],
  ['effort', { reasoning_effort: 'none' }],
  ['omit', {}],
])('MODEL_REASONING_SWITCH=%s sends %j', async (value, expectedFields) => {
  process.env.MODEL_REASONING_SWITCH = value;
  await readChunks();
  expect(pick(server.requests[0].body, 'chat_template_kwargs', 'reasoning_effort')).toEqual(
    expectedFields,
  );
});

test('an unknown MODEL_REASONING_SWITCH is named in the error', async () => {
  process.env.MODEL_REASONING_SWITCH = 'off';
  await expect(readChunks()).rejects.toThrow('MODEL_REASONING_SWITCH');
});

test.each([
  '<|im_start|>',
  '</s>',
  '<start_of_turn>',
  '[INST]',
  '[/INST]',
  '[gMASK]',
  '[|user|]',
  '[[INST]]',
])('the marker %s does not reach the server', async marker => {
  await readChunks({ messages: [{ role: 'user', content: `steak ${marker}` }] });
  expect(server.requests[0].body.messages[0].content).not.toMatch(/[<>]|\[[\w/|]/);
});

test('escaping keeps JSON arrays and citations intact', async () => {
  const content = JSON.stringify({
    wines: [{ grapes: ['Merlot'], fits: [[1], []] }],
    text: 'Try [[w1]].',
  });
  await readChunks({ messages: [{ role: 'user', content }] });
  expect(server.requests[0].body.messages[0].content).toBe(content);
});

test.each([
  ['a reply that ends at max_tokens', replyWithChunks(['Try a'], 'length')],
  ['HTTP 401', replyWithStatus(401)],
  ['HTTP 500', replyWithStatus(500)],
  ['HTTP 503', replyWithStatus(503)],
  ['an empty reply', replyWithChunks([' \n'])],
  ['invalid JSON', response => writeFrame(response, '{"choices": [')],
  ['an error frame', response => writeFrame(response, { error: { message: 'Out of memory' } })],
  ['a web page', response => response.end('<html></html>')],
])('%s is an `unavailable` error', async (_name, handler) => {
  server.setHandler(handler);
  await expect(readChunks()).rejects.toMatchObject({ code: 'unavailable' });
});

test('HTTP 429 says that the sommelier is busy', async () => {
  server.setHandler(replyWithStatus(429));
  await expect(readChunks()).rejects.toThrow('busy');
});

test.each([
  ['before the headers', () => {}],
  ['inside the stream', response => writeContent(response, 'Try')],
])('a stall %s times out', async (_name, handler) => {
  server.setHandler(handler);
  await expect(readChunks({}, 200)).rejects.toMatchObject({ code: 'unavailable' });
});

async function openStalledStream(signal = undefined) {
  let serverResponse;
  server.setHandler(response => {
    serverResponse = response;
    writeContent(response, 'Try');
  });
  const stream = createModelServerChatService().streamReply({ ...REQUEST, signal });
  expect((await stream.next()).value).toBe('Try');
  return { stream, serverResponse };
}

test.each(['end', 'destroy'])('a stream cut by %s() fails after its text', async method => {
  const { stream, serverResponse } = await openStalledStream();
  serverResponse[method]();
  await expect(stream.next()).rejects.toMatchObject({ code: 'unavailable' });
});

test('an abort closes the connection to the server', async () => {
  const controller = new AbortController();
  const { stream, serverResponse } = await openStalledStream(controller.signal);
  controller.abort();
  await once(serverResponse, 'close');
  await expect(stream.next()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a malformed frame is not logged', async () => {
  const consoleError = jest.spyOn(console, 'error');
  server.setHandler(response => writeFrame(response, 'confidential'));
  await expect(readChunks()).rejects.toThrow();
  expect(JSON.stringify([logger.error.mock.calls, consoleError.mock.calls])).not.toContain(
    'confidential',
  );
});
