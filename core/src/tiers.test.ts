import { calculateTier } from './tiers';

test.each([
  [0, 'beginner'],
  [9, 'beginner'],
  [10, 'intermediate'],
  [29, 'intermediate'],
  [30, 'expert'],
])('a triedCount of %i gives the %s tier', (triedCount, expected) => {
  expect(calculateTier(triedCount, 'beginner')).toBe(expected);
});

test('a reached tier is kept when triedCount falls', () => {
  expect(calculateTier(9, 'intermediate')).toBe('intermediate');
});
