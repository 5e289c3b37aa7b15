import { COLLECTIONS } from '@corklight/core/collections';
import type { CatalogContents, UnratedEntry } from '../../functions/src/catalog/catalogEntry';
import { firestore } from '../../functions/src/platform/database';
import { buildWineries } from '../../server_core/wineries';
import { writeInBatches } from './writeInBatches';

/** Adds `newEntries` or replaces them by id. A retired or merged wine stays withdrawn. */
export function upsertEntries(
  contents: CatalogContents,
  newEntries: UnratedEntry[],
): CatalogContents {
  const unplacedEntries = new Map(newEntries.map(entry => [entry.id, entry]));
  function replaceEntry(entry: UnratedEntry): UnratedEntry {
    const newEntry = unplacedEntries.get(entry.id);
    unplacedEntries.delete(entry.id);
    return newEntry ?? entry;
  }
  const withdrawnWines = contents.withdrawnWines.map(wine => ({
    ...wine,
    entry: replaceEntry(wine.entry),
  }));
  const entries = contents.entries.map(replaceEntry);
  return { entries: [...entries, ...unplacedEntries.values()], withdrawnWines };
}

/** Describes each of `wineryIds` from its wines, and deletes those that no wine refers to. */
export async function writeWineries(
  { entries, withdrawnWines }: CatalogContents,
  wineryIds: Set<string>,
) {
  const collection = firestore.collection(COLLECTIONS.wineries);
  const wineries = buildWineries(entries.filter(entry => wineryIds.has(entry.wineryId)));
  await writeInBatches(wineries, (batch, winery) => batch.set(collection.doc(winery.id), winery));

  const usedIds = new Set([
    ...wineries.map(winery => winery.id),
    ...withdrawnWines.flatMap(({ entry, mergedIntoId }) => (mergedIntoId ? [] : entry.wineryId)),
  ]);
  const unusedIds = [...wineryIds].filter(wineryId => !usedIds.has(wineryId));
  await writeInBatches(unusedIds, (batch, wineryId) => batch.delete(collection.doc(wineryId)));
}
