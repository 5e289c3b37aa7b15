import {
  DEFAULT_COLLECTION_NAME,
  getDefaultCollectionId,
  type BottleFields,
  type TastingFields,
} from '@corklight/core/cellar/records';
import { COLLECTIONS, type CollectionName } from '@corklight/core/collections';
import { DAY_MS } from '@corklight/core/primitives';
import { TOKEN_AMOUNTS } from '@corklight/core/rewards';
import { calculateMatchScore, pickTaste } from '@corklight/core/taste';
import { formatWineTitle, type Wine } from '@corklight/core/wine';
import { lightFormat } from 'date-fns/lightFormat';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy';
import {
  createUser,
  getPalateReference,
  getUserReference,
  readPalateProfile,
} from '../../functions/src/platform/users';
import { recountJourney } from '../../functions/src/journal/recountJourney';
import { setModeratorRole } from '../../functions/src/moderation/setModeratorRole';
import { firestore } from '../../functions/src/platform/database';
import { getAwardReference } from '../../functions/src/tokens/ledger';
import { redeemPerk } from '../../functions/src/rewards/redemptions';
import type { SampleAccount } from './sampleAccounts';

const TASTING_INTERVAL_DAYS = 5;
const FAVORITE_COUNT = 3;
const BOTTLE_COUNT = 6;

const IMPRESSIONS = [
  { rating: 5, notes: 'Opened with friends on Saturday. Would buy again.' },
  { rating: 4, notes: '' },
  { rating: 3, notes: 'Fine, but not one to remember.' },
  { rating: 4, notes: 'Better with dinner than on its own.' },
  { rating: 5, notes: '' },
] as const;

function getPastDate(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

function writeSyncedRecord(
  batch: WriteBatch,
  collectionName: CollectionName,
  record: Record<string, unknown> & { id: string; userId: string; createdAt: Date },
): void {
  batch.set(firestore.collection(collectionName).doc(record.id), {
    ...record,
    isDeleted: false,
    importId: null,
    isEdited: true,
    operationIds: [],
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Writes the ledger directly, so that each event has its tasting's date and uses no daily quota. */
function writeTastings(batch: WriteBatch, userId: string, wines: Wine[]): void {
  const amount = TOKEN_AMOUNTS.tasting;
  for (const [index, wine] of wines.entries()) {
    const id = `${userId}-${index}`;
    const createdAt = getPastDate((wines.length - index) * TASTING_INTERVAL_DAYS);
    const fields: TastingFields = {
      ...(IMPRESSIONS[index % IMPRESSIONS.length] ?? IMPRESSIONS[0]),
      ...pickTaste(wine),
      wineId: wine.id,
      vintage: wine.vintage,
      isNonVintage: wine.isNonVintage,
      tastedOn: lightFormat(createdAt, 'yyyy-MM-dd'),
      flavors: [],
      dislikeReason: null,
    };
    writeSyncedRecord(batch, COLLECTIONS.tastings, { ...fields, id, userId, createdAt });

    const source = { userId, kind: 'tasting', refId: id };
    const award = { earnedAmount: amount, reversedAmount: null, unreportedAmount: null };
    const event = { id, amount, title: formatWineTitle(wine), createdAt };
    batch.set(getAwardReference(userId, 'tasting', id), { ...source, ...award });
    batch.set(firestore.collection(COLLECTIONS.tokenEvents).doc(id), { ...source, ...event });
  }
  batch.update(getUserReference(userId), {
    tokenBalance: FieldValue.increment(wines.length * amount),
  });
}

function writeCellar(batch: WriteBatch, userId: string, wines: Wine[]): void {
  const createdAt = getPastDate(30);
  const year = createdAt.getFullYear();
  const everyday = { id: getDefaultCollectionId(userId), name: DEFAULT_COLLECTION_NAME };
  const special = { id: `${userId}-special`, name: 'Special occasions' };
  for (const collection of [everyday, special]) {
    const isDefault = collection === everyday;
    writeSyncedRecord(batch, COLLECTIONS.cellarCollections, {
      ...collection,
      isDefault,
      userId,
      createdAt,
    });
  }
  for (const [index, wine] of wines.entries()) {
    const isSpecial = wine.curatedTier === 'expert' || index === 0;
    const fields: BottleFields = {
      collectionId: isSpecial ? special.id : everyday.id,
      wineId: wine.id,
      quantity: 1 + (index % 3),
      vintage: wine.isNonVintage ? null : (wine.vintage ?? year - 2 - (index % 3)),
      isNonVintage: wine.isNonVintage,
      sizeMl: 750,
      price: null,
      valuation: null,
      currency: null,
      drunkOn: [],
      location: isSpecial ? 'Under the stairs' : 'Kitchen rack',
      drinkFrom: null,
      drinkBy: isSpecial ? year + 4 : null,
      purchaseDate: lightFormat(createdAt, 'yyyy-MM-dd'),
      note: '',
    };
    const id = `${userId}-${index}`;
    writeSyncedRecord(batch, COLLECTIONS.cellarBottles, { ...fields, id, userId, createdAt });
  }
}

export async function seedMember(userId: string, account: SampleAccount, wines: Wine[]) {
  if (await readPalateProfile(userId)) {
    return;
  }
  const { email, displayName, palate, tastingCount, perkIds, isModerator } = account;
  const rankedWines = sortBy(wines, wine => -calculateMatchScore(palate, wine));
  const quizTakenAt = getPastDate((tastingCount + 1) * TASTING_INTERVAL_DAYS);
  await createUser(userId, displayName);

  const batch = firestore.batch();
  batch.set(getPalateReference(userId), {
    ...palate,
    userId,
    quizTaste: pickTaste(palate),
    quizTakenAt,
    updatedAt: quizTakenAt,
  });
  writeTastings(batch, userId, sortBy(rankedWines.slice(0, tastingCount), 'id'));
  writeCellar(batch, userId, rankedWines.slice(0, BOTTLE_COUNT));
  for (const { id: wineId } of rankedWines.slice(0, FAVORITE_COUNT)) {
    const favorite = { userId, wineId, createdAt: quizTakenAt };
    batch.set(firestore.collection(COLLECTIONS.favorites).doc(`${userId}_${wineId}`), favorite);
  }
  await batch.commit();

  await recountJourney(userId);
  for (const perkId of perkIds) {
    await redeemPerk(userId, { perkId, requestId: 'sample' });
  }
  if (isModerator) {
    await setModeratorRole(email, true, null);
  }
}
