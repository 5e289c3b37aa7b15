import { isEqual } from 'lodash';
import { isWineColor, type WineColor } from '@corklight/core/knowledge/inferWineType';
import type { WineType } from '@corklight/core/wine';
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
  hasIllegibleTitle,
  measureForeignProminence,
  measureNameProminence,
  type NameLine,
  type WeightedLine,
} from './matchLabelWords';
import type { WineIndex } from './wineIndex';
import type { WineProfile } from './wineProfile';
import type { WineTerm } from './wineTokens';

export interface LabelObservation {
  /** The best reading of each of the bottle's lines, from top to bottom. */
  lines: WeightedLine[];
  /** Readings that only suggest tokens: runners-up, joined fragments and neighboring text. */
  otherLines: WeightedLine[];
  /** What the label states about the wine. */
  terms: WineTerm[];
  /** The one type that `terms` allow, if any. */
  statedType: WineType | null;
  /** The wine colors that fit the look of the glass; empty if it tells nothing. */
  glassColors: WineColor[];
}

export interface Candidate extends WineComparison {
  wineIndex: number;
  profile: WineProfile;
  /** Ranks a wine among its siblings, but is no evidence that the label names any of them. */
  originScore: number;
  isColorWrong: boolean;
  /** True if the title names a color that neither the label nor the glass confirms. */
  isColorUnconfirmed: boolean;
  /** The prominence of the largest line with the winery or the cuvée; 0 if there is none. */
  wineryProminence: number;
  cuveeProminence: number;
  /** The same for a name that is not the wine's. */
  foreignProminence: number;
  /** True if the label has a name where a sibling's cuvée would stand. */
  hasOtherCuvee: boolean;
}

/** Mild, because an emptied bottle of red wine looks pale too. */
const WRONG_COLOR_PENALTY = 3.5;
/** A label chooses its terms more carefully than a wine list does. */
const OTHER_TERM_PENALTY = 1;
const MISSING_APPELLATION_PENALTY = 5;
const FOREIGN_NAME_PENALTY = 3;
const WELL_KNOWN_BONUS = 0.5;
/** Glare can hide one word of two. */
export const MIN_CANDIDATE_COVERAGE = 0.4;
export const MIN_CONFIDENT_CERTAINTY = 0.95;

/** Dark glass rules out only rosé, which is sold in clear glass. */
function contradictsGlass({ type }: WineProfile, glassColors: WineColor[]): boolean {
  if (glassColors.includes('red')) {
    return type === 'rose';
  }
  return glassColors.length > 0 && isWineColor(type) && !glassColors.includes(type);
}

/**
 * A color in a title implies a sibling of another color, and dark glass can hold either. French labels
 * print Blanc and Rosé but rarely Rouge.
 */
function isTitleColorVisible({ type, terms }: WineProfile, glassColors: WineColor[]): boolean {
  const colorTerm = terms.find(({ term }) => term.kind === 'type' && isWineColor(term.type))?.term;
  if (!colorTerm || !isWineColor(type)) {
    return true;
  }
  return isEqual(glassColors, [type]) && (type !== 'red' || colorTerm.tokens.includes('rouge'));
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

/** "Single Vineyard" only describes a wine whose title has the vineyard's name. */
function omitSiteDescription(evidence: TextEvidence, profile: WineProfile): TextEvidence {
  const namesSite =
    profile.hasStandaloneCuvee ||
    profile.terms.some(({ term }) =>
      evidence.normalizedText.includes(`${term.tokens.join(' ')} vineyard`),
    );
  return namesSite
    ? { ...evidence, terms: evidence.terms.filter(term => term.name !== 'Single Vineyard') }
    : evidence;
}

/** A Burgundy vineyard has one rank, so its name stands for an unread Premier Cru. */
function isRankImplied(
  term: WineTerm,
  { cuveeCoverage }: WineComparison,
  profile: WineProfile,
): boolean {
  return (
    term.kind === 'style' &&
    term.group === 'rank' &&
    !!profile.identity.region?.path.includes('Burgundy') &&
    (cuveeCoverage ?? 0) >= MIN_CONFIDENT_CERTAINTY
  );
}

export function compareLabelWine(evidence: TextEvidence, profile: WineProfile, index: WineIndex) {
  const comparison = compareWine(omitSiteDescription(evidence, profile), profile);
  const missingTerms = comparison.missingTerms.filter(
    term => !isRankImplied(term, comparison, profile),
  );
  const penalty = lacksAppellation(comparison, profile, evidence) ? MISSING_APPELLATION_PENALTY : 0;
  const isNamed =
    missingTerms.length === 0 && (comparison.cuveeCoverage ?? 1) > MIN_CANDIDATE_COVERAGE;
  const originScore = isNamed ? scoreUntitledOrigin(evidence, profile, index) : 0;
  return { ...comparison, missingTerms, score: comparison.score - penalty, originScore, profile };
}

/** Adds what the layout and the glass say, which takes too long for the whole shortlist. */
export function assessCandidate(
  comparison: WineComparison & Pick<Candidate, 'wineIndex' | 'profile' | 'originScore'>,
  lines: NameLine[],
  otherLines: NameLine[],
  { statedType, glassColors }: LabelObservation,
): Candidate {
  const { profile } = comparison;
  const allLines = [...lines, ...otherLines];
  const hasOtherTerms = isContradicted(comparison.relations) || comparison.missingTerms.length > 0;
  const isTypeStated =
    statedType === profile.type || comparison.foundTerms.some(term => term.kind === 'type');
  const isColorWrong = !isTypeStated && contradictsGlass(profile, glassColors);
  const foreignProminence = measureForeignProminence(lines, profile);
  return {
    ...comparison,
    isColorWrong,
    isColorUnconfirmed: !isTypeStated && !isTitleColorVisible(profile, glassColors),
    foreignProminence,
    hasOtherCuvee:
      comparison.cuveeCoverage === null
        ? hasIllegibleTitle(lines, profile)
        : hasForeignSubtitle(lines, profile),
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
