import { calculateDrift, MIN_DRIFT_RATING, type PalateProfile } from '@corklight/core/palate';
import type { PalateReport, Preference } from '@corklight/core/premiumFeatures';
import { calculateWeightedRating } from '@corklight/core/ratings';
import { WINE_TYPE_LABELS, type WineSummary } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

const MAX_HISTORY_STEPS = 30;
const MAX_PREFERENCES = 5;
const MIN_PREFERRED_RATING = 3.5;

export interface RatedTasting {
  wine: WineSummary;
  rating: number;
  createdAt: number;
}

function getStyleName({ type, body }: WineSummary): string {
  if (type !== 'red' && type !== 'white') {
    return WINE_TYPE_LABELS[type];
  }
  if (body < 2.5) {
    return `Light ${type}`;
  }
  return body < 3.5 ? `Medium-bodied ${type}` : `Full-bodied ${type}`;
}

function rankPreferences(
  tastings: RatedTasting[],
  getNames: (wine: WineSummary) => string[],
): Preference[] {
  const votes = tastings.flatMap(({ wine, rating }) =>
    getNames(wine).map(name => ({ name, rating })),
  );
  const preferences = Object.entries(groupBy(votes, 'name'))
    .map(([name, group]) => ({
      name,
      averageRating: meanBy(group, 'rating'),
      tastingCount: group.length,
    }))
    .filter(({ name, averageRating }) => name !== '' && averageRating >= MIN_PREFERRED_RATING);
  return sortBy(preferences, [
    preference => -calculateWeightedRating(preference.averageRating, preference.tastingCount),
    'name',
  ]).slice(0, MAX_PREFERENCES);
}

export function buildPalateReport(
  { quizTaste, quizTakenAt }: Pick<PalateProfile, 'quizTaste' | 'quizTakenAt'>,
  tastings: RatedTasting[],
): PalateReport {
  const likedWines = sortBy(tastings, 'createdAt')
    .filter(({ rating, createdAt }) => rating >= MIN_DRIFT_RATING && createdAt >= quizTakenAt)
    .map(tasting => tasting.wine);
  const likedCount = likedWines.length;
  const stepSize = Math.max(1, Math.ceil(likedCount / MAX_HISTORY_STEPS));
  return {
    history: [...range(0, likedCount, stepSize), likedCount].map(count =>
      calculateDrift(quizTaste, likedWines.slice(0, count)),
    ),
    likedCount,
    grapes: rankPreferences(tastings, wine => wine.grapes),
    regions: rankPreferences(tastings, wine => [wine.region]),
    styles: rankPreferences(tastings, wine => [getStyleName(wine)]),
  };
}
