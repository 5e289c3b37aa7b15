import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { privateWineSchema, type PrivateWine } from '../privateWine';
import {
  cellarBottleSchema,
  cellarCollectionSchema,
  getDefaultCollectionId,
  tastingSchema,
  type CellarBottle,
  type CellarCollection,
  type Tasting,
} from './records';
import type { SyncedRecord } from './syncedRecord';
import { winePhotoSchema, type WinePhoto } from './winePhotos';

/** The synced Firestore collections. They are called tables, since a cellar has collections too. */
export const TABLE_NAMES = [
  'cellarCollections',
  'privateWines',
  'winePhotos',
  'cellarBottles',
  'tastings',
] as const;
export const tableNameSchema = z.enum(TABLE_NAMES);
export type TableName = z.infer<typeof tableNameSchema>;

export interface RecordByTable {
  cellarCollections: CellarCollection;
  privateWines: PrivateWine;
  winePhotos: WinePhoto;
  cellarBottles: CellarBottle;
  tastings: Tasting;
}

/** The fields of a record that the member enters. */
export type RecordFields<Name extends TableName> = Omit<
  RecordByTable[Name],
  keyof SyncedRecord | 'deletedQuantity'
>;

export const RECORD_SCHEMAS: { [Name in TableName]: z.ZodType<RecordByTable[Name]> } = {
  cellarCollections: cellarCollectionSchema,
  privateWines: privateWineSchema,
  winePhotos: winePhotoSchema,
  cellarBottles: cellarBottleSchema,
  tastings: tastingSchema,
};

/** Records by id, tombstones included. */
export type Tables = { [Name in TableName]: ReadonlyMap<string, RecordByTable[Name]> };

export const EMPTY_TABLES: Tables = {
  cellarCollections: new Map(),
  privateWines: new Map(),
  winePhotos: new Map(),
  cellarBottles: new Map(),
  tastings: new Map(),
};

/** New or changed records of one table. */
export interface RecordBatch<Name extends TableName = TableName> {
  table: Name;
  records: RecordByTable[Name][];
}

/** Collects changes to `baseTables`. A table is copied once, when a record of it first changes. */
export function createTablesDraft(baseTables: Tables) {
  const tables = { ...baseTables };
  const copies = new Map<TableName, Map<string, SyncedRecord>>();

  function getWritableTable(table: TableName) {
    const copy = copies.get(table) ?? new Map<string, SyncedRecord>(baseTables[table]);
    copies.set(table, copy);
    Object.assign(tables, { [table]: copy });
    return copy;
  }

  function writeBatch({ table, records }: RecordBatch): void {
    for (const record of records) {
      if (!isEqual(tables[table].get(record.id), record)) {
        getWritableTable(table).set(record.id, record);
      }
    }
  }
  return { tables, writeBatch };
}

/** Returns `tables` with `batches` applied. Unchanged tables and records keep their identity. */
export function mergeBatches(tables: Tables, batches: readonly RecordBatch[]): Tables {
  const draft = createTablesDraft(tables);
  batches.forEach(draft.writeBatch);
  return draft.tables;
}

export function listLiveRecords<Item extends SyncedRecord>(
  table: ReadonlyMap<string, Item>,
): Item[] {
  return [...table.values()].filter(record => !record.isDeleted);
}

/** A bottle whose collection is missing or deleted belongs to the default collection. */
export function resolveCollectionId(
  collections: Tables['cellarCollections'],
  bottle: Pick<CellarBottle, 'userId' | 'collectionId'>,
): string {
  const collection = collections.get(bottle.collectionId);
  return collection && !collection.isDeleted
    ? collection.id
    : getDefaultCollectionId(bottle.userId);
}
