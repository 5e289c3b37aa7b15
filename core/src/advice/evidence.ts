import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import type { Palate } from '../palate';
import { PALATE_STYLES } from '../quiz/palateStyles';
import { pickTaste } from '../taste';
import { formatCount } from '../text';
import { describeLargestGap, describeSharedTastes } from '../verdict';
import type { AdviceWine } from './adviceWine';
import type { MemberModel } from './memberModel';
import { MIN_LIKED_RATING, type Opinion } from './opinions';
import { calculateQuizOffset, matchesQuizType } from './priorRating';
import { areSimilar } from './similarWines';
import { calculateLimitExcess } from './tasteLimits';
import { getWineTraits, type WineGroup } from './wineTraits';

export const GRADES = ['high', 'medium', 'low'] as const;
export type Grade = (typeof GRADES)[number];

/** One fact that speaks for a grade. */
export interface Evidence {
  grade: Grade;
  /** Starts in lower case and has no final period, so that two can be joined. */
  clause: string;
  /** Replaces `clause` after "but". */
  contrastClause?: string;
  /** The number of the member's own wines behind it. */
  opinionCount?: number;
  /** Open the reason when the clause stands alone. */
  flavors?: string[];
}

const COUNT_WORDS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const MIN_COMMUNITY_REVIEW_COUNT = 3;
/** Below this weight, ratings have overruled the quiz. */
const MIN_QUIZ_WEIGHT = 0.5;
const MIN_LIMIT_EXCESS = 0.5;
const QUIZ_OFFSET_GRADES = { minHigh: 0.2, minMedium: -0.35 };

export function gradeStars(stars: number): Grade {
  if (stars <= 2.5) {
    return 'low';
  }
  return stars >= 3.75 ? 'high' : 'medium';
}

/** Grades the narrowest of the wine's styles that the member knows. Null if they know none. */
export function gradeStyleOpinions(model: MemberModel, wine: AdviceWine): Grade | null {
  const opinions = getWineTraits(wine)
    .groups.filter(({ kind }) => kind === 'style' || kind === 'parentStyle')
    .map(group => model.listGroupOpinions(group.key))
    .find(groupOpinions => groupOpinions.length > 0);
  return opinions ? gradeStars(meanBy(opinions, 'rating')) : null;
}

