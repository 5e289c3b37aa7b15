import { getWinePrice } from '@corklight/core/advice/price';
import {
  calculateFoodFit,
  calculateStyleFoodFit,
  type Food,
} from '@corklight/core/knowledge/foods';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { calculateWeightedRating } from '@corklight/core/ratings';
import type { Tier } from '@corklight/core/tiers';
import { formatWineTitle } from '@corklight/core/wine';
import clamp from 'lodash/clamp';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import { getProminence, isWellKnown, sortByFame } from '../../matching/prominence';
import type { CatalogEntry } from '../catalogEntry';
import { compareSortKeys, selectTop, type RankedItem } from '../paging';
import type { TextMatch } from './textSearch';
import { MAX_ALCOHOL_FREE_ABV } from './traits';

export interface WineMatch extends TextMatch {
  wine: CatalogEntry;
}

export interface RankedWine extends RankedItem<CatalogEntry> {
  match: WineMatch;
}

/** What orders the matches of a description. */
export interface Preferences {
  foods: Food[];
  /** The style that the text names. "Red Burgundy" prefers it to a Californian "Burgundy". */
  styleId?: string;
  budgetUsd?: number | null;
}

/** What each property adds to a score, beside a text quality of about 1. */
const WEIGHTS = {
  /** More than any other difference, so that a bulk import never displaces a well-known wine. */
  wellKnown: 5,
  withinBudget: 1.5,
  namedStyle: 0.5,
  prominence: 0.3,
  verbatimTitle: 0.5,
  wholeWinery: 0.15,
  titleCoverage: 0.2,
  fame: 0.02,
  foodFitPoint: 0.01,
  everydayPrice: 0.2,
  ratingStar: 0.05,
  beginnerPick: 0.04,
  tableWine: 0.1,
  newStyle: 0.2,
  newWinery: 0.2,
};
/** Only this many of the best results have their title compared with the query, or are varied. */
const REFINED_NAME_COUNT = 60;
const VARIED_RESULT_COUNT = 2000;
/** Between these prices a wine loses its `everydayPrice` weight. */
const EVERYDAY_PRICE_USD = 25;
const LUXURY_PRICE_USD = 120;
/** A wine that fits a meal this many points worse than each of the best few is left out. */
const MAX_FOOD_FIT_GAP = 15;
const REFERENCE_FIT_SHARE = 0.05;
const MAX_REFERENCE_FIT_COUNT = 10;

function createRankedWine(match: WineMatch, score: number): RankedWine {
  const { wine } = match;
  const weight = calculateWeightedRating(wine.ratingAvg, wine.ratingCount);
  return { item: wine, id: wine.id, score, weight, match };
}

function scoreMatch({ wine, quality, isClosest }: WineMatch): number {
  const wellKnownScore = isClosest && isWellKnown(wine) ? WEIGHTS.wellKnown : 0;
  return quality + wellKnownScore + WEIGHTS.prominence * getProminence(wine);
}

export function includesWinery(tokens: string[], { wineryName }: CatalogEntry): boolean {
  const wineryTokens = tokenizeName(wineryName);
  const nameTokens = wineryTokens.filter(token => !isGenericWord(token));
  return (nameTokens.length > 0 ? nameTokens : wineryTokens).every(token => tokens.includes(token));
}

/** Orders the matches of a name. `getSpelling` gives the query's tokens as a match spells them. */
export function rankByName(
  matches: WineMatch[],
  getSpelling: (itemIndex: number) => string[],
): RankedWine[] {
  const results = matches.map(match =>
    createRankedWine(match, scoreMatch(match) + WEIGHTS.titleCoverage * match.titleCoverage),
  );
  const bestResults = selectTop(results, REFINED_NAME_COUNT, compareSortKeys);
  const winesByFame = sortByFame(bestResults.map(result => result.item));
  bestResults.forEach(result => {
    const { wine, itemIndex, titleCoverage } = result.match;
    const tokens = getSpelling(itemIndex);
    if (!includesWinery(tokens, wine)) {
      return;
    }
    result.score += WEIGHTS.wholeWinery;
    const titleTokens = tokenizeName(formatWineTitle(wine));
    const wineryTokens = tokenizeName(wine.wineryName);
    if (titleTokens.join() === tokens.join()) {
      result.score += WEIGHTS.verbatimTitle;
    } else if (titleTokens.every(token => tokens.includes(token) || isGenericWord(token))) {
      result.score += WEIGHTS.verbatimTitle / 2;
    } else if (tokens.every(token => wineryTokens.includes(token) || isGenericWord(token))) {
      // For a winery alone, its best-known wine is a better guess than its shortest name.
      result.score +=
        WEIGHTS.titleCoverage * (1 - titleCoverage) +
        WEIGHTS.fame / (1 + winesByFame.indexOf(wine));
    }
  });
  return results;
}

