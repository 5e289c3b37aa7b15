import { AppError } from '@corklight/core/errors';
import { reviewSchema, type Review, type ReviewInput } from '@corklight/core/reviews';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import isMatch from 'lodash/isMatch';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { getRatedWinesReference } from '../catalog/ratedWines';
import { prepareReportRemoval } from './reports';
import { prepareTokenChange } from '../tokens/ledger';
import { readWineTitle } from '../catalog/readWineTitle';
import { prepareRatingChange } from './reconcileRatings';
import {
  readReview,
  readReviewSlot,
  requireReview,
  reviewCollection,
  writeReviewSlot,
} from './reviewDocuments';

function assertAuthor(review: Review, userId: string): void {
  if (review.userId !== userId) {
    throw new AppError('permission-denied', 'You can only change your own review.');
  }
}

/** Creates the review and awards its tokens in one transaction. */
export async function postReview(
  userId: string,
  wineId: string,
  input: ReviewInput,
): Promise<Review> {
  const title = await readWineTitle(wineId);
  if (title === null) {
    throw new AppError('not-found', 'Only wines in the catalog can be reviewed.');
  }
  return runMemberTransaction(userId, async (transaction, user) => {
    const slot = await readReviewSlot(userId, wineId, transaction);
    const existingReview = slot?.reviewId ? await readReview(slot.reviewId, transaction) : null;
    if (existingReview) {
      if (isMatch(existingReview, input)) {
        return existingReview;
      }
      throw new AppError('already-exists', 'You’ve already reviewed this wine. Edit that review.');
    }

    const reference = reviewCollection.doc();
    const document = {
      ...input,
      id: reference.id,
      userId,
      wineId,
      authorTier: user.tier,
      hidden: slot?.wasHidden ?? false,
      isRepost: slot !== null,
      createdAt: Timestamp.now(),
      editedAt: null,
    };
    const review = reviewSchema.parse(document);
    const writeTokens = await prepareTokenChange(transaction, user, {
      kind: 'review',
      refId: reference.id,
      title,
      isEarning: !review.isRepost,
    });
    const writeRatings = await prepareRatingChange(transaction, review.id, review);

    transaction.create(reference, document);
    writeReviewSlot(transaction, user, wineId, { reviewId: reference.id, wasHidden: false });
    transaction.set(
      getRatedWinesReference(userId),
      { userId, reviewedWineIds: FieldValue.arrayUnion(wineId) },
      { merge: true },
    );
    writeTokens();
    writeRatings();
    return review;
  });
}

export function editReview(userId: string, reviewId: string, input: ReviewInput): Promise<Review> {
  return runMemberTransaction(userId, async transaction => {
    const review = await requireReview(reviewId, transaction);
    assertAuthor(review, userId);
    if (isMatch(review, input)) {
      return review;
    }
    const changes = { ...input, editedAt: Timestamp.now() };
    const editedReview = reviewSchema.parse({ ...review, ...changes });
    const writeRatings = await prepareRatingChange(transaction, reviewId, editedReview);

    transaction.update(reviewCollection.doc(reviewId), changes);
    writeRatings();
    return editedReview;
  });
}

/** Deletes the review and reverses its tokens in one transaction. A repeated call does nothing. */
export function deleteReview(userId: string, reviewId: string): Promise<void> {
  return runMemberTransaction(userId, async (transaction, user) => {
    const review = await readReview(reviewId, transaction);
    if (!review) {
      return;
    }
    assertAuthor(review, userId);
    const removeReports = await prepareReportRemoval(transaction, {
      kind: 'review',
      targetId: reviewId,
    });
    const writeTokens = await prepareTokenChange(transaction, user, {
      kind: 'review',
      refId: reviewId,
      title: (await readWineTitle(review.wineId)) ?? '',
      isEarning: false,
    });
    const writeRatings = await prepareRatingChange(transaction, reviewId, null);

    transaction.delete(reviewCollection.doc(reviewId));
    writeReviewSlot(transaction, user, review.wineId, { reviewId: null, wasHidden: review.hidden });
    transaction.set(
      getRatedWinesReference(userId),
      { userId, reviewedWineIds: FieldValue.arrayRemove(review.wineId) },
      { merge: true },
    );
    removeReports();
    writeTokens();
    writeRatings();
  });
}
