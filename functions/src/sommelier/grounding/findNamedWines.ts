import type { WineSummary } from '@corklight/core/wine';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { findNamedWines as findNames } from '../../matching/findNamedWines';

const MAX_NAMED_WINE_COUNT = 3;

/** Finds the wines that `question` names, among `memberWines` first and then in the catalog. */
export function findNamedWines(
  question: string,
  memberWines: WineSummary[],
  catalog: CatalogIndex,
): WineSummary[] {
  return findNames(question, catalog.entries, memberWines)
    .slice(0, MAX_NAMED_WINE_COUNT)
    .map(({ wine }) => wine);
}
