import type { PullCursor } from '@corklight/core/cellar/pullCursor';
import type { CellarBottle, CellarCollection, Tasting } from '@corklight/core/cellar/records';
import type { RecordByTable, TableName } from '@corklight/core/cellar/tables';
import type { WinePhoto } from '@corklight/core/cellar/winePhotos';
import type { PrivateWine } from '@corklight/core/privateWine';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { defineStoredSchema, type StoredFormat } from './storedFormat';
import {
  storedPrivateWineFieldsSchema,
  storedTasteSchema,
  storedVintageSchema,
  storedWineSchema,
  storedWineSummarySchema,
} from './wine';

const cursorSchema = defineStoredSchema<PullCursor>()(
  z.object({ minUpdatedAt: z.number(), latestUpdatedAt: z.number(), observedAt: z.number() }),
);

const syncedRecordSchema = z.object({
  id: z.string(),
  userId: z.string(),
  isDeleted: z.boolean(),
  importId: z.string().nullable(),
  isEdited: z.boolean(),
  operationIds: z.array(z.string()),
  createdAt: z.number(),
  updatedAt: z.number(),
});

const collectionSchema = defineStoredSchema<CellarCollection>()(
  syncedRecordSchema.extend({ name: z.string(), isDefault: z.boolean() }),
);

const privateWineSchema = defineStoredSchema<PrivateWine>()(
  syncedRecordSchema.extend(storedPrivateWineFieldsSchema.shape),
);

const bottleSchema = defineStoredSchema<CellarBottle>()(
  syncedRecordSchema.extend({
    collectionId: z.string(),
    wineId: z.string(),
    quantity: z.number(),
    ...storedVintageSchema.shape,
    sizeMl: z.number().nullable(),
    price: z.number().nullable(),
    location: z.string(),
    drinkFrom: z.number().nullable(),
    drinkBy: z.number().nullable(),
    purchaseDate: z.string().nullable(),
    note: z.string(),
    valuation: z.number().nullable().default(null),
    currency: z.string().nullable().default(null),
    drunkOn: z.array(z.string()).default([]),
    deletedQuantity: z.number().default(0),
  }),
);

const tastingSchema = defineStoredSchema<Tasting>()(
  syncedRecordSchema.extend({
    wineId: z.string(),
    rating: z.number(),
    ...storedTasteSchema.shape,
    ...storedVintageSchema.shape,
    notes: z.string(),
    tastedOn: z.string(),
    flavors: z.array(z.string()).default([]),
    dislikeReason: z.enum(['sweet', 'sour', 'drying', 'heavy', 'thin']).nullable().default(null),
  }),
);

const winePhotoSchema = defineStoredSchema<WinePhoto>()(
  syncedRecordSchema.extend({ wineId: z.string(), fileId: z.string() }),
);

/**
 * An array that one app version wrote whole, from validated items with the same fields. If parsing
 * leaves the first item unchanged, the others are current too and are not parsed.
 */
function createUniformArraySchema<Item>(itemSchema: z.ZodType<Item>) {
  const isCurrent = (items: unknown) =>
    Array.isArray(items) && isEqual(itemSchema.safeParse(items[0]).data, items[0]);
  return z.union([z.custom<Item[]>(isCurrent), z.array(itemSchema)]);
}

type TableFormat<Item> = StoredFormat<{ cursor?: PullCursor; records: Item[] }>;

function defineTableFormat<Item>(
  name: TableName,
  recordSchema: z.ZodType<Item>,
): TableFormat<Item> {
  return {
    name,
    schema: z.object({
      cursor: cursorSchema.optional(),
      records: createUniformArraySchema(recordSchema),
    }),
  };
}

export const TABLE_FORMATS: { [Name in TableName]: TableFormat<RecordByTable[Name]> } = {
  cellarCollections: defineTableFormat('cellarCollections', collectionSchema),
  privateWines: defineTableFormat('privateWines', privateWineSchema),
  winePhotos: defineTableFormat('winePhotos', winePhotoSchema),
  cellarBottles: defineTableFormat('cellarBottles', bottleSchema),
  tastings: defineTableFormat('tastings', tastingSchema),
};

const yearsByNameSchema = z.array(z.tuple([z.number(), z.number()])).optional();

const cachedWineSchema = storedWineSummarySchema.extend({
  yearsByName: yearsByNameSchema,
  /** Whether the complete wine is stored too. */
  hasDetails: z.boolean(),
  /** The device time of the last download. */
  fetchedAt: z.number().default(0),
});
export type CachedWine = z.infer<typeof cachedWineSchema>;

export const cachedWinesFormat = {
  name: 'cellarWines',
  schema: createUniformArraySchema(cachedWineSchema),
};

export const wineDetailsFormat = { name: 'cellarWineDetails', schema: z.array(storedWineSchema) };

export const privateStylesFormat = {
  name: 'cellarPrivateStyles',
  schema: z.object({
    /** Another version can have other style rules. */
    appVersion: z.string(),
    styles: z.array(
      z.object({
        wineId: z.string(),
        updatedAt: z.number(),
        styleId: z.string(),
        yearsByName: yearsByNameSchema,
      }),
    ),
  }),
};
