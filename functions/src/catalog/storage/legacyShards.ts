import times from 'lodash/times';
import { firestore } from '../../platform/database';
import type { CatalogEntry } from '../catalogEntry';
import { parseGzippedJson } from './gzippedJson';
import { snapshotCollection } from './snapshotStore';
import { ENTRY_DEFAULTS } from './storedCatalog';

// Release 1.0 stored the catalog in fixed shards. They are read until a snapshot replaces them.

const WINE_SHARD_COUNT = 30;
const RATING_SHARD_COUNT = 16;

async function readShards(prefix: string, shardCount: number) {
  const references = times(shardCount, index => snapshotCollection.doc(`${prefix}-${index}`));
  return (await firestore.getAll(...references)).filter(shard => shard.exists);
}

export async function readLegacyEntries(): Promise<CatalogEntry[]> {
  const shards = await readShards('items', WINE_SHARD_COUNT);
  const entryLists = await Promise.all(
    shards.map(shard => parseGzippedJson<CatalogEntry[]>(shard.get('gzippedJson'))),
  );
  return entryLists.flat().map(entry => ({ ...ENTRY_DEFAULTS, ...entry }));
}

/** Each wine's numbers are the average and the count: overall, then for each tier. */
export async function readLegacyRatings(): Promise<[wineId: string, numbers: number[]][]> {
  const shards = await readShards('ratings', RATING_SHARD_COUNT);
  return shards
    .flatMap(shard => Object.entries<string>(shard.get('ratings')))
    .map(([wineId, json]) => [wineId, JSON.parse(json).flat()]);
}
