import type { ModeratedReview, ReportedItem } from '@corklight/core/moderation';
import { reviewSchema, type Review, type TimeCursor } from '@corklight/core/reviews';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { readWineTitles } from '../catalog/readWineTitle';
import { readDocumentsById } from '../platform/database';
import { readNewestPage, readPage } from '../platform/readPage';
import { toPublicReviews } from '../reviews/readReviews';
import { queryReports, reportCollection, reportSchema, type Report } from '../reviews/reports';
import { reviewCollection } from '../reviews/reviewDocuments';
import { readSuspendedIds } from './suspensions';

/** A response holds at least this many targets, unless the queue ends first. */
const MIN_TARGETS_PER_PAGE = 10;

type ReportGroup = Omit<ReportedItem, 'review'> & { firstReportId?: string };

function getTargetKey({ kind, targetId }: Report): string {
  return `${kind}:${targetId}`;
}

async function toModeratedReviews(reviews: Review[]): Promise<ModeratedReview[]> {
  const [publicReviews, wineTitles, suspendedIds] = await Promise.all([
    toPublicReviews(reviews, null),
    readWineTitles(reviews.map(review => review.wineId)),
    readSuspendedIds(reviews.flatMap(review => review.userId ?? [])),
  ]);
  return publicReviews.map((review, index) => ({
    ...review,
    wineTitle: wineTitles.get(review.wineId) ?? '',
    isAuthorSuspended: suspendedIds.some(id => id === reviews[index].userId),
  }));
}

/** Counts all reports of the target of `report`. The reasons come from their first page. */
async function readReportGroup(report: Report): Promise<ReportGroup> {
  const query = queryReports(report);
  const { items, nextCursor } = await readPage(query.orderBy('createdAt'), reportSchema);
  return {
    ...report,
    id: getTargetKey(report),
    firstReportId: items.at(0)?.id,
    reportCount: nextCursor ? (await query.count().get()).data().count : items.length,
    reasons: uniq(items.map(item => item.reason)),
  };
}

/** Reads a page of reports, and returns a group for each target whose first report is on it. */
async function readGroupPage(cursor: TimeCursor | null) {
  const sortedQuery = reportCollection.orderBy('createdAt').orderBy(FieldPath.documentId());
  const pageQuery = cursor
    ? sortedQuery.startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)
    : sortedQuery;
  const { items, nextCursor } = await readPage(pageQuery, reportSchema);
  const groups = await Promise.all(uniqBy(items, getTargetKey).map(readReportGroup));
  return {
    groups: groups.filter(group => items.some(report => report.id === group.firstReportId)),
    nextCursor,
  };
}

export async function listReportedItems(cursor?: TimeCursor | null) {
  const groups: ReportGroup[] = [];
  let nextCursor = cursor ?? null;
  do {
    const page = await readGroupPage(nextCursor);
    groups.push(...page.groups);
    nextCursor = page.nextCursor;
  } while (groups.length < MIN_TARGETS_PER_PAGE && nextCursor);

  const reviewIds = groups.filter(({ kind }) => kind === 'review').map(group => group.targetId);
  const storedReviews = await readDocumentsById(reviewCollection, reviewIds, reviewSchema);
  const reviews = await toModeratedReviews([...storedReviews.values()]);
  const items = groups.map(group => ({
    ...group,
    review: reviews.find(({ id }) => group.kind === 'review' && id === group.targetId) ?? null,
  }));
  return { items, nextCursor };
}

export async function listHiddenReviews(cursor?: TimeCursor | null) {
  const query = reviewCollection.where('hidden', '==', true);
  const { items, nextCursor } = await readNewestPage(query, reviewSchema, cursor);
  return { items: await toModeratedReviews(items), nextCursor };
}
