import { COLLECTIONS } from '@corklight/core/collections';
import type { Winery } from '@corklight/core/wine';
import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';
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

/** A listed wine, and the entry that takes its place: its new version, or the wine that it duplicates. */
export interface Replacement {
  entry: UnratedEntry;
  successor: UnratedEntry;
}

/** `successorIds` maps ids of `entries` to ids of `newEntries`. A pair with an unlisted wine is omitted. */
export function listReplacements(
  entries: UnratedEntry[],
  newEntries: UnratedEntry[],
  successorIds: Map<string, string>,
): Replacement[] {
  const newEntriesById = new Map(newEntries.map(entry => [entry.id, entry]));
  return entries.flatMap(entry => {
    const successor = newEntriesById.get(successorIds.get(entry.id) ?? '');
    return successor ? { entry, successor } : [];
  });
}

export function retireEntries(contents: CatalogContents, entries: UnratedEntry[]): CatalogContents {
  return {
    entries: difference(contents.entries, entries),
    withdrawnWines: [
      ...contents.withdrawnWines,
      ...entries.map(entry => ({ entry, mergedIntoId: null })),
    ],
  };
}

function createRedirect({ entry, successor }: Replacement): Winery & { mergedIntoId: string } {
  return {
    id: entry.wineryId,
    name: entry.wineryName,
    country: entry.country,
    region: '',
    description: `Its wines are listed under “${successor.wineryName}”.`,
    mergedIntoId: successor.wineryId,
  };
}

/**
 * Describes the wineries of `changedEntries` and `replacements` from their wines. One that lost its
 * last wine to another winery redirects there, because links and cached wines hold its id.
 */
export async function writeWineries(
  { entries }: CatalogContents,
  changedEntries: UnratedEntry[],
  replacements: Replacement[] = [],
): Promise<void> {
  const wineryIds = new Set([
    ...changedEntries.map(entry => entry.wineryId),
    ...replacements.flatMap(({ entry, successor }) => [entry.wineryId, successor.wineryId]),
  ]);
  const wineries = buildWineries(entries.filter(entry => wineryIds.has(entry.wineryId)));
  const listedIds = new Set(wineries.map(winery => winery.id));
  const redirects = replacements
    .filter(({ entry }) => !listedIds.has(entry.wineryId))
    .map(createRedirect);
  // The wineries come first, which removes their old redirects before a new one can form a loop.
  for (const documents of [wineries, uniqBy(redirects, 'id')]) {
    await writeInBatches(documents, (batch, winery) =>
      batch.set(firestore.collection(COLLECTIONS.wineries).doc(winery.id), winery),
    );
  }
}
