import { COLLECTIONS } from '@corklight/core/collections';
import { DAY_MS } from '@corklight/core/primitives';
import { ratingsSchema } from '@corklight/core/ratings';
import type { Review } from '@corklight/core/reviews';
import { TIERS, type Tier } from '@corklight/core/tiers';
import type { Wine } from '@corklight/core/wine';
import { Timestamp } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy';
import { createUser } from '../../functions/src/platform/users';
import { hashText } from '../../server_core/hashText';
import { writeWineRatings } from '../../functions/src/catalog/writeWineRatings';
import { reportContent } from '../../functions/src/reviews/reports';
import { firestore } from '../../functions/src/platform/database';
import { adjustRatings } from '../../functions/src/reviews/adjustRatings';
import { getVoteReference, voteSchema } from '../../functions/src/reviews/reconcileRatings';
import { reviewCollection } from '../../functions/src/reviews/reviewDocuments';
import { postReview } from '../../functions/src/reviews/writeReviews';
import { listReviewTexts } from './sampleReviewTexts';

const REVIEWED_WINE_COUNT = 80;

const REVIEWER_NAMES: Record<Tier, string[]> = {
  beginner: ['Ava', 'Ben', 'Chloe'],
  intermediate: ['Dev', 'Elena', 'Femi'],
  expert: ['Grace', 'Hugo', 'Imani'],
};

/** A repeatable pseudo-random integer from 0 to `count` - 1. */
function drawInteger(count: number, ...seedParts: string[]): number {
  return parseInt(hashText(seedParts.join()).slice(0, 8), 16) % count;
}

function getReviewerId(name: string): string {
  return `sample-${name.toLowerCase()}`;
}

/** The curated wines, then other wines of their wineries. */
export function selectPopularWines(wines: Wine[]): Wine[] {
  const wineryIds = new Set(wines.filter(wine => wine.curatedTier).map(wine => wine.wineryId));
  const candidates = wines.filter(wine => wineryIds.has(wine.wineryId));
  return sortBy(candidates, [wine => !wine.curatedTier, 'id']).slice(0, REVIEWED_WINE_COUNT);
}

/** A tier writes more reviews, with more stars, of the wines that are curated for it. */
function buildReviews(wine: Wine, tier: Tier): Review[] {
  const isCuratedTier = wine.curatedTier === tier;
  const starChoices = isCuratedTier ? [4, 4, 5, 5, 5] : [2, 3, 3, 4, 4, 4, 4, 4];
  const authorCount = isCuratedTier ? 3 : 1 + drawInteger(2, wine.id, tier);
  const textOffset = drawInteger(100, wine.id, tier, 'text');
  const { positive, mixed } = listReviewTexts(wine, tier);
  const authorNames = sortBy(REVIEWER_NAMES[tier], name => hashText(wine.id + name));
  return authorNames.slice(0, authorCount).map((name, index) => {
    const stars = starChoices[drawInteger(starChoices.length, wine.id, name, 'stars')] ?? 4;
    const texts = stars >= 4 ? positive : mixed;
    return {
      id: hashText(wine.id + name),
      userId: getReviewerId(name),
      wineId: wine.id,
      authorTier: tier,
      stars,
      text: texts[(textOffset + index) % texts.length] ?? '',
      hidden: false,
      isHiddenBySuspension: false,
      isAwaitingApproval: false,
      isRepost: false,
      createdAt: Date.now() - (1 + drawInteger(180, wine.id, name, 'age')) * DAY_MS,
      editedAt: null,
    };
  });
}

/** One transaction for all wines: posting each review through `postReview` would take many seconds. */
function writeReviews(wines: Wine[]): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...wines.map(({ id }) => firestore.doc(`${COLLECTIONS.wines}/${id}`)),
    );
    for (const [index, wine] of wines.entries()) {
      let ratings = ratingsSchema.parse(snapshots[index]?.data());
      for (const review of TIERS.flatMap(tier => buildReviews(wine, tier))) {
        const createdAt = Timestamp.fromMillis(review.createdAt);
        transaction.create(reviewCollection.doc(review.id), { ...review, createdAt });
        transaction.create(getVoteReference(review.id), voteSchema.parse(review));
        ratings = adjustRatings(ratings, review, 1);
      }
      writeWineRatings(transaction, wine.id, ratings);
    }
  });
}

async function seedReportedReview(wine: Wine): Promise<void> {
  const author = await createUser(getReviewerId('Advertiser'), 'Sample advertiser');
  const text = 'Why pay full price?! Message me for cheap cases of any wine, delivered tonight!';
  const review = await postReview(author.id, wine.id, { stars: 1, text });
  for (const name of REVIEWER_NAMES.expert) {
    await reportContent(getReviewerId(name), { kind: 'review', targetId: review.id }, 'spam');
  }
}

export async function hasSampleReviews(): Promise<boolean> {
  const reviewerIds = REVIEWER_NAMES.beginner.map(getReviewerId);
  return !(await reviewCollection.where('userId', 'in', reviewerIds).limit(1).get()).empty;
}

export async function seedReviews(popularWines: Wine[]): Promise<void> {
  for (const name of Object.values(REVIEWER_NAMES).flat()) {
    await createUser(getReviewerId(name), `Sample ${name}`);
  }
  await writeReviews(popularWines);
  for (const wine of popularWines.slice(-1)) {
    await seedReportedReview(wine);
  }
}
