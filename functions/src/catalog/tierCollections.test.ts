import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { WINE_TYPES } from '@corklight/core/wine';
import times from 'lodash/times';
import { buildWine } from '../../../test/support/catalog';
import { buildTierCollection } from './tierCollections';

function buildRatedWine(id, avg, count, curatedTier = null) {
  return buildWine({
    id,
    curatedTier,
    ratingByTier: { ...EMPTY_RATINGS.ratingByTier, expert: { avg, count } },
  });
}

const listIds = (wines, tier = 'expert') => buildTierCollection(wines, tier).map(wine => wine.id);

test('many good ratings outrank one perfect rating', () => {
  expect(listIds([buildRatedWine('one', 5, 1), buildRatedWine('several', 4.4, 20)])).toEqual([
    'several',
    'one',
  ]);
});

test('curated wines follow the rated ones', () => {
  expect(
    listIds([buildRatedWine('curated', 0, 0, 'expert'), buildRatedWine('rated', 4, 1)]),
  ).toEqual(['rated', 'curated']);
});

test('a poorly rated wine is left out, even if curated', () => {
  expect(listIds([buildRatedWine('poor', 2, 5, 'expert')])).toEqual([]);
});

test('the ratings and curated wines of another tier do not count', () => {
  expect(listIds([buildRatedWine('rated', 5, 5, 'expert')], 'beginner')).toEqual([]);
});

test('a collection of curated wines has 20 wines and every type', () => {
  const wines = WINE_TYPES.flatMap(type =>
    times(15, index => buildWine({ wineryName: `${type} ${index}`, type, curatedTier: 'expert' })),
  );
  const collection = buildTierCollection(wines, 'expert');
  expect(collection).toHaveLength(20);
  expect(new Set(collection.map(wine => wine.type))).toEqual(new Set(WINE_TYPES));
});
