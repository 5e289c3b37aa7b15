import { getWinePhotoId } from '@corklight/core/cellar/winePhotos';
import { parseBackup, splitBackup } from '@corklight/core/transfer/backup';
import { joinAccountPages } from '@corklight/core/transfer/exports';
import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { readLiveRecords, storeRecords } from '../support/cellarDocuments';
import {
  buildBottle,
  buildCollection,
  buildPrivateWine,
  buildTasting,
} from '../support/cellarRecords';
import { buildImportRequest } from '../support/importRequests';
import { createMember, type Session } from '../support/members';
import { exportAccount, exportCsv, listContentRows } from '../support/readExports';

const PALATE = { wineType: 'bold_red', sweetness: 1, acidity: 3, tannin: 4, body: 5 } as const;
const PHOTO = `/9j/${'A'.repeat(400)}`;

const importText = (text: string, member: Session, answers = {}) =>
  callFunction('commitImport', { ...buildImportRequest(text), ...answers }, member);
const readDocuments = async (name: string, { uid }: Session) =>
  (await firestore.collection(name).where('userId', '==', uid).get()).docs.map(doc => doc.data());
const readQuantities = async ({ uid }: Session) =>
  (await readLiveRecords('cellarBottles', uid)).map(bottle => bottle.quantity).sort();
const editBottle = (id: string, fields: object) =>
  firestore.doc(`cellarBottles/${id}`).update({ ...fields, isEdited: true, updatedAt: new Date() });

/** Has ten private wines of one name, two equal tastings, an empty collection and a past wine. */
async function createAccount() {
  const member = await createMember({
    palate: PALATE,
    role: 'moderator',
    tokenBalance: 90,
    unlockedFeatures: ['palate_report'],
  });
  const userId = member.uid;
  const wines = times(10, () => buildPrivateWine({ userId, id: `private-${randomUUID()}` }));
  const [wineId, otherWineId] = wines.map(wine => wine.id);
  const bottles = [
    buildBottle({ userId, wineId, quantity: 6, price: 20, valuation: 35, currency: 'EUR' }),
    buildBottle({
      userId,
      wineId: otherWineId,
      quantity: 1,
      drunkOn: ['2026-01-05', '2026-02-01'],
    }),
    buildBottle({ userId, wineId, quantity: 0, isDeleted: true, drunkOn: ['2025-12-24'] }),
  ];
  const opinion = { rating: 2, flavors: ['plum', 'oak'], dislikeReason: 'sour' };
  await Promise.all([
    storeRecords('privateWines', wines),
    storeRecords('cellarCollections', [buildCollection({ userId, name: 'Picnic' })]),
    storeRecords('cellarBottles', bottles),
    storeRecords(
      'tastings',
      [wines[0], ...wines].map(({ id }) =>
        buildTasting({ userId, wineId: id, importId: 'earlier', isEdited: false, ...opinion }),
      ),
    ),
    firestore.doc(`favorites/${userId}_${wineId}`).set({ userId, wineId, createdAt: new Date() }),
    firestore.doc(`preferences/${userId}`).set({ userId, budgetUsd: 18, updatedAt: new Date() }),
    firestore
      .doc(`winePhotoFiles/${getWinePhotoId(userId, wineId)}`)
      .set({ userId, wineId, fileId: 'file-1', base64: PHOTO }),
  ]);
  return { member, bottles };
}

