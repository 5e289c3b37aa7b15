import { intersection, sortBy, uniq } from 'lodash';
import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { identifyWine, type WineDescription } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineType } from '@corklight/core/wine';
import type { WineTerm } from '../../matching/wineTokens';
import type { GlassColors } from './bottleColor';

const COMMON_TYPES: WineType[] = ['red', 'white', 'rose', 'sparkling'];

function statesColor(term: WineTerm): boolean {
  return isWineColor(
    term.kind === 'type' ? term.type : 'impliedType' in term ? term.impliedType : null,
  );
}

/** Some whites come in dark glass too, so it settles only the red that the origin suggests. */
function rankTypesInDarkGlass(labelColors: WineType[], hasRegion: boolean): WineType[] {
  if (labelColors.length === 0) {
    return hasRegion ? ['red'] : COMMON_TYPES;
  }
  return labelColors[0] === 'red' ? ['red'] : sortBy(labelColors, color => color !== 'red');
}

/** Returns the types that the bottle may be, most probable first, or none if nothing hints at one. */
function rankTypes(wine: WineDescription, terms: WineTerm[], glassColors: GlassColors): WineType[] {
  // The cuvée is left out, because it can be a name such as White Oak.
  const name = terms.flatMap(term => term.tokens).join(' ');
  const { styleType, region, statedGrapes } = identifyWine({ ...wine, name, wineryName: null });
  if (styleType && (!isWineColor(styleType) || terms.some(statesColor))) {
    return [styleType];
  }
  const labelColors =
    styleType && statedGrapes.length > 0
      ? [styleType]
      : uniq(region?.styles.map(style => style.type).filter(isWineColor));
  const [glassColor] = glassColors;
  if (!glassColor) {
    return labelColors;
  }
  if (glassColor === 'red') {
    return rankTypesInDarkGlass(labelColors, region !== undefined);
  }
  const sharedColors = intersection(glassColors, labelColors);
  if (sharedColors.length > 0 || labelColors.length === 0) {
    return sharedColors.length > 0 ? sharedColors : glassColors;
  }
  // A red grape can be a rosé without saying so, and a region of red blends can make a white too.
  const isGrapeKnown = statedGrapes.length > 0 || region?.styles[0].certainGrapes.length === 1;
  const isGlassPlausible = labelColors.includes('red') && (glassColor === 'rose' || !isGrapeKnown);
  if (!isGlassPlausible) {
    return labelColors;
  }
  // An appellation such as Barolo outweighs the glass.
  return isGrapeKnown && statedGrapes.length === 0
    ? [...labelColors, glassColor]
    : [glassColor, ...labelColors];
}

export function readLabelStyle(
  wine: WineDescription,
  terms: WineTerm[],
  glassColors: GlassColors,
): Pick<LabelReading, 'type' | 'typeOptions' | 'styleId'> {
  const rankedTypes = rankTypes(wine, terms, glassColors);
  const types = rankedTypes.length > 0 ? rankedTypes : COMMON_TYPES;
  const style = rankedTypes.length > 0 ? resolveStyle({ ...wine, type: types[0] }) : null;
  return {
    type: types.length === 1 ? types[0] : null,
    typeOptions: types.length === 1 ? [] : types,
    styleId: style?.id ?? null,
  };
}
