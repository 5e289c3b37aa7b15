import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { auth, firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createPerk, createReview, createWine, readData, REVIEW_INPUT } from '../support/community';
import { createMember, createSession } from '../support/members';

const MODERATOR_FUNCTIONS = [
  'listReports',
  'dismissReports',
  'listHiddenReviews',
  'setReviewHidden',
  'listAllPerks',
  'savePerk',
  'setModeratorRole',
];

let moderator;
let member;

beforeAll(async () => {
  [moderator, member] = await Promise.all([createMember({ role: 'moderator' }), createMember()]);
});

async function findReportedItem(targetId) {
  const { items } = await callFunction('listReports', {}, moderator);
  return items.find(item => item.targetId === targetId);
}

function reportContent(reporter, kind, targetId) {
  return callFunction('reportContent', { kind, targetId, reason: 'spam' }, reporter);
}

describe('roles', () => {
  let formerModerator;

  beforeAll(async () => {
    formerModerator = await createMember({ role: 'moderator' });
    await callFunction(
      'setModeratorRole',
      { email: formerModerator.email, isModerator: false },
      moderator,
    );
  });

  test.each(MODERATOR_FUNCTIONS)('%s rejects the old token of a former moderator', async name => {
    await expect(callFunction(name, {}, formerModerator)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('a moderator cannot remove their own role', async () => {
    const request = { email: moderator.email, isModerator: false };
    await expect(callFunction('setModeratorRole', request, moderator)).rejects.toThrow(
      'another moderator',
    );
  });

  test('the operator command appoints a moderator', async () => {
    const { uid, email } = await createMember();
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'scripts/setModerator.ts', email],
      { env: process.env },
    );
    const session = await createSession(await auth.createCustomToken(uid));
    await expect(callFunction('listAllPerks', {}, session)).resolves.toHaveProperty('perks');
  });
});

describe('a review', () => {
  let wineId;
  let author;
  let reviewId;

  beforeEach(async () => {
    wineId = await createWine();
    ({ author, reviewId } = await createReview(wineId));
  });

  function setHidden(hidden) {
    return callFunction('setReviewHidden', { reviewId, hidden }, moderator);
  }

  test('counts one report per member', async () => {
    await reportContent(member, 'review', reviewId);
    await reportContent(member, 'review', reviewId);
    await reportContent(moderator, 'review', reviewId);
    expect(await findReportedItem(reviewId)).toMatchObject({
      reportCount: 2,
      review: REVIEW_INPUT,
    });
  });

  test.each([
    ['hidden', () => setHidden(true)],
    [
      'dismissed',
      () => callFunction('dismissReports', { kind: 'review', targetId: reviewId }, moderator),
    ],
    ['deleted', () => callFunction('deleteReview', { reviewId }, author)],
  ])('leaves the report queue once %s', async (_name, resolveReport) => {
    await reportContent(member, 'review', reviewId);
    await resolveReport();
    expect(await findReportedItem(reviewId)).toBeUndefined();
  });

  test('is listed only while it is not hidden', async () => {
    await setHidden(true);
    expect((await callFunction('listReviews', { wineId })).items).toHaveLength(0);
    await setHidden(false);
    expect((await callFunction('listReviews', { wineId })).items).toHaveLength(1);
  });

  test('stays hidden through an edit and a repost', async () => {
    await setHidden(true);
    await callFunction('editReview', { ...REVIEW_INPUT, reviewId, stars: 1 }, author);
    await callFunction('deleteReview', { reviewId }, author);
    await callFunction('postReview', { ...REVIEW_INPUT, wineId }, author);
    expect((await callFunction('getOwnReview', { wineId }, author)).review.hidden).toBe(true);
    expect((await readData(`wines/${wineId}`)).ratingCount).toBe(0);
  });
});

describe('a sommelier reply', () => {
  async function createReply(userId) {
    const reference = firestore.collection('chatMessages').doc();
    const { id } = reference;
    await reference.set({
      id,
      userId,
      role: 'assistant',
      text: 'Try Rioja.',
      createdAt: new Date(),
    });
    return id;
  }

  test('reaches the moderators when its owner reports it', async () => {
    const messageId = await createReply(member.uid);
    await reportContent(member, 'reply', messageId);
    expect(await findReportedItem(messageId)).toMatchObject({ replyText: 'Try Rioja.' });
  });

  test('cannot be reported by anyone else', async () => {
    const messageId = await createReply(member.uid);
    await expect(reportContent(moderator, 'reply', messageId)).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('savePerk', () => {
  test('skips codes that are repeated, in stock or already redeemed', async () => {
    const perk = await createPerk({ codeCount: 2 });
    const buyer = await createMember({ tokenBalance: 50 });
    await callFunction('redeemPerk', { perkId: perk.perkId, requestId: 'first' }, buyer);
    const newCode = `NEW-${perk.perkId}`;
    const codes = [...perk.codes, newCode, newCode];
    expect(await callFunction('savePerk', { ...perk, codes }, moderator)).toMatchObject({
      perk: { stock: 2 },
      addedCodeCount: 1,
      duplicateCodeCount: 3,
    });
  });

  test.each([0, -5, 1.5])('rejects a cost of %d', async cost => {
    const perk = await createPerk();
    await expect(callFunction('savePerk', { ...perk, cost }, moderator)).rejects.toThrow(
      'whole number',
    );
  });
});
