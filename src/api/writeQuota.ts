import { COLLECTIONS } from '@corklight/core/collections';
import { hasErrorCode } from '@corklight/core/errors';
import {
  assertCanCreate,
  buildQuotaCharge,
  createRateLimitError,
  listFullWindows,
  writeQuotaSchema,
  type MeteredWrite,
} from '@corklight/core/writeQuota';
import {
  increment,
  serverTimestamp,
  updateDoc,
  writeBatch,
  type DocumentData,
  type DocumentReference,
  type SetOptions,
} from 'firebase/firestore/lite';
import { fetchDocument, getDocumentReference } from './documents';
import { getFirebase } from './firebase';
import { runRequestAs } from './request';

/** A Transaction or a WriteBatch. */
interface Commit {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

/** Adds the quota's update to `commit`. The rules deny `writes` without it. */
export type ChargeQuota = (commit: Commit, writes: MeteredWrite[]) => void;

/** Restarts each window that is too full for `writes`, and resolves to whether there was one. */
async function renewQuota(userId: string, writes: MeteredWrite[]): Promise<boolean> {
  const reference = getDocumentReference(COLLECTIONS.writeQuotas, userId);
  const quota = await runRequestAs(userId, () =>
    fetchDocument(COLLECTIONS.writeQuotas, userId, writeQuotaSchema),
  );
  if (!quota) {
    return false;
  }
  assertCanCreate(quota, writes);
  const fullWindows = listFullWindows(quota, writes);
  for (const window of fullWindows) {
    const restart = { [`${window}Cost`]: 0, [`${window}StartedAt`]: serverTimestamp() };
    // The rules decide whether the window has passed, so the device's clock does not matter.
    await runRequestAs(userId, () => updateDoc(reference, restart)).catch(error => {
      throw hasErrorCode(error, 'permission-denied') ? createRateLimitError(quota, window) : error;
    });
  }
  return fullWindows.length > 0;
}

/** Runs a commit that counts toward the member's write quota. A limit rejects with its own message. */
export async function runMeteredRequest<Result>(
  userId: string,
  sendCommit: (chargeQuota: ChargeQuota) => Promise<Result>,
  { isRetry } = { isRetry: false },
): Promise<Result> {
  let chargedWrites: MeteredWrite[] = [];
  const chargeQuota: ChargeQuota = (commit, writes) => {
    chargedWrites = writes;
    commit.set(
      getDocumentReference(COLLECTIONS.writeQuotas, userId),
      buildQuotaCharge(userId, writes, { increment, serverTimestamp }),
      { merge: true },
    );
  };
  try {
    return await runRequestAs(userId, () => sendCommit(chargeQuota));
  } catch (error) {
    if (!hasErrorCode(error, 'permission-denied')) {
      throw error;
    }
    const isRenewed = await renewQuota(userId, chargedWrites);
    if (isRetry && !isRenewed) {
      throw error;
    }
    // The rules also deny a commit that races with another write or with a sign-out.
    return runMeteredRequest(userId, sendCommit, { isRetry: !isRenewed });
  }
}

/** Creates or replaces one document of the member. */
export function setMeteredDocument(
  collection: MeteredWrite['collection'],
  id: string,
  document: DocumentData & { userId: string },
): Promise<void> {
  return runMeteredRequest(document.userId, chargeQuota => {
    const batch = writeBatch(getFirebase().firestore);
    batch.set(getDocumentReference(collection, id), document);
    chargeQuota(batch, [{ collection, id, isCreation: true }]);
    return batch.commit();
  });
}
