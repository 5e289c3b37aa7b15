import clamp from 'lodash/clamp';
import once from 'lodash/once';
import type { Palate } from '../palate';
import type { AdviceWine } from './adviceWine';
import { inferAlcoholPreference, type AlcoholPreference } from './alcoholPreference';
import { NEUTRAL_RATING, type Opinion } from './opinions';
import {
  BASE_RATING,
  blendCommunityAverage,
  calculateQuizOffset,
  calculateStyleOffset,
} from './priorRating';
import { fitRidgeRegression } from './ridgeRegression';
import { calculateLimitPenalty, listTasteLimits, type TasteLimit } from './tasteLimits';
import { getWineTraits, MEMBER_FEATURE } from './wineTraits';

/** Older opinions still decide the verdict on their own wine, and teach nothing about others. */
export const MAX_LEARNED_OPINIONS = 500;

/** The variance, in squared stars, of a rating around what its traits predict. */
const NOISE_VARIANCE = 0.3;
/** Beginners don't prefer prestigious styles, so their reputation counts more with each opinion. */
const STYLE_WEIGHT = { initial: 0.3, perOpinion: 0.07 };
/** A learned liking of this many stars counts by half. */
const HALF_SHRUNK_LIKING = 0.4;
/** This many ratings against the quiz halve its weight for wines like them. */
const QUIZ_HALVING_COUNT = 1.5;
/** This many opinions halve the quiz's bonus, so that proven loves come to outrank it. */
const QUIZ_BONUS_HALVING_COUNT = 20;
const OWN_RATING_WEIGHT = 0.85;

export interface MemberTaste {
  palate: Palate | null;
  budgetUsd: number | null;
  /** From `listOpinions`. */
  opinions: readonly Opinion[];
}

/** What is known of one member's taste. Build it once, and pass it to every advice function. */
export interface MemberModel extends MemberTaste {
  /** `opinions` holds only the latest MAX_LEARNED_OPINIONS of these. */
  allOpinions: readonly Opinion[];
  tasteLimits: TasteLimit[];
  alcoholPreference: AlcoholPreference;
  /** How much a style's reputation counts, from 0 to 1. */
  styleWeight: number;
  findOpinion(wine: AdviceWine): Opinion | undefined;
  /** The opinions of the wines in the WineGroup with `groupKey`. */
  listGroupOpinions(groupKey: string): Opinion[];
  /** From 1, down toward 0 as ratings of wines like `wine` contradict the quiz. */
  getQuizWeight(wine: AdviceWine): number;
  /** The stars, from 1 to 5 and unrounded, that the member is expected to give `wine`. */
  predictRating(wine: AdviceWine): number;
}

interface GroupExperience {
  opinions: Opinion[];
  /** Liked wines minus disliked ones. */
  netLikeCount: number;
}

function indexByGroup(opinions: readonly Opinion[]): Map<string, GroupExperience> {
  const experienceByGroup = new Map<string, GroupExperience>();
  for (const opinion of opinions) {
    for (const { key } of getWineTraits(opinion.wine).groups) {
      const experience = experienceByGroup.get(key) ?? { opinions: [], netLikeCount: 0 };
      experience.opinions.push(opinion);
      experience.netLikeCount += Math.sign(opinion.rating - NEUTRAL_RATING);
      experienceByGroup.set(key, experience);
    }
  }
  return experienceByGroup;
}

/** A slight learned liking is mostly noise and shrinks toward 0. A strong one stays almost whole. */
function shrinkLiking(liking: number): number {
  const square = liking * liking;
  return (liking * square) / (square + HALF_SHRUNK_LIKING ** 2);
}

/** The regression is fitted on first use, so a model that no screen reads costs little. */
export function createMemberModel(taste: MemberTaste): MemberModel {
  const { palate, budgetUsd } = taste;
  const opinionsByWineId = new Map(taste.opinions.map(opinion => [opinion.wine.id, opinion]));
  const opinions = taste.opinions.slice(0, MAX_LEARNED_OPINIONS);
  const tasteLimits = listTasteLimits(opinions);
  const styleWeight = Math.min(1, STYLE_WEIGHT.initial + STYLE_WEIGHT.perOpinion * opinions.length);
  const getExperienceByGroup = once(() => indexByGroup(opinions));
  const findOpinion = (wine: AdviceWine) => opinionsByWineId.get(wine.id ?? '');

  function getQuizOffset(wine: AdviceWine): number {
    const offset = palate ? calculateQuizOffset(palate, wine) : 0;
    return offset > 0 ? offset / (1 + opinions.length / QUIZ_BONUS_HALVING_COUNT) : offset;
  }

  function getQuizWeight(wine: AdviceWine, quizOffset = getQuizOffset(wine)): number {
    const netLikeCount =
      getExperienceByGroup().get(getWineTraits(wine).tasteGroup.key)?.netLikeCount ?? 0;
    const contradictionCount = Math.max(0, -Math.sign(quizOffset) * netLikeCount);
    return 1 / (1 + contradictionCount / QUIZ_HALVING_COUNT);
  }

  function calculatePrior(wine: AdviceWine): number {
    const quizOffset = getQuizOffset(wine);
    return (
      BASE_RATING +
      blendCommunityAverage(wine, styleWeight * calculateStyleOffset(wine)) +
      getQuizWeight(wine, quizOffset) * quizOffset -
      calculateLimitPenalty(tasteLimits, wine)
    );
  }

  const getResidualModel = once(() => {
    const samples = opinions.map(({ wine, rating }) => ({
      features: getWineTraits(wine).features,
      target: rating - calculatePrior(wine),
    }));
    const predictResidual = fitRidgeRegression(samples, NOISE_VARIANCE);
    return { predictResidual, memberBias: predictResidual([MEMBER_FEATURE]) };
  });

  function predictRating(wine: AdviceWine): number {
    const { predictResidual, memberBias } = getResidualModel();
    const liking = predictResidual(getWineTraits(wine).features) - memberBias;
    const estimate = calculatePrior(wine) + memberBias + shrinkLiking(liking);
    const ownRating = findOpinion(wine)?.rating ?? estimate;
    return clamp(estimate + OWN_RATING_WEIGHT * (ownRating - estimate), 1, 5);
  }

  return {
    palate,
    budgetUsd,
    opinions,
    allOpinions: taste.opinions,
    tasteLimits,
    alcoholPreference: inferAlcoholPreference(opinions),
    styleWeight,
    findOpinion,
    listGroupOpinions: groupKey => getExperienceByGroup().get(groupKey)?.opinions ?? [],
    getQuizWeight,
    predictRating,
  };
}

/** False for someone with no quiz result, rating or favorite. They get the quiz, not a verdict. */
export function hasKnownTaste({ palate, opinions }: MemberTaste): boolean {
  return palate !== null || opinions.length > 0;
}
