import { difference, orderBy, uniqWith } from 'lodash';
import { compareWine, type TextEvidence, type WineComparison } from './compareWine';
import type { DecodedLine } from './decodeLine';
import { isGenericWord } from './genericWords';
import type { WineIndex } from './wineIndex';
import { isSameWine, type WineProfile } from './wineProfile';
import { listTerms } from './wineTokens';

export interface WeightedLine extends DecodedLine {
  /** The recognizer's confidence, from 0 to 1. */
  confidence: number;
  /** The line's height relative to the label's largest text, from 0 to 1. */
  prominence: number;
  /** False for the text of a neighbouring bottle or a shelf. */
  isOnBottle: boolean;
}

export interface LabelMatch {
  /** Best first. */
  wineIndexes: number[];
  isConfident: boolean;
}

interface Candidate extends WineComparison {
  wineIndex: number;
  profile: WineProfile;
}

const CANDIDATE_COUNT = 3;
const SHORTLIST_SIZE = 300;
const MIN_CANDIDATE_SCORE = -1;
const SMALL_PRINT_EMPHASIS = 0.6;
const NEIGHBOUR_EMPHASIS = 0.35;

const MIN_CONFIDENT_SCORE = 8;
const MIN_CONFIDENT_MARGIN = 2;
const MIN_CONFIDENT_COVERAGE = 0.75;
const MIN_HEADLINE_PROMINENCE = 0.55;
const MIN_HEADLINE_CONFIDENCE = 0.85;
const MIN_HEADLINE_TOKEN_LENGTH = 4;

function listLineTokens(lines: WeightedLine[]): string[] {
  return lines.flatMap(line => line.words.flatMap(word => word.tokens));
}

function collectEvidence(lines: WeightedLine[]): TextEvidence {
  const tokens: TextEvidence['tokens'] = new Map();
  for (const { tokenCertainties, prominence, isOnBottle } of lines) {
    const emphasis = isOnBottle
      ? SMALL_PRINT_EMPHASIS + (1 - SMALL_PRINT_EMPHASIS) * prominence
      : NEIGHBOUR_EMPHASIS;
    for (const [token, certainty] of tokenCertainties) {
      const previous = tokens.get(token);
      if (!previous || certainty * emphasis > previous.certainty * previous.emphasis) {
        tokens.set(token, { certainty, emphasis });
      }
    }
  }
  return { tokens, terms: listTerms(listLineTokens(lines.filter(line => line.isOnBottle))) };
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

/** Returns the words in large, clear type that are neither wine terms nor generic. */
function listHeadlineTokens(lines: WeightedLine[], { terms }: TextEvidence): string[] {
  const headlines = lines.filter(
    line =>
      line.isOnBottle &&
      line.prominence >= MIN_HEADLINE_PROMINENCE &&
      line.confidence >= MIN_HEADLINE_CONFIDENCE,
  );
  return difference(listLineTokens(headlines), ...terms.map(term => term.tokens)).filter(
    token =>
      token.length >= MIN_HEADLINE_TOKEN_LENGTH && !/\d/.test(token) && !isGenericWord(token),
  );
}

function isConfidentMatch([best, runnerUp]: Candidate[], headlineTokens: string[]): boolean {
  return (
    best !== undefined &&
    best.score >= MIN_CONFIDENT_SCORE &&
    best.score - (runnerUp?.score ?? 0) >= MIN_CONFIDENT_MARGIN &&
    (best.wineryCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE &&
    (best.cuveeCoverage ?? 1) >= MIN_CONFIDENT_COVERAGE &&
    best.missingTerms.length === 0 &&
    !best.relations.some(relation => relation === 'conflict' || relation === 'extra') &&
    headlineTokens.every(
      token => best.profile.titleTokens.has(token) || best.profile.contextTokens.has(token),
    )
  );
}

export function matchLabel(
  lines: WeightedLine[],
  index: WineIndex,
  getProfile: (wineIndex: number) => WineProfile,
): LabelMatch {
  const evidence = collectEvidence(lines);
  const comparisons = shortlistWines(evidence, index).map(wineIndex => {
    const profile = getProfile(wineIndex);
    return { ...compareWine(evidence, profile), wineIndex, profile };
  });
  const plausible = comparisons.filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const candidates = uniqWith(orderBy(plausible, 'score', 'desc').slice(0, 20), (first, second) =>
    isSameWine(first.profile, second.profile),
  );
  return {
    wineIndexes: candidates.slice(0, CANDIDATE_COUNT).map(({ wineIndex }) => wineIndex),
    isConfident: isConfidentMatch(candidates, listHeadlineTokens(lines, evidence)),
  };
}
