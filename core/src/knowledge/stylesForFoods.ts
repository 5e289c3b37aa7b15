import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { calculateFoodFit, calculateStyleFoodFit, type Food } from './foods';
import { listStyles, type WineStyle } from './styles';

/** Added to the fit of the first classic style of the main food, and a point less to each later one. */
const FIRST_CLASSIC_BONUS = 12;
/** A style above this price loses a point for each `USD_PER_PENALTY_POINT`. */
const EVERYDAY_PRICE_USD = 30;
const USD_PER_PENALTY_POINT = 8;
const CANDIDATES_PER_SUGGESTION = 8;

function scoreSuggestion(foods: Food[], style: WineStyle): number {
  const classicStyleIds = foods[0]?.classicStyleIds ?? [];
  const rank = classicStyleIds.indexOf(style.id);
  const classicBonus = rank === -1 ? 0 : FIRST_CLASSIC_BONUS - rank;
  const pricePenalty =
    Math.max(0, style.typicalPriceUsd - EVERYDAY_PRICE_USD) / USD_PER_PENALTY_POINT;
  return calculateStyleFoodFit(foods, style) + classicBonus - pricePenalty;
}

/** Keeps the classics and the nearest tastes, so that only their pairings have to be parsed. */
function shortlistStyles(foods: Food[], styles: WineStyle[], count: number): WineStyle[] {
  const classics = styles.filter(({ id }) => foods.some(food => food.classicStyleIds.includes(id)));
  const byTasteFit = sortBy(
    styles,
    ({ type, taste }) => -calculateFoodFit(foods, { type, ...taste }),
  );
  return union(classics, byTasteFit.slice(0, count * CANDIDATES_PER_SUGGESTION));
}

function areStylesAlike(first: WineStyle, second: WineStyle): boolean {
  const hasSameGrape = first.grapes.length > 0 && first.grapes[0] === second.grapes[0];
  return (
    first.path.includes(second.id) ||
    second.path.includes(first.id) ||
    (first.type === second.type && hasSameGrape)
  );
}

/** Returns up to `count` distinct styles to look for, best first. Empty when `foods` is. */
export function suggestStyles(
  foods: Food[],
  count: number,
  isEligible: (style: WineStyle) => boolean = () => true,
): WineStyle[] {
  if (foods.length === 0) {
    return [];
  }
  const eligibleStyles = listStyles().filter(style => style.parentId !== null && isEligible(style));
  const candidates = shortlistStyles(foods, eligibleStyles, count);
  const suggestions: WineStyle[] = [];
  for (const style of sortBy(candidates, candidate => -scoreSuggestion(foods, candidate))) {
    if (suggestions.length < count && !suggestions.some(other => areStylesAlike(style, other))) {
      suggestions.push(style);
    }
  }
  return suggestions;
}
