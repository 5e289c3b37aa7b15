import { COLLECTIONS } from '@corklight/core/collections';
import { idSchema } from '@corklight/core/primitives';
import { z } from 'zod';
import { firestore, readDocument } from '../platform/database';

const redirectSchema = z.object({ mergedIntoId: idSchema.optional() });

async function readMergedIntoId(collectionName: string, id: string): Promise<string | undefined> {
  const reference = firestore.collection(collectionName).doc(id);
  return (await readDocument(reference, redirectSchema))?.mergedIntoId;
}

/** Returns the id of the wine that `wineId` was merged into, or else `wineId`. */
export async function resolveWineId(wineId: string): Promise<string> {
  return (await readMergedIntoId(COLLECTIONS.wines, wineId)) ?? wineId;
}

/** Returns the id of the winery that now has the wines of `wineryId`, which may have moved repeatedly. */
export async function resolveWineryId(wineryId: string): Promise<string> {
  const mergedIntoId = await readMergedIntoId(COLLECTIONS.wineries, wineryId);
  return mergedIntoId ? resolveWineryId(mergedIntoId) : wineryId;
}
