import { normalizeText } from '@corklight/core/text';
import type { Wine } from '@corklight/core/wine';
import { getWineMatcher } from '../../functions/src/matching/wineMatcher';

/** Finds a wine by the spelling of any of its catalog rows. */
export function createWineFinder(catalogWines: Wine[]) {
  const createKey = (winery: string, name: string) =>
    `${normalizeText(winery)}|${normalizeText(name)}`;
  const winesByKey = new Map(
    catalogWines.map(wine => [createKey(wine.wineryName, wine.name), wine]),
  );
  // A merged wine keeps the spelling of one source only, so the matcher finds the others.
  return ({ winery, name }: { winery: string; name: string }): Wine | null =>
    winesByKey.get(createKey(winery, name)) ??
    getWineMatcher(catalogWines).matchText({ wineryName: winery, text: name });
}
