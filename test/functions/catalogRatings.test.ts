import '../support/emptyProject';
import { randomBytes } from 'node:crypto';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import noop from 'lodash/noop';
import { getCatalogIndex } from '../../functions/src/catalog/getCatalogIndex';
import { gzipJson } from '../../functions/src/catalog/storage/gzippedJson';
import { RatingReplica } from '../../functions/src/catalog/storage/ratingReplica';
import {
  readSnapshot,
  snapshotCollection,
  writeSnapshot,
} from '../../functions/src/catalog/storage/snapshotStore';
import { firestore } from '../support/admin';
import { publishTestWines } from '../support/publishTestWines';

const RATINGS = {
  ratingAvg: 4.5,
  ratingCount: 2,
  ratingByTier: {
    ...EMPTY_RATINGS.ratingByTier,
    expert: { avg: 4.5, count: 2, former: { avg: 5, count: 1 } },
  },
};
const RELEASE_2_0_SNAPSHOT = {
  readTimeMs: 1_000_000,
  rows: [['merlot', [4.5, 2, 0, 0, 0, 0, 4.5, 2, 0, 0, 0, 0, 5, 1]]],
};

const wineReference = firestore.doc('wines/merlot');

async function readWithNewReplica() {
  const ratingsByWineId = {};
  const replica = new RatingReplica();
  await replica.refreshRatings(noop);
  replica.visitRatings((wineId, ratings) => {
    ratingsByWineId[wineId] = ratings;
  });
  return ratingsByWineId;
}

async function saveCheckpoint(wineIds = []) {
  const replica = new RatingReplica(1);
  await replica.refreshRatings(noop);
  await replica.renewCheckpoint(() => wineIds);
}

afterEach(() =>
  Promise.all([firestore.recursiveDelete(snapshotCollection), wineReference.delete()]),
);

test('a new instance gets old ratings from the checkpoint that another one saved', async () => {
  await wineReference.set({ ...RATINGS, ratedAt: new Date() });
  await saveCheckpoint();
  await wineReference.update({ ratedAt: new Date(0) });
  expect(await readWithNewReplica()).toEqual({ merlot: RATINGS });
});

test('a rating reaches its wine when the position in the checkpoint is outdated', async () => {
  await publishTestWines([{ id: 'syrah' }, { id: 'merlot' }]);
  await wineReference.update({ ...RATINGS, ratedAt: new Date() });
  await saveCheckpoint(['merlot']);
  await wineReference.update({ ratedAt: new Date(0) });
  expect((await getCatalogIndex()).entries).toMatchObject([EMPTY_RATINGS, RATINGS]);
});

test('a snapshot larger than a document is stored whole', async () => {
  const value = randomBytes(1_500_000).toString('base64');
  await writeSnapshot('ratingTable', value, null);
  expect((await readSnapshot('ratingTable')).value).toBe(value);
});

describe('the averages of release 2.0', () => {
  beforeEach(async () => {
    const bytes = await gzipJson(RELEASE_2_0_SNAPSHOT);
    await snapshotCollection.doc('averages-first-0').set({ bytes });
    await snapshotCollection.doc('averages').set({ generation: 'first', chunkCount: 1 });
  });

  test('are served', async () => {
    expect(await readWithNewReplica()).toEqual({ merlot: RATINGS });
  });

  test('are replaced by a later rating', async () => {
    await wineReference.set({ ...EMPTY_RATINGS, ratedAt: new Date() });
    expect(await readWithNewReplica()).toEqual({ merlot: EMPTY_RATINGS });
  });

  test('lose no rating when an instance that has not seen it converts them', async () => {
    const outdatedReplica = new RatingReplica(1);
    await outdatedReplica.refreshRatings(noop);
    await wineReference.set({ ...EMPTY_RATINGS, ratedAt: new Date() });
    await outdatedReplica.renewCheckpoint(() => []);
    expect(await readWithNewReplica()).toEqual({ merlot: EMPTY_RATINGS });
  });

  test('survive concurrent conversions', async () => {
    await Promise.all([saveCheckpoint(), saveCheckpoint()]);
    await snapshotCollection.doc('averages').delete();
    expect(await readWithNewReplica()).toEqual({ merlot: RATINGS });
  });

  test('are converted to a checkpoint', async () => {
    await saveCheckpoint();
    await snapshotCollection.doc('averages').delete();
    expect(await readWithNewReplica()).toEqual({ merlot: RATINGS });
  });
});