/** "Riojas" and "Burgundies", but "Chablis wines" and "Côtes du Rhône wines". */
function pluralizeNoun(noun: string): string {
  if (/([sxz)]$| (d['’]|d[eiou] |del|dei |of |from |or ))/.test(noun) && !/ wine$/.test(noun)) {
    return `${noun} wines`;
  }
  return /(und|err)y$/.test(noun) ? `${noun.slice(0, -1)}ies` : `${noun}s`;
}

function describeOtherWines({ noun, origin }: WineGroup, count: number): string {
  const wines =
    count === 1
      ? `another ${noun}`
      : `${COUNT_WORDS[count - 2] ?? count} other ${pluralizeNoun(noun)}`;
  return origin ? `${wines} from ${origin.replace(/^United /, 'the $&')}` : wines;
}

function describeGroupOpinions(group: WineGroup, opinions: Opinion[]): Evidence {
  const ratedOpinions = opinions.filter(opinion => opinion.hasStars);
  if (ratedOpinions.length === 0) {
    const clause = `your favorites include ${describeOtherWines(group, opinions.length)}`;
    return { grade: 'high', clause };
  }
  const average = meanBy(ratedOpinions, 'rating');
  const stars = formatCount(round(average, 1), 'star');
  const suffix = ratedOpinions.every(({ rating }) => rating === average) ? '' : ' on average';
  return {
    grade: gradeStars(average),
    clause: `you gave ${describeOtherWines(group, ratedOpinions.length)} ${stars}${suffix}`,
  };
}

/** Reads only the narrowest group with opinions, which outweighs the broader ones. */
function findExperienceEvidence(model: MemberModel, wine: AdviceWine): Evidence | null {
  for (const group of getWineTraits(wine).groups) {
    const opinions = model.listGroupOpinions(group.key);
    // One wine says too little about every wine of its weight.
    if (opinions.length >= (group.kind === 'taste' ? 2 : 1)) {
      return { ...describeGroupOpinions(group, opinions), opinionCount: opinions.length };
    }
  }
  return null;
}

function findLimitEvidence(model: MemberModel, wine: AdviceWine): Evidence | null {
  const limit = model.tasteLimits.find(
    candidate => calculateLimitExcess(candidate, wine) > MIN_LIMIT_EXCESS,
  );
  return limit
    ? { grade: 'low', clause: `it may be too ${limit.reason} for you, like a wine you disliked` }
    : null;
}

function describeQuizFit(palate: Palate, wine: AdviceWine): Evidence {
  const quizTaste = palate.quizTaste ?? palate;
  const { style, tasteGroup } = getWineTraits(wine);
  const { pluralNoun } = PALATE_STYLES[palate.wineType];
  const offset = calculateQuizOffset(palate, wine);
  if (offset >= QUIZ_OFFSET_GRADES.minHigh) {
    const sharedTastes = describeSharedTastes(quizTaste, wine);
    const clause = sharedTastes ? `it’s ${sharedTastes}, as you like` : 'it’s close to your taste';
    const contrastClause = matchesQuizType(palate, wine) ? `you like ${pluralNoun}` : clause;
    return { grade: 'high', clause, contrastClause, flavors: style.flavors.slice(0, 2) };
  }
  const grade = offset >= QUIZ_OFFSET_GRADES.minMedium ? 'medium' : 'low';
  if (matchesQuizType(palate, wine)) {
    const gap = describeLargestGap(quizTaste, wine);
    return { grade, clause: gap ? `it’s ${gap} than you usually like` : 'it’s near your taste' };
  }
  if (palate.wineType === 'sweet') {
    return { grade, clause: 'it’s drier than you usually like' };
  }
  const contrastClause = `it’s a ${tasteGroup.noun}, unlike the ${pluralNoun} you prefer`;
  const changeClause = `it’s a ${tasteGroup.noun}, for a change from ${pluralNoun}`;
  return { grade, clause: grade === 'medium' ? changeClause : contrastClause, contrastClause };
}

/** Whether a dislike reason, such as "too sweet", rules out the taste that the quiz gave. */
function isQuizTasteRejected(model: MemberModel, palate: Palate, wine: AdviceWine): boolean {
  const quizWine = { ...wine, ...pickTaste(palate.quizTaste ?? palate) };
  return model.tasteLimits.some(
    limit =>
      (palate.wineType === 'sweet' ? limit.reason === 'sweet' : matchesQuizType(palate, wine)) &&
      calculateLimitExcess(limit, quizWine) > MIN_LIMIT_EXCESS,
  );
}

/**
 * The quiz never speaks for a taste that the member rejected, against a style that they like, or
 * against the few styles that are left to someone who drinks no alcohol.
 */
function findQuizEvidence(model: MemberModel, wine: AdviceWine): Evidence | null {
  const { palate } = model;
  if (
    !palate ||
    model.getQuizWeight(wine) < MIN_QUIZ_WEIGHT ||
    isQuizTasteRejected(model, palate, wine)
  ) {
    return null;
  }
  const evidence = describeQuizFit(palate, wine);
  const isOverridden =
    (evidence.grade === 'low' && model.alcoholPreference === 'alcoholFree') ||
    (evidence.grade !== 'high' && gradeStyleOpinions(model, wine) === 'high');
  return isOverridden ? null : evidence;
}

function findCommunityEvidence({ ratingAvg = 0, ratingCount = 0 }: AdviceWine): Evidence | null {
  return ratingCount < MIN_COMMUNITY_REVIEW_COUNT
    ? null
    : { grade: gradeStars(ratingAvg), clause: `members rate it ${ratingAvg.toFixed(1)} of 5` };
}

function listResemblanceEvidence(model: MemberModel, wine: AdviceWine): Evidence[] {
  const resemblesLikedWine = model.opinions.some(
    opinion => opinion.rating >= MIN_LIKED_RATING && areSimilar(opinion.wine, wine),
  );
  return resemblesLikedWine
    ? [{ grade: 'medium', clause: 'it’s close in taste to a wine you liked' }]
    : [];
}

/** What speaks for or against `wine`, most personal first. */
export function listEvidence(model: MemberModel, wine: AdviceWine): Evidence[] {
  const limitEvidence = findLimitEvidence(model, wine);
  const evidence = [
    findExperienceEvidence(model, wine),
    limitEvidence,
    // A dislike reason comes from a tasted wine, so it overrides the quiz.
    limitEvidence ? null : findQuizEvidence(model, wine),
    findCommunityEvidence(wine),
  ].filter(item => item !== null);
  return evidence.length > 0 ? evidence : listResemblanceEvidence(model, wine);
}
