import { randomUUID } from 'node:crypto';
import map from 'lodash/map';
import times from 'lodash/times';
import { consumeQuota } from '../../functions/src/platform/quotas';
import { reconcileRatings } from '../../functions/src/reviews/reconcileRatings';
import { REVIEW_QUOTA } from '../../functions/src/reviews/writeReviews';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import {
  createReview,
  createWine,
  readData,
  readLedgerAmounts,
  REVIEW_INPUT,
} from '../support/community';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { waitUntil } from '../support/waitUntil';

let wineId;

beforeEach(async () => {
  wineId = await createWine();
});

async function listReviews(viewer?, tier?) {
  return (await callFunction('listReviews', { wineId, tier }, viewer)).items;
}

function postReview(member, overrides = {}) {
  return callFunction('postReview', { ...REVIEW_INPUT, wineId, ...overrides }, member);
}

describe('writing', () => {
  test.each([
    ['0 stars', { stars: 0 }],
    ['half a star', { stars: 3.5 }],
    ['9 characters after trimming', { text: '  123456789  ' }],
    ['ten zero-width spaces', { text: '\u200b'.repeat(10) }],
    ['profanity', { text: 'This is fucking awful.' }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
  ])('rejects %s', async (_name, overrides) => {
    await expect(postReview(await createMember(), overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('counts the length in code points', async () => {
    const text = '🍷'.repeat(1000);
    expect((await postReview(await createMember(), { text })).review.text).toBe(text);
  });

  test('rejects profanity in an edit', async () => {
    const { author, reviewId } = await createReview(wineId);
    const request = { reviewId, stars: 1, text: 'This is fucking awful.' };
    await expect(callFunction('editReview', request, author)).rejects.toThrow('community rules');
  });

  test('rejects the 31st review of a day', async () => {
    const member = await createMember();
    await consumeQuota(REVIEW_QUOTA, { userId: member.uid }, 29);
    await postReview(member);
    await expect(postReview(member, { wineId: await createWine() })).rejects.toThrow(
      '30 reviews a day',
    );
  });

  test('rejects a private wine', async () => {
    await expect(postReview(await createMember(), { wineId: 'private-1' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('ignores an authorTier in the request', async () => {
    const { review } = await postReview(await createMember(), { authorTier: 'expert' });
    expect(review.authorTier).toBe('beginner');
  });

  test('rejects a second review of the wine', async () => {
    const { author } = await createReview(wineId);
    await expect(postReview(author, { stars: 1 })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('returns the same review to a retry', async () => {
    const { author, reviewId } = await createReview(wineId);
    expect((await postReview(author)).review.id).toBe(reviewId);
  });

  test('awards nothing for an edit or a repost', async () => {
    const { author, reviewId } = await createReview(wineId);
    await callFunction('editReview', { ...REVIEW_INPUT, reviewId, stars: 2 }, author);
    await callFunction('deleteReview', { reviewId }, author);
    const repost = await postReview(author);
    await callFunction('deleteReview', { reviewId: repost.review.id }, author);
    expect(await readLedgerAmounts(author.uid)).toEqual([10, -10]);
  });

  test('keeps authorTier through a promotion and an edit', async () => {
    const { author, reviewId } = await createReview(wineId);
    await firestore.doc(`users/${author.uid}`).update({ tier: 'expert' });
    await callFunction('editReview', { ...REVIEW_INPUT, reviewId, stars: 2 }, author);
    expect(await listReviews()).toMatchObject([{ authorTier: 'beginner', stars: 2 }]);
  });

  test.each(['editReview', 'deleteReview'])('%s rejects another member', async name => {
    const { reviewId } = await createReview(wineId);
    await expect(
      callFunction(name, { ...REVIEW_INPUT, reviewId }, await createMember()),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('listing', () => {
  test('does not reveal the id of the author', async () => {
    const { author, reviewId } = await createReview(wineId);
    const responseText = JSON.stringify(await listReviews());
    expect(responseText).toContain(reviewId);
    expect(responseText).not.toContain(author.uid);
  });

  test('shows the current name of the author', async () => {
    const { author } = await createReview(wineId);
    await firestore.doc(`users/${author.uid}`).update({ displayName: 'Renamed' });
    expect(await listReviews()).toMatchObject([{ authorName: 'Renamed' }]);
  });

  test('omits a blocked author for the blocking member only', async () => {
    const [{ reviewId }, viewer] = await Promise.all([createReview(wineId), createMember()]);
    await callFunction('blockAuthor', { reviewId }, viewer);
    expect(await listReviews(viewer)).toHaveLength(0);
    expect(await listReviews()).toHaveLength(1);
  });

  test('replaces a stored name that the filter rejects', async () => {
    await createReview(wineId, { displayName: 'Corklight Moderator' });
    expect(await listReviews()).toMatchObject([{ authorName: 'Member' }]);
  });

  test('counts the blocked reviews that remain in the average', async () => {
    const [{ reviewId }, viewer] = await Promise.all([createReview(wineId), createMember()]);
    await callFunction('blockAuthor', { reviewId }, viewer);
    expect(await callFunction('listReviews', { wineId }, viewer)).toMatchObject({
      ratings: { ratingCount: 1 },
      blockedCount: 1,
    });
  });

  test('puts the review of the caller first', async () => {
    const { author } = await createReview(wineId);
    await createReview(wineId);
    expect(map(await listReviews(author), 'isOwn')).toEqual([true, false]);
  });

  test('does not let the blocked author remove the block', async () => {
    const [{ author, reviewId }, viewer] = await Promise.all([
      createReview(wineId),
      createMember(),
    ]);
    await callFunction('blockAuthor', { reviewId }, viewer);
    const { blocks } = await callFunction('listBlockedAuthors', {}, viewer);
    await callFunction('unblockAuthor', { blockId: blocks[0].id }, author);
    expect(await listReviews(viewer)).toHaveLength(0);
  });
});

test('the trigger updates the averages after a direct write', async () => {
  const { reviewId } = await createReview(wineId, { stars: 4 });
  await firestore.doc(`reviews/${reviewId}`).update({ stars: 2 });
  await waitUntil(async () => (await readData(`wines/${wineId}`)).ratingAvg !== 4);
  expect(await readData(`wines/${wineId}`)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});

describe('three new reviews', () => {
  let wine;
  let reviews;

  async function listExpertCollection() {
    const { collections } = await callFunction('getDiscoverFeed', { palate: null });
    return map(collections.find(({ tier }) => tier === 'expert').wines, 'id');
  }

  beforeAll(async () => {
    [wine] = await publishTestWines([{ country: randomUUID() }]);
    reviews = await Promise.all(
      times(3, () => createReview(wine.id, { tier: 'expert', stars: 5 })),
    );
  });

  test('put the wine into a search filtered by tier rating', async () => {
    const filters = { country: wine.country, tierRating: { tier: 'expert', minAverage: 5 } };
    const { wines } = await callFunction('searchCatalog', { text: '', filters });
    expect(wines).toMatchObject([{ id: wine.id, ratingAvg: 5 }]);
  });

  test('keep the wine in the collection of their tier only while their authors are members', async () => {
    expect(await listExpertCollection()).toContain(wine.id);
    await callFunction('deleteAccount', {}, reviews[0].author);
    await reconcileRatings(reviews[0].reviewId);
    expect(await listExpertCollection()).not.toContain(wine.id);
  });
});