describe('into a new account', () => {
  let owner: Session;
  let backupText: string;
  const newMembers: Record<string, Session> = {};

  beforeAll(async () => {
    ({ member: owner } = await createAccount());
    backupText = await exportAccount(owner);
    [newMembers.csv, newMembers.backup] = await Promise.all([createMember(), createMember()]);
    for (const kind of ['cellar', 'journal']) {
      await importText(await exportCsv(kind, owner), newMembers.csv);
    }
    for (const part of splitBackup(parseBackup(backupText), 5000)) {
      await importText(part, newMembers.backup);
    }
  });

  describe.each(['csv', 'backup'])('the %s', format => {
    test.each(['cellar', 'journal'])('gives the same %s', async kind => {
      expect(listContentRows(await exportCsv(kind, newMembers[format]))).toEqual(
        listContentRows(await exportCsv(kind, owner)),
      );
    });

    test('keeps wines of one name apart, and so the tier', async () => {
      const user = await firestore.doc(`users/${newMembers[format].uid}`).get();
      expect(user.data()).toMatchObject({ triedCount: 10, tier: 'intermediate' });
      expect(await readDocuments('privateWines', newMembers[format])).toHaveLength(10);
    });

    test('keeps the empty collection', async () => {
      const collections = await readDocuments('cellarCollections', newMembers[format]);
      expect(collections.map(collection => collection.name).sort()).toEqual([
        'My cellar',
        'Picnic',
      ]);
    });
  });

  test.each([
    ['palateProfiles', PALATE],
    ['preferences', { budgetUsd: 18 }],
    ['winePhotos', { fileId: 'file-1', isDeleted: false }],
    ['winePhotoFiles', { fileId: 'file-1', base64: PHOTO }],
    ['imports', { bottleCount: 7, tastingCount: 11, status: 'done' }],
  ])('the backup gives one document in %s', async (name, expected) => {
    expect(await readDocuments(name, newMembers.backup)).toMatchObject([expected]);
  });

  test('a favorite refers to the new member’s copy of its private wine', async () => {
    const [{ wineId }] = await readDocuments('favorites', newMembers.backup);
    const wine = await firestore.doc(`privateWines/${wineId}`).get();
    expect(wine.get('userId')).toBe(newMembers.backup.uid);
  });

  test('the backup brings no tokens, role or unlocked features', async () => {
    const user = await firestore.doc(`users/${newMembers.backup.uid}`).get();
    expect(user.data()).toMatchObject({ tokenBalance: 0, role: 'member', unlockedFeatures: [] });
  });

  test('the documents whose ids the files hold are unchanged', async () => {
    const { collections } = JSON.parse(await exportAccount(owner));
    expect(collections).toEqual(JSON.parse(backupText).collections);
  });

  test('the backup adds no record that the CSV files have added', async () => {
    const preview = await callFunction(
      'previewImport',
      buildImportRequest(backupText),
      newMembers.csv,
    );
    expect(preview.recordCounts).toEqual({ created: 0, updated: 0, removed: 0, unchanged: 13 });
  });

  test('an undo removes the restored records, favorites and photos', async () => {
    const member = await createMember();
    await callFunction('undoImport', await importText(backupText, member), member);
    const { collections } = JSON.parse(await exportAccount(member));
    expect(collections).toMatchObject({
      cellarBottles: [],
      tastings: [],
      privateWines: [],
      favorites: [],
      winePhotoFiles: [],
    });
  });

  test('a record is skipped if its private wine is only in another account', async () => {
    const backup = JSON.parse(backupText);
    backup.collections.privateWines = [];
    const request = buildImportRequest(JSON.stringify(backup));
    const { additions } = await callFunction('previewImport', request, await createMember());
    expect(additions).toMatchObject({
      bottleCount: 0,
      tastingCount: 0,
      favoriteCount: 0,
      photoCount: 0,
    });
  });
});

test.each([
  ['beginner', 'expert', 'expert'],
  ['expert', 'intermediate', 'expert'],
  ['beginner', 'moderator', 'beginner'],
])('the tier %s and a backup’s tier %s give %s', async (accountTier, tier, expected) => {
  const member = await createMember({ tier: accountTier });
  const collections = { users: [{ id: 'other', tier, triedCount: 40 }] };
  await importText(joinAccountPages([{ collections, nextCursor: null }], new Date()), member);
  const user = await firestore.doc(`users/${member.uid}`).get();
  expect(user.data()).toMatchObject({ tier: expected, triedCount: 0 });
});

describe('into its own account', () => {
  const exportCellar = (member: Session) => exportCsv('cellar', member);
  const exportWithoutEntryIds = async (member: Session) =>
    (await exportCellar(member)).replace('Corklight entry ID', 'Unused');

  test.each([
    ['cellar export', exportCellar],
    ['cellar export without entry ids', exportWithoutEntryIds],
    ['backup', exportAccount],
  ])('an older %s adds no bottle that was located or drunk since', async (_name, exportFile) => {
    const { member, bottles } = await createAccount();
    const text = await exportFile(member);
    await editBottle(bottles[0].id, { location: 'Rack A', quantity: 5 });
    await editBottle(bottles[1].id, { quantity: 0, isDeleted: true });
    await importText(text, member);
    expect(await readQuantities(member)).toEqual([5]);
  });

  test('a count that was edited in the exported file updates its entry', async () => {
    const { member } = await createAccount();
    await importText((await exportCellar(member)).replace(',6,', ',4,'), member);
    expect(await readQuantities(member)).toEqual([1, 4]);
  });

  test.each([
    [null, [1, 6]],
    ['skip', [1]],
  ])('with deletedEntries %s, a backup leaves the counts %j', async (deletedEntries, expected) => {
    const { member, bottles } = await createAccount();
    const text = await exportAccount(member);
    await editBottle(bottles[0].id, { isDeleted: true });
    await importText(text, member, { deletedEntries });
    expect(await readQuantities(member)).toEqual(expected);
  });
});
