import { EXPORTED_COLLECTIONS } from '@corklight/core/collections';
import times from 'lodash/times';
import { callFunction } from '../support/callFunction';
import { storeRecords } from '../support/cellarDocuments';
import {
  buildBottle,
  buildCollection,
  buildPrivateWine,
  buildTasting,
} from '../support/cellarRecords';
import { buildImportRequest } from '../support/importRequests';
import { createMember, type Session } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { exportAccount, exportCsv, listContentRows } from '../support/readExports';

const readBackup = async (member: Session) => JSON.parse(await exportAccount(member));

test.each(['exportCsvPage', 'exportAccountPage'])('%s refuses a guest', async name => {
  await expect(callFunction(name, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('a small account', () => {
  let member: Session;

  beforeAll(async () => {
    member = await createMember();
    const userId = member.uid;
    const [wine] = await publishTestWines();
    const privateWine = buildPrivateWine({
      userId,
      name: '=Garage 2020',
      wineryName: '@Home',
      country: 'Chile',
      region: 'Maipo',
      grapes: ['Merlot', 'Syrah'],
      abv: 13.5,
      tannin: 4.7,
      isTasteEstimated: false,
    });
    const collection = buildCollection({ userId });
    await storeRecords('privateWines', [privateWine]);
    await storeRecords('cellarCollections', [collection]);
    await storeRecords('cellarBottles', [
      buildBottle({
        userId,
        wineId: wine.id,
        vintage: 2019,
        price: 12.5,
        purchaseDate: '2026-03-01',
        drinkFrom: 2027,
        drinkBy: 2035,
        location: 'Rack B',
      }),
      buildBottle({
        userId,
        wineId: wine.id,
        vintage: 2019,
        location: 'Rack B',
        collectionId: collection.id,
      }),
      buildBottle({
        userId,
        wineId: privateWine.id,
        isNonVintage: true,
        sizeMl: 100,
        price: 0,
        note: '- "ripe"\n- soft',
      }),
      buildBottle({ userId, wineId: wine.id, isDeleted: true }),
    ]);
    await storeRecords('tastings', [
      buildTasting({ userId, wineId: wine.id, notes: '+1', acidity: 4.9 }),
      buildTasting({ userId, wineId: wine.id, rating: 2 }),
      buildTasting({ userId, wineId: privateWine.id }),
    ]);
  });

  test.each(['cellar', 'journal'])(
    'the %s export gives an empty account the same content',
    async kind => {
      const [csv, newMember] = await Promise.all([exportCsv(kind, member), createMember()]);
      await callFunction('commitImport', buildImportRequest(csv), newMember);
      expect(listContentRows(await exportCsv(kind, newMember))).toEqual(listContentRows(csv));
    },
  );

  test.each(['cellar', 'journal'])(
    'the %s export changes nothing in its own account',
    async kind => {
      const request = buildImportRequest(await exportCsv(kind, member));
      const { recordCounts } = await callFunction('previewImport', request, member);
      expect(recordCounts).toEqual({ created: 0, updated: 0, removed: 0, unchanged: 3 });
    },
  );

  test('the JSON export has every content collection', async () => {
    const { collections } = await readBackup(member);
    expect(Object.keys(collections)).toEqual(['users', ...EXPORTED_COLLECTIONS, 'wines']);
  });

  test('the JSON export has only the live records of its member', async () => {
    const { collections } = await readBackup(member);
    expect(collections.cellarBottles).toMatchObject(times(3, () => ({ userId: member.uid })));
  });

  test('the JSON export describes the catalog wine that its records use', async () => {
    const { collections } = await readBackup(member);
    expect(collections.wines).toMatchObject([{ id: expect.any(String), name: expect.any(String) }]);
  });

  test('the JSON export has the e-mail address and ISO times', async () => {
    const { collections } = await readBackup(member);
    expect(collections.users).toMatchObject([
      { email: member.email, createdAt: expect.stringMatching(/^\d{4}-.*Z$/) },
    ]);
  });
});

describe('an account of several pages', () => {
  const BOTTLE_COUNT = 1100;
  let member: Session;

  beforeAll(async () => {
    member = await createMember();
    await storeRecords(
      'cellarBottles',
      times(BOTTLE_COUNT, () => buildBottle({ userId: member.uid, note: 'n'.repeat(2000) })),
    );
  });

  test('the CSV export has each bottle once', async () => {
    expect((await exportCsv('cellar', member)).trim().split('\r\n')).toHaveLength(BOTTLE_COUNT + 1);
  });

  test('the JSON export has each bottle once', async () => {
    expect((await readBackup(member)).collections.cellarBottles).toHaveLength(BOTTLE_COUNT);
  });
});
