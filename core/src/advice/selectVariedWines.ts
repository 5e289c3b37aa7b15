import type { WineSummary } from '../wine';
import { isRecommendable } from './candidates';
import type { MemberModel } from './memberModel';
import { getWineTraits } from './wineTraits';

/** Counted over a whole screen, across its lists. */
const MAX_WINES_PER_STYLE = 2;

interface SelectionOptions {
  count: number;
  /** Limits within this list. */
  maxPerStyle: number;
  maxPerGrape: number;
  maxPerCountry?: number;
  /** The wines of the screen's other lists. */
  shownWines?: readonly WineSummary[];
}

/** Takes wines in order, skipping disliked ones and repeats of a winery, style, grape or country. */
export function selectVariedWines(
  model: MemberModel,
  rankedWines: readonly WineSummary[],
  { count, maxPerStyle, maxPerGrape, maxPerCountry = count, shownWines = [] }: SelectionOptions,
): WineSummary[] {
  const selection: WineSummary[] = [];

  function addsVariety(wine: WineSummary): boolean {
    const { style, mainGrape } = getWineTraits(wine);
    const hasSameStyle = (other: WineSummary) => getWineTraits(other).style === style;
    const hasSameGrape = (other: WineSummary) => getWineTraits(other).mainGrape === mainGrape;
    const styleCount = selection.filter(hasSameStyle).length;
    return (
      styleCount < maxPerStyle &&
      styleCount + shownWines.filter(hasSameStyle).length < MAX_WINES_PER_STYLE &&
      (mainGrape === '' || selection.filter(hasSameGrape).length < maxPerGrape) &&
      (wine.country === '' ||
        selection.filter(other => other.country === wine.country).length < maxPerCountry) &&
      !selection.some(other => other.wineryName === wine.wineryName) &&
      !shownWines.includes(wine)
    );
  }

  for (const wine of rankedWines) {
    if (selection.length === count) {
      break;
    }
    if (addsVariety(wine) && isRecommendable(model, wine)) {
      selection.push(wine);
    }
  }
  return selection;
}
