import times from 'lodash/times';
import { assertAccountCapacity, MAX_TASTED_WINES } from './assertAccountCapacity';
import { NO_RECORDS } from './memberRecords';
import { buildCreation } from './recordChange';

function addTastedWines(wineCount: number) {
  const tastings = times(wineCount, String).map(id => buildCreation(id, { wineId: id }));
  assertAccountCapacity(NO_RECORDS, {
    cellarCollections: [],
    privateWines: [],
    cellarBottles: [],
    tastings,
    winePhotos: [],
    favorites: [],
  });
}

test('accepts the maximum number of tasted wines', () => {
  expect(() => addTastedWines(MAX_TASTED_WINES)).not.toThrow();
});

test('refuses one more, and names the limit', () => {
  expect(() => addTastedWines(MAX_TASTED_WINES + 1)).toThrow('20,000 tasted wines');
});
