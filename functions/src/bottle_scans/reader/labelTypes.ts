import { orderBy, sumBy, uniq } from 'lodash';
import { identifyWine, type WineDescription } from '@corklight/core/knowledge/identifyWine';
import { isWineColor, type WineColor } from '@corklight/core/knowledge/inferWineType';
import type { Region } from '@corklight/core/knowledge/regions';
import type { PossibleType } from '../../matching/labelCandidate';
import type { WineTerm } from '../../matching/wineTokens';
import type { GlassTone } from './bottleColor';
import { getWidestRegionName, isAppellation } from './labelRegion';
import { getTermType } from './lineTerms';

type ColorWeights = Record<WineColor, number>;

const COLORS: WineColor[] = ['red', 'white', 'rose'];

/** The share of each color's photos that show a tone, counted on 794 photos. */
const TONE_LIKELIHOODS: Record<GlassTone, ColorWeights> = {
  dark: { red: 0.76, white: 0.34, rose: 0.02 },
  tinted: { red: 0.03, white: 0.26, rose: 0.02 },
  yellow: { red: 0.008, white: 0.09, rose: 0.03 },
  amber: { red: 0.002, white: 0.016, rose: 0.09 },
  pink: { red: 0.006, white: 0.03, rose: 0.6 },
  hidden: { red: 0.2, white: 0.26, rose: 0.24 },
};

/** The prior weights of the colors on a label that names none. Most rosés say that they are. */
const UNKNOWN_ORIGIN_WEIGHTS: ColorWeights = { red: 1, white: 0.6, rose: 0.05 };
const RED_GRAPE_WEIGHTS: ColorWeights = { red: 1, white: 0, rose: 0.02 };
const WHITE_GRAPE_WEIGHTS: ColorWeights = { red: 0, white: 1, rose: 0.015 };
/** Relative to a region's usual color. */
const SECOND_COLOR_WEIGHT = 0.2;
/** Burgundy, the Loire and the regions outside Europe make much of both red and white. */
const EVEN_SECOND_COLOR_WEIGHT = 0.4;
/** A region of two colors often makes a little of the third, whereas one of one color forbids the others. */
const THIRD_COLOR_WEIGHT = 0.03;
const FORBIDDEN_COLOR_WEIGHT = 0.003;
/** A less probable color is not offered, unless the region is known for it. */
const MIN_OPTION_PROBABILITY = 0.02;
const MIN_FITTING_LIKELIHOOD_RATIO = 0.1;

function listRegionColors(region?: Region): WineColor[] {
  return uniq(region?.styles.map(style => style.type).filter(isWineColor));
}

function getRegionWeight(color: WineColor, region?: Region): number {
  const colors = listRegionColors(region);
  if (!region || colors.length === 0) {
    return UNKNOWN_ORIGIN_WEIGHTS[color];
  }
  if (!colors.includes(color)) {
    return colors.length > 1 ? THIRD_COLOR_WEIGHT : FORBIDDEN_COLOR_WEIGHT;
  }
  if (color === colors[0]) {
    return 1;
  }
  const isEven =
    ['Burgundy', 'Loire'].includes(getWidestRegionName(region.path)) || !isAppellation(region);
  return isEven && color !== 'rose' ? EVEN_SECOND_COLOR_WEIGHT : SECOND_COLOR_WEIGHT;
}

/** Returns the types that the bottle may hold, most probable first. */
export function estimateTypes(
  wine: Omit<WineDescription, 'name'>,
  terms: WineTerm[],
  glassTone: GlassTone,
): PossibleType[] {
  // The cuvée is left out, because it can be a name such as White Oak.
  const name = terms.flatMap(term => term.tokens).join(' ');
  const { styleType, region, statedGrapes } = identifyWine({ ...wine, name, wineryName: null });
  // French labels state the sweetness only of whites: "Bergerac Sec".
  const isColorStated = terms.some(
    term =>
      isWineColor(getTermType(term)) ||
      (term.kind === 'sweetness' && styleType === 'white' && region?.country === 'France'),
  );
  if (styleType && (isColorStated || !isWineColor(styleType))) {
    return [{ type: styleType, probability: 1, fitsGlass: true }];
  }
  const grapeWeights = styleType === 'white' ? WHITE_GRAPE_WEIGHTS : RED_GRAPE_WEIGHTS;
  const isGrapeDecisive = statedGrapes.length > 0 && styleType !== 'rose';
  const getWeight = (color: WineColor) =>
    TONE_LIKELIHOODS[glassTone][color] *
    (isGrapeDecisive ? grapeWeights[color] : getRegionWeight(color, region));
  const totalWeight = sumBy(COLORS, getWeight);
  const likelihoods = TONE_LIKELIHOODS[glassTone];
  const minLikelihood = MIN_FITTING_LIKELIHOOD_RATIO * Math.max(...Object.values(likelihoods));
  const isRegional = (color: WineColor) =>
    !isGrapeDecisive && getRegionWeight(color, region) > THIRD_COLOR_WEIGHT;
  return orderBy(COLORS, getWeight, 'desc')
    .map(type => ({
      type,
      probability: getWeight(type) / totalWeight,
      fitsGlass: likelihoods[type] >= minLikelihood,
    }))
    .filter(({ type, probability }) => probability >= MIN_OPTION_PROBABILITY || isRegional(type));
}
