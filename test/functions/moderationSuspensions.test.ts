import { randomUUID } from 'node:crypto';
import map from 'lodash/map';
import { callFunction } from '../support/callFunction';
import { createPerk, createReview, createWine, readData, REVIEW_INPUT } from '../support/community';
import { createAuthUser, createMember } from '../support/members';

let moderator;

beforeAll(async () => {
  moderator = await createMember({ role: 'moderator', displayName: 'Morgan' });
});

/** Suspends the author of two reviews because of the first one. */
async function createSuspendedAuthor() {
  const displayName = randomUUID();
  const wineIds = await Promise.all([createWine(), createWine()]);
  const { author, reviewId } = await createReview(wineIds[0], { displayName });
  await callFunction('postReview', { ...REVIEW_INPUT, wineId: wineIds[1] }, author);
  await callFunction('suspendAuthor', { reviewId }, moderator);
  return { author, displayName, reviewId, wineIds };
}

function readRatingCounts(wineIds) {
  return Promise.all(wineIds.map(async id => (await readData(`wines/${id}`)).ratingCount));
}

describe('a suspended author', () => {
  let suspension;

  beforeAll(async () => {
    suspension = await createSuspendedAuthor();
  });

  test('is in no average', async () => {
    expect(await readRatingCounts(suspension.wineIds)).toEqual([0, 0]);
  });

  test('is listed for moderators', async () => {
    const { items } = await callFunction('listSuspendedMembers', {}, moderator);
    expect(map(items, 'id')).toContain(suspension.author.uid);
  });

  test('is marked on the review that caused the suspension', async () => {
    const { items } = await callFunction('listHiddenReviews', {}, moderator);
    expect(items.find(({ id }) => id === suspension.reviewId).isAuthorSuspended).toBe(true);
  });

  test.each([
    ['postReview', async () => ({ ...REVIEW_INPUT, wineId: await createWine() })],
    ['editReview', () => ({ ...REVIEW_INPUT, reviewId: suspension.reviewId, stars: 1 })],
    ['reportContent', () => ({ kind: 'review', targetId: 'any', reason: 'spam' })],
    ['redeemPerk', async () => ({ ...(await createPerk({ cost: 1 })), requestId: 'first' })],
  ])('cannot call %s', async (name, createRequest) => {
    await expect(callFunction(name, await createRequest(), suspension.author)).rejects.toThrow(
      'suspended',
    );
  });

  test('is still suspended after signing up with a plus tag', async () => {
    const authUser = await createAuthUser({ email: suspension.author.email.replace('@', '+new@') });
    const request = { displayName: 'Robin', isOfLegalAge: true };
    expect((await callFunction('completeSignUp', request, authUser)).user.isSuspended).toBe(true);
  });
});

describe('after a reinstatement', () => {
  let suspension;

  beforeAll(async () => {
    suspension = await createSuspendedAuthor();
    await callFunction('reinstateMember', { memberId: suspension.author.uid }, moderator);
  });

  test('only the review that caused the suspension stays hidden', async () => {
    expect(await readRatingCounts(suspension.wineIds)).toEqual([0, 1]);
  });

  test('the author can post again', async () => {
    const request = { ...REVIEW_INPUT, wineId: await createWine() };
    expect((await callFunction('postReview', request, suspension.author)).review.hidden).toBe(
      false,
    );
  });

  test('the log holds each action with its moderator', async () => {
    const { items } = await callFunction('listModerationLog', {}, moderator);
    expect(items.filter(entry => entry.memberName === suspension.displayName)).toMatchObject(
      ['reinstateMember', 'hideReview', 'suspendMember'].map(action => ({
        action,
        moderatorName: 'Morgan',
      })),
    );
  });
});

test('a reported review that a moderator kept hidden stays hidden after a reinstatement', async () => {
  const { author, reviewId } = await createReview(await createWine());
  const wineId = await createWine();
  const { review } = await callFunction('postReview', { ...REVIEW_INPUT, wineId }, author);
  const target = { kind: 'review', targetId: review.id };
  await callFunction('reportContent', { ...target, reason: 'offensive' }, moderator);
  await callFunction('suspendAuthor', { reviewId }, moderator);
  await callFunction('dismissReports', target, moderator);
  await callFunction('reinstateMember', { memberId: author.uid }, moderator);
  expect(await readData(`reviews/${review.id}`)).toMatchObject({ hidden: true });
});

test('a moderator cannot be suspended', async () => {
  const { reviewId } = await createReview(await createWine(), { role: 'moderator' });
  await expect(callFunction('suspendAuthor', { reviewId }, moderator)).rejects.toThrow(
    'Change their role first',
  );
});
