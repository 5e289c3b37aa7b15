import { buildWine } from '../../../test/support/catalog';
import { buildBottle } from '../../../test/support/cellarRecords';
import { formatVintage } from '../vintage';
import {
  calculateTotals,
  EMPTY_CELLAR_FILTER,
  filterCellarItems,
  sortCellarItems,
} from './cellarItems';

const wine = buildWine({ wineryName: 'Château Bel Air', name: 'Bordeaux' });

function buildItems(...bottleOverrides) {
  return bottleOverrides
    .map(buildBottle)
    .map(bottle => ({ id: bottle.id, bottle, wine, collectionId: bottle.collectionId }));
}

const filterBottles = (items, filter) =>
  filterCellarItems(items, { ...EMPTY_CELLAR_FILTER, ...filter }, 2026).map(item => item.bottle);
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

test('"Ready to drink" keeps the bottles whose window has opened', () => {
  const items = buildItems({ drinkFrom: 2026 }, { drinkFrom: 2027 }, { drinkBy: 2020 }, {});
  expect(filterBottles(items, { isReadyOnly: true })).toMatchObject([
    { drinkFrom: 2026 },
    { drinkBy: 2020 },
  ]);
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

test('totals count bottles, distinct wines and known prices', () => {
  const items = buildItems(
    { quantity: 2, price: 12.5 },
    { quantity: 3 },
    { quantity: 1, wineId: 'other' },
  );
  expect(calculateTotals(items)).toEqual({ bottleCount: 6, wineCount: 2, totalPrice: 25 });
});
