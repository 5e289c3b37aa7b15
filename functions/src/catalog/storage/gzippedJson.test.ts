import { gzipJson, parseGzippedJson } from './gzippedJson';

test.each([
  ['non-ASCII text', ['Château d’Yquem', '\\é', '🍷']],
  ['output of several chunks', 'a'.repeat(100_000)],
])('parsing restores %s', async (_description, value) => {
  expect(await parseGzippedJson(await gzipJson(value))).toEqual(value);
});
