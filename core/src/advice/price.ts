import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import { z } from 'zod';
import { getWineStyle, type StyledWine } from '../knowledge/resolveStyle';
import type { WineSummary } from '../wine';

export type PricedWine = StyledWine &
  Partial<Pick<WineSummary, 'typicalPriceUsd' | 'isPriceEstimated'>>;

/** What a US shop typically asks for 750 ml. */
export interface WinePrice {
  usd: number;
  /** Only the operator's price is not an estimate. */
  source: 'operator' | 'wine' | 'style';
}

/** The prices that a member asked for, inclusive. Null stands for no limit. */
export const priceRangeSchema = z.object({
  minUsd: z.number().nullable(),
  maxUsd: z.number().nullable(),
});
export type PriceRange = z.infer<typeof priceRangeSchema>;

/** The inclusive upper bound of each price band. One more band lies above the last. */
export const PRICE_BAND_LIMITS_USD = [10, 15, 25, 50, 100, 250];

/** The wine's own price, or else its style's. */
export function getWinePrice(wine: PricedWine): WinePrice {
  if (!wine.typicalPriceUsd) {
    return { usd: getWineStyle(wine).typicalPriceUsd, source: 'style' };
  }
  return {
    usd: wine.typicalPriceUsd,
    source: wine.isPriceEstimated === false ? 'operator' : 'wine',
  };
}

/** From 0 to the length of PRICE_BAND_LIMITS_USD. */
export function getPriceBandIndex(usd: number): number {
  return PRICE_BAND_LIMITS_USD.filter(limit => usd > limit).length;
}

/**
 * "Up to $10", "$15–25" or "Over $250". The limits of `requestedRange` that `usd` meets narrow its
 * band, so that an $18 pick for "under $20" shows "$15–20".
 */
export function formatPriceBand(usd: number, requestedRange?: PriceRange | null): string {
  const bandIndex = getPriceBandIndex(usd);
  const lowerLimits = compact([PRICE_BAND_LIMITS_USD[bandIndex - 1], requestedRange?.minUsd]);
  const upperLimits = compact([PRICE_BAND_LIMITS_USD[bandIndex], requestedRange?.maxUsd]);
  const lowerLimit = max(lowerLimits.filter(limit => limit <= usd).map(Math.floor));
  const upperLimit = min(upperLimits.filter(limit => limit >= usd).map(Math.ceil));
  if (!lowerLimit) {
    return `Up to $${upperLimit}`;
  }
  if (lowerLimit === upperLimit) {
    return `$${upperLimit}`;
  }
  return upperLimit ? `$${lowerLimit}–${upperLimit}` : `Over $${lowerLimit}`;
}

/** The wine's price band, marked if it is an estimate: "$15–25 est." */
export function formatWinePrice(wine: PricedWine, requestedRange?: PriceRange | null): string {
  const { usd, source } = getWinePrice(wine);
  const band = formatPriceBand(usd, requestedRange);
  return source === 'operator' ? band : `${band} est.`;
}
