import { inRange, orderBy, uniqWith } from 'lodash';
import { isContradicted, type TextEvidence } from './compareWine';
import {
  assessCandidate,
  compareLabelWine,
  getRankingScore,
  MIN_CANDIDATE_COVERAGE,
  MIN_CONFIDENT_CERTAINTY,
  type Candidate,
  type LabelObservation,
} from './labelCandidate';
import {
  addsOnlyAgingTerm,
  assessConfidence,
  listReadTokens,
  MIN_CONFIDENT_COVERAGE,
  MIN_CONFIDENT_MARGIN,
  MIN_CONFIDENT_SCORE,
  type LabelConfidence,
} from './labelConfidence';
import { joinLineTokens, listNameLines } from './matchLabelWords';
import { shortlistLabelWines } from './shortlistLabelWines';
import type { WineIndex } from './wineIndex';
import { isSameWine, type WineProfile } from './wineProfile';

export type { LabelObservation };

interface LabelMatch extends LabelConfidence {
  /** Best first. */
  wineIndexes: number[];
  /** Wines, candidates or not, whose winery the label names. */
  sameWineryIndexes: number[];
}

const CANDIDATE_COUNT = 3;
const FINALIST_COUNT = 20;
const SMALL_PRINT_EMPHASIS = 0.6;
const NEIGHBOR_EMPHASIS = 0.35;

const MIN_CANDIDATE_SCORE = 3;
const MIN_TRACED_SCORE = 6;
const MIN_TRACED_COVERAGE = 0.3;
const MIN_TWO_DOUBT_SCORE = 11;
const MAX_CANDIDATE_MARGIN = 7;
const BLEND_PATTERN = /\b(red|white) blend\b/;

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

/** With no other name on the label, a trace of the winery beside the wine's grape or region is enough. */
function isWineryTraced(candidate: Candidate, evidence: TextEvidence): boolean {
  const { profile, score, wineryCoverage, foreignProminence, foundTerms } = candidate;
  const termTokens = [...foundTerms, ...evidence.terms].flatMap(term => term.tokens);
  return (
    score >= MIN_TRACED_SCORE &&
    inRange(wineryCoverage, MIN_TRACED_COVERAGE, MIN_CONFIDENT_CERTAINTY) &&
    foreignProminence === 0 &&
    isConsistent(candidate) &&
    foundTerms.some(({ kind }) => kind === 'region' || kind === 'grape') &&
    // Every Barolo has a trace of a winery called Terre del Barolo.
    profile.winery.tokens.every(({ token, isGeneric }) => isGeneric || !termTokens.includes(token))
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
  if (isWineryTraced(candidate, evidence)) {
    return true;
  }
  if (!isWineryNamed) {
    return (
      isCuveeNamed && !hasOtherName && (profile.hasStandaloneCuvee || score >= MIN_CONFIDENT_SCORE)
    );
  }
  const isWineryClear =
    wineryCoverage >= MIN_CONFIDENT_COVERAGE && listReadTokens(profile.winery, evidence).length > 0;
  // Any garbled or unknown name resembles some winery, so that needs a word of the wine beside it.
  const isMainName = candidate.foreignProminence <= candidate.wineryProminence;
  const hasSupportingTerm = candidate.foundTerms.some(
    ({ kind }) => kind === 'region' || (isMainName && (isWineryClear || kind !== 'type')),
  );
  if (!(isWineryClear && candidate.isWinerySpelled) && !isCuveeNamed && !hasSupportingTerm) {
    return false;
  }
  // One difference can be a misreading or text on the back label. Several make it another wine.
  const doubts = [
    !isWineryClear && !isCuveeNamed,
    cuveeCoverage !== null && !isCuveeNamed,
    candidate.missingTerms.length > 0,
    candidate.hasClearForeignName,
    ...relations.map(relation => relation === 'extra'),
    candidate.isColorWrong,
  ];
  const isWellSupported = score >= MIN_TWO_DOUBT_SCORE || candidate.cuveeProminence > 0;
  return doubts.filter(Boolean).length <= (isWellSupported ? 2 : 1);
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
    .filter(
      ({ wineryCoverage, cuveeCoverage }) =>
        Math.max(wineryCoverage, cuveeCoverage ?? 0) >= MIN_TRACED_COVERAGE,
    )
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
    ...assessConfidence(candidates, evidence),
    sameWineryIndexes: comparisons
      .filter(({ wineryCoverage }) => wineryCoverage >= MIN_CONFIDENT_CERTAINTY)
      .map(({ wineIndex }) => wineIndex),
  };
}
