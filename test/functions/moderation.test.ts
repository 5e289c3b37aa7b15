import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import map from 'lodash/map';
import times from 'lodash/times';
import { auth, firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createPerk, createReview, createWine, readData, REVIEW_INPUT } from '../support/community';
import { createMember, createSession } from '../support/members';

const MODERATOR_FUNCTIONS = [
  'listReports',
  'dismissReports',
  'listHiddenReviews',
  'setReviewHidden',
  'suspendAuthor',
  'reinstateMember',
  'listSuspendedMembers',
  'listModerationLog',
  'listPartnerCodes',
  'removePartnerCodes',
  'movePartnerCodes',
  'listAllPerks',
  'savePerk',
  'setModeratorRole',
];

let moderator;
let member;

beforeAll(async () => {
  [moderator, member] = await Promise.all([createMember({ role: 'moderator' }), createMember()]);
});

async function listReportedItems(cursor = null) {
  const { items, nextCursor } = await callFunction('listReports', { cursor }, moderator);
  return nextCursor ? [...items, ...(await listReportedItems(nextCursor))] : items;
}

async function findReportedItem(targetId) {
  return (await listReportedItems()).find(item => item.targetId === targetId);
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

  test('is still reported after a deletion and a repost', async () => {
    await reportContent(member, 'review', reviewId);
    await callFunction('deleteReview', { reviewId }, author);
    const { review } = await callFunction('postReview', { ...REVIEW_INPUT, wineId }, author);
    expect(await findReportedItem(review.id)).toMatchObject({ reportCount: 1, reasons: ['spam'] });
  });

  test('is reachable behind 200 open reports of another target', async () => {
    const flood = { kind: 'reply', targetId: wineId };
    const report = {
      ...flood,
      userId: null,
      reason: 'spam',
      replyText: '',
      createdAt: new Date(0),
    };
    const batch = firestore.batch();
    times(200, () => batch.create(firestore.collection('reports').doc(), report));
    await batch.commit();
    await reportContent(member, 'review', reviewId);

    const items = await listReportedItems();
    await callFunction('dismissReports', flood, moderator);
    const ownItems = items.filter(({ targetId }) => [flood.targetId, reviewId].includes(targetId));
    expect(map(ownItems, 'reportCount')).toEqual([200, 1]);
  });

  test('joins the queue once when it is rewritten twice while hidden', async () => {
    await setHidden(true);
    for (const text of ['The first rewrite.', 'The second rewrite.']) {
      await callFunction('editReview', { ...REVIEW_INPUT, reviewId, text }, author);
    }
    expect(await findReportedItem(reviewId)).toMatchObject({
      reportCount: 1,
      reasons: ['rewritten'],
      review: { text: 'The second rewrite.', isAwaitingApproval: true },
    });
  });

  test('joins the queue when it is reposted while hidden', async () => {
    await setHidden(true);
    await callFunction('deleteReview', { reviewId }, author);
    const { review } = await callFunction('postReview', { ...REVIEW_INPUT, wineId }, author);
    expect(await findReportedItem(review.id)).toMatchObject({ reasons: ['rewritten'] });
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

describe('the unused codes of a perk', () => {
  let selection;
  let unusedCodes;

  async function listCodes(perkId) {
    return map((await callFunction('listPartnerCodes', { perkId }, moderator)).items, 'code');
  }

  async function readStock(perkId) {
    return (await readData(`perks/${perkId}`)).stock;
  }

  beforeEach(async () => {
    const { perkId, codes } = await createPerk({ codeCount: 3 });
    const buyer = await createMember({ tokenBalance: 50 });
    const { redemption } = await callFunction('redeemPerk', { perkId, requestId: 'first' }, buyer);
    selection = { perkId, codes };
    unusedCodes = codes.filter(code => code !== redemption.code).sort();
  });

  test('are listed without the redeemed one', async () => {
    expect(await listCodes(selection.perkId)).toEqual(unusedCodes);
  });

  test('are removed from the stock once, however often the request is sent', async () => {
    await callFunction('removePartnerCodes', selection, moderator);
    await callFunction('removePartnerCodes', selection, moderator);
    expect(await listCodes(selection.perkId)).toEqual([]);
    expect(await readStock(selection.perkId)).toBe(0);
  });

  test('move to another perk with their stock', async () => {
    const { perkId: targetPerkId } = await createPerk({ codeCount: 0 });
    await callFunction('movePartnerCodes', { ...selection, targetPerkId }, moderator);
    expect(await listCodes(targetPerkId)).toEqual(unusedCodes);
    expect([await readStock(selection.perkId), await readStock(targetPerkId)]).toEqual([0, 2]);
  });
});
