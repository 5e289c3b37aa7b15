import '../support/emptyProject';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { wineSchema } from '@corklight/core/wine';
import times from 'lodash/times';
import { loadCatalog } from '../../catalog/loadCatalog';
import { getCatalogIndex, getTierCollections } from '../../functions/src/catalog/getCatalogIndex';
import { getMatchableWines } from '../../functions/src/catalog/getMatchableWines';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { writeWineRatings } from '../../functions/src/catalog/writeWineRatings';
import { firestore } from '../support/admin';
import { buildWine } from '../support/catalog';
import { writeCatalogFile, writeTemporaryFile } from '../support/catalogFiles';
import { publishTestWines } from '../support/publishTestWines';

const RATINGS = {
  ratingAvg: 13 / 3,
  ratingCount: 3,
  ratingByTier: { ...EMPTY_RATINGS.ratingByTier, expert: { avg: 13 / 3, count: 3 } },
};

async function importFile(...file) {
  return publishCatalog(await loadCatalog([writeCatalogFile(...file)]));
}

async function readWines(wineryName) {
  const { docs } = await firestore.collection('wines').where('wineryName', '==', wineryName).get();
  return docs.map(document => wineSchema.parse(document.data()));
}

function rateWine(wineId) {
  return firestore.runTransaction(async transaction =>
    writeWineRatings(transaction, wineId, RATINGS),
  );
}

function runImportCommand(...paths) {
  const command = ['run', '-s', 'catalog:import', '--', '--project', process.env.GCLOUD_PROJECT];
  return spawnSync('npm', [...command, ...paths], {
    encoding: 'utf8',
    env: process.env,
  });
}

