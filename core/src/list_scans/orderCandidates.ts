import orderBy from 'lodash/orderBy';
import { calculateTasteDistance } from '../advice/adviceWine';
import { hasUnwantedAlcohol, matchesAlcoholPreference } from '../advice/alcoholPreference';
import { getPriceLimitUsd } from '../advice/budget';
import type { MemberModel } from '../advice/memberModel';
import { getWinePrice } from '../advice/price';
import { MIN_PAIRING_FITS } from '../advice/rankWines';
import { TASTE_THRESHOLDS } from '../knowledge/tasteThresholds';
import { suitsTaste, type AssessedEntry, type EntryAdvice } from './assessEntries';
import {
  calculatePriceQuantile,
  passesListFilters,
  selectPrice,
  type ListFilters,
} from './filterEntries';
import { calculateUnitPrice, isPoured, type ListPrice } from './listPrice';
import { isClash } from './mealFit';

/** An entry that passes the filters and has a known style, with the serving to order. */
export interface OrderCandidate extends AssessedEntry {
  advice: EntryAdvice;
  price: ListPrice | null;
  /** It costs several times the reference price. */
  isPriceOutlier: boolean;
  /** The member gave this very wine a low rating. */
  isDisliked: boolean;
  /** In stars: what its price and style take off its rank. */
  penalty: number;
}

/** The reference price lies at this quantile of the list's prices, for each dollar of shop budget. */
const REFERENCE_QUANTILE = { perUsd: 0.01, max: 0.75 };
const MIN_OUTLIER_PRICE_RATIO = 4;

/** Every penalty is in stars. */
const PENALTIES = {
  perLogPriceAboveReference: 0.7,
  /** Breaks ties toward the cheaper wine, also within a budget. */
  perReferencePrice: 0.15,
  unknownPrice: 0.4,
  /** One wine for several dishes is best shared from a bottle. */
  pourForSeveralDishes: 0.2,
  /** Among wines that clash with the meal, the least clash is the nearest. */
  perClashingFitPoint: 0.06,
  /** Nearly every dry wine has a fit of 0 with a dessert, and the sweetest of them is the nearest. */
  perMissingSweetness: 4,
  /** The expected rating has a floor, so it does not tell the nearest of the wines outside the taste. */
  perTasteDistance: 0.2,
  perMissingPalateSweetness: 1,
  belowHighMealFit: 0.25,
  rootStyle: 0.3,
  styleWarning: 0.3,
  afterDinnerWine: 0.7,
  otherAlcoholPreference: 1,
};

/** Dessert and fortified wines are no table wines, unless the meal calls for one. */
export function isAfterDinnerWine({ wine, mealFit, isSweetMeal }: EntryAdvice): boolean {
  const isCalledFor = isSweetMeal || mealFit?.grade === 'high';
  return (wine.type === 'dessert' || wine.type === 'fortified') && !isCalledFor;
}

function calculateStylePenalty(advice: EntryAdvice, { alcoholPreference }: MemberModel): number {
  const { wine, style, verdict } = advice;
  return (
    (style.parentId === null ? PENALTIES.rootStyle : 0) +
    (style.warning && verdict?.grade !== 'high' ? PENALTIES.styleWarning : 0) +
    (isAfterDinnerWine(advice) ? PENALTIES.afterDinnerWine : 0) +
    (matchesAlcoholPreference(alcoholPreference, wine) ? 0 : PENALTIES.otherAlcoholPreference)
  );
}

/** The meal alone decides for a dessert, and among wines that clash with every dish. */
function losesOnTaste(advice: EntryAdvice): boolean {
  const { isSweetMeal, mealFit, dishFits } = advice;
  return !suitsTaste(advice) && !isSweetMeal && !(mealFit && dishFits.every(isClash));
}

function calculateDistancePenalty(advice: EntryAdvice, { palate }: MemberModel): number {
  if (!palate || !losesOnTaste(advice)) {
    return 0;
  }
  const missingSweetness = Math.max(0, palate.sweetness - advice.wine.sweetness);
  return (
    PENALTIES.perTasteDistance * calculateTasteDistance(palate, advice.wine) +
    PENALTIES.perMissingPalateSweetness * missingSweetness
  );
}

