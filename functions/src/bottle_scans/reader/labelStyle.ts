import { intersection, union, uniq } from 'lodash';
import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { identifyWine, type WineDescription } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineType } from '@corklight/core/wine';
import type { WineTerm } from '../../matching/wineTokens';
import type { GlassColors } from './bottleColor';

const STILL_COLORS: WineType[] = ['red', 'white', 'rose'];

function statesColor(term: WineTerm): boolean {
  return isWineColor(
    term.kind === 'type' ? term.type : 'impliedType' in term ? term.impliedType : null,
  );
}

/** Returns the types that the bottle may be, most probable first, or none if nothing hints at one. */
function rankTypes(wine: WineDescription, terms: WineTerm[], glassColors: GlassColors): WineType[] {
  const { styleType, region, statedGrapes } = identifyWine(wine);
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
    // Whites come in dark glass too, so it only confirms the red that the origin suggests.
    const [usualColor = 'red'] = labelColors;
    if (usualColor !== 'red') {
      return labelColors;
    }
    return region || styleType ? ['red'] : [...STILL_COLORS, 'sparkling'];
  }
  const sharedColors = intersection(glassColors, labelColors);
  if (sharedColors.length > 0 || labelColors.length === 0) {
    return sharedColors.length > 0 ? sharedColors : glassColors;
  }
  // Red grapes and red-wine regions make rosé without saying so; other conflicts are tinted glass.
  return glassColor === 'rose' && labelColors.includes('red')
    ? union(['rose'], labelColors)
    : labelColors;
}

export function readLabelStyle(
  wine: WineDescription,
  terms: WineTerm[],
  glassColors: GlassColors,
): Pick<LabelReading, 'type' | 'typeOptions' | 'styleId'> {
  const rankedTypes = rankTypes(wine, terms, glassColors);
  const types: WineType[] = rankedTypes.length > 0 ? rankedTypes : [...STILL_COLORS, 'sparkling'];
  const options = types.flatMap(type => {
    const style = resolveStyle({ ...wine, type });
    return style ? [{ type, styleId: style.id }] : [];
  });
  return {
    type: types.length === 1 ? types[0] : null,
    typeOptions: types.length === 1 ? [] : options,
    styleId: rankedTypes.length > 0 ? options[0].styleId : null,
  };
}
