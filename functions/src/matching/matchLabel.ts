import { difference, orderBy, uniqWith, xor } from 'lodash';
import { isContradicted, type TextEvidence } from './compareWine';
import {
  assessCandidate,
  compareLabelWine,
  MIN_CANDIDATE_COVERAGE,
  MIN_CONFIDENT_CERTAINTY,
  type Candidate,
  type LabelObservation,
} from './labelCandidate';
import { ESTATE_NOUNS, PRODUCER_WORDS } from './lexiconNouns';
import { joinLineTokens, listNameLines } from './matchLabelWords';
import { shortlistLabelWines } from './shortlistLabelWines';
import type { WineIndex } from './wineIndex';
import { isSameWine, type Feature, type WeightedToken, type WineProfile } from './wineProfile';
import { removeTerms, type WineTerm } from './wineTokens';

export type { LabelObservation };

interface LabelMatch {
  /** Best first. */
  wineIndexes: number[];
  isConfident: boolean;
  /** Wines, candidates or not, whose winery the label names. */
  sameWineryIndexes: number[];
}

const CANDIDATE_COUNT = 3;
const FINALIST_COUNT = 20;
const SMALL_PRINT_EMPHASIS = 0.6;
const NEIGHBOR_EMPHASIS = 0.35;

const MIN_CANDIDATE_SCORE = 3;
const MIN_TWO_DOUBT_SCORE = 11;
const MAX_CANDIDATE_MARGIN = 7;
const BLEND_PATTERN = /\b(red|white) blend\b/;

const MIN_CONFIDENT_SCORE = 8;
const MIN_CONFIDENT_MARGIN = 2;
const MIN_CONFIDENT_COVERAGE = 0.7;
const MIN_WINERY_COVERAGE_WITH_CUVEE = 0.4;
const MIN_PARTIAL_WINERY_COVERAGE = 0.5;
const MIN_BRAND_PROMINENCE = 0.75;

function collectEvidence({ lines, otherLines, terms }: LabelObservation): TextEvidence {
  const tokens: TextEvidence['tokens'] = new Map();
  for (const { tokenCertainties, prominence, isOnBottle } of [...lines, ...otherLines]) {
    const emphasis = isOnBottle
      ? SMALL_PRINT_EMPHASIS + (1 - SMALL_PRINT_EMPHASIS) * prominence
      : NEIGHBOR_EMPHASIS;
    for (const [token, certainty] of tokenCertainties) {
      const previous = tokens.get(token);
      if (!previous || certainty * emphasis > previous.certainty * previous.emphasis) {
        tokens.set(token, { certainty, emphasis });
      }
    }
  }
  return { tokens, normalizedText: joinLineTokens(lines), terms };
}

/** A resemblance, such as that of a misread Suduiraut to Guiraud, does not count. */
function listReadTokens({ tokens }: Feature, evidence: TextEvidence): WeightedToken[] {
  return tokens.filter(
    ({ token, isGeneric }) =>
      !isGeneric && (evidence.tokens.get(token)?.certainty ?? 0) >= MIN_CONFIDENT_CERTAINTY,
  );
}

