import { FUNCTION_WORDS, isGenericWord, WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { difference, sumBy, uniq, xor } from 'lodash';
import { identifyWine, type WineIdentity } from '@corklight/core/knowledge/identifyWine';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import type { WineType } from '@corklight/core/wine';
import { isWellKnown } from './prominence';
import type { MatchableWine, WineIndex } from './wineIndex';
import {
  listTerms,
  removeTerms,
  removeTermsAndSynonyms,
  tokenizeWineText,
  type WineTerm,
} from './wineTokens';

export interface WeightedToken {
  token: string;
  weight: number;
  isGeneric: boolean;
}

/** Tokens that occur together, and so weigh less than their sum. */
export interface Feature {
  tokens: WeightedToken[];
  weight: number;
}

export interface TermFeature extends Feature {
  term: WineTerm;
}

/** A wine's title, split into the parts that a text can confirm or contradict. */
export interface WineProfile {
  winery: Feature;
  /** False if the winery's name only repeats the wine's origin or style, as Château Margaux does. */
  hasProperWinery: boolean;
  /** What remains of the name without the winery and the wine terms. */
  cuvee: Feature;
  /** True if the cuvée is rare enough to identify the wine without its winery, as Tignanello is. */
  hasStandaloneCuvee: boolean;
  /** True for a flagship that goes by its winery's name alone: Opus One, The Prisoner. */
  isNamedByWinery: boolean;
  terms: TermFeature[];
  titleTokens: Set<string>;
  /** `titleTokens` and the tokens of the region, the country and grapes that are not wine terms. */
  knownTokens: Set<string>;
  type: WineType;
  identity: WineIdentity;
  isWellKnown: boolean;
  /** False for a bulk source's wine, whose sweetness is only estimated from its name. */
  isOffDryWhite: boolean;
}

const GENERIC_TOKEN_WEIGHT = 0.7;
const MIN_RANGE_NAME_RARITY = 5.5;
const MAX_FEATURE_WEIGHT = 13;
/** Many wines share a term without having it in their name, so its rarity overstates its value. */
const TERM_RARITY_FACTOR = 0.8;
const MAX_TERM_WEIGHT = 5.5;
/** Catalogs and labels add or omit a color word and "dry" freely. */
const MAX_TYPE_TERM_WEIGHT = 2.5;
/** Here a wine's name is usually that of a vineyard, which many makers share. */
const SHARED_VINEYARD_REGIONS = [
  'Burgundy',
  'Alsace',
  'Barolo',
  'Barbaresco',
  'Mosel',
  'Rheingau',
  'Pfalz',
  'Nahe',
  'Rheinhessen',
  'Wachau',
];
/** Here a region is only a wine's origin, whereas a European appellation is also its name. */
export const NEW_WORLD_COUNTRIES = [
  'United States',
  'Canada',
  'Argentina',
  'Chile',
  'Australia',
  'New Zealand',
  'South Africa',
];
const MIN_STANDALONE_CUVEE_WEIGHT = 7.5;
const MIN_STANDALONE_TOKEN_WEIGHT = 7;
/** Before a number these are optional: "Penfolds 389" is Bin 389. */
export const NUMBERING_WORDS = ['bin', 'no', 'n', 'lot'];

/** False for the Romanée-Conti of "Domaine de la Romanée-Conti La Tâche", which only names the winery. */
function isOriginOf(wine: MatchableWine, { region }: WineIdentity, term: WineTerm): boolean {
  const originTokens = tokenizeWineText(
    [wine.name, wine.region, ...(region?.path.slice(1) ?? [])].join(' '),
  );
  return !region || term.tokens.every(token => originTokens.includes(token));
}

/** For a name without a cuvée: true if it is only a region, or the winery's name with a color. */
function isOnlyOriginOrWinery(nameTokens: string[], terms: WineTerm[]): boolean {
  const repeatsWinery = removeTerms(nameTokens, terms).length > 0;
  return terms.every(({ kind }) => kind === 'region' || (kind === 'type' && repeatsWinery));
}

export function calculateTermWeight(term: WineTerm, getRarity: WineIndex['getRarity']): number {
  const rarity = Math.max(...term.tokens.map(getRarity));
  const maxWeight =
    term.kind === 'type' || term.name === 'Dry' ? MAX_TYPE_TERM_WEIGHT : MAX_TERM_WEIGHT;
  return Math.min(TERM_RARITY_FACTOR * rarity, maxWeight);
}

export function createWineProfile(wine: MatchableWine, { getRarity }: WineIndex): WineProfile {
  const wineryTokens = tokenizeWineText(wine.wineryName);
  const nameTokens = tokenizeWineText(wine.name);
  // A generic word that few wines have in their name, as in "Origem Merlot", names a range.
  const isRangeName = (token: string) =>
    token === nameTokens[0] &&
    !FUNCTION_WORDS.has(token) &&
    !WINERY_PREFIXES.has(token) &&
    getRarity(token) >= MIN_RANGE_NAME_RARITY;
  const createFeature = (featureTokens: string[]): Feature => {
    const tokens = uniq(featureTokens).map(token =>
      isGenericWord(token)
        ? { token, isGeneric: !isRangeName(token), weight: GENERIC_TOKEN_WEIGHT }
        : { token, isGeneric: false, weight: getRarity(token) },
    );
    return { tokens, weight: Math.min(sumBy(tokens, 'weight'), MAX_FEATURE_WEIGHT) };
  };

  const grapeTokens = tokenizeWineText(wine.grapes.join(' '));
  const terms = listTerms(nameTokens);
  const createTermFeature = (term: WineTerm): TermFeature => {
    // One phrase can be several terms: Champagne is a region and a type.
    const meaningCount = terms.filter(({ tokens }) => tokens.join() === term.tokens.join()).length;
    const weight = calculateTermWeight(term, getRarity) / meaningCount;
    return { tokens: createFeature(term.tokens).tokens, weight, term };
  };

  const identity = identifyWine(wine);
  const cuveeTokens = difference(removeTerms(nameTokens, terms), wineryTokens).filter(
    (token, index, tokens) => !NUMBERING_WORDS.includes(token) || !/^\d/.test(tokens[index + 1]),
  );
  const cuvee = createFeature(cuveeTokens);
  const properTokens = removeTermsAndSynonyms(nameTokens, terms);
  const originTerms = listTerms(wineryTokens).filter(
    term => term.kind !== 'region' || isOriginOf(wine, identity, term),
  );
  return {
    winery: createFeature(wineryTokens),
    hasProperWinery: !removeTerms(wineryTokens, originTerms).every(isGenericWord),
    cuvee,
    hasStandaloneCuvee:
      !identity.region?.path.some(name => SHARED_VINEYARD_REGIONS.includes(name)) &&
      cuvee.weight >= MIN_STANDALONE_CUVEE_WEIGHT &&
      cuvee.tokens.some(
        ({ token, weight }) =>
          weight >= MIN_STANDALONE_TOKEN_WEIGHT && properTokens.includes(token),
      ),
    isNamedByWinery:
      Boolean(wine.isFlagship) &&
      NEW_WORLD_COUNTRIES.includes(wine.country) &&
      cuveeTokens.length === 0 &&
      isOnlyOriginOrWinery(nameTokens, terms),
    terms: terms.map(createTermFeature),
    titleTokens: new Set([...wineryTokens, ...nameTokens]),
    knownTokens: new Set([
      ...wineryTokens,
      ...nameTokens,
      ...tokenizeWineText(`${wine.region} ${wine.country}`),
      ...removeTerms(grapeTokens, listTerms(grapeTokens)),
    ]),
    type: wine.type,
    identity,
    isWellKnown: isWellKnown(wine),
    isOffDryWhite:
      isWellKnown(wine) &&
      wine.type === 'white' &&
      (wine.sweetness ?? 0) >= TASTE_THRESHOLDS.sweetness.offDry,
  };
}

/** True for two catalog entries of one wine, as when only one source says "Rouge" or "Domaine". */
export function isSameWine(first: WineProfile, second: WineProfile): boolean {
  const typeTerms = [...first.terms, ...second.terms]
    .map(({ term }) => term)
    .filter(term => term.kind === 'type' && term.type === first.type);
  const differentTokens = xor([...first.titleTokens], [...second.titleTokens]);
  return first.type === second.type && removeTerms(differentTokens, typeTerms).every(isGenericWord);
}
