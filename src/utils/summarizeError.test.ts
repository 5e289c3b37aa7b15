import { AppError } from '@corklight/core/errors';
import { z } from 'zod';
import { summarizeError } from './summarizeError';

const MEMBER_TEXT = 'Anniversary';

test.each([
  ['a message', new Error(`Unexpected token in "${MEMBER_TEXT}"`)],
  ['a message that looks like a frame', new Error(`Note:\n    at ${MEMBER_TEXT} (home:7:30)`)],
  ['a thrown string', MEMBER_TEXT],
  ['a rejected value', z.object({ note: z.number() }).safeParse({ note: MEMBER_TEXT }).error],
  ['a record key', z.record(z.string(), z.number()).safeParse({ [MEMBER_TEXT]: '' }).error],
])('omits member text in %s', (_description, error) => {
  expect(JSON.stringify(summarizeError(error))).not.toContain(MEMBER_TEXT);
});

test('keeps the name and code of an error', () => {
  expect(summarizeError(new AppError('not-found', 'Gone.'))).toMatchObject({
    errorName: 'AppError',
    errorCode: 'not-found',
  });
});

test('names the field that failed its schema', () => {
  const schema = z.object({ wines: z.array(z.object({ abv: z.number() })) });
  expect(summarizeError(schema.safeParse({ wines: [{}] }).error).schemaIssues).toEqual([
    { path: 'wines.*.abv', code: 'invalid_type' },
  ]);
});

test('reads the bytecode offsets of a Hermes stack', () => {
  const stack = 'Error: Failed\n    at WineScreen (address at index.android.bundle:1:48211)';
  expect(summarizeError(Object.assign(new Error('Failed'), { stack })).stackFrames).toEqual([
    { functionName: 'WineScreen', line: 1, column: 48211 },
  ]);
});
