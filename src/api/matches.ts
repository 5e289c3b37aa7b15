import { COLLECTIONS } from '@corklight/core/collections';
import type { SavedMatch } from '@corklight/core/savedMatch';
import { deleteDoc, serverTimestamp } from 'firebase/firestore/lite';
import { getDocumentReference } from './documents';
import { runRequestAs } from './request';
import { setMeteredDocument } from './writeQuota';

export function saveMatch(match: Omit<SavedMatch, 'createdAt'>): Promise<void> {
  return setMeteredDocument(COLLECTIONS.matches, match.id, {
    ...match,
    createdAt: serverTimestamp(),
  });
}

export function deleteMatch(match: SavedMatch): Promise<void> {
  return runRequestAs(match.userId, () =>
    deleteDoc(getDocumentReference(COLLECTIONS.matches, match.id)),
  );
}
