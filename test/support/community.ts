import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@corklight/core/primitives';
import type { ReviewInput } from '@corklight/core/reviews';
import { Timestamp } from 'firebase-admin/firestore';
import times from 'lodash/times';
import { firestore } from './admin';
import { savePerk } from '../../functions/src/moderation/savePerk';
import { postReview } from '../../functions/src/reviews/writeReviews';
import { buildWine } from './catalog';
import { createMember, type MemberOptions } from './members';

export const REVIEW_INPUT: ReviewInput = { stars: 4, text: 'Juicy and easy to drink.' };

/** Writes a wine document without publishing it to the search index, and returns its id. */
export async function createWine(): Promise<string> {
  const wine = buildWine({ id: randomUUID() });
  await firestore.doc(`wines/${wine.id}`).set(wine);
  return wine.id;
}

/** Creates a member and posts their review of `wineId`. */
export async function createReview(
  wineId: string,
  {
    stars = REVIEW_INPUT.stars,
    text = REVIEW_INPUT.text,
    ...memberOptions
  }: Partial<ReviewInput> & MemberOptions = {},
) {
  const author = await createMember(memberOptions);
  const { id: reviewId } = await postReview(author.uid, wineId, { stars, text });
  return { author, reviewId };
}

export async function createPerk({
  cost = 50,
  codeCount = 1,
  limitPerMember = 1,
  active = true,
} = {}) {
  const perkId = randomUUID();
  const title = `Perk ${perkId.slice(0, 8)}`;
  const codes: string[] = times(codeCount, () => randomUUID());
  const request = { perkId, title, description: '', cost, limitPerMember, active, codes };
  await savePerk(request);
  return request;
}

/** Returns the `awardTokens` reference of a new scan that found `wineId`. */
export async function createScan(userId: string, wineId: string, lifetimeMs = HOUR_MS) {
  const expiresAt = Timestamp.fromMillis(Date.now() + lifetimeMs);
  const { id } = await firestore
    .collection('scanTickets')
    .add({ userId, wineIds: [wineId], expiresAt });
  return { kind: 'scan', refId: id, wineId } as const;
}

/** Returns the `awardTokens` reference of a new tasting. */
export async function createTasting(userId: string, wineId: string, overrides = {}) {
  const id = randomUUID();
  await firestore.doc(`tastings/${id}`).set({
    id,
    userId,
    wineId,
    rating: 5,
    sweetness: 2,
    acidity: 3,
    tannin: 3,
    body: 3,
    vintage: null,
    isNonVintage: false,
    notes: '',
    tastedOn: '2026-05-01',
    isDeleted: false,
    importId: null,
    isEdited: true,
    operationIds: [],
    createdAt: Timestamp.now(),
    updatedAt: Timestamp.now(),
    ...overrides,
  });
  return { kind: 'tasting', refId: id } as const;
}

export async function readData(documentPath: string) {
  return (await firestore.doc(documentPath).get()).data();
}

export async function readTokenBalance(userId: string): Promise<number> {
  return (await readData(`users/${userId}`))?.tokenBalance;
}

export async function readLedgerAmounts(userId: string): Promise<number[]> {
  const query = firestore.collection('tokenEvents').where('userId', '==', userId);
  return (await query.orderBy('createdAt').get()).docs.map(doc => doc.get('amount'));
}
