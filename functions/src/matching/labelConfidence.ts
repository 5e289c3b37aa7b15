import { difference, reject, xor } from 'lodash';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { isContradicted, type TextEvidence, type TokenEvidence } from './compareWine';
import { GIVEN_NAMES } from './givenNames';
import { getRankingScore, MIN_CONFIDENT_CERTAINTY, type Candidate } from './labelCandidate';
import { ESTATE_NOUNS, PRODUCER_WORDS } from './lexiconNouns';
import { NEW_WORLD_COUNTRIES, type Feature, type WeightedToken } from './wineProfile';
import { removeTerms, type WineTerm } from './wineTokens';

export interface LabelConfidence {
  isConfident: boolean;
  /** True if every part of the title was read, so that a further pass can add nothing. */
  isExact: boolean;
  /** True if a part of the title is unread, and no other name has its place. */
  hasMissingPart: boolean;
}

/** How well the label shows one part of a title. */
type Grade = 'read' | 'inferred' | 'missing';

export const MIN_CONFIDENT_SCORE = 8;
export const MIN_CONFIDENT_MARGIN = 2;
export const MIN_CONFIDENT_COVERAGE = 0.7;
const MIN_WINERY_COVERAGE_WITH_CUVEE = 0.4;
const MIN_PARTIAL_WINERY_COVERAGE = 0.5;
const MIN_INFERRED_NAME_SCORE = 7;
const MIN_BRAND_PROMINENCE = 0.75;
const MIN_INFERRED_COLOR_PROBABILITY = 0.75;
const MIN_TRACE_CERTAINTY = 0.45;
/** Garbled small print resembles many words. */
const MIN_TRACE_EMPHASIS = 0.78;
const MIN_FRAGMENT_LENGTH = 4;

/** A resemblance, such as that of a misread Suduiraut to Guiraud, does not count. */
export function listReadTokens({ tokens }: Feature, evidence: TextEvidence): WeightedToken[] {
  return tokens.filter(
    ({ token, isGeneric }) =>
      !isGeneric && (evidence.tokens.get(token)?.certainty ?? 0) >= MIN_CONFIDENT_CERTAINTY,
  );
}

function isTrace({ certainty, emphasis }: TokenEvidence = { certainty: 0, emphasis: 0 }): boolean {
  return (
    certainty >= MIN_CONFIDENT_CERTAINTY ||
    (certainty >= MIN_TRACE_CERTAINTY && emphasis >= MIN_TRACE_EMPHASIS)
  );
}

/**
 * Script, glare or the bottle's edge garbles a word but leaves a trace of it. A word with no trace
 * belongs to another name: Clinet is not L'Église-Clinet.
 */
function hasTraceOfEachToken({ tokens }: Feature, evidence: TextEvidence): boolean {
  const letters = reject(evidence.normalizedText.split(' '), isGenericWord).join('');
  return tokens.every(
    ({ token, isGeneric }) =>
      isGeneric ||
      isTrace(evidence.tokens.get(token)) ||
      (token.length > MIN_FRAGMENT_LENGTH &&
        [token.slice(0, MIN_FRAGMENT_LENGTH), token.slice(-MIN_FRAGMENT_LENGTH)].some(fragment =>
          letters.includes(fragment),
        )),
  );
}

function isAgingTerm(term: WineTerm): boolean {
  return term.kind === 'style' && term.group === 'aging';
}

/** An aging term such as Reserva may be printed only on the neck or the back label. */
export function addsOnlyAgingTerm({ profile, missingTerms }: Candidate, best: Candidate): boolean {
  const agingTerms = missingTerms.filter(isAgingTerm);
  const differentTokens = xor([...profile.titleTokens], [...best.profile.titleTokens]);
  return (
    agingTerms.length > 0 &&
    !best.foundTerms.some(isAgingTerm) &&
    removeTerms(differentTokens, agingTerms).length === 0
  );
}

/** Two sources list one wine with and without its region: "Douro Tinto" and "Tinto". */
function isOtherListing({ profile }: Candidate, best: Candidate): boolean {
  const regionName = profile.identity.region?.name;
  const regionTerms = [...profile.terms, ...best.profile.terms]
    .map(({ term }) => term)
    .filter(term => term.name === regionName);
  const differentTokens = xor([...profile.titleTokens], [...best.profile.titleTokens]);
  return (
    profile.type === best.profile.type &&
    regionName === best.profile.identity.region?.name &&
    removeTerms(differentTokens, regionTerms).every(isGenericWord)
  );
}

function isRuledOut(candidate: Candidate, best: Candidate): boolean {
  return (
    getRankingScore(best) - getRankingScore(candidate) >= MIN_CONFIDENT_MARGIN &&
    !addsOnlyAgingTerm(candidate, best)
  );
}

