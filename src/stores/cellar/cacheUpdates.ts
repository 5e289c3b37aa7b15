import { MAX_WINES_PER_REQUEST } from '@corklight/core/catalog';
import { applyOperation } from '@corklight/core/cellar/applyOperation';
import { createTablesDraft, listLiveRecords, type Tables } from '@corklight/core/cellar/tables';
import { calculatePeakTriedCount } from '@corklight/core/cellar/triedCount';
import { isWineUnavailable, resolveNames } from '@corklight/core/cellar/wineLookup';
import { AppError } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import { isPastWine } from '@corklight/core/transfer/pastWines';
import {
  isPrivateWineId,
  wineSummarySchema,
  type Wine,
  type WineSummary,
} from '@corklight/core/wine';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { CachedWine } from '../formats/cellarCache';
import { EMPTY_CACHE, type CacheStorage, type CellarCache } from './cacheStorage';
import { isPendingEntry, type OutboxEntry } from './outboxStorage';

export const WINE_MAX_AGE_MS = DAY_MS;

type CachedWines = CellarCache['wines'];

/** The records and wines that the member sees. */
export type VisibleContents = Omit<CellarCache, 'cursors'>;

export function toStoredSummary(wine: WineSummary) {
  return { ...wineSummarySchema.parse(wine), ...resolveNames(wine) };
}

export function addWines(
  wines: CachedWines,
  newWines: WineSummary[],
  status: Pick<CachedWine, 'hasDetails' | 'fetchedAt'>,
): CachedWines {
  if (newWines.length === 0) {
    return wines;
  }
  const winesById = new Map(wines);
  newWines.forEach(wine => winesById.set(wine.id, { ...toStoredSummary(wine), ...status }));
  return winesById;
}

/** Adds the catalog wines that `entries` carry and `wines` lacks. */
export function addEntryWines(wines: CachedWines, entries: OutboxEntry[]): CachedWines {
  const newWines = entries
    .flatMap(entry => entry.wine ?? [])
    .filter(wine => !isPrivateWineId(wine.id) && !isWineUnavailable(wine) && !wines.has(wine.id));
  return addWines(wines, newWines, { hasDetails: false, fetchedAt: 0 });
}

/** Resolves the names of the catalog wines that an earlier release stored. */
function resolveOutdatedWines(wines: CachedWines): CachedWines {
  const newEntries = [...wines.values()]
    .filter(wine => wine.yearsByName === undefined)
    .map(wine => [wine.id, { ...wine, ...resolveNames(wine) }] as const);
  return newEntries.length > 0 ? new Map([...wines, ...newEntries]) : wines;
}

/** Adds the style of each private wine that is new or has changed. */
function resolvePrivateStyles({
  tables,
  privateStyles,
}: CellarCache): CellarCache['privateStyles'] {
  const newEntries = listLiveRecords(tables.privateWines)
    .filter(wine => privateStyles.get(wine.id)?.updatedAt !== wine.updatedAt)
    .map(
      wine =>
        [wine.id, { wineId: wine.id, updatedAt: wine.updatedAt, ...resolveNames(wine) }] as const,
    );
  return newEntries.length > 0 ? new Map([...privateStyles, ...newEntries]) : privateStyles;
}

/**
 * Resolves to `cache` with `downloadedWines` and all names resolved, once that is saved. It
 * also resolves if the save fails, which the sync's final checkpoint then repeats and reports.
 */
export async function saveWithWines(
  storage: CacheStorage,
  cache: CellarCache,
  downloadedWines: Wine[],
): Promise<CellarCache> {
  const [detailsResult] = await Promise.allSettled([storage.saveWineDetails(downloadedWines)]);
  const status = { hasDetails: detailsResult.status === 'fulfilled', fetchedAt: Date.now() };
  const newCache = {
    ...cache,
    wines: addWines(resolveOutdatedWines(cache.wines), downloadedWines, status),
    privateStyles: resolvePrivateStyles(cache),
  };
  await Promise.allSettled([storage.saveCache(newCache)]);
  return newCache;
}

function listCatalogWineIds({ cellarBottles, tastings }: Tables): string[] {
  const pastWines = [...cellarBottles.values()].filter(isPastWine);
  const records = [...listLiveRecords(cellarBottles), ...listLiveRecords(tastings), ...pastWines];
  return uniq(records.map(record => record.wineId)).filter(id => !isPrivateWineId(id));
}

/** The catalog wines of live records whose details are not stored. */
export function listMissingWineIds({ tables, wines }: CellarCache): string[] {
  return listCatalogWineIds(tables).filter(id => !wines.get(id)?.hasDetails);
}

/** The stored wines of live records that are due for a download, oldest first, for one request. */
export function listStaleWines({ tables, wines }: CellarCache, maxAgeMs: number): CachedWine[] {
  const now = Date.now();
  const staleWines = listCatalogWineIds(tables)
    .flatMap(id => wines.get(id) ?? [])
    // `fetchedAt` is in the future after the device's clock is set back.
    .filter(wine => wine.hasDetails && Math.abs(now - wine.fetchedAt) >= maxAgeMs);
  return sortBy(staleWines, 'fetchedAt').slice(0, MAX_WINES_PER_REQUEST);
}

/** What the member sees: the server's state with the pending operations applied in order. */
export function applyOutbox(cache: CellarCache, outbox: OutboxEntry[]): VisibleContents {
  const { tables, writeBatch } = createTablesDraft(cache.tables);
  for (const entry of outbox.filter(isPendingEntry)) {
    try {
      applyOperation(tables, entry.operation, entry.createdAt).forEach(writeBatch);
    } catch (error) {
      // The server decides about an operation that conflicts with the cache.
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  }
  return { tables, wines: addEntryWines(cache.wines, outbox), privateStyles: cache.privateStyles };
}

/**
 * The highest number of tried wines from now until the server has applied `outbox`. Sequence numbers
 * replace the timestamps, because the device's clock can differ from the server's.
 */
export function predictPeakTriedCount(
  syncedTastings: Tables['tastings'],
  outbox: OutboxEntry[],
): number {
  const tastings = new Map(
    listLiveRecords(syncedTastings).map(tasting => [tasting.id, { ...tasting, createdAt: 0 }]),
  );
  const { tables } = applyOutbox(
    { ...EMPTY_CACHE, tables: { ...EMPTY_CACHE.tables, tastings } },
    outbox.map(entry => ({ ...entry, createdAt: entry.sequence })),
  );
  return calculatePeakTriedCount([...tables.tastings.values()]);
}
