import { COLLECTIONS } from '@corklight/core/collections';
import type { Ratings } from '@corklight/core/ratings';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../platform/database';

/** Sets the averages of an existing wine. Each index finds the change by `ratedAt`. Performs no read. */
export function writeWineRatings(transaction: Transaction, wineId: string, ratings: Ratings): void {
  const { ratingAvg, ratingCount, ratingByTier } = ratings;
  transaction.update(firestore.collection(COLLECTIONS.wines).doc(wineId), {
    ratingAvg,
    ratingCount,
    ratingByTier,
    ratedAt: FieldValue.serverTimestamp(),
  });
}
