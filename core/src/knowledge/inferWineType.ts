import type { WineType } from '../wine';
import type { WineTerms } from './findWineTerms';
import type { Grape } from './grapes';
import { isStyleCompatible, type Region } from './regions';
import { PLURAL_COLOR_TOKENS } from './tables/typeTerms';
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
const STILL_SWEETNESS_TERMS = ['Dry', 'Off-Dry'];
const FRENCH_SWEETNESS_TOKENS = new Set(['sec', 'secs', 'doux', 'moelleux']);

export function isWineColor(type?: WineType | null): type is WineColor {
  return type === 'red' || type === 'white' || type === 'rose';
}

/**
 * The last color word wins, because a brand precedes the description: "Red Bicycle White".
 * White grapes cannot make a red wine, so "Red Slate Riesling" names no color. Beside a grape, a
 * plural is part of a name: "Tar & Roses Pinot Grigio", "Bianchi Malbec".
 */
export function findNamedColor(terms: WineTerms, mainGrape?: Grape): WineColor | undefined {
  const color = terms.types
    .filter(({ tokens }) => !(mainGrape && PLURAL_COLOR_TOKENS.has(tokens.join(' '))))
    .map(term => term.type)
    .filter(isWineColor)
    .pop();
  return color === 'red' && mainGrape?.color === 'white' ? undefined : color;
}

/**
 * French labels state the sweetness only of whites: "Bergerac Sec". Where sparkling wine is usual,
 * only still wine is named after one grape: "English Chardonnay".
 */
function findImpliedColor({ grapes, sweetnessTerms }: WineTerms, region?: Region) {
  const hasFrenchSweetnessTerm = sweetnessTerms.some(({ tokens }) =>
    tokens.some(token => FRENCH_SWEETNESS_TOKENS.has(token)),
  );
  if (region?.country === 'France' && hasFrenchSweetnessTerm) {
    return 'white';
  }
  return region?.styles[0]?.type === 'sparkling' && grapes.length === 1
    ? grapes[0]?.color
    : undefined;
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
  const statedType =
    givenType ?? findNamedColor(terms, mainGrape) ?? findImpliedColor(terms, region);
  return types.find(type => type === statedType) ?? types[0];
}

/** In Germany, and beside a still wine's sweetness term, a "Blanc de Noirs" is not sparkling. */
function listImpliedTypes({ terms, region }: TypeEvidence): (WineType | undefined)[] {
  const isStill =
    region?.country === 'Germany' ||
    terms.sweetnessTerms.some(({ name }) => STILL_SWEETNESS_TERMS.includes(name));
  return [
    ...terms.styleTerms.map(term =>
      isStill && term.group === 'sparkling' ? term.color : term.impliedType,
    ),
    ...terms.sweetnessTerms.map(term => term.impliedType),
  ];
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
    ...listImpliedTypes(evidence),
    inferRegionType(evidence),
    mainGrape?.color,
  ].filter(type => type && (type !== 'fortified' || canBeFortified));
  return SPECIAL_TYPES.find(type => candidates.includes(type)) ?? candidates[0] ?? null;
}
