import { COLLECTIONS } from '@corklight/core/collections';
import { idSchema } from '@corklight/core/primitives';
import { z } from 'zod';
import { firestore, readDocument } from '../platform/database';

const redirectSchema = z.object({ mergedIntoId: idSchema.optional() });

/** Returns the id of the wine that `wineId` was merged into, or else `wineId`. */
export async function resolveWineId(wineId: string): Promise<string> {
  const reference = firestore.collection(COLLECTIONS.wines).doc(wineId);
  return (await readDocument(reference, redirectSchema))?.mergedIntoId ?? wineId;
}
