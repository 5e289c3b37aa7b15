import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { type Taste, TASTE_AXES, type TasteAxis } from '../taste';
import type { WineType } from '../wine';
import { splitMeal } from './dishes';
import type { Food } from './findFoods';
import { getWineStyle, type StyledWine } from './resolveStyle';
import { getStyle, requireStyle, type WineStyle } from './styles';
import { TASTE_THRESHOLDS } from './tasteThresholds';

export { findFoods, type Food } from './findFoods';

/** A wine summary, or a type and taste with an optional style. */
export type PairedWine = Taste & (StyledWine | { type: WineType; styleId?: string | null });

const NEUTRAL_FIT = 50;
/** Taste alone reaches this fit, so that a classic pairing ranks above an accidental one. */
const MAX_TASTE_FIT = 92;
const MAX_SWEETNESS_DEVIATION = 1;
const SWEET_TYPES: WineType[] = ['dessert', 'fortified'];

/** The points lost for each unit by which a wine is above or below the ideal taste. */
const EXCESS_PENALTIES: Taste = { sweetness: 20, acidity: 4, tannin: 12, body: 14 };
const SHORTFALL_PENALTIES: Taste = { sweetness: 20, acidity: 10, tannin: 9, body: 14 };
const AXIS_WEIGHTS = { sweetFoodBody: 0.3, ripeRedSweetness: 0.5 };
const PENALTY_PER_TYPE_RANK = 4;
const UNSUITABLE_TYPE_PENALTY = 25;

/** The share of the distance from the taste fit to 100 that each kind of affinity closes. */
const AFFINITIES = { classicAndNamed: 0.75, classic: 0.6, namedDish: 0.5, relatedDish: 0.25 };

/** The main food of each dish in the style's pairings. */
const getPairedFoods = memoize((style: WineStyle): Food[] =>
  Object.values(style.pairings)
    .flatMap(text => splitMeal(text.split('. ')[0] ?? ''))
    .flatMap(dish => dish.foods.slice(0, 1)),
);

function isSweet({ sweetness }: Taste): boolean {
  return sweetness >= TASTE_THRESHOLDS.sweetness.mediumSweet;
}

/** True for a dessert, and for a dish such as blue cheese. */
export function needsSweetWine(foods: Food[]): boolean {
  return foods.every(food => isSweet(food.taste));
}

function calculateAffinity(food: Food, style: WineStyle): number {
  const pairedFoods = getPairedFoods(style);
  const isNamed = pairedFoods.includes(food);
  // Demi-Sec Champagne does not inherit the oysters of Champagne.
  const isClassic = style.path.some(
    styleId =>
      food.classicStyleIds.includes(styleId) &&
      isSweet(requireStyle(styleId).taste) === isSweet(style.taste),
  );
  if (isClassic) {
    return isNamed ? AFFINITIES.classicAndNamed : AFFINITIES.classic;
  }
  if (isNamed) {
    return AFFINITIES.namedDish;
  }
  return pairedFoods.some(({ reason }) => reason === food.reason) ? AFFINITIES.relatedDish : 0;
}

/** With a sweet dish a wine's sugar counts and its weight hardly does. A red's trace of sugar tastes ripe. */
function getAxisWeight(axis: TasteAxis, food: Food, wine: PairedWine): number {
  if (isSweet(food.taste)) {
    return axis === 'body' && isSweet(wine) ? AXIS_WEIGHTS.sweetFoodBody : 1;
  }
  const isDryRed = wine.type === 'red' && wine.sweetness < TASTE_THRESHOLDS.sweetness.offDry;
  return axis === 'sweetness' && isDryRed && wine.sweetness > food.taste.sweetness
    ? AXIS_WEIGHTS.ripeRedSweetness
    : 1;
}

function calculateTasteFit(food: Food, wine: PairedWine): number {
  const typeRank = food.types.indexOf(wine.type);
  const typePenalty = typeRank === -1 ? UNSUITABLE_TYPE_PENALTY : typeRank * PENALTY_PER_TYPE_RANK;
  // A food that lists a sweet type, as cheese lists Port, tolerates that type's sweetness.
  const toleratesSweetness = typeRank !== -1 && SWEET_TYPES.includes(wine.type);
  const excessPenalties = toleratesSweetness
    ? { ...EXCESS_PENALTIES, sweetness: 0 }
    : EXCESS_PENALTIES;
  const tastePenalty = sumBy(TASTE_AXES, axis => {
    const difference = getAxisWeight(axis, food, wine) * (wine[axis] - food.taste[axis]);
    return Math.abs(difference) * (difference > 0 ? excessPenalties : SHORTFALL_PENALTIES)[axis];
  });
  return (MAX_TASTE_FIT * Math.max(0, 100 - typePenalty - tastePenalty)) / 100;
}

/** Returns an integer of 0–100, or a neutral 50 when `foods` is empty. */
export function calculateFoodFit(foods: Food[], wine: PairedWine): number {
  if (foods.length === 0) {
    return NEUTRAL_FIT;
  }
  const style = 'name' in wine ? getWineStyle(wine) : getStyle(wine.styleId);
  // The pairings of a dry style do not hold for a sweet bottle of it, nor the reverse.
  const isTypical =
    style && Math.abs(style.taste.sweetness - wine.sweetness) <= MAX_SWEETNESS_DEVIATION;
  const weightedFit = sumBy(foods, food => {
    const tasteFit = calculateTasteFit(food, wine);
    const affinity = isTypical ? calculateAffinity(food, style) : 0;
    return food.weight * (tasteFit + affinity * (100 - tasteFit));
  });
  return Math.round(weightedFit / sumBy(foods, food => food.weight));
}

export function calculateStyleFoodFit(foods: Food[], { id, type, taste }: WineStyle): number {
  return calculateFoodFit(foods, { styleId: id, type, ...taste });
}
