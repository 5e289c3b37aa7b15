import { applyOperation, readOperationInputs } from '@corklight/core/cellar/applyOperation';
import type { Operation } from '@corklight/core/cellar/operations';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type RecordBatch,
  type TableName,
} from '@corklight/core/cellar/tables';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError, BUSY_MESSAGE, hasErrorCode } from '@corklight/core/errors';
import { isPrivateWineId } from '@corklight/core/wine';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore/lite';
import compact from 'lodash/compact';
import omit from 'lodash/omit';
import { ZodError } from 'zod';
import { getDocumentReference } from './documents';
import { getFirebase } from './firebase';
import { runRequestAs } from './request';

const PAGE_SIZE = 500;
/** The codes of a commit whose documents were written after the transaction read them. */
const WRITE_CONFLICT_CODES = ['failed-precondition', 'already-exists'];

async function readRecords<Name extends TableName>(
  transaction: Transaction,
  table: Name,
  ids: string[],
): Promise<RecordBatch<Name>> {
  const snapshots = await Promise.all(
    ids.map(id => transaction.get(getDocumentReference(table, id))),
  );
  const records = snapshots
    .filter(snapshot => snapshot.exists())
    .map(snapshot => RECORD_SCHEMAS[table].parse(snapshot.data()));
  return { table, records };
}

/** The rules check this too, but a denial by the rules has no reason to show. */
async function assertWineExists({ change }: Operation): Promise<void> {
  const wineId = change.kind === 'create' ? change.fields.wineId : undefined;
  if (typeof wineId !== 'string') {
    return;
  }
  const reference = getDocumentReference(
    isPrivateWineId(wineId) ? COLLECTIONS.privateWines : COLLECTIONS.wines,
    wineId,
  );
  // Read outside the transaction, which any member's review of the wine would otherwise abort.
  if (!(await getDoc(reference)).exists()) {
    throw new AppError('not-found', 'This wine is no longer available.');
  }
}

async function writeOperation(
  transaction: Transaction,
  operation: Operation,
): Promise<RecordBatch[]> {
  const inputs = await readOperationInputs(operation, (table, ids) =>
    readRecords(transaction, table, ids),
  );
  if (!inputs[operation.change.table].has(operation.change.recordId)) {
    await assertWineExists(operation);
  }
  const batches = applyOperation(inputs, operation, Date.now());
  for (const { table, records } of batches) {
    for (const record of records) {
      const reference = getDocumentReference(table, record.id);
      const document = { ...omit(record, 'createdAt'), updatedAt: serverTimestamp() };
      if (inputs[table].has(record.id)) {
        transaction.update(reference, document);
      } else {
        transaction.set(reference, { ...document, createdAt: serverTimestamp() });
      }
    }
  }
  return [
    ...TABLE_NAMES.map(table => ({ table, records: [...inputs[table].values()] })),
    ...batches,
  ];
}

function commitOperation(operation: Operation): Promise<RecordBatch[]> {
  return runRequestAs(operation.userId, async () => {
    try {
      // The outbox owns the retries. The SDK's would continue after the request's timeout.
      return await runTransaction(
        getFirebase().firestore,
        transaction => writeOperation(transaction, operation),
        { maxAttempts: 1 },
      );
    } catch (error) {
      // The SDK's errors fail `instanceof FirestoreError`.
      const code = error instanceof FirebaseError ? error.code : '';
      if (WRITE_CONFLICT_CODES.includes(code)) {
        throw new AppError('unavailable', BUSY_MESSAGE);
      }
      // These failures would repeat on every retry and block the outbox, so they are refusals.
      const isInvalid = error instanceof ZodError || code === 'invalid-argument';
      throw isInvalid
        ? new AppError('invalid-argument', 'Some of its details can’t be stored.')
        : error;
    }
  });
}

/** Applies `operation` at most once. Resolves to the current state of the records that it concerns. */
export async function sendOperation(operation: Operation): Promise<RecordBatch[]> {
  try {
    return await commitOperation(operation);
  } catch (error) {
    if (!hasErrorCode(error, 'permission-denied')) {
      throw error;
    }
    // The rules also deny a commit that races with another write or with a sign-out.
    return commitOperation(operation);
  }
}

/** Reads the member's records whose `updatedAt` is at least `minUpdatedAt`, tombstones included. */
export async function fetchChanges<Name extends TableName>(
  userId: string,
  table: Name,
  minUpdatedAt: number,
): Promise<RecordBatch<Name>> {
  const firstPageQuery = query(
    collection(getFirebase().firestore, table),
    where('userId', '==', userId),
    where('updatedAt', '>=', Timestamp.fromMillis(minUpdatedAt)),
    orderBy('updatedAt'),
    limit(PAGE_SIZE),
  );
  const documents: QueryDocumentSnapshot[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const lastDocument = documents.at(-1);
    const pageQuery = lastDocument
      ? query(firstPageQuery, startAfter(lastDocument))
      : firstPageQuery;
    const page = await runRequestAs(userId, () => getDocs(pageQuery));
    documents.push(...page.docs);
    hasNextPage = page.size === PAGE_SIZE;
  }
  // One malformed document must not make the other records unreachable.
  const records = compact(
    documents.map(snapshot => RECORD_SCHEMAS[table].safeParse(snapshot.data()).data),
  );
  return { table, records };
}