describe('publishCatalog', () => {
  test('stores a complete wine document', async () => {
    const wines = await publishTestWines([{ wineryName: 'Alder' }]);
    expect(await readWines('Alder')).toEqual(wines);
  });

  test('writes nothing on a rerun', async () => {
    const catalog = await loadCatalog([writeCatalogFile('csv', [{ winery: 'Birch', body: 4 }])]);
    await publishCatalog(catalog);
    const onProgress = jest.fn();
    expect(await publishCatalog(catalog, onProgress)).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
      retiredDuplicates: [],
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('keeps the id and ratings of an edited row', async () => {
    await importFile('csv', [{ winery: 'Cedar', country: '' }]);
    const [{ id }] = await readWines('Cedar');
    await rateWine(id);
    await importFile('csv', [{ winery: 'Cedar', region: 'Pomerol', abv: 14 }]);
    expect(await readWines('Cedar')).toMatchObject([
      { id, region: 'Pomerol', abv: 14, ...RATINGS },
    ]);
    expect((await getCatalogIndex()).getWine(id)).toMatchObject({ region: 'Pomerol', ...RATINGS });
  });

  test('keeps the barcode of one source when another is imported again', async () => {
    const row = { winery: 'Château Dogwood', name: 'Pomerol' };
    await importFile('csv', [row]);
    await importFile('bc', [
      { PRODUCT_LONG_NAME: 'POMEROL - CHATEAU DOGWOOD', PRODUCT_BASE_UPC_NO: '2000000000015' },
    ]);
    await importFile('csv', [{ ...row, abv: 15 }]);
    expect(await readWines('Château Dogwood')).toMatchObject([
      { abv: 15, barcodes: ['02000000000015'], sources: ['csv', 'bc'] },
    ]);
  });

  test('keeps the id when a more trusted source renames the wine', async () => {
    await importFile('lwin', [{ PRODUCER_NAME: 'Erable' }]);
    const [{ id }] = await readWines('Chateau Erable');
    await importFile('csv', [{ winery: 'Château Érable', name: 'Pomerol' }]);
    expect(await readWines('Château Érable')).toMatchObject([{ id }]);
  });

  test('describes a winery from the wines of all imports', async () => {
    await importFile('csv', [{ winery: 'Fir', type: 'red' }]);
    await importFile('csv', [{ winery: 'Fir', type: 'white' }]);
    const [{ wineryId }] = await readWines('Fir');
    const winery = await firestore.doc(`wineries/${wineryId}`).get();
    expect(winery.get('description')).toBe('We list 2 red and white wines from Fir.');
  });

  test('updates the wine of a keyed row whose name, type and winery were corrected', async () => {
    const importRow = async row =>
      publishCatalog(await loadCatalog([writeTemporaryFile(`key,winery,name,type\nA-1,${row}\n`)]));
    await importRow('Junipr,Old Blok,white');
    const [{ id }] = await readWines('Junipr');
    await importRow('Juniper,Old Block,red');
    expect(await readWines('Juniper')).toMatchObject([{ id, name: 'Old Block', type: 'red' }]);
  });

  test('completes an interrupted run', async () => {
    const wine = buildWine({ id: randomUUID() });
    const interruptPublishing = () => {
      throw new Error('Interrupted');
    };
    await expect(publishCatalog({ wines: [wine] }, interruptPublishing)).rejects.toThrow(
      'Interrupted',
    );
    await publishCatalog({ wines: [wine] });
    expect((await getCatalogIndex()).getWine(wine.id)).toBeDefined();
  });

  test('loses no wine when imports overlap', async () => {
    const batches = await Promise.all(times(3, () => publishTestWines(times(20, () => ({})))));
    const index = await getCatalogIndex();
    expect(batches.flat().filter(wine => !index.getWine(wine.id))).toEqual([]);
  });
});

describe('getCatalogIndex', () => {
  test('shows a new rating without replacing the entries', async () => {
    const [wine] = await publishTestWines();
    const { entries } = await getCatalogIndex();
    await rateWine(wine.id);
    const index = await getCatalogIndex();
    expect(index.getWine(wine.id)).toMatchObject(RATINGS);
    expect(index.entries).toBe(entries);
  });

  test('shows every one of many concurrent ratings', async () => {
    const wines = await publishTestWines(times(40, () => ({})));
    await Promise.all(wines.map(wine => rateWine(wine.id).then(getCatalogIndex)));
    const index = await getCatalogIndex();
    expect(wines.filter(wine => index.getWine(wine.id).ratingCount === 0)).toEqual([]);
  });
});

describe('getMatchableWines', () => {
  test('shows a new import', async () => {
    await getMatchableWines();
    const [{ id, name, wineryName }] = await publishTestWines();
    expect((await getMatchableWines()).at(-1)).toMatchObject({ id, name, wineryName });
  });

  test('returns the same array while the catalog is unchanged', async () => {
    expect(await getMatchableWines()).toBe(await getMatchableWines());
  });
});

describe('catalog:import', () => {
  test('imports the usable rows and lists the others', async () => {
    const { stdout } = runImportCommand(
      writeCatalogFile('csv', [{ winery: 'Ginkgo' }, { name: '' }]),
    );
    expect(stdout).toContain('The name is missing. Skipped 1 row: 3');
    expect(await readWines('Ginkgo')).toHaveLength(1);
  });

  test('changes nothing when one of the files is unusable', async () => {
    const paths = [
      writeCatalogFile('csv', [{ winery: 'Hazel' }]),
      writeTemporaryFile('<html></html>'),
    ];
    expect(runImportCommand(...paths)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('web page'),
    });
    expect(await readWines('Hazel')).toEqual([]);
  });
});

test('a new rating changes the cached tier collections', async () => {
  // The lowest id wins the tie with the wines that other tests rated.
  const [wine] = await publishTestWines([{ id: '0' }]);
  await getCatalogIndex();
  getTierCollections();

  await rateWine(wine.id);
  await getCatalogIndex();

  const { wines } = getTierCollections().find(({ tier }) => tier === 'expert');
  expect(wines.map(({ id }) => id)).toContain(wine.id);
});
