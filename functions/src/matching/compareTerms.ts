import { areRegionsCompatible } from '@corklight/core/knowledge/findWineTerms';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import type { WineType } from '@corklight/core/wine';
import type { WineProfile } from './wineProfile';
import type { WineTerm } from './wineTokens';

/**
 * How a term that a text has and a wine's name lacks relates to the wine. `agrees`: its other fields
 * say the same. `unknown`: it says nothing on it. `extra`: the term would be in the name if this were
 * the wine. `conflict`: it says otherwise.
 */
export type TermRelation = 'agrees' | 'unknown' | 'extra' | 'conflict';

/** A label or list may say these of a wine whose name lacks them. */
const DESCRIPTIVE_TERM_NAMES = ['Oaked', 'Sur Lie'];
/** One wine goes with and without these, as it does with a château's classification. */
const OPTIONAL_TERM_NAMES = ['Brut', 'Cru Bourgeois', 'Traditional Method'];

function filterTerms<Kind extends WineTerm['kind']>(terms: WineTerm[], kind: Kind) {
  return terms.filter((term): term is Extract<WineTerm, { kind: Kind }> => term.kind === kind);
}

function includesName(records: { name: string }[], { name }: { name: string }): boolean {
  return records.some(record => record.name === name);
}

function compareGrapes(
  textTerms: WineTerm[],
  nameTerms: WineTerm[],
  { identity, type }: WineProfile,
): TermRelation[] {
  const textGrapes = filterTerms(textTerms, 'grape');
  const nameGrapes = filterTerms(nameTerms, 'grape');
  const otherGrapes = textGrapes.filter(grape => !includesName(nameGrapes, grape));
  if (otherGrapes.length === 0) {
    return [];
  }
  if (nameGrapes.length > 0) {
    return [otherGrapes.length < textGrapes.length ? 'extra' : 'conflict'];
  }
  const knownGrapes = [...identity.statedGrapes, ...(identity.regionStyle?.usualGrapes ?? [])];
  // A range has its blend, "Rosário Tinto", beside its varietals, "Rosário Syrah".
  const omitsType = filterTerms(nameTerms, 'type').some(term => !includesName(textTerms, term));
  if (otherGrapes.some(grape => includesName(knownGrapes, grape))) {
    return [omitsType && identity.statedGrapes.length > textGrapes.length ? 'extra' : 'agrees'];
  }
  const hasGrapeColor = type === 'red' || type === 'white';
  if (hasGrapeColor && otherGrapes.every(grape => grape.color !== type)) {
    return ['conflict'];
  }
  const isWhiteForRose = type === 'rose' && otherGrapes.every(grape => grape.color === 'white');
  return [omitsType || isWhiteForRose || identity.statedGrapes.length > 0 ? 'extra' : 'unknown'];
}

function compareRegions(
  textTerms: WineTerm[],
  nameTerms: WineTerm[],
  { identity: { region }, hasStandaloneCuvee, isNamedByWinery }: WineProfile,
): TermRelation[] {
  const textRegions = filterTerms(textTerms, 'region');
  const nameRegions = filterTerms(nameTerms, 'region');
  // "Pauillac, Bordeaux" must not agree with a Margaux by way of Bordeaux.
  const smallestRegions = textRegions.filter(
    ({ name }) => !textRegions.some(({ path }) => path.indexOf(name) > 0),
  );
  if (textRegions.length === 0 || smallestRegions.some(other => includesName(nameRegions, other))) {
    return [];
  }
  if (smallestRegions.some(({ name }) => region?.path.includes(name))) {
    return ['agrees'];
  }
  const subregions = smallestRegions.filter(
    other => !region || areRegionsCompatible(other, region),
  );
  if (subregions.length > 0) {
    const isAppellation = subregions.some(
      ({ styles, path }) => styles.length > 0 && path.length > 1,
    );
    const hasOwnName = isNamedByWinery || (hasStandaloneCuvee && nameRegions.length === 0);
    return [isAppellation && !hasOwnName ? 'extra' : 'unknown'];
  }
  // The region field often holds the winery's address, so only the name can conflict.
  const isContradicted =
    nameRegions.length > 0 && !nameRegions.some(other => includesName(textRegions, other));
  return [isContradicted ? 'conflict' : 'extra'];
}