function scoreAppeal(wine: CatalogEntry): number {
  if (wine.ratingCount === 0 && !isWellKnown(wine)) {
    return 0;
  }
  const luxuryShare =
    Math.log(getWinePrice(wine).usd / EVERYDAY_PRICE_USD) /
    Math.log(LUXURY_PRICE_USD / EVERYDAY_PRICE_USD);
  const isTableWine = wine.type !== 'fortified' && (wine.abv ?? Infinity) > MAX_ALCOHOL_FREE_ABV;
  return (
    (isTableWine ? WEIGHTS.tableWine : 0) +
    (wine.curatedTier === 'beginner' ? WEIGHTS.beginnerPick : 0) +
    WEIGHTS.everydayPrice * (1 - clamp(luxuryShare, 0, 1)) +
    WEIGHTS.ratingStar * calculateWeightedRating(wine.ratingAvg, wine.ratingCount)
  );
}

/** Raises the first wine of each style and winery above their repeats. */
function varyResults(results: RankedWine[]): void {
  const counts = new Map<string, number>();
  function countOccurrence(key: string): number {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  }
  for (const result of selectTop(results, VARIED_RESULT_COUNT, compareSortKeys)) {
    result.score +=
      WEIGHTS.newStyle / countOccurrence(getWineStyle(result.item).id) +
      WEIGHTS.newWinery / countOccurrence(result.item.wineryId);
  }
}

/** The taste of a wine from a bulk source is estimated from its style, so one fit serves the style. */
function createFitCalculator(foods: Food[]): (wine: CatalogEntry) => number {
  const getStyleFit = memoizeByKey((style: WineStyle) => calculateStyleFoodFit(foods, style));
  return wine =>
    isWellKnown(wine) ? calculateFoodFit(foods, wine) : getStyleFit(getWineStyle(wine));
}

/** Orders the matches of a description: suited to `foods`, easy to find, affordable and varied. */
export function rankByDescription(
  matches: WineMatch[],
  { foods, styleId, budgetUsd }: Preferences,
): RankedWine[] {
  const calculateFit = foods.length > 0 ? createFitCalculator(foods) : () => 0;
  const fits = matches.map(match => calculateFit(match.wine));
  const referenceCount = Math.min(
    MAX_REFERENCE_FIT_COUNT,
    Math.ceil(fits.length * REFERENCE_FIT_SHARE),
  );
  const bestFits = selectTop(fits, referenceCount, (first, second) => second - first);
  const minFit = Math.min(...bestFits) - MAX_FOOD_FIT_GAP;
  const results: RankedWine[] = [];
  matches.forEach((match, index) => {
    if (fits[index] >= minFit) {
      const { wine } = match;
      const score =
        scoreMatch(match) +
        scoreAppeal(wine) +
        WEIGHTS.foodFitPoint * fits[index] +
        (styleId && getWineStyle(wine).path.includes(styleId) ? WEIGHTS.namedStyle : 0) +
        (budgetUsd && getWinePrice(wine).usd <= budgetUsd ? WEIGHTS.withinBudget : 0);
      results.push(createRankedWine(match, score));
    }
  });
  varyResults(results);
  return results;
}

/** Orders by count-weighted rating, and equally rated wines by prominence and appeal. */
export function rankByRating(matches: WineMatch[]): RankedWine[] {
  return matches.map(match => {
    const result = createRankedWine(match, 0);
    return Object.assign(result, {
      score: result.weight,
      weight: scoreMatch(match) + scoreAppeal(match.wine),
    });
  });
}

export function rankByTierAverage(matches: WineMatch[], tier: Tier): RankedWine[] {
  return matches.map(match => {
    const { avg, count } = match.wine.ratingByTier[tier];
    return Object.assign(createRankedWine(match, avg), { weight: count });
  });
}
