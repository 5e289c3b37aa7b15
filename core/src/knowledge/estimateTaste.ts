import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import type { Taste, TasteAxis } from '../taste';
import type { WineType } from '../wine';
import { estimateSweetness } from './estimateSweetness';
import type { WineIdentity } from './identifyWine';
import { isWineColor, type WineColor } from './inferWineType';
import { type Climate, parseTasteCell } from './tables/rows';

/** The taste of a wine about which only the type is known. */
const TYPE_TASTES: Record<WineType, Taste> = {
  red: { sweetness: 1.2, acidity: 3.3, tannin: 3.1, body: 3.5 },
  white: { sweetness: 1.3, acidity: 3.6, tannin: 1, body: 2.4 },
  rose: { sweetness: 1.4, acidity: 3.5, tannin: 1.1, body: 2 },
  sparkling: { sweetness: 1.7, acidity: 4, tannin: 1, body: 2.1 },
  dessert: { sweetness: 4.5, acidity: 3.5, tannin: 1, body: 4 },
  fortified: { sweetness: 4.2, acidity: 2.8, tannin: 1.1, body: 4.4 },
};
const UNKNOWN_TASTE: Taste = { sweetness: 1.4, acidity: 3.4, tannin: 2.1, body: 3 };

/** What grape skins add to a sparkling, dessert or fortified wine. */
const COLOR_OFFSETS: Record<WineColor, Partial<Taste>> = {
  white: {},
  rose: { tannin: 0.1, body: 0.1 },
  red: { acidity: -0.3, tannin: 1.5, body: 0.4 },
};

/** The share of a grape's character that remains when it is not made as a still wine of its color. */
const GRAPE_CHARACTER_SHARE: Taste = { sweetness: 0.8, acidity: 0.5, tannin: 0.05, body: 0.3 };

const CLIMATE_STEPS: Record<Climate, number> = { cold: -2, cool: -1, mild: 0, warm: 1, hot: 2 };
const CHANGE_PER_CLIMATE_STEP: Taste = { sweetness: 0.03, acidity: -0.18, tannin: 0, body: 0.1 };

/** A wine that names a country but no region is usually an everyday blend, made softer. */
const COUNTRY_WINE_OFFSET: Partial<Taste> = { tannin: -0.3, body: -0.2 };
/** So, to a lesser degree, is one whose region is not known for this grape and type. */
const REGIONAL_WINE_OFFSET: Partial<Taste> = { tannin: -0.2, body: -0.15 };

/** The change for each 1% of alcohol above that which is usual for the wine's body. */
const CHANGE_PER_ABV: Taste = { sweetness: 0, acidity: -0.08, tannin: 0.15, body: 0.4 };
const MAX_ABV_DEVIATION = 2;
const USUAL_ABV_INTERCEPTS: Record<WineColor, number> = { red: 11.3, white: 11, rose: 11.3 };
const USUAL_ABV_PER_BODY = 0.6;
/** The alcohol that one unit of sweetness would have given, had its sugar fermented. */
const ABV_PER_SWEETNESS = 1;
const DRY_SWEETNESS = 1.5;

/** The change for each unit of sweetness above the usual. Sweet reds are made light and soft. */
const CHANGE_PER_SWEETNESS: Partial<Record<WineType, Partial<Taste>>> = {
  red: { acidity: -0.1, tannin: -0.5, body: -0.2 },
  white: { body: 0.3 },
  sparkling: { acidity: -0.3, body: 0.1 },
};

function mapAxes(getValue: (axis: TasteAxis) => number): Taste {
  return {
    sweetness: getValue('sweetness'),
    acidity: getValue('acidity'),
    tannin: getValue('tannin'),
    body: getValue('body'),
  };
}

function calculateBlendTaste({ styleType, color, blend }: WineIdentity): Taste {
  if (!styleType) {
    return UNKNOWN_TASTE;
  }
  const colorOffset = isWineColor(styleType) ? {} : COLOR_OFFSETS[color];
  return mapAxes(axis => {
    const grapeOffset = sumBy(blend, ({ grape, share }) => {
      const characterShare = grape.color === styleType ? 1 : GRAPE_CHARACTER_SHARE[axis];
      return share * characterShare * (grape.taste[axis] - TYPE_TASTES[grape.color][axis]);
    });
    return TYPE_TASTES[styleType][axis] + (colorOffset[axis] ?? 0) + grapeOffset;
  });
}

/** Uses the most specific source: a style term, then the region's style, then the grapes. */
function calculateBaseTaste(identity: WineIdentity): Taste {
  const { styleTerms, regionStyle, region, country } = identity;
  const termTaste = styleTerms.find(term => term.taste)?.taste;
  if (termTaste) {
    return parseTasteCell(termTaste);
  }
  const taste = regionStyle?.taste ?? calculateBlendTaste(identity);
  const referenceClimate = regionStyle?.taste ? regionStyle.climate : 'mild';
  const climate = (region ?? country)?.climate ?? referenceClimate;
  const stepCount = CLIMATE_STEPS[climate] - CLIMATE_STEPS[referenceClimate];
  const regionOffset = region && !regionStyle ? REGIONAL_WINE_OFFSET : {};
  const originOffset = country && !region ? COUNTRY_WINE_OFFSET : regionOffset;
  return mapAxes(
    axis => taste[axis] + stepCount * CHANGE_PER_CLIMATE_STEP[axis] + (originOffset[axis] ?? 0),
  );
}

/** Returns 0 for a wine whose alcohol does not show the ripeness of its grapes. */
function calculateAbvDeviation({ styleType }: WineIdentity, taste: Taste, abv?: number): number {
  if (!abv || !isWineColor(styleType)) {
    return 0;
  }
  const usualAbv = USUAL_ABV_INTERCEPTS[styleType] + USUAL_ABV_PER_BODY * taste.body;
  const unfermentedAbv = ABV_PER_SWEETNESS * Math.max(0, taste.sweetness - DRY_SWEETNESS);
  return clamp(abv + unfermentedAbv - usualAbv, -MAX_ABV_DEVIATION, MAX_ABV_DEVIATION);
}

/** Returns values that are neither rounded nor clamped. */
export function estimateTaste(identity: WineIdentity, abv?: number): Taste {
  const baseTaste = calculateBaseTaste(identity);
  const labelTaste = mapAxes(
    axis => baseTaste[axis] + sumBy(identity.styleTerms, term => term.offset?.[axis] ?? 0),
  );
  labelTaste.sweetness = estimateSweetness(identity, labelTaste.sweetness, abv);
  const abvDeviation = calculateAbvDeviation(identity, labelTaste, abv);
  const addedSweetness = Math.max(0, labelTaste.sweetness - baseTaste.sweetness);
  const changePerSweetness = identity.styleType && CHANGE_PER_SWEETNESS[identity.styleType];
  const taste = mapAxes(
    axis =>
      labelTaste[axis] +
      abvDeviation * CHANGE_PER_ABV[axis] +
      addedSweetness * (changePerSweetness?.[axis] ?? 0),
  );
  return identity.color === 'red' ? taste : { ...taste, tannin: baseTaste.tannin };
}
