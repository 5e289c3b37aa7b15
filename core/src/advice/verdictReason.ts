import upperFirst from 'lodash/upperFirst';
import { calculateMatchScore } from '../taste';
import { describeLargestGap } from '../verdict';
import type { AdviceWine } from './adviceWine';
import type { Evidence, Grade } from './evidence';
import type { MemberModel } from './memberModel';
import { calculateStyleOffset } from './priorRating';

/** A reader expects the high grade from the first match score up, and a lower one below the second. */
const MATCH_SCORES = { minClose: 90, minUnremarkable: 85 };

function formatSentence(clause: string): string {
  return `${upperFirst(clause.replace(/^it’s /, ''))}.`;
}

function formatContrast(clause: string, contrastClause: string): string {
  return formatSentence(`${clause}, but ${contrastClause}`);
}

function formatEvidence({ flavors = [], clause }: Evidence): string {
  return [flavors.join(' and '), clause].filter(Boolean).map(formatSentence).join(' ');
}

/** What keeps a wine from the high grade. */
function describeReservation(model: MemberModel, wine: AdviceWine, evidence: Evidence[]): string {
  const reservation =
    evidence.find(({ grade }) => grade === 'low') ??
    evidence.find(({ grade }) => grade === 'medium');
  if (reservation) {
    return reservation.contrastClause ?? reservation.clause;
  }
  if (evidence.some(({ opinionCount }) => opinionCount === 1)) {
    return 'one similar wine is little to go on';
  }
  return model.opinions.length === 0 || calculateStyleOffset(wine) < 0
    ? 'wines like it tend to be good rather than great'
    : 'your ratings so far suggest good rather than great';
}

/** Gives both sides where the match percentage and `grade` seem to disagree. Null where they agree. */
function explainScoreMismatch(
  model: MemberModel,
  wine: AdviceWine,
  grade: Grade,
  evidence: Evidence[],
): string | null {
  if (!model.palate) {
    return null;
  }
  const score = calculateMatchScore(model.palate, wine);
  if (grade !== 'high') {
    return score >= MATCH_SCORES.minClose
      ? formatContrast('it’s close to your taste', describeReservation(model, wine, evidence))
      : null;
  }
  const gap = describeLargestGap(model.palate, wine);
  const positive = evidence.find(item => item.grade === 'high');
  return score < MATCH_SCORES.minUnremarkable && gap && positive
    ? formatContrast(`${gap} than your usual`, positive.contrastClause ?? positive.clause)
    : null;
}

/** Uses the most personal evidence that agrees with `grade`. */
function explainGrade(
  model: MemberModel,
  wine: AdviceWine,
  grade: Grade,
  evidence: Evidence[],
): string {
  const positive = evidence.find(item => item.grade === 'high');
  const negative = evidence.find(item => item.grade === 'low');
  if (grade === 'medium' && positive) {
    return formatContrast(positive.clause, describeReservation(model, wine, evidence));
  }
  const mainEvidence = evidence.find(item =>
    grade === 'medium' ? item.grade !== 'low' : item.grade === grade,
  );
  if (mainEvidence) {
    return formatEvidence(mainEvidence);
  }
  return negative
    ? formatContrast(negative.clause, 'this one could surprise you')
    : 'You haven’t rated anything like it yet.';
}

export function writeVerdictReason(
  model: MemberModel,
  wine: AdviceWine,
  grade: Grade,
  evidence: Evidence[],
): string {
  return (
    explainScoreMismatch(model, wine, grade, evidence) ?? explainGrade(model, wine, grade, evidence)
  );
}
