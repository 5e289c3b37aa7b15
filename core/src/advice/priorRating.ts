import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import type { Palate } from '../palate';
import { PALATE_STYLES } from '../quiz/palateStyles';
import { calculateTasteDistance, type AdviceWine } from './adviceWine';
import { getWinePrice } from './price';
import { STARS_PER_LOG_PRICE, STYLE_RATING_OFFSETS } from './styleRatings';
import { getWineTraits, isSweetWine } from './wineTraits';

/** The usual rating of a wine at REFERENCE_PRICE_USD. Every term here is an offset from it. */
export const BASE_RATING = 3.6;
export const REFERENCE_PRICE_USD = 18;

/** A bottle far dearer than its style is bought for more than its taste. */
const MAX_PRICE_RATIO = 3;
/** At this many reviews, the community's average and the style weigh the same. */
const STYLE_PRIOR_REVIEW_COUNT = 3;

const QUIZ_OFFSETS = {
  exactTaste: 0.65,
  perTasteDistance: -0.28,
  /** Sweet wines range from Asti to Port, and someone with a sweet palate forgives their weight. */
  perSweetTasteDistance: -0.17,
  otherType: -0.35,
  signatureGrape: 0.25,
  minimum: -1.25,
};

/** How far above the base wines of this price are usually rated. */
export function calculatePriceOffset(wine: AdviceWine): number {
  const stylePrice = getWineTraits(wine).style.typicalPriceUsd;
  const price = clamp(
    getWinePrice(wine).usd,
    stylePrice / MAX_PRICE_RATIO,
    stylePrice * MAX_PRICE_RATIO,
  );
  return STARS_PER_LOG_PRICE * Math.log(price / REFERENCE_PRICE_USD);
}

/** How far above the base wines of this style and price are usually rated. */
export function calculateStyleOffset(wine: AdviceWine): number {
  const { path } = getWineTraits(wine).style;
  return calculatePriceOffset(wine) + sumBy(path, styleId => STYLE_RATING_OFFSETS[styleId] ?? 0);
}

/** Moves `styleOffset` toward the community's average as reviews accumulate. */
export function blendCommunityAverage(wine: AdviceWine, styleOffset: number): number {
  const { ratingAvg = 0, ratingCount = 0 } = wine;
  const communityWeight = ratingCount / (ratingCount + STYLE_PRIOR_REVIEW_COUNT);
  return styleOffset + communityWeight * (ratingAvg - BASE_RATING - styleOffset);
}

/** The sweet palate covers sweet wines of every type, and the others only their own type. */
export function matchesQuizType(palate: Palate, wine: AdviceWine): boolean {
  return palate.wineType === 'sweet'
    ? isSweetWine(wine)
    : wine.type === PALATE_STYLES[palate.wineType].type && !isSweetWine(wine);
}

export function hasSignatureGrape(palate: Palate, wine: AdviceWine): boolean {
  return PALATE_STYLES[palate.wineType].signatureGrapes.includes(getWineTraits(wine).mainGrape);
}

/** Uses the taste before drift, because the drifted taste averages separate loves. */
export function calculateQuizOffset(palate: Palate, wine: AdviceWine): number {
  const {
    exactTaste,
    perTasteDistance,
    perSweetTasteDistance,
    otherType,
    signatureGrape,
    minimum,
  } = QUIZ_OFFSETS;
  const distance = calculateTasteDistance(palate.quizTaste ?? palate, wine);
  if (!matchesQuizType(palate, wine)) {
    return Math.max(minimum, exactTaste + perTasteDistance * distance + otherType);
  }
  const slope = palate.wineType === 'sweet' ? perSweetTasteDistance : perTasteDistance;
  const grapeOffset = hasSignatureGrape(palate, wine) ? signatureGrape : 0;
  return Math.max(minimum, exactTaste + slope * distance + grapeOffset);
}
