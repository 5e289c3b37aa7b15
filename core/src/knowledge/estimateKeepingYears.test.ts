import { estimateKeepingYears } from './estimateKeepingYears';
import { getStyle, requireStyle } from './styles';
import { VINTAGE_BOTTLING_ROWS } from './tables/keepingYears';
import { parseListCell } from './tables/rows';

const estimateBestBy = (wine, hasVintage = true) => estimateKeepingYears(wine, hasVintage)[1];

test.each([
  ['López de Heredia Viña Gravonia', 'white', 20],
  ['Viña Tondonia Rosado Gran Reserva', 'rose', 20],
  ['Penfolds Grange', 'red', 30],
  ['Bollinger La Grande Année', 'sparkling', 15],
  ['Niepoort Colheita Port', 'fortified', 50],
])('a vintage of %s (%s) keeps at least %i years', (name, type, minYears) => {
  expect(estimateBestBy({ name, type })).toBeGreaterThanOrEqual(minYears);
});

test('a non-vintage Champagne keeps as long as its style', () => {
  expect(estimateBestBy({ name: 'Champagne Brut', type: 'sparkling' }, false)).toBe(
    requireStyle('champagne').keepingYears.bestBy,
  );
});

test('a long-lived red does not extend its producer’s rosé', () => {
  expect(estimateBestBy({ name: 'Daumas Gassac Rosé', type: 'rose' })).toBeLessThanOrEqual(3);
});

test.each([
  [4, 2],
  [0.25, 0.5],
])('%d times the style’s price multiplies bestBy by %d', (priceRatio, expectedFactor) => {
  const { name, type, typicalPriceUsd, keepingYears } = requireStyle('cabernet-sauvignon');
  expect(estimateBestBy({ name, type, typicalPriceUsd: priceRatio * typicalPriceUsd })).toBe(
    expectedFactor * keepingYears.bestBy,
  );
});

test('every vintage bottling row refers to known styles', () => {
  const styleIds = VINTAGE_BOTTLING_ROWS.flatMap(([, cell]) => parseListCell(cell));
  expect(styleIds.filter(styleId => !getStyle(styleId))).toEqual([]);
});
