import { isWineColor } from '@corklight/core/knowledge/inferWineType';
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
  isLegibleName,
  isOwnerLine,
  measureForeignProminence,
  measureNameProminence,
  spellsName,
  type NameLine,
  type WeightedLine,
} from './matchLabelWords';
import type { WineIndex } from './wineIndex';
import type { WineProfile } from './wineProfile';
import type { WineTerm } from './wineTokens';

export interface PossibleType {
  type: WineType;
  probability: number;
  fitsGlass: boolean;
}

export interface LabelObservation {
  /** The best reading of each of the bottle's lines, from top to bottom. */
  lines: WeightedLine[];
  /** Readings that only suggest tokens: runners-up, joined fragments and neighboring text. */
  otherLines: WeightedLine[];
  /** What the label states about the wine. */
  terms: WineTerm[];
  /** The types that `terms` and the glass allow, most probable first. */
  types: PossibleType[];
}

export interface Candidate extends WineComparison {
  wineIndex: number;
  profile: WineProfile;
  /** Ranks a wine among its siblings, but is no evidence that the label names any of them. */
  originScore: number;
  /** True if the glass shows another color, which the label allows. */
  isColorWrong: boolean;
  /** Below 1 if the title names a color that the label does not. */
  titleColorProbability: number;
  /** True if the label has a word of the winery as a whole word, exactly unless it is long. */
  isWinerySpelled: boolean;
  isCuveeSpelled: boolean;
  /** The prominence of the largest line with the winery or the cuvée; 0 if there is none. */
  wineryProminence: number;
  cuveeProminence: number;
  /** The same for a name that is not the wine's. */
  foreignProminence: number;
  /** A doubtful one can be the wine's own cuvée in script. */
  hasClearForeignName: boolean;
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

export function getRankingScore({
  score,
  originScore,
}: Pick<Candidate, 'score' | 'originScore'>): number {
  return score + originScore;
}

/** A color says nothing of a sparkling, dessert or fortified wine, whose type `compareTerms` judges. */
function findPossibleColor({ type }: WineProfile, types: PossibleType[]): PossibleType {
  if (!isWineColor(type) || !isWineColor(types[0].type)) {
    return { type, probability: 1, fitsGlass: true };
  }
  return types.find(other => other.type === type) ?? { type, probability: 0, fitsGlass: false };
}

/** A color in a title implies a sibling of another color. */
function hasTitleColor({ terms }: WineProfile): boolean {
  return terms.some(({ term }) => term.kind === 'type' && isWineColor(term.type));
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

/** These only describe a wine whose title has its vineyard's name. */
const SITE_TERM_NAMES = ['Single Vineyard', 'Old Vines'];

function omitSiteDescription(evidence: TextEvidence, profile: WineProfile): TextEvidence {
  const namesSite =
    profile.hasStandaloneCuvee ||
    profile.terms.some(({ term }) =>
      evidence.normalizedText.includes(`${term.tokens.join(' ')} vineyard`),
    );
  return namesSite
    ? { ...evidence, terms: evidence.terms.filter(term => !SITE_TERM_NAMES.includes(term.name)) }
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
  { types }: LabelObservation,
): Candidate {
  const { profile } = comparison;
  const allLines = [...lines, ...otherLines];
  const hasOtherTerms = isContradicted(comparison.relations) || comparison.missingTerms.length > 0;
  const isTypeFound = comparison.foundTerms.some(({ kind }) => kind === 'type');
  const { probability, fitsGlass } = findPossibleColor(profile, types);
  const isColorWrong = !isTypeFound && !fitsGlass && types[0].type !== profile.type;
  // Beside its winery, a person or a family is the owner, and no other maker.
  const isWineryRead = comparison.wineryCoverage >= MIN_CONFIDENT_CERTAINTY;
  const nameLines = lines.filter(line => !(isWineryRead && isOwnerLine(line)));
  const foreignProminence = measureForeignProminence(nameLines, profile);
  return {
    ...comparison,
    isColorWrong,
    titleColorProbability: hasTitleColor(profile) && !isTypeFound ? probability : 1,
    isWinerySpelled: allLines.some(line => spellsName(line, profile.winery)),
    isCuveeSpelled: allLines.some(line => spellsName(line, profile.cuvee)),
    foreignProminence,
    hasClearForeignName:
      foreignProminence > 0 &&
      measureForeignProminence(nameLines.filter(isLegibleName), profile) > 0,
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
