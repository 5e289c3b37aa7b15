import { orderBy, uniqWith, xor } from 'lodash';
import { isWineColor, type WineColor } from '@corklight/core/knowledge/inferWineType';
import {
  compareWine,
  isContradicted,
  scoreUntitledOrigin,
  type TextEvidence,
  type WineComparison,
} from './compareWine';
import {
  continuesWineryName,
  hasForeignSubtitle,
  joinLineTokens,
  listNameLines,
  measureForeignProminence,
  measureNameProminence,
  type NameLine,
  type WeightedLine,
} from './matchLabelWords';
import { shortlistLabelWines } from './shortlistLabelWines';
import type { WineIndex } from './wineIndex';
import { isSameWine, type Feature, type WineProfile } from './wineProfile';
import { removeTerms, type WineTerm } from './wineTokens';

export interface LabelObservation {
  /** The best reading of each of the bottle's lines, from top to bottom. */
  lines: WeightedLine[];
  /** Readings that only suggest tokens: runners-up, joined fragments and neighboring text. */
  otherLines: WeightedLine[];
  /** What the label states about the wine. */
  terms: WineTerm[];
  /** The wine colors that fit the look of the glass; empty if it tells nothing. */
  glassColors: WineColor[];
}

interface LabelMatch {
  /** Best first. */
  wineIndexes: number[];
  isConfident: boolean;
  /** Wines, candidates or not, whose winery the label names. */
  sameWineryIndexes: number[];
}

interface Candidate extends WineComparison {
  wineIndex: number;
  profile: WineProfile;
  /** Ranks a wine among its siblings, but is no evidence that the label names any of them. */
  originScore: number;
  isColorWrong: boolean;
  /** The prominence of the largest line with the winery or the cuvée; 0 if there is none. */
  wineryProminence: number;
  cuveeProminence: number;
  /** The same for a name that is not the wine's. */
  foreignProminence: number;
  hasForeignSubtitle: boolean;
}

const CANDIDATE_COUNT = 3;
const FINALIST_COUNT = 20;
/** Mild, because an emptied bottle of red wine looks pale too. */
const WRONG_COLOR_PENALTY = 3.5;
/** A label chooses its terms more carefully than a wine list does. */
const OTHER_TERM_PENALTY = 1;
const MISSING_APPELLATION_PENALTY = 5;
const FOREIGN_NAME_PENALTY = 3;
const WELL_KNOWN_BONUS = 0.5;
const SMALL_PRINT_EMPHASIS = 0.6;
const NEIGHBOR_EMPHASIS = 0.35;

const MIN_CANDIDATE_SCORE = 3;
/** Glare can hide one word of two. */
const MIN_CANDIDATE_COVERAGE = 0.4;
const MIN_TWO_DOUBT_SCORE = 11;
const MAX_CANDIDATE_MARGIN = 7;

const MIN_CONFIDENT_SCORE = 8;
const MIN_CONFIDENT_MARGIN = 2;
const MIN_CONFIDENT_COVERAGE = 0.7;
const MIN_CONFIDENT_CERTAINTY = 0.95;
const MIN_WINERY_COVERAGE_WITH_CUVEE = 0.4;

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

/** Dark glass rules out only rosé, which is sold in clear glass. */
function contradictsGlass({ type }: WineProfile, glassColors: WineColor[]): boolean {
  if (glassColors.includes('red')) {
    return type === 'rose';
  }
  return glassColors.length > 0 && isWineColor(type) && !glassColors.includes(type);
}

/** A label that says Médoc and not Pauillac is rarely a Pauillac. */
function lacksAppellation(
  { foundTerms }: WineComparison,
  profile: WineProfile,
  evidence: TextEvidence,
): boolean {
  const hasRegion = (terms: WineTerm[]) => terms.some(term => term.kind === 'region');
  return (
    hasRegion(profile.terms.map(({ term }) => term)) &&
    hasRegion(evidence.terms) &&
    !hasRegion(foundTerms)
  );
}

