import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { CellarItem } from '../cellar/cellarItems';
import { isWineUnavailable } from '../cellar/wineLookup';
import { calculateFoodFit, calculateStyleFoodFit, type Food } from '../knowledge/foods';
import { getWineStyle, getWineStyleId } from '../knowledge/resolveStyle';
import type { WineStyle } from '../knowledge/styles';
import { suggestStyles } from '../knowledge/stylesForFoods';
import type { WineSummary } from '../wine';
import { matchesAlcoholPreference } from './alcoholPreference';
import { getPriceLimitUsd, getStylePriceLimitUsd } from './budget';
import { isDisliked, listAffordableWines } from './candidates';
import { GRADES } from './evidence';
import { judgeWine } from './judgeWine';
import type { MemberModel } from './memberModel';
import { MIN_PAIRING_FITS, rankWines, scoreWine, type RankedWine } from './rankWines';
import { getTypicalWine } from './styleJourney';
import { sortByScore } from './wineLists';

const CANDIDATE_STYLE_COUNT = 10;
const STYLE_COUNT = 3;
const BOTTLE_COUNT = 5;
const CELLAR_BOTTLE_COUNT = 3;

/** Styles that suit `foods` and the budget: the classic partners first, each group by its verdict. */
function rankDinnerStyles(model: MemberModel, foods: Food[]): WineStyle[] {
  const priceLimit = getPriceLimitUsd(model);
  const stylePriceLimit = getStylePriceLimitUsd(model);
  // There is one alcohol-free style for each type, so the type alone decides.
  const suitsFoods = (style: WineStyle) =>
    model.alcoholPreference === 'alcoholFree'
      ? foods.some(food => food.types.includes(style.type))
      : calculateStyleFoodFit(foods, style) >= MIN_PAIRING_FITS.medium;
  const isEligible = (style: WineStyle) =>
    style.typicalPriceUsd <= stylePriceLimit &&
    matchesAlcoholPreference(model.alcoholPreference, getTypicalWine(style)) &&
    suitsFoods(style) &&
    !isDisliked(model, getTypicalWine(style));
  const classicStyleIds = foods.flatMap(food => food.classicStyleIds);
  return sortBy(
    suggestStyles(foods, CANDIDATE_STYLE_COUNT, isEligible),
    style => !classicStyleIds.includes(style.id),
    style => style.typicalPriceUsd > priceLimit,
    style => GRADES.indexOf(judgeWine(model, getTypicalWine(style)).grade),
  );
}

export function selectDinnerStyles(model: MemberModel, foods: Food[]): WineStyle[] {
  return rankDinnerStyles(model, foods).slice(0, STYLE_COUNT);
}

/** The best bottle within the budget for each of the styles that suit `foods`. */
export function selectDinnerWines(
  model: MemberModel,
  foods: Food[],
  buyableWines: readonly WineSummary[],
): WineSummary[] {
  const styleGroups = Object.values(
    groupBy(listAffordableWines(model, buyableWines), getWineStyleId),
  );
  const bestWines: WineSummary[] = [];
  for (const style of rankDinnerStyles(model, foods)) {
    const wines = styleGroups.filter(([wine]) => getWineStyle(wine).path.includes(style.id)).flat();
    const bestWine = sortByScore(wines, wine =>
      scoreWine(model, wine, calculateFoodFit(foods, wine)),
    ).find(wine => !isDisliked(model, wine));
    if (bestWine) {
      bestWines.push(bestWine);
    }
    if (bestWines.length === BOTTLE_COUNT) {
      break;
    }
  }
  return bestWines;
}

/** The cellar's bottles that suit `foods` and the member, and are not being held for later. */
export function selectDinnerBottles(
  model: MemberModel,
  foods: Food[],
  cellarItems: readonly CellarItem[],
): RankedWine<CellarItem>[] {
  const readyItems = uniqBy(
    cellarItems.filter(item => item.window.status !== 'hold' && !isWineUnavailable(item.wine)),
    item => item.wine.id,
  );
  return rankWines(model, readyItems, { foods })
    .filter(({ isSuitable }) => isSuitable)
    .slice(0, CELLAR_BOTTLE_COUNT);
}
