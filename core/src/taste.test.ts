import fc from 'fast-check';
import { calculateMatchScore, calculateMealScore, createTaste, TASTE_AXES } from './taste';

const toTaste = values => createTaste(axis => values[TASTE_AXES.indexOf(axis)]);
const tasteArbitrary = fc
  .array(fc.integer({ min: 10, max: 50 }), { minLength: 4, maxLength: 4 })
  .map(tenths => toTaste(tenths.map(value => value / 10)));

test.each([
  [[2, 4, 3, 3], [2, 3, 3, 4], 88],
  [[2, 4, 3, 3], [2, 4, 1.3, 4.9], 78],
  [[1, 1, 1, 1], [5, 5, 5, 5], 0],
  [[3, 3, 3, 3], [3, 3, 3, 3], 100],
])('the match score of %j and %j is %i', (first, second, expected) => {
  expect(calculateMatchScore(toTaste(first), toTaste(second))).toBe(expected);
});

test('the match score is within rounding distance of the real-valued formula', () => {
  fc.assert(
    fc.property(tasteArbitrary, tasteArbitrary, (first, second) => {
      const distance = TASTE_AXES.reduce(
        (sum, axis) => sum + Math.abs(first[axis] - second[axis]),
        0,
      );
      const error = calculateMatchScore(first, second) - 100 * (1 - distance / 16);
      expect(Math.abs(error)).toBeLessThan(0.5001);
    }),
    { seed: 1 },
  );
});

test('the meal score rounds a half up', () => {
  expect(calculateMealScore(97, 82)).toBe(93);
});
