import type { Query, QueryKey } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import throttle from 'lodash/throttle';
import type { KeyValueStore } from '../device/types';
import { reportError } from '../utils/errorReporting';
import { queryCacheFormat, type StoredQuery } from './formats/queryCache';
import { getFormatVersion } from './formats/storedFormat';
import { PERSISTED_QUERY_SCHEMAS } from './persistedQueries';
import { queryClient } from './queryCache';
import type { QueryName } from './queryKeys';
import { parseStoredJson } from './storedJson';

/** Each name has its own limit, so that many searches cannot evict the favorites. */
const MAX_QUERIES_PER_NAME = 50;
const MAX_WINE_QUERIES = 500;
const SAVE_INTERVAL_MS = 1000;

function findDataSchema([name]: QueryKey) {
  return PERSISTED_QUERY_SCHEMAS[name as QueryName];
}

function reportStorageError(error: unknown): void {
  reportError(error, { kind: 'storage', source: queryCacheFormat.name });
}

function toStoredQuery({ queryKey, state }: Query): StoredQuery {
  return { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
}

export function saveQueries(storage: KeyValueStore): Promise<void> {
  const candidates = queryClient
    .getQueryCache()
    .getAll()
    .map(toStoredQuery)
    .filter(({ queryKey, data }) => findDataSchema(queryKey) && data !== undefined);
  const queries = Object.entries(groupBy(candidates, query => query.queryKey[0])).flatMap(
    ([name, group]) => {
      const maxCount = name === 'wine' ? MAX_WINE_QUERIES : MAX_QUERIES_PER_NAME;
      return sortBy(group, 'updatedAt').slice(-maxCount);
    },
  );
  const version = getFormatVersion(queryCacheFormat);
  return storage.setItem(queryCacheFormat.name, JSON.stringify({ version, queries }));
}

export async function restoreQueries(storage: KeyValueStore): Promise<void> {
  const text = await storage.getItem(queryCacheFormat.name);
  const content = text === null ? null : parseStoredJson(text, queryCacheFormat);
  for (const { queryKey, data, updatedAt } of sortBy(content?.queries, 'updatedAt')) {
    const result = findDataSchema(queryKey)?.safeParse(data);
    if (result?.success) {
      queryClient.setQueryData(queryKey, result.data, { updatedAt });
    }
  }
  // The file does not record which queries a write had made stale.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Restores the persisted queries from `storage`, then saves each change. Never rejects. */
export async function startQueryPersistence(storage: KeyValueStore): Promise<void> {
  await restoreQueries(storage).catch(reportStorageError);
  const scheduleSave = throttle(
    () => saveQueries(storage).catch(reportStorageError),
    SAVE_INTERVAL_MS,
    {
      leading: false,
    },
  );
  queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if ((hasNewData || event.type === 'removed') && findDataSchema(event.query.queryKey)) {
      void scheduleSave();
    }
  });
}