/** An ordinary word of the name, such as Hill or Fratelli, is often set small or inside a logo. */
function isWineryRead(candidate: Candidate, evidence: TextEvidence): boolean {
  const { profile, wineryCoverage, wineryProminence, foreignProminence } = candidate;
  const minCoverage = profile.hasStandaloneCuvee
    ? MIN_WINERY_COVERAGE_WITH_CUVEE
    : MIN_CONFIDENT_COVERAGE;
  const readTokens = listReadTokens(profile.winery, evidence);
  const lacksOnlyOrdinaryWords =
    wineryCoverage >= MIN_PARTIAL_WINERY_COVERAGE &&
    difference(profile.winery.tokens, readTokens).every(
      ({ token, isGeneric }) => isGeneric || ESTATE_NOUNS.has(token) || PRODUCER_WORDS.has(token),
    );
  // Makers share vineyards and parts of their names, so another name can be the real producer's.
  const outweighsOtherName =
    wineryProminence > 0 &&
    (profile.hasStandaloneCuvee || wineryCoverage >= MIN_CONFIDENT_CERTAINTY);
  return (
    readTokens.length > 0 &&
    (wineryCoverage >= minCoverage || lacksOnlyOrdinaryWords) &&
    (foreignProminence === 0 || outweighsOtherName)
  );
}

function gradeWinery(candidate: Candidate, evidence: TextEvidence): Grade {
  const { profile, score, foreignProminence } = candidate;
  const isRead = isWineryRead(candidate, evidence);
  if (isRead && score >= MIN_CONFIDENT_SCORE) {
    return 'read';
  }
  const isTraced =
    profile.hasProperWinery &&
    foreignProminence === 0 &&
    listReadTokens(profile.winery, evidence).some(({ token }) => !GIVEN_NAMES.has(token)) &&
    hasTraceOfEachToken(profile.winery, evidence);
  return (isRead || isTraced) && score >= MIN_INFERRED_NAME_SCORE ? 'inferred' : 'missing';
}

/** A second wine or a brand may leave its maker to the back label. */
function gradeBrand(candidate: Candidate, evidence: TextEvidence): Grade {
  const { score, profile, foundTerms, relations, cuveeProminence, foreignProminence } = candidate;
  const wordCount = listReadTokens(profile.cuvee, evidence).length;
  if (!profile.hasStandaloneCuvee || foreignProminence > 0 || wordCount === 0) {
    return 'missing';
  }
  // In smaller type, words such as "Edición Limitada" can be any maker's.
  const isHeadline = cuveeProminence >= MIN_BRAND_PROMINENCE && candidate.isCuveeSpelled;
  const hasSupportingTerm = foundTerms.length > 0 || (isHeadline && relations.includes('agrees'));
  if ((hasSupportingTerm && score >= MIN_CONFIDENT_SCORE) || (isHeadline && wordCount > 1)) {
    return 'read';
  }
  return isHeadline ? 'inferred' : 'missing';
}

function gradeName(candidate: Candidate, evidence: TextEvidence): Grade {
  const [wineryGrade, brandGrade] = [
    gradeWinery(candidate, evidence),
    gradeBrand(candidate, evidence),
  ];
  return wineryGrade === 'missing' || brandGrade === 'read' ? brandGrade : wineryGrade;
}

function gradeCuvee(
  { cuveeCoverage, profile, foreignProminence }: Candidate,
  evidence: TextEvidence,
): Grade {
  if ((cuveeCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE) {
    return 'read';
  }
  return foreignProminence === 0 && hasTraceOfEachToken(profile.cuvee, evidence)
    ? 'inferred'
    : 'missing';
}

/**
 * A shop adds the grape to the title of a European wine whose label has only its cuvée: "Serpico
 * Aglianico". Elsewhere one name covers a range of grapes.
 */
function gradeTerms({ missingTerms, foundTerms, profile }: Candidate): Grade {
  if (missingTerms.length === 0) {
    return 'read';
  }
  const isGrapeUnprinted =
    missingTerms.every(term => term.kind === 'grape') &&
    !foundTerms.some(term => term.kind === 'grape') &&
    !NEW_WORLD_COUNTRIES.includes(profile.identity.country?.name ?? '');
  return profile.hasStandaloneCuvee && isGrapeUnprinted ? 'inferred' : 'missing';
}

function gradeTitleColor({ titleColorProbability }: Candidate): Grade {
  if (titleColorProbability === 1) {
    return 'read';
  }
  return titleColorProbability >= MIN_INFERRED_COLOR_PROBABILITY ? 'inferred' : 'missing';
}

function isUnopposed(best: Candidate, others: Candidate[]): boolean {
  return (
    others.every(candidate => isRuledOut(candidate, best) || isOtherListing(candidate, best)) &&
    !isContradicted(best.relations) &&
    !best.isColorWrong &&
    !best.hasOtherCuvee &&
    // Another name can be a sibling's cuvée, unless the wine's own is set larger.
    best.foreignProminence <= best.cuveeProminence
  );
}

/** A match is confident if nothing opposes it, and at most one part of its title is only inferred. */
export function assessConfidence(
  [best, ...others]: Candidate[],
  evidence: TextEvidence,
): LabelConfidence {
  if (!best) {
    return { isConfident: false, isExact: false, hasMissingPart: false };
  }
  const unreadGrades = [
    gradeName(best, evidence),
    gradeCuvee(best, evidence),
    gradeTerms(best),
    gradeTitleColor(best),
  ].filter(grade => grade !== 'read');
  const isIncomplete = unreadGrades.length > 1 || unreadGrades.includes('missing');
  const isConfident = !isIncomplete && isUnopposed(best, others);
  return {
    isConfident,
    isExact: isConfident && unreadGrades.length === 0,
    hasMissingPart: isIncomplete && !best.hasClearForeignName && !isContradicted(best.relations),
  };
}
