import { preferencesSchema } from '@corklight/core/advice/budget';
import {
  getDinnerWinesContract,
  getDiscoverFeedContract,
  getSimilarWinesContract,
  listOwnReviewsContract,
  listRecentFavoritesContract,
  type TasteRequest,
  type WineReference,
} from '@corklight/core/advice/contracts';
import { COLLECTIONS } from '@corklight/core/collections';
import { serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { callFunction } from './callFunction';
import { fetchDocument, getDocumentReference } from './documents';
import { runRequestAs } from './request';

export function fetchDiscoverFeed(taste: TasteRequest) {
  return callFunction(getDiscoverFeedContract, taste);
}

export function fetchDinnerWines(taste: TasteRequest, meal: string) {
  return callFunction(getDinnerWinesContract, { ...taste, meal });
}

export function fetchSimilarWines(reference: WineReference) {
  return callFunction(getSimilarWinesContract, reference);
}

export function fetchOwnReviews() {
  return callFunction(listOwnReviewsContract, {});
}

export function fetchRecentFavorites() {
  return callFunction(listRecentFavoritesContract, {});
}

export async function fetchBudget(userId: string): Promise<number | null> {
  const preferences = await fetchDocument(COLLECTIONS.preferences, userId, preferencesSchema);
  return preferences?.budgetUsd ?? null;
}

export function saveBudget(userId: string, budgetUsd: number | null): Promise<void> {
  return runRequestAs(userId, () =>
    setDoc(getDocumentReference(COLLECTIONS.preferences, userId), {
      userId,
      budgetUsd,
      updatedAt: serverTimestamp(),
    }),
  );
}
