import type { Ratings } from '@corklight/core/ratings';
import { TIERS, type Tier } from '@corklight/core/tiers';
import type { CatalogEntry } from './catalogEntry';
import { createCatalogIndex, type CatalogIndex } from './catalogIndex';
import { readPublishedCatalog } from './storage/catalogStore';
import { RatingReplica } from './storage/ratingReplica';
import { readGeneration } from './storage/snapshotStore';
import { buildTierCollection } from './tierCollections';

const ratingReplica = new RatingReplica();
let index = createCatalogIndex([]);
/** Undefined until the catalog is first read. */
let indexGeneration: string | null | undefined;
let tierCollections: { tier: Tier; wines: CatalogEntry[] }[] | null = null;
let previousRefresh: Promise<unknown> = Promise.resolve();
let queuedRefresh: Promise<CatalogIndex> | null = null;

/** Updates the entry in place, so that a rating invalidates nothing that is derived from its text. */
function applyRatings(wineId: string, ratings: Ratings, entryIndex = 0): void {
  // A current `entryIndex` saves a cold start from indexing every wine by id.
  const entry =
    index.entries[entryIndex]?.id === wineId ? index.entries[entryIndex] : index.getWine(wineId);
  // The id of a merged wine resolves to another wine, which has its own averages.
  if (entry?.id === wineId) {
    entry.ratingAvg = ratings.ratingAvg;
    entry.ratingCount = ratings.ratingCount;
    entry.ratingByTier = ratings.ratingByTier;
    tierCollections = null;
  }
}

/** Returns null if `index` has the published catalog. */
async function readChangedCatalog() {
  const isCurrent =
    indexGeneration !== undefined && indexGeneration === (await readGeneration('index'));
  return isCurrent ? null : readPublishedCatalog();
}

async function refreshIndex(): Promise<CatalogIndex> {
  const reads = [readChangedCatalog(), ratingReplica.refreshRatings(applyRatings)] as const;
  // Even after a failure, both must end before the next refresh starts.
  await Promise.allSettled(reads);
  const [catalog] = await Promise.all(reads);
  if (catalog) {
    const { generation, entries, ...options } = catalog;
    index = createCatalogIndex(entries, options);
    indexGeneration = generation;
    tierCollections = null;
    ratingReplica.visitRatings(applyRatings);
  } else {
    // A call that loads the catalog is slow already, so the next call does this.
    await ratingReplica.renewCheckpoint(index.entries);
  }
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
