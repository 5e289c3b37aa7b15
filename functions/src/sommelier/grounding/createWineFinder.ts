import type { IdentifiedWine } from '@corklight/core/advice/opinions';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { formatWineTitle, wineSummarySchema, type WineSummary } from '@corklight/core/wine';
import compact from 'lodash/compact';
import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { findNamedWines } from '../../matching/findNamedWines';
import type { MemberContext } from '../memberContext';

/** A request carries only those fields of a private wine that advice needs. */
function toSummary(wine: IdentifiedWine): WineSummary | undefined {
  const defaults = { ...EMPTY_RATINGS, imageUrl: null, vintage: null, isNonVintage: false };
  return wineSummarySchema.safeParse({ ...defaults, ...wine }).data;
}

/** Returns a function that finds the wines in a name, preferring those that the member knows. */
export function createWineFinder(
  { topicWine, history, cellar, model }: MemberContext,
  catalog: CatalogIndex,
) {
  const listKnownWines = once(() =>
    uniqBy(
      compact([
        topicWine,
        ...history.flatMap(({ wines }) => wines),
        ...(cellar?.bottles ?? []).map(({ wine }) => wine),
        ...model.opinions.map(({ wine }) => toSummary(wine)),
      ]),
      'id',
    ),
  );
  return (name: string): { wine: WineSummary; isExact: boolean }[] => {
    const wine = listKnownWines().find(knownWine => formatWineTitle(knownWine) === name);
    return wine
      ? [{ wine, isExact: true }]
      : findNamedWines(name, catalog.entries, listKnownWines());
  };
}
