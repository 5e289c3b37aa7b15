import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import { isAlcoholFree } from '../advice/alcoholPreference';
import { getStyleNoun, isSweetWine } from '../advice/wineTraits';
import type { FoodMismatch } from '../knowledge/foods';
import { containsPhrase } from '../text';
import { describeLargestGap } from '../verdict';
import { WINE_TYPE_LABELS, type WineType } from '../wine';
import { isSuitable, suitsMeal, suitsTaste, type EntryAdvice } from './assessEntries';
import { describeEntryTaste, writeEntryReason } from './describeEntry';
import {
  calculateUnitPrice,
  formatListAmount,
  getVolumeMl,
  describeServing,
  type ListPrice,
} from './listPrice';
import { isAfterDinnerWine, type OrderCandidate } from './orderCandidates';

const PRICE_RATIOS = { maxCheaper: 0.85, minCostlier: 1.4 };
const MIN_NOTICEABLE_FIT_GAP = 8;
const TYPES_BY_MISMATCH: Partial<Record<FoodMismatch, WineType>> = { light: 'red', heavy: 'white' };

function findPriceLabel({ price }: OrderCandidate, winner: OrderCandidate): string | null {
  if (!price || !winner.price) {
    return null;
  }
  const priceRatio = calculateUnitPrice(price) / calculateUnitPrice(winner.price);
  if (price.amount < winner.price.amount) {
    return priceRatio <= PRICE_RATIOS.maxCheaper ? 'For less' : null;
  }
  return priceRatio >= PRICE_RATIOS.minCostlier ? 'For a treat' : null;
}

/** Names a dish of several that `advice` suits and `winnerAdvice` does not. */
function findDishLabel({ dishFits }: EntryAdvice, winnerAdvice: EntryAdvice): string | null {
  const dishFit = dishFits.find(
    ({ grade }, dishIndex) => grade !== 'low' && winnerAdvice.dishFits[dishIndex].grade === 'low',
  );
  return dishFit && dishFits.length > 1 ? `Better with ${dishFit.dishName}` : null;
}

/** For an unsuitable runner-up that is in no way better than the winner. */
function listFallbackLabels(advice: EntryAdvice, winnerAdvice: EntryAdvice): string[] {
  if (!isSuitable(winnerAdvice)) {
    return ['Next nearest', 'Also near'];
  }
  return compact([
    advice.mealFit && suitsMeal(advice) && 'Also suits the food',
    advice.verdict && suitsTaste(advice) && 'Better without the food',
    'A long shot',
    'Another long shot',
  ]);
}

/** What sets `runnerUp` apart from `winner`, most useful first. There are at least two labels. */
export function listRunnerUpLabels(runnerUp: OrderCandidate, winner: OrderCandidate): string[] {
  const { advice } = runnerUp;
  const { wine, verdict, mealFit } = advice;
  const winnerWine = winner.advice.wine;
  const fitGap = (mealFit?.fit ?? 0) - (winner.advice.mealFit?.fit ?? 0);
  const isNearerTaste = verdict?.grade === 'high' && winner.advice.verdict?.grade !== 'high';
  const isNearerMeal = suitsMeal(advice) && fitGap >= MIN_NOTICEABLE_FIT_GAP;
  const labels = isSuitable(advice)
    ? [
        findPriceLabel(runnerUp, winner),
        wine.type !== winnerWine.type && `${WINE_TYPE_LABELS[wine.type]} wine instead`,
        isNearerTaste && 'More your taste',
        isNearerMeal && 'Better with the food',
        advice.style !== winner.advice.style && 'Another style',
        'Also good',
        'One more option',
      ]
    : [
        isNearerMeal && 'If the food comes first',
        findDishLabel(advice, winner.advice),
        isNearerTaste && 'If your taste comes first',
        ...listFallbackLabels(advice, winner.advice),
      ];
  return compact([
    runnerUp.isPriceOutlier && !winner.isPriceOutlier && 'A big splurge',
    mealFit && isAfterDinnerWine(advice) && isSweetWine(wine) && 'For after the meal',
    ...labels,
  ]);
}

/** Omits a difference in taste that `reason` already names. */
function compareTaste(runnerUp: OrderCandidate, winner: OrderCandidate, reason: string) {
  const gap = describeLargestGap(winner.advice.wine, runnerUp.advice.wine);
  const comparative = gap?.replace(/^(a little|much) /, '');
  const { style } = winner.advice;
  const winnerNoun = `${style === runnerUp.advice.style ? 'other ' : ''}${getStyleNoun(style)}`;
  return gap && comparative && !containsPhrase(reason, comparative)
    ? `${upperFirst(gap)} than the ${winnerNoun}.`
    : null;
}

