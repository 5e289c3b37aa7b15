import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import type { WineType } from '../wine';
import type { WineIdentity } from './identifyWine';
import type { WineColour } from './inferWineType';

const MAX_FLAVOUR_COUNT = 4;
/** A term with this many flavours describes the whole wine, as "Tawny" does. */
const COMPLETE_FLAVOUR_COUNT = 3;
const OAK_FLAVOURS = ['butter', 'vanilla', 'toast', 'cedar'];

const COLOUR_FLAVOURS: Record<WineColour, string[]> = {
  red: ['black cherry', 'plum', 'sweet spice'],
  white: ['lemon', 'green apple', 'pear'],
  rose: ['strawberry', 'raspberry', 'watermelon'],
};

/** These replace all but the first flavour of the grapes. */
const TYPE_FLAVOURS: Partial<Record<WineType, string[]>> = {
  dessert: ['honey', 'candied fruit'],
  fortified: ['raisin', 'caramel'],
};

function listGrapeFlavours({ blend, colour }: WineIdentity): string[] {
  const flavours = blend.flatMap(({ grape }) => (grape.colour === colour ? grape.flavours : []));
  return flavours.length > 0 ? flavours : COLOUR_FLAVOURS[colour];
}

function listBaseFlavours(identity: WineIdentity, type: WineType): string[] {
  if (identity.regionStyle?.flavours.length) {
    return identity.regionStyle.flavours;
  }
  const grapeFlavours = listGrapeFlavours(identity);
  const typeFlavours = TYPE_FLAVOURS[type];
  return uniq(typeFlavours ? [...grapeFlavours.slice(0, 1), ...typeFlavours] : grapeFlavours);
}

/** Returns up to four typical flavours: those of the region or grapes, then those of the winemaking. */
export function listFlavours(identity: WineIdentity): string[] {
  const { styleType, styleTerms } = identity;
  if (!styleType) {
    return [];
  }
  const termFlavours = uniq(styleTerms.flatMap(term => term.flavours ?? []));
  if (termFlavours.length >= COMPLETE_FLAVOUR_COUNT) {
    return termFlavours.slice(0, MAX_FLAVOUR_COUNT);
  }
  const isUnoaked = styleTerms.some(term => term.name === 'Unoaked');
  const baseFlavours = difference(
    listBaseFlavours(identity, styleType),
    termFlavours,
    isUnoaked ? OAK_FLAVOURS : [],
  );
  return [...baseFlavours.slice(0, MAX_FLAVOUR_COUNT - termFlavours.length), ...termFlavours];
}