/** A shared grape or appellation is not enough: the label must name the maker or the cuvée. */
function couldBeBottle(candidate: Candidate, evidence: TextEvidence): boolean {
  const { score, profile, wineryCoverage, cuveeCoverage, relations } = candidate;
  const isVarietalForBlend =
    BLEND_PATTERN.test(evidence.normalizedText) &&
    candidate.missingTerms.filter(term => term.kind === 'grape').length === 1;
  if (score < MIN_CANDIDATE_SCORE || relations.includes('conflict') || isVarietalForBlend) {
    return false;
  }
  const isOnlyNumberRead =
    candidate.wineryProminence === 0 &&
    candidate.foundTerms.length === 0 &&
    profile.cuvee.tokens.every(({ token }) => /^\d+$/.test(token) || !evidence.tokens.has(token));
  const isCuveeNamed =
    !isOnlyNumberRead &&
    candidate.cuveeProminence > 0 &&
    (cuveeCoverage ?? 0) > MIN_CANDIDATE_COVERAGE;
  const isWineryNamed =
    (candidate.wineryProminence > 0 || isCuveeNamed) && wineryCoverage > MIN_CANDIDATE_COVERAGE;
  const hasOtherName = candidate.foreignProminence > 0;
  const readTokens = [profile.winery, profile.cuvee].flatMap(feature =>
    listReadTokens(feature, evidence),
  );
  if (hasOtherName && readTokens.length === 0) {
    return false;
  }
  if (!isWineryNamed) {
    return (
      isCuveeNamed && !hasOtherName && (profile.hasStandaloneCuvee || score >= MIN_CONFIDENT_SCORE)
    );
  }
  const isWineryClear =
    wineryCoverage >= MIN_CONFIDENT_COVERAGE && listReadTokens(profile.winery, evidence).length > 0;
  // Garbled lettering resembles some winery, so an unclear one needs a word of the wine beside it.
  if (!isWineryClear && !isCuveeNamed && candidate.foundTerms.length === 0) {
    return false;
  }
  // One difference can be a misreading or text on the back label. Several make it another wine.
  const doubts = [
    !isWineryClear && !isCuveeNamed,
    cuveeCoverage !== null && !isCuveeNamed,
    candidate.missingTerms.length > 0,
    hasOtherName,
    ...relations.map(relation => relation === 'extra'),
    candidate.isColorWrong,
  ];
  const isWellSupported = score >= MIN_TWO_DOUBT_SCORE || candidate.cuveeProminence > 0;
  return doubts.filter(Boolean).length <= (isWellSupported ? 2 : 1);
}

function getRankingScore({ score, originScore }: Pick<Candidate, 'score' | 'originScore'>): number {
  return score + originScore;
}

function isConsistent({ relations, missingTerms, isColorWrong }: Candidate): boolean {
  return missingTerms.length === 0 && !isContradicted(relations) && !isColorWrong;
}

