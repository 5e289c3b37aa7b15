import { calculateMatchScore, calculateMealScore } from '@corklight/core/taste';
import { consumeQuota } from '../../functions/src/platform/quotas';
import {
  correctListEntry,
  retakeListPage,
  setListMeal,
} from '../../functions/src/list_scans/listScans';
import { LIST_PHOTO_QUOTA, RERANKING_QUOTA } from '../../functions/src/list_scans/quotas';
import { firestore } from '../support/admin';
import { callFunction, postToFunction } from '../support/callFunction';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { renderRestaurantList } from '../support/restaurantList';

jest.mock('firebase-functions/logger');

let image;
let parsedList;

beforeAll(async () => {
  image = (await renderRestaurantList()).toString('base64');
  const member = await createMember({ palate: BOLD_RED_PALATE });
  parsedList = (await callFunction('parseWineList', { images: [image], meal: 'steak' }, member))
    .listScan;
});

/** Copies the parsed list to a new member, so that each test skips the OCR. */
async function createListCopy() {
  const member = await createMember({ palate: BOLD_RED_PALATE });
  const reference = firestore.collection('listScans').doc();
  await reference.set({ ...parsedList, id: reference.id, userId: member.uid });
  return { member, listScanId: reference.id };
}

test('a stored score combines the palate score and the pairing fit', async () => {
  const [entry] = (await firestore.doc(`listScans/${parsedList.id}`).get()).get('entries');
  expect(entry.score).toBe(
    calculateMealScore(calculateMatchScore(BOLD_RED_PALATE, entry.wine), entry.pairingFit),
  );
});

test('progress is streamed for each page', async () => {
  const response = await postToFunction(
    'parseWineList',
    { images: [image, image] },
    await createMember(),
    { headers: { Accept: 'text/event-stream' } },
  );
  const counts = [...(await response.text()).matchAll(/"completedPageCount":(\d)/g)].map(
    match => match[1],
  );
  expect(counts).toEqual(['0', '1', '2']);
});

test('five photos are refused', async () => {
  await expect(
    callFunction('parseWineList', { images: Array(5).fill(image) }, await createMember()),
  ).rejects.toMatchObject({
    message: 'A list can have at most 4 photos.',
  });
});

test('photos past the daily limit are refused', async () => {
  const member = await createMember();
  await consumeQuota(LIST_PHOTO_QUOTA, { userId: member.uid }, 99);
  await expect(
    callFunction('parseWineList', { images: [image, image] }, member),
  ).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('the 101st re-ranking of the day is refused', async () => {
  const { member, listScanId } = await createListCopy();
  await consumeQuota(RERANKING_QUOTA, { userId: member.uid }, 100);
  await expect(
    callFunction('setListMeal', { listScanId, meal: 'fish' }, member),
  ).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('three corrections survive a change of meal', async () => {
  const { member, listScanId } = await createListCopy();
  const wineIds = [...(await publishTestWines([{}, {}])).map(wine => wine.id), null];
  for (const [entryIndex, wineId] of wineIds.entries()) {
    await callFunction('correctListEntry', { listScanId, entryIndex, wineId }, member);
  }
  const { listScan } = await callFunction('setListMeal', { listScanId, meal: 'oysters' }, member);
  expect(listScan.entries.slice(0, 3).map(entry => entry.wineId)).toEqual(wineIds);
});

test('a correction made while the model rates a new meal is kept', async () => {
  const { member, listScanId } = await createListCopy();
  const [wine] = await publishTestWines();
  const chat = {
    async *streamReply({ messages }) {
      yield JSON.stringify({ fits: JSON.parse(messages[1].content).wines.map(() => 50) });
    },
  };
  const interruptedChat = {
    async *streamReply(request) {
      await correctListEntry(chat, member.uid, { listScanId, entryIndex: 0, wineId: wine.id });
      yield* chat.streamReply(request);
    },
  };
  const listScan = await setListMeal(interruptedChat, member.uid, listScanId, 'fish');
  expect(listScan.entries[0].wineId).toBe(wine.id);
});

test('with no model, the stored fits come from the wine knowledge', async () => {
  const { member, listScanId } = await createListCopy();
  const failingChat = {
    streamReply() {
      throw new Error('The model server is unreachable');
    },
  };
  const { entries } = await setListMeal(failingChat, member.uid, listScanId, 'oysters');
  const getFit = name => entries.find(entry => entry.name.includes(name)).pairingFit;
  expect(getFit('Albar')).toBeGreaterThan(getFit('Malbec') + 40);
});

test('a retake with no wines leaves the list unchanged', async () => {
  const { member, listScanId } = await createListCopy();
  const listParsing = { parseList: async () => ({ entries: [], pageStatuses: ['unreadable'] }) };
  const upload = { userId: member.uid, images: [Buffer.alloc(0)], onProgress: jest.fn() };
  await expect(
    retakeListPage({ listParsing }, upload, { listScanId, pageIndex: 0 }),
  ).rejects.toMatchObject({ code: 'failed-precondition' });
  expect((await firestore.doc(`listScans/${listScanId}`).get()).data()).toMatchObject({
    status: 'done',
    entries: parsedList.entries,
  });
});

test('a page of another member’s list cannot be retaken', async () => {
  const retake = { listScanId: parsedList.id, pageIndex: 0 };
  await expect(
    callFunction('parseWineList', { images: [image], retake }, await createMember()),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('clearing the meal restores the palate scores', async () => {
  const { member, listScanId } = await createListCopy();
  const [entry] = (await callFunction('setListMeal', { listScanId, meal: ' ' }, member)).listScan
    .entries;
  expect(entry.score).toBe(calculateMatchScore(BOLD_RED_PALATE, entry.wine));
});

test.each([
  ['setListMeal', { meal: 'fish' }],
  ['correctListEntry', { entryIndex: 0, wineId: null }],
  ['renameListScan', { name: 'Trattoria' }],
  ['deleteListScan', {}],
])('%s does not find another member’s list', async (functionName, fields) => {
  await expect(
    callFunction(functionName, { listScanId: parsedList.id, ...fields }, await createMember()),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('a member can delete their list', async () => {
  const { member, listScanId } = await createListCopy();
  await callFunction('deleteListScan', { listScanId }, member);
  expect((await firestore.doc(`listScans/${listScanId}`).get()).exists).toBe(false);
});
