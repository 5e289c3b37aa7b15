import { sumBy } from 'lodash';
import { compareTerms, isDistinguishingTerm, type TermRelation } from './compareTerms';
import type { WineIndex } from './wineIndex';
import { calculateTermWeight, type Feature, type WineProfile } from './wineProfile';
import { isSameTerm, removeTerms, type WineTerm } from './wineTokens';

export interface TokenEvidence {
  /** From 0 to 1: how sure it is that the text has the token. */
  certainty: number;
  /** From 0 to 1: how much the token's size and position suggest that it names the wine. */
  emphasis: number;
}

/** What a label or a line of text says. */
export interface TextEvidence {
  tokens: Map<string, TokenEvidence>;
  /** The most probable tokens in reading order, joined by spaces. */
  normalizedText: string;
  terms: WineTerm[];
}

export interface WineComparison {
  /** Roughly the log-likelihood ratio, in nats, that the text names this wine. */
  score: number;
  /** The weighted share of the winery's distinctive tokens that the text has. */
  wineryCoverage: number;
  /** The same for the cuvée; null if it has no distinctive token. */
  cuveeCoverage: number | null;
  foundTerms: WineTerm[];
  /** The name's terms that the text lacks and that set a wine apart from its siblings. */
  missingTerms: WineTerm[];
  relations: TermRelation[];
}

const RELATION_SCORES: Record<TermRelation, number> = {
  agrees: 1,
  unknown: 0,
  extra: -1,
  conflict: -4,
};
/** The share of a feature's weight that its absence costs. */
const MISSING_FEATURE_PENALTY = 0.4;
/** A term whose tokens are this well covered is present, although garbled or out of order. */
const MIN_TERM_COVERAGE = 0.7;
const MIN_APPELLATION_EMPHASIS = 0.8;
const AMBIGUOUS_WINERY_COVERAGE = 0.45;

function measureCoverage(tokens: Feature['tokens'], evidence: TextEvidence) {
  let totalWeight = 0;
  let foundWeight = 0;
  let emphasizedWeight = 0;
  for (const { token, weight } of tokens) {
    const { certainty = 0, emphasis = 0 } = evidence.tokens.get(token) ?? {};
    totalWeight += weight;
    foundWeight += weight * certainty;
    emphasizedWeight += weight * certainty * emphasis;
  }
  return foundWeight > 0
    ? { coverage: foundWeight / totalWeight, emphasis: emphasizedWeight / foundWeight }
    : { coverage: 0, emphasis: 0 };
}

function toWeightedTokens({ tokens }: WineTerm): Feature['tokens'] {
  return tokens.map(token => ({ token, weight: 1, isGeneric: false }));
}

function measureDistinctiveCoverage(feature: Feature, evidence: TextEvidence): number | null {
  const tokens = feature.tokens.filter(token => !token.isGeneric);
  return tokens.length > 0 ? measureCoverage(tokens, evidence).coverage : null;
}

function scoreCoverage(weight: number, coverage: number, emphasis: number): number {
  return weight * (coverage * emphasis - MISSING_FEATURE_PENALTY * (1 - coverage));
}

function scoreFeature(
  { tokens, weight }: Feature,
  evidence: TextEvidence,
  maxCoverage = 1,
): number {
  const { coverage, emphasis } = measureCoverage(tokens, evidence);
  return scoreCoverage(weight, Math.min(coverage, maxCoverage), emphasis);
}

export function isContradicted(relations: TermRelation[]): boolean {
  return relations.includes('conflict') || relations.includes('extra');
}

/** True for the Chambertin of "Gevrey-Chambertin": a village is named after its grand cru. */
function isPartOfVillageName(term: WineTerm, evidence: TextEvidence): boolean {
  return evidence.terms.some(
    ({ kind, name }) => kind === 'region' && name.endsWith(`-${term.name}`),
  );
}

/** In small print beside another appellation, a village is the bottler's. */
function isOnlyAddress(term: WineTerm, evidence: TextEvidence): boolean {
  return (
    term.kind === 'region' &&
    evidence.terms.some(other => other.kind === 'region' && !other.path.includes(term.name)) &&
    measureCoverage(toWeightedTokens(term), evidence).emphasis < MIN_APPELLATION_EMPHASIS
  );
}

/** What the score would gain if the title had the wine's places that the text names, as LWIN's do. */
export function scoreUntitledOrigin(
  evidence: TextEvidence,
  profile: WineProfile,
  { getRarity }: WineIndex,
): number {
  const originTerms = evidence.terms.filter(
    term =>
      term.kind === 'region' &&
      profile.identity.region?.path.includes(term.name) &&
      !profile.terms.some(feature => isSameTerm(feature.term, term)),
  );
  return sumBy(originTerms, term => {
    const { coverage, emphasis } = measureCoverage(toWeightedTokens(term), evidence);
    const score = calculateTermWeight(term, getRarity) * coverage * emphasis;
    return Math.max(0, score - RELATION_SCORES.agrees);
  });
}

export function compareWine(evidence: TextEvidence, profile: WineProfile): WineComparison {
  // "Margaux" alone is the appellation; only "Château Margaux" is the winery.
  const isWineryAmbiguous =
    !profile.hasProperWinery &&
    !evidence.normalizedText.includes(profile.winery.tokens.map(({ token }) => token).join(' '));
  const maxWineryCoverage = isWineryAmbiguous ? AMBIGUOUS_WINERY_COVERAGE : 1;
  let score =
    scoreFeature(profile.winery, evidence, maxWineryCoverage) +
    scoreFeature(profile.cuvee, evidence);

  const foundTerms: WineTerm[] = [];
  const missingTerms: WineTerm[] = [];
  for (const { term, tokens, weight } of profile.terms) {
    // The text may use a synonym: Shiraz for Syrah.
    const textTerm = evidence.terms.find(other => isSameTerm(other, term));
    const titleTokens =
      isPartOfVillageName(term, evidence) || isOnlyAddress(term, evidence) ? [] : tokens;
    const { coverage, emphasis } = measureCoverage(
      textTerm ? toWeightedTokens(textTerm) : titleTokens,
      evidence,
    );
    // Half of a term is little evidence: Cabernet Franc is not Cabernet Sauvignon.
    score += scoreCoverage(weight, coverage ** 2, emphasis);
    if (textTerm || coverage ** 2 >= MIN_TERM_COVERAGE) {
      foundTerms.push(term);
    } else if (isDistinguishingTerm(term, profile)) {
      missingTerms.push(term);
    }
  }

  // An appellation that is there but garbled keeps the bottler's address from contradicting it.
  const garbledRegions = foundTerms.filter(
    ({ kind, tokens }) =>
      kind === 'region' && removeTerms(tokens, evidence.terms).length === tokens.length,
  );
  const relations = compareTerms([...evidence.terms, ...garbledRegions], profile);
  return {
    score: score + sumBy(relations, relation => RELATION_SCORES[relation]),
    wineryCoverage: Math.min(
      measureDistinctiveCoverage(profile.winery, evidence) ?? 1,
      maxWineryCoverage,
    ),
    cuveeCoverage: measureDistinctiveCoverage(profile.cuvee, evidence),
    foundTerms,
    missingTerms,
    relations,
  };
}
