import once from 'lodash/once';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { type Taste, TASTE_AXES } from '../taste';
import { tokenizeText } from '../text';
import type { WineType } from '../wine';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { FOOD_ROWS } from './tables/foodGroups';
import { parseListCell, parseTasteCell } from './tables/rows';

export interface Food {
  /** The dish as the table spells it, such as "steak". */
  name: string;
  /** The types that suit it, best first. */
  types: WineType[];
  /** The ideal taste of the wine. */
  taste: Taste;
  /** Its influence among the foods of one meal: a sauce or spice outweighs the meat under it. */
  weight: number;
  /** One plain sentence. Foods of one group share it. */
  reason: string;
}

type PairedWine = { type: WineType } & Taste;

const NEUTRAL_FIT = 50;
const SWEET_TYPES: WineType[] = ['dessert', 'fortified'];
const NEGATION_TOKENS = new Set([
  'no',
  'not',
  'non',
  'without',
  'sans',
  'senza',
  'sin',
  'sem',
  'ohne',
]);

/** The points lost for each unit by which a wine is above or below the ideal taste. */
const EXCESS_PENALTIES: Taste = { sweetness: 20, acidity: 4, tannin: 12, body: 14 };
const SHORTFALL_PENALTIES: Taste = { sweetness: 20, acidity: 10, tannin: 9, body: 14 };
const PENALTY_PER_TYPE_RANK = 4;
const UNSUITABLE_TYPE_PENALTY = 25;

const getFoodIndex = once(() => {
  const foods = FOOD_ROWS.flatMap(([names, types, taste, weight, reason]) =>
    parseListCell(names).map((name): Food => ({
      name,
      types,
      taste: parseTasteCell(taste),
      weight,
      reason,
    })),
  );
  return createPhraseIndex(
    foods.flatMap(food =>
      ['', 's', 'es'].map(suffix => ({ food, tokens: tokenizeText(food.name + suffix) })),
    ),
  );
});

/** Returns one food of each group that `text` mentions and does not negate, highest weight first. */
export function findFoods(text: string): Food[] {
  const tokens = tokenizeText(text.replace(/&/g, ' and '));
  const foods = findPhrases(getFoodIndex(), tokens)
    .filter(({ startIndex }) => !NEGATION_TOKENS.has(tokens[startIndex - 1] ?? ''))
    .flatMap(({ entries }) => entries.map(entry => entry.food));
  return uniqBy(foods, food => food.reason).sort((first, second) => second.weight - first.weight);
}

function calculateSingleFit(food: Food, wine: PairedWine): number {
  const typeRank = food.types.indexOf(wine.type);
  const typePenalty = typeRank === -1 ? UNSUITABLE_TYPE_PENALTY : typeRank * PENALTY_PER_TYPE_RANK;
  // A food that lists a sweet type, as cheese lists Port, tolerates that type's sweetness.
  const toleratesSweetness = typeRank !== -1 && SWEET_TYPES.includes(wine.type);
  const excessPenalties = toleratesSweetness
    ? { ...EXCESS_PENALTIES, sweetness: 0 }
    : EXCESS_PENALTIES;
  const tastePenalty = sumBy(TASTE_AXES, axis => {
    const difference = wine[axis] - food.taste[axis];
    return Math.abs(difference) * (difference > 0 ? excessPenalties : SHORTFALL_PENALTIES)[axis];
  });
  return Math.max(0, 100 - typePenalty - tastePenalty);
}

/** Returns an integer of 0–100, or a neutral 50 when `foods` is empty. */
export function calculateFoodFit(foods: Food[], wine: PairedWine): number {
  if (foods.length === 0) {
    return NEUTRAL_FIT;
  }
  const weightedFit = sumBy(foods, food => food.weight * calculateSingleFit(food, wine));
  return Math.round(weightedFit / sumBy(foods, food => food.weight));
}
