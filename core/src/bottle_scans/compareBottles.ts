import { hasKnownTaste, type MemberModel } from '../advice/memberModel';
import { getPriceBandIndex, getWinePrice } from '../advice/price';
import { rankWines, type RankedWine } from '../advice/rankWines';
import type { Food } from '../knowledge/foods';
import { formatWineTitle, type WineSummary } from '../wine';

export const MAX_COMPARED_BOTTLES = 5;

/** The smallest differences that are worth naming. */
const MIN_PAIRING_FIT_LEAD = 6;
const MIN_EXPECTED_RATING_LEAD = 0.15;

interface Bottle {
  wine: WineSummary;
}

export interface BottleComparison<Option> {
  /** If it is not suitable, no bottle is, and this is only the nearest. */
  winner: RankedWine<Option>;
  /** Why the winner is ahead of the runner-up. */
  advantage: string;
  /** Best first. */
  others: RankedWine<Option>[];
}

function getPriceBand({ option }: RankedWine<Bottle>): number {
  return getPriceBandIndex(getWinePrice(option.wine).usd);
}

function describeAdvantage(
  model: MemberModel,
  winner: RankedWine<Bottle>,
  runnerUp: RankedWine<Bottle>,
): string {
  const runnerUpTitle = formatWineTitle(runnerUp.option.wine);
  const pairingLead = (winner.pairingFit ?? 0) - (runnerUp.pairingFit ?? 0);
  const ratingLead = winner.verdict.expectedRating - runnerUp.verdict.expectedRating;
  const hasBetterGrade = winner.verdict.grade === 'high' || runnerUp.verdict.grade === 'low';
  const suitsTasteBetter =
    hasKnownTaste(model) &&
    (winner.verdict.grade === runnerUp.verdict.grade
      ? ratingLead >= MIN_EXPECTED_RATING_LEAD
      : hasBetterGrade);
  if (pairingLead >= MIN_PAIRING_FIT_LEAD) {
    const subject = suitsTasteBetter ? 'both the meal and your taste' : 'the meal';
    return `It suits ${subject} better than ${runnerUpTitle}.`;
  }
  if (suitsTasteBetter) {
    return `You’re likely to enjoy it more than ${runnerUpTitle}.`;
  }
  return getPriceBand(winner) < getPriceBand(runnerUp)
    ? `It usually costs less than ${runnerUpTitle}.`
    : `It’s a close call with ${runnerUpTitle}, so let the shelf price decide.`;
}

/** Null with fewer than two bottles, or with neither a taste nor a meal to choose by. */
export function compareBottles<Option extends Bottle>(
  model: MemberModel,
  bottles: readonly Option[],
  foods: Food[],
): BottleComparison<Option> | null {
  if (bottles.length < 2 || (!hasKnownTaste(model) && foods.length === 0)) {
    return null;
  }
  const [winner, ...others] = rankWines(model, bottles, { foods, budgetUsd: model.budgetUsd });
  return { winner, others, advantage: describeAdvantage(model, winner, others[0]) };
}
