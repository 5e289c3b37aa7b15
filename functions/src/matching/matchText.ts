import { difference, orderBy, sortBy, union } from 'lodash';
import type { WineType } from '@corklight/core/wine';
import { compareType } from './compareTerms';
import { compareWine, isContradicted, type TextEvidence, type WineComparison } from './compareWine';
import { isGenericWord } from './genericWords';
import type { WineIndex } from './wineIndex';
import { isSameWine, type WineProfile } from './wineProfile';
import { listTerms } from './wineTokens';

interface ParsedText extends TextEvidence {
  /** The tokens that are neither wine terms nor generic. A match must account for each. */
  properTokens: string[];
}

/** Lists shorten "Robert Mondavi" to "Mondavi". */
const MIN_WINERY_COVERAGE = 0.5;
const MIN_MARGIN = 1;
const LOOKUP_TOKEN_COUNT = 2;

function parseTokens(tokens: string[]): ParsedText {
  const terms = listTerms(tokens);
  return {
    tokens: new Map(tokens.map(token => [token, { certainty: 1, emphasis: 1 }])),
    terms,
    normalizedText: tokens.join(' '),
    properTokens: difference(tokens, ...terms.map(term => term.tokens)).filter(
      token => !isGenericWord(token) && listTerms([token]).length === 0,
    ),
  };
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

function listCandidateIndexes(
  { tokens, properTokens }: ParsedText,
  { postings }: WineIndex,
): number[] {
  const lookupTokens = properTokens.length > 0 ? properTokens : [...tokens.keys()];
  const postingLists = lookupTokens
    .map(token => postings.get(token) ?? [])
    .filter(list => list.length > 0);
  return union(...sortBy(postingLists, 'length').slice(0, LOOKUP_TOKEN_COUNT));
}

/** Returns the index of the one wine that `tokens` name, or null if there is any doubt. */
export function matchTokens(
  tokens: string[],
  type: WineType | null,
  index: WineIndex,
  getProfile: (wineIndex: number) => WineProfile,
): number | null {
  const text = parseTokens(tokens);
  const matches = listCandidateIndexes(text, index).flatMap(wineIndex => {
    const profile = getProfile(wineIndex);
    if (!text.properTokens.every(token => profile.knownTokens.has(token))) {
      return [];
    }
    const comparison = compareWine(text, profile);
    const relations = type
      ? [...comparison.relations, compareType(type, profile)]
      : comparison.relations;
    const isMatch =
      !isContradicted(relations) &&
      (comparison.wineryCoverage >= MIN_WINERY_COVERAGE || profile.hasStandaloneCuvee) &&
      isNameIdentified(profile, comparison);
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
