import { MAX_WINES_PER_REQUEST } from '@corklight/core/catalog';
import { findCountConflict } from '@corklight/core/cellar/applyBottleChange';
import { applyOperation } from '@corklight/core/cellar/applyOperation';
import type { Operation } from '@corklight/core/cellar/operations';
import { advanceCursor, INITIAL_CURSOR } from '@corklight/core/cellar/pullCursor';
import {
  mergeBatches,
  TABLE_NAMES,
  type RecordBatch,
  type TableName,
} from '@corklight/core/cellar/tables';
import { AppError, type ErrorCode } from '@corklight/core/errors';
import { wineSummarySchema, type Wine, type WineSummary } from '@corklight/core/wine';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand';
import { EMPTY_CACHE, type CacheStorage, type CellarCache } from './cacheStorage';
import {
  addEntryWines,
  addWines,
  applyOutbox,
  listMissingWineIds,
  listStaleWines,
  saveWithWines,
  toStoredSummary,
  WINE_MAX_AGE_MS,
  type VisibleContents,
} from './cacheUpdates';
import {
  assertOutboxFits,
  isPendingEntry,
  type OutboxEntry,
  type OutboxStorage,
} from './outboxStorage';
import { overlayBatches } from './overlayBatches';
import { listUsedFileIds, type PhotoStorage } from './photoStorage';

/** Any other failure leaves the operation in the outbox. */
const REFUSAL_CODES: ErrorCode[] = [
  'permission-denied',
  'not-found',
  'failed-precondition',
  'invalid-argument',
];

/** Below MAX_OPERATION_IDS, so that every operation that a restart repeats is recognized. */
const CHECKPOINT_INTERVAL = 50;
/** A restart during a download of wines repeats at most this much of it. */
export const DOWNLOAD_CHECKPOINT_INTERVAL_MS = 10_000;

export interface ReplicaOptions {
  server: {
    sendOperation(operation: Operation, photoBase64: string | null): Promise<RecordBatch[]>;
    /** Resolves to any past time on the server's clock. */
    fetchServerTime(): Promise<number>;
    fetchChanges(table: TableName, minUpdatedAt: number): Promise<RecordBatch>;
    fetchWines(wineIds: string[]): Promise<Wine[]>;
  };
  outboxStorage: OutboxStorage;
  cacheStorage: CacheStorage;
  photoStorage: PhotoStorage;
  onSent?(entry: OutboxEntry): void;
  onRefused?(entry: OutboxEntry): void;
}

export interface ReplicaState {
  isLoaded: boolean;
  cache: CellarCache;
  outbox: OutboxEntry[];
  /** Derived from `cache` and `outbox`. */
  contents: VisibleContents;
  /** The number of wines that the running sync has yet to download. */
  remainingWineCount: number;
  /** The last failure of a push or pull. A successful pull clears it. */
  syncError: unknown;
}

export const INITIAL_REPLICA_STATE: ReplicaState = {
  isLoaded: false,
  cache: EMPTY_CACHE,
  outbox: [],
  contents: EMPTY_CACHE,
  remainingWineCount: 0,
  syncError: null,
};

/** The device's copy of one member's cellar and journal, with the edits that are not sent yet. */
export class Replica {
  readonly store = createStore(() => INITIAL_REPLICA_STATE);
  private readonly options: ReplicaOptions;
  private loading: Promise<void> | null = null;
  private lastSyncTask: Promise<unknown> = Promise.resolve();
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  /** Sent operations stay in storage until the cache that holds their results is saved. */
  private sentOperationIds: string[] = [];
  private nextSequence = 0;
  private isDestroyed = false;

  constructor(options: ReplicaOptions) {
    this.options = options;
  }

  get state(): ReplicaState {
    return this.store.getState();
  }

  /** Reads the stored state once. It makes no network request. */
  load(): Promise<void> {
    const { cacheStorage, outboxStorage, photoStorage } = this.options;
    this.loading ??= Promise.all([cacheStorage.readCache(), outboxStorage.readEntries()]).then(
      ([cache, outbox]) => {
        this.nextSequence = (outbox.at(-1)?.sequence ?? 0) + 1;
        photoStorage.trackFiles(listUsedFileIds(cache.tables, outbox));
        this.updateState({ cache, outbox, isLoaded: true });
      },
      error => {
        this.loading = null;
        throw error;
      },
    );
    return this.loading;
  }

  /** What the member sees once the stored state has loaded and earlier edits are stored. */
  async readContents(): Promise<VisibleContents> {
    await Promise.all([this.load(), this.lastEnqueue]);
    return this.state.contents;
  }

