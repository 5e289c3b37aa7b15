import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { listScanSchema, type ListScan } from '@corklight/core/list_scans/listScan';
import { scoreEntries } from '@corklight/core/list_scans/scoreEntries';
import { DAY_MS } from '@corklight/core/primitives';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { readPalateProfile } from '../platform/users';
import { firestore, readDocument } from '../platform/database';

function getListScanReference(listScanId: string) {
  return firestore.collection(COLLECTIONS.listScans).doc(listScanId);
}

/** Resolves to the new id. The document expires unless `updateListScan` completes it. */
export async function createListScan(userId: string, meal: string | null): Promise<string> {
  const reference = firestore.collection(COLLECTIONS.listScans).doc();
  await runMemberTransaction(userId, async transaction => {
    transaction.set(reference, {
      id: reference.id,
      userId,
      meal,
      status: 'parsing',
      entries: [],
      createdAt: Timestamp.now(),
      expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS),
    });
  });
  return reference.id;
}

export async function markListScanFailed(userId: string, listScanId: string): Promise<void> {
  await runMemberTransaction(userId, async transaction => {
    transaction.update(getListScanReference(listScanId), { status: 'failed' });
  });
}

/** Rejects with `not-found` for a missing list and for another member's alike. */
export async function readOwnListScan(
  userId: string,
  listScanId: string,
  transaction?: Transaction,
): Promise<ListScan> {
  const listScan = await readDocument(
    getListScanReference(listScanId),
    listScanSchema,
    transaction,
  );
  if (listScan?.userId !== userId) {
    throw new AppError('not-found', 'That wine list no longer exists.');
  }
  return listScan;
}

/** Applies `getChanges` to the current document, recalculates the scores and marks it done. */
export function updateListScan(
  userId: string,
  listScanId: string,
  getChanges: (current: ListScan) => Partial<Omit<ListScan, 'id' | 'userId' | 'createdAt'>>,
): Promise<ListScan> {
  return runMemberTransaction(userId, async transaction => {
    const [current, palate] = await Promise.all([
      readOwnListScan(userId, listScanId, transaction),
      readPalateProfile(userId, transaction),
    ]);
    const changes = getChanges(current);
    const changed = { ...current, ...changes };
    const scores = scoreEntries(changed, palate);
    const update = {
      ...changes,
      status: 'done' as const,
      entries: changed.entries.map((entry, index) => ({ ...entry, ...scores[index] })),
    };
    transaction.update(getListScanReference(listScanId), {
      ...update,
      expiresAt: FieldValue.delete(),
    });
    return { ...current, ...update };
  });
}

export async function deleteListScan(userId: string, listScanId: string): Promise<void> {
  await readOwnListScan(userId, listScanId);
  await getListScanReference(listScanId).delete();
}
