import { estimateWine, type WineEstimateInput } from '@corklight/core/knowledge/estimateWine';
import type { WineType } from '@corklight/core/wine';

/** Fortification raises alcohol to at least this. */
const MIN_FORTIFIED_ABV = 15;

/**
 * Some sources file Sauternes under white, or Sherry under dessert. Returns the type that the name
 * and region imply if it is one of `allowedTypes`, and otherwise `listedType`.
 */
export function refineType(
  listedType: WineType,
  allowedTypes: WineType[],
  wine: Omit<WineEstimateInput, 'type'>,
): WineType {
  const { type } = estimateWine(wine);
  const isTooWeak = type === 'fortified' && (wine.abv ?? 0) < MIN_FORTIFIED_ABV;
  return type && allowedTypes.includes(type) && !isTooWeak ? type : listedType;
}
