import { AppError } from '@corklight/core/errors';
import type { ReportTarget } from '@corklight/core/moderation';
import type { Review } from '@corklight/core/reviews';
import type { Transaction } from 'firebase-admin/firestore';
import { readWineTitle } from '../catalog/readWineTitle';
import { firestore } from '../platform/database';
import { readActiveUser } from '../platform/users';
import { prepareRatingChange } from '../reviews/reconcileRatings';
import { readOpenReports } from '../reviews/reports';
import { readReview, requireReview, reviewCollection } from '../reviews/reviewDocuments';
import { logAction } from './moderationLog';

async function readLogFields({ userId, wineId }: Review) {
  return { memberId: userId, subject: (await readWineTitle(wineId)) ?? '' };
}

/** The read phase of changing a review's visibility. Call the returned function in the write phase. */
export async function prepareVisibilityChange(
  transaction: Transaction,
  review: Review,
  changes: Partial<Pick<Review, 'hidden' | 'isHiddenBySuspension' | 'isAwaitingApproval'>>,
): Promise<() => void> {
  const writeRatings = await prepareRatingChange(transaction, review.id, { ...review, ...changes });
  return () => {
    transaction.update(reviewCollection.doc(review.id), changes);
    writeRatings();
  };
}

/** Also closes the review's reports. `moderatorId` is null for the operator. */
export function setReviewHidden(
  reviewId: string,
  hidden: boolean,
  moderatorId: string | null = null,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const review = await requireReview(reviewId, transaction);
    const author = review.userId ? await readActiveUser(review.userId, transaction) : null;
    if (!hidden && author?.isSuspended) {
      throw new AppError('failed-precondition', 'Its author is suspended. Reinstate them first.');
    }
    const logFields = await readLogFields(review);
    const reports = await readOpenReports(transaction, { kind: 'review', targetId: reviewId });
    const writeVisibility = await prepareVisibilityChange(transaction, review, {
      hidden,
      isHiddenBySuspension: false,
      isAwaitingApproval: false,
    });

    writeVisibility();
    reports.closeReports();
    const action = hidden ? 'hideReview' : 'unhideReview';
    logAction(transaction, { action, moderatorId, ...logFields });
  });
}

/** Closes the reports of `target`. A hidden review stays hidden, also after a reinstatement. */
export function dismissReports(target: ReportTarget, moderatorId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const reports = await readOpenReports(transaction, target);
    if (reports.reasons.length === 0) {
      return;
    }
    const review = target.kind === 'review' ? await readReview(target.targetId, transaction) : null;
    const logFields = review ? await readLogFields(review) : { subject: 'Sommelier reply' };

    reports.closeReports();
    if (review?.hidden) {
      transaction.update(reviewCollection.doc(review.id), {
        isAwaitingApproval: false,
        isHiddenBySuspension: false,
      });
    }
    logAction(transaction, { action: 'dismissReports', moderatorId, ...logFields });
  });
}
