import { findWine } from '@corklight/core/cellar/wineLookup';
import { expandPrivateWine } from '@corklight/core/privateWine';
import { isPrivateWineId, type Wine, type WineSummary } from '@corklight/core/wine';
import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy';
import { useEffect, useMemo } from 'react';
import { fetchCatalogWine, fetchCatalogWines } from '../api/catalog';
import { useMember } from '../stores/account';
import { getReplica, refreshStoredWine, requestCellarPull } from '../stores/cellar/cellarStore';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import type { QueryState } from './queryState';
import { useCellarContents, useIsDownloaded, useReplica } from './useCellar';

/** Whether a private wine that is absent from the device is known not to exist. */
function useArePrivateWinesKnown(): boolean {
  const isGuest = useMember() === null;
  return useIsDownloaded('privateWines') || isGuest;
}

function usePrivateWine(wineId: string): QueryState<Wine | null> {
  const record = useReplica(state => state.contents.tables.privateWines.get(wineId));
  const wine = useMemo(
    () => (record?.isDeleted ? null : record && expandPrivateWine(record)),
    [record],
  );
  const error = useReplica(state => (isPrivateWineId(wineId) && !record ? state.syncError : null));
  const data = useArePrivateWinesKnown() ? (wine ?? null) : wine;
  return { data, error, refetch: requestCellarPull };
}

/** Fills an empty query with the stored copy of a cellar or journal wine, marked as stale. */
async function restoreStoredWine(userId: string, wineId: string): Promise<void> {
  const queryKey = createQueryKey('wine', wineId);
  const isQueryEmpty = () => queryClient.getQueryData(queryKey) === undefined;
  const wine = isQueryEmpty() ? await getReplica(userId).readWineDetails(wineId) : null;
  if (wine && isQueryEmpty()) {
    queryClient.setQueryData(queryKey, wine, { updatedAt: 0 });
  }
}

/** A catalog wine or a private wine of the member. The data is null if no wine has `wineId`. */
export function useWineById(wineId: string): QueryState<Wine | null> {
  const userId = useMember()?.id;
  const isPrivate = isPrivateWineId(wineId);
  const privateQuery = usePrivateWine(wineId);
  const catalogQuery = useQuery({
    queryKey: createQueryKey('wine', wineId),
    queryFn: isPrivate ? skipToken : () => fetchCatalogWine(wineId).then(refreshStoredWine),
  });
  useEffect(() => {
    if (userId && !isPrivate) {
      void restoreStoredWine(userId, wineId);
    }
  }, [userId, wineId, isPrivate]);
  return isPrivate ? privateQuery : catalogQuery;
}

/** Joins the reads of one render into one request. The query cache holds each wine separately. */
const wineLoader = new DataLoader<string, Wine | null>(
  async wineIds => {
    const winesById = keyBy(await fetchCatalogWines(wineIds), 'id');
    return wineIds.map(wineId => winesById[wineId] ?? null);
  },
  { cache: false },
);

/**
 * The wines for `wineIds`, in that order. Ids with no wine are omitted. While some are loading or
 * unreachable, the data holds those that are on the device.
 */
export function useWineSummaries(wineIds: readonly string[]): QueryState<WineSummary[]> {
  const catalogIds = wineIds.filter(wineId => !isPrivateWineId(wineId));
  const catalogQueries = useQueries({
    queries: catalogIds.map(wineId => ({
      queryKey: createQueryKey('wine', wineId),
      queryFn: () => wineLoader.load(wineId),
    })),
  });
  const contents = useCellarContents();
  const hasPrivateWines = useArePrivateWinesKnown() || catalogIds.length === wineIds.length;
  const syncError = useReplica(state => (hasPrivateWines ? null : state.syncError));

  const winesById = new Map(catalogQueries.map(({ data }, index) => [catalogIds[index], data]));
  const wines = wineIds.flatMap(
    wineId => winesById.get(wineId) ?? findWine(contents, wineId) ?? [],
  );
  const isComplete = hasPrivateWines && catalogQueries.every(({ data }) => data !== undefined);
  return {
    data: isComplete || wines.length > 0 ? wines : undefined,
    error: catalogQueries.find(({ error }) => error)?.error ?? syncError,
    refetch: () => {
      requestCellarPull();
      return Promise.all(catalogQueries.map(query => query.refetch()));
    },
  };
}

/** Makes `wine` available to useWineSummary without a connection. */
export function cacheWineSummary(wine: WineSummary): void {
  if (!isPrivateWineId(wine.id)) {
    queryClient.setQueryData(createQueryKey('wineSummary', wine.id), wine);
  }
}

/** Like useWineById, but satisfied by any summary on the device, so that forms open offline. */
export function useWineSummary(wineId: string): QueryState<WineSummary | null> {
  const { data, error, refetch } = useWineById(wineId);
  const contents = useCellarContents();
  const wine =
    data ??
    findWine(contents, wineId) ??
    queryClient.getQueryData<WineSummary>(createQueryKey('wineSummary', wineId));
  return { data: wine ?? data, error, refetch };
}
