import { EMPTY_RATINGS } from '@corklight/core/ratings';
import times from 'lodash/times';
import { buildWine } from '../../../test/support/catalog';
import { createCatalogIndex } from './catalogIndex';

const getNames = wines => wines.map(wine => wine.name);
const createIndex = overrides => createCatalogIndex(overrides.map(buildWine));

describe('text search', () => {
  const index = createIndex([
    { wineryName: 'Château Héron', name: 'Grand Vin', region: 'Pauillac', vintage: 2019 },
    { wineryName: 'Falke', name: 'Weißburgunder', type: 'white', country: 'Germany' },
    { wineryName: 'Airone', name: 'Moscato d’Asti', type: 'sparkling', country: 'Italy' },
    { wineryName: 'Skærsø', name: 'Cœur Biały' },
    { wineryName: "Finch's Creek", name: 'Old Block', grapes: ['Syrah'] },
    { wineryName: 'Blackbird', name: 'Saint-Joseph' },
  ]);

  test.each([
    ['chateau', 'Grand Vin'],
    ['weissburgunder', 'Weißburgunder'],
    ["d'asti", 'Moscato d’Asti'],
    ['skaerso', 'Cœur Biały'],
    ['coeur', 'Cœur Biały'],
    ['bialy', 'Cœur Biały'],
    ['cha her', 'Grand Vin'],
    ['moscatto', 'Moscato d’Asti'],
    ['fakle', 'Weißburgunder'],
    ['finchs creek', 'Old Block'],
    ['oldblock', 'Old Block'],
    ['black bird', 'Saint-Joseph'],
    ['st joseph', 'Saint-Joseph'],
    ['shiraz', 'Old Block'],
    ['bordeaux', 'Grand Vin'],
    ['white wine germany', 'Weißburgunder'],
    ['heron 2005', 'Grand Vin'],
    ['2019', 'Grand Vin'],
    ['chateau heron grand vin magnum', 'Grand Vin'],
  ])('"%s" finds only %s', (text, expected) => {
    expect(getNames(index.searchCatalog({ text }).wines)).toEqual([expected]);
  });

  test.each(['xylophone', 'heron xylophone', '?!', '__proto__', 'constructor'])(
    '"%s" finds nothing',
    text => {
      expect(index.searchCatalog({ text })).toMatchObject({
        wines: [],
        totalCount: 0,
        nextCursor: null,
      });
    },
  );

  test('the exact name precedes a longer name, which precedes a grape match', () => {
    const { wines } = createIndex([
      { name: 'Blend', grapes: ['Merlot'] },
      { name: 'Barrel Merlot' },
      { name: 'Merlot' },
    ]).searchCatalog({ text: 'heron ridge merlot' });
    expect(getNames(wines)).toEqual(['Merlot', 'Barrel Merlot', 'Blend']);
  });

  test('similar words are left out when the query has a literal match', () => {
    const { wines } = createIndex([{ name: 'Port' }, { name: 'Fort' }]).searchCatalog({
      text: 'port',
    });
    expect(getNames(wines)).toEqual(['Port']);
  });
});

describe('filters', () => {
  const rateByExperts = avg => ({ ...EMPTY_RATINGS.ratingByTier, expert: { avg, count: 2 } });
  const index = createIndex([
    { name: 'White', type: 'white' },
    { name: 'Spanish', country: 'Spain' },
    { name: 'Neighbour', wineryId: 'other' },
    { name: 'Four stars', ratingByTier: rateByExperts(4) },
    { name: 'Three stars', ratingByTier: rateByExperts(3) },
  ]);

  test.each([
    [{ type: 'white' }, ['White']],
    [{ country: 'Spain' }, ['Spanish']],
    [{ wineryId: 'other' }, ['Neighbour']],
    [{ tierRating: { tier: 'expert', minAverage: 4 } }, ['Four stars']],
    [{ tierRating: { tier: 'beginner', minAverage: 1 } }, []],
    [{ type: 'white', country: 'Spain' }, []],
  ])('%j keeps %j', (filters, expected) => {
    expect(getNames(index.searchCatalog({ text: '', filters }).wines)).toEqual(expected);
  });
});

describe('paging', () => {
  const whiteWines = times(45, index => ({ id: `wine-${100 + index}`, type: 'white' }));

  test.each(['', 'heron'])(
    '45 filtered wines with equal ratings give 20, 20 and 5 for "%s"',
    text => {
      const index = createIndex([...whiteWines.toReversed(), { type: 'red' }]);
      const pages = [];
      let cursor = null;
      do {
        const page = index.searchCatalog({ text, filters: { type: 'white' }, cursor });
        pages.push(page.wines.map(wine => wine.id));
        cursor = page.nextCursor;
      } while (cursor);
      expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
      expect(pages.flat()).toEqual(whiteWines.map(wine => wine.id));
    },
  );

  test('an import between two pages causes no repeat', () => {
    const { nextCursor } = createIndex(whiteWines).searchCatalog({ text: '' });
    const { wines } = createIndex([{ id: 'wine-000' }, ...whiteWines]).searchCatalog({
      text: '',
      cursor: nextCursor,
    });
    expect(wines[0].id).toBe('wine-120');
  });

  test('a malformed cursor is refused', () => {
    expect(() => createIndex([]).searchCatalog({ text: '', cursor: 'page 2' })).toThrow(
      'search again',
    );
  });
});

describe('findByBarcode', () => {
  const barcodes = ['00810910020858'];

  test.each(['810910020858', '0810910020858'])('%s finds the wine', digits => {
    expect(getNames(createIndex([{ name: 'Coded', barcodes }, {}]).findByBarcode(digits))).toEqual([
      'Coded',
    ]);
  });

  test('returns every wine that shares the code', () => {
    expect(
      createIndex([
        { name: 'A', barcodes },
        { name: 'B', barcodes },
      ]).findByBarcode(barcodes[0]),
    ).toHaveLength(2);
  });
});

test('wineries are listed with the most wines first', () => {
  const index = createIndex([
    { wineryName: 'Alder' },
    { wineryName: 'Birch' },
    { wineryName: 'Birch', name: 'Rosé' },
  ]);
  expect(index.searchWineries({ text: '' }).wineries).toMatchObject([
    { name: 'Birch', wineCount: 2 },
    { name: 'Alder', wineCount: 1 },
  ]);
});

test('countries are listed by wine count, without the unknown country', () => {
  const index = createIndex(['Chile', 'Spain', 'Spain', ''].map(country => ({ country })));
  expect(index.listCountries()).toEqual(['Spain', 'Chile']);
});
