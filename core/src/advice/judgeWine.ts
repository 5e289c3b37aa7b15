import upperFirst from 'lodash/upperFirst';
import { formatCount } from '../text';
import type { AdviceWine } from './adviceWine';
import { gradeStars, listEvidence, type Evidence, type Grade } from './evidence';
import type { MemberModel } from './memberModel';
import { MIN_LIKED_RATING, type Opinion } from './opinions';

/** Whether this member will enjoy a wine. */
export interface Verdict {
  grade: Grade;
  /** Two to four words. */
  title: string;
  /** One sentence. */
  reason: string;
  expectedRating: number;
}

const GRADE_TITLES: Record<Grade, string> = {
  high: 'Great for you',
  medium: 'Worth a try',
  low: 'Not your style',
};

/** The lowest expected rating of each grade. */
export const MIN_EXPECTED_RATINGS = { high: 3.85, medium: 3.1 };

function describeOwnOpinion({ rating, hasStars, dislikeReason }: Opinion) {
  const grade = gradeStars(rating);
  if (!hasStars) {
    return { grade, title: 'A favorite', reason: 'It’s one of your favorites.' };
  }
  const titles = {
    high: rating > MIN_LIKED_RATING ? 'You loved it' : 'You liked it',
    medium: 'You found it okay',
    low: 'You didn’t like it',
  };
  const cause = dislikeReason ? ` and found it too ${dislikeReason}` : '';
  return {
    grade,
    title: titles[grade],
    reason: `You gave it ${formatCount(rating, 'star')}${cause}.`,
  };
}

/** A style's reputation alone earns neither the high nor the low grade: each needs evidence. */
function selectGrade(expectedRating: number, evidence: Evidence[]): Grade {
  const grades = evidence.map(({ grade }) => grade);
  if (expectedRating >= MIN_EXPECTED_RATINGS.high) {
    return grades.includes('high') ? 'high' : 'medium';
  }
  if (grades.length > 0 && grades.every(grade => grade === 'low')) {
    return 'low';
  }
  return grades.includes('low') && expectedRating < MIN_EXPECTED_RATINGS.medium ? 'low' : 'medium';
}

function formatSentence(clause: string): string {
  return `${upperFirst(clause.replace(/^it’s /, ''))}.`;
}

function formatEvidence({ flavors = [], clause }: Evidence): string {
  return [flavors.join(' and '), clause].filter(Boolean).map(formatSentence).join(' ');
}

/** Uses the most personal evidence that agrees with `grade`. */
function writeReason(grade: Grade, evidence: Evidence[]): string {
  const positive = evidence.find(item => item.grade === 'high');
  const negative = evidence.find(item => item.grade === 'low');
  if (grade === 'medium' && positive && negative) {
    return formatSentence(`${positive.clause}, but ${negative.clause}`);
  }
  const mainEvidence = evidence.find(item =>
    grade === 'medium' ? item.grade !== 'low' : item.grade === grade,
  );
  if (mainEvidence) {
    return formatEvidence(mainEvidence);
  }
  return negative
    ? formatSentence(`${negative.clause}, but this one could surprise you`)
    : 'You haven’t rated anything like it yet.';
}

/** The one verdict that every screen shows. Check `hasKnownTaste` first. */
export function judgeWine(model: MemberModel, wine: AdviceWine): Verdict {
  const expectedRating = model.predictRating(wine);
  const ownOpinion = model.findOpinion(wine);
  if (ownOpinion) {
    return { ...describeOwnOpinion(ownOpinion), expectedRating };
  }
  const evidence = listEvidence(model, wine);
  const grade = selectGrade(expectedRating, evidence);
  const reason = writeReason(grade, evidence);
  return { grade, title: GRADE_TITLES[grade], reason, expectedRating };
}
