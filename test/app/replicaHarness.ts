import { applyOperation, readOperationInputs } from '@corklight/core/cellar/applyOperation';
import type { Change, Operation } from '@corklight/core/cellar/operations';
import {
  EMPTY_TABLES,
  mergeBatches,
  type RecordBatch,
  type TableName,
} from '@corklight/core/cellar/tables';
import { AppError } from '@corklight/core/errors';
import type { WineSummary } from '@corklight/core/wine';
import uniqueId from 'lodash/uniqueId';
import { createCacheStorage } from '../../src/stores/cellar/cacheStorage';
import { createOutboxStorage } from '../../src/stores/cellar/outboxStorage';
import { createPhotoStorage } from '../../src/stores/cellar/photoStorage';
import { Replica } from '../../src/stores/cellar/replica';
import { buildWine } from '../support/catalog';
import { OWNER_ID } from '../support/cellarRecords';

function createMemoryStorage() {
  const storage = {
    items: new Map<string, string>(),
    isFull: false,
    getItem: async (key: string) => storage.items.get(key) ?? null,
    getAllKeys: async () => [...storage.items.keys()].reverse(),
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, storage.items.get(key) ?? null])),
    removeItem: (key: string) => storage.removeMany([key]),
    removeMany: async (keys: string[]) => keys.forEach(key => storage.items.delete(key)),
    async setItem(key: string, value: string) {
      if (storage.isFull) {
        throw new Error('Storage is full.');
      }
      storage.items.set(key, value);
    },
  };
  return storage;
}

/** An in-memory database that applies operations as the Firestore transaction does. */
export function createFakeServer(initialBatches: RecordBatch[] = []) {
  const server = {
    tables: mergeBatches(EMPTY_TABLES, initialBatches),
    readCount: 0,
    tokenIssuedAt: 0,
    /** The fields in which every catalog wine differs from the default. */
    wineOverrides: {},
    async sendOperation(operation: Operation) {
      const readBatches: RecordBatch[] = [];
      const inputs = await readOperationInputs(operation, async (table, ids) => {
        const batch = { table, records: ids.flatMap(id => server.tables[table].get(id) ?? []) };
        readBatches.push(batch);
        return batch;
      });
      const batches = applyOperation(inputs, operation, Date.now());
      server.tables = mergeBatches(server.tables, batches);
      return [...readBatches, ...batches];
    },
    fetchChanges(table: TableName, minUpdatedAt: number) {
      const records = [...server.tables[table].values()].filter(
        record => record.updatedAt >= minUpdatedAt,
      );
      server.readCount += records.length;
      return { table, records };
    },
    async fetchWines(wineIds: string[]) {
      server.readCount += wineIds.length;
      return wineIds.map(id => buildWine({ id, ...server.wineOverrides }));
    },
  };
  return server;
}

export type NetworkState = 'online' | 'offline' | 'losingReplies';

/** A replica with its own storage and network, which can be restarted. */
export function createTestDevice(server: ReturnType<typeof createFakeServer>) {
  const asyncStorage = createMemoryStorage();
  const blobStore = createMemoryStorage();
  const deniedOperationIds = new Set<string>();

  function failIfNetworkIs(network: NetworkState): void {
    if (device.network === network) {
      throw new AppError('offline', 'Needs a connection');
    }
  }

  function createReplica(userId: string, appVersion = '1.0.0'): Replica {
    return new Replica({
      outboxStorage: createOutboxStorage(asyncStorage, userId),
      cacheStorage: createCacheStorage(blobStore, userId, appVersion),
      photoStorage: createPhotoStorage(blobStore, userId),
      server: {
        async sendOperation(operation) {
          failIfNetworkIs('offline');
          if (deniedOperationIds.has(operation.id)) {
            throw new AppError('permission-denied', 'Denied.');
          }
          return server.sendOperation(operation).finally(() => failIfNetworkIs('losingReplies'));
        },
        fetchServerTime: async () => server.tokenIssuedAt,
        async fetchChanges(table, minUpdatedAt) {
          failIfNetworkIs('offline');
          return server.fetchChanges(table, minUpdatedAt);
        },
        async fetchWines(wineIds) {
          failIfNetworkIs('offline');
          return server.fetchWines(wineIds);
        },
      },
    });
  }

  const device = {
    asyncStorage,
    blobStore,
    deniedOperationIds,
    network: 'online' as NetworkState,
    replica: createReplica(OWNER_ID),
    getTables: () => device.replica.state.contents.tables,
    async submitChange(change: Change, wine: WineSummary | null = null) {
      const id = uniqueId('operation');
      await device.replica.enqueueOperation({ id, userId: OWNER_ID, change }, wine);
      return id;
    },
    async syncReplica() {
      await device.replica.pushOperations();
      await device.replica.pullChanges();
    },
    async restartApp(userId = OWNER_ID, appVersion?: string) {
      device.replica = createReplica(userId, appVersion);
      await device.replica.load();
    },
  };
  return device;
}
