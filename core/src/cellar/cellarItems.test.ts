import { buildWine } from '../../../test/support/catalog';
import { buildBottle } from '../../../test/support/cellarRecords';
import { formatVintage } from '../vintage';
import {
  createCellarItem,
  EMPTY_CELLAR_FILTER,
  filterCellarItems,
  listDueItems,
  sortCellarItems,
} from './cellarItems';
import { describeDrinkWindow } from './drinkWindow';
import { EMPTY_TABLES } from './tables';

const wine = buildWine({ wineryName: 'Château Bel Air', name: 'Bordeaux' });

function buildItems(...bottleOverrides) {
  const contents = {
    tables: EMPTY_TABLES,
    wines: new Map([
      ['wine', wine],
      ['italian', buildWine({ wineryName: 'Francesco Rinaldi', country: 'Italy' })],
      ['rose', buildWine({ type: 'rose' })],
    ]),
  };
  return bottleOverrides.map(overrides => createCellarItem(contents, buildBottle(overrides), 2026));
}

const filterBottles = (items, filter) =>
  filterCellarItems(items, { ...EMPTY_CELLAR_FILTER, ...filter }).map(item => item.bottle);
const sortBottles = (items, order) => sortCellarItems(items, order).map(item => item.bottle);

test('"Rack B" finds only the bottles in Rack B', () => {
  const items = buildItems(
    { location: 'Rack A' },
    { location: 'Rack B' },
    { location: 'rack b, top' },
    { location: 'Box' },
  );
  expect(filterBottles(items, { text: 'Rack B' }).map(bottle => bottle.location)).toEqual([
    'Rack B',
    'rack b, top',
  ]);
});

test('a search ignores accents and word order', () => {
  const items = buildItems({ vintage: 2015 }, { vintage: 2016 });
  expect(filterBottles(items, { text: '2015 chateau' })).toMatchObject([{ vintage: 2015 }]);
});

test('a type chip keeps the wines of its type', () => {
  expect(filterBottles(buildItems({}, { wineId: 'rose' }), { type: 'rose' })).toMatchObject([
    { wineId: 'rose' },
  ]);
});

test('France does not keep an Italian wine by Francesco', () => {
  expect(filterBottles(buildItems({}, { wineId: 'italian' }), { country: 'France' })).toMatchObject(
    [{ wineId: 'wine' }],
  );
});

describe('in 2026', () => {
  const items = buildItems(
    { drinkFrom: 2030, drinkBy: 2040 },
    ...[2035, 2016, 2026, 2024].map(drinkBy => ({ drinkFrom: 2010, drinkBy })),
  );

  test('"Ready" leaves out a bottle that was due in 2016', () => {
    expect(filterBottles(items, { status: 'ready' })).toMatchObject([{ drinkBy: 2035 }]);
  });

  test('a sort by window runs from past its best to hold', () => {
    expect(sortBottles(items, 'window').map(bottle => bottle.drinkBy)).toEqual([
      2016, 2024, 2026, 2035, 2040,
    ]);
  });

  test('the due bottles start with the one most worth opening', () => {
    expect(listDueItems(items).map(item => item.bottle.drinkBy)).toEqual([2026, 2024, 2016]);
  });
});

test('a sort by vintage keeps NV and unknown bottles, after the years', () => {
  const items = buildItems({}, { isNonVintage: true }, { vintage: 2016 }, { vintage: 2009 });
  expect(sortBottles(items, 'vintage').map(formatVintage)).toEqual(['2009', '2016', 'NV', '']);
});

test('drink by 2035, unknown and 2027 sorts as 2027, 2035, unknown', () => {
  const items = buildItems({ drinkBy: 2035 }, {}, { drinkBy: 2027 });
  expect(sortBottles(items, 'drinkBy').map(bottle => bottle.drinkBy)).toEqual([2027, 2035, null]);
});

test('a sort by price puts unknown prices last', () => {
  const items = buildItems({}, { price: 0 }, { price: 30 });
  expect(sortBottles(items, 'price').map(bottle => bottle.price)).toEqual([30, 0, null]);
});

describe('a bottle of an unavailable wine', () => {
  test.each([
    [{ vintage: 1990 }, 'unknown', 'Drink date unknown'],
    [{ drinkFrom: 2020 }, 'unknown', 'Drink date unknown'],
    [{ drinkBy: 2040 }, 'unknown', 'Drink by 2040'],
    [{ drinkFrom: 2020, drinkBy: 2040 }, 'ready', 'Drink by 2040'],
    [{ drinkFrom: 2030 }, 'hold', 'Hold until 2030'],
    [{ drinkBy: 2024 }, 'pastBest', 'Best by 2024'],
  ])('with %j has the status %s', (fields, expectedStatus, expectedText) => {
    const [{ window }] = buildItems({ wineId: 'not-downloaded', ...fields });
    expect([window.status, describeDrinkWindow(window)]).toEqual([expectedStatus, expectedText]);
  });

  test.each([{ type: 'red' }, { text: 'red' }])('does not pass the filter %j', filter => {
    expect(filterBottles(buildItems({ wineId: 'not-downloaded' }), filter)).toEqual([]);
  });
});
