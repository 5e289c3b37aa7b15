import { COLLECTIONS, DELETED_COLLECTIONS } from '@corklight/core/collections';
import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { findAuthUser } from '../accounts/authUsers';
import { getUserReference } from '../platform/users';
import { logError } from '../platform/callable';
import { auth, firestore } from '../platform/database';
import { blockCollection } from '../reviews/blocks';
import { reviewCollection } from '../reviews/reviewDocuments';

const BATCH_SIZE = 400;

type BatchOperation = (batch: WriteBatch, reference: DocumentReference) => void;

const deleteDocument: BatchOperation = (batch, reference) => batch.delete(reference);
const anonymiseReview: BatchOperation = (batch, reference) =>
  batch.update(reference, { userId: null });

/** Applies `operation` in batches until `query` is empty. It must remove each document from `query`. */
async function drainQuery(query: Query, operation: BatchOperation): Promise<void> {
  const batchQuery = query.select().limit(BATCH_SIZE);
  let snapshot = await batchQuery.get();
  while (!snapshot.empty) {
    const batch = firestore.batch();
    snapshot.forEach(doc => operation(batch, doc.ref));
    await batch.commit();
    snapshot = await batchQuery.get();
  }
}

/** From this commit on, the rules, the functions and the triggers refuse to write for `userId`. */
function markDeleting(userId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getUserReference(userId));
    if (snapshot.exists) {
      transaction.update(snapshot.ref, { status: 'deleting' });
    }
  });
}

/** Every step is idempotent, so a repeated call resumes an interrupted deletion. */
export async function deleteAccount(userId: string): Promise<void> {
  await markDeleting(userId);
  // Anonymised reviews no longer match the `userId` queries that follow.
  await drainQuery(reviewCollection.where('userId', '==', userId), anonymiseReview);
  const queries = [
    ...DELETED_COLLECTIONS.map(name => firestore.collection(name).where('userId', '==', userId)),
    blockCollection.where('blockedUserId', '==', userId),
  ];
  await Promise.all(queries.map(query => drainQuery(query, deleteDocument)));

  if (await findAuthUser(auth.getUser(userId))) {
    await auth.deleteUser(userId);
  }
  // Deleted last: it marks the deletion as unfinished for resumeDeletions.
  await getUserReference(userId).delete();
}

/** Finishes the deletions whose device never called again after a failure. */
export async function resumeDeletions(): Promise<void> {
  const { docs } = await firestore
    .collection(COLLECTIONS.users)
    .where('status', '==', 'deleting')
    .get();
  for (const { id } of docs) {
    await deleteAccount(id).catch(error => logError('Resuming a deletion failed', error));
  }
}
