import type { Wine, WineSummary } from '@corklight/core/wine';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import { fetchCatalogWine, fetchCatalogWines } from '../api/catalog';
import type { QueryState } from '../components/common/QueryView';

/** The data is null if no wine has `wineId`. */
export function useWineById(wineId: string): QueryState<Wine | null> {
  return useQuery({ queryKey: ['wine', wineId], queryFn: () => fetchCatalogWine(wineId) });
}

/** The wines for `wineIds`, in that order. Ids with no wine are omitted. */
export function useWineSummaries(wineIds: readonly string[]): QueryState<WineSummary[]> {
  const { data, error, refetch } = useQuery({
    queryKey: ['wineSummaries', wineIds],
    queryFn: () => fetchCatalogWines(wineIds),
    placeholderData: keepPreviousData,
  });
  const winesById = keyBy(data, 'id');
  return { data: data && wineIds.flatMap(wineId => winesById[wineId] ?? []), error, refetch };
}
