import { EMPTY_RATINGS, type Ratings } from '@corklight/core/ratings';
import { TIERS, type Tier } from '@corklight/core/tiers';
import { AggregateField, type DocumentSnapshot, type Timestamp } from 'firebase-admin/firestore';
import sum from 'lodash/sum';
import { firestore } from '../platform/database';
import type { CatalogEntry } from './catalogEntry';
import { createCatalogIndex, type CatalogIndex } from './catalogIndex';
import { decodeItems, getShardVersion } from './shards';
import {
  decodeRatingShard,
  isRatingShard,
  snapshotCollection,
  type UnratedEntry,
} from './snapshots';
import { buildTierCollection } from './tierCollections';

/** A server timestamp precedes its commit, so each change query overlaps the previous one. */
const QUERY_OVERLAP_MS = 10_000;

const versionsByShard = new Map<string, number>();
const entriesByShard = new Map<string, CatalogEntry[]>();
const ratingsByWineId = new Map<string, Ratings>();
let index = createCatalogIndex([]);
let tierCollections: { tier: Tier; wines: CatalogEntry[] }[] | null = null;
let lastReadTime: Timestamp | null = null;
let previousRefresh: Promise<unknown> = Promise.resolve();
let queuedRefresh: Promise<CatalogIndex> | null = null;

async function readChangedShards(): Promise<{ shards: DocumentSnapshot[]; readTime: Timestamp }> {
  if (!lastReadTime) {
    const { docs, readTime } = await snapshotCollection.get();
    return { shards: docs, readTime };
  }
  // The sum costs one read, whereas the query below costs one for each recently changed shard.
  const totals = await snapshotCollection
    .aggregate({ version: AggregateField.sum('version') })
    .get();
  if (totals.data().version === sum([...versionsByShard.values()])) {
    return { shards: [], readTime: totals.readTime };
  }
  const { docs, readTime } = await snapshotCollection
    .where('updatedAt', '>', new Date(lastReadTime.toMillis() - QUERY_OVERLAP_MS))
    .select('version')
    .get();
  const references = docs
    .filter(shard => versionsByShard.get(shard.id) !== getShardVersion(shard))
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
  if (shards.length > 0) {
    tierCollections = null;
  }
  shards.forEach(shard => versionsByShard.set(shard.id, getShardVersion(shard)));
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

/** Returns the collections as of the latest `getCatalogIndex`. They are rebuilt after each change. */
export function getTierCollections() {
  tierCollections ??= TIERS.map(tier => ({
    tier,
    wines: buildTierCollection(index.entries, tier),
  }));
  return tierCollections;
}
