import type { WineSummary } from '../wine';
import { estimateWine, type WineEstimateInput } from './estimateWine';
import { ROOT_STYLE_IDS } from './matchStyle';
import { getStyleRowsById } from './styleRules';
import { getStyle, requireStyle, type WineStyle } from './styles';

export type StyledWine = Pick<WineSummary, 'name' | 'type'> &
  Partial<
    Pick<WineSummary, 'styleId' | 'wineryName' | 'country' | 'region' | 'grapes' | 'sweetness'>
  >;

const MAX_CACHED_DESCRIPTIONS = 20_000;

/** Serves a catalog of any size that was imported without style ids. */
const stylesByWine = new WeakMap<StyledWine, WineStyle>();
/** Serves private wines, whose summaries are rebuilt after each edit of the cellar. */
const stylesByDescription = new Map<string, WineStyle>();

/** Returns the most specific style, or null if not even the type is known. `name` may be free text. */
export function resolveStyle(wine: WineEstimateInput): WineStyle | null {
  return getStyle(estimateWine(wine).styleId);
}

function resolveDescription(wine: StyledWine): WineStyle {
  const { name, wineryName, type, country, region, grapes, sweetness } = wine;
  const key = [name, wineryName, type, country, region, grapes, sweetness].join('\n');
  const style =
    stylesByDescription.get(key) ??
    resolveStyle({ name, wineryName, type, country, region, grapes, knownTaste: { sweetness } }) ??
    requireStyle(ROOT_STYLE_IDS[type]);
  if (stylesByDescription.size >= MAX_CACHED_DESCRIPTIONS) {
    stylesByDescription.clear();
  }
  stylesByDescription.set(key, style);
  stylesByWine.set(wine, style);
  return style;
}

/** The style of a catalog, cached or private wine. Memoized, so it is safe to call in a loop. */
export function getWineStyle(wine: StyledWine): WineStyle {
  return getStyle(wine.styleId) ?? stylesByWine.get(wine) ?? resolveDescription(wine);
}

/** Like `getWineStyle(wine).id`, but builds no style for a wine that has a valid id. */
export function getWineStyleId(wine: StyledWine): string {
  return wine.styleId && getStyleRowsById().has(wine.styleId)
    ? wine.styleId
    : getWineStyle(wine).id;
}
