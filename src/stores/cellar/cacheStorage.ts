import { pullCursorSchema, type PullCursor } from '@corklight/core/cellar/pullCursor';
import {
  EMPTY_TABLES,
  mergeBatches,
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type TableName,
  type Tables,
} from '@corklight/core/cellar/tables';
import { wineSchema, wineSummarySchema, type Wine } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import type { KeyValueStore } from '../../device/types';
import { parseStoredJson } from './storedJson';

/** A blob of another version is ignored, and its content is downloaded again. */
const CACHE_VERSION = 1;
const DETAIL_SHARD_COUNT = 32;

const cachedWineSchema = wineSummarySchema.extend({
  /** Whether the complete wine is stored too. */
  hasDetails: z.boolean(),
});
export type CachedWine = z.infer<typeof cachedWineSchema>;

/** The last known state of the server. */
export interface CellarCache {
  tables: Tables;
  /** A table has a cursor once it has been downloaded in full. */
  cursors: Partial<Record<TableName, PullCursor>>;
  wines: ReadonlyMap<string, CachedWine>;
}

export const EMPTY_CACHE: CellarCache = { tables: EMPTY_TABLES, cursors: {}, wines: new Map() };

function getShardName(index: number): string {
  return `wineDetails${index}`;
}

function findShardName(wineId: string): string {
  return getShardName(
    sumBy([...wineId], character => character.charCodeAt(0)) % DETAIL_SHARD_COUNT,
  );
}

/** Stores one blob a table. Complete wines are sharded, and are read only when one is opened. */
export function createCacheStorage(blobStore: KeyValueStore, userId: string) {
  let savedCache = EMPTY_CACHE;
  let isRemoved = false;
  const getKey = (name: string) => `cellar-${userId}-${name}`;

  async function readBlob<Content>(name: string, schema: z.ZodType<Content>) {
    const text = await blobStore.getItem(getKey(name)).catch(() => null);
    return parseStoredJson(text, z.object({ version: z.literal(CACHE_VERSION), content: schema }))
      ?.content;
  }

  async function writeBlob(name: string, content: unknown): Promise<void> {
    if (!isRemoved) {
      await blobStore.setItem(getKey(name), JSON.stringify({ version: CACHE_VERSION, content }));
    }
  }

  async function readTable<Name extends TableName>(table: Name) {
    const schema = z.object({
      cursor: pullCursorSchema.optional(),
      records: z.array(RECORD_SCHEMAS[table]),
    });
    const content = await readBlob(table, schema);
    return { table, cursor: content?.cursor, records: content?.records ?? [] };
  }

  async function readShard(name: string): Promise<Wine[]> {
    return (await readBlob(name, z.array(wineSchema))) ?? [];
  }

  return {
    /** Never rejects: an unreadable blob counts as empty. */
    async readCache(): Promise<CellarCache> {
      const [batches, wines = []] = await Promise.all([
        Promise.all(TABLE_NAMES.map(readTable)),
        readBlob('wines', z.array(cachedWineSchema)),
      ]);
      savedCache = {
        tables: mergeBatches(EMPTY_TABLES, batches),
        cursors: Object.fromEntries(batches.map(({ table, cursor }) => [table, cursor])),
        wines: new Map(wines.map(wine => [wine.id, wine])),
      };
      return savedCache;
    },

    /** Writes the parts of `cache` that changed since it was last read or saved. */
    async saveCache(cache: CellarCache): Promise<void> {
      if (cache.wines !== savedCache.wines) {
        await writeBlob('wines', [...cache.wines.values()]);
      }
      for (const table of TABLE_NAMES) {
        const cursor = cache.cursors[table];
        if (
          cache.tables[table] !== savedCache.tables[table] ||
          cursor !== savedCache.cursors[table]
        ) {
          await writeBlob(table, { cursor, records: [...cache.tables[table].values()] });
        }
      }
      savedCache = cache;
    },

    async readWineDetails(wineId: string): Promise<Wine | null> {
      return (await readShard(findShardName(wineId))).find(wine => wine.id === wineId) ?? null;
    },

    async saveWineDetails(wines: Wine[]): Promise<void> {
      for (const [name, newWines] of Object.entries(
        groupBy(wines, wine => findShardName(wine.id)),
      )) {
        await writeBlob(name, unionBy(newWines, await readShard(name), 'id'));
      }
    },

    /** Later writes are ignored. */
    async removeCache(): Promise<void> {
      isRemoved = true;
      const names = [...TABLE_NAMES, 'wines', ...range(DETAIL_SHARD_COUNT).map(getShardName)];
      await Promise.all(names.map(name => blobStore.removeItem(getKey(name))));
    },
  };
}
export type CacheStorage = ReturnType<typeof createCacheStorage>;
