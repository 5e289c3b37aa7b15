import meanBy from 'lodash/meanBy';
import uniqBy from 'lodash/uniqBy';
import type { AdviceWine } from '../advice/adviceWine';
import type { Grade } from '../advice/evidence';
import { gradePairingFit } from '../advice/rankWines';
import { splitMeal, type Dish } from '../knowledge/dishes';
import { calculateFoodFit, findFoodMismatch, type FoodMismatch } from '../knowledge/foods';
import { getEntryWine } from './entryWine';
import type { ListEntry, ListScan } from './listScan';

export type ListContent = Pick<ListScan, 'meal' | 'entries'>;

export interface DishFit {
  dishName: string;
  /** From 0 to 100. */
  fit: number;
  grade: Grade;
  /** The cause of a low grade. Null for other grades, and for a fit from the model. */
  mismatch: FoodMismatch | null;
}

/** From this fit up, a wine with the low grade is still a workable compromise. */
const MIN_COMPROMISE_FIT = 38;

/** A phone's keyboard capitalizes the first word. Cuisines and initialisms ("BBQ") keep their capital. */
const AUTOMATIC_CAPITAL =
  /^(?!(Thai|French|Greek|Spanish|Irish|Turkish|Cajun|Korean|\w+(ian|ican|ccan|nese|mese))\b)[A-Z](?=[a-z])/;

/** The distinct dishes of `meal` that the wine knowledge recognizes, named as inside a sentence. */
export function listDishes(meal: string | null): Dish[] {
  const text = (meal ?? '').replace(AUTOMATIC_CAPITAL, letter => letter.toLowerCase());
  return uniqBy(splitMeal(text), dish => dish.name.toLowerCase());
}

export function createDishFit(dishName: string, fit: number): DishFit {
  return { dishName, fit, grade: gradePairingFit(fit), mismatch: null };
}

export function assessDishFit({ name, foods }: Dish, wine: AdviceWine): DishFit {
  const dishFit = createDishFit(name, calculateFoodFit(foods, wine));
  return dishFit.grade === 'low'
    ? { ...dishFit, mismatch: findFoodMismatch(foods, wine) }
    : dishFit;
}

export function isClash({ fit }: DishFit): boolean {
  return fit < MIN_COMPROMISE_FIT;
}

function estimatePairingFit(dishes: Dish[], wine: AdviceWine | null): number | null {
  return wine && dishes.length > 0
    ? Math.round(meanBy(dishes, dish => calculateFoodFit(dish.foods, wine)))
    : null;
}

/**
 * One fit with the whole meal for each entry. Scores must be comparable, so if any stored fit is
 * missing, all come from the wine knowledge. They are null if it does not recognize the meal.
 */
export function listPairingFits({ meal, entries }: ListContent): (number | null)[] {
  if (meal !== null && entries.every(entry => entry.pairingFit !== null || !getEntryWine(entry))) {
    return entries.map(entry => entry.pairingFit);
  }
  const dishes = listDishes(meal);
  return entries.map(entry => estimatePairingFit(dishes, getEntryWine(entry)));
}

export function clearPairingFit(entry: ListEntry): ListEntry {
  return { ...entry, pairingFit: null };
}
