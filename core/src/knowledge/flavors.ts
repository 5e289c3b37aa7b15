import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import type { WineType } from '../wine';
import type { WineIdentity } from './identifyWine';
import type { WineColor } from './inferWineType';

const MAX_FLAVOR_COUNT = 4;
/** A term with this many flavors describes the whole wine, as "Tawny" does. */
const COMPLETE_FLAVOR_COUNT = 3;
const OAK_FLAVORS = ['butter', 'vanilla', 'toast', 'cedar'];

const COLOR_FLAVORS: Record<WineColor, string[]> = {
  red: ['black cherry', 'plum', 'sweet spice'],
  white: ['lemon', 'green apple', 'pear'],
  rose: ['strawberry', 'raspberry', 'watermelon'],
};

/** These replace all but the first flavor of the grapes. */
const TYPE_FLAVORS: Partial<Record<WineType, string[]>> = {
  dessert: ['honey', 'candied fruit'],
  fortified: ['raisin', 'caramel'],
};

function listGrapeFlavors({ blend, color }: WineIdentity): string[] {
  const flavors = blend.flatMap(({ grape }) => (grape.color === color ? grape.flavors : []));
  return flavors.length > 0 ? flavors : COLOR_FLAVORS[color];
}

function listBaseFlavors(identity: WineIdentity, type: WineType): string[] {
  if (identity.regionStyle?.flavors.length) {
    return identity.regionStyle.flavors;
  }
  const grapeFlavors = listGrapeFlavors(identity);
  const typeFlavors = TYPE_FLAVORS[type];
  return uniq(typeFlavors ? [...grapeFlavors.slice(0, 1), ...typeFlavors] : grapeFlavors);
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
    listBaseFlavors(identity, styleType),
    termFlavors,
    isUnoaked ? OAK_FLAVORS : [],
  );
  return [...baseFlavors.slice(0, MAX_FLAVOR_COUNT - termFlavors.length), ...termFlavors];
}
