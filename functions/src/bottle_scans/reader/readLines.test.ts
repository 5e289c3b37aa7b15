import { selectLines } from './readLines';

const SETTINGS = { minLineScore: 0.8, maxTextLength: 60, maxTextLengthWithSmallPrint: 20 };
const HEADLINE = { height: 60, coreLength: 400, score: 0.95 };

test.each([
  ['a small vintage', { height: 14, coreLength: 40, score: 0.95 }],
  ['a long name in large type', { height: 40, coreLength: 800, score: 0.95 }],
])('reads %s', (_description, line) => {
  expect(selectLines([line, HEADLINE], SETTINGS)).toEqual([HEADLINE, line]);
});

test.each([
  ['small print beyond maxTextLengthWithSmallPrint', { height: 14, coreLength: 400, score: 0.95 }],
  ['a line below minLineScore', { height: 30, coreLength: 60, score: 0.6 }],
  ['a line that is too low to be legible', { height: 8, coreLength: 30, score: 0.95 }],
])('skips %s', (_description, line) => {
  expect(selectLines([line, HEADLINE], SETTINGS)).toEqual([HEADLINE]);
});