  /** Stores `operation`, then shows it. Rejects if it is invalid or cannot be stored. */
  enqueueOperation(operation: Operation, wine: WineSummary | null): Promise<void> {
    const result = this.lastEnqueue.then(() => this.appendEntry(operation, wine));
    this.lastEnqueue = Promise.allSettled([result]);
    return result;
  }

  async dismissRefusal(operationId: string): Promise<void> {
    await this.options.outboxStorage.removeEntries([operationId]);
    this.updateState({ outbox: this.listOtherEntries(operationId) });
  }

  /** Sends the pending operations in order. Rejects at the first one that gets no answer. */
  pushOperations(): Promise<void> {
    return this.runSyncTask(async () => {
      const { cache } = this.state;
      try {
        await this.sendPendingEntries();
      } finally {
        if (this.state.cache !== cache) {
          this.updateState({});
        }
      }
      await this.commitWithWines(this.state.cache);
    });
  }

  /** Reads the records that changed since the last pull, and their new or stale wines. */
  pullChanges(wineMaxAgeMs = WINE_MAX_AGE_MS): Promise<void> {
    return this.runSyncTask(async () => {
      const serverTime = await this.options.server.fetchServerTime();
      const results = await Promise.all(
        TABLE_NAMES.map(table => this.pullTable(table, serverTime)),
      );
      const { cache } = this.state;
      await this.commitWithWines({
        ...cache,
        tables: mergeBatches(cache.tables, results),
        cursors: Object.fromEntries(results.map(({ table, cursor }) => [table, cursor])),
      });
      await this.refreshWines(wineMaxAgeMs);
      this.store.setState({ syncError: null });
    });
  }

  /** Replaces the stored copy of a wine that was just downloaded, if there is one and it differs. */
  async updateStoredWine(wine: Wine): Promise<void> {
    const storedWine = this.state.cache.wines.get(wine.id);
    if (storedWine && !isEqual(toStoredSummary(storedWine), toStoredSummary(wine))) {
      await this.runSyncTask(() => this.commitCache(this.state.cache, [wine]));
    }
  }

  readWineDetails(wineId: string): Promise<Wine | null> {
    return this.options.cacheStorage.readWineDetails(wineId);
  }

  /** Removes the stored state. A request that is still in flight stores nothing afterwards. */
  async destroy(): Promise<void> {
    this.isDestroyed = true;
    this.store.setState(INITIAL_REPLICA_STATE);
    await Promise.all([
      this.options.outboxStorage.removeAllEntries(),
      this.options.cacheStorage.removeCache(),
      this.options.photoStorage.removeAllFiles(),
    ]);
  }

  private setState(update: Partial<ReplicaState>): void {
    if (!this.isDestroyed) {
      this.store.setState(update);
    }
  }

  /** Also derives `contents` again, which applies the whole outbox. */
  private updateState(update: Partial<Pick<ReplicaState, 'cache' | 'outbox' | 'isLoaded'>>): void {
    const { cache, outbox } = { ...this.state, ...update };
    this.setState({ ...update, contents: applyOutbox(cache, outbox) });
  }

  private listOtherEntries(operationId: string): OutboxEntry[] {
    return this.state.outbox.filter(entry => entry.operation.id !== operationId);
  }

  private async appendEntry(operation: Operation, wine: WineSummary | null): Promise<void> {
    await this.load();
    const entry: OutboxEntry = {
      sequence: this.nextSequence++,
      createdAt: Date.now(),
      operation,
      wine: wine && wineSummarySchema.parse(wine),
      refusalReason: null,
    };
    const { contents } = this.state;
    // A conflict with what the member sees throws, except that of a count, about which a card asks.
    const batches = findCountConflict(contents.tables.cellarBottles, operation.change)
      ? []
      : applyOperation(contents.tables, operation, entry.createdAt);
    assertOutboxFits([...this.state.outbox, entry]);
    await this.options.outboxStorage.saveEntry(entry);
    this.options.photoStorage.trackFiles(listUsedFileIds(EMPTY_CACHE.tables, [entry]));

    const outbox = [...this.state.outbox, entry];
    if (this.state.contents === contents) {
      const tables = overlayBatches(contents.tables, batches);
      this.setState({
        outbox,
        contents: { ...contents, tables, wines: addEntryWines(contents.wines, [entry]) },
      });
    } else {
      // A sync changed the records while the entry was being stored.
      this.updateState({ outbox });
    }
  }

