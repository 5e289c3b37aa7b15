import { getDefaultCollectionId } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { FieldValue } from 'firebase-admin/firestore';
import { readActiveUser } from '../platform/users';
import { firestore } from '../platform/database';

const BATCH_SIZE = 400;

/** Returns the number of bottles that it moved. */
function moveBottleBatch(userId: string, collectionId: string): Promise<number> {
  const bottles = firestore
    .collection(COLLECTIONS.cellarBottles)
    .where('userId', '==', userId)
    .where('collectionId', '==', collectionId)
    .select()
    .limit(BATCH_SIZE);
  return firestore.runTransaction(async transaction => {
    if (!(await readActiveUser(userId, transaction))) {
      return 0;
    }
    const snapshot = await transaction.get(bottles);
    for (const bottle of snapshot.docs) {
      transaction.update(bottle.ref, {
        collectionId: getDefaultCollectionId(userId),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return snapshot.size;
  });
}

/** Moves every bottle of `collectionId` into the member's default collection. */
export async function emptyCollection(userId: string, collectionId: string): Promise<void> {
  let movedCount = BATCH_SIZE;
  while (movedCount === BATCH_SIZE) {
    movedCount = await moveBottleBatch(userId, collectionId);
  }
}
