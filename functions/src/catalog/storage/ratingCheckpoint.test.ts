import { EMPTY_RATINGS } from '@corklight/core/ratings';
import times from 'lodash/times';
import { decodeCheckpoint, encodeCheckpoint } from './ratingCheckpoint';

function buildRatings(expert) {
  const ratingByTier = { ...EMPTY_RATINGS.ratingByTier, expert };
  return { ratingAvg: expert.avg, ratingCount: expert.count, ratingByTier };
}

test('decoding restores every average', () => {
  const expected = new Map([
    ['merlot', buildRatings({ avg: 13 / 3, count: 3 })],
    ['syrah', buildRatings({ avg: 13 / 3, count: 3, former: { avg: 5, count: 1 } })],
    ['gamay', EMPTY_RATINGS],
  ]);
  const checkpoint = encodeCheckpoint(expected, ['syrah'], 0);
  const actual = new Map();
  decodeCheckpoint(checkpoint)((wineId, ratings) => actual.set(wineId, ratings));
  expect(actual).toEqual(expected);
});

test('each wine comes with its position in the catalog', () => {
  const ratingsByWineId = new Map([['syrah', EMPTY_RATINGS]]);
  const checkpoint = encodeCheckpoint(ratingsByWineId, ['gamay', 'syrah'], 0);
  const callback = jest.fn();
  decodeCheckpoint(checkpoint)(callback);
  expect(callback.mock.calls).toEqual([['syrah', EMPTY_RATINGS, 1]]);
});

test('equal averages are stored once', () => {
  const entries = times(3, index => [`wine-${index}`, buildRatings({ avg: 4, count: 1 })]);
  const { table } = encodeCheckpoint(new Map(entries), [], 0);
  expect(table.columns.expert.valueCount).toBe(1);
});