/** Null unless both prices buy the same volume. */
function comparePrice({ price }: OrderCandidate, winner: OrderCandidate, currency: string | null) {
  if (!price || !winner.price || getVolumeMl(price) !== getVolumeMl(winner.price)) {
    return null;
  }
  const difference = price.amount - winner.price.amount;
  const amount = formatListAmount(Math.abs(difference), currency);
  return difference === 0 ? null : `Costs ${amount} ${difference > 0 ? 'more' : 'less'}.`;
}

type ExplainedChoice = OrderCandidate & { reason: string };

/** The most personal statement about an entry that none of `earlierChoices` has made. */
function writeDistinctReason(
  { entry, advice }: OrderCandidate,
  earlierChoices: ExplainedChoice[],
): string {
  const { style, verdict } = advice;
  const isUnused = (text: string) => earlierChoices.every(({ reason }) => !reason.includes(text));
  const fullReason = writeEntryReason(entry, advice);
  if (isUnused(verdict?.reason ?? fullReason)) {
    return fullReason;
  }
  const firstSentence = style.description.replace(/\. .*/, '.');
  return (
    [describeEntryTaste(entry, advice), firstSentence].find(isUnused) ??
    `Another ${getStyleNoun(style)}.`
  );
}

/** `earlierChoices` starts with the winner. */
export function writeRunnerUpReason(
  runnerUp: OrderCandidate,
  earlierChoices: ExplainedChoice[],
  currency: string | null,
): string {
  const [winner] = earlierChoices;
  const reason = writeDistinctReason(runnerUp, earlierChoices);
  return compact([
    reason,
    compareTaste(runnerUp, winner, reason),
    comparePrice(runnerUp, winner, currency),
  ]).join(' ');
}

/** Advises asking for the type that the meal needs, if `candidates` have none of it. */
function suggestMissingType(candidates: OrderCandidate[]): string | null {
  const { isSweetMeal, mealFit } = candidates[0].advice;
  const type = isSweetMeal ? 'dessert' : mealFit?.mismatch && TYPES_BY_MISMATCH[mealFit.mismatch];
  if (!type || candidates.some(({ advice }) => advice.wine.type === type)) {
    return null;
  }
  return `Ask if they have a ${type === 'dessert' ? 'dessert wine' : type}.`;
}

/** Says why the first of `candidates` is only the nearest wine. Null if it is suitable. */
export function writeOrderCaveat(candidates: OrderCandidate[], isFiltered: boolean): string | null {
  const [{ advice }] = candidates;
  if (isSuitable(advice)) {
    return null;
  }
  const hasSuitableOutlier = candidates.some(
    candidate => candidate.isPriceOutlier && isSuitable(candidate.advice),
  );
  const scope = compact([
    isAlcoholFree(advice.wine) && 'without alcohol',
    isFiltered ? 'within your filters' : 'here',
  ]).join(' ');
  const subject = `${advice.dishFits.length > 1 ? 'No one wine' : 'Nothing'} ${hasSuitableOutlier ? 'at an everyday price' : scope}`;
  const { dishFits } = advice;
  if (dishFits.length === 0) {
    return `${subject} is quite your style.`;
  }
  const meal = dishFits.length === 1 ? dishFits[0].dishName : 'every dish';
  if (suitsMeal(advice)) {
    return `${subject} suits both your taste and ${meal}.`;
  }
  // A filter may hide the very type that the suggestion would name.
  const suggestion = isFiltered ? null : suggestMissingType(candidates);
  return compact([`${subject} suits ${meal}.`, suggestion]).join(' ');
}

/** "2 glasses: $35 in total". */
export function describeTotal(prices: ListPrice[], currency: string | null): string {
  const noun = prices.every(({ serving }) => serving === 'glass') ? 'glasses' : 'wines';
  return `${prices.length} ${noun}: ${formatListAmount(sumBy(prices, 'amount'), currency)} in total`;
}

/** What one wine costs for every dish of the meal. Null for a single dish. */
export function describeSharedTotal(
  { advice, price }: OrderCandidate,
  currency: string | null,
): string | null {
  if (!price || advice.dishFits.length < 2) {
    return null;
  }
  return price.serving === 'glass'
    ? describeTotal(
        advice.dishFits.map(() => price),
        currency,
      )
    : `One ${describeServing(price)} to share: ${formatListAmount(price.amount, currency)} in total`;
}
