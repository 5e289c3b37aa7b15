import { applyOperation } from '@corklight/core/cellar/applyOperation';
import { createTablesDraft, listLiveRecords } from '@corklight/core/cellar/tables';
import type { CellarContents } from '@corklight/core/cellar/wineLookup';
import { AppError } from '@corklight/core/errors';
import { isPrivateWineId, wineSummarySchema, type WineSummary } from '@corklight/core/wine';
import uniq from 'lodash/uniq';
import type { CellarCache } from './cacheStorage';
import { isPendingEntry, type OutboxEntry } from './outboxStorage';

type CachedWines = CellarCache['wines'];

export function addWines(
  wines: CachedWines,
  newWines: WineSummary[],
  { hasDetails }: { hasDetails: boolean },
): CachedWines {
  if (newWines.length === 0) {
    return wines;
  }
  const winesById = new Map(wines);
  newWines.forEach(wine =>
    winesById.set(wine.id, { ...wineSummarySchema.parse(wine), hasDetails }),
  );
  return winesById;
}

/** Adds the catalog wines that `entries` carry and `wines` lacks. */
export function addEntryWines(wines: CachedWines, entries: OutboxEntry[]): CachedWines {
  const newWines = entries
    .flatMap(entry => entry.wine ?? [])
    .filter(wine => !isPrivateWineId(wine.id) && !wines.has(wine.id));
  return addWines(wines, newWines, { hasDetails: false });
}

/** The catalog wines of live records whose details are not stored. */
export function listMissingWineIds({ tables, wines }: CellarCache): string[] {
  const records = [...listLiveRecords(tables.cellarBottles), ...listLiveRecords(tables.tastings)];
  const wineIds = records.map(record => record.wineId);
  return uniq(wineIds.filter(id => !isPrivateWineId(id) && !wines.get(id)?.hasDetails));
}

/** What the member sees: the server's state with the pending operations applied in order. */
export function applyOutbox(cache: CellarCache, outbox: OutboxEntry[]): CellarContents {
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
  return { tables, wines: addEntryWines(cache.wines, outbox) };
}
