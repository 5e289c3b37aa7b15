import { expect, test } from './support/fixtures';

test('a response that fails its schema is logged without its text', async ({ page }) => {
  await page.route('**/searchWineries', route =>
    route.fulfill({ json: { result: { wineries: 'Private words' } } }),
  );
  const [response] = await Promise.all([
    page.waitForResponse('**/logClientError'),
    page.goto('/wineries'),
  ]);

  expect(response.status()).toBe(200);
  expect(response.request().postDataJSON().data).toMatchObject({
    kind: 'response',
    source: 'searchWineries',
    schemaIssues: expect.arrayContaining([{ path: 'wineries', code: 'invalid_type' }]),
  });
  expect(response.request().postData()).not.toContain('Private words');
});
