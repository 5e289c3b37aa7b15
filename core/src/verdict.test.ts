import { writePickReason, writeVerdict } from './verdict';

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

test('a pick reason names the most marked shared tastes', () => {
  expect(writePickReason(dryRed, dryRed)).toBe('Dry and full, just how you like it.');
});

test('a pick reason admits a noticeable gap', () => {
  expect(writePickReason(dryRed, { ...dryRed, acidity: 3.6 })).toBe(
    'Dry and full as you like, though a little crisper.',
  );
});

test('a pick reason does not praise a wine with a large gap', () => {
  expect(writePickReason(dryRed, { ...dryRed, sweetness: 4 })).toMatch(/^Quite different/);
});
