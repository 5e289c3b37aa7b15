import once from 'lodash/once';
import { createTaste, type Taste } from '../taste';
import type { WineType } from '../wine';
import { createBlend } from './blend';
import { estimateTaste } from './estimateTaste';
import { listFlavors } from './flavors';
import { getGrapesBySpelling } from './grapes';
import { completeIdentity } from './identifyWine';
import type { WineColor } from './inferWineType';
import { listStyleTerms, listSweetnessTerms } from './labelTerms';
import { getCountriesByName, getRegionsByName } from './regions';
import type { StyleRule } from './styleRules';
import { TASTE_THRESHOLDS } from './tasteThresholds';

/** What the grape, region and term tables say about the usual wine of a style. */
export interface TypicalWine {
  color: WineColor;
  taste: Taste;
  flavors: string[];
  /** The usual grapes, main grape first. */
  grapes: string[];
  /** Empty for a style that is not tied to one region. */
  region: string;
  /** Empty for a style that is not tied to one country. */
  country: string;
}

const SWEETNESS_TERM_NAMES = { dry: 'Dry', offDry: 'Off-Dry', mediumSweet: 'Medium Sweet' };

const getStyleTerms = once(listStyleTerms);
const getSweetnessTerms = once(listSweetnessTerms);

/** Returns the label term that `rule` names, or one that brings `usualSweetness` into its range. */
function findSweetnessTerm({ sweetness, words }: StyleRule, usualSweetness: number) {
  if (!sweetness) {
    return getSweetnessTerms().find(term => term.name.toLowerCase() === words[0]);
  }
  const isSweetEnough =
    sweetness !== 'dry' && usualSweetness >= TASTE_THRESHOLDS.sweetness[sweetness];
  return isSweetEnough
    ? undefined
    : getSweetnessTerms().find(term => term.name === SWEETNESS_TERM_NAMES[sweetness]);
}

/** Reads the records by their canonical names, so the phrase index is not built. */
export function describeTypicalWine(type: WineType, rule: StyleRule): TypicalWine {
  const regionNames = [...rule.regions, ...rule.areas];
  const region = getRegionsByName().get(regionNames[0] ?? '');
  const country = getCountriesByName().get(region?.country ?? rule.countries[0] ?? '');
  const grapes = [rule.grapes[0], rule.blendedWith[0]].flatMap(
    name => getGrapesBySpelling().get(name ?? '') ?? [],
  );
  const identity = completeIdentity({
    normalizedName: '',
    styleType: type,
    statedColor: rule.color,
    country,
    region,
    statedBlend: createBlend(grapes),
    namedGrapes: grapes,
    styleTerms: getStyleTerms().filter(term => term.name === rule.terms[0]),
  });
  const sweetnessTerm = findSweetnessTerm(rule, estimateTaste(identity).sweetness);
  const taste = estimateTaste({ ...identity, sweetnessTerm });
  return {
    color: identity.color,
    taste: createTaste(axis => taste[axis]),
    flavors: listFlavors({ ...identity, sweetnessTerm }),
    grapes: identity.blend.map(part => part.grape.label),
    region: regionNames.length === 1 ? (region?.name ?? '') : '',
    country: rule.countries.length > 1 ? '' : (country?.name ?? ''),
  };
}
