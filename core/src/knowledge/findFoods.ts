import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import type { Taste } from '../taste';
import { tokenizeText } from '../text';
import type { WineType } from '../wine';
import { startsWithWineTerm } from './findWineTerms';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { ACCOMPANIMENT_NAMES, FOOD_ROWS } from './tables/foodGroups';
import { parseListCell, parseTasteCell } from './tables/rows';
import { TASTE_THRESHOLDS } from './tasteThresholds';

export interface Food {
  /** The dish as the table spells it, such as "steak". */
  name: string;
  /** The types that suit it, best first. */
  types: WineType[];
  /** The ideal taste of the wine. */
  taste: Taste;
  /** Its influence among the foods of one meal: a sauce or spice outweighs the meat under it. */
  weight: number;
  /** How wide a range of wines is acceptable: 1 for oysters, over 2 for roast chicken. */
  tolerance: number;
  /** One plain sentence. Foods of one group share it. */
  reason: string;
  /** The styles that a sommelier would name first, best first. Each includes its descendants. */
  classicStyleIds: string[];
}

export interface FoodMention {
  food: Food;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** A food of a lower weight is a side, such as a salad. */
const MIN_DISH_WEIGHT = 1;
const NEGATION_TOKENS = new Set(parseListCell('no|not|non|without|sans|senza|sin|sem|ohne'));
/** These name a wine's origin, not a cuisine, when a wine follows: "an Italian red". */
const NATIONALITY_NAMES = new Set(
  parseListCell(
    'italian|spanish|greek|portuguese|lebanese|turkish|mexican|chinese|japanese|moroccan',
  ),
);
const WINE_NOUNS = new Set(['wine', 'wines', 'bottle', 'bottles', 'grape', 'grapes']);
const CHILI_NAMES = new Set(['chili', 'chilli']);

export const ACCOMPANIMENTS = new Set(ACCOMPANIMENT_NAMES.flatMap(cell => parseListCell(cell)));

const getFoodIndex = once(() =>
  createPhraseIndex(
    FOOD_ROWS.flatMap(([names, types, tasteCell, weight, tolerance, reason, styleIds]) => {
      const taste = parseTasteCell(tasteCell);
      const classicStyleIds = parseListCell(styleIds);
      return parseListCell(names).flatMap(name => {
        const food: Food = { name, types, taste, weight, tolerance, reason, classicStyleIds };
        const phrase = tokenizeText(name).join(' ');
        return ['', 's', 'es'].map(suffix => ({ food, tokens: (phrase + suffix).split(' ') }));
      });
    }),
  ),
);

function isWineOrigin({ food, endIndex }: FoodMention, tokens: string[]): boolean {
  return (
    NATIONALITY_NAMES.has(food.name) &&
    (WINE_NOUNS.has(tokens[endIndex] ?? '') || startsWithWineTerm(tokens.slice(endIndex)))
  );
}

function findFoodPhrases(tokens: string[]): FoodMention[] {
  return findPhrases(getFoodIndex(), tokens).flatMap(({ entries, startIndex, endIndex }) =>
    entries.slice(0, 1).map(({ food }) => ({ food, startIndex, endIndex })),
  );
}

/** True in "chili prawns" and "pasta with chili", false in "turkey chili" and "chili with beans". */
function isChiliSeasoning(mention: FoodMention, mentions: FoodMention[]): boolean {
  const isSeasonedFood = (other: FoodMention) =>
    other.endIndex < mention.startIndex ||
    other.startIndex === mention.endIndex ||
    (other.startIndex > mention.endIndex && !ACCOMPANIMENTS.has(other.food.name));
  return CHILI_NAMES.has(mention.food.name) && mentions.some(isSeasonedFood);
}

/** Returns the foods that normalized `tokens` mention and do not negate, in text order. */
export function findFoodMentions(tokens: string[]): FoodMention[] {
  const mentions = findFoodPhrases(tokens).filter(
    mention =>
      !NEGATION_TOKENS.has(tokens[mention.startIndex - 1] ?? '') && !isWineOrigin(mention, tokens),
  );
  return mentions.map(mention =>
    isChiliSeasoning(mention, mentions)
      ? { ...mention, food: findFoodPhrases(['chili', 'pepper'])[0].food }
      : mention,
  );
}

function isSweetFood(food: Food): boolean {
  return food.taste.sweetness >= TASTE_THRESHOLDS.sweetness.sweet;
}

/** Returns one food of each group that `text` mentions and does not negate, highest weight first. */
export function findFoods(text: string): Food[] {
  const foods = findFoodMentions(tokenizeText(text.replace(/&/g, ' and '))).map(({ food }) => food);
  // Beside a savory dish, a sweet food is a garnish or a later course: "duck with berries".
  const hasSavoryDish = foods.some(food => !isSweetFood(food) && food.weight >= MIN_DISH_WEIGHT);
  const mainFoods = hasSavoryDish ? foods.filter(food => !isSweetFood(food)) : foods;
  return uniqBy(mainFoods, food => food.reason).sort(
    (first, second) => second.weight - first.weight,
  );
}
