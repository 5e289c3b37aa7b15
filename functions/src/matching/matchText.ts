import { max, orderBy, sortBy, sortedIndexOf, union } from 'lodash';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import type { WineType } from '@corklight/core/wine';
import { compareType } from './compareTerms';
import { compareWine, isContradicted, type TextEvidence, type WineComparison } from './compareWine';
import { isGenericWord, WINERY_PREFIXES } from './genericWords';
import type { WineIndex } from './wineIndex';
import { isSameWine, type WineProfile } from './wineProfile';
import { listTerms, removeTerms } from './wineTokens';

interface ParsedText extends TextEvidence {
  /** The tokens that are neither wine terms nor generic. A match must account for each. */
  properTokens: string[];
  type: WineType | null;
}

/** Lists shorten "Robert Mondavi" to "Mondavi". */
const MIN_WINERY_COVERAGE = 0.5;
const MIN_MARGIN = 1;
const LOOKUP_TOKEN_COUNT = 2;
/** A token that more wines share, such as "cabernet", identifies none of them. */
const MAX_LOOKUP_WINE_COUNT = 1000;
/** Lists abbreviate states and countries. */
const PLACE_CODES = new Set(['ca', 'or', 'wa', 'ny', 'bc', 'nz', 'fr', 'it', 'es', 'us']);

function parseTokens(tokens: string[], type: WineType | null): ParsedText {
  const terms = listTerms(tokens);
  return {
    tokens: new Map(tokens.map(token => [token, { certainty: 1, emphasis: 1 }])),
    normalizedText: tokens.join(' '),
    terms,
    properTokens: removeTerms(tokens, terms).filter(
      token => !isGenericWord(token) && !PLACE_CODES.has(token),
    ),
    type,
  };
}

function isWineryIdentified(
  text: ParsedText,
  profile: WineProfile,
  { wineryCoverage }: WineComparison,
): boolean {
  // A text that says "Château" or "Quinta" gives the winery's name in full.
  const prefixes = [...text.tokens.keys()].filter(token => WINERY_PREFIXES.has(token));
  return (
    wineryCoverage >= (prefixes.length > 0 ? 1 : MIN_WINERY_COVERAGE) ||
    (profile.hasStandaloneCuvee && prefixes.every(prefix => profile.titleTokens.has(prefix)))
  );
}

function isNameIdentified(
  profile: WineProfile,
  { cuveeCoverage, foundTerms, missingTerms }: WineComparison,
): boolean {
  if (missingTerms.length > 0) {
    return false;
  }
  if (cuveeCoverage !== null) {
    return cuveeCoverage === 1;
  }
  // A château's main wine goes by the château's name alone.
  return foundTerms.length > 0 || profile.terms.length === 0 || profile.titleTokens.has('chateau');
}

function isTypeCompatible({ type, normalizedText }: ParsedText, profile: WineProfile): boolean {
  if (
    profile.type === 'sparkling' &&
    isWineColor(type) &&
    identifyWine({ name: normalizedText }).styleType !== 'sparkling'
  ) {
    return false;
  }
  return type === null || !isContradicted([compareType(type, profile)]);
}

/** Returns the wines that have one of the rarest tokens, and as many proper tokens as any wine has. */
function listCandidateIndexes(
  { tokens, properTokens }: ParsedText,
  { postings }: WineIndex,
): number[] {
  const getPostingLists = (lookupTokens: string[]) =>
    lookupTokens.map(token => postings.get(token)).filter(list => list !== undefined);
  const properLists = getPostingLists(properTokens);
  const lookupLists = properTokens.length > 0 ? properLists : getPostingLists([...tokens.keys()]);
  const selectiveLists = lookupLists.filter(list => list.length <= MAX_LOOKUP_WINE_COUNT);
  const wineIndexes = union(...sortBy(selectiveLists, 'length').slice(0, LOOKUP_TOKEN_COUNT));
  const tokenCounts = wineIndexes.map(
    wineIndex => properLists.filter(list => sortedIndexOf(list, wineIndex) >= 0).length,
  );
  const maxTokenCount = max(tokenCounts);
  return wineIndexes.filter((_wineIndex, index) => tokenCounts[index] === maxTokenCount);
}

/** Returns the index of the one wine that `tokens` name, or null if there is any doubt. */
export function matchTokens(
  tokens: string[],
  type: WineType | null,
  index: WineIndex,
  getProfile: (wineIndex: number) => WineProfile,
): number | null {
  const text = parseTokens(tokens, type);
  const matches = listCandidateIndexes(text, index).flatMap(wineIndex => {
    const profile = getProfile(wineIndex);
    if (!text.properTokens.every(token => profile.knownTokens.has(token))) {
      return [];
    }
    const comparison = compareWine(text, profile);
    const isMatch =
      !isContradicted(comparison.relations) &&
      isWineryIdentified(text, profile, comparison) &&
      isNameIdentified(profile, comparison) &&
      isTypeCompatible(text, profile);
    return isMatch ? [{ wineIndex, profile, score: comparison.score }] : [];
  });

  const [best, ...others] = orderBy(matches, 'score', 'desc');
  const isAmbiguous = others.some(
    ({ profile, score }) =>
      !isSameWine(best.profile, profile) &&
      (best.score - score < MIN_MARGIN || profile.type !== best.profile.type),
  );
  return best && !isAmbiguous ? best.wineIndex : null;
}