  /** Pushes and pulls never overlap, so that an older reply cannot overwrite a newer one. */
  private runSyncTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastSyncTask.then(async () => {
      await this.load();
      await task().finally(() => this.saveCheckpoint());
    });
    this.lastSyncTask = result.catch(syncError => this.store.setState({ syncError }));
    return result;
  }

  private async saveCheckpoint(): Promise<void> {
    await this.options.cacheStorage.saveCache(this.state.cache);
    await this.options.outboxStorage.removeEntries(this.sentOperationIds);
    this.sentOperationIds = [];
    const { cache, outbox } = this.state;
    await this.options.photoStorage.retainFiles(listUsedFileIds(cache.tables, outbox));
  }

  private async sendPendingEntries(): Promise<void> {
    let entry = this.state.outbox.find(isPendingEntry);
    while (entry) {
      if (this.sentOperationIds.length >= CHECKPOINT_INTERVAL) {
        await this.saveCheckpoint();
      }
      await this.sendEntry(entry);
      entry = this.state.outbox.find(isPendingEntry);
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { change } = entry.operation;
    const photoBase64 =
      change.kind === 'setPhoto' ? await this.options.photoStorage.readFile(change.fileId) : null;
    let batches: RecordBatch[];
    try {
      batches = await this.options.server.sendOperation(entry.operation, photoBase64);
    } catch (error) {
      if (error instanceof AppError && REFUSAL_CODES.includes(error.code)) {
        return this.recordRefusal({ ...entry, refusalReason: error.message });
      }
      throw error;
    }
    const { cache } = this.state;
    this.sentOperationIds.push(entry.operation.id);
    // `contents` already shows the edit, and is derived again once the push ends.
    this.setState({
      cache: {
        ...cache,
        tables: mergeBatches(cache.tables, batches),
        wines: addEntryWines(cache.wines, [entry]),
      },
      outbox: this.listOtherEntries(entry.operation.id),
    });
    this.options.onSent?.(entry);
  }

  private async recordRefusal(refusedEntry: OutboxEntry): Promise<void> {
    if (this.isDestroyed) {
      return;
    }
    await this.options.outboxStorage.saveEntry(refusedEntry);
    this.updateState({
      outbox: this.state.outbox.map(entry =>
        entry.operation.id === refusedEntry.operation.id ? refusedEntry : entry,
      ),
    });
    this.options.onRefused?.(refusedEntry);
  }

  private async pullTable(table: TableName, serverTime: number) {
    const cursor = this.state.cache.cursors[table] ?? INITIAL_CURSOR;
    const startedAt = Date.now();
    const { records } = await this.options.server.fetchChanges(table, cursor.minUpdatedAt);
    return {
      table,
      records,
      cursor: advanceCursor(cursor, { records, serverTime, startedAt, finishedAt: Date.now() }),
    };
  }

  /**
   * Downloads the wines that `initialCache` lacks, then makes it current. The records are saved
   * first and the wines at intervals, so that a failure or a restart keeps the progress.
   */
  private async commitWithWines(initialCache: CellarCache): Promise<void> {
    const { server, cacheStorage } = this.options;
    const missingIds = listMissingWineIds(initialCache);
    const unsavedWines: Wine[] = [];
    let cache = initialCache;
    let savedAt = -Infinity;
    try {
      while (missingIds.length > 0) {
        this.setState({ remainingWineCount: missingIds.length });
        if (Date.now() - savedAt >= DOWNLOAD_CHECKPOINT_INTERVAL_MS) {
          cache = await saveWithWines(cacheStorage, cache, unsavedWines.splice(0));
          savedAt = Date.now();
        }
        unsavedWines.push(
          ...(await server.fetchWines(missingIds.splice(0, MAX_WINES_PER_REQUEST))),
        );
      }
    } finally {
      await this.commitCache(cache, unsavedWines);
      this.setState({ remainingWineCount: 0 });
    }
  }

  private async refreshWines(maxAgeMs: number): Promise<void> {
    const { cache } = this.state;
    const staleWines = listStaleWines(cache, maxAgeMs);
    if (staleWines.length > 0) {
      const downloadedWines = await this.options.server.fetchWines(staleWines.map(({ id }) => id));
      // A wine that has left the catalog keeps its stored copy.
      const wines = addWines(cache.wines, staleWines, { hasDetails: true, fetchedAt: Date.now() });
      await this.commitCache({ ...cache, wines }, downloadedWines);
    }
  }

  private async commitCache(cache: CellarCache, downloadedWines: Wine[]): Promise<void> {
    this.updateState({
      cache: await saveWithWines(this.options.cacheStorage, cache, downloadedWines),
    });
  }
}
