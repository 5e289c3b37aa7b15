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

test('many good ratings outrank a few perfect ratings', () => {
  expect(listIds([buildRatedWine('few', 5, 3), buildRatedWine('several', 4.4, 20)])).toEqual([
    'several',
    'few',
  ]);
});

test('a wine with two ratings is not ranked', () => {
  expect(listIds([buildRatedWine('two', 5, 2)])).toEqual([]);
});

test('one poor rating does not remove a curated wine', () => {
  expect(listIds([buildRatedWine('curated', 1, 1, 'expert')])).toEqual(['curated']);
});

test('the ratings of former members do not count', () => {
  const wine = buildRatedWine('farmed', 5, 5);
  wine.ratingByTier.expert.former = { avg: 5, count: 4 };
  expect(listIds([wine])).toEqual([]);
});

test('curated wines follow the rated ones', () => {
  expect(
    listIds([buildRatedWine('curated', 0, 0, 'expert'), buildRatedWine('rated', 4, 3)]),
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
