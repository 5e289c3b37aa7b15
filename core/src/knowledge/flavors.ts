import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import type { WineIdentity } from './identifyWine';
import type { WineColor } from './inferWineType';
import { TASTE_THRESHOLDS } from './tasteThresholds';

const MAX_FLAVOR_COUNT = 4;
/** A term with this many flavors describes the whole wine, as "Tawny" does. */
const COMPLETE_FLAVOR_COUNT = 3;
const OAK_FLAVORS = ['butter', 'vanilla', 'toast', 'cedar'];

const COLOR_FLAVORS: Record<WineColor, string[]> = {
  red: ['black cherry', 'plum', 'sweet spice'],
  white: ['lemon', 'green apple', 'pear'],
  rose: ['strawberry', 'raspberry', 'watermelon'],
};

/** Sugar turns fresh fruit into these. They follow the first flavor of the grapes, if any. */
const SWEET_FLAVORS: Record<WineColor, string[]> = {
  red: ['blackberry jam', 'raisin', 'chocolate'],
  white: ['apricot', 'honey', 'candied fruit'],
  rose: ['strawberry', 'raspberry', 'candied fruit'],
};

function isSweetWine({ styleType, color, sweetnessTerm }: WineIdentity): boolean {
  const labelSweetness = sweetnessTerm?.stillSweetness ?? 1;
  return (
    styleType === 'dessert' ||
    styleType === 'fortified' ||
    (color !== 'red' && labelSweetness >= TASTE_THRESHOLDS.sweetness.mediumSweet)
  );
}

function listBaseFlavors(identity: WineIdentity): string[] {
  const { styleType, regionStyle, blend, color } = identity;
  // A region's white style has the flavors of its dry wine.
  if (regionStyle?.flavors.length && !(styleType === 'white' && isSweetWine(identity))) {
    return regionStyle.flavors;
  }
  const grapeFlavors = uniq(
    blend.flatMap(({ grape }) => (grape.color === color ? grape.flavors : [])),
  );
  if (isSweetWine(identity)) {
    return uniq([...grapeFlavors.slice(0, 1), ...SWEET_FLAVORS[color]]).slice(
      0,
      COMPLETE_FLAVOR_COUNT,
    );
  }
  return grapeFlavors.length > 0 ? grapeFlavors : COLOR_FLAVORS[color];
}

/** Returns up to four typical flavors: those of the region or grapes, then those of the winemaking. */
export function listFlavors(identity: WineIdentity): string[] {
  const { styleType, styleTerms } = identity;
  if (!styleType) {
    return [];
  }
  const termFlavors = uniq(styleTerms.flatMap(term => term.flavors ?? []));
  if (termFlavors.length >= COMPLETE_FLAVOR_COUNT) {
    return termFlavors.slice(0, MAX_FLAVOR_COUNT);
  }
  const isUnoaked = styleTerms.some(term => term.name === 'Unoaked');
  const baseFlavors = difference(
    listBaseFlavors(identity),
    termFlavors,
    isUnoaked ? OAK_FLAVORS : [],
  );
  return [...baseFlavors.slice(0, MAX_FLAVOR_COUNT - termFlavors.length), ...termFlavors];
}
