// Release 2.0.0 wrote bulk-2.0.0/firestore.json: it imported bulk-2.0.0/catalog, and a member
// reviewed each wine. Today's rules merge two of its wineries and two pairs of its wines.
import '../support/emptyProject';
import { ratingsSchema } from '@corklight/core/ratings';
import { formatWineTitle } from '@corklight/core/wine';
import { loadCatalog } from '../../catalog/loadCatalog';
import { createDevServices } from '../../dev/stand_ins/createDevServices';
import { openStoredCatalog } from '../../functions/src/catalog/catalogIndex';
import { getCatalogIndex } from '../../functions/src/catalog/getCatalogIndex';
import { getMatchableWines } from '../../functions/src/catalog/getMatchableWines';
import { readStoredCatalog } from '../../functions/src/catalog/storage/catalogStore';
import { readLegacyRatings } from '../../functions/src/catalog/storage/legacyRatings';
import {
  readGeneration,
  snapshotCollection,
} from '../../functions/src/catalog/storage/snapshotStore';
import { createFunctions } from '../../functions/src/createFunctions';
import { getWineMatcher } from '../../functions/src/matching/wineMatcher';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { mergeWines, restoreWines } from '../../scripts/catalog/withdrawWines';
import { readData } from '../support/community';
import { runCallable } from '../support/runCallable';
import { ADDITIONS_2_1, ADDITIONS_2_2, openRelease } from './fixtures';
import { resetDatabase } from './restoreDocuments';

const { getPath, readJson, listDocuments } = openRelease('bulk-2.0.0');
const WINES = listDocuments('wines');
const BAROLO = WINES.find(wine => wine.name === 'Barolo Riserva');
const DUPLICATE_BAROLO = WINES.find(wine => wine.name === 'Riserva Barolo');

const functions = createFunctions(createDevServices());

async function importAgain() {
  return publishCatalog(await loadCatalog([getPath('catalog')]));
}

async function searchTitles(text, filters = {}) {
  const { wines } = await runCallable(functions.searchCatalog, { text, filters });
  return wines.map(formatWineTitle).sort();
}

describe('after importing the same files again', () => {
  beforeAll(async () => {
    await resetDatabase(readJson('firestore.json'));
    await importAgain();
  });

  describe.each(WINES)('$wineryName $name', ({ id, ratingAvg, ratingByTier }) => {
    const expected = { id, ratingAvg, ratingCount: 1, ratingByTier };

    test('opens with its averages', async () => {
      const { wines } = await runCallable(functions.getWines, { wineIds: [id] });
      expect(wines).toMatchObject([expected]);
      expect((await getCatalogIndex()).getWine(id)).toMatchObject(expected);
    });

    test('has its review', async () => {
      const { items } = await runCallable(functions.listReviews, { wineId: id });
      expect(items).toMatchObject([{ stars: ratingAvg }]);
    });
  });

  test('search lists each wine once', async () => {
    expect(await searchTitles('')).toEqual([
      'Airone Fratelli Barolo Riserva',
      'Airone Fratelli Piuma',
      'Chateau Clos Heron Pomerol',
      'Château Héron Pomerol',
      'Heron Hill Chardonnay',
    ]);
  });

  test('search lists a merged winery once', async () => {
    const { wineries } = await runCallable(functions.searchWineries, { text: 'airone' });
    expect(wineries).toMatchObject([{ id: BAROLO.wineryId, wineCount: 2 }]);
  });

  test.each(listDocuments('wineries'))('the winery $name opens', async ({ id, name }) => {
    expect(await readData(`wineries/${id}`)).toMatchObject({ id, name });
  });

  test('the old id of a merged winery lists its wines', async () => {
    expect(await searchTitles('', { wineryId: DUPLICATE_BAROLO.wineryId })).toEqual([
      'Airone Fratelli Barolo Riserva',
      'Airone Fratelli Piuma',
    ]);
  });

  test('a third import changes nothing', async () => {
    expect(await importAgain()).toMatchObject({ addedCount: 0, updatedCount: 0 });
  });
});

describe('an import keeps the operator’s decision', () => {
  beforeEach(() => resetDatabase(readJson('firestore.json')));

  test('to restore a duplicate', async () => {
    await importAgain();
    await restoreWines([DUPLICATE_BAROLO.id]);
    await importAgain();
    expect(await searchTitles('barolo riserva')).toHaveLength(2);
  });

  test('to merge a pair in the other direction', async () => {
    await mergeWines([BAROLO.id], DUPLICATE_BAROLO.id);
    await importAgain();
    expect(await searchTitles('barolo riserva')).toEqual(['Fratelli Airone Riserva Barolo']);
  });
});

describe('the catalog as release 2.1.0 imported it again', () => {
  beforeAll(() => resetDatabase(ADDITIONS_2_1.readJson('firestore.json')));

  test('has every average in its rating checkpoint', async () => {
    await snapshotCollection.doc('averages').delete();
    const { visitRatings } = await readLegacyRatings();
    const ratingsById = {};
    visitRatings((id, ratings) => (ratingsById[id] = ratings));
    expect(WINES.map(({ id }) => ratingsById[id])).toEqual(
      WINES.map(wine => ratingsSchema.parse(wine)),
    );
  });

  test('lists a winery’s flagship first', async () => {
    const { wines } = (await getCatalogIndex()).searchCatalog({ text: 'kestrel creek' });
    expect(wines.map(wine => wine.name)).toEqual(['Talon', 'Estate Shiraz']);
  });

  test('lists the wines of a merged winery under its old id', async () => {
    expect(await searchTitles('', { wineryId: DUPLICATE_BAROLO.wineryId })).toHaveLength(2);
  });

  test('gains no wine from the same files', async () => {
    const catalog = await loadCatalog([getPath('catalog'), ADDITIONS_2_1.getPath('catalog.csv')]);
    expect((await publishCatalog(catalog)).addedCount).toBe(0);
  });
});

describe('the catalog as release 2.2.0 imported it', () => {
  beforeAll(() => resetDatabase(ADDITIONS_2_2.readJson('firestore.json')));

  test('serves a search', async () => {
    const { wines } = openStoredCatalog((await readStoredCatalog()).value).searchCatalog({
      text: 'shiraz',
    });
    expect(wines.map(formatWineTitle).sort()).toEqual(['Kestrel Creek Talon', 'Penfolds Grange']);
  });

  test('serves the matcher', async () => {
    const { matchText } = getWineMatcher(await getMatchableWines());
    expect(matchText({ text: 'Penfolds Grange 2018' })).toMatchObject({ name: 'Grange' });
  });

  test('is converted by an import that changes no wine', async () => {
    await publishCatalog({ wines: [] });
    expect(await readGeneration('catalog')).not.toBeNull();
    expect(await searchTitles('grange')).toEqual(['Penfolds Grange']);
  });
});