/** True if a bulk source lists `brand` as a cuvée of its owner: Mouton Rothschild's Mouton Cadet. */
function isListedUnderOwner(brand: Candidate, { profile }: Candidate): boolean {
  const cuveeTokens = profile.cuvee.tokens.filter(({ isGeneric }) => !isGeneric);
  const brandTokens = brand.profile.winery.tokens.map(({ token }) => token);
  const isBrandNamed =
    isConsistent(brand) &&
    brand.foreignProminence === 0 &&
    Math.min(brand.wineryCoverage, brand.cuveeCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE;
  return (
    isBrandNamed &&
    brand.profile.isWellKnown &&
    !profile.isWellKnown &&
    profile.type === brand.profile.type &&
    cuveeTokens.length > 0 &&
    cuveeTokens.every(({ token }) => brandTokens.includes(token))
  );
}

/** A well-known brand takes the place and the score of its listing under the owner. */
function replaceOwnerListings(candidates: Candidate[]): Candidate[] {
  return candidates.map(candidate => {
    const brand = candidates.find(other => isListedUnderOwner(other, candidate));
    return brand
      ? { ...brand, score: candidate.score, originScore: candidate.originScore }
      : candidate;
  });
}

function isAgingTerm(term: WineTerm): boolean {
  return term.kind === 'style' && term.group === 'aging';
}

/** An aging term such as Reserva may be printed only on the neck or the back label. */
function addsOnlyAgingTerm({ profile, missingTerms }: Candidate, best: Candidate): boolean {
  const agingTerms = missingTerms.filter(isAgingTerm);
  const differentTokens = xor([...profile.titleTokens], [...best.profile.titleTokens]);
  return (
    agingTerms.length > 0 &&
    !best.foundTerms.some(isAgingTerm) &&
    removeTerms(differentTokens, agingTerms).length === 0
  );
}

/** Bulk sources add a vineyard or a region to a title, so the shorter one can be the same wine. */
function isShorterListing({ profile }: Candidate, best: Candidate): boolean {
  return (
    !best.profile.isWellKnown &&
    profile.type === best.profile.type &&
    [...profile.titleTokens].every(token => best.profile.titleTokens.has(token)) &&
    best.profile.terms.every(
      ({ term }) =>
        term.kind === 'region' || term.tokens.every(token => profile.titleTokens.has(token)),
    )
  );
}

/** A wine that is far behind `best`, or that the bottle contradicts where `best` fits, is only its sibling. */
function isAlternative(candidate: Candidate, best: Candidate): boolean {
  const maxMargin =
    isConsistent(best) && !isConsistent(candidate) ? MIN_CONFIDENT_MARGIN : MAX_CANDIDATE_MARGIN;
  return (
    getRankingScore(best) - getRankingScore(candidate) <= maxMargin ||
    isShorterListing(candidate, best) ||
    addsOnlyAgingTerm(candidate, best)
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

/** A second wine or a brand may leave its maker to the back label. One word alone is not enough. */
function isBrandRead(candidate: Candidate, evidence: TextEvidence): boolean {
  const { score, profile, foundTerms, relations, cuveeProminence, foreignProminence } = candidate;
  const wordCount = listReadTokens(profile.cuvee, evidence).length;
  if (!profile.hasStandaloneCuvee || foreignProminence > 0 || wordCount === 0) {
    return false;
  }
  // In smaller type, words such as "Edición Limitada" can be any maker's.
  const isHeadline = cuveeProminence >= MIN_BRAND_PROMINENCE;
  const hasSupportingTerm = foundTerms.length > 0 || (isHeadline && relations.includes('agrees'));
  return (hasSupportingTerm && score >= MIN_CONFIDENT_SCORE) || (isHeadline && wordCount > 1);
}

function isConfidentMatch([best, ...others]: Candidate[], evidence: TextEvidence): boolean {
  return (
    (isBrandRead(best, evidence) ||
      (isWineryRead(best, evidence) && best.score >= MIN_CONFIDENT_SCORE)) &&
    others.every(candidate => isRuledOut(candidate, best)) &&
    (best.cuveeCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE &&
    isConsistent(best) &&
    !best.isColorUnconfirmed &&
    !best.hasOtherCuvee &&
    // Another name can be a sibling's cuvée, unless the wine's own is set larger.
    best.foreignProminence <= best.cuveeProminence
  );
}

export function matchLabel(
  label: LabelObservation,
  index: WineIndex,
  getProfile: (wineIndex: number) => WineProfile,
): LabelMatch {
  const evidence = collectEvidence(label);
  const comparisons = shortlistLabelWines(evidence, index).map(wineIndex => ({
    ...compareLabelWine(evidence, getProfile(wineIndex), index),
    wineIndex,
  }));
  const lines = listNameLines(label.lines);
  const otherLines = listNameLines(label.otherLines.filter(line => line.isOnBottle));
  const finalists = orderBy(comparisons, getRankingScore, 'desc')
    .slice(0, FINALIST_COUNT)
    .map(comparison => assessCandidate(comparison, lines, otherLines, label));
  const plausibleWines = finalists.filter(finalist => couldBeBottle(finalist, evidence));
  const candidates = uniqWith(
    replaceOwnerListings(orderBy(plausibleWines, getRankingScore, 'desc')),
    (first, second) => isSameWine(first.profile, second.profile),
  );
  return {
    wineIndexes: candidates
      .filter(candidate => isAlternative(candidate, candidates[0]))
      .slice(0, CANDIDATE_COUNT)
      .map(({ wineIndex }) => wineIndex),
    isConfident: candidates.length > 0 && isConfidentMatch(candidates, evidence),
    sameWineryIndexes: comparisons
      .filter(({ wineryCoverage }) => wineryCoverage >= MIN_CONFIDENT_CERTAINTY)
      .map(({ wineIndex }) => wineIndex),
  };
}
