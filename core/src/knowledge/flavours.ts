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

const TYPE_FLAVOURS: Partial<Record<WineType, string[]>> = {
  dessert: ['honey'],
  fortified: ['raisin', 'caramel'],
};

function listGrapeFlavours({ blend, colour }: WineIdentity): string[] {
  const [mainPart, ...otherParts] = blend.filter(part => part.grape.colour === colour);
  return mainPart
    ? [...mainPart.grape.flavours, ...otherParts.flatMap(part => part.grape.flavours)]
    : COLOUR_FLAVOURS[colour];
}

/** Returns up to four typical flavours: those of the region or grapes, then those of the winemaking. */
export function listFlavours(identity: WineIdentity): string[] {
  const { styleType, styleTerms, regionStyle } = identity;
  if (!styleType) {
    return [];
  }
  const termFlavours = uniq(styleTerms.flatMap(term => term.flavours ?? []));
  if (termFlavours.length >= COMPLETE_FLAVOUR_COUNT) {
    return termFlavours.slice(0, MAX_FLAVOUR_COUNT);
  }
  const regionFlavours = regionStyle?.flavours ?? [];
  const hasRegionFlavours = regionFlavours.length > 0;
  const addedFlavours = hasRegionFlavours
    ? termFlavours
    : uniq([...termFlavours, ...(TYPE_FLAVOURS[styleType] ?? [])]);
  const isUnoaked = styleTerms.some(term => term.name === 'Unoaked');
  const baseFlavours = uniq(
    hasRegionFlavours ? regionFlavours : listGrapeFlavours(identity),
  ).filter(
    flavour => !addedFlavours.includes(flavour) && !(isUnoaked && OAK_FLAVOURS.includes(flavour)),
  );
  return [...baseFlavours.slice(0, MAX_FLAVOUR_COUNT - addedFlavours.length), ...addedFlavours];
}
