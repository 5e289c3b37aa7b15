import {
  bottleFieldsSchema,
  collectionFieldsSchema,
  tastingFieldsSchema,
} from '@corklight/core/cellar/records';
import { syncedRecordSchema } from '@corklight/core/cellar/syncedRecord';
import { COLLECTIONS, IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { idSchema, MINUTE_MS, timestampSchema } from '@corklight/core/primitives';
import { privateWineFieldsSchema } from '@corklight/core/privateWine';
import {
  importRecordSchema,
  type ImportProgress,
  type ImportRecord,
} from '@corklight/core/transfer/imports';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { queryMemberDocuments } from './memberDocuments';
import {
  recordChangeSchema,
  type ImportTableName,
  type MemberRecords,
  type RecordChange,
} from './planning/memberRecords';

/** A call starts no batch after writing for this long, so that it ends before the client's timeout. */
export const WRITE_TIME_LIMIT_MS = MINUTE_MS;

export interface ProgressContext {
  sendChunk(progress: ImportProgress): Promise<void>;
}

/** The changes of one transaction. */
export interface ChangeBatch {
  table: ImportTableName;
  changes: RecordChange[];
}

/** An `importBatches/{id}` document. `changes` is JSON text, which Firestore does not index by field. */
const loggedBatchSchema = z.object({
  id: idSchema,
  table: z.enum(IMPORTED_COLLECTIONS),
  changes: z
    .string()
    .transform(json => JSON.parse(json))
    .pipe(z.array(recordChangeSchema)),
  createdAt: timestampSchema,
});
export type LoggedBatch = z.infer<typeof loggedBatchSchema>;

export function getImportReference(importId: string) {
  return firestore.collection(COLLECTIONS.imports).doc(importId);
}

/** Newest first. */
export async function listImports(userId: string): Promise<ImportRecord[]> {
  const { docs } = await queryMemberDocuments(COLLECTIONS.imports, userId).get();
  const imports = docs.map(document => importRecordSchema.parse(document.data()));
  return orderBy(imports, 'createdAt', 'desc');
}

export function readChangedDocuments(transaction: Transaction, { table, changes }: ChangeBatch) {
  return transaction.getAll(...changes.map(({ id }) => firestore.collection(table).doc(id)));
}

export function logBatch(
  transaction: Transaction,
  owner: { userId: string; importId: string },
  { table, changes }: ChangeBatch,
): void {
  const reference = firestore.collection(COLLECTIONS.importBatches).doc();
  transaction.create(reference, {
    ...owner,
    id: reference.id,
    table,
    changes: JSON.stringify(changes),
    createdAt: FieldValue.serverTimestamp(),
  });
}

export function deleteLoggedBatch(transaction: Transaction, batch: LoggedBatch): void {
  transaction.delete(firestore.collection(COLLECTIONS.importBatches).doc(batch.id));
}

/** Returns the batches of `importId`, or of all the member's imports, oldest first. */
export async function listLoggedBatches(userId: string, importId?: string): Promise<LoggedBatch[]> {
  const query = queryMemberDocuments(COLLECTIONS.importBatches, userId);
  const { docs } = await (importId ? query.where('importId', '==', importId) : query).get();
  const batches = docs.map(document => loggedBatchSchema.parse(document.data()));
  return orderBy(batches, 'createdAt');
}

export async function readMemberRecords(userId: string): Promise<MemberRecords> {
  const batches = await listLoggedBatches(userId);

  async function readRecords<Shape extends z.ZodRawShape>(
    table: ImportTableName,
    fieldsSchema: z.ZodObject<Shape>,
  ) {
    const changes = batches.filter(batch => batch.table === table).flatMap(batch => batch.changes);
    const latestChangesById = new Map(changes.map(change => [change.id, change]));
    const importedFieldsSchema = fieldsSchema.partial().nullable();
    const { docs } = await queryMemberDocuments(table, userId).get();
    return docs.map(document => {
      const data = document.data();
      const change = latestChangesById.get(document.id);
      return {
        ...syncedRecordSchema.parse(data),
        fields: fieldsSchema.parse(data),
        importedFields: importedFieldsSchema.parse(change?.importedFields ?? null),
        fileWineKey: change?.fileWineKey,
      };
    });
  }

  const [cellarCollections, privateWines, cellarBottles, tastings] = await Promise.all([
    readRecords(COLLECTIONS.cellarCollections, collectionFieldsSchema),
    readRecords(COLLECTIONS.privateWines, privateWineFieldsSchema),
    readRecords(COLLECTIONS.cellarBottles, bottleFieldsSchema),
    readRecords(COLLECTIONS.tastings, tastingFieldsSchema),
  ]);
  return { cellarCollections, privateWines, cellarBottles, tastings };
}
