import { buildWine } from '../../../test/support/catalog';
import { buildBottle } from '../../../test/support/cellarRecords';
import { createCellarItem } from './cellarItems';
import { summarizeCellar } from './cellarSummary';
import { EMPTY_TABLES } from './tables';

const wines = new Map([
  ['wine', buildWine({ type: 'red', country: 'Spain' })],
  ['white', buildWine({ type: 'white', country: 'France' })],
]);
const summary = summarizeCellar(
  [
    { quantity: 2, price: 12.5, currency: 'EUR' },
    { quantity: 1, price: 10, valuation: 30, currency: 'EUR' },
    { quantity: 1, price: 40, currency: 'USD' },
    { quantity: 6, wineId: 'white' },
  ].map(fields => createCellarItem({ tables: EMPTY_TABLES, wines }, buildBottle(fields))),
);

test('totals count bottles and distinct wines', () => {
  expect(summary).toMatchObject({ bottleCount: 10, wineCount: 2 });
});

test('each currency has its own total, of the bottles with a price', () => {
  expect(summary.paidTotals).toEqual([
    { currency: 'EUR', amount: 35, bottleCount: 3 },
    { currency: 'USD', amount: 40, bottleCount: 1 },
  ]);
});

test('a chart counts bottles, largest group first', () => {
  expect(summary.countryCounts).toEqual([
    { key: 'France', bottleCount: 6 },
    { key: 'Spain', bottleCount: 4 },
  ]);
});

test('the unknown status is omitted while no bottle has it', () => {
  expect(summary.statusCounts.map(({ key }) => key)).not.toContain('unknown');
});

describe('bottles of an unavailable wine are counted under', () => {
  const bottle = buildBottle({ quantity: 3, wineId: 'not-downloaded' });
  const { typeCounts, statusCounts } = summarizeCellar([
    createCellarItem({ tables: EMPTY_TABLES, wines }, bottle),
  ]);

  test('no type', () => {
    expect(typeCounts).toEqual([{ key: null, bottleCount: 3 }]);
  });

  test('the unknown status', () => {
    expect(statusCounts).toContainEqual({ key: 'unknown', bottleCount: 3 });
  });
});
