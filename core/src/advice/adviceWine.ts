import type { WineStyle } from '../knowledge/styles';
import type { Taste } from '../taste';
import type { WineSummary } from '../wine';
import type { PricedWine } from './price';

/** Any wine summary, or an unknown bottle of which only the style and taste are known. */
export type AdviceWine = PricedWine &
  Taste &
  Partial<Pick<WineSummary, 'id' | 'abv' | 'ratingAvg' | 'ratingCount'>>;

/** The typical wine of `style`. Pass `taste` if a label or a list says more than the style does. */
export function createStyleWine(style: WineStyle, taste: Taste = style.taste): AdviceWine {
  const { id, name, type, country, region, grapes } = style;
  const { sweetness, acidity, tannin, body } = taste;
  return { styleId: id, name, type, country, region, grapes, sweetness, acidity, tannin, body };
}

/** People mind a difference in sweetness more than one in another taste. */
const SWEETNESS_WEIGHT = 1.5;

export function calculateTasteDistance(first: Taste, second: Taste): number {
  return (
    SWEETNESS_WEIGHT * Math.abs(first.sweetness - second.sweetness) +
    Math.abs(first.acidity - second.acidity) +
    Math.abs(first.tannin - second.tannin) +
    Math.abs(first.body - second.body)
  );
}
