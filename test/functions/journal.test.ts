import '../support/emptyProject';
import { randomUUID } from 'node:crypto';
import { getDefaultCollectionId } from '@corklight/core/cellar/records';
import { Timestamp } from 'firebase-admin/firestore';
import times from 'lodash/times';
import {
  createUser,
  getPalateReference,
  getUserReference,
} from '../../functions/src/platform/users';
import { readRatedWineIds } from '../../functions/src/catalog/ratedWines';
import { handleCollectionUpdate, handleTastingWrite } from '../../functions/src/journal/functions';
import { reconcileTasting } from '../../functions/src/journal/reconcileTasting';
import { recountJourney } from '../../functions/src/journal/recountJourney';
import { readLiveRecords, storeRecords, storeWines } from '../support/cellarDocuments';
import {
  buildBottle,
  buildCollection,
  buildPrivateWine,
  buildTasting,
} from '../support/cellarRecords';

const QUIZ_TASTE = { sweetness: 3, acidity: 3, tannin: 3, body: 3 };
const QUIZ_TAKEN_AT = 1000;
const IMPORTED = { importId: 'import', isEdited: false };
const INITIAL_JOURNEY = { tier: 'beginner', triedCount: 0, tokenBalance: 0, body: 3 };

let userId;

beforeAll(() =>
  storeWines([
    { id: 'full', body: 5 },
    { id: 'light', body: 1 },
    { id: 'similar', body: 3.4 },
  ]),
);

beforeEach(async () => {
  userId = (await createUser(randomUUID(), 'Taster')).id;
  const quizTakenAt = Timestamp.fromMillis(QUIZ_TAKEN_AT);
  await getPalateReference(userId).set({
    ...QUIZ_TASTE,
    userId,
    wineType: 'light_red',
    quizTaste: QUIZ_TASTE,
    quizTakenAt,
    updatedAt: quizTakenAt,
  });
});

async function storeTastings(...overrides) {
  const tastings = overrides.map(fields => buildTasting({ userId, wineId: 'full', ...fields }));
  await storeRecords('tastings', tastings);
  return tastings;
}

async function deliverEvents(tastings) {
  for (const tasting of tastings) {
    await handleTastingWrite(tasting);
  }
}

async function logTastings(...overrides) {
  const tastings = await storeTastings(...overrides);
  await deliverEvents(tastings);
  return tastings;
}

async function readJourney() {
  const { tier, triedCount, tokenBalance } = (await getUserReference(userId).get()).data();
  return {
    tier,
    triedCount,
    tokenBalance,
    body: (await getPalateReference(userId).get()).get('body'),
  };
}

test('a tasting handled twice gives one wine, 5 tokens and one drift step', async () => {
  await deliverEvents(await logTastings({}));
  expect(await readJourney()).toEqual({
    tier: 'beginner',
    triedCount: 1,
    tokenBalance: 5,
    body: 3.2,
  });
});

test('a creation event that arrives after the deletion changes nothing', async () => {
  const [tasting] = await logTastings({});
  await logTastings({ ...tasting, isDeleted: true });
  await handleTastingWrite(tasting);
  expect(await readJourney()).toEqual(INITIAL_JOURNEY);
});

test('repeated and reversed events give the journey of the logged order', async () => {
  const wineIds = [...times(4, () => 'light'), ...times(4, () => 'full')];
  const tastings = await storeTastings(
    ...wineIds.map((wineId, index) => ({ wineId, createdAt: 2000 + index })),
  );
  await deliverEvents([...tastings, tastings[0]].reverse());
  expect(await readJourney()).toEqual({
    tier: 'beginner',
    triedCount: 2,
    tokenBalance: 40,
    body: 3.2,
  });
});

test('a wine stays tried until its last tasting is deleted', async () => {
  const [first] = await logTastings({}, {});
  await logTastings({ ...first, isDeleted: true });
  expect(await readRatedWineIds(userId)).toEqual(new Set(['full']));
});

