import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import type { MemberTaste } from './memberModel';
import { MIN_LIKED_RATING } from './opinions';
import { getWinePrice } from './price';

/** The most that a member usually spends on a bottle in a shop. Null if they set no budget. */
export const budgetUsdSchema = z.number().min(1).max(100_000).nullable();

/** The part of a `preferences/{userId}` document that is read. */
export const preferencesSchema = z.object({ budgetUsd: budgetUsdSchema });

const EVERYDAY_PRICE_LIMIT_USD = 25;
const MIN_PRICE_HABIT_COUNT = 3;
const PRICE_HABIT_FACTOR = 1.5;
const STYLE_PRICE_MARGIN = 1.5;

/** The budget. Without one, an everyday price, or more for a member who likes dearer wines. */
export function getPriceLimitUsd({ budgetUsd, opinions }: MemberTaste): number {
  if (budgetUsd !== null) {
    return budgetUsd;
  }
  const likedPrices = sortBy(
    opinions
      .filter(opinion => opinion.rating >= MIN_LIKED_RATING)
      .map(opinion => getWinePrice(opinion.wine).usd),
  );
  const medianPrice =
    likedPrices.length >= MIN_PRICE_HABIT_COUNT
      ? likedPrices[Math.floor(likedPrices.length / 2)]
      : 0;
  return Math.max(EVERYDAY_PRICE_LIMIT_USD, PRICE_HABIT_FACTOR * medianPrice);
}

/** A style that usually costs somewhat more than the limit still has bottles within it. */
export function getStylePriceLimitUsd(taste: MemberTaste): number {
  return STYLE_PRICE_MARGIN * getPriceLimitUsd(taste);
}
