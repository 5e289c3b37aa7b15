import times from 'lodash/times';
import { buildWine } from '../../../test/support/catalog';
import { listBuyableWines } from './candidates';

const template = buildWine({ styleId: 'merlot' });
const buildWines = (count, prefix, overrides) =>
  times(count, index => ({
    ...template,
    id: `${prefix}-${index}`,
    wineryName: `${index}`,
    ...overrides,
  }));

test('in a large catalog only priced or reviewed wines are buyable', () => {
  const buyableWines = [
    ...buildWines(600, 'priced', { typicalPriceUsd: 12 }),
    ...buildWines(1, 'reviewed', { ratingCount: 1 }),
  ];
  expect(listBuyableWines([...buildWines(6000, 'other'), ...buyableWines])).toEqual(buyableWines);
});

test('in a small catalog without prices every wine is buyable', () => {
  expect(listBuyableWines(buildWines(100, 'other'))).toHaveLength(100);
});

test('a large catalog without prices offers a sample of each style', () => {
  const wines = [...buildWines(6000, 'merlot'), ...buildWines(1, 'malbec', { styleId: 'malbec' })];
  expect(listBuyableWines(wines)).toHaveLength(16);
});
