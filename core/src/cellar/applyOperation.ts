import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { AppError } from '../errors';
import { formatCount } from '../text';
import { listChangedIds, type Change, type Operation } from './operations';
import {
  DEFAULT_COLLECTION_NAME,
  getDefaultCollectionId,
  MAX_QUANTITY,
  type CellarBottle,
} from './records';
import { MAX_OPERATION_IDS, type SyncedRecord } from './syncedRecord';
import {
  EMPTY_TABLES,
  mergeBatches,
  RECORD_SCHEMAS,
  resolveCollectionId,
  type RecordBatch,
  type TableName,
  type Tables,
} from './tables';

function createMetadata(id: string, userId: string, now: number): SyncedRecord {
  return {
    id,
    userId,
    isDeleted: false,
    importId: null,
    isEdited: true,
    operationIds: [],
    createdAt: now,
    updatedAt: now,
  };
}

function requireLiveRecord<Item extends SyncedRecord>(record: Item | undefined): Item {
  if (!record) {
    throw new AppError('not-found', 'It isn’t in your account.');
  }
  if (record.isDeleted) {
    throw new AppError('not-found', 'It was already removed, perhaps on another device.');
  }
  return record;
}

/** A bottle whose quantity reaches 0 becomes a tombstone. */
function adjustQuantity(bottle: CellarBottle, delta: number): CellarBottle {
  const quantity = bottle.quantity + delta;
  if (quantity < 0) {
    const remainder = formatCount(bottle.quantity, 'bottle');
    throw new AppError('failed-precondition', `You have only ${remainder} of it left.`);
  }
  if (quantity > MAX_QUANTITY) {
    throw new AppError('failed-precondition', `One entry holds at most ${MAX_QUANTITY} bottles.`);
  }
  return { ...bottle, quantity, isDeleted: quantity === 0 };
}

function undoChange(tables: Tables, change: Extract<Change, { undoneOperationId: string }>) {
  const bottle = tables.cellarBottles.get(change.recordId);
  // The undone operation is absent if it was refused.
  if (!bottle?.operationIds.includes(change.undoneOperationId)) {
    return [];
  }
  if (change.kind === 'undoDelete') {
    return [{ ...bottle, isDeleted: bottle.quantity === 0 }];
  }
  const wasDeletedExplicitly = bottle.isDeleted && bottle.quantity > 0;
  return [{ ...adjustQuantity(bottle, 1), isDeleted: wasDeletedExplicitly }];
}

function deleteRecord(tables: Tables, { userId, change }: Operation): SyncedRecord[] {
  if (change.recordId === getDefaultCollectionId(userId)) {
    throw new AppError('failed-precondition', `“${DEFAULT_COLLECTION_NAME}” can’t be deleted.`);
  }
  const record = tables[change.table].get(change.recordId);
  // A bottle can be restored, so its tombstone must record the operation to skip a repeat of it.
  const isFinal = record?.isDeleted && change.table !== 'cellarBottles';
  return !record || isFinal ? [] : [{ ...record, isDeleted: true }];
}

/** Returns the new state of each record of `change.table` that the operation writes. */
function calculateRecords(tables: Tables, operation: Operation, now: number): SyncedRecord[] {
  const { userId, change } = operation;
  const record = tables[change.table].get(change.recordId);
  const bottle = tables.cellarBottles.get(change.recordId);
  switch (change.kind) {
    case 'create':
      return record ? [] : [{ ...change.fields, ...createMetadata(change.recordId, userId, now) }];
    case 'update': {
      const current = change.quantityDelta
        ? adjustQuantity(requireLiveRecord(bottle), change.quantityDelta)
        : requireLiveRecord(record);
      return [{ ...current, ...pick(change.fields, change.changedKeys) }];
    }
    case 'delete':
      return deleteRecord(tables, operation);
    case 'drink':
      return [adjustQuantity(requireLiveRecord(bottle), -1)];
    case 'undoDrink':
    case 'undoDelete':
      return undoChange(tables, change);
    case 'move': {
      const source = requireLiveRecord(bottle);
      const target = tables.cellarBottles.get(change.targetId) ?? {
        ...source,
        ...createMetadata(change.targetId, userId, now),
        collectionId: change.collectionId,
        quantity: 0,
      };
      return [
        adjustQuantity(source, -change.count),
        adjustQuantity(requireLiveRecord(target), change.count),
      ];
    }
  }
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
  const isApplied = tables[table]
    .get(operation.change.recordId)
    ?.operationIds.includes(operation.id);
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
  const changedRecords = await readRecords(table, listChangedIds(operation.change));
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
