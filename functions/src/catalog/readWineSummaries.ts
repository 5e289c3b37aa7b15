import { COLLECTIONS } from '@corklight/core/collections';
import { wineSummarySchema, type WineSummary } from '@corklight/core/wine';
import { firestore, readDocumentsById } from '../platform/database';

/** Reads the wines' documents in one request, and keeps the order of `wineIds`. */
export async function readWineSummaries(wineIds: string[]): Promise<WineSummary[]> {
  const collection = firestore.collection(COLLECTIONS.wines);
  const winesById = await readDocumentsById(collection, wineIds, wineSummarySchema);
  return wineIds.flatMap(wineId => winesById.get(wineId) ?? []);
}
