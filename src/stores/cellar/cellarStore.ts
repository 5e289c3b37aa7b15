import type { Wine } from '@corklight/core/wine';
import AsyncStorage from '@react-native-async-storage/async-storage';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';
import { fetchCatalogWines } from '../../api/catalog';
import { fetchChanges, fetchServerTime, sendOperation } from '../../api/cellar';
import { getDevice } from '../../device/deviceRegistry';
import { getMember } from '../account';
import { invalidateQueries } from '../queryCache';
import { showToast } from '../toast';
import { claimTokens } from '../tokens';
import { createCacheStorage } from './cacheStorage';
import { createOutboxStorage, isPendingEntry, type OutboxEntry } from './outboxStorage';
import { createPhotoStorage } from './photoStorage';
import { Replica } from './replica';
import { startSyncScheduler, type SyncScheduler } from './syncScheduler';

const REFUSAL_TOAST_INTERVAL_MS = 4000;
const MANUAL_REFRESH_WINE_AGE_MS = 10_000;

let scheduler: SyncScheduler | null = null;
let lastTokenClaim: Promise<unknown> = Promise.resolve();

/** Reads the server's changes and the stale wines in the background. Does nothing for a guest. */
export function requestCellarPull(): void {
  scheduler?.requestPullWithWines();
}

function handleSentEntry({ operation: { userId, change } }: OutboxEntry): void {
  if (change.table === 'privateWines' && change.kind === 'delete') {
    void invalidateQueries('favorites', 'recentFavorites');
  }
  if (change.table === 'tastings') {
    // Claims run in order, so that an older balance cannot overwrite a newer one.
    lastTokenClaim = lastTokenClaim.then(() =>
      claimTokens(userId, { kind: 'tasting', refId: change.recordId }),
    );
  }
}

/** One cause often refuses several edits in a row, which then share one toast. */
const announceRefusal = throttle(
  (screenName: string) =>
    showToast(`A change wasn’t saved. Your ${screenName} shows why.`, { kind: 'error' }),
  REFUSAL_TOAST_INTERVAL_MS,
  { trailing: false },
);

function handleRefusedEntry({ operation }: OutboxEntry): void {
  if (getMember()?.id === operation.userId) {
    announceRefusal(operation.change.table === 'tastings' ? 'journal' : 'cellar');
    requestCellarPull();
  }
}

export const getPhotoStorage = memoize((userId: string) =>
  createPhotoStorage(getDevice().blobStore, userId),
);

/** Each account has its own replica and storage keys, so that accounts never share state. */
export const getReplica = memoize(
  (userId: string) =>
    new Replica({
      server: {
        sendOperation,
        fetchServerTime: () => fetchServerTime(userId),
        fetchChanges: (table, minUpdatedAt) => fetchChanges(userId, table, minUpdatedAt),
        fetchWines: fetchCatalogWines,
      },
      outboxStorage: createOutboxStorage(AsyncStorage, userId),
      cacheStorage: createCacheStorage(getDevice().blobStore, userId, getDevice().appVersion),
      photoStorage: getPhotoStorage(userId),
      onSent: handleSentEntry,
      onRefused: handleRefusedEntry,
    }),
);

/** Keeps the member's replica in sync until the returned function is called. */
export function startCellarSync(userId: string): () => void {
  scheduler = startSyncScheduler(getReplica(userId));
  return scheduler.stopScheduler;
}

/** Reads the server's changes now, downloads the stored wines again, and rejects if that fails. */
export async function pullCellarChanges(): Promise<void> {
  const member = getMember();
  if (member) {
    await getReplica(member.id).pullChanges(MANUAL_REFRESH_WINE_AGE_MS);
  }
}

/** Updates the cellar's copy of a wine that was just downloaded, in the background. */
export function refreshStoredWine(wine: Wine | null): Wine | null {
  const member = getMember();
  if (member && wine) {
    // The replica publishes a failure as `syncError`.
    getReplica(member.id).updateStoredWine(wine).catch(noop);
  }
  return wine;
}

/** The number of the signed-in member's edits that have not reached the server. */
export function countUnsentEdits(): number {
  const member = getMember();
  return member ? getReplica(member.id).state.outbox.filter(isPendingEntry).length : 0;
}

/** Removes the cellar, journal and outbox of a deleted account from this device. */
export function deleteLocalData(userId: string): Promise<void> {
  return getReplica(userId).destroy();
}
