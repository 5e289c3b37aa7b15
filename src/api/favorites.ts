import { COLLECTIONS } from '@corklight/core/collections';
import { deleteDoc, orderBy, serverTimestamp, where } from 'firebase/firestore/lite';
import { z } from 'zod';
import { getDocumentReference, queryDocuments } from './documents';
import { detectMissingWine } from './referencedWines';
import { extendTimeout, runRequestAs } from './request';
import { setMeteredDocument } from './writeQuota';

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

/** A query, because the rules allow no `get` of a favorite. */
export async function fetchIsFavorite(userId: string, wineId: string): Promise<boolean> {
  const favorites = await queryDocuments(
    COLLECTIONS.favorites,
    favoriteSchema,
    where('userId', '==', userId),
    where('wineId', '==', wineId),
  );
  return favorites.length > 0;
}

export function getFavoriteId(userId: string, wineId: string): string {
  return `${userId}_${wineId}`;
}

export function saveFavorite(userId: string, wineId: string, isFavorite: boolean): Promise<void> {
  const id = getFavoriteId(userId, wineId);
  const write = isFavorite
    ? setMeteredDocument(COLLECTIONS.favorites, id, {
        userId,
        wineId,
        createdAt: serverTimestamp(),
      })
    : runRequestAs(userId, () => deleteDoc(getDocumentReference(COLLECTIONS.favorites, id)));
  return detectMissingWine(write.catch(extendTimeout), [wineId]);
}
