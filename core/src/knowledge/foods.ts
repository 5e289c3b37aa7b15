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

/** How a wine differs most from what a dish needs. */
export type FoodMismatch = 'sweet' | 'dry' | 'heavy' | 'light';

const NEUTRAL_FIT = 50;
/** Taste alone reaches this fit, so that a classic pairing ranks above an accidental one. */
const MAX_TASTE_FIT = 92;
const MAX_SWEETNESS_DEVIATION = 1;
const SWEET_TYPES: WineType[] = ['dessert', 'fortified'];

/** The points lost for each unit by which a wine is above or below the ideal taste. */
const EXCESS_PENALTIES: Taste = { sweetness: 20, acidity: 4, tannin: 12, body: 14 };
const SHORTFALL_PENALTIES: Taste = { sweetness: 20, acidity: 10, tannin: 9, body: 14 };
const AXIS_WEIGHTS = { sweetFoodBody: 0.3, maskedSweetness: 0.5 };
const PENALTY_PER_TYPE_RANK = 4;
const UNSUITABLE_TYPE_PENALTY = 25;
/** `Food.tolerance` divides only the penalty above this, so it makes more wines acceptable and none great. */
const TOLERANCE_THRESHOLD = 16;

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

/** A trace of sugar tastes like ripe fruit, and the acidity of a Riesling balances more. */
function hasMaskedSweetness({ type, sweetness, acidity }: PairedWine): boolean {
  const isTangyWhite = type === 'white' && acidity >= TASTE_THRESHOLDS.acidity.high;
  return sweetness < TASTE_THRESHOLDS.sweetness[isTangyWhite ? 'sweet' : 'offDry'];
}

/** With a sweet dish a wine's sugar counts and its body hardly does. */
function getAxisWeight(axis: TasteAxis, food: Food, wine: PairedWine): number {
  if (isSweet(food.taste)) {
    return axis === 'body' && isSweet(wine) ? AXIS_WEIGHTS.sweetFoodBody : 1;
  }
  return axis === 'sweetness' && wine.sweetness > food.taste.sweetness && hasMaskedSweetness(wine)
    ? AXIS_WEIGHTS.maskedSweetness
    : 1;
}

/** The points lost on `axis`: positive for an excess, negative for a shortfall. */
function calculateSignedPenalty(axis: TasteAxis, food: Food, wine: PairedWine): number {
  const difference = getAxisWeight(axis, food, wine) * (wine[axis] - food.taste[axis]);
  if (difference < 0) {
    return difference * SHORTFALL_PENALTIES[axis];
  }
  // A food that lists a sweet type, as cheese lists Port, accepts that type's sweetness.
  const isAccepted =
    axis === 'sweetness' && SWEET_TYPES.includes(wine.type) && food.types.includes(wine.type);
  return isAccepted ? 0 : difference * EXCESS_PENALTIES[axis];
}

function calculateTasteFit(food: Food, wine: PairedWine): number {
  const typeRank = food.types.indexOf(wine.type);
  const typePenalty = typeRank === -1 ? UNSUITABLE_TYPE_PENALTY : typeRank * PENALTY_PER_TYPE_RANK;
  const rawPenalty =
    typePenalty + sumBy(TASTE_AXES, axis => Math.abs(calculateSignedPenalty(axis, food, wine)));
  const penalty =
    Math.min(rawPenalty, TOLERANCE_THRESHOLD) +
    Math.max(0, rawPenalty - TOLERANCE_THRESHOLD) / food.tolerance;
  return (MAX_TASTE_FIT * Math.max(0, 100 - penalty)) / 100;
}

export function findFoodMismatch(foods: Food[], wine: PairedWine): FoodMismatch {
  const sumPenalties = (axis: TasteAxis) =>
    sumBy(foods, food => food.weight * calculateSignedPenalty(axis, food, wine));
  const sweetnessPenalty = sumPenalties('sweetness');
  const heavinessPenalty = sumPenalties('tannin') + sumPenalties('body');
  if (Math.abs(sweetnessPenalty) > Math.abs(heavinessPenalty)) {
    return sweetnessPenalty > 0 ? 'sweet' : 'dry';
  }
  return heavinessPenalty > 0 ? 'heavy' : 'light';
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
