import { isTermToken } from '@corklight/core/names/speller';
import { hasOtherEstatePrefix } from '@corklight/core/names/wineryKey';
import { difference, max, orderBy, sortBy, xor } from 'lodash';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { FUNCTION_WORDS, isGenericWord, WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { compareWine, isContradicted, type TextEvidence, type WineComparison } from './compareWine';
import { includesIndex } from './postings';
import { namesSiblingWine } from './siblingWines';
import { areFactsCompatible, type StatedFacts } from './statedFacts';
import type { WineIndex } from './wineIndex';
import { isSameWine, NUMBERING_WORDS, type WineProfile } from './wineProfile';
import { hasOtherInitials } from './wineryInitials';
import { listTerms, removeTermsAndSynonyms } from './wineTokens';

export interface MatchingCatalog {
  index: WineIndex;
  /** The tokens of the wine's title, in order. Much cheaper than its profile. */
  getTitleTokens(wineIndex: number): { title: string[]; winery: string[] };
  getProfile(wineIndex: number): WineProfile;
}

interface ParsedText extends TextEvidence {
  /** The tokens that are neither wine terms nor generic. A match must account for each. */
  properTokens: string[];
}

interface Match extends WineComparison {
  wineIndex: number;
  profile: WineProfile;
  title: string[];
  /** True if the text has every word of the wine's name. */
  isComplete: boolean;
}

/** Lists shorten "Robert Mondavi" to "Mondavi". */
const MIN_WINERY_COVERAGE = 0.5;
const MIN_WINERY_COVERAGE_WITH_CUVEE = 0.25;
const MIN_MARGIN = 1;
const LOOKUP_TOKEN_COUNT = 2;
/** A token that more wines share, such as "cabernet", identifies none of them. */
const MAX_LOOKUP_WINE_COUNT = 1000;
/** Lists abbreviate states and countries. */
const PLACE_CODES = new Set(['ca', 'or', 'wa', 'ny', 'bc', 'nz', 'fr', 'it', 'es', 'us']);

function parseTokens(tokens: string[]): ParsedText {
  const terms = listTerms(tokens);
  return {
    tokens: new Map(tokens.map(token => [token, { certainty: 1, emphasis: 1 }])),
    normalizedText: tokens.join(' '),
    terms,
    properTokens: removeTermsAndSynonyms(tokens, terms).filter(
      token => !isGenericWord(token) && !PLACE_CODES.has(token),
    ),
  };
}

/** One word, such as "Legacy", names a wine without its winery only if it is the whole name. */
function isNamedByCuveeAlone(text: ParsedText, { profile, foundTerms, relations }: Match): boolean {
  const isConfirmed =
    profile.cuvee.tokens.filter(({ isGeneric }) => !isGeneric).length > 1 ||
    foundTerms.length > 0 ||
    relations.includes('agrees') ||
    profile.terms.every(({ term }) => term.kind !== 'type' || !isWineColor(term.type));
  const prefixes = [...text.tokens.keys()].filter(token => WINERY_PREFIXES.has(token));
  return (
    profile.hasStandaloneCuvee &&
    isConfirmed &&
    prefixes.every(prefix => profile.titleTokens.has(prefix))
  );
}

function isWineryNamed(
  text: ParsedText,
  { profile, wineryCoverage, cuveeCoverage }: Match,
): boolean {
  // A text that says "Château" or "Quinta" gives the winery's name in full.
  const tokens = [...text.tokens.keys()];
  const minCoverage = cuveeCoverage === 1 ? MIN_WINERY_COVERAGE_WITH_CUVEE : MIN_WINERY_COVERAGE;
  const hasPrefix = tokens.some(token => WINERY_PREFIXES.has(token));
  return (
    wineryCoverage >= (hasPrefix ? 1 : minCoverage) &&
    !hasOtherEstatePrefix(tokens, [...profile.titleTokens])
  );
}

/** Only generic words tell Stag's Leap Wine Cellars from Stags' Leap Winery. */
function namesOtherWinery(text: ParsedText, winery: string[], otherWinery: string[]): boolean {
  return (
    text.normalizedText.includes(otherWinery.join(' ')) &&
    !winery.every(token => text.tokens.has(token)) &&
    difference(otherWinery, winery).length > 0 &&
    xor(winery, otherWinery).every(isGenericWord)
  );
}

/** There each grand cru is an appellation of its own. */
function isFromCoteDOr({ identity }: WineProfile): boolean {
  return identity.region?.path.includes('Côte d’Or') ?? false;
}

/** Chambolle-Musigny and Corton-Charlemagne are named after a grand cru, which is another wine. */
function isNamesakeCru(text: ParsedText, profile: WineProfile): boolean {
  const isNamedAfter = (regionName: string, cruName: string) =>
    regionName.endsWith(`-${cruName}`) ||
    (isFromCoteDOr(profile) && regionName.startsWith(`${cruName}-`));
  return profile.terms.some(
    ({ term }) =>
      !term.tokens.every(token => text.tokens.has(token)) &&
      text.terms.some(({ kind, name }) => kind === 'region' && isNamedAfter(term.name, name)),
  );
}

function hasOwnRegion(text: ParsedText, { identity }: WineProfile): boolean {
  return text.terms.some(({ kind, name }) => kind === 'region' && name === identity.region?.name);
}

function isUsualWineOfAppellation({ type, identity: { region } }: WineProfile): boolean {
  return region !== undefined && region.path.length > 1 && region.styles.at(0)?.type === type;
}

/** `namesakeCount` counts the wines whose titles have every word that the text shares with this one. */
function isTitleIdentified(text: ParsedText, match: Match, namesakeCount: number): boolean {
  const { profile, cuveeCoverage, foundTerms } = match;
  // Lists leave out the Classico of a maker's only Amarone or Soave, and the Grand Cru of a Corton.
  const missingTerms = match.missingTerms
    .filter(term => term.name !== 'Classico' || namesakeCount > 1)
    .filter(
      term => term.name !== 'Grand Cru' || !isFromCoteDOr(profile) || !hasOwnRegion(text, profile),
    );
  if (!isWineryNamed(text, match)) {
    return cuveeCoverage === 1 && missingTerms.length === 0 && isNamedByCuveeAlone(text, match);
  }
  if (cuveeCoverage !== null) {
    // "Bin 389" needs no grape, whereas a range such as Koonunga Hill has a wine for each.
    const isGrapeImplied =
      namesakeCount === 1 &&
      !text.tokens.has('blend') &&
      !text.terms.some(term => term.kind === 'grape');
    return (
      cuveeCoverage === 1 && missingTerms.every(term => term.kind === 'grape' && isGrapeImplied)
    );
  }
  // Only its article tells "Il Prosecco" from its maker's other Proseccos.
  const lacksArticle = profile.cuvee.tokens.some(
    ({ token }) => FUNCTION_WORDS.has(token) && !text.tokens.has(token),
  );
  if (missingTerms.length > 0 || (lacksArticle && namesakeCount > 1)) {
    return false;
  }
  // An estate's main wine goes by the estate's name alone: Château Talbot, Opus One.
  const isEstateWine =
    profile.titleTokens.has('chateau') ||
    (profile.isNamedByWinery && match.wineryCoverage === 1) ||
    (namesakeCount === 1 && profile.terms.every(({ term }) => term.kind === 'region'));
  // So does a wine that has only a color for a name, with its appellation: Whispering Angel.
  const isNamedByOrigin =
    profile.terms.every(({ term }) => term.kind === 'type') &&
    hasOwnRegion(text, profile) &&
    isUsualWineOfAppellation(profile);
  // "Bourgogne Blanc" is an appellation of its own, not the origin of a Meursault Blanc.
  const isOtherAppellation =
    foundTerms.every(term => term.kind === 'type') &&
    [text.terms, profile.terms.map(({ term }) => term)].every(terms =>
      terms.some(term => term.kind === 'region'),
    );
  return (
    (foundTerms.length > 0 && !isOtherAppellation) ||
    profile.terms.length === 0 ||
    isEstateWine ||
    isNamedByOrigin
  );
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
  const rarestLists = sortBy(selectiveLists, 'length').slice(0, LOOKUP_TOKEN_COUNT);
  const wineIndexes = [...new Set(rarestLists.flatMap(list => [...list]))];
  const tokenCounts = wineIndexes.map(
    wineIndex => properLists.filter(list => includesIndex(list, wineIndex)).length,
  );
  const maxTokenCount = max(tokenCounts);
  return wineIndexes.filter((_wineIndex, index) => tokenCounts[index] === maxTokenCount);
}

/** Returns the best of `matches`, unless another wine is nearly as good. */
function selectClearMatch(allMatches: Match[]): Match | undefined {
  // "Jolivet Sancerre" is the wine of that name, not its sibling "Sancerre Rosé".
  const isSuperseded = (match: Match) =>
    !match.isComplete &&
    allMatches.some(
      other =>
        other.isComplete &&
        other.score >= match.score &&
        (other.profile.isWellKnown || !match.profile.isWellKnown),
    );
  const matches = allMatches.filter(match => !isSuperseded(match));
  const getScore = ({ score, profile }: Match) => score + (profile.isWellKnown ? MIN_MARGIN : 0);
  const [best, ...others] = orderBy(matches, getScore, 'desc');
  const isAmbiguous = others.some(
    other =>
      !isSameWine(best.profile, other.profile) &&
      (getScore(best) - getScore(other) < MIN_MARGIN || other.profile.type !== best.profile.type) &&
      (other.profile.isWellKnown || !best.profile.isWellKnown),
  );
  return isAmbiguous ? undefined : best;
}

/** Returns the index of the one wine that `tokens` name, or null if there is any doubt. */
export function matchTokens(
  tokens: string[],
  facts: StatedFacts,
  { index, getTitleTokens, getProfile }: MatchingCatalog,
): number | null {
  const text = parseTokens(tokens);
  const candidates = listCandidateIndexes(text, index).map(wineIndex => ({
    wineIndex,
    ...getTitleTokens(wineIndex),
  }));
  const verbatimMatches: Match[] = [];
  const matches: Match[] = [];
  for (const { wineIndex, title, winery } of candidates) {
    const canBeOmitted = (token: string) =>
      isGenericWord(token) ||
      isTermToken(token) ||
      winery.includes(token) ||
      NUMBERING_WORDS.includes(token);
    if (!title.every(token => text.tokens.has(token) || canBeOmitted(token))) {
      continue;
    }
    const profile = getProfile(wineIndex);
    if (!text.properTokens.every(token => profile.knownTokens.has(token))) {
      continue;
    }
    const isComplete = title.every(
      token => text.tokens.has(token) || winery.includes(token) || isGenericWord(token),
    );
    const match = { wineIndex, profile, title, isComplete, ...compareWine(text, profile) };
    const sharedTokens = tokens.filter(token => title.includes(token) && !isGenericWord(token));
    const namesakes = candidates.filter(other =>
      sharedTokens.every(token => other.title.includes(token)),
    );
    if (title.join(' ') === text.normalizedText) {
      verbatimMatches.push(match);
    } else if (
      !isContradicted(match.relations) &&
      !isNamesakeCru(text, profile) &&
      !hasOtherInitials(text.normalizedText, winery) &&
      isTitleIdentified(text, match, namesakes.length) &&
      !candidates.some(other => namesOtherWinery(text, winery, other.winery))
    ) {
      matches.push(match);
    }
  }
  const compatibleMatches = [verbatimMatches, matches]
    .map(group => group.filter(match => areFactsCompatible(text, facts, match)))
    .find(group => group.length > 0);
  const bestMatch = selectClearMatch(compatibleMatches ?? []);
  const isSure =
    bestMatch && (verbatimMatches.includes(bestMatch) || !namesSiblingWine(text, facts, bestMatch));
  return isSure ? bestMatch.wineIndex : null;
}
