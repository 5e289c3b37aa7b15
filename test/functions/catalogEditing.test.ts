import '../support/emptyProject';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import omit from 'lodash/omit';
import { getCatalogIndex } from '../../functions/src/catalog/getCatalogIndex';
import { getMatchableWines } from '../../functions/src/catalog/getMatchableWines';
import { createUser } from '../../functions/src/platform/users';
import { postReview } from '../../functions/src/reviews/writeReviews';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { mergeWines, restoreWines, retireWines } from '../../scripts/catalog/withdrawWines';
import { firestore } from '../support/admin';
import { buildWine } from '../support/catalog';
import { readLiveRecords, storeRecords } from '../support/cellarDocuments';
import { buildBottle, buildTasting, buildWinePhoto } from '../support/cellarRecords';
import { readData, REVIEW_INPUT } from '../support/community';
import { publishTestWines } from '../support/publishTestWines';

async function createUserId() {
  const userId = randomUUID();
  await createUser(userId, 'Test Member');
  return userId;
}

async function isListed(wineId) {
  return (await getCatalogIndex()).entries.some(entry => entry.id === wineId);
}

// These run first, while the project has no snapshot.
describe('the shards of release 1.0', () => {
  const legacyEntry = omit(
    buildWine({ id: 'legacy', name: 'Heirloom' }),
    'styleId',
    'abv',
    'sources',
  );
  const expectedResults = [
    { id: 'legacy', ratingAvg: 4, ratingByTier: { expert: { avg: 4, count: 2 } } },
  ];
  const searchLegacyWine = async () =>
    (await getCatalogIndex()).searchCatalog({ text: 'heirloom' }).wines;

  beforeAll(async () => {
    await firestore
      .doc('catalogSnapshots/items-7')
      .set({ gzippedJson: gzipSync(JSON.stringify([legacyEntry])), version: 1 });
    await firestore
      .doc('catalogSnapshots/ratings-3')
      .set({ ratings: { legacy: '[[4,2],[0,0],[0,0],[4,2]]' }, version: 1 });
  });

  test('are served', async () => {
    expect(await searchLegacyWine()).toMatchObject(expectedResults);
  });

  test('are carried into the first snapshot', async () => {
    await publishTestWines();
    expect(await searchLegacyWine()).toMatchObject(expectedResults);
  });
});

describe('mergeWines', () => {
  let duplicate, target, userId, doubleReviewerId, timesBeforeMerge;

  async function readCreationTime(collectionName) {
    const { docs } = await firestore.collection(collectionName).where('userId', '==', userId).get();
    return docs[0].get('createdAt').toMillis();
  }

  beforeAll(async () => {
    [duplicate, target] = await publishTestWines([{}, {}]);
    [userId, doubleReviewerId] = await Promise.all([createUserId(), createUserId()]);
    const link = { userId, wineId: duplicate.id };
    await storeRecords('cellarBottles', [buildBottle(link)]);
    await storeRecords('tastings', [
      buildTasting(link),
      buildTasting({ userId, wineId: target.id }),
    ]);
    await storeRecords('winePhotos', [buildWinePhoto(link)]);
    await firestore
      .doc(`winePhotoFiles/${userId}_${duplicate.id}`)
      .set({ ...link, base64: '/9j/' });
    await firestore
      .doc(`favorites/${userId}_${duplicate.id}`)
      .set({ ...link, createdAt: new Date() });
    await firestore
      .doc('matches/match')
      .set({ favoriteWineId: duplicate.id, scannedWineId: duplicate.id });
    await postReview(userId, duplicate.id, { ...REVIEW_INPUT, stars: 5 });
    await postReview(doubleReviewerId, duplicate.id, { ...REVIEW_INPUT, stars: 1 });
    await postReview(doubleReviewerId, target.id, { ...REVIEW_INPUT, stars: 3 });
    timesBeforeMerge = {
      favorites: await readCreationTime('favorites'),
      reviews: await readCreationTime('reviews'),
    };
    await mergeWines([duplicate.id], target.id);
  });

  test.each(['cellarBottles', 'tastings', 'winePhotos'])('moves %s', async table => {
    const records = await readLiveRecords(table, userId);
    expect(new Set(records.map(record => record.wineId))).toEqual(new Set([target.id]));
  });

  test.each(['favorites', 'winePhotoFiles'])('moves %s to the id of the target', async name => {
    const { docs } = await firestore.collection(name).where('userId', '==', userId).get();
    expect(docs.map(document => document.id)).toEqual([`${userId}_${target.id}`]);
  });

  test.each(['favorites', 'reviews'])('changes the list version of the member’s %s', async name => {
    expect(await readCreationTime(name)).toBe(timesBeforeMerge[name] + 1);
  });

  test('moves saved matches', async () => {
    expect(await readData('matches/match')).toEqual({
      favoriteWineId: target.id,
      scannedWineId: target.id,
    });
  });

  test('counts tastings of both as one wine tried', async () => {
    expect(await readData(`users/${userId}`)).toMatchObject({ triedCount: 1 });
  });

  test('averages one review of each member', async () => {
    expect((await getCatalogIndex()).getWine(target.id)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 2,
    });
  });

  test('blocks a second review by the author of a moved one', async () => {
    await expect(postReview(userId, target.id, REVIEW_INPUT)).rejects.toThrow('already reviewed');
  });

  test('leaves a redirect that a later import of the duplicate keeps', async () => {
    await publishCatalog({ wines: [{ ...duplicate, abv: 15 }] });
    expect(await readData(`wines/${duplicate.id}`)).toMatchObject({ mergedIntoId: target.id });
    expect(await isListed(duplicate.id)).toBe(false);
  });

  test('saves a review that is posted afterwards under the target', async () => {
    const review = await postReview(await createUserId(), duplicate.id, REVIEW_INPUT);
    expect(review.wineId).toBe(target.id);
  });

  test('moves a late edit on a rerun', async () => {
    const bottle = buildBottle({ userId, wineId: duplicate.id });
    await storeRecords('cellarBottles', [bottle]);
    await mergeWines([duplicate.id], target.id);
    expect(await readData(`cellarBottles/${bottle.id}`)).toMatchObject({ wineId: target.id });
  });

  test('refuses a redirect loop', async () => {
    await expect(mergeWines([target.id], duplicate.id)).rejects.toThrow('Nothing was changed');
  });
});

test('a retired wine can be restored', async () => {
  const [{ id }] = await publishTestWines();
  await retireWines([id]);
  expect(await isListed(id)).toBe(false);
  await restoreWines([id]);
  expect(await isListed(id)).toBe(true);
});

test('a retired wine leaves the wines that labels are matched with', async () => {
  const [{ id }] = await publishTestWines();
  await getMatchableWines();
  await retireWines([id]);
  expect((await getMatchableWines()).map(wine => wine.id)).not.toContain(id);
});

test('catalog:edit merges wines by title', async () => {
  const [duplicate] = await publishTestWines([{ name: 'Plumme' }, { name: 'Plume' }]);
  const command = [
    '--import',
    'tsx',
    'scripts/editCatalog.ts',
    '--project',
    process.env.GCLOUD_PROJECT,
  ];
  const { stdout } = spawnSync(
    process.execPath,
    [...command, 'merge', 'Heron Ridge Plumme', '--into', 'Heron Ridge Plume'],
    { encoding: 'utf8', env: process.env },
  );
  expect(stdout).toContain('Merged Heron Ridge Plumme');
  expect(await isListed(duplicate.id)).toBe(false);
});
