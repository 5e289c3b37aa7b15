import { formatCount } from '../text';
import type { AdviceWine } from './adviceWine';
import { hasUnwantedAlcohol } from './alcoholPreference';
import { gradeStars, listEvidence, type Evidence, type Grade } from './evidence';
import type { MemberModel } from './memberModel';
import { MIN_LIKED_RATING, type Opinion } from './opinions';
import { writeVerdictReason } from './verdictReason';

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

/** The one verdict that every screen shows. Check `hasKnownTaste` first. */
export function judgeWine(model: MemberModel, wine: AdviceWine): Verdict {
  const expectedRating = model.predictRating(wine);
  const ownOpinion = model.findOpinion(wine);
  if (ownOpinion) {
    return { ...describeOwnOpinion(ownOpinion), expectedRating };
  }
  if (hasUnwantedAlcohol(model.alcoholPreference, wine)) {
    const reason = 'It has alcohol, unlike the wines you’ve rated.';
    return { grade: 'low', title: GRADE_TITLES.low, reason, expectedRating };
  }
  const evidence = listEvidence(model, wine);
  const grade = selectGrade(expectedRating, evidence);
  const reason = writeVerdictReason(model, wine, grade, evidence);
  return { grade, title: GRADE_TITLES[grade], reason, expectedRating };
}
