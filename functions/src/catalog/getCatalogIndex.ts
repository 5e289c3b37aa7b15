import { EMPTY_RATINGS, type Ratings } from '@corklight/core/ratings';
import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../platform/database';
import type { CatalogEntry } from './catalogEntry';
import { createCatalogIndex, type CatalogIndex } from './catalogIndex';
import { decodeItems } from './shards';
import {
  decodeRatingShard,
  isRatingShard,
  snapshotCollection,
  type UnratedEntry,
} from './snapshots';

/** A server timestamp precedes its commit, so each change query overlaps the previous one. */
const QUERY_OVERLAP_MS = 10_000;

const updateTimesByShard = new Map<string, Timestamp | undefined>();
const entriesByShard = new Map<string, CatalogEntry[]>();
const ratingsByWineId = new Map<string, Ratings>();
let index = createCatalogIndex([]);
let lastReadTime: Timestamp | null = null;
let previousRefresh: Promise<unknown> = Promise.resolve();
let queuedRefresh: Promise<CatalogIndex> | null = null;

async function readChangedShards(): Promise<{ shards: DocumentSnapshot[]; readTime: Timestamp }> {
  if (!lastReadTime) {
    const { docs, readTime } = await snapshotCollection.get();
    return { shards: docs, readTime };
  }
  const { docs, readTime } = await snapshotCollection
    .where('updatedAt', '>', new Date(lastReadTime.toMillis() - QUERY_OVERLAP_MS))
    .select()
    .get();
  const references = docs
    .filter(shard => !updateTimesByShard.get(shard.id)?.isEqual(shard.updateTime))
    .map(shard => shard.ref);
  return { shards: references.length > 0 ? await firestore.getAll(...references) : [], readTime };
}

/** Updates the entries in place, so that a rating invalidates nothing that is derived from their text. */
function applyRatingShard(shard: DocumentSnapshot): void {
  for (const [wineId, ratings] of decodeRatingShard(shard)) {
    ratingsByWineId.set(wineId, ratings);
    const entry = index.getWine(wineId);
    if (entry) {
      Object.assign(entry, ratings);
    }
  }
}

function applyWineShard(shard: DocumentSnapshot): void {
  const entries = decodeItems<UnratedEntry>(shard).map(entry =>
    Object.assign(entry, ratingsByWineId.get(entry.id) ?? EMPTY_RATINGS),
  );
  entriesByShard.set(shard.id, entries);
}

async function refreshIndex(): Promise<CatalogIndex> {
  const { shards, readTime } = await readChangedShards();
  shards.filter(isRatingShard).forEach(applyRatingShard);
  const wineShards = shards.filter(shard => !isRatingShard(shard));
  if (wineShards.length > 0) {
    wineShards.forEach(applyWineShard);
    index = createCatalogIndex([...entriesByShard.values()].flat());
  }
  shards.forEach(shard => updateTimesByShard.set(shard.id, shard.updateTime));
  lastReadTime = readTime;
  return index;
}

/**
 * Returns this instance's index, with every import and rating committed before the call. One
 * refresh runs at a time, and the calls that arrive meanwhile share the next one.
 */
export function getCatalogIndex(): Promise<CatalogIndex> {
  if (!queuedRefresh) {
    queuedRefresh = Promise.allSettled([previousRefresh]).then(() => {
      queuedRefresh = null;
      return refreshIndex();
    });
    previousRefresh = queuedRefresh;
  }
  return queuedRefresh;
}
