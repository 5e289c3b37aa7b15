import chunk from 'lodash/chunk';
import { tokenizeText } from '../text';
import { ACCOMPANIMENTS, findFoodMentions, findFoods, type Food } from './findFoods';
import { FILLED_DISH_NAMES, FILLING_NAMES } from './tables/foodGroups';
import { parseListCell } from './tables/rows';

export interface Dish {
  /** As typed, without lead-in words: "sea bass" from "she’s having the sea bass". */
  name: string;
  /** Never empty. Highest weight first. */
  foods: Food[];
}

/** The group keeps each separator in the result of `split`. */
const SEPARATOR_PATTERN =
  /(\s*[,;+/\n]\s*(?:and\s+)?|\s*&\s*|\s+(?:and|or|plus|then|while|but|et|und|y|e)\s+)/i;
const CONJUNCTION_PATTERN = /^\s*(?:and|&|et|und|y|e)\s*$/i;
const LEAD_IN_PATTERN =
  /^(?:.*\b(?:having|have|has|eating|ordering|ordered|getting|cooking|making|wants?)\s+)?(?:(?:a|an|the|some|one|two)\s+)?/i;
const DINER_PATTERN = /\s+for\s+(?:me|him|her|them|us|you|one|two|my\s.*|the\s.*)$|[.!?]+$/i;
const GARNISH_PATTERN = /\b(?:with|avec|con|com|mit)\b/i;

const FILLINGS = new Set([...ACCOMPANIMENTS, ...parseListCell(FILLING_NAMES)]);
const FILLED_DISHES = new Set(parseListCell(FILLED_DISH_NAMES));

function hasOnlyFoodsOf(text: string, names: Set<string>): boolean {
  return findFoods(text).every(food => names.has(food.name));
}

/** True for a known dish such as "fish and chips". */
function isOnePhrase(left: string, right: string): boolean {
  const leftTokens = tokenizeText(left);
  return findFoodMentions([...leftTokens, 'and', ...tokenizeText(right)]).some(
    ({ startIndex, endIndex }) => startIndex < leftTokens.length && endIndex > leftTokens.length,
  );
}

/** True for "chicken" and "chorizo paella". */
function isFirstFilling(left: string, right: string): boolean {
  const laterTokens = tokenizeText(right).slice(1);
  return hasOnlyFoodsOf(left, FILLINGS) && laterTokens.some(token => FILLED_DISHES.has(token));
}

function continuesDish(left: string, separator: string, right: string): boolean {
  // "Steak and a salad" is two orders, unlike "steak and salad".
  if (right.replace(LEAD_IN_PATTERN, '') !== right) {
    return false;
  }
  if (!CONJUNCTION_PATTERN.test(separator)) {
    return GARNISH_PATTERN.test(left) && hasOnlyFoodsOf(right, ACCOMPANIMENTS);
  }
  const isSeasoning = tokenizeText(left).length === 1 && findFoods(left).length === 0;
  return (
    isSeasoning ||
    hasOnlyFoodsOf(right, ACCOMPANIMENTS) ||
    isOnePhrase(left, right) ||
    isFirstFilling(left, right)
  );
}

function parseDish(text: string): Dish {
  const name = text.replace(LEAD_IN_PATTERN, '').replace(DINER_PATTERN, '');
  return { name: findFoods(name).length > 0 ? name : text, foods: findFoods(text) };
}

/**
 * Splits a meal into separate dishes: two for "steak and sea bass", one for "fish and chips".
 * A part with no recognized food is omitted.
 */
export function splitMeal(text: string): Dish[] {
  const [firstPart = '', ...rest] = text.trim().split(SEPARATOR_PATTERN);
  const dishTexts: string[] = [];
  let currentText = firstPart;
  for (const [separator = '', part = ''] of chunk(rest, 2)) {
    if (continuesDish(currentText, separator, part)) {
      currentText += separator + part;
    } else {
      dishTexts.push(currentText);
      currentText = part;
    }
  }
  return [...dishTexts, currentText].map(parseDish).filter(dish => dish.foods.length > 0);
}
