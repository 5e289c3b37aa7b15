import { MINUTE_MS } from '@corklight/core/primitives';
import { focusManager } from '@tanstack/react-query';
import { waitForIdle } from '../../utils/waitForIdle';
import { subscribeToOnline } from '../connectivity';
import { WINE_MAX_AGE_MS } from './cacheUpdates';
import { isPendingEntry } from './outboxStorage';
import type { Replica } from './replica';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * Syncs `replica` now, after each edit, on reconnection and when the app returns to the foreground.
 * A failed sync is retried with exponential backoff.
 */
export function startSyncScheduler(replica: Replica) {
  let isStopped = false;
  let isRunning = false;
  let isPullNeeded = false;
  let isWineRefreshNeeded = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const hasPendingEntries = () => replica.state.outbox.some(isPendingEntry);

  async function pullChanges(): Promise<void> {
    if (isWineRefreshNeeded) {
      await replica.pullChanges(WINE_MAX_AGE_MS);
      isWineRefreshNeeded = false;
    } else {
      await replica.pullChanges(Infinity);
    }
  }

  async function runSync(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    clearTimeout(retryTimer);
    try {
      while (!isStopped && (isPullNeeded || hasPendingEntries())) {
        if (hasPendingEntries()) {
          await replica.pushOperations();
        } else {
          isPullNeeded = false;
          await pullChanges();
        }
      }
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch {
      // The replica publishes the error as `syncError`.
      isPullNeeded = true;
      retryTimer = setTimeout(runSync, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } finally {
      isRunning = false;
    }
  }

  function requestPull(): void {
    isPullNeeded = true;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    // A screen that requests a pull is painted before the requests are sent.
    void waitForIdle().then(runSync);
  }

  /** Stale wines cost one read each, so the scheduler's own pulls do not download them. */
  function requestPullWithWines(): void {
    isWineRefreshNeeded = true;
    requestPull();
  }

  const subscriptions = [
    replica.store.subscribe((state, previousState) => {
      if (state.outbox.length > previousState.outbox.length) {
        void runSync();
      }
    }),
    subscribeToOnline(isOnline => isOnline && requestPull()),
    focusManager.subscribe(isFocused => isFocused && requestPull()),
  ];

  function stopScheduler(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  requestPull();
  return { requestPullWithWines, stopScheduler };
}
export type SyncScheduler = ReturnType<typeof startSyncScheduler>;
