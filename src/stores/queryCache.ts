import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import sortBy from 'lodash/sortBy';
import type { KeyValueStore } from '../device/types';
import type { QueryName } from './queryKeys';

const MAX_PERSISTED_QUERIES = 300;
const STALE_TIME_MS = 30_000;

/** Every query is saved on the device, so its data must be JSON and its key must hold the user id. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // `always` makes an offline request fail visibly instead of pausing.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

function serializeRecentQueries(client: PersistedClient): string {
  const queries = sortBy(client.clientState.queries, query => -query.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERIES)
    // A failed refetch keeps its data; the error itself does not survive JSON.
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the cache from `storage`, then saves each change. Another `appVersion` starts empty. */
export async function startQueryPersistence(
  storage: KeyValueStore,
  appVersion: string,
): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      serialize: serializeRecentQueries,
    }),
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined },
  });
  await restored;
}

/** Marks every query with one of `names` as stale. Resolves once the active ones are refetched. */
export async function invalidateQueries(...names: QueryName[]): Promise<void> {
  await Promise.all(names.map(name => queryClient.invalidateQueries({ queryKey: [name] })));
}

export function clearQueryCache(): void {
  queryClient.clear();
}
