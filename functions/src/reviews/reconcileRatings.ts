import { COLLECTIONS } from '@corklight/core/collections';
import { ratingsSchema } from '@corklight/core/ratings';
import { reviewSchema, type Review } from '@corklight/core/reviews';
import type { Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { z } from 'zod';
import { writeWineRatings } from '../catalog/writeWineRatings';
import { firestore, readDocument } from '../platform/database';
import { adjustRatings } from './adjustRatings';
import { readReview, reviewCollection } from './reviewDocuments';

/** A server-only `countedVotes/{reviewId}` document: what the averages currently include. */
export const voteSchema = reviewSchema
  .pick({ wineId: true, authorTier: true, stars: true })
  .extend({ isFormerMember: z.boolean().default(false) });

export function getVoteReference(reviewId: string) {
  return firestore.collection(COLLECTIONS.countedVotes).doc(reviewId);
}

/**
 * The read phase of making the averages reflect `review`, which is null once deleted. Call the
 * returned function in the write phase. It reads two documents, whatever the number of reviews.
 */
export async function prepareRatingChange(
  transaction: Transaction,
  reviewId: string,
  review: Review | null,
): Promise<() => void> {
  const reference = getVoteReference(reviewId);
  const oldVote = await readDocument(reference, voteSchema, transaction);
  const newVote =
    review && !review.hidden
      ? voteSchema.parse({ ...review, isFormerMember: review.userId === null })
      : null;
  const wineId = (newVote ?? oldVote)?.wineId;
  if (!wineId || isEqual(oldVote, newVote)) {
    return noop;
  }
  const wineReference = firestore.collection(COLLECTIONS.wines).doc(wineId);
  const ratings = await readDocument(wineReference, ratingsSchema, transaction);
  if (!ratings) {
    return noop;
  }
  const otherRatings = oldVote ? adjustRatings(ratings, oldVote, -1) : ratings;
  return () => {
    if (newVote) {
      writeWineRatings(transaction, wineId, adjustRatings(otherRatings, newVote, 1));
      transaction.set(reference, newVote);
    } else {
      writeWineRatings(transaction, wineId, otherRatings);
      transaction.delete(reference);
    }
  };
}

/** Reads the stored review, not an event payload, so repeated and reordered triggers are harmless. */
export function reconcileRatings(reviewId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const review = await readReview(reviewId, transaction);
    const writeRatings = await prepareRatingChange(transaction, reviewId, review);
    writeRatings();
  });
}

/** Release 1.0.0 did not mark the votes of deleted accounts. Resolves to the number of reviews read. */
export async function reconcileAnonymisedReviews(): Promise<number> {
  const { docs } = await reviewCollection.where('userId', '==', null).select().get();
  for (const { id } of docs) {
    await reconcileRatings(id);
  }
  return docs.length;
}
