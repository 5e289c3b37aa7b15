import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { buildWine } from '../../../../test/support/catalog';
import { createCatalogIndex } from '../catalogIndex';

// prettier-ignore
const WINES = [
  ['Alder', 'Velvet', 'red', 'United States', 'California', { sweetness: 3.6, tannin: 1.5, body: 2, abv: 8, typicalPriceUsd: 9 }],
  ['Birch', 'Old Block', 'red', 'France', 'Pauillac', { tannin: 4.2, body: 4.5, typicalPriceUsd: 60 }],
  ['Cedar', 'Sauvignon Blanc', 'white', 'New Zealand', 'Marlborough', { acidity: 4.3, tannin: 1, body: 2, typicalPriceUsd: 15 }],
  ['Taylor Fladgate', 'Dry White Port', 'fortified', 'Portugal', 'Porto', { sweetness: 2.7, tannin: 1 }],
  ['Elm', 'Fino', 'fortified', 'Spain', 'Jerez', { tannin: 1, body: 2 }],
  ['Veuve Clicquot', 'Brut', 'sparkling', 'France', 'Champagne', { tannin: 1, body: 2 }],
  ['Gorse', 'Downland', 'sparkling', 'United Kingdom', 'Sussex', { tannin: 1, body: 2 }],
  ['La Posta', 'Pinot Grigio', 'white', 'Argentina', 'Mendoza', { sweetness: 2.2, acidity: 2.5, tannin: 1 }],
  ['Hazel', 'Chianti', 'red', 'Italy', 'Chianti', { acidity: 4, body: 3, typicalPriceUsd: 18 }],
  ['Oyster Bay', 'Pinot Noir', 'red', 'New Zealand', 'Marlborough', { tannin: 2, body: 2.5 }],
  ['Joh. Jos. Prüm', 'Spätlese', 'white', 'Germany', 'Mosel', { sweetness: 2.4, tannin: 1, body: 2 }],
].map(([wineryName, name, type, country, region, fields]) =>
  buildWine({ wineryName, name, type, country, region, typicalPriceUsd: 30, ...fields }),
);
const index = createCatalogIndex(WINES);

const searchNames = (text, filters?, catalog = index) =>
  catalog.searchCatalog({ text, filters }).wines.map(wine => wine.name);

test.each([
  ['sweet red', 'Velvet'],
  ['full-bodied reds', 'Old Block'],
  ['dry white', 'Sauvignon Blanc'],
  ['dry white port', 'Dry White Port'],
  ['french red', 'Old Block'],
  ['claret', 'Old Block'],
  ['sherry', 'Fino'],
  ['french fizz', 'Brut'],
  ['champaign', 'Brut'],
  ['nz sav blanc', 'Sauvignon Blanc'],
  ["Taylor's", 'Dry White Port'],
  ['bottle of birch 750ml', 'Old Block'],
  ['veuve clicko', 'Brut'],
  ['JJ Prum Spatlese', 'Spätlese'],
  ['pinot grijo', 'Pinot Grigio'],
  ['pinot nwar', 'Pinot Noir'],
  ['pasta', 'Chianti'],
  ['piza', 'Chianti'],
  ['steak', 'Old Block'],
  ['oyster bay', 'Pinot Noir'],
])('the first result of "%s" is %s', (text, expected) => {
  expect(searchNames(text)[0]).toBe(expected);
});

test.each([
  ['a sweet wine', ['Velvet']],
  ['english sparkling', ['Downland']],
  ['low alcohol', ['Velvet']],
  ['red wine not too dry', ['Velvet']],
  ['under $15', ['Sauvignon Blanc', 'Velvet']],
  ['red for less than 20 dollars', ['Chianti', 'Velvet']],
  ['$16-20', ['Chianti']],
  ['around 60', ['Old Block']],
  ['over $50', ['Old Block']],
  ['cheap white', ['Sauvignon Blanc']],
  ['cheap champagne', ['Brut']],
  ['red gift', ['Old Block', 'Pinot Noir']],
  ['gift under $10', ['Velvet']],
  ['cooking wine', ['Sauvignon Blanc']],
  ['sherry for cooking', ['Fino']],
])('"%s" finds only %j', (text, expected) => {
  expect(searchNames(text).sort()).toEqual(expected);
});

