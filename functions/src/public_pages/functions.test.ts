import '../../../test/support/environment';
import { once } from 'node:events';
import { listDeletionConsequences, PRIVACY } from '@corklight/core/privacyTexts';
import express from 'express';
import { createPublicPageFunctions } from './functions';

jest.mock('firebase-functions/logger');

let server;

async function fetchPage(path, headers = {}) {
  const response = await fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers });
  return { status: response.status, body: await response.text() };
}

beforeAll(async () => {
  server = express().use(createPublicPageFunctions().pages).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

beforeEach(() => {
  process.env.OPERATOR_NAME = 'Example Wines Ltd';
  process.env.SUPPORT_EMAIL = 'help@wines.example';
  delete process.env.TRUSTED_PROXY_COUNT;
});

afterAll(() => server.close());

describe.each([
  ['/privacy', PRIVACY.topics],
  ['/delete-account', listDeletionConsequences()],
])('%s', (path, topics) => {
  test('shows every topic that the app shows', async () => {
    const { body } = await fetchPage(path);

    expect(topics.filter(([, , text]) => !body.includes(text))).toEqual([]);
  });

  test('names the operator and links the contact address', async () => {
    expect((await fetchPage(path)).body).toMatch(/Example Wines Ltd.*"mailto:help@wines\.example"/);
  });

  test.each(['OPERATOR_NAME', 'SUPPORT_EMAIL'])('escapes %s', async name => {
    process.env[name] = '"Cork" & <Sons>';

    const { body } = await fetchPage(path);

    expect(body).toContain('&quot;Cork&quot; &amp; &lt;Sons&gt;');
    expect(body).not.toMatch(/"Cork"|<Sons>/);
  });

  test('names a missing setting', async () => {
    delete process.env.OPERATOR_NAME;

    expect(await fetchPage(path)).toEqual({
      status: 503,
      body: expect.stringContaining('OPERATOR_NAME'),
    });
  });
});

test('an unknown path is not found', async () => {
  expect((await fetchPage('/terms')).status).toBe(404);
});

test.each([
  ['', '192.0.2.3'],
  ['1', '192.0.2.2'],
  ['5', '192.0.2.1'],
])('with TRUSTED_PROXY_COUNT=%p, /client-address shows %s', async (proxyCount, expected) => {
  process.env.TRUSTED_PROXY_COUNT = proxyCount;
  const headers = { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2,192.0.2.3' };

  expect((await fetchPage('/client-address', headers)).body).toBe(expected);
});
