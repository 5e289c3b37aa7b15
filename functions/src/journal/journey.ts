import type { User } from '@corklight/core/account';
import { tastingSchema } from '@corklight/core/cellar/records';
import { calculatePeakTriedCount, listTriedWineIds } from '@corklight/core/cellar/triedCount';
import { COLLECTIONS } from '@corklight/core/collections';
import {
  calculateDrift,
  MAX_DRIFT_TASTINGS,
  MIN_DRIFT_RATING,
  type PalateProfile,
} from '@corklight/core/palate';
import { idSchema } from '@corklight/core/primitives';
import { pickTaste, tasteSchema, type Taste } from '@corklight/core/taste';
import { calculateTier, type Tier } from '@corklight/core/tiers';
import { isPrivateWineId } from '@corklight/core/wine';
import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import range from 'lodash/range';
import { z } from 'zod';
import { getPalateReference, getUserReference, readPalateProfile } from '../platform/users';
import { getRatedWinesReference } from '../catalog/ratedWines';
import { firestore, readDocumentsById } from '../platform/database';

const LIKED_RATINGS = range(MIN_DRIFT_RATING, 6);

const tastingLifetimeSchema = tastingSchema.pick({
  wineId: true,
  isDeleted: true,
  createdAt: true,
  updatedAt: true,
});

const tastedWineSchema = tasteSchema.extend({ name: z.string(), wineryName: z.string() });

/** Reads outside any transaction, so that one member's tasting does not lock catalog wines. */
export async function readTastedWines(wineIds: string[]) {
  const [privateIds, catalogIds] = partition(wineIds, isPrivateWineId);
  const [privateWines, catalogWines] = await Promise.all([
    readDocumentsById(firestore.collection(COLLECTIONS.privateWines), privateIds, tastedWineSchema),
    readDocumentsById(firestore.collection(COLLECTIONS.wines), catalogIds, tastedWineSchema),
  ]);
  return new Map([...privateWines, ...catalogWines]);
}

export function queryLiveTastings(userId: string): Query {
  return firestore
    .collection(COLLECTIONS.tastings)
    .where('userId', '==', userId)
    .where('isDeleted', '==', false);
}

export async function readWineIds(transaction: Transaction, tastings: Query): Promise<string[]> {
  const snapshot = await transaction.get(tastings.select('wineId'));
  return snapshot.docs.map(document => idSchema.parse(document.get('wineId')));
}

/** Replays the latest liked tastings since the quiz, in the order in which they were logged. */
async function readDriftedTaste(transaction: Transaction, palate: PalateProfile): Promise<Taste> {
  const likedTastings = queryLiveTastings(palate.userId)
    .where('rating', 'in', LIKED_RATINGS)
    .where('createdAt', '>=', Timestamp.fromMillis(palate.quizTakenAt))
    .orderBy('createdAt', 'desc')
    .limit(MAX_DRIFT_TASTINGS);
  const wineIds = (await readWineIds(transaction, likedTastings)).reverse();
  const wines = await readTastedWines(wineIds);
  return calculateDrift(
    palate.quizTaste,
    wineIds.flatMap(wineId => wines.get(wineId) ?? []),
  );
}

/** The read phase of updating the palate drift. Call the returned function in the write phase. */
export async function prepareDrift(transaction: Transaction, userId: string): Promise<() => void> {
  const palate = await readPalateProfile(userId, transaction);
  const taste = palate && (await readDriftedTaste(transaction, palate));
  return () => {
    if (palate && !isEqual(taste, pickTaste(palate))) {
      transaction.update(getPalateReference(userId), { ...taste, updatedAt: Timestamp.now() });
    }
  };
}

export interface Progress {
  /** The distinct wines with a live tasting. */
  tastedWineIds: string[];
  tier: Tier;
}

/** Reads the whole journal, tombstones included. */
export async function recountProgress(transaction: Transaction, user: User): Promise<Progress> {
  const snapshot = await transaction.get(
    firestore
      .collection(COLLECTIONS.tastings)
      .where('userId', '==', user.id)
      .select('wineId', 'isDeleted', 'createdAt', 'updatedAt'),
  );
  const tastings = snapshot.docs.map(document => tastingLifetimeSchema.parse(document.data()));
  return {
    tastedWineIds: listTriedWineIds(tastings),
    tier: calculateTier(calculatePeakTriedCount(tastings), user.tier),
  };
}

export function writeProgress(
  transaction: Transaction,
  userId: string,
  { tastedWineIds, tier }: Progress,
): void {
  transaction.set(getRatedWinesReference(userId), { userId, tastedWineIds }, { merge: true });
  transaction.update(getUserReference(userId), { triedCount: tastedWineIds.length, tier });
}
