import { AppError } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import {
  DAILY_REVIEW_LIMIT,
  reviewSchema,
  type Review,
  type ReviewInput,
} from '@corklight/core/reviews';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import isMatch from 'lodash/isMatch';
import { assertNotSuspended } from '../accounts/suspendedAccounts';
import { findObjectionableWord } from '../platform/contentFilter';
import { assertQuotaAvailable, incrementQuota, readQuota, type Quota } from '../platform/quotas';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { getRatedWinesReference } from '../catalog/ratedWines';
import { enqueueReview, readOpenReports } from './reports';
import { prepareTokenChange } from '../tokens/ledger';
import { readWineTitle } from '../catalog/readWineTitle';
import { resolveWineId } from '../catalog/resolveWineId';
import { prepareRatingChange } from './reconcileRatings';
import {
  readReview,
  readReviewSlot,
  requireReview,
  reviewCollection,
  writeReviewSlot,
} from './reviewDocuments';

export const REVIEW_QUOTA: Quota = {
  name: 'reviews',
  limit: DAILY_REVIEW_LIMIT,
  windowMs: DAY_MS,
  message: `You can post ${DAILY_REVIEW_LIMIT} reviews a day.`,
};

function assertTextAllowed(text: string, wineTitle: string): void {
  const word = findObjectionableWord(text, wineTitle);
  if (word) {
    throw new AppError(
      'invalid-argument',
      `“${word}” breaks the community rules. Please say it another way.`,
    );
  }
}

function assertAuthor(review: Review, userId: string): void {
  if (review.userId !== userId) {
    throw new AppError('permission-denied', 'You can only change your own review.');
  }
}

/** Creates the review and awards its tokens in one transaction. */
export async function postReview(
  userId: string,
  requestedWineId: string,
  input: ReviewInput,
): Promise<Review> {
  const wineId = await resolveWineId(requestedWineId);
  const title = await readWineTitle(wineId);
  if (title === null) {
    throw new AppError('not-found', 'Only wines in the catalog can be reviewed.');
  }
  assertTextAllowed(input.text, title);
  return runMemberTransaction(userId, async (transaction, user) => {
    assertNotSuspended(user);
    const slot = await readReviewSlot(userId, wineId, transaction);
    const existingReview = slot?.reviewId ? await readReview(slot.reviewId, transaction) : null;
    if (existingReview) {
      if (isMatch(existingReview, input)) {
        return existingReview;
      }
      throw new AppError('already-exists', 'You’ve already reviewed this wine. Edit that review.');
    }
    const quota = await readQuota(REVIEW_QUOTA, { userId }, transaction);
    assertQuotaAvailable(quota);

    const reference = reviewCollection.doc();
    const hidden = slot?.wasHidden ?? false;
    const document = {
      ...input,
      id: reference.id,
      userId,
      wineId,
      authorTier: user.tier,
      hidden,
      isAwaitingApproval: hidden,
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
    incrementQuota(transaction, quota);
    enqueueReview(transaction, review.id, hidden ? ['rewritten'] : (slot?.reportReasons ?? []));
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
  return runMemberTransaction(userId, async (transaction, user) => {
    const review = await requireReview(reviewId, transaction);
    assertAuthor(review, userId);
    assertNotSuspended(user);
    if (isMatch(review, input)) {
      return review;
    }
    assertTextAllowed(input.text, (await readWineTitle(review.wineId)) ?? '');
    const changes = { ...input, isAwaitingApproval: review.hidden, editedAt: Timestamp.now() };
    const editedReview = reviewSchema.parse({ ...review, ...changes });
    const writeRatings = await prepareRatingChange(transaction, reviewId, editedReview);

    transaction.update(reviewCollection.doc(reviewId), changes);
    if (review.hidden && !review.isAwaitingApproval) {
      enqueueReview(transaction, reviewId, ['rewritten']);
    }
    writeRatings();
    return editedReview;
  });
}

/** The read phase of deleting a review with its reports and its share of the averages. */
export async function prepareReviewRemoval(transaction: Transaction, reviewId: string) {
  const reports = await readOpenReports(transaction, { kind: 'review', targetId: reviewId });
  const writeRatings = await prepareRatingChange(transaction, reviewId, null);
  return {
    reportReasons: reports.reasons,
    removeReview(): void {
      transaction.delete(reviewCollection.doc(reviewId));
      reports.closeReports();
      writeRatings();
    },
  };
}

/** Deletes the review and reverses its tokens in one transaction. A repeated call does nothing. */
export function deleteReview(userId: string, reviewId: string): Promise<void> {
  return runMemberTransaction(userId, async (transaction, user) => {
    const review = await readReview(reviewId, transaction);
    if (!review) {
      return;
    }
    assertAuthor(review, userId);
    const { reportReasons, removeReview } = await prepareReviewRemoval(transaction, reviewId);
    const writeTokens = await prepareTokenChange(transaction, user, {
      kind: 'review',
      refId: reviewId,
      title: (await readWineTitle(review.wineId)) ?? '',
      isEarning: false,
    });

    removeReview();
    writeReviewSlot(transaction, user, review.wineId, {
      reviewId: null,
      wasHidden: review.hidden,
      reportReasons,
    });
    transaction.set(
      getRatedWinesReference(userId),
      { userId, reviewedWineIds: FieldValue.arrayRemove(review.wineId) },
      { merge: true },
    );
    writeTokens();
  });
}
