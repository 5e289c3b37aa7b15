import { COLLECTIONS } from '@corklight/core/collections';
import { AppError, hasErrorCode } from '@corklight/core/errors';
import { isPrivateWineId } from '@corklight/core/wine';
import { getDoc, type DocumentSnapshot } from 'firebase/firestore/lite';
import { getDocumentReference } from './documents';
import { runRequest } from './request';

export function createMissingWineError(): AppError {
  return new AppError('not-found', 'This wine is no longer available.');
}

/** Reads the document of a catalog wine or a private wine. */
export function fetchWineSnapshot(wineId: string): Promise<DocumentSnapshot> {
  const collectionName = isPrivateWineId(wineId) ? COLLECTIONS.privateWines : COLLECTIONS.wines;
  return getDoc(getDocumentReference(collectionName, wineId));
}

/**
 * Awaits a write that refers to `wineIds`. The rules deny it if one of those wines is missing, and
 * that denial rejects as `not-found`.
 */
export async function detectMissingWine(write: Promise<void>, wineIds: string[]): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (!hasErrorCode(error, 'permission-denied')) {
      throw error;
    }
    const wines = await runRequest(() => Promise.all(wineIds.map(fetchWineSnapshot)));
    throw wines.every(wine => wine.exists()) ? error : createMissingWineError();
  }
}
