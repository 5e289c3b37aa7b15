import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { setReviewHidden } from '../../functions/src/moderation/moderateReviews';
import { auth, firestore } from '../support/admin';
import { getOrigin, PROJECT_ID } from '../../dev/stack/addresses';
import { deleteAccount, resumeDeletions } from '../../functions/src/deletion/deleteAccount';
import { reconcileTasting } from '../../functions/src/journal/reconcileTasting';
import { recountJourney } from '../../functions/src/journal/recountJourney';
import { reconcileRatings } from '../../functions/src/reviews/reconcileRatings';
import { callFunction } from '../support/callFunction';
import {
  createPerk,
  createReview,
  createScan,
  createTasting,
  createWine,
  readData,
  REVIEW_INPUT,
} from '../support/community';
import { ports } from '../support/environment';
import { createMember } from '../support/members';

const OTHER_FEATURE_COLLECTIONS = [
  'cellarBottles',
  'cellarCollections',
  'chatMessages',
  'favorites',
  'importBatches',
  'imports',
  'listScans',
  'matches',
  'memberBarcodes',
  'memories',
  'privateWines',
];

/** Returns the path of every document, in any collection, that contains one of `searchTerms`. */
async function findDocumentPaths(searchTerms) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(doc => {
      const json = JSON.stringify([doc.id, doc.data()]);
      return searchTerms.some(term => json.includes(term));
    })
    .map(doc => doc.ref.path);
}

/** Saves a budget through the security rules, and returns the HTTP status. */
async function writeBudget({ uid, idToken }) {
  const documentsPath = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const write = {
    update: {
      name: `${documentsPath}/preferences/${uid}`,
      fields: { userId: { stringValue: uid }, budgetUsd: { integerValue: 15 } },
    },
    updateTransforms: [{ fieldPath: 'updatedAt', setToServerValue: 'REQUEST_TIME' }],
  };
  const response = await fetch(`${getOrigin(ports.firestore)}/v1/${documentsPath}:commit`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ writes: [write] }),
  });
  return response.status;
}

describe('after deleteAccount', () => {
  const displayName = randomUUID();
  let member;
  let wineId;
  let reviewId;
  let tasting;
  let statusBeforeDeletion;

  beforeAll(async () => {
    const palate = { wineType: 'sweet', sweetness: 4, acidity: 3, tannin: 1, body: 3 };
    wineId = await createWine();
    ({ author: member, reviewId } = await createReview(wineId, { displayName, palate }));
    const other = await createReview(await createWine());
    const { perkId } = await createPerk({ cost: 1 });
    const report = { kind: 'review', reason: 'spam' };
    await callFunction('awardTokens', await createScan(member.uid, wineId), member);
    await callFunction('redeemPerk', { perkId, requestId: 'first' }, member);
    await callFunction('requestEmailCode', { email: member.email });
    await setReviewHidden(reviewId, false, member.uid);
    await callFunction('blockAuthor', { reviewId: other.reviewId }, member);
    await callFunction('blockAuthor', { reviewId }, other.author);
    await callFunction('reportContent', { ...report, targetId: other.reviewId }, member);
    await callFunction('reportContent', { ...report, targetId: reviewId }, other.author);
    await Promise.all(
      OTHER_FEATURE_COLLECTIONS.map(name => firestore.collection(name).add({ userId: member.uid })),
    );
    statusBeforeDeletion = await writeBudget(member);
    tasting = await createTasting(member.uid, wineId);

    await callFunction('deleteAccount', {}, member);
  });

  test('no document holds the id, name or address, even after late triggers', async () => {
    await reconcileTasting(member.uid, tasting.refId);
    await recountJourney(member.uid);
    await reconcileRatings(reviewId);
    expect(await findDocumentPaths([member.uid, displayName, member.email])).toEqual([]);
  });

  test('the Auth user is deleted', async () => {
    await expect(auth.getUser(member.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('the review is anonymous and still counted', async () => {
    const { items } = await callFunction('listReviews', { wineId });
    expect(items).toMatchObject([{ ...REVIEW_INPUT, authorName: null }]);
    expect((await readData(`wines/${wineId}`)).ratingCount).toBe(1);
  });

  test.each(['postReview', 'completeSignUp'])('the old token cannot call %s', async name => {
    const request = { ...REVIEW_INPUT, wineId, displayName, isOfLegalAge: true };
    await expect(callFunction(name, request, member)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('the old token cannot write through the rules', async () => {
    expect([statusBeforeDeletion, await writeBudget(member)]).toEqual([200, 403]);
  });

  test('a signed-out device learns of the deletion', async () => {
    expect(await callFunction('getDeletionStatus', { userId: member.uid })).toEqual({
      isDeleted: true,
    });
  });

  test('a repeated call succeeds', async () => {
    await expect(callFunction('deleteAccount', {}, member)).resolves.toEqual({});
  });
});

test('deletes more documents than one batch holds', async () => {
  const { uid } = await createMember();
  const batch = firestore.batch();
  times(450, () => batch.create(firestore.collection('matches').doc(), { userId: uid }));
  await batch.commit();
  await deleteAccount(uid);
  expect((await firestore.collection('matches').where('userId', '==', uid).get()).size).toBe(0);
});

test.each([
  ['the member calls again', member => callFunction('deleteAccount', {}, member)],
  ['the scheduled function runs', () => resumeDeletions()],
])('an interrupted deletion finishes when %s', async (_name, resumeDeletion) => {
  const member = await createMember();
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable.'));
  await expect(deleteAccount(member.uid)).rejects.toThrow('unavailable');
  expect(await readData(`users/${member.uid}`)).toMatchObject({ status: 'deleting' });

  await resumeDeletion(member);
  expect(await readData(`users/${member.uid}`)).toBeUndefined();
});

test('deletesReviews removes the reviews from the list and the average', async () => {
  const wineId = await createWine();
  const { author } = await createReview(wineId);
  await callFunction('deleteAccount', { deletesReviews: true }, author);
  expect(await callFunction('listReviews', { wineId })).toMatchObject({
    items: [],
    ratings: { ratingCount: 0 },
  });
});

test('a resumed deletion keeps the choice to delete the reviews', async () => {
  const { author, reviewId } = await createReview(await createWine());
  await firestore.doc(`users/${author.uid}`).update({ status: 'deleting', deletesReviews: true });
  await resumeDeletions();
  expect(await readData(`reviews/${reviewId}`)).toBeUndefined();
});
