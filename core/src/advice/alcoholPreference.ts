import { getWineStyleId } from '../knowledge/resolveStyle';
import type { AdviceWine } from './adviceWine';
import { MIN_LIKED_RATING, type Opinion } from './opinions';

export type AlcoholPreference = 'withAlcohol' | 'either' | 'alcoholFree';

export const ALCOHOL_FREE_STYLE_IDS = [
  'alcohol-free-sparkling',
  'alcohol-free-white',
  'alcohol-free-rose',
  'alcohol-free-red',
];

export const MAX_ALCOHOL_FREE_ABV = 0.5;
const MIN_ALCOHOL_FREE_OPINION_COUNT = 2;

/** An unmatched list entry or a private wine can have the style and no `abv`. */
export function isAlcoholFree(wine: AdviceWine): boolean {
  return (
    (wine.abv ?? Infinity) <= MAX_ALCOHOL_FREE_ABV ||
    ALCOHOL_FREE_STYLE_IDS.includes(getWineStyleId(wine))
  );
}

/** `alcoholFree` for a member who rates only such wines, and `either` for one who liked one. */
export function inferAlcoholPreference(opinions: readonly Opinion[]): AlcoholPreference {
  const alcoholFreeOpinions = opinions.filter(({ wine }) => isAlcoholFree(wine));
  if (alcoholFreeOpinions.length >= Math.max(MIN_ALCOHOL_FREE_OPINION_COUNT, opinions.length)) {
    return 'alcoholFree';
  }
  return alcoholFreeOpinions.some(({ rating }) => rating >= MIN_LIKED_RATING)
    ? 'either'
    : 'withAlcohol';
}

export function matchesAlcoholPreference(preference: AlcoholPreference, wine: AdviceWine): boolean {
  return preference === 'either' || isAlcoholFree(wine) === (preference === 'alcoholFree');
}

/** True if `wine` has alcohol and the member drinks none. */
export function hasUnwantedAlcohol(preference: AlcoholPreference, wine: AdviceWine): boolean {
  return preference === 'alcoholFree' && !isAlcoholFree(wine);
}
