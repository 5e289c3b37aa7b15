import type { WineType } from '../wine';
import type { WineTerms } from './findWineTerms';
import type { Grape } from './grapes';
import { isStyleCompatible, type Region } from './regions';
import { TASTE_THRESHOLDS } from './tasteThresholds';

export type WineColor = 'red' | 'white' | 'rose';

export interface TypeEvidence {
  /** The terms of the wine's name. */
  terms: WineTerms;
  mainGrape?: Grape;
  region?: Region;
  givenType?: WineType | null;
  abv?: number | null;
}

/** These outrank a color, in this order: a "Brut Rosé" is sparkling. */
const SPECIAL_TYPES: WineType[] = ['fortified', 'sparkling', 'dessert'];
const MIN_FORTIFIED_ABV = 15;
const MAX_UNFORTIFIED_ABV = 17.5;
const MAX_DRY_SWEETNESS = 2;

export function isWineColor(type?: WineType | null): type is WineColor {
  return type === 'red' || type === 'white' || type === 'rose';
}

/**
 * The last color word wins, because a brand precedes the description: "Red Bicycle White".
 * White grapes cannot make a red wine, so "Red Slate Riesling" names no color.
 */
export function findNamedColor(terms: WineTerms, mainGrape?: Grape): WineColor | undefined {
  const color = terms.types
    .map(term => term.type)
    .filter(isWineColor)
    .pop();
  return color === 'red' && mainGrape?.color === 'white' ? undefined : color;
}

function inferRegionType({ terms, mainGrape, region, givenType }: TypeEvidence) {
  const isDry = terms.sweetnessTerms.some(term => term.stillSweetness < MAX_DRY_SWEETNESS);
  const types = (region?.styles ?? [])
    .filter(style => isStyleCompatible(style, mainGrape))
    .map(({ type, usualGrapes }) => (isDry && type === 'dessert' ? usualGrapes[0]?.color : type));
  const isSweet = terms.sweetnessTerms.some(
    term => term.stillSweetness >= TASTE_THRESHOLDS.sweetness.sweet,
  );
  if (isSweet && types.includes('dessert')) {
    return 'dessert';
  }
  const statedType = givenType ?? findNamedColor(terms, mainGrape);
  return types.find(type => type === statedType) ?? types[0];
}

/**
 * Returns the type that determines the taste. It can be more specific than a given color, because
 * many sources file Sauternes or Champagne as white.
 */
export function inferWineType(evidence: TypeEvidence): WineType | null {
  const { terms, mainGrape, givenType, abv } = evidence;
  if (givenType === 'sparkling' || givenType === 'fortified') {
    return givenType;
  }
  if (abv && abv > MAX_UNFORTIFIED_ABV) {
    return 'fortified';
  }
  const canBeFortified = !abv || abv >= MIN_FORTIFIED_ABV;
  const namedSpecialTypes = terms.types.map(term => term.type).filter(type => !isWineColor(type));
  const candidates = [
    ...(givenType ? [givenType] : [findNamedColor(terms, mainGrape), ...namedSpecialTypes]),
    ...terms.styleTerms.map(term => term.impliedType),
    ...terms.sweetnessTerms.map(term => term.impliedType),
    inferRegionType(evidence),
    mainGrape?.color,
  ].filter(type => type && (type !== 'fortified' || canBeFortified));
  return SPECIAL_TYPES.find(type => candidates.includes(type)) ?? candidates[0] ?? null;
}
