import { calculateFoodFit, type Food, type PairedWine } from '@corklight/core/knowledge/foods';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import { selectTop, selectTopPositions } from '../paging';
import { createRanking, scoreAppeal, scoreMatch, type WineRanking } from './rankWines';
import type { TextMatch } from './textSearch';
import type { WineFeatures } from './wineFeatures';

/** What orders the matches of a description. */
interface Preferences {
  foods: Food[];
  /** The style that the text names. "Red Burgundy" prefers it to a Californian "Burgundy". */
  styleId?: string;
  budgetUsd?: number | null;
}

/** What each property adds to a score, beside a text quality of about 1. */
const WEIGHTS = {
  withinBudget: 1.5,
  namedStyle: 0.5,
  foodFitPoint: 0.01,
  newStyle: 0.2,
  newWinery: 0.2,
};
/** Only this many of the best results are varied. */
const VARIED_RESULT_COUNT = 2000;
/** A wine that fits a meal this many points worse than each of the best few is left out. */
const MAX_FOOD_FIT_GAP = 15;
const REFERENCE_FIT_SHARE = 0.05;
const MAX_REFERENCE_FIT_COUNT = 10;

/** Raises the first wine of each style and winery above their repeats. */
function varyResults(features: WineFeatures, ranking: WineRanking): void {
  const counts = new Map<string, number>();
  function countOccurrence(key: string): number {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  }
  for (const position of selectTopPositions(ranking, VARIED_RESULT_COUNT)) {
    const style = features.getStyle(ranking.matches[position].itemIndex);
    ranking.scores[position] +=
      WEIGHTS.newStyle / countOccurrence(style.id) +
      WEIGHTS.newWinery / countOccurrence(ranking.items[position].wineryId);
  }
}

function filterByFit(
  features: WineFeatures,
  matches: TextMatch[],
  getFit: (match: TextMatch) => number,
): TextMatch[] {
  const fits = features.selectDecisiveMatches(matches).map(getFit);
  const referenceCount = Math.min(
    MAX_REFERENCE_FIT_COUNT,
    Math.ceil(fits.length * REFERENCE_FIT_SHARE),
  );
  const bestFits = selectTop(fits, referenceCount, (first, second) => second - first);
  const minFit = Math.min(...bestFits) - MAX_FOOD_FIT_GAP;
  return matches.filter(match => getFit(match) >= minFit);
}

/** Orders the matches of a description: suited to `foods`, easy to find, affordable and varied. */
export function rankByDescription(
  features: WineFeatures,
  matches: TextMatch[],
  { foods, styleId, budgetUsd }: Preferences,
): WineRanking {
  const hasMeal = foods.length > 0;
  const calculateFit = memoizeByKey((wine: PairedWine) => calculateFoodFit(foods, wine));
  const getFit = (match: TextMatch) => calculateFit(features.getPairedWine(match.itemIndex));
  const suitableMatches = hasMeal ? filterByFit(features, matches, getFit) : matches;
  const ranking = createRanking(features, suitableMatches, match => {
    const { itemIndex } = match;
    return (
      scoreMatch(features, match) +
      scoreAppeal(features, match) +
      (hasMeal ? WEIGHTS.foodFitPoint * getFit(match) : 0) +
      (styleId && features.getStyle(itemIndex).path.includes(styleId) ? WEIGHTS.namedStyle : 0) +
      (budgetUsd && features.getPriceUsd(itemIndex) <= budgetUsd ? WEIGHTS.withinBudget : 0)
    );
  });
  varyResults(features, ranking);
  return ranking;
}
