import { COLLECTIONS } from '@corklight/core/collections';
import {
  getMatchId,
  savedMatchSchema,
  type MatchPair,
  type SavedMatch,
} from '@corklight/core/savedMatch';
import { deleteDoc, serverTimestamp, where } from 'firebase/firestore/lite';
import compact from 'lodash/compact';
import { getDocumentReference, queryDocuments } from './documents';
import { detectMissingWine } from './referencedWines';
import { runRequestAs } from './request';
import { setMeteredDocument } from './writeQuota';

export function deleteMatch(match: SavedMatch): Promise<void> {
  return runRequestAs(match.userId, () =>
    deleteDoc(getDocumentReference(COLLECTIONS.matches, match.id)),
  );
}

/** Replaces every saved match of the same pair. Those of release 1.0.0 have random ids. */
export async function saveMatch(match: MatchPair & { score: number }): Promise<void> {
  const id = getMatchId(match);
  const [earlierMatches] = await Promise.all([
    queryDocuments(
      COLLECTIONS.matches,
      savedMatchSchema,
      where('userId', '==', match.userId),
      where('scannedWineId', '==', match.scannedWineId),
    ),
    detectMissingWine(
      setMeteredDocument(COLLECTIONS.matches, id, { ...match, id, createdAt: serverTimestamp() }),
      compact([match.favoriteWineId, match.scannedWineId]),
    ),
  ]);
  const duplicates = earlierMatches.filter(other => other.id !== id && getMatchId(other) === id);
  await Promise.all(duplicates.map(deleteMatch));
}
