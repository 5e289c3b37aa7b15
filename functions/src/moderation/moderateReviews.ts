import {
  REPORT_REASONS,
  reportTargetSchema,
  type ModeratedReview,
  type ReportedItem,
} from '@corklight/core/moderation';
import type { Review, ReviewCursor } from '@corklight/core/reviews';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { readReviewPage, toPublicReview } from '../reviews/readReviews';
import { readWineTitle } from '../reviews/readWineTitle';
import { prepareRatingChange } from '../reviews/reconcileRatings';
import { readReview, requireReview, reviewCollection } from '../reviews/reviewDocuments';
import { prepareReportRemoval, reportCollection } from './reports';

const MAX_LISTED_REPORTS = 200;

const reportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  replyText: z.string().nullable(),
});
type Report = z.infer<typeof reportSchema>;

function getTargetKey({ kind, targetId }: Report): string {
  return `${kind}:${targetId}`;
}

async function toModeratedReview(review: Review): Promise<ModeratedReview> {
  const [publicReview, wineTitle] = await Promise.all([
    toPublicReview(review, null),
    readWineTitle(review.wineId),
  ]);
  return { ...publicReview, wineTitle: wineTitle ?? '' };
}

export async function listReportedItems(): Promise<ReportedItem[]> {
  const { docs } = await reportCollection
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_REPORTS)
    .get();
  const reports = docs.map(doc => reportSchema.parse(doc.data()));
  return Promise.all(
    uniqBy(reports, getTargetKey).map(async report => {
      const id = getTargetKey(report);
      const reasons = reports
        .filter(other => getTargetKey(other) === id)
        .map(other => other.reason);
      const review = report.kind === 'review' ? await readReview(report.targetId) : null;
      return {
        ...report,
        id,
        reportCount: reasons.length,
        reasons: uniq(reasons),
        review: review && (await toModeratedReview(review)),
      };
    }),
  );
}

export async function listHiddenReviews(cursor?: ReviewCursor | null) {
  const page = await readReviewPage(reviewCollection.where('hidden', '==', true), cursor);
  return {
    items: await Promise.all(page.reviews.map(toModeratedReview)),
    nextCursor: page.nextCursor,
  };
}

export function setReviewHidden(reviewId: string, hidden: boolean): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const review = await requireReview(reviewId, transaction);
    const target = { kind: 'review', targetId: reviewId } as const;
    const removeReports = await prepareReportRemoval(transaction, target);
    const writeRatings = await prepareRatingChange(transaction, reviewId, { ...review, hidden });

    transaction.update(reviewCollection.doc(reviewId), { hidden });
    removeReports();
    writeRatings();
  });
}