function calculatePricePenalty(priceRatio: number): number {
  return (
    PENALTIES.perReferencePrice * Math.min(1, priceRatio) +
    PENALTIES.perLogPriceAboveReference * Math.log(Math.max(1, priceRatio))
  );
}

/** What the member would readily pay here: the budget, or else a price low in this list's range. */
function calculateReferencePrice(
  assessedEntries: readonly AssessedEntry[],
  shopLimitUsd: number,
  { budget, isByTheGlass }: ListFilters,
): number | null {
  const quantile = Math.min(REFERENCE_QUANTILE.max, REFERENCE_QUANTILE.perUsd * shopLimitUsd);
  const entries = assessedEntries.map(({ entry }) => entry);
  return budget ?? calculatePriceQuantile(entries, quantile, isByTheGlass);
}

export function calculateOrderScore({ advice, penalty }: OrderCandidate): number {
  const { wine, rankScore, mealFit, isSweetMeal } = advice;
  const missingSweetness = isSweetMeal
    ? Math.max(0, TASTE_THRESHOLDS.sweetness.mediumSweet - wine.sweetness)
    : 0;
  const clash = mealFit ? Math.max(0, MIN_PAIRING_FITS.medium - mealFit.fit) : 0;
  const mealPenalty =
    (mealFit && mealFit.grade !== 'high' ? PENALTIES.belowHighMealFit : 0) +
    PENALTIES.perClashingFitPoint * clash +
    PENALTIES.perMissingSweetness * missingSweetness;
  return rankScore - penalty - mealPenalty;
}

/** Best first. Where no wine suits both, the meal outranks the taste, as it does for a sommelier. */
export function listOrderCandidates(
  assessedEntries: readonly AssessedEntry[],
  model: MemberModel,
  filters: ListFilters,
): OrderCandidate[] {
  const passingEntries = assessedEntries.filter(({ entry }) => passesListFilters(entry, filters));
  const shopLimitUsd = getPriceLimitUsd(model);
  const referencePrice = calculateReferencePrice(passingEntries, shopLimitUsd, filters);

  function assessPrice(price: ListPrice | null, { wine, dishFits }: EntryAdvice) {
    if (!price || !referencePrice) {
      const shopPriceRatio = getWinePrice(wine).usd / shopLimitUsd;
      return {
        isPriceOutlier: shopPriceRatio > MIN_OUTLIER_PRICE_RATIO,
        pricePenalty: PENALTIES.unknownPrice + calculatePricePenalty(shopPriceRatio),
      };
    }
    const { isByTheGlass } = filters;
    const cost = isByTheGlass ? price.amount : Math.max(price.amount, calculateUnitPrice(price));
    const isSharedPour = !isByTheGlass && isPoured(price) && dishFits.length > 1;
    return {
      isPriceOutlier: price.amount / referencePrice > MIN_OUTLIER_PRICE_RATIO,
      pricePenalty:
        calculatePricePenalty(cost / referencePrice) +
        (isSharedPour ? PENALTIES.pourForSeveralDishes : 0),
    };
  }

  const candidates = passingEntries.flatMap(({ advice, ...assessedEntry }): OrderCandidate[] => {
    if (!advice) {
      return [];
    }
    const price = selectPrice(assessedEntry.entry, filters);
    const { isPriceOutlier, pricePenalty } = assessPrice(price, advice);
    const penalty =
      pricePenalty + calculateStylePenalty(advice, model) + calculateDistancePenalty(advice, model);
    const isDisliked = !suitsTaste(advice) && model.findOpinion(advice.wine) !== undefined;
    return [{ ...assessedEntry, advice, price, isPriceOutlier, isDisliked, penalty }];
  });
  return orderBy(candidates, [
    ({ advice }) => hasUnwantedAlcohol(model.alcoholPreference, advice.wine),
    ({ advice }) => isAfterDinnerWine(advice) && advice.mealFit !== null,
    ({ isPriceOutlier }) => isPriceOutlier,
    ({ isDisliked }) => isDisliked,
    ({ advice }) => advice.dishFits.filter(isClash).length,
    ({ advice }) => advice.dishFits.filter(({ grade }) => grade === 'low').length,
    ({ advice }) => losesOnTaste(advice),
    candidate => -calculateOrderScore(candidate),
  ]);
}
