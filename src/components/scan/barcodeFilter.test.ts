import { createBarcodeFilter, MIN_ABSENCE_MS } from './barcodeFilter';

let filter;

beforeEach(() => {
  filter = createBarcodeFilter();
  filter.recordSighting('first', 0);
});

test('a code that stays in view is not reported again', () => {
  const times = [1, 2, 3].map(step => step * (MIN_ABSENCE_MS - 1));
  expect(times.map(time => filter.recordSighting('first', time))).toEqual([false, false, false]);
});

test('a code that is still in view after a pause is not reported again', () => {
  filter.resumeDetection(60_000);
  expect(filter.recordSighting('first', 61_000)).toBe(false);
});

test('a code that left the view is reported again', () => {
  expect(filter.recordSighting('first', MIN_ABSENCE_MS)).toBe(true);
});

test('two codes that alternate are each reported once', () => {
  expect(['second', 'first', 'second'].map(digits => filter.recordSighting(digits, 1))).toEqual([
    true,
    false,
    false,
  ]);
});
