import '../support/emptyProject';
import { wineSchema } from '@corklight/core/wine';
import { loadCatalog } from '../../catalog/loadCatalog';
import { createDevServices } from '../../dev/stand_ins/createDevServices';
import { createFunctions } from '../../functions/src/createFunctions';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { readData } from '../support/community';
import { BOLD_RED_PALATE } from '../support/palates';
import { runCallable } from '../support/runCallable';
import { MALBEC_ID, MEMBER_ID, OLD_BLOCK_ID, RELEASES } from './fixtures';
import { resetDatabase } from './restoreDocuments';

const STARTER_TITLES = ['Alamos Malbec', 'Meiomi Pinot Noir'];

const functions = createFunctions(createDevServices());

async function searchRestoredCatalog(text) {
  return (await runCallable(functions.searchCatalog, { text, filters: {} })).wines;
}

describe.each(RELEASES)('release $version', ({ getPath, readJson }) => {
  beforeAll(() => resetDatabase(readJson('firestore.json')));

  describe('before any new import, the stored snapshots serve', () => {
    test('a search, with ratings', async () => {
      expect(await searchRestoredCatalog('heron old blok')).toMatchObject([
        { id: OLD_BLOCK_ID, ratingAvg: 3.5, ratingCount: 2 },
      ]);
    });

    test('a winery search', async () => {
      const { wineries } = await runCallable(functions.searchWineries, { text: 'heron' });
      expect(wineries).toMatchObject([{ name: 'Heron Ridge', wineCount: 2 }]);
    });

    test('a barcode', async () => {
      const { wineIds } = await runCallable(functions.lookUpBarcode, { barcode: '2000000000015' });
      expect(wineIds).toEqual([OLD_BLOCK_ID]);
    });

    test('picks, without the wine that the member rated', async () => {
      const { picks } = await runCallable(
        functions.getDiscoverFeed,
        { palate: BOLD_RED_PALATE },
        { uid: MEMBER_ID },
      );
      const pickIds = picks.map(wine => wine.id);
      expect(pickIds).toContain(MALBEC_ID);
      expect(pickIds).not.toContain(OLD_BLOCK_ID);
    });
  });

  describe('importing the same wines again', () => {
    let summary;

    beforeAll(async () => {
      const { wines } = await loadCatalog(['starter', getPath('catalog.csv')]);
      const isInFixture = wine =>
        wine.sources.includes('csv') || STARTER_TITLES.includes(`${wine.wineryName} ${wine.name}`);
      summary = await publishCatalog({ wines: wines.filter(isInFixture) });
    });

    test('adds no wine', () => {
      expect(summary.addedCount).toBe(0);
    });

    test.each([OLD_BLOCK_ID, MALBEC_ID])('stores every current field in wines/%s', async wineId => {
      const wine = await readData(`wines/${wineId}`);
      expect(wine).toMatchObject({ ...wineSchema.parse(wine), styleId: expect.any(String) });
    });

    test('gives the index the new fields and keeps its ratings', async () => {
      expect(await searchRestoredCatalog('old block')).toMatchObject([
        { styleId: expect.any(String), ratingCount: 2 },
      ]);
    });
  });
});
