import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { AppError } from '../errors';
import { applyBottleChange } from './applyBottleChange';
import { listChangedIds, type Operation } from './operations';
import { DEFAULT_COLLECTION_NAME, getDefaultCollectionId, type CellarBottle } from './records';
import {
  createMetadata,
  MAX_OPERATION_IDS,
  requireLiveRecord,
  type SyncedRecord,
} from './syncedRecord';
import {
  EMPTY_TABLES,
  mergeBatches,
  RECORD_SCHEMAS,
  resolveCollectionId,
  type RecordBatch,
  type TableName,
  type Tables,
} from './tables';

function deleteRecord(record: SyncedRecord | undefined, { userId, change }: Operation) {
  if (change.recordId === getDefaultCollectionId(userId)) {
    throw new AppError('failed-precondition', `“${DEFAULT_COLLECTION_NAME}” can’t be deleted.`);
  }
  // A photo can be set again, so its tombstone must record the operation to skip a repeat of it.
  const isFinal = record?.isDeleted && change.table !== 'winePhotos';
  return !record || isFinal ? [] : [{ ...record, isDeleted: true }];
}

/** Returns the new state of each record of `change.table` that the operation writes. */
function calculateRecords(tables: Tables, operation: Operation, now: number): SyncedRecord[] {
  const { userId, change } = operation;
  const record = tables[change.table].get(change.recordId);
  const metadata = createMetadata(change.recordId, userId, now);
  if (change.kind === 'create') {
    return record ? [] : [{ ...change.fields, ...metadata }];
  }
  if (change.kind === 'setPhoto') {
    return [{ ...(record ?? metadata), ...pick(change, 'wineId', 'fileId'), isDeleted: false }];
  }
  if (change.table === 'cellarBottles') {
    return applyBottleChange(tables.cellarBottles, { ...operation, change }, now);
  }
  return change.kind === 'update'
    ? [{ ...requireLiveRecord(record), ...pick(change.fields, change.changedKeys) }]
    : deleteRecord(record, operation);
}

/** Validates `records` and marks them as written by `operationId`. */
function createBatch<Name extends TableName>(
  table: Name,
  records: SyncedRecord[],
  operationId: string,
  now: number,
): RecordBatch<Name> {
  const validRecords = records.map(record => {
    const { data } = RECORD_SCHEMAS[table].safeParse({
      ...record,
      isEdited: true,
      operationIds: [...record.operationIds, operationId].slice(-MAX_OPERATION_IDS),
      updatedAt: now,
    });
    if (!data) {
      throw new AppError('invalid-argument', 'Some of its details aren’t valid.');
    }
    return data;
  });
  return { table, records: validRecords };
}

function calculateBatch<Name extends TableName>(
  table: Name,
  tables: Tables,
  operation: Operation,
  now: number,
): RecordBatch<Name> {
  const isApplied = listChangedIds(operation).some(id =>
    tables[table].get(id)?.operationIds.includes(operation.id),
  );
  const records = isApplied ? [] : calculateRecords(tables, operation, now);
  return createBatch(table, records, operation.id, now);
}

/** Puts each of `bottles` in a live collection. The default collection is created on first use. */
function assignCollections(
  bottles: CellarBottle[],
  collections: Tables['cellarCollections'],
  operation: Operation,
  now: number,
): RecordBatch[] {
  const defaultId = getDefaultCollectionId(operation.userId);
  const defaultCollection = {
    ...createMetadata(defaultId, operation.userId, now),
    name: DEFAULT_COLLECTION_NAME,
    isDefault: true,
  };
  const newCollections = collections.has(defaultId) ? [] : [defaultCollection];
  const records = bottles.map(bottle => ({
    ...bottle,
    collectionId: resolveCollectionId(collections, bottle),
  }));
  return [
    createBatch('cellarCollections', newCollections, operation.id, now),
    { table: 'cellarBottles', records },
  ];
}

/**
 * Returns the records that `operation` writes: none if it was applied before.
 * Throws an AppError if it conflicts with `tables`.
 */
export function applyOperation(tables: Tables, operation: Operation, now: number): RecordBatch[] {
  const { table } = operation.change;
  if (table !== 'cellarBottles') {
    return [calculateBatch(table, tables, operation, now)];
  }
  const bottles = calculateBatch(table, tables, operation, now).records;
  return assignCollections(bottles, tables.cellarCollections, operation, now);
}

/** Reads, through `readRecords`, the records that applyOperation needs for `operation`. */
export async function readOperationInputs(
  operation: Operation,
  readRecords: (table: TableName, ids: string[]) => Promise<RecordBatch>,
): Promise<Tables> {
  const { table } = operation.change;
  const changedRecords = await readRecords(table, listChangedIds(operation));
  const tables = mergeBatches(EMPTY_TABLES, [changedRecords]);
  if (table !== 'cellarBottles') {
    return tables;
  }
  const bottles = calculateBatch(table, tables, operation, 0).records;
  const collectionIds = uniq([
    getDefaultCollectionId(operation.userId),
    ...bottles.map(bottle => bottle.collectionId),
  ]);
  return mergeBatches(tables, [await readRecords('cellarCollections', collectionIds)]);
}
