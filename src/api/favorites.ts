import { COLLECTIONS } from '@corklight/core/collections';
import { deleteDoc, orderBy, serverTimestamp, setDoc, where } from 'firebase/firestore/lite';
import { z } from 'zod';
import { getDocumentReference, queryDocuments } from './documents';
import { runRequestAs } from './request';

const favoriteSchema = z.object({ wineId: z.string() });

/** Resolves to wine ids, newest first. */
export async function fetchFavoriteIds(userId: string): Promise<string[]> {
  const favorites = await queryDocuments(
    COLLECTIONS.favorites,
    favoriteSchema,
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
  return favorites.map(favorite => favorite.wineId);
}

export function saveFavorite(userId: string, wineId: string, isFavorite: boolean): Promise<void> {
  const reference = getDocumentReference(COLLECTIONS.favorites, `${userId}_${wineId}`);
  return runRequestAs(userId, () =>
    isFavorite
      ? setDoc(reference, { userId, wineId, createdAt: serverTimestamp() })
      : deleteDoc(reference),
  );
}
