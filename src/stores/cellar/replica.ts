import { MAX_WINES_PER_REQUEST } from '@corklight/core/catalog';
import { applyOperation } from '@corklight/core/cellar/applyOperation';
import type { Operation } from '@corklight/core/cellar/operations';
import { advanceCursor, INITIAL_CURSOR } from '@corklight/core/cellar/pullCursor';
import {
  mergeBatches,
  TABLE_NAMES,
  type RecordBatch,
  type TableName,
} from '@corklight/core/cellar/tables';
import type { CellarContents } from '@corklight/core/cellar/wineLookup';
import { AppError, type ErrorCode } from '@corklight/core/errors';
import { wineSummarySchema, type Wine, type WineSummary } from '@corklight/core/wine';
import chunk from 'lodash/chunk';
import { createStore } from 'zustand';
import { EMPTY_CACHE, type CacheStorage, type CellarCache } from './cacheStorage';
import { addEntryWines, addWines, applyOutbox, listMissingWineIds } from './cacheUpdates';
import {
  assertOutboxFits,
  isPendingEntry,
  type OutboxEntry,
  type OutboxStorage,
} from './outboxStorage';

/** Any other failure leaves the operation in the outbox. */
const REFUSAL_CODES: ErrorCode[] = [
  'permission-denied',
  'not-found',
  'failed-precondition',
  'invalid-argument',
];

/** Below MAX_OPERATION_IDS, so that every operation that a restart repeats is recognized. */
const CHECKPOINT_INTERVAL = 50;

export interface ReplicaOptions {
  server: {
    sendOperation(operation: Operation): Promise<RecordBatch[]>;
    fetchChanges(table: TableName, minUpdatedAt: number): Promise<RecordBatch>;
    fetchWines(wineIds: string[]): Promise<Wine[]>;
  };
  outboxStorage: OutboxStorage;
  cacheStorage: CacheStorage;
  onSent?(entry: OutboxEntry): void;
  onRefused?(entry: OutboxEntry): void;
}

export interface ReplicaState {
  isLoaded: boolean;
  cache: CellarCache;
  outbox: OutboxEntry[];
  /** Derived from `cache` and `outbox`. */
  contents: CellarContents;
  /** The last failure of a push or pull. A successful pull clears it. */
  syncError: unknown;
}

export const INITIAL_REPLICA_STATE: ReplicaState = {
  isLoaded: false,
  cache: EMPTY_CACHE,
  outbox: [],
  contents: EMPTY_CACHE,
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
    const { cacheStorage, outboxStorage } = this.options;
    this.loading ??= Promise.all([cacheStorage.readCache(), outboxStorage.readEntries()]).then(
      ([cache, outbox]) => {
        this.nextSequence = (outbox.at(-1)?.sequence ?? 0) + 1;
        this.updateState({ cache, outbox, isLoaded: true });
      },
      error => {
        this.loading = null;
        throw error;
      },
    );
    return this.loading;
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
      let entry = this.state.outbox.find(isPendingEntry);
      while (entry) {
        if (this.sentOperationIds.length >= CHECKPOINT_INTERVAL) {
          await this.saveCheckpoint();
        }
        await this.sendEntry(entry);
        entry = this.state.outbox.find(isPendingEntry);
      }
      await this.commitWithWines(this.state.cache);
    });
  }

  /** Reads the records that changed since the last pull, and their wines. */
  pullChanges(): Promise<void> {
    return this.runSyncTask(async () => {
      const results = await Promise.all(TABLE_NAMES.map(table => this.pullTable(table)));
      const { cache } = this.state;
      await this.commitWithWines({
        ...cache,
        tables: mergeBatches(cache.tables, results),
        cursors: Object.fromEntries(results.map(({ table, cursor }) => [table, cursor])),
      });
      this.store.setState({ syncError: null });
    });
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
    ]);
  }

  private updateState(update: Partial<Pick<ReplicaState, 'cache' | 'outbox' | 'isLoaded'>>): void {
    if (!this.isDestroyed) {
      const { cache, outbox } = { ...this.state, ...update };
      this.store.setState({ ...update, contents: applyOutbox(cache, outbox) });
    }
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
    // Throws if the operation conflicts with what the member sees.
    applyOperation(this.state.contents.tables, operation, entry.createdAt);
    assertOutboxFits([...this.state.outbox, entry]);
    await this.options.outboxStorage.saveEntry(entry);
    this.updateState({ outbox: [...this.state.outbox, entry] });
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
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    let batches: RecordBatch[];
    try {
      batches = await this.options.server.sendOperation(entry.operation);
    } catch (error) {
      if (error instanceof AppError && REFUSAL_CODES.includes(error.code)) {
        return this.recordRefusal({ ...entry, refusalReason: error.message });
      }
      throw error;
    }
    const { cache } = this.state;
    this.sentOperationIds.push(entry.operation.id);
    this.updateState({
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

  private async pullTable(table: TableName) {
    const cursor = this.state.cache.cursors[table] ?? INITIAL_CURSOR;
    const startedAt = Date.now();
    const { records } = await this.options.server.fetchChanges(table, cursor.minUpdatedAt);
    return {
      table,
      records,
      cursor: advanceCursor(cursor, { records, startedAt, finishedAt: Date.now() }),
    };
  }

  /** Downloads the wines that `cache` lacks, then makes it current. A failure keeps the progress. */
  private async commitWithWines(cache: CellarCache): Promise<void> {
    const wines: Wine[] = [];
    try {
      for (const wineIds of chunk(listMissingWineIds(cache), MAX_WINES_PER_REQUEST)) {
        wines.push(...(await this.options.server.fetchWines(wineIds)));
      }
    } finally {
      const [saveResult] = await Promise.allSettled([
        this.options.cacheStorage.saveWineDetails(wines),
      ]);
      const hasDetails = saveResult.status === 'fulfilled';
      this.updateState({
        cache: { ...cache, wines: addWines(cache.wines, wines, { hasDetails }) },
      });
    }
  }
}
