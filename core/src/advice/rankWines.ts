import orderBy from 'lodash/orderBy';
import { calculateFoodFit, type Food } from '../knowledge/foods';
import type { AdviceWine } from './adviceWine';
import type { Grade } from './evidence';
import { judgeWine, type Verdict } from './judgeWine';
import { hasKnownTaste, type MemberModel } from './memberModel';
import { getWinePrice } from './price';
import { calculatePriceOffset } from './priorRating';

export interface WineOption {
  wine: AdviceWine;
  /** From 0 to 100. Replaces the fit that the wine knowledge gives for `foods`. */
  pairingFit?: number | null;
}

export interface RankedWine<Option> {
  option: Option;
  verdict: Verdict;
  /** Null without a meal. */
  pairingFit: number | null;
  /** True without a meal. */
  suitsMeal: boolean;
  /** False if the member is unlikely to enjoy it or it clashes with the meal. Never call it a pick. */
  isSuitable: boolean;
  /** The fit with the meal and the budget, and the verdict's reason. Empty if nothing is known. */
  reason: string;
  /** The sort key, in stars. */
  score: number;
}

interface RankingContext {
  /** From `findFoods`. */
  foods?: Food[];
  /** A shop budget. A wine whose typical price is above it ranks lower. */
  budgetUsd?: number | null;
}

/** The lowest pairing fit of each grade. */
export const MIN_PAIRING_FITS = { high: 78, medium: 55 };

/** Each precedes the name of a dish. */
export const PAIRING_PHRASES: Record<Grade, string> = {
  high: 'Great with',
  medium: 'Fine with',
  low: 'Not a natural match for',
};

/** Every weight is in stars. */
const WEIGHTS = { perFitPoint: 0.025, overBudget: -0.5 };
/** The share of a wine's price advantage that a ranking ignores. */
const PRICE_HANDICAP = 0.75;
const GRADE_BONUSES: Record<Grade, number> = { high: 0.3, medium: 0, low: -0.3 };

/** The expected rating, adjusted for the meal, and for price so that the dearest doesn't always win. */
export function scoreWine(
  model: MemberModel,
  wine: AdviceWine,
  pairingFit: number | null = null,
): number {
  return (
    model.predictRating(wine) -
    PRICE_HANDICAP * model.styleWeight * Math.max(0, calculatePriceOffset(wine)) +
    WEIGHTS.perFitPoint * (pairingFit ?? 0)
  );
}

export function gradePairingFit(pairingFit: number): Grade {
  if (pairingFit < MIN_PAIRING_FITS.medium) {
    return 'low';
  }
  return pairingFit >= MIN_PAIRING_FITS.high ? 'high' : 'medium';
}

function describeMealFit(pairingFit: number, foods: Food[]): string {
  const meal = foods.length === 1 ? foods[0].name : 'your meal';
  return `${PAIRING_PHRASES[gradePairingFit(pairingFit)]} ${meal}.`;
}

/** Orders `options` best first: suitable, suited only to the meal, the rest. Ties keep their order. */
export function rankWines<Option extends WineOption>(
  model: MemberModel,
  options: readonly Option[],
  { foods = [], budgetUsd = null }: RankingContext = {},
): RankedWine<Option>[] {
  const rankedWines = options.map(option => {
    const { wine } = option;
    const verdict = judgeWine(model, wine);
    const pairingFit =
      option.pairingFit ?? (foods.length > 0 ? calculateFoodFit(foods, wine) : null);
    const isOverBudget = budgetUsd !== null && getWinePrice(wine).usd > budgetUsd;
    const suitsMeal = pairingFit === null || pairingFit >= MIN_PAIRING_FITS.medium;
    const reason = [
      pairingFit !== null && describeMealFit(pairingFit, foods),
      hasKnownTaste(model) && verdict.reason,
      isOverBudget && 'It usually costs more than your budget.',
    ]
      .filter(Boolean)
      .join(' ');
    const score =
      scoreWine(model, wine, pairingFit) +
      GRADE_BONUSES[verdict.grade] +
      (isOverBudget ? WEIGHTS.overBudget : 0);
    const isSuitable = suitsMeal && verdict.grade !== 'low';
    return { option, verdict, pairingFit, suitsMeal, isSuitable, reason, score };
  });
  return orderBy(rankedWines, ['isSuitable', 'suitsMeal', 'score'], ['desc', 'desc', 'desc']);
}
