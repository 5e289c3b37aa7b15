import { COLLECTIONS } from '@corklight/core/collections';
import { ratingsSchema } from '@corklight/core/ratings';
import { FieldValue } from 'firebase-admin/firestore';
import { getRatedWinesReference } from '../../functions/src/catalog/ratedWines';
import { writeWineRatings } from '../../functions/src/catalog/writeWineRatings';
import { firestore, readDocument } from '../../functions/src/platform/database';
import { adjustRatings } from '../../functions/src/reviews/adjustRatings';
import { getVoteReference, voteSchema } from '../../functions/src/reviews/reconcileRatings';
import {
  getSlotReference,
  readReview,
  readReviewSlot,
  reviewCollection,
} from '../../functions/src/reviews/reviewDocuments';
import { advanceListVersion } from './advanceListVersion';

/** Moves one review with its share of the averages. */
function moveReview(reviewId: string, sourceId: string, targetId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const readRatings = (wineId: string) =>
      readDocument(firestore.collection(COLLECTIONS.wines).doc(wineId), ratingsSchema, transaction);
    const [review, vote, sourceRatings, targetRatings] = await Promise.all([
      readReview(reviewId, transaction),
      readDocument(getVoteReference(reviewId), voteSchema, transaction),
      readRatings(sourceId),
      readRatings(targetId),
    ]);
    if (review?.wineId !== sourceId) {
      return;
    }
    const { userId } = review;
    if (userId) {
      const targetSlot = await readReviewSlot(userId, targetId, transaction);
      // A member has one review of a wine, and a move must not undo a moderator's decision.
      if (targetSlot?.reviewId || targetSlot?.wasHidden) {
        return;
      }
      transaction.delete(getSlotReference(userId, sourceId));
      transaction.set(getSlotReference(userId, targetId), {
        userId,
        wineId: targetId,
        reviewId,
        wasHidden: false,
      });
      for (const reviewedWineIds of [
        FieldValue.arrayRemove(sourceId),
        FieldValue.arrayUnion(targetId),
      ]) {
        transaction.set(
          getRatedWinesReference(userId),
          { userId, reviewedWineIds },
          { merge: true },
        );
      }
    }
    transaction.update(reviewCollection.doc(reviewId), { wineId: targetId });
    if (vote && sourceRatings && targetRatings) {
      transaction.update(getVoteReference(reviewId), { wineId: targetId });
      writeWineRatings(transaction, sourceId, adjustRatings(sourceRatings, vote, -1));
      writeWineRatings(transaction, targetId, adjustRatings(targetRatings, vote, 1));
    }
  });
}

export async function moveReviews(sourceId: string, targetId: string): Promise<void> {
  const { docs } = await reviewCollection.where('wineId', '==', sourceId).select('userId').get();
  for (const review of docs) {
    await moveReview(review.id, sourceId, targetId);
    const userId: string | null = review.get('userId');
    if (userId) {
      await advanceListVersion(
        reviewCollection.where('userId', '==', userId).orderBy('createdAt', 'desc'),
      );
    }
  }
}