function compareCountries(
  textTerms: WineTerm[],
  { identity: { country } }: WineProfile,
): TermRelation[] {
  const countryNames = [
    ...filterTerms(textTerms, 'country').map(term => term.name),
    ...filterTerms(textTerms, 'region').map(term => term.country),
  ];
  return country && countryNames.length > 0 && !countryNames.includes(country.name)
    ? ['conflict']
    : [];
}

/** Compares a type that a text states, in a word or a heading, with the wine's. */
export function compareType(statedType: WineType, { type, identity }: WineProfile): TermRelation {
  if ([type, identity.styleType, identity.color].includes(statedType)) {
    return 'agrees';
  }
  if (isWineColor(statedType)) {
    // The color of a sparkling, dessert or fortified wine is an estimate.
    return isWineColor(type) ? 'conflict' : 'extra';
  }
  // Catalogs and wine lists disagree on where sweet whites and fortified wines belong.
  const isInterchangeable =
    type === 'dessert' || (statedType === 'dessert' && type !== 'red' && type !== 'rose');
  return isInterchangeable ? 'unknown' : 'conflict';
}

/** Returns the set of mutually exclusive terms that `term` belongs to, if there is one. */
function getExclusiveGroup(term: WineTerm): string | null {
  if (term.kind === 'style') {
    return term.group === 'other' ? null : term.group;
  }
  return term.kind === 'sweetness' ? term.kind : null;
}

/** True if a wine with `term` in its name and one without it are different wines. */
export function isDistinguishingTerm(
  term: WineTerm,
  { type, terms, identity, hasStandaloneCuvee }: WineProfile,
): boolean {
  if (term.name === 'Dry') {
    // A Kabinett or a Sauternes is sweet unless it says otherwise.
    return (
      type === 'dessert' ||
      terms.some(
        other =>
          getExclusiveGroup(other.term) === 'ripeness' && identity.country?.name === 'Germany',
      )
    );
  }
  if (term.name === 'Extra Dry' && identity.region?.path.includes('Prosecco')) {
    return false;
  }
  const isClassification =
    term.tokens.includes('classe') ||
    (term.name === 'Grand Cru' && identity.region?.path.includes('Bordeaux'));
  if (OPTIONAL_TERM_NAMES.includes(term.name) || isClassification) {
    return false;
  }
  switch (term.kind) {
    case 'style':
      // Colheita and Vintage are styles of Port, but on a table wine they only mean harvest.
      return (
        (term.requiredType ?? type) === type ||
        (term.name === 'Vintage' && type === 'sparkling' && !hasStandaloneCuvee)
      );
    case 'type':
      return term.type === 'rose' && type !== 'rose';
    default:
      return term.kind === 'grape' || term.kind === 'sweetness';
  }
}

function compareStyleTerm(
  term: WineTerm,
  textTerms: WineTerm[],
  nameTerms: WineTerm[],
  profile: WineProfile,
): TermRelation {
  const group = getExclusiveGroup(term);
  const conflictingTerms = nameTerms.filter(
    other => group !== null && getExclusiveGroup(other) === group,
  );
  if (
    conflictingTerms.length > 0 &&
    !conflictingTerms.some(conflictingTerm => includesName(textTerms, conflictingTerm))
  ) {
    return 'conflict';
  }
  return isDistinguishingTerm(term, profile) && !DESCRIPTIVE_TERM_NAMES.includes(term.name)
    ? 'extra'
    : 'unknown';
}

/** Relates the grapes, places, colors, sweetness and style terms of a text to a wine. */
export function compareTerms(allTextTerms: WineTerm[], profile: WineProfile): TermRelation[] {
  const nameTerms = profile.terms.map(({ term }) => term);
  // The "Réserve" of a winery called Réserve de Padulone is not an aging term.
  const textTerms = allTextTerms.filter(
    term =>
      includesName(nameTerms, term) || !term.tokens.every(token => profile.titleTokens.has(token)),
  );
  const otherTerms = textTerms.filter(term => !includesName(nameTerms, term));
  return [
    ...compareGrapes(textTerms, nameTerms, profile),
    ...compareRegions(textTerms, nameTerms, profile),
    ...compareCountries(textTerms, profile),
    ...filterTerms(otherTerms, 'type').map(({ type }) => compareType(type, profile)),
    ...otherTerms
      .filter(({ kind }) => kind === 'style' || kind === 'sweetness')
      .map(term => compareStyleTerm(term, textTerms, nameTerms, profile)),
  ];
}
