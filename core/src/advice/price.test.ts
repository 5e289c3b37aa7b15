import { buildStyleWine } from '../../../test/support/advice';
import { requireStyle } from '../knowledge/styles';
import { formatPriceBand, formatWinePrice, getWinePrice } from './price';

test.each([
  [10, 'Up to $10'],
  [10.5, '$10–15'],
  [15, '$10–15'],
  [250, '$100–250'],
  [251, 'Over $250'],
])('%d dollars is in the band %s', (usd, expected) => {
  expect(formatPriceBand(usd)).toBe(expected);
});

test.each([
  [18, null, 20, '$15–20'],
  [7, null, 8, 'Up to $8'],
  [12, null, 20, '$10–15'],
  [48, 45, 60, '$45–50'],
  [100, 100, null, '$100'],
  [22, null, 20, '$15–25'],
])('%d dollars, requested from %p to %p, is in the band %s', (usd, minUsd, maxUsd, expected) => {
  expect(formatPriceBand(usd, { minUsd, maxUsd })).toBe(expected);
});

test('a wine without a price takes that of its style', () => {
  expect(getWinePrice(buildStyleWine('barolo'))).toEqual({
    usd: requireStyle('barolo').typicalPriceUsd,
    source: 'style',
  });
});

test.each([
  [true, '$15–25 est.'],
  [false, '$15–25'],
])('isPriceEstimated %s is shown as %s', (isPriceEstimated, expected) => {
  expect(formatWinePrice(buildStyleWine('barolo', { typicalPriceUsd: 20, isPriceEstimated }))).toBe(
    expected,
  );
});
