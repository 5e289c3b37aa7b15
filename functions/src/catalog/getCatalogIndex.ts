import { findTermsInTokens } from '@corklight/core/knowledge/findWineTerms';
import { listStyles } from '@corklight/core/knowledge/styles';
import type { Ratings } from '@corklight/core/ratings';
import { TIERS, type Tier } from '@corklight/core/tiers';
import type { CatalogEntry } from './catalogEntry';
import { createCatalogIndex, openStoredCatalog, type CatalogIndex } from './catalogIndex';
import { readStoredCatalog } from './storage/catalogStore';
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

function applyRatings(wineId: string, ratings: Ratings, entryIndex?: number): void {
  index.setRatings(wineId, ratings, entryIndex);
  tierCollections = null;
}

/** Builds the memoized tables that the first search or pick would otherwise wait for. */
function prepareWineKnowledge(): void {
  findTermsInTokens([]);
  listStyles();
}

/** Returns null if `index` has the published catalog. */
async function readChangedCatalog() {
  const isCurrent =
    indexGeneration !== undefined && indexGeneration === (await readGeneration('catalog'));
  return isCurrent ? null : readStoredCatalog(prepareWineKnowledge);
}

async function refreshIndex(): Promise<CatalogIndex> {
  const reads = [readChangedCatalog(), ratingReplica.refreshRatings(applyRatings)] as const;
  // Even after a failure, both must end before the next refresh starts.
  await Promise.allSettled(reads);
  const [catalog] = await Promise.all(reads);
  if (catalog) {
    index = openStoredCatalog(catalog.value);
    indexGeneration = catalog.generation;
    tierCollections = null;
    ratingReplica.visitRatings(applyRatings);
  } else {
    // A call that loads the catalog is slow already, so the next call does this.
    await ratingReplica.renewCheckpoint(index.listWineIds);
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
