import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { once } from 'lodash';
import { savePerk } from '../../functions/src/moderation/savePerk';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { storeWines } from '../support/cellarDocuments';
import { readLatestCode } from '../support/inbox';
import { createEmailAddress, createMember, type Member } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { renderLabel } from '../support/renderLabel';
import { renderWineList } from '../support/renderWineList';

/** Marks the content that only its owner may read. */
export const PRIVATE_TEXT = 'Private words of the owner';

export const REVIEW_INPUT = { stars: 4, text: 'Bright cherry and a long finish.' };

export async function createCallers() {
  const options = {
    palate: BOLD_RED_PALATE,
    tokenBalance: 100,
    unlockedFeatures: ['palate_report', 'tasting_flights'],
  };
  const [owner, other, moderator] = await Promise.all([
    createMember(options),
    createMember(options),
    createMember({ ...options, role: 'moderator' }),
  ]);
  return { guest: null, owner, other, moderator };
}
export type Callers = Awaited<ReturnType<typeof createCallers>>;

export const getCatalogWineId = once(async () => {
  const { wines } = await callFunction('searchCatalog', { text: 'Alamos Malbec', filters: {} });
  return wines[0].id;
});

export async function renderLabelImage() {
  return (await renderLabel(['ALAMOS', 'Malbec', 'Mendoza'])).toString('base64');
}

export async function renderListImage() {
  const items = [
    { name: 'Alamos Malbec, Mendoza 2021', prices: ['36'] },
    { name: 'Meiomi Pinot Noir, California', prices: ['48'] },
  ];
  return (await renderWineList([{ heading: 'Red wines', items }])).toString('base64');
}

export function buildImportRequest(note = 'A gift') {
  const csv = `Winery,Wine,Vintage,Quantity,Notes\nAlamos,Malbec,2021,2,${note}\n`;
  return { fileName: `${note}.csv`, content: btoa(csv), today: '2026-03-01' };
}

export function buildPerkRequest() {
  const perk = { title: 'Corkscrew', description: '', cost: 1, limitPerMember: 1, active: true };
  return { ...perk, perkId: randomUUID(), codes: [randomUUID(), randomUUID(), randomUUID()] };
}

export async function createEmailCode() {
  const email = createEmailAddress();
  await callFunction('requestEmailCode', { email });
  return { email, code: await readLatestCode(email) };
}

export async function createWine() {
  const [wine] = await storeWines();
  return { wineId: wine.id };
}

export async function createReview(author: Member) {
  const { wineId } = await createWine();
  const { review } = await callFunction('postReview', { ...REVIEW_INPUT, wineId }, author);
  return { wineId, reviewId: review.id };
}

export async function createHiddenReview({ owner, moderator }: Callers) {
  const review = await createReview(owner);
  await callFunction('setReviewHidden', { ...review, hidden: true }, moderator);
  await callFunction('editReview', { ...review, stars: 1, text: PRIVATE_TEXT }, owner);
  return review;
}

export async function createBlock({ owner, other }: Callers) {
  await callFunction('blockAuthor', await createReview(other), owner);
  const { blocks } = await callFunction('listBlockedAuthors', {}, owner);
  return { blockId: blocks[0].id };
}

export async function createPerk({ moderator }: Callers) {
  const { perk } = await callFunction('savePerk', buildPerkRequest(), moderator);
  return { perkId: perk.id, requestId: randomUUID() };
}

export async function createCodeSelection({ moderator }: Pick<Callers, 'moderator'>) {
  const [source, target] = [buildPerkRequest(), buildPerkRequest()];
  await Promise.all([source, target].map(request => savePerk(request, moderator.uid)));
  return { perkId: source.perkId, codes: source.codes, targetPerkId: target.perkId };
}

export async function createSuspension({ owner, moderator }: Callers) {
  await callFunction('suspendAuthor', await createReview(owner), moderator);
  return { memberId: owner.uid };
}

export async function createImport({ owner }: Callers) {
  const { importId } = await callFunction('commitImport', buildImportRequest(PRIVATE_TEXT), owner);
  return { importId };
}

export async function createExchange({ owner }: Callers) {
  const { question } = await callFunction('sommelierChat', { text: PRIVATE_TEXT }, owner);
  return { questionId: question.id };
}

async function storeOwnedDocument(collectionName: string, owner: Member, fields: object) {
  const reference = firestore.collection(collectionName).doc();
  const { id } = reference;
  await reference.set({ ...fields, id, userId: owner.uid, createdAt: Timestamp.now() });
  return id;
}

export async function createReplyTarget({ owner }: Callers) {
  const reply = { role: 'assistant', text: PRIVATE_TEXT };
  const targetId = await storeOwnedDocument('chatMessages', owner, reply);
  return { kind: 'reply', targetId, reason: 'other' };
}

export async function createReport(callers: Callers) {
  const target = await createReplyTarget(callers);
  await callFunction('reportContent', target, callers.owner);
  return target;
}

export async function createScanTicket({ owner }: Callers) {
  const wineId = await getCatalogWineId();
  const ticket = { wineIds: [wineId], expiresAt: Timestamp.fromMillis(Date.now() + 600_000) };
  return { kind: 'scan', refId: await storeOwnedDocument('scanTickets', owner, ticket), wineId };
}

export async function createListScan({ owner }: Callers) {
  const entry = {
    rawText: PRIVATE_TEXT,
    name: PRIVATE_TEXT,
    vintage: null,
    isNonVintage: false,
    price: null,
    glassPrice: null,
    bottlePrice: null,
    wineId: null,
    wine: null,
    estimatedStyle: { ...BOLD_RED_PALATE, type: 'red', grapes: [] },
    pairingFit: null,
    score: null,
  };
  const listScan = { meal: 'steak', status: 'done', entries: [entry] };
  return { listScanId: await storeOwnedDocument('listScans', owner, listScan) };
}

export async function createMemory({ owner }: Callers) {
  const facts = [PRIVATE_TEXT];
  await firestore.collection('memories').doc(owner.uid).set({ userId: owner.uid, facts });
  return { facts };
}

export async function createRunningImport({ owner }: Callers) {
  return { importId: await storeOwnedDocument('imports', owner, { status: 'running' }) };
}
