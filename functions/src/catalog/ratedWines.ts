import { COLLECTIONS } from '@corklight/core/collections';
import { z } from 'zod';
import { firestore, readDocument } from '../platform/database';

const ratedWinesSchema = z.object({
  tastedWineIds: z.array(z.string()).default([]),
  reviewedWineIds: z.array(z.string()).default([]),
});

/** The server-only `{ userId, tastedWineIds?, reviewedWineIds? }` document of a member. */
export function getRatedWinesReference(userId: string) {
  return firestore.collection(COLLECTIONS.ratedWines).doc(userId);
}

export async function readRatedWineIds(userId: string): Promise<Set<string>> {
  const ratedWines = await readDocument(getRatedWinesReference(userId), ratedWinesSchema);
  return new Set(ratedWines ? [...ratedWines.tastedWineIds, ...ratedWines.reviewedWineIds] : []);
}
