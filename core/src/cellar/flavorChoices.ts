import union from 'lodash/union';
import { getWineStyle, type StyledWine } from '../knowledge/resolveStyle';
import type { WineType } from '../wine';

const SUGGESTED_FLAVOR_COUNT = 9;

/** Flavors that a beginner can recognize, to follow those of the style. */
const EVERYDAY_FLAVORS: Record<WineType, string[]> = {
  red: [
    'cherry',
    'blackberry',
    'plum',
    'vanilla',
    'pepper',
    'chocolate',
    'earth',
    'smoke',
    'herbs',
  ],
  white: ['lemon', 'apple', 'peach', 'pineapple', 'flowers', 'grass', 'honey', 'butter', 'vanilla'],
  rose: ['strawberry', 'raspberry', 'melon', 'peach', 'grapefruit', 'flowers', 'herbs', 'candy'],
  sparkling: [
    'apple',
    'lemon',
    'pear',
    'peach',
    'strawberry',
    'toast',
    'almond',
    'flowers',
    'honey',
  ],
  dessert: ['honey', 'apricot', 'peach', 'orange', 'raisin', 'caramel', 'flowers', 'spice'],
  fortified: [
    'raisin',
    'caramel',
    'nuts',
    'fig',
    'chocolate',
    'blackberry',
    'orange',
    'spice',
    'salt',
  ],
};

/** The flavor chips of a tasting: the style's own flavors first. */
export function suggestFlavors(wine: StyledWine): string[] {
  const styleFlavors = getWineStyle(wine).flavors;
  // "Cherry" would repeat "black cherry".
  const otherFlavors = EVERYDAY_FLAVORS[wine.type].filter(
    flavor => !styleFlavors.some(styleFlavor => styleFlavor.split(' ').includes(flavor)),
  );
  return union(styleFlavors, otherFlavors).slice(0, SUGGESTED_FLAVOR_COUNT);
}
