import { COLLECTIONS } from '@corklight/core/collections';
import { ratingsSchema } from '@corklight/core/ratings';
import {
  reviewSchema,
  type OwnReviewState,
  type PublicReview,
  type Review,
  type ReviewPageRequest,
} from '@corklight/core/reviews';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import { readPublicNames } from '../accounts/publicNames';
import { firestore, readDocument } from '../platform/database';
import { readNewestPage, readPage } from '../platform/readPage';
import { readBlocks } from './blocks';
import { readReview, readReviewSlot, reviewCollection } from './reviewDocuments';

/** Names are read from the user documents, so that a rename or a deletion applies at once. */
export async function toPublicReviews(
  reviews: Review[],
  viewerId: string | null,
): Promise<PublicReview[]> {
  const names = await readPublicNames(reviews.flatMap(review => review.userId ?? []));
  return reviews.map(({ userId, ...review }) => {
    const authorName = (userId && names.get(userId)) ?? null;
    return { ...review, authorName, isOwn: authorName !== null && userId === viewerId };
  });
}

export async function readOwnReview(userId: string, wineId: string): Promise<OwnReviewState> {
  const slot = await readReviewSlot(userId, wineId);
  return {
    review: slot?.reviewId ? await readReview(slot.reviewId) : null,
    canEarnTokens: slot === null,
  };
}

function queryVisibleReviews({ wineId, tier }: ReviewPageRequest) {
  const wineQuery = reviewCollection.where('wineId', '==', wineId).where('hidden', '==', false);
  return tier ? wineQuery.where('authorTier', '==', tier) : wineQuery;
}

function readSortedPage(request: ReviewPageRequest) {
  const { order, cursor } = request;
  const query = queryVisibleReviews(request);
  if (order === 'newest') {
    return readNewestPage(query, reviewSchema, cursor);
  }
  const starQuery =
    order === 'highest'
      ? query.orderBy('stars', 'desc').orderBy('createdAt', 'desc')
      : query.orderBy('stars').orderBy('createdAt', 'desc');
  const sortedQuery = starQuery.orderBy(FieldPath.documentId(), 'desc');
  const pageQuery = cursor
    ? sortedQuery.startAfter(cursor.stars, Timestamp.fromMillis(cursor.createdAt), cursor.id)
    : sortedQuery;
  return readPage(pageQuery, reviewSchema);
}

/** Skips each page that holds only blocked authors, so that an empty result means the end. */
async function readUnblockedPage(request: ReviewPageRequest, blockedIds: string[]) {
  let reviews: Review[];
  let nextCursor = request.cursor ?? null;
  do {
    const page = await readSortedPage({ ...request, cursor: nextCursor });
    reviews = page.items.filter(({ userId }) => userId === null || !blockedIds.includes(userId));
    nextCursor = page.nextCursor;
  } while (reviews.length === 0 && nextCursor);
  return { reviews, nextCursor };
}

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUES = 30;

async function countReviewsByAuthors(request: ReviewPageRequest, authorIds: string[]) {
  const snapshots = await Promise.all(
    chunk(authorIds, MAX_FILTER_VALUES).map(ids =>
      queryVisibleReviews(request).where('userId', 'in', ids).count().get(),
    ),
  );
  return sumBy(snapshots, snapshot => snapshot.data().count);
}

export async function listReviews(request: ReviewPageRequest, viewerId: string | null) {
  const { wineId, tier, cursor } = request;
  const blockedIds = viewerId ? (await readBlocks(viewerId)).map(block => block.blockedUserId) : [];
  if (cursor) {
    const { reviews, nextCursor } = await readUnblockedPage(request, blockedIds);
    return { items: await toPublicReviews(reviews, viewerId), nextCursor };
  }
  const [{ reviews, nextCursor }, ownState, ratings, blockedCount] = await Promise.all([
    readUnblockedPage(request, blockedIds),
    viewerId ? readOwnReview(viewerId, wineId) : null,
    readDocument(firestore.collection(COLLECTIONS.wines).doc(wineId), ratingsSchema),
    countReviewsByAuthors(request, blockedIds),
  ]);
  const ownReview = ownState?.review;
  const pinnedReviews = ownReview && (!tier || tier === ownReview.authorTier) ? [ownReview] : [];
  const items = await toPublicReviews(unionBy(pinnedReviews, reviews, 'id'), viewerId);
  return { items, nextCursor, ratings, blockedCount };
}
