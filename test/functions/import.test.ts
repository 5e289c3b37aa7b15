import times from 'lodash/times';
import { commitImport } from '../../functions/src/transfer/commitImport';
import { readMemberRecords } from '../../functions/src/transfer/readMemberRecords';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { readLiveRecords } from '../support/cellarDocuments';
import { buildImportRequest } from '../support/importRequests';
import { createMember, type Session } from '../support/members';

const CELLAR = 'Winery,Wine,Year,Qty\nAlderbrook Farm,Syrah,2019,6\nBirchmoor,Riesling,2021,2\n';
const NEWER_CELLAR = CELLAR.replace(',6', ',4').replace(',2\n', ',0\n');
const LARGE_CELLAR = `Wine,Bin\n${times(300, index => `Alderbrook Farm Syrah,${index}\n`).join('')}`;
const JOURNAL = `Wine,Rating\n${times(10, index => `Alderbrook Farm Barolo Lot ${index},5\n`).join('')}`;
const PALATE = { wineType: 'crisp_white', sweetness: 1, acidity: 4, tannin: 1, body: 2 } as const;

let member: Session;
beforeEach(async () => {
  member = await createMember({ palate: PALATE });
});

const importText = (text: string) => callFunction('commitImport', buildImportRequest(text), member);
const undoImport = (importId: string) => callFunction('undoImport', { importId }, member);
const readMemberDocument = async (collectionName: string) =>
  (await firestore.collection(collectionName).doc(member.uid).get()).data();
const readQuantities = async () =>
  (await readLiveRecords('cellarBottles', member.uid)).map(bottle => bottle.quantity).sort();

async function editBottle(quantity: number, fields: object) {
  const bottles = await readLiveRecords('cellarBottles', member.uid);
  const bottleId = bottles.find(bottle => bottle.quantity === quantity)?.id;
  await firestore
    .doc(`cellarBottles/${bottleId}`)
    .update({ ...fields, isEdited: true, updatedAt: new Date() });
}

/** Runs the import in this process, with `onProgress` before each batch. */
function importWithCallback(
  text: string,
  onProgress: (remainingCount: number) => Promise<unknown>,
) {
  return commitImport(member.uid, buildImportRequest(text), {
    async sendChunk({ remainingCount }) {
      await onProgress(remainingCount);
    },
  });
}

test.each(['previewImport', 'commitImport', 'pauseImport', 'undoImport', 'listImports'])(
  '%s refuses a guest',
  async name => {
    await expect(callFunction(name, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test('a preview counts the bottles and writes none', async () => {
  expect(await callFunction('previewImport', buildImportRequest(CELLAR), member)).toMatchObject({
    bottleCount: 8,
  });
  expect(await readQuantities()).toEqual([]);
});

test('the same file with other column meanings adds no bottles', async () => {
  await importText(CELLAR);
  const request = { ...buildImportRequest(CELLAR), columnMeanings: { 0: 'ignored' } };
  await callFunction('commitImport', request, member);
  expect(await readQuantities()).toEqual([2, 6]);
});

test('unmatched wines become private wines, not catalog wines', async () => {
  await importText(CELLAR);
  const catalogWines = await firestore
    .collection('wines')
    .where('wineryName', '==', 'Birchmoor')
    .get();
  expect(catalogWines.size).toBe(0);
  expect(await readLiveRecords('privateWines', member.uid)).toHaveLength(2);
});

test('two members can import the same file', async () => {
  await importText(CELLAR);
  await callFunction('commitImport', buildImportRequest(CELLAR), await createMember());
  expect(await readQuantities()).toEqual([2, 6]);
});

test('a repeated import is the same import', async () => {
  const firstResult = await importText(CELLAR);
  expect(await importText(CELLAR)).toEqual(firstResult);
  expect(await readQuantities()).toEqual([2, 6]);
});

test('overlapping imports of one file add no duplicates', async () => {
  await importWithCallback(CELLAR, () => importText(CELLAR));
  expect(await readQuantities()).toEqual([2, 6]);
});

test('a paused import continues where it stopped', async () => {
  const { importId, remainingCount } = await importWithCallback(
    LARGE_CELLAR,
    async count => count < 300 && callFunction('pauseImport', {}, member),
  );
  expect(remainingCount).toBe(50);
  expect(await importText(LARGE_CELLAR)).toEqual({ importId, remainingCount: 0 });
  expect(await readQuantities()).toHaveLength(300);
});

test('a record that is edited during an import is left to the next call', async () => {
  await importText(CELLAR);
  const result = await importWithCallback(NEWER_CELLAR, () => editBottle(6, { note: 'Mine' }));
  expect(result.remainingCount).toBe(1);
});

test('an import stops when its member is deleted', async () => {
  const result = importWithCallback(CELLAR, () => firestore.doc(`users/${member.uid}`).delete());
  await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await readQuantities()).toEqual([]);
});

test('an ambiguous date order must be answered', async () => {
  await expect(importText('Wine,Purchased\nBirchmoor,4/8/2020\n')).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

test('imported tastings raise the tier and move the palate, but earn no tokens', async () => {
  await importText(JOURNAL);
  const [tasting] = await readLiveRecords('tastings', member.uid);
  await callFunction('awardTokens', { kind: 'tasting', refId: tasting.id }, member);
  expect(await readMemberDocument('users')).toMatchObject({
    triedCount: 10,
    tier: 'intermediate',
    tokenBalance: 0,
  });
  expect((await readMemberDocument('palateProfiles'))?.tannin).toBeGreaterThan(3);
});

describe('undo', () => {
  test('removes the tastings and keeps the tier', async () => {
    await undoImport((await importText(JOURNAL)).importId);
    expect(await readMemberDocument('users')).toMatchObject({
      triedCount: 0,
      tier: 'intermediate',
    });
  });

  test('keeps an edited bottle and its private wine', async () => {
    const { importId } = await importText(CELLAR);
    await editBottle(6, { quantity: 5 });
    expect(await undoImport(importId)).toEqual({ remainingCount: 0, keptCount: 1 });
    expect(await readQuantities()).toEqual([5]);
    expect(await readLiveRecords('privateWines', member.uid)).toMatchObject([{ name: 'Syrah' }]);
  });

  test('restores what a newer file updated and removed', async () => {
    await importText(CELLAR);
    const { importId } = await importText(NEWER_CELLAR);
    expect(await readQuantities()).toEqual([4]);
    await undoImport(importId);
    expect(await readQuantities()).toEqual([2, 6]);
  });

  test('allows the file to be imported again', async () => {
    await undoImport((await importText(CELLAR)).importId);
    await importText(CELLAR);
    expect(await readQuantities()).toEqual([2, 6]);
  });

  test('leaves nothing for a later preview to read', async () => {
    await undoImport((await importText(CELLAR)).importId);
    expect(await readMemberRecords(member.uid)).toMatchObject({
      cellarBottles: [],
      privateWines: [],
    });
  });

  test('is refused while a newer import exists', async () => {
    const { importId } = await importText(CELLAR);
    await importText(NEWER_CELLAR);
    await expect(undoImport(importId)).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test('by another member has no effect', async () => {
    const { importId } = await importText(CELLAR);
    await callFunction('undoImport', { importId }, await createMember());
    expect(await readQuantities()).toEqual([2, 6]);
  });
});
