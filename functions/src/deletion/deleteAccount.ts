import { COLLECTIONS, DELETED_COLLECTIONS } from '@corklight/core/collections';
import type { DeletionOptions } from '@corklight/core/deletion';
import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { findAuthUser } from '../accounts/authUsers';
import { logCollection } from '../moderation/moderationLog';
import { getUserReference } from '../platform/users';
import { logError } from '../platform/callable';
import { auth, firestore } from '../platform/database';
import { blockCollection } from '../reviews/blocks';
import { reviewCollection, runForEachReview } from '../reviews/reviewDocuments';
import { prepareReviewRemoval } from '../reviews/writeReviews';

const BATCH_SIZE = 400;

type BatchOperation = (batch: WriteBatch, reference: DocumentReference) => void;

const deleteDocument: BatchOperation = (batch, reference) => batch.delete(reference);

function clearField(field: string): BatchOperation {
  return (batch, reference) => batch.update(reference, { [field]: null });
}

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

/**
 * From this commit on, the rules, the functions and the triggers refuse to write for `userId`.
 * The options are stored, so that a resumed deletion returns those of the first call.
 */
function markDeleting(userId: string, options: DeletionOptions): Promise<DeletionOptions> {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getUserReference(userId));
    const deletesReviews = Boolean(options.deletesReviews || snapshot.get('deletesReviews'));
    if (snapshot.exists) {
      transaction.update(snapshot.ref, { status: 'deleting', deletesReviews });
    }
    return { deletesReviews };
  });
}

/** Every step is idempotent, so a repeated call resumes an interrupted deletion. */
export async function deleteAccount(userId: string, options: DeletionOptions = {}): Promise<void> {
  const { deletesReviews } = await markDeleting(userId, options);
  if (deletesReviews) {
    await runForEachReview(userId, async (transaction, reviewId) => {
      const { removeReview } = await prepareReviewRemoval(transaction, reviewId);
      removeReview();
    });
  }
  // Anonymised reviews no longer match the `userId` queries that follow.
  await Promise.all([
    drainQuery(reviewCollection.where('userId', '==', userId), clearField('userId')),
    drainQuery(logCollection.where('memberId', '==', userId), clearField('memberId')),
    drainQuery(logCollection.where('moderatorId', '==', userId), clearField('moderatorId')),
  ]);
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
