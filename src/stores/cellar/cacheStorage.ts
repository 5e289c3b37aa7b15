import type { PullCursor } from '@corklight/core/cellar/pullCursor';
import {
  EMPTY_TABLES,
  TABLE_NAMES,
  type TableName,
  type Tables,
} from '@corklight/core/cellar/tables';
import type { ResolvedStyle } from '@corklight/core/cellar/wineLookup';
import type { Wine } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import type { KeyValueStore } from '../../device/types';
import { reportError } from '../../utils/errorReporting';
import {
  cachedWinesFormat,
  privateStylesFormat,
  TABLE_FORMATS,
  wineDetailsFormat,
  type CachedWine,
} from '../formats/cellarCache';
import { getFormatVersion, type StoredFormat } from '../formats/storedFormat';
import { parseStoredJson } from '../storedJson';

const DETAIL_SHARD_COUNT = 32;

/** The last known state of the server. */
export interface CellarCache {
  tables: Tables;
  /** A table has a cursor once it has been downloaded in full. */
  cursors: Partial<Record<TableName, PullCursor>>;
  wines: ReadonlyMap<string, CachedWine>;
  privateStyles: ReadonlyMap<string, ResolvedStyle>;
}

export const EMPTY_CACHE: CellarCache = {
  tables: EMPTY_TABLES,
  cursors: {},
  wines: new Map(),
  privateStyles: new Map(),
};

function getShardName(index: number): string {
  return `wineDetails${index}`;
}

function findShardName(wineId: string): string {
  return getShardName(
    sumBy([...wineId], character => character.charCodeAt(0)) % DETAIL_SHARD_COUNT,
  );
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
}

/** Stores one blob a table. Complete wines are sharded, and are read only when one is opened. */
export function createCacheStorage(blobStore: KeyValueStore, userId: string, appVersion: string) {
  let savedCache = EMPTY_CACHE;
  let isRemoved = false;
  const getKey = (name: string) => `cellar-${userId}-${name}`;

  async function readBlob<Content>(name: string, format: StoredFormat<Content>) {
    const text = await blobStore.getItem(getKey(name)).catch(error => {
      reportError(error, { kind: 'storage', source: format.name });
      return null;
    });
    return text === null ? null : parseStoredJson(text, format, 'content');
  }

  async function writeBlob<Content>(name: string, format: StoredFormat<Content>, content: Content) {
    if (!isRemoved) {
      const text = JSON.stringify({ version: getFormatVersion(format), content });
      await blobStore.setItem(getKey(name), text);
    }
  }

  async function readTable<Name extends TableName>(table: Name) {
    const content = await readBlob(table, TABLE_FORMATS[table]);
    return { table, cursor: content?.cursor, records: indexById(content?.records ?? []) };
  }

  function writeTable<Name extends TableName>(table: Name, { cursors, tables }: CellarCache) {
    const content = { cursor: cursors[table], records: [...tables[table].values()] };
    return writeBlob(table, TABLE_FORMATS[table], content);
  }

  async function readPrivateStyles(): Promise<ResolvedStyle[]> {
    const content = await readBlob('privateStyles', privateStylesFormat);
    return content?.appVersion === appVersion ? content.styles : [];
  }

  async function readShard(name: string): Promise<Wine[]> {
    return (await readBlob(name, wineDetailsFormat)) ?? [];
  }

  return {
    /** Never rejects: an unreadable blob is reported, and its content is downloaded again. */
    async readCache(): Promise<CellarCache> {
      const [storedTables, wines, privateStyles] = await Promise.all([
        Promise.all(TABLE_NAMES.map(readTable)),
        readBlob('wines', cachedWinesFormat),
        readPrivateStyles(),
      ]);
      savedCache = {
        tables: {
          ...EMPTY_TABLES,
          ...Object.fromEntries(storedTables.map(({ table, records }) => [table, records])),
        },
        cursors: Object.fromEntries(storedTables.map(({ table, cursor }) => [table, cursor])),
        wines: indexById(wines ?? []),
        privateStyles: new Map(privateStyles.map(style => [style.wineId, style])),
      };
      return savedCache;
    },

    /** Writes the parts of `cache` that changed since it was last read or saved. */
    async saveCache(cache: CellarCache): Promise<void> {
      if (cache.wines !== savedCache.wines) {
        await writeBlob('wines', cachedWinesFormat, [...cache.wines.values()]);
      }
      if (cache.privateStyles !== savedCache.privateStyles) {
        const styles = [...cache.privateStyles.values()];
        await writeBlob('privateStyles', privateStylesFormat, { appVersion, styles });
      }
      for (const table of TABLE_NAMES) {
        if (
          cache.tables[table] !== savedCache.tables[table] ||
          cache.cursors[table] !== savedCache.cursors[table]
        ) {
          await writeTable(table, cache);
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
        await writeBlob(name, wineDetailsFormat, unionBy(newWines, await readShard(name), 'id'));
      }
    },

    /** Later writes are ignored. */
    async removeCache(): Promise<void> {
      isRemoved = true;
      const names = [
        ...TABLE_NAMES,
        'wines',
        'privateStyles',
        ...range(DETAIL_SHARD_COUNT).map(getShardName),
      ];
      await Promise.all(names.map(name => blobStore.removeItem(getKey(name))));
    },
  };
}
export type CacheStorage = ReturnType<typeof createCacheStorage>;
