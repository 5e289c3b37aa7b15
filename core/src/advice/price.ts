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

/** "Up to $10", "$15–25" or "Over $250". */
export function formatPriceBand(usd: number): string {
  const bandIndex = getPriceBandIndex(usd);
  const lowerLimit = PRICE_BAND_LIMITS_USD[bandIndex - 1];
  const upperLimit = PRICE_BAND_LIMITS_USD[bandIndex];
  if (!lowerLimit) {
    return `Up to $${upperLimit}`;
  }
  return upperLimit ? `$${lowerLimit}–${upperLimit}` : `Over $${lowerLimit}`;
}

/** The wine's price band, marked if it is an estimate: "$15–25 est." */
export function formatWinePrice(wine: PricedWine): string {
  const { usd, source } = getWinePrice(wine);
  return source === 'operator' ? formatPriceBand(usd) : `${formatPriceBand(usd)} est.`;
}
