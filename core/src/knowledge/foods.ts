import meanBy from 'lodash/meanBy';
import { calculateMatchScore, type Taste } from '../taste';
import { tokenizeText } from '../text';
import type { WineType } from '../wine';
import { parseTasteCell } from './tables/rows';

export interface Food {
  /** The dish as the table spells it, such as "steak". */
  name: string;
  /** The types that suit it, best first. */
  types: WineType[];
  /** The ideal taste of a wine of the first type. */
  taste: Taste;
  /** One plain sentence. */
  reason: string;
}

// prettier-ignore
const FOODS: Food[] = [
  { name: 'steak', types: ['red'], taste: parseTasteCell([1.1, 3.3, 4.2, 4.5]), reason: 'Rich red meat makes a bold, firm red taste smooth.' },
  { name: 'fish', types: ['white', 'sparkling'], taste: parseTasteCell([1.1, 4.1, 1, 2.3]), reason: 'A crisp white lifts fish like a squeeze of lemon.' },
];

export function findFoods(text: string): Food[] {
  const tokens = tokenizeText(text);
  return FOODS.filter(food => tokens.includes(food.name));
}

/** Returns an integer of 0–100, or a neutral 50 when `foods` is empty. */
export function calculateFoodFit(foods: Food[], wine: { type: WineType } & Taste): number {
  const getFit = (food: Food) =>
    calculateMatchScore(food.taste, wine) * (food.types.includes(wine.type) ? 1 : 0.4);
  return foods.length === 0 ? 50 : Math.round(meanBy(foods, getFit));
}
