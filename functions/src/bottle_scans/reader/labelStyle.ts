import { intersection, sortBy, union, uniq } from 'lodash';
import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { identifyWine, type WineDescription } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import type { Region } from '@corklight/core/knowledge/regions';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineType } from '@corklight/core/wine';
import type { WineTerm } from '../../matching/wineTokens';
import type { GlassColors } from './bottleColor';
import { getWidestRegionName } from './labelRegion';
import { getTermType } from './lineTerms';

const COMMON_TYPES: WineType[] = ['red', 'white', 'rose', 'sparkling'];

/**
 * Some whites come in dark glass too, so it settles only the red that the origin suggests. Burgundy
 * uses the same glass for both colors.
 */
function rankTypesInDarkGlass(labelColors: WineType[], region?: Region): WineType[] {
  const isBurgundy = !!region && getWidestRegionName(region.path) === 'Burgundy';
  return labelColors[0] === 'red' && !isBurgundy
    ? ['red']
    : sortBy(labelColors, color => color !== 'red');
}

/** Returns the types that the bottle may be, most probable first, or none if nothing hints at one. */
function rankTypes(wine: WineDescription, terms: WineTerm[], glassColors: GlassColors): WineType[] {
  // The cuvée is left out, because it can be a name such as White Oak.
  const name = terms.flatMap(term => term.tokens).join(' ');
  const { styleType, region, statedGrapes } = identifyWine({ ...wine, name, wineryName: null });
  if (styleType && (!isWineColor(styleType) || terms.map(getTermType).some(isWineColor))) {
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
  if (labelColors.length === 0) {
    return region ? glassColors : uniq([...glassColors, ...COMMON_TYPES]);
  }
  if (glassColor === 'red') {
    return rankTypesInDarkGlass(labelColors, region);
  }
  const sharedColors = intersection(glassColors, labelColors);
  if (sharedColors.length > 0) {
    return sharedColors;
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

/** Returns the one type that `terms` allow, or null if they allow several or the glass casts doubt on it. */
export function findStatedType(terms: WineTerm[], glassColors: GlassColors): WineType | null {
  const wine = { name: '', region: terms.find(term => term.kind === 'region')?.name };
  const types = union(rankTypes(wine, terms, []), rankTypes(wine, terms, glassColors));
  return types.length === 1 ? types[0] : null;
}

export function readLabelStyle(
  wine: WineDescription,
  terms: WineTerm[],
  glassColors: GlassColors,
): Pick<LabelReading, 'type' | 'typeOptions' | 'styleId'> {
  const statedRegion = terms.find(term => term.kind === 'region')?.name;
  const statedTypes = rankTypes({ ...wine, region: statedRegion }, terms, glassColors);
  const possibleTypes = statedTypes.length > 0 ? statedTypes : COMMON_TYPES;
  // A region that is only inferred suggests a type, but never settles it.
  const probableTypes = possibleTypes.length > 1 ? rankTypes(wine, terms, glassColors) : [];
  const types = uniq([...probableTypes, ...possibleTypes]);
  const hasWineEvidence = statedTypes.length > 0 || terms.length > 0 || !!wine.country;
  const style = hasWineEvidence ? resolveStyle({ ...wine, type: types[0] }) : null;
  return {
    type: types.length === 1 ? types[0] : null,
    typeOptions: types.length === 1 ? [] : types,
    styleId: style?.id ?? null,
  };
}
