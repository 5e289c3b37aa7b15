import type { User } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { queueReasonSchema } from '@corklight/core/moderation';
import { reviewSchema, type Review } from '@corklight/core/reviews';
import type { Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { z } from 'zod';
import { firestore, readDocument } from '../platform/database';
import { deriveId } from '../platform/deriveId';

export const reviewCollection = firestore.collection(COLLECTIONS.reviews);

/** A server-only `reviewSlots` document, one per member and wine. It outlives the review. */
const reviewSlotSchema = z.object({
  /** Null after the review is deleted. */
  reviewId: z.string().nullable(),
  /** Whether the deleted review was hidden. A repost inherits it. */
  wasHidden: z.boolean(),
  /** One reason for each report that was open when the review was deleted. A repost reopens them. */
  reportReasons: z.array(queueReasonSchema).default([]),
});
type ReviewSlot = z.input<typeof reviewSlotSchema>;

export function getSlotReference(userId: string, wineId: string) {
  return firestore.collection(COLLECTIONS.reviewSlots).doc(deriveId(userId, wineId));
}

export function readReviewSlot(userId: string, wineId: string, transaction?: Transaction) {
  return readDocument(getSlotReference(userId, wineId), reviewSlotSchema, transaction);
}

export function writeReviewSlot(
  transaction: Transaction,
  { id: userId }: User,
  wineId: string,
  slot: ReviewSlot,
): void {
  transaction.set(getSlotReference(userId, wineId), { userId, wineId, ...slot });
}

export function readReview(reviewId: string, transaction?: Transaction): Promise<Review | null> {
  return readDocument(reviewCollection.doc(reviewId), reviewSchema, transaction);
}

export async function requireReview(reviewId: string, transaction: Transaction): Promise<Review> {
  const review = await readReview(reviewId, transaction);
  if (!review) {
    throw new AppError('not-found', 'That review has been deleted.');
  }
  return review;
}

const MAX_CONCURRENT_TRANSACTIONS = 20;

/** Runs `body` for each review by `userId`, each in its own transaction. */
export async function runForEachReview(
  userId: string,
  body: (transaction: Transaction, reviewId: string) => Promise<void>,
): Promise<void> {
  const { docs } = await reviewCollection.where('userId', '==', userId).select().get();
  for (const group of chunk(docs, MAX_CONCURRENT_TRANSACTIONS)) {
    await Promise.all(
      group.map(({ id }) => firestore.runTransaction(transaction => body(transaction, id))),
    );
  }
}
