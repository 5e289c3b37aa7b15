import { normalizeText } from '@corklight/core/text';
import type { WineSummary } from '@corklight/core/wine';
import type { RowName } from '../../catalog/loadCatalog';
import { getWineMatcher } from '../../functions/src/matching/wineMatcher';

/** Finds a wine by the spelling of any of its catalog rows. */
export function createWineFinder<Wine extends WineSummary>(
  catalogWines: Wine[],
  rowNames: RowName[] = [],
) {
  const createKey = (winery: string, name: string) =>
    `${normalizeText(winery)}|${normalizeText(name)}`;
  const winesById = new Map(catalogWines.map(wine => [wine.id, wine]));
  const winesByKey = new Map<string, Wine | undefined>();
  rowNames.forEach(row =>
    winesByKey.set(createKey(row.wineryName, row.name), winesById.get(row.wineId)),
  );
  catalogWines.forEach(wine => winesByKey.set(createKey(wine.wineryName, wine.name), wine));
  return ({ winery, name }: { winery: string; name: string }): Wine | null =>
    winesByKey.get(createKey(winery, name)) ??
    getWineMatcher(catalogWines).matchText({ wineryName: winery, text: name });
}
