import { applyOperation, readOperationInputs } from '@corklight/core/cellar/applyOperation';
import {
  getAssignedWineId,
  replaceAssignedWine,
  type Operation,
} from '@corklight/core/cellar/operations';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type RecordBatch,
  type TableName,
  type Tables,
} from '@corklight/core/cellar/tables';
import {
  winePhotoFileSchema,
  type WinePhoto,
  type WinePhotoFile,
} from '@corklight/core/cellar/winePhotos';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError, BUSY_MESSAGE } from '@corklight/core/errors';
import type { MeteredWrite } from '@corklight/core/writeQuota';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore/lite';
import compact from 'lodash/compact';
import omit from 'lodash/omit';
import { ZodError } from 'zod';
import { fetchDocument, getDocumentReference } from './documents';
import { getFavoriteId } from './favorites';
import { getFirebase } from './firebase';
import { parseResponse, safeParseResponse } from './parseResponse';
import { createMissingWineError, fetchWineSnapshot } from './referencedWines';
import { runRequestAs } from './request';
import { runMeteredRequest, type ChargeQuota } from './writeQuota';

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
    .map(snapshot => parseResponse(RECORD_SCHEMAS[table], snapshot.data(), table));
  return { table, records };
}

/** Reads outside the transaction, which any member's review of the wine would otherwise abort. */
async function fetchAssignedWine({ change }: Operation): Promise<DocumentSnapshot | null> {
  const wineId = getAssignedWineId(change);
  return wineId === null ? null : fetchWineSnapshot(wineId);
}

function writeRecords(
  transaction: Transaction,
  inputs: Tables,
  batch: RecordBatch,
): MeteredWrite[] {
  return batch.records.map(record => {
    const reference = getDocumentReference(batch.table, record.id);
    const document = { ...omit(record, 'createdAt'), updatedAt: serverTimestamp() };
    const isCreation = !inputs[batch.table].has(record.id);
    if (isCreation) {
      transaction.set(reference, { ...document, createdAt: serverTimestamp() });
    } else {
      transaction.update(reference, document);
    }
    return { collection: batch.table, id: record.id, isCreation };
  });
}

/** Writes the unsynced documents that follow a record: a photo's image, a private wine's favorite. */
function writeDependents(
  transaction: Transaction,
  { userId, change }: Operation,
  photoBase64: string | null,
): MeteredWrite[] {
  const { kind, table, recordId } = change;
  const fileReference = getDocumentReference(COLLECTIONS.winePhotoFiles, recordId);
  if (kind === 'setPhoto') {
    const file = winePhotoFileSchema.parse({ ...change, userId, base64: photoBase64 });
    transaction.set(fileReference, file);
    return [{ collection: COLLECTIONS.winePhotoFiles, id: recordId, isCreation: true }];
  }
  if (kind === 'delete' && table === COLLECTIONS.winePhotos) {
    transaction.delete(fileReference);
  }
  if (kind === 'delete' && table === COLLECTIONS.privateWines) {
    transaction.delete(
      getDocumentReference(COLLECTIONS.favorites, getFavoriteId(userId, recordId)),
    );
  }
  return [];
}

async function writeOperation(
  transaction: Transaction,
  chargeQuota: ChargeQuota,
  queuedOperation: Operation,
  photoBase64: string | null,
): Promise<RecordBatch[]> {
  const wine = await fetchAssignedWine(queuedOperation);
  // The operator may have merged the wine into another since the edit was made.
  const mergedIntoId: string | undefined = wine?.get('mergedIntoId');
  const operation = mergedIntoId
    ? replaceAssignedWine(queuedOperation, mergedIntoId)
    : queuedOperation;
  const inputs = await readOperationInputs(operation, (table, ids) =>
    readRecords(transaction, table, ids),
  );
  const batches = applyOperation(inputs, operation, Date.now());
  const writes = batches.flatMap(batch => writeRecords(transaction, inputs, batch));
  // A repeated operation writes nothing.
  if (writes.length > 0) {
    // The rules check this too, but a denial by the rules has no reason to show.
    if (wine && !wine.exists()) {
      throw createMissingWineError();
    }
    chargeQuota(transaction, [...writes, ...writeDependents(transaction, operation, photoBase64)]);
  }
  return [
    ...TABLE_NAMES.map(table => ({ table, records: [...inputs[table].values()] })),
    ...batches,
  ];
}

/**
 * Applies `operation` at most once. Resolves to the current state of the records that it concerns.
 * `photoBase64` is the image of a `setPhoto` change.
 */
export function sendOperation(
  operation: Operation,
  photoBase64: string | null = null,
): Promise<RecordBatch[]> {
  return runMeteredRequest(operation.userId, async chargeQuota => {
    try {
      // The outbox owns the retries. The SDK's would continue after the request's timeout.
      return await runTransaction(
        getFirebase().firestore,
        transaction => writeOperation(transaction, chargeQuota, operation, photoBase64),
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

export function fetchPhotoFile({ id, userId }: WinePhoto): Promise<WinePhotoFile | null> {
  return runRequestAs(userId, () =>
    fetchDocument(COLLECTIONS.winePhotoFiles, id, winePhotoFileSchema),
  );
}

/** A past time on the server's clock: that at which the member's ID token was issued, or else 0. */
export function fetchServerTime(userId: string): Promise<number> {
  return runRequestAs(userId, async () => {
    const token = await getFirebase()
      .auth.currentUser?.getIdTokenResult()
      .catch(() => null);
    return token ? Date.parse(token.issuedAtTime) : 0;
  });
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
    documents.map(
      snapshot => safeParseResponse(RECORD_SCHEMAS[table], snapshot.data(), table).data,
    ),
  );
  return { table, records };
}
