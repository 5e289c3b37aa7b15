import {
  listCellarItems,
  listCollections,
  listDueItems,
  type CellarItem,
  type CollectionSummary,
} from '@corklight/core/cellar/cellarItems';
import { listJournalEntries, type JournalEntry } from '@corklight/core/cellar/journalEntries';
import { listChangedIds } from '@corklight/core/cellar/operations';
import { EMPTY_TABLES, type TableName } from '@corklight/core/cellar/tables';
import { listTriedWineIds } from '@corklight/core/cellar/triedCount';
import type { CellarContents } from '@corklight/core/cellar/wineLookup';
import type { User } from '@corklight/core/account';
import { calculateTier } from '@corklight/core/tiers';
import { listPastWines, type PastWine } from '@corklight/core/transfer/pastWines';
import pick from 'lodash/pick';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStore } from '../stores/account';
import { predictPeakTriedCount } from '../stores/cellar/cacheUpdates';
import { getReplica, requestCellarPull } from '../stores/cellar/cellarStore';
import { isPendingEntry, type OutboxEntry } from '../stores/cellar/outboxStorage';
import { INITIAL_REPLICA_STATE, type ReplicaState } from '../stores/cellar/replica';
import type { QueryState } from './queryState';

const guestStore = createStore((): ReplicaState => ({ ...INITIAL_REPLICA_STATE, isLoaded: true }));

/** Selects from the signed-in member's replica. A guest's is empty. */
export function useReplica<Value>(selector: (state: ReplicaState) => Value): Value {
  const userId = useAccountStore(state => state.user?.id);
  return useStore(userId ? getReplica(userId).store : guestStore, selector);
}

export function useCellarContents(): CellarContents {
  return useReplica(state => state.contents);
}

/** Whether this device has downloaded all of `table` at least once. */
export function useIsDownloaded(table: TableName): boolean {
  return useReplica(state => state.cache.cursors[table] !== undefined);
}

/** An empty list counts as data only after a download: a failed load must not look empty. */
function useRecordList<Item>(
  table: TableName,
  listItems: (contents: CellarContents) => Item[],
): QueryState<Item[]> {
  // Selects only what the list reads, so that editing a bottle does not sort the journal again.
  const tables = useReplica(
    useShallow(state => pick(state.contents.tables, table, 'cellarCollections', 'privateWines')),
  );
  const wines = useReplica(state => state.contents.wines);
  const privateStyles = useReplica(state => state.contents.privateStyles);
  const items = useMemo(
    () => listItems({ tables: { ...EMPTY_TABLES, ...tables }, wines, privateStyles }),
    [tables, wines, privateStyles, listItems],
  );
  const hasData = useIsDownloaded(table) || items.length > 0;
  const error = useReplica(state => (hasData ? null : state.syncError));
  return { data: hasData ? items : undefined, error, refetch: requestCellarPull };
}

export function useCellarItems(): QueryState<CellarItem[]> {
  return useRecordList('cellarBottles', listCellarItems);
}

/** The entries that are past their best or due this year. Empty until the cellar has loaded. */
export function useDueBottles(): CellarItem[] {
  const items = useCellarItems().data;
  return useMemo(() => listDueItems(items ?? []), [items]);
}

export function usePastWines(): QueryState<PastWine[]> {
  return useRecordList('cellarBottles', listPastWines);
}

/** The member's tastings, newest first. */
export function useJournalEntries(): QueryState<JournalEntry[]> {
  return useRecordList('tastings', listJournalEntries);
}

export function useCollections(userId: string): CollectionSummary[] {
  const collections = useReplica(state => state.contents.tables.cellarCollections);
  return useMemo(() => listCollections(collections, userId), [collections, userId]);
}

/** Whether an edit of `recordId` is waiting to be sent. */
export function useIsPending(recordId: string): boolean {
  return useReplica(({ outbox }) =>
    outbox.some(
      entry => isPendingEntry(entry) && listChangedIds(entry.operation).includes(recordId),
    ),
  );
}

export function useRefusedEntries(): OutboxEntry[] {
  return useReplica(useShallow(({ outbox }) => outbox.filter(entry => !isPendingEntry(entry))));
}

/** The member's progress including unsent tastings, so that a promotion shows at once. */
export function useJourney(member: User): Pick<User, 'tier' | 'triedCount'> {
  const tastings = useReplica(state => state.contents.tables.tastings);
  const syncedTastings = useReplica(state => state.cache.tables.tastings);
  const tastingEntries = useReplica(
    useShallow(({ outbox }) => outbox.filter(entry => entry.operation.change.table === 'tastings')),
  );
  const triedCount = useMemo(() => listTriedWineIds([...tastings.values()]).length, [tastings]);
  const peakCount = useMemo(
    () => predictPeakTriedCount(syncedTastings, tastingEntries),
    [syncedTastings, tastingEntries],
  );
  return useIsDownloaded('tastings')
    ? { triedCount, tier: calculateTier(peakCount, member.tier) }
    : pick(member, 'triedCount', 'tier');
}
