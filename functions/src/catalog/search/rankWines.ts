import { calculateWeightedRating } from '@corklight/core/ratings';
import type { Tier } from '@corklight/core/tiers';
import type { CatalogEntry } from '../catalogEntry';
import type { Ranking } from '../paging';
import type { TextMatch } from './textSearch';
import type { WineFeatures } from './wineFeatures';

export interface WineRanking extends Ranking<CatalogEntry> {
  /** The match of each of `items`. */
  matches: TextMatch[];
}

/** What each property adds to a score, beside a text quality of about 1. */
const WEIGHTS = {
  /** More than any other difference, so that a bulk import never displaces a well-known wine. */
  wellKnown: 5,
  prominence: 0.3,
  ratingStar: 0.05,
};

function getWeightedRating({ ratingAvg, ratingCount }: CatalogEntry): number {
  return calculateWeightedRating(ratingAvg, ratingCount);
}

/** Ranks `matches` by `getScore`, then by count-weighted rating. */
export function createRanking(
  features: WineFeatures,
  matches: TextMatch[],
  getScore: (match: TextMatch) => number,
): WineRanking {
  const items = matches.map(match => features.entries[match.itemIndex]);
  const scores = new Float64Array(matches.length);
  const weights = new Float64Array(matches.length);
  for (let position = 0; position < matches.length; position++) {
    scores[position] = getScore(matches[position]);
    weights[position] = getWeightedRating(items[position]);
  }
  return { matches, items, scores, weights };
}

export function scoreMatch(features: WineFeatures, match: TextMatch): number {
  const prominence = features.prominences[match.itemIndex];
  const isPreferred = match.isClosest && features.areWellKnown[match.itemIndex];
  return match.quality + (isPreferred ? WEIGHTS.wellKnown : 0) + WEIGHTS.prominence * prominence;
}

/** 0 for a wine that is not known to be on sale. */
export function scoreAppeal(features: WineFeatures, { itemIndex }: TextMatch): number {
  const wine = features.entries[itemIndex];
  return wine.ratingCount > 0 || features.areWellKnown[itemIndex]
    ? features.getAppeal(itemIndex) + WEIGHTS.ratingStar * getWeightedRating(wine)
    : 0;
}

/** Orders by count-weighted rating, and equally rated wines by prominence and appeal. */
export function rankByRating(features: WineFeatures, matches: TextMatch[]): WineRanking {
  const ranking = createRanking(
    features,
    matches,
    match => scoreMatch(features, match) + scoreAppeal(features, match),
  );
  return { ...ranking, scores: ranking.weights, weights: ranking.scores };
}

export function rankByTierAverage(wines: CatalogEntry[], tier: Tier): Ranking<CatalogEntry> {
  return {
    items: wines,
    scores: new Float64Array(wines.map(wine => wine.ratingByTier[tier].avg)),
    weights: new Float64Array(wines.map(wine => wine.ratingByTier[tier].count)),
  };
}
