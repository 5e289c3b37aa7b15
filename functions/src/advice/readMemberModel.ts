import { preferencesSchema } from '@corklight/core/advice/budget';
import type { OwnReview } from '@corklight/core/advice/contracts';
import { summarizeHistory } from '@corklight/core/advice/memberHistory';
import { createMemberModel, type MemberModel } from '@corklight/core/advice/memberModel';
import { tastingSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import { reviewSchema } from '@corklight/core/reviews';
import { isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import type { Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { queryLiveTastings } from '../journal/journey';
import { firestore, readDocument, readDocumentsById } from '../platform/database';
import { readPalateProfile } from '../platform/users';

const MAX_TASTING_COUNT = 200;
const MAX_REVIEW_COUNT = 100;
const MAX_FAVORITE_COUNT = 20;

const wineIdRowSchema = tastingSchema.pick({ wineId: true });
const tastingRowSchema = tastingSchema.pick({
  wineId: true,
  rating: true,
  dislikeReason: true,
  tastedOn: true,
  createdAt: true,
});

/** Reads only the fields of `schema`. */
async function readNewestRows<Schema extends z.ZodObject>(
  query: Query,
  schema: Schema,
  count: number,
) {
  const { docs } = await query
    .orderBy('createdAt', 'desc')
    .limit(count)
    .select(...Object.keys(schema.shape))
    .get();
  return docs.map(document => schema.parse(document.data()));
}

/** The lookup finds catalog wines, and the member's own private wines among `rows`. */
export async function createWineLookup(
  userId: string,
  catalog: CatalogIndex,
  rows: { wineId: string }[],
) {
  const privateWines = await readDocumentsById(
    firestore.collection(COLLECTIONS.privateWines),
    rows.map(row => row.wineId).filter(isPrivateWineId),
    privateWineSchema,
  );
  return (wineId: string): WineSummary | undefined => {
    const privateWine = privateWines.get(wineId);
    return privateWine?.userId === userId
      ? summarizePrivateWine(privateWine)
      : catalog.getWine(wineId);
  };
}

export async function readOwnReviews(userId: string, catalog: CatalogIndex): Promise<OwnReview[]> {
  const query = firestore.collection(COLLECTIONS.reviews).where('userId', '==', userId);
  const reviews = await readNewestRows(query, reviewSchema, MAX_REVIEW_COUNT);
  return reviews.flatMap(({ wineId, stars, text, createdAt, editedAt }) => {
    const wine = catalog.getWine(wineId);
    return wine ? [{ wine, stars, text, writtenAt: editedAt ?? createdAt }] : [];
  });
}

export async function readRecentFavorites(
  userId: string,
  catalog: CatalogIndex,
): Promise<WineSummary[]> {
  const query = firestore.collection(COLLECTIONS.favorites).where('userId', '==', userId);
  const favorites = await readNewestRows(query, wineIdRowSchema, MAX_FAVORITE_COUNT);
  const findWine = await createWineLookup(userId, catalog, favorites);
  return favorites.flatMap(({ wineId }) => findWine(wineId) ?? []);
}

/** Builds a member's model from their stored palate, budget and latest records. */
export async function readMemberModel(userId: string, catalog: CatalogIndex): Promise<MemberModel> {
  const [palate, preferences, tastings, reviews, favorites] = await Promise.all([
    readPalateProfile(userId),
    readDocument(firestore.collection(COLLECTIONS.preferences).doc(userId), preferencesSchema),
    readNewestRows(queryLiveTastings(userId), tastingRowSchema, MAX_TASTING_COUNT),
    readOwnReviews(userId, catalog),
    readRecentFavorites(userId, catalog),
  ]);
  const findWine = await createWineLookup(userId, catalog, tastings);
  return createMemberModel({
    palate,
    budgetUsd: preferences?.budgetUsd ?? null,
    opinions: summarizeHistory({ tastings, reviews, favorites }, findWine),
  });
}
