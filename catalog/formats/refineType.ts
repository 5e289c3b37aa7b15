import { identifyWine, type WineDescription } from '@corklight/core/knowledge/identifyWine';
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
  wine: Omit<WineDescription, 'type'>,
): WineType {
  const type = identifyWine(wine).styleType;
  const isTooWeak = type === 'fortified' && (wine.abv ?? 0) < MIN_FORTIFIED_ABV;
  return type && allowedTypes.includes(type) && !isTooWeak ? type : listedType;
}
