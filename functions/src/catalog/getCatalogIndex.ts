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
function applyRatings(ratings: Ratings, wineId: string): void {
  const entry = index.getWine(wineId);
  // The id of a merged wine resolves to another wine, which has its own averages.
  if (entry?.id === wineId) {
    entry.ratingAvg = ratings.ratingAvg;
    entry.ratingCount = ratings.ratingCount;
    entry.ratingByTier = ratings.ratingByTier;
    tierCollections = null;
  }
}

async function refreshWines(): Promise<void> {
  if (indexGeneration !== undefined && indexGeneration === (await readGeneration('index'))) {
    return;
  }
  const { generation, entries, ...options } = await readPublishedCatalog();
  index = createCatalogIndex(entries, options);
  indexGeneration = generation;
  tierCollections = null;
  ratingReplica.replayRatings(applyRatings);
}

async function refreshIndex(): Promise<CatalogIndex> {
  const refreshes = [refreshWines(), ratingReplica.refreshRatings(applyRatings)];
  // Even after a failure, both must end before the next refresh starts.
  await Promise.allSettled(refreshes);
  await Promise.all(refreshes);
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
