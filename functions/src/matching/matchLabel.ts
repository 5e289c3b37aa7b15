import { orderBy, uniqWith } from 'lodash';
import type { WineType } from '@corklight/core/wine';
import { compareWine, isContradicted, type TextEvidence, type WineComparison } from './compareWine';
import type { DecodedLine } from './decodeLine';
import type { DecodedWord } from './decodedWords';
import { isGenericWord } from './genericWords';
import type { WineIndex } from './wineIndex';
import { isSameWine, type WineProfile } from './wineProfile';
import { listLabelTerms } from './wineTokens';

export interface WeightedLine extends DecodedLine {
  text: string;
  /** The recognizer's confidence, from 0 to 1. */
  confidence: number;
  /** The line's height relative to the label's largest text, from 0 to 1. */
  prominence: number;
  /** False for the text of a neighboring bottle or a shelf. */
  isOnBottle: boolean;
}

export interface LabelObservation {
  lines: WeightedLine[];
  /** The types that the wine's visible color rules out. */
  excludedTypes: WineType[];
}

interface LabelMatch {
  /** Best first. */
  wineIndexes: number[];
  isConfident: boolean;
}

interface Candidate extends WineComparison {
  wineIndex: number;
  profile: WineProfile;
  isColorWrong: boolean;
}

const CANDIDATE_COUNT = 3;
const SHORTLIST_SIZE = 300;
const MIN_CANDIDATE_SCORE = -1;
/** Mild, because an emptied bottle of red wine looks pale too. */
const WRONG_COLOR_PENALTY = 3.5;
const SMALL_PRINT_EMPHASIS = 0.6;
const NEIGHBOR_EMPHASIS = 0.35;

const MIN_CONFIDENT_SCORE = 8;
const MIN_CONFIDENT_MARGIN = 2;
const MIN_CONFIDENT_COVERAGE = 0.7;
const MIN_CONFIDENT_CERTAINTY = 0.95;
const MIN_WINERY_COVERAGE_WITH_CUVEE = 0.4;
const MIN_HEADLINE_PROMINENCE = 0.45;
/** A longer line is a sentence or an address, not a name. */
const MAX_HEADLINE_LENGTH = 20;
const MIN_HEADLINE_CONFIDENCE = 0.7;
/** Any garbled name resembles some short common word. */
const MIN_MISREAD_WORD_LENGTH = 7;
const PRAISE_WORDS = ['grand', 'limited', 'edition'];

function collectEvidence(lines: WeightedLine[]): TextEvidence {
  const tokens: TextEvidence['tokens'] = new Map();
  for (const { tokenCertainties, prominence, isOnBottle } of lines) {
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
  const tokenSequence = lines
    .filter(line => line.isOnBottle)
    .flatMap(line => line.words.flatMap(word => word.tokens));
  const terms = listLabelTerms(tokenSequence);
  return { tokens, normalizedText: tokenSequence.join(' '), terms };
}

function shortlistWines(evidence: TextEvidence, { postings, getRarity }: WineIndex): number[] {
  const scores = new Map<number, number>();
  for (const [token, { certainty, emphasis }] of evidence.tokens) {
    const tokenScore = getRarity(token) * certainty * emphasis;
    for (const wineIndex of isGenericWord(token) ? [] : (postings.get(token) ?? [])) {
      scores.set(wineIndex, (scores.get(wineIndex) ?? 0) + tokenScore ** 2);
    }
  }
  return [...scores]
    .sort((first, second) => second[1] - first[1])
    .slice(0, SHORTLIST_SIZE)
    .map(([wineIndex]) => wineIndex);
}

/** Returns the words in large, clear type. A sure match accounts for each. */
function listHeadlineWords(lines: WeightedLine[]): DecodedWord[] {
  return lines
    .filter(
      line =>
        line.isOnBottle &&
        line.text.length <= MAX_HEADLINE_LENGTH &&
        line.prominence >= MIN_HEADLINE_PROMINENCE &&
        line.confidence >= MIN_HEADLINE_CONFIDENCE,
    )
    .flatMap(line => line.words)
    .filter(word => /\p{L}{4}/u.test(word.text));
}

function isWordExplained(
  { tokens, readings }: DecodedWord,
  profile: WineProfile,
  { terms }: TextEvidence,
): boolean {
  const isCommonToken = (token: string) =>
    isGenericWord(token) ||
    PRAISE_WORDS.includes(token) ||
    terms.some(term => term.tokens.includes(token));
  const isWineToken = (token: string) => profile.knownTokens.has(token);
  // Glare or the bottle's edge may leave only a part of a word.
  const isFragment = [...profile.titleTokens].join('').includes(tokens.join(''));
  return (
    isFragment ||
    readings.some(
      reading =>
        reading.every(token => isWineToken(token) || isCommonToken(token)) &&
        (reading === tokens ||
          reading.some(isWineToken) ||
          reading.join('').length >= MIN_MISREAD_WORD_LENGTH),
    )
  );
}

function isConfidentMatch(
  candidates: Candidate[],
  lines: WeightedLine[],
  evidence: TextEvidence,
): boolean {
  if (candidates.length === 0) {
    return false;
  }
  const { score, profile, wineryCoverage, cuveeCoverage, missingTerms, relations, isColorWrong } =
    candidates[0];
  const minWineryCoverage = profile.hasStandaloneCuvee
    ? MIN_WINERY_COVERAGE_WITH_CUVEE
    : MIN_CONFIDENT_COVERAGE;
  // A resemblance, such as that of a misread Suduiraut to Guiraud, is not enough.
  const isWineryRead = profile.winery.tokens.some(
    ({ token, isGeneric }) =>
      !isGeneric && (evidence.tokens.get(token)?.certainty ?? 0) >= MIN_CONFIDENT_CERTAINTY,
  );
  return (
    isWineryRead &&
    score >= MIN_CONFIDENT_SCORE &&
    score - (candidates.at(1)?.score ?? 0) >= MIN_CONFIDENT_MARGIN &&
    wineryCoverage >= minWineryCoverage &&
    (cuveeCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE &&
    missingTerms.length === 0 &&
    !isContradicted(relations) &&
    !isColorWrong &&
    listHeadlineWords(lines).every(word => isWordExplained(word, profile, evidence))
  );
}

export function matchLabel(
  { lines, excludedTypes }: LabelObservation,
  index: WineIndex,
  getProfile: (wineIndex: number) => WineProfile,
): LabelMatch {
  const evidence = collectEvidence(lines);
  const comparisons = shortlistWines(evidence, index).map(wineIndex => {
    const profile = getProfile(wineIndex);
    const comparison = compareWine(evidence, profile);
    const isColorWrong = excludedTypes.includes(profile.type);
    const score = comparison.score - (isColorWrong ? WRONG_COLOR_PENALTY : 0);
    return { ...comparison, score, wineIndex, profile, isColorWrong };
  });
  const plausible = comparisons.filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const candidates = uniqWith(orderBy(plausible, 'score', 'desc').slice(0, 20), (first, second) =>
    isSameWine(first.profile, second.profile),
  );
  return {
    wineIndexes: candidates.slice(0, CANDIDATE_COUNT).map(({ wineIndex }) => wineIndex),
    isConfident: isConfidentMatch(candidates, lines, evidence),
  };
}
