import {
  listCollections,
  listDueItems,
  type CellarItem,
  type CollectionSummary,
} from '@corklight/core/cellar/cellarItems';
import type { JournalEntry } from '@corklight/core/cellar/journalEntries';
import type { TableName } from '@corklight/core/cellar/tables';
import { listTriedWineIds } from '@corklight/core/cellar/triedCount';
import type { CellarContents } from '@corklight/core/cellar/wineLookup';
import type { User } from '@corklight/core/account';
import { calculateTier } from '@corklight/core/tiers';
import type { PastWine } from '@corklight/core/transfer/pastWines';
import pick from 'lodash/pick';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStore } from '../stores/account';
import { predictPeakTriedCount } from '../stores/cellar/cacheUpdates';
import { getReplica, requestCellarPull } from '../stores/cellar/cellarStore';
import { isPendingEntry, type OutboxEntry } from '../stores/cellar/outboxStorage';
import { INITIAL_REPLICA_STATE, type ReplicaState } from '../stores/cellar/replica';
import {
  selectCellarItems,
  selectJournalEntries,
  selectPastWines,
  selectPendingIds,
  type ReplicaSelector,
} from '../stores/cellar/selectors';
import type { QueryState } from './queryState';
import { useScreenStore } from './useScreenStore';

const guestStore = createStore((): ReplicaState => ({ ...INITIAL_REPLICA_STATE, isLoaded: true }));

function useReplicaStore() {
  const userId = useAccountStore(state => state.user?.id);
  return userId ? getReplica(userId).store : guestStore;
}

/** Selects from the signed-in member's replica. A guest's is empty. */
export function useReplica<Value>(selector: ReplicaSelector<Value>): Value {
  return useStore(useReplicaStore(), selector);
}

export function useCellarContents(): CellarContents {
  return useReplica(state => state.contents);
}

/** Whether this device has downloaded all of `table` at least once. */
export function useIsDownloaded(table: TableName): boolean {
  return useReplica(state => state.cache.cursors[table] !== undefined);
}

function useRecordList<Item>(selectList: ReplicaSelector<Item[] | undefined>): QueryState<Item[]> {
  const data = useScreenStore(useReplicaStore(), selectList);
  const error = useReplica(state => (data ? null : state.syncError));
  return { data, error, refetch: requestCellarPull };
}

export function useCellarItems(): QueryState<CellarItem[]> {
  return useRecordList(selectCellarItems);
}

/** The entries that are past their best or due this year. Empty until the cellar has loaded. */
export function useDueBottles(): CellarItem[] {
  const items = useCellarItems().data;
  return useMemo(() => listDueItems(items ?? []), [items]);
}

export function usePastWines(): QueryState<PastWine[]> {
  return useRecordList(selectPastWines);
}

/** The member's tastings, newest first. */
export function useJournalEntries(): QueryState<JournalEntry[]> {
  return useRecordList(selectJournalEntries);
}

export function useCollections(userId: string): CollectionSummary[] {
  const collections = useReplica(state => state.contents.tables.cellarCollections);
  return useMemo(() => listCollections(collections, userId), [collections, userId]);
}

/** Whether an edit of `recordId` is waiting to be sent. */
export function useIsPending(recordId: string): boolean {
  return useReplica(state => selectPendingIds(state).has(recordId));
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
