import { COLLECTIONS, IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { idSchema, MINUTE_MS, timestampSchema } from '@corklight/core/primitives';
import {
  importRecordSchema,
  type ImportProgress,
  type ImportRecord,
} from '@corklight/core/transfer/imports';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { queryMemberDocuments, streamDocuments } from './memberDocuments';
import {
  loggedChangeSchema,
  type ImportTableName,
  type RecordChange,
} from './planning/recordChange';

/** A call starts no batch after writing for this long, so that it ends before the client's timeout. */
export const WRITE_TIME_LIMIT_MS = MINUTE_MS;

export interface ProgressContext {
  sendChunk(progress: ImportProgress): Promise<void>;
}

export interface ImportOwner {
  userId: string;
  importId: string;
}

/** The changes of one transaction. */
export interface ChangeBatch {
  table: ImportTableName;
  changes: RecordChange[];
}

/** An `importBatches/{id}` document. `changes` is JSON text, which Firestore does not index by field. */
const loggedBatchSchema = z.object({
  id: idSchema,
  importId: idSchema,
  table: z.enum(IMPORTED_COLLECTIONS),
  changes: z
    .string()
    .transform(json => JSON.parse(json))
    .pipe(z.array(loggedChangeSchema)),
  createdAt: timestampSchema,
});
export type LoggedBatch = z.infer<typeof loggedBatchSchema>;

export function getImportReference(importId: string) {
  return firestore.collection(COLLECTIONS.imports).doc(importId);
}

export function getPhotoFileReference(photoId: string) {
  return firestore.collection(COLLECTIONS.winePhotoFiles).doc(photoId);
}

/** Newest first. */
export async function listImports(userId: string): Promise<ImportRecord[]> {
  const { docs } = await queryMemberDocuments(COLLECTIONS.imports, userId).get();
  const imports = docs.map(document => importRecordSchema.parse(document.data()));
  return orderBy(imports, 'createdAt', 'desc');
}

export function readChangedDocuments(
  transaction: Transaction,
  { table, changes }: ChangeBatch | LoggedBatch,
) {
  return transaction.getAll(...changes.map(({ id }) => firestore.collection(table).doc(id)));
}

export function logBatch(
  transaction: Transaction,
  owner: ImportOwner,
  { table, changes }: ChangeBatch,
): void {
  const reference = firestore.collection(COLLECTIONS.importBatches).doc();
  transaction.create(reference, {
    ...owner,
    id: reference.id,
    table,
    changes: JSON.stringify(z.array(loggedChangeSchema).parse(changes)),
    createdAt: FieldValue.serverTimestamp(),
  });
}

export function deleteLoggedBatch(transaction: Transaction, batch: LoggedBatch): void {
  transaction.delete(firestore.collection(COLLECTIONS.importBatches).doc(batch.id));
}

/** Yields the batches of `importId`, or of all the member's imports, in no particular order. */
export async function* iterateLoggedBatches(userId: string, importId?: string) {
  const allBatches = queryMemberDocuments(COLLECTIONS.importBatches, userId);
  const query = importId ? allBatches.where('importId', '==', importId) : allBatches;
  for await (const document of streamDocuments(query)) {
    yield loggedBatchSchema.parse(document.data());
  }
}