test('reports how it read a description', () => {
  expect(index.searchCatalog({ text: 'a lovely red for lasagne under $20' }).reading).toEqual({
    traits: ['Red', 'Up to $20'],
    priceRange: { minUsd: 0, maxUsd: 20 },
    meal: 'lasagne',
    correctedText: null,
    ignoredWords: ['lovely'],
    isBudgetFirst: false,
    styleIds: ['chianti'],
  });
});

test('reports a corrected spelling', () => {
  expect(index.searchCatalog({ text: 'veuve clicko' }).reading.correctedText).toBe(
    'veuve clicquot',
  );
});

test('a glossary term is not corrected', () => {
  expect(index.searchCatalog({ text: 'tannin' }).reading.correctedText).toBeNull();
});

describe('a wine that its winery lacks', () => {
  const { wines, reading } = index.searchCatalog({ text: 'Birch Malbec 2020' });

  test('finds the other wines of the winery', () => {
    expect(wines).toMatchObject([{ name: 'Old Block' }]);
  });

  test('reports the winery as the corrected text, and the other words as ignored', () => {
    expect(reading).toMatchObject({ ignoredWords: ['malbec', '2020'], correctedText: 'birch' });
  });

  test('reads a food in the winery’s name as part of that name', () => {
    expect(searchNames('Oyster Bay Malbec')).toEqual(['Pinot Noir']);
  });
});

test('an unknown name beside a color finds nothing', () => {
  expect(searchNames('smithsonian red')).toEqual([]);
});

test('the style filter includes narrower styles', () => {
  expect(searchNames('', { styleId: 'sparkling-wine' }).sort()).toEqual(['Brut', 'Downland']);
});

test('a budget reorders a description’s results and hides none', () => {
  const names = searchNames('new zealand', { budgetUsd: 20 });
  expect(names).toEqual(['Sauvignon Blanc', 'Pinot Noir']);
});

test('the price filter is inclusive', () => {
  expect(searchNames('', { maxPriceUsd: 9 })).toEqual(['Velvet']);
});

test('a tier rating filter sorts by that tier’s average', () => {
  const rateWine = (name, ratingAvg, avg) =>
    buildWine({
      name,
      ratingAvg,
      ratingCount: 9,
      ratingByTier: { ...EMPTY_RATINGS.ratingByTier, expert: { avg, count: 2 } },
    });
  const catalog = createCatalogIndex([rateWine('Popular', 4.8, 4), rateWine('Niche', 3.3, 5)]);
  const filters = { tierRating: { tier: 'expert', minAverage: 4 } };
  expect(searchNames('heron', filters, catalog)).toEqual(['Niche', 'Popular']);
});

describe('with wines from a bulk source', () => {
  const bulkWines = [
    { wineryName: 'Birch', name: 'Block' },
    { wineryName: 'Veuve Clickoise', name: 'Tradition' },
    { wineryName: 'Veuve Clicquet', name: 'Réserve' },
    { wineryName: 'Ivy', name: 'White Port', type: 'white' },
    { wineryName: 'Ivy', name: 'Champagne', type: 'sparkling', typicalPriceUsd: 8 },
    { wineryName: 'Ivy', name: 'Sherry Cask', type: 'white', tannin: 1, typicalPriceUsd: 8 },
  ].map(fields => buildWine({ ...fields, sources: ['lwin'] }));
  const catalog = createCatalogIndex([...bulkWines, ...WINES]);

  test.each([
    'birch',
    'birch block',
    'veuve clicko',
    'white port',
    'cheap champagne',
    'sherry for cooking',
  ])('"%s" keeps its first result', text => {
    expect(searchNames(text, {}, catalog)[0]).toBe(searchNames(text)[0]);
  });

  test.each([
    ['veuve clickoise', 'Tradition'],
    ['veuve clicquet', 'Réserve'],
  ])('a bulk wine is found by its own name, "%s"', (text, expected) => {
    expect(searchNames(text, {}, catalog)[0]).toBe(expected);
  });
});
