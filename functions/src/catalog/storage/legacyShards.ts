import times from 'lodash/times';
import { firestore } from '../../platform/database';
import type { UnratedEntry } from '../catalogEntry';
import { parseGzippedJson } from './gzippedJson';
import { snapshotCollection } from './snapshotStore';
import { ENTRY_DEFAULTS } from './storedEntries';

// Release 1.0 stored the catalog in fixed shards. They are read until a snapshot replaces them.

const WINE_SHARD_COUNT = 30;

export async function readShards(prefix: string, shardCount: number) {
  const references = times(shardCount, index => snapshotCollection.doc(`${prefix}-${index}`));
  return (await firestore.getAll(...references)).filter(shard => shard.exists);
}

export async function readLegacyEntries(): Promise<UnratedEntry[]> {
  const shards = await readShards('items', WINE_SHARD_COUNT);
  const entryLists = await Promise.all(
    shards.map(shard => parseGzippedJson<Required<UnratedEntry>[]>(shard.get('gzippedJson'))),
  );
  return entryLists.flat().map(entry => ({ ...ENTRY_DEFAULTS, ...entry }));
}
