import {
  REVIEW_PAGE_SIZE,
  reviewSchema,
  type OwnReviewState,
  type PublicReview,
  type Review,
  type ReviewCursor,
} from '@corklight/core/reviews';
import type { Tier } from '@corklight/core/tiers';
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import { readDisplayNames } from '../platform/users';
import { readBlocks } from './blocks';
import { readReview, readReviewSlot, reviewCollection } from './reviewDocuments';

/** Names are read from the user documents, so that a rename or a deletion applies at once. */
export async function toPublicReviews(
  reviews: Review[],
  viewerId: string | null,
): Promise<PublicReview[]> {
  const names = await readDisplayNames(reviews.flatMap(review => review.userId ?? []));
  return reviews.map(({ userId, ...review }) => {
    const authorName = (userId && names.get(userId)) ?? null;
    return { ...review, authorName, isOwn: authorName !== null && userId === viewerId };
  });
}

/** Reads the page of `query` that follows `cursor`, newest first. */
export async function readReviewPage(query: Query, cursor?: ReviewCursor | null) {
  const sortedQuery = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  const pageQuery = cursor
    ? sortedQuery.startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)
    : sortedQuery;
  const { docs } = await pageQuery.limit(REVIEW_PAGE_SIZE + 1).get();
  const reviews = docs.slice(0, REVIEW_PAGE_SIZE).map(doc => reviewSchema.parse(doc.data()));
  const lastReview = docs.length > REVIEW_PAGE_SIZE ? reviews.at(-1) : undefined;
  const nextCursor = lastReview ? { createdAt: lastReview.createdAt, id: lastReview.id } : null;
  return { reviews, nextCursor };
}

interface ReviewFilter {
  wineId: string;
  tier?: Tier | null;
  cursor?: ReviewCursor | null;
}

export async function listReviews({ wineId, tier, cursor }: ReviewFilter, viewerId: string | null) {
  const wineQuery = reviewCollection.where('wineId', '==', wineId).where('hidden', '==', false);
  const query = tier ? wineQuery.where('authorTier', '==', tier) : wineQuery;
  const blocks = viewerId ? await readBlocks(viewerId) : [];
  const blockedIds = new Set<string | null>(blocks.map(block => block.blockedUserId));

  let reviews: Review[];
  let nextCursor = cursor;
  // A page that holds only blocked authors is skipped, so that an empty result means the end.
  do {
    const page = await readReviewPage(query, nextCursor);
    reviews = page.reviews.filter(review => !blockedIds.has(review.userId));
    nextCursor = page.nextCursor;
  } while (reviews.length === 0 && nextCursor);

  return { items: await toPublicReviews(reviews, viewerId), nextCursor };
}

export async function readOwnReview(userId: string, wineId: string): Promise<OwnReviewState> {
  const slot = await readReviewSlot(userId, wineId);
  return {
    review: slot?.reviewId ? await readReview(slot.reviewId) : null,
    canEarnTokens: slot === null,
  };
}
