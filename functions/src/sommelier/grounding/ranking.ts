import { calculateFoodFit } from '@corklight/core/knowledge/foods';
import { compareByRating } from '@corklight/core/ratings';
import { calculateMatchScore, type Taste } from '@corklight/core/taste';
import type { Tier } from '@corklight/core/tiers';
import type { WineSummary } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { CatalogEntry } from '../../catalog/catalogEntry';
import type { Stock } from './memberContext';
import type { Preferences } from './parsePreferences';
import type { WinePredicate } from './traits';

/** The meal outweighs the palate, or a lover of bold reds would be offered one with oysters. */
const FOOD_WEIGHT = 0.75;
/** Favors the widely sold wines that the catalog curates for the member's tier. */
const CURATED_BONUS = 4;
/** Favors a wine that is named after the requested grape over a blend that starts with it. */
const VARIETAL_BONUS = 4;
const DUE_BONUS = 15;
const TOO_YOUNG_PENALTY = 30;

/** Until the quiz is taken, picks aim at a soft, medium-weight wine. */
const DEFAULT_TASTE: Taste = { sweetness: 1.4, acidity: 3.3, tannin: 1.7, body: 2.7 };

export type WineScorer = (wine: WineSummary) => number;

export function createScorer(
  targetTaste: Taste | null,
  { foods, requested }: Preferences,
): WineScorer {
  const grapes = requested.filter(({ kind }) => kind === 'grape');
  const foodWeight = foods.length > 0 ? FOOD_WEIGHT : 0;
  return wine =>
    foodWeight * calculateFoodFit(foods, wine) +
    (1 - foodWeight) * calculateMatchScore(targetTaste ?? DEFAULT_TASTE, wine) +
    (grapes.some(({ name }) => wine.name.includes(name)) ? VARIETAL_BONUS : 0);
}

export function scoreDrinkWindow({ drinkFrom, drinkBy }: Stock, year: number): number {
  if (drinkFrom !== null && drinkFrom > year) {
    return -TOO_YOUNG_PENALTY;
  }
  return drinkBy !== null && drinkBy <= year ? DUE_BONUS : 0;
}

/** Returns up to `limit` wines that pass `filter`, best first, and one from each winery. */
export type WineSelector = (filter: WinePredicate, limit: number) => WineSummary[];

/** Scores `entries` once. A selection filters only as far down the ranking as it must. */
export function createSelector(
  entries: CatalogEntry[],
  scoreWine: WineScorer,
  tier: Tier,
): WineSelector {
  const entriesByScore = groupBy(
    entries,
    wine => Math.round(scoreWine(wine)) + (wine.curatedTier === tier ? CURATED_BONUS : 0),
  );
  const buckets = sortBy(Object.entries(entriesByScore), ([score]) => -score);
  return (filter, limit) => {
    let wines: CatalogEntry[] = [];
    for (const [, bucket] of buckets) {
      wines = uniqBy([...wines, ...bucket.filter(filter).sort(compareByRating)], 'wineryId');
      if (wines.length >= limit) {
        break;
      }
    }
    return wines.slice(0, limit);
  };
}
