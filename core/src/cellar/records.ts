import { z } from 'zod';
import { dislikeReasonSchema } from '../advice/dislikeReasons';
import { calendarDateSchema, idSchema } from '../primitives';
import { tasteSchema } from '../taste';
import { createTextSchema } from '../text';
import { vintageSchema } from '../vintage';
import { currencySchema } from './currency';
import { syncedRecordSchema } from './syncedRecord';

export const DEFAULT_COLLECTION_NAME = 'My cellar';
export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_QUANTITY = 999;
const MAX_SIZE_ML = 30_000;
const MAX_PRICE = 100_000_000;
export const MAX_LOCATION_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DRUNK_DATES = 200;
export const MAX_FLAVOR_COUNT = 12;
const MAX_FLAVOR_LENGTH = 40;

export function getDefaultCollectionId(userId: string): string {
  return `default-${userId}`;
}

export const collectionFieldsSchema = z.object({
  name: createTextSchema(1, MAX_COLLECTION_NAME_LENGTH),
  isDefault: z.boolean(),
});
export type CollectionFields = z.infer<typeof collectionFieldsSchema>;

/** A `cellarCollections/{id}` document. */
export const cellarCollectionSchema = syncedRecordSchema.extend(collectionFieldsSchema.shape);
export type CellarCollection = z.infer<typeof cellarCollectionSchema>;

const drinkYearSchema = z.int().min(1800).max(2200);
const amountSchema = z.number().min(0).max(MAX_PRICE);

export const bottleFieldsSchema = z.object({
  collectionId: idSchema,
  wineId: idSchema,
  /** 0 only in the tombstone of a bottle that was drunk or moved. */
  quantity: z.int().min(0).max(MAX_QUANTITY),
  ...vintageSchema.shape,
  sizeMl: z.int().min(1).max(MAX_SIZE_ML).nullable(),
  /** What was paid for one bottle, and what one is worth now. */
  price: amountSchema.nullable(),
  valuation: amountSchema.nullable().default(null),
  /** The currency of both amounts. Null when unknown. */
  currency: currencySchema.nullable().default(null),
  /** Empty when unknown. */
  location: createTextSchema(0, MAX_LOCATION_LENGTH),
  /** The first and last year of the drink window. */
  drinkFrom: drinkYearSchema.nullable(),
  drinkBy: drinkYearSchema.nullable(),
  purchaseDate: calendarDateSchema.nullable(),
  note: createTextSchema(0, MAX_NOTE_LENGTH),
  /** One date for each of the latest bottles drunk from this entry, oldest first. */
  drunkOn: z.array(calendarDateSchema).max(MAX_DRUNK_DATES).default([]),
});
export type BottleFields = z.infer<typeof bottleFieldsSchema>;

/** A `cellarBottles/{id}` document. */
export const cellarBottleSchema = syncedRecordSchema.extend({
  ...bottleFieldsSchema.shape,
  /** Deleted bottles that `quantity` no longer includes. An undo restores at most this many. */
  deletedQuantity: z.int().min(0).default(0),
});
export type CellarBottle = z.infer<typeof cellarBottleSchema>;

export const tastingFieldsSchema = z.object({
  wineId: idSchema,
  rating: z.int().min(1, 'Tap a star to rate this wine.').max(5),
  ...tasteSchema.shape,
  ...vintageSchema.shape,
  notes: createTextSchema(0, MAX_NOTE_LENGTH),
  tastedOn: calendarDateSchema,
  flavors: z.array(createTextSchema(1, MAX_FLAVOR_LENGTH)).max(MAX_FLAVOR_COUNT).default([]),
  /** Why the rating is low. */
  dislikeReason: dislikeReasonSchema.nullable().default(null),
});
export type TastingFields = z.infer<typeof tastingFieldsSchema>;

/** A `tastings/{id}` document. `createdAt` orders the palate drift. */
export const tastingSchema = syncedRecordSchema.extend(tastingFieldsSchema.shape);
export type Tasting = z.infer<typeof tastingSchema>;
