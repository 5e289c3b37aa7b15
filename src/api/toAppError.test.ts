import { defineContract } from '@corklight/core/callable';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore/lite';
import { z } from 'zod';
import { callFunction } from './callFunction';
import { fetchDocument } from './documents';
import { initializeFirebase } from './firebase';
import { toAppError } from './toAppError';

// These tests run the real SDKs on a mocked `fetch`, because toAppError parses their messages.

const CONTRACT = defineContract('echo', z.object({}), z.string());
const HTML_BODY = '<html>Server Error</html>';
const JSON_BODY = '{"error":{"status":"INTERNAL","message":"Internal error encountered."}}';

function mockResponse(status, body) {
  fetch.mockImplementation(async () => new Response(body, { status }));
}

beforeAll(() => {
  global.fetch = jest.fn();
  const { firestore } = initializeFirebase(
    {
      firebase: { apiKey: 'test-key', projectId: 'demo-test' },
      functionsUrl: 'http://127.0.0.1/functions',
    },
    inMemoryPersistence,
  );
  connectFirestoreEmulator(firestore, '127.0.0.1', 0);
  setLogLevel('silent');
});

describe.each([
  ['a function call', () => callFunction(CONTRACT, {})],
  ['a document read', () => fetchDocument('wines', 'wine-1', z.unknown())],
])('%s', (_name, sendRequest) => {
  test.each(['Network request failed', 'Network request timed out', 'Failed to fetch'])(
    'is offline if fetch rejects with "%s"',
    async message => {
      fetch.mockRejectedValue(new TypeError(message));
      await expect(sendRequest()).rejects.toMatchObject({ code: 'offline' });
    },
  );

  test.each([
    [429, HTML_BODY],
    [500, ''],
    [500, JSON_BODY],
    [502, HTML_BODY],
    [503, JSON_BODY],
    [504, JSON_BODY],
  ])('is unavailable after HTTP %i with the body %p', async (status, body) => {
    mockResponse(status, body);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

test('a write that lost a lock conflict is unavailable, not internal', () => {
  expect(toAppError({ code: 'aborted', message: 'Lock timeout.' }).code).toBe('unavailable');
});

test('a function’s error details take precedence over the HTTP status', async () => {
  const details = { code: 'resource-exhausted', message: 'Limit reached.', retryAt: 5 };
  mockResponse(429, JSON.stringify({ error: { status: 'RESOURCE_EXHAUSTED', details } }));
  await expect(callFunction(CONTRACT, {})).rejects.toMatchObject(details);
});

test('a function call with a rejected ID token is unauthenticated', async () => {
  mockResponse(401, '{"error":{"status":"UNAUTHENTICATED"}}');
  await expect(callFunction(CONTRACT, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a function call that a captive portal answers is offline', async () => {
  mockResponse(200, '<html>Sign in to this Wi-Fi</html>');
  await expect(callFunction(CONTRACT, {})).rejects.toMatchObject({ code: 'offline' });
});