function assessCandidate(
  comparison: WineComparison & Pick<Candidate, 'wineIndex' | 'profile' | 'originScore'>,
  lines: NameLine[],
  otherLines: NameLine[],
  glassColors: WineColor[],
): Candidate {
  const { profile } = comparison;
  const allLines = [...lines, ...otherLines];
  const hasOtherTerms = isContradicted(comparison.relations) || comparison.missingTerms.length > 0;
  const isTypeStated = comparison.foundTerms.some(term => term.kind === 'type');
  const isColorWrong = !isTypeStated && contradictsGlass(profile, glassColors);
  const foreignProminence = measureForeignProminence(lines, profile);
  return {
    ...comparison,
    isColorWrong,
    foreignProminence,
    hasForeignSubtitle: hasForeignSubtitle(lines, profile),
    wineryProminence: lines.some(line => continuesWineryName(line, profile))
      ? 0
      : measureNameProminence(allLines, profile.winery, profile),
    cuveeProminence: measureNameProminence(allLines, profile.cuvee, profile),
    score:
      comparison.score +
      (profile.isWellKnown ? WELL_KNOWN_BONUS : 0) -
      (isColorWrong ? WRONG_COLOR_PENALTY : 0) -
      (hasOtherTerms ? OTHER_TERM_PENALTY : 0) -
      FOREIGN_NAME_PENALTY * foreignProminence,
  };
}

/** A resemblance, such as that of a misread Suduiraut to Guiraud, does not count. */
function isFeatureRead({ tokens }: Feature, evidence: TextEvidence): boolean {
  return tokens.some(
    ({ token, isGeneric }) =>
      !isGeneric && (evidence.tokens.get(token)?.certainty ?? 0) >= MIN_CONFIDENT_CERTAINTY,
  );
}

/** A shared grape or appellation is not enough: the label must name the maker or the cuvée. */
function couldBeBottle(candidate: Candidate, evidence: TextEvidence): boolean {
  const { score, profile, wineryCoverage, cuveeCoverage, relations } = candidate;
  if (score < MIN_CANDIDATE_SCORE || relations.includes('conflict')) {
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
  if (!isWineryNamed) {
    return (
      isCuveeNamed && !hasOtherName && (profile.hasStandaloneCuvee || score >= MIN_CONFIDENT_SCORE)
    );
  }
  const isWineryClear =
    wineryCoverage >= MIN_CONFIDENT_COVERAGE && isFeatureRead(profile.winery, evidence);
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
    isContradicted(relations),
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

function isConfidentMatch([best, ...others]: Candidate[], evidence: TextEvidence): boolean {
  const { score, profile, wineryCoverage, cuveeCoverage, foreignProminence } = best;
  const minWineryCoverage = profile.hasStandaloneCuvee
    ? MIN_WINERY_COVERAGE_WITH_CUVEE
    : MIN_CONFIDENT_COVERAGE;
  // A second wine or a brand may leave its maker to the back label.
  const isBrandRead =
    profile.hasStandaloneCuvee &&
    isFeatureRead(profile.cuvee, evidence) &&
    best.foundTerms.length > 0 &&
    foreignProminence === 0;
  return (
    (isBrandRead ||
      (isFeatureRead(profile.winery, evidence) && wineryCoverage >= minWineryCoverage)) &&
    score >= MIN_CONFIDENT_SCORE &&
    others.every(candidate => isRuledOut(candidate, best)) &&
    (cuveeCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE &&
    isConsistent(best) &&
    !best.hasForeignSubtitle &&
    // Another name can be a sibling's cuvée, unless the wine's own is set larger.
    foreignProminence <= best.cuveeProminence
  );
}

export function matchLabel(
  label: LabelObservation,
  index: WineIndex,
  getProfile: (wineIndex: number) => WineProfile,
): LabelMatch {
  const evidence = collectEvidence(label);
  const comparisons = shortlistLabelWines(evidence, index).map(wineIndex => {
    const profile = getProfile(wineIndex);
    const comparison = compareWine(evidence, profile);
    const penalty = lacksAppellation(comparison, profile, evidence)
      ? MISSING_APPELLATION_PENALTY
      : 0;
    const isNamed =
      comparison.missingTerms.length === 0 &&
      (comparison.cuveeCoverage ?? 1) > MIN_CANDIDATE_COVERAGE;
    const originScore = isNamed ? scoreUntitledOrigin(evidence, profile, index) : 0;
    return { ...comparison, score: comparison.score - penalty, originScore, wineIndex, profile };
  });
  const lines = listNameLines(label.lines);
  const otherLines = listNameLines(label.otherLines.filter(line => line.isOnBottle));
  const finalists = orderBy(comparisons, getRankingScore, 'desc')
    .slice(0, FINALIST_COUNT)
    .map(comparison => assessCandidate(comparison, lines, otherLines, label.glassColors));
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
