import {
  calculateWeightedRating,
  compareByRating,
  excludeFormerMembers,
} from '@corklight/core/ratings';
import type { Tier } from '@corklight/core/tiers';
import type { WineType } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import type { CatalogEntry } from './catalogEntry';
import { selectTop } from './paging';

const COLLECTION_SIZE = 20;
const MIN_ENJOYED_AVERAGE = 3.5;
const MIN_REVIEW_COUNT = 3;

/** The relative share of each type in a collection that is filled from curated wines. */
const TYPE_SHARES: Record<WineType, number> = {
  red: 5,
  white: 4,
  sparkling: 2,
  rose: 1.5,
  dessert: 1.2,
  fortified: 1.1,
};

/** Prefers a winery that `collection` lacks, then the type furthest below its share, then a new country. */
function findMostDifferent(candidates: CatalogEntry[], collection: CatalogEntry[]) {
  const wineryCounts = countBy(collection, wine => wine.wineryId);
  const typeCounts = countBy(collection, wine => wine.type);
  const countryCounts = countBy(collection, wine => wine.country);
  return sortBy(
    candidates.filter(wine => !collection.includes(wine)),
    wine => wineryCounts[wine.wineryId] ?? 0,
    wine => ((typeCounts[wine.type] ?? 0) + 1) / TYPE_SHARES[wine.type],
    wine => countryCounts[wine.country] ?? 0,
  )[0];
}

/** The wines that current members of `tier` rate well, best first, then varied curated wines. */
export function buildTierCollection(entries: readonly CatalogEntry[], tier: Tier): CatalogEntry[] {
  const getRating = (wine: CatalogEntry) => excludeFormerMembers(wine.ratingByTier[tier]);
  const isRanked = (wine: CatalogEntry) => getRating(wine).count >= MIN_REVIEW_COUNT;
  const getWeightedRating = (wine: CatalogEntry) =>
    calculateWeightedRating(getRating(wine).avg, getRating(wine).count);
  const collection = selectTop(
    entries.filter(wine => isRanked(wine) && getRating(wine).avg >= MIN_ENJOYED_AVERAGE),
    COLLECTION_SIZE,
    (first, second) =>
      getWeightedRating(second) - getWeightedRating(first) || compareByRating(first, second),
  );
  const curatedWines = entries
    .filter(wine => wine.curatedTier === tier && !isRanked(wine))
    .sort(compareByRating);
  while (collection.length < COLLECTION_SIZE) {
    const nextWine = findMostDifferent(curatedWines, collection);
    if (!nextWine) {
      break;
    }
    collection.push(nextWine);
  }
  return collection;
}