test('a tier is kept when the count falls', async () => {
  const [first] = await logTastings(
    ...times(10, index => ({ wineId: `wine-${index}`, rating: 3 })),
  );
  await logTastings({ ...first, isDeleted: true });
  expect(await readJourney()).toMatchObject({ tier: 'intermediate', triedCount: 9 });
});

describe('with nine tried wines', () => {
  let tastings;

  beforeEach(async () => {
    tastings = await storeTastings(...times(9, index => ({ wineId: `wine-${index}` })));
    await recountJourney(userId);
  });

  test('a tenth that is deleted before its first event still promotes', async () => {
    await logTastings({ isDeleted: true });
    expect(await readJourney()).toMatchObject({ tier: 'intermediate', triedCount: 9 });
  });

  test('a relinked tasting does not count as a tenth', async () => {
    const [tasting] = await storeTastings({ ...tastings[0], wineId: 'full' });
    await reconcileTasting(userId, tasting.id);
    expect(await readJourney()).toMatchObject({ tier: 'beginner', triedCount: 9 });
  });

  test('relinking a tasting to another tried wine leaves eight', async () => {
    const [tasting] = await storeTastings({ ...tastings[0], wineId: 'wine-1' });
    await handleTastingWrite(tasting, 'wine-0');
    expect((await readJourney()).triedCount).toBe(8);
  });
});

describe('the palate', () => {
  test('does not stall on steps that round to zero', async () => {
    await logTastings(...times(3, () => ({ wineId: 'similar' })));
    expect((await readJourney()).body).toBe(3.1);
  });

  test('moves back when a rating is lowered to 3', async () => {
    const [tasting] = await logTastings({});
    await logTastings({ ...tasting, rating: 3 });
    expect((await readJourney()).body).toBe(3);
  });

  test('ignores tastings from before the quiz', async () => {
    await logTastings({ createdAt: QUIZ_TAKEN_AT - 1 });
    expect((await readJourney()).body).toBe(3);
  });

  test('moves toward a private wine', async () => {
    const wine = buildPrivateWine({ userId, body: 1 });
    await storeRecords('privateWines', [wine]);
    await logTastings({ wineId: wine.id });
    expect((await readJourney()).body).toBe(2.8);
  });

  test('is not created without a quiz', async () => {
    await getPalateReference(userId).delete();
    await logTastings({});
    expect(await readJourney()).toMatchObject({ triedCount: 1, body: undefined });
  });
});

describe('imported tastings', () => {
  test('are skipped by the trigger', async () => {
    await logTastings(IMPORTED);
    expect(await readJourney()).toEqual(INITIAL_JOURNEY);
  });

  test('count toward tier and palate after a recount, and earn nothing', async () => {
    await storeTastings(
      IMPORTED,
      ...times(29, index => ({ ...IMPORTED, wineId: `wine-${index}` })),
    );
    await recountJourney(userId);
    expect(await readJourney()).toEqual({
      tier: 'expert',
      triedCount: 30,
      tokenBalance: 0,
      body: 3.2,
    });
  });

  test('earn nothing when they are edited', async () => {
    await logTastings({ ...IMPORTED, isEdited: true });
    expect(await readJourney()).toMatchObject({ triedCount: 1, tokenBalance: 0 });
  });
});

test('another member’s tasting is ignored', async () => {
  const [tasting] = await storeTastings({ userId: 'other' });
  await reconcileTasting(userId, tasting.id);
  expect(await readJourney()).toEqual(INITIAL_JOURNEY);
});

test('nothing is written for an account that is being deleted', async () => {
  await getUserReference(userId).update({ status: 'deleting' });
  await logTastings({});
  await recountJourney(userId);
  expect(await readJourney()).toEqual(INITIAL_JOURNEY);
});

test('every bottle of a deleted collection moves to the default one', async () => {
  const collection = buildCollection({ userId, isDeleted: true });
  await storeRecords(
    'cellarBottles',
    times(401, () => buildBottle({ userId, collectionId: collection.id })),
  );
  await handleCollectionUpdate(collection);
  const bottles = await readLiveRecords('cellarBottles', userId);
  expect(new Set(bottles.map(bottle => bottle.collectionId))).toEqual(
    new Set([getDefaultCollectionId(userId)]),
  );
});
