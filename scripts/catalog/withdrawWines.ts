import { COLLECTIONS } from '@corklight/core/collections';
import { normalizeText } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import type {
  CatalogContents,
  UnratedEntry,
  WithdrawnWine,
} from '../../functions/src/catalog/catalogEntry';
import {
  readPublishedCatalog,
  updatePublishedCatalog,
} from '../../functions/src/catalog/storage/catalogStore';
import { firestore } from '../../functions/src/platform/database';
import { moveMemberRecords } from './moveMemberRecords';
import { writeWineries } from './publishEntries';

export function formatEntry(entry: UnratedEntry): string {
  const facts = [entry.type, entry.region, `id ${entry.id}`].filter(Boolean);
  return `${formatWineTitle(entry)} (${facts.join(', ')})`;
}

/** Finds listed and withdrawn wines by id or exact title. Throws unless each names exactly one. */
export async function findPublishedWines(idsOrTitles: string[]): Promise<UnratedEntry[]> {
  const { entries, withdrawnWines } = await readPublishedCatalog();
  const allEntries = [...entries, ...withdrawnWines.map(wine => wine.entry)];
  return idsOrTitles.map(text => {
    const title = normalizeText(text);
    const matches = allEntries.filter(
      entry => entry.id === text || normalizeText(formatWineTitle(entry)) === title,
    );
    if (matches.length === 0) {
      throw new Error(`No wine has the id or the title "${text}". Nothing was changed.`);
    }
    if (matches.length > 1) {
      throw new Error(
        `Several wines have the title "${text}". Pass an id:\n${matches.map(formatEntry).join('\n')}`,
      );
    }
    return matches[0];
  });
}

function assertNotMerged(
  { withdrawnWines }: CatalogContents,
  wineId: string,
  allowedTargetId: string | null = null,
): void {
  const mergedIntoId = withdrawnWines.find(({ entry }) => entry.id === wineId)?.mergedIntoId;
  if (mergedIntoId && mergedIntoId !== allowedTargetId) {
    throw new Error(`Wine ${wineId} is already merged into ${mergedIntoId}. Nothing was changed.`);
  }
}

/** The documents stay, so that old links, unsent edits and members' records of them keep working. */
async function withdrawWines(
  wineIds: string[],
  mergedIntoId: string | null,
): Promise<WithdrawnWine[]> {
  let withdrawnWines: WithdrawnWine[] = [];
  await updatePublishedCatalog(async contents => {
    wineIds.forEach(wineId => assertNotMerged(contents, wineId, mergedIntoId));
    const entries = contents.entries.filter(entry => !wineIds.includes(entry.id));
    const successor = entries.find(entry => entry.id === mergedIntoId);
    if (mergedIntoId && !successor) {
      throw new Error(
        `The target ${mergedIntoId} is retired, merged or among the duplicates. Nothing was changed.`,
      );
    }
    const removedEntries = contents.entries.filter(entry => wineIds.includes(entry.id));
    // Wines that were merged into one of `wineIds` follow it, so that no redirect leads to another.
    const isAffected = (wine: WithdrawnWine) =>
      wineIds.includes(wine.entry.id) ||
      (mergedIntoId !== null && wineIds.includes(wine.mergedIntoId ?? ''));
    withdrawnWines = [
      ...contents.withdrawnWines.map(wine => (isAffected(wine) ? { ...wine, mergedIntoId } : wine)),
      ...removedEntries.map(entry => ({ entry, mergedIntoId })),
    ];
    const newContents = { entries, withdrawnWines };
    const replacements = removedEntries.flatMap(entry => (successor ? { entry, successor } : []));
    await writeWineries(newContents, removedEntries, replacements);
    return newContents;
  });
  return withdrawnWines;
}

/** Removes wines from search, picks and scans. Later imports of their rows do not bring them back. */
export async function retireWines(wineIds: string[]): Promise<void> {
  await withdrawWines(wineIds, null);
}

export function restoreWines(wineIds: string[]): Promise<void> {
  return updatePublishedCatalog(async contents => {
    wineIds.forEach(wineId => assertNotMerged(contents, wineId));
    const restoredEntries = contents.withdrawnWines
      .map(wine => wine.entry)
      .filter(entry => wineIds.includes(entry.id));
    const newContents = {
      entries: [...contents.entries, ...restoredEntries],
      withdrawnWines: contents.withdrawnWines.filter(({ entry }) => !wineIds.includes(entry.id)),
    };
    await writeWineries(newContents, restoredEntries);
    return newContents;
  });
}

/** Redirects duplicates to `targetId` and moves members' records. A rerun moves those that arrived since. */
export async function mergeWines(duplicateIds: string[], targetId: string): Promise<void> {
  const withdrawnWines = await withdrawWines(duplicateIds, targetId);
  for (const { entry } of withdrawnWines.filter(wine => wine.mergedIntoId === targetId)) {
    await firestore.collection(COLLECTIONS.wines).doc(entry.id).update({ mergedIntoId: targetId });
    await moveMemberRecords(entry.id, targetId);
  }
}
