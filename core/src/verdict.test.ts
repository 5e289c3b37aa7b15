import { describeLargestGap, describeSharedTastes, gradeCloseness, writeVerdict } from './verdict';

const dryRed = { type: 'red', sweetness: 1, acidity: 3, tannin: 3, body: 4.2 };

test('the verdict names the largest gap', () => {
  const wine = { ...dryRed, acidity: 3.4, body: 3 };
  expect(writeVerdict(dryRed, wine, 'your favorite')).toBe('Close: lighter than your favorite.');
});

test('a very sweet wine that scores 75 against a dry one is not called close', () => {
  expect(writeVerdict(dryRed, { ...dryRed, sweetness: 5 }, 'your favorite')).toBe(
    'Quite different: much sweeter than your favorite.',
  );
});

test('the verdict names a difference in type', () => {
  expect(writeVerdict(dryRed, { ...dryRed, type: 'rose' }, 'your favorite')).toBe(
    'The same balance as your favorite, and a rosé wine rather than red.',
  );
});

test('the shared tastes of a dry wine are the two most marked others', () => {
  expect(describeSharedTastes(dryRed, dryRed)).toBe('full-bodied and fresh');
});

test('a gap too small to notice is not described', () => {
  expect(describeLargestGap(dryRed, { ...dryRed, body: 4 })).toBeNull();
});

test('the gap of a white wine is never its tannin', () => {
  expect(describeLargestGap(dryRed, { ...dryRed, type: 'white', tannin: 1, body: 3 })).toBe(
    'lighter',
  );
});

test.each([
  [{ body: 3.5 }, 'high'],
  [{ acidity: 4.3, tannin: 4.3, body: 4.3 }, 'medium'],
  [{ sweetness: 3 }, 'low'],
])('a difference of %j has the %s closeness grade', (difference, expectedGrade) => {
  const taste = { sweetness: 1, acidity: 3, tannin: 3, body: 3 };
  expect(gradeCloseness(taste, { ...taste, ...difference })).toBe(expectedGrade);
});
