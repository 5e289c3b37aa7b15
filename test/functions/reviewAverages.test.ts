import '../support/emptyProject';
import { TIERS } from '@corklight/core/tiers';
import fc from 'fast-check';
import map from 'lodash/map';
import meanBy from 'lodash/meanBy';
import times from 'lodash/times';
import { setReviewHidden } from '../../functions/src/moderation/moderateReviews';
import { PAGE_SIZE } from '../../functions/src/platform/readPage';
import { blockAuthor } from '../../functions/src/reviews/blocks';
import { listReviews, readOwnReview } from '../../functions/src/reviews/readReviews';
import {
  reconcileAnonymisedReviews,
  reconcileRatings,
} from '../../functions/src/reviews/reconcileRatings';
import { reviewCollection } from '../../functions/src/reviews/reviewDocuments';
import { deleteReview, editReview, postReview } from '../../functions/src/reviews/writeReviews';
import { createWine, readData, REVIEW_INPUT } from '../support/community';
import { createMember } from '../support/members';

const REVIEW_OPERATIONS = {
  edit: (review, stars) => editReview(review.userId, review.id, { ...REVIEW_INPUT, stars }),
  toggleHidden: review => setReviewHidden(review.id, !review.hidden),
  delete: review => deleteReview(review.userId, review.id),
  writeDirectly: (review, stars) => reviewCollection.doc(review.id).update({ stars }),
};

function summarizeReviews(reviews) {
  return { avg: meanBy(reviews, 'stars') || 0, count: reviews.length };
}

async function recountRatings(wineId) {
  const { docs } = await reviewCollection.where('wineId', '==', wineId).get();
  const reviews = docs.map(doc => doc.data()).filter(review => !review.hidden);
  const { avg, count } = summarizeReviews(reviews);
  const tierEntries = TIERS.map(tier => [
    tier,
    summarizeReviews(reviews.filter(review => review.authorTier === tier)),
  ]);
  return { ratingAvg: avg, ratingCount: count, ratingByTier: Object.fromEntries(tierEntries) };
}

test.each([1, 2])('averages equal a recount after every step of sequence %i', async seed => {
  const wineId = await createWine();
  const members = await Promise.all([...TIERS, ...TIERS].map(tier => createMember({ tier })));
  const stepArbitrary = fc.record({
    member: fc.constantFrom(...members),
    runOperation: fc.constantFrom(...Object.values(REVIEW_OPERATIONS)),
    stars: fc.integer({ min: 1, max: 5 }),
  });
  for (const { member, runOperation, stars } of fc.sample(stepArbitrary, { seed, numRuns: 30 })) {
    let { review } = await readOwnReview(member.uid, wineId);
    if (review) {
      await runOperation(review, stars);
    } else {
      review = await postReview(member.uid, wineId, { ...REVIEW_INPUT, stars });
    }
    await reconcileRatings(review.id);
    await reconcileRatings(review.id);
    expect(await readData(`wines/${wineId}`)).toMatchObject(await recountRatings(wineId));
  }
});

test('a recount marks the vote of an anonymised review as a former member’s', async () => {
  const wineId = await createWine();
  const member = await createMember({ tier: 'expert' });
  const review = await postReview(member.uid, wineId, REVIEW_INPUT);
  await reviewCollection.doc(review.id).update({ userId: null });
  await reconcileAnonymisedReviews();
  expect((await readData(`wines/${wineId}`)).ratingByTier.expert).toMatchObject({
    count: 1,
    former: { count: 1 },
  });
});

test('concurrent reviews by different members are all counted', async () => {
  const wineId = await createWine();
  const members = await Promise.all(times(4, () => createMember()));
  await Promise.all(members.map(({ uid }) => postReview(uid, wineId, REVIEW_INPUT)));
  expect((await readData(`wines/${wineId}`)).ratingCount).toBe(4);
});

test('concurrent reviews by one member leave one review', async () => {
  const [wineId, { uid }] = await Promise.all([createWine(), createMember()]);
  await Promise.allSettled(
    [1, 2, 3].map(stars => postReview(uid, wineId, { ...REVIEW_INPUT, stars })),
  );
  expect((await recountRatings(wineId)).ratingCount).toBe(1);
});

describe('paging', () => {
  async function writeReviews(wineId, userId, reviewCount, createdAt, stars = 4) {
    const references = times(reviewCount, () => reviewCollection.doc());
    const fields = { ...REVIEW_INPUT, stars, wineId, userId, authorTier: 'expert', hidden: false };
    await Promise.all(
      references.map(reference => reference.set({ ...fields, id: reference.id, createdAt })),
    );
    return map(references, 'id');
  }

  test('returns each review once, although their timestamps are equal', async () => {
    const wineId = await createWine();
    const reviewIds = await writeReviews(wineId, null, PAGE_SIZE + 5, new Date());
    const firstPage = await listReviews({ wineId }, null);
    const lastPage = await listReviews({ wineId, cursor: firstPage.nextCursor }, null);
    expect(map([...firstPage.items, ...lastPage.items], 'id').sort()).toEqual(reviewIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each([
    ['highest', [5, 3, 1]],
    ['lowest', [1, 3, 5]],
  ])('continues the order %s on the second page', async (order, expectedStars) => {
    const wineId = await createWine();
    await Promise.all([3, 5, 1].map(stars => writeReviews(wineId, null, 7, new Date(), stars)));
    const firstPage = await listReviews({ wineId, order }, null);
    const lastPage = await listReviews({ wineId, order, cursor: firstPage.nextCursor }, null);
    expect(map([...firstPage.items, ...lastPage.items], 'stars')).toEqual(
      expectedStars.flatMap(stars => Array(7).fill(stars)),
    );
  });

  test('skips a page that holds only blocked authors', async () => {
    const [wineId, viewer, author] = await Promise.all([
      createWine(),
      createMember(),
      createMember(),
    ]);
    const olderIds = await writeReviews(wineId, null, 1, new Date(1000));
    const [blockedId] = await writeReviews(wineId, author.uid, PAGE_SIZE, new Date(2000));
    await blockAuthor(viewer.uid, blockedId);
    expect(map((await listReviews({ wineId }, viewer.uid)).items, 'id')).toEqual(olderIds);
  });
});
