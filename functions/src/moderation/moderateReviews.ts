import {
  REPORT_REASONS,
  reportTargetSchema,
  type ModeratedReview,
  type ReportedItem,
} from '@corklight/core/moderation';
import { reviewSchema, type Review, type ReviewCursor } from '@corklight/core/reviews';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { firestore, readDocumentsById } from '../platform/database';
import { readReviewPage, toPublicReviews } from '../reviews/readReviews';
import { readWineTitles } from '../catalog/readWineTitle';
import { prepareRatingChange } from '../reviews/reconcileRatings';
import { requireReview, reviewCollection } from '../reviews/reviewDocuments';
import { prepareReportRemoval, reportCollection } from '../reviews/reports';

const MAX_LISTED_REPORTS = 200;

const reportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  replyText: z.string().nullable(),
});
type Report = z.infer<typeof reportSchema>;

function getTargetKey({ kind, targetId }: Report): string {
  return `${kind}:${targetId}`;
}

async function toModeratedReviews(reviews: Review[]): Promise<ModeratedReview[]> {
  const [publicReviews, wineTitles] = await Promise.all([
    toPublicReviews(reviews, null),
    readWineTitles(reviews.map(review => review.wineId)),
  ]);
  return publicReviews.map(review => ({
    ...review,
    wineTitle: wineTitles.get(review.wineId) ?? '',
  }));
}

export async function listReportedItems(): Promise<ReportedItem[]> {
  const { docs } = await reportCollection.orderBy('createdAt').limit(MAX_LISTED_REPORTS).get();
  const reports = docs.map(doc => reportSchema.parse(doc.data()));
  const reviewIds = reports.filter(({ kind }) => kind === 'review').map(report => report.targetId);
  const storedReviews = await readDocumentsById(reviewCollection, reviewIds, reviewSchema);
  const reviews = await toModeratedReviews([...storedReviews.values()]);
  return uniqBy(reports, getTargetKey).map(report => {
    const id = getTargetKey(report);
    const reasons = reports.filter(other => getTargetKey(other) === id).map(other => other.reason);
    const review = reviews.find(other => report.kind === 'review' && other.id === report.targetId);
    return {
      ...report,
      id,
      reportCount: reasons.length,
      reasons: uniq(reasons),
      review: review ?? null,
    };
  });
}

export async function listHiddenReviews(cursor?: ReviewCursor | null) {
  const page = await readReviewPage(reviewCollection.where('hidden', '==', true), cursor);
  return { items: await toModeratedReviews(page.reviews), nextCursor: page.nextCursor };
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
