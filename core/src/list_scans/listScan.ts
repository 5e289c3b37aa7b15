import { z } from 'zod';
import { defineContract } from '../callable';
import { idSchema, timestampSchema } from '../primitives';
import { base64PhotoSchema } from '../bottle_scans/bottleScan';
import { tasteSchema } from '../taste';
import { createTextSchema } from '../text';
import { vintageSchema } from '../vintage';
import { wineSummarySchema, wineTypeSchema } from '../wine';
import { listPriceSchema, type ListPrice, type ServingKind } from './listPrice';

export const MAX_LIST_PHOTOS = 4;
export const NO_WINE_LIST_MESSAGE = "Couldn't read a wine list — retake in better light.";
export const RETAKE_HINT = 'Move closer, and photograph one page at a time.';

export const mealSchema = createTextSchema(0, 200);
export const listNameSchema = createTextSchema(0, 60);

const scoreSchema = z.int().min(0).max(100);

const entryStyleSchema = tasteSchema.extend({
  type: wineTypeSchema,
  grapes: z.array(z.string()),
  /** Null in lists of release 1.0.0, whose styles are resolved from the entry's name. */
  styleId: z.string().nullable().default(null),
});
export type EntryStyle = z.infer<typeof entryStyleSchema>;

const storedEntrySchema = vintageSchema.extend({
  rawText: z.string(),
  name: z.string(),
  /** The index of the photo that it was read from. */
  pageIndex: z.int().default(0),
  /** The list's own tasting note. */
  description: z.string().nullable().default(null),
  /** The words of the note or heading that shaped `estimatedStyle`, such as "sweet". */
  tasteWords: z.array(z.string()).default([]),
  /** As printed. */
  price: z.string().nullable(),
  prices: z.array(listPriceSchema).optional(),
  /** Release 1.0.0 stored these two instead of `prices`. */
  glassPrice: z.number().nullish(),
  bottlePrice: z.number().nullish(),
  wineId: idSchema.nullable(),
  /** A copy of the wine of `wineId`. */
  wine: wineSummarySchema.nullable(),
  /** Estimated from the entry's text. Null if the text gives no evidence. */
  estimatedStyle: entryStyleSchema.nullable(),
  /** The fit with the meal, from the model or else from the wine knowledge. */
  pairingFit: scoreSchema.nullable(),
  /** The score when the list was last saved. The app ranks by the current palate. */
  score: scoreSchema.nullable(),
});

function toPrices(serving: ServingKind, amount?: number | null): ListPrice[] {
  return amount ? [{ amount, serving, volumeMl: null, volumeText: null }] : [];
}

const listEntrySchema = storedEntrySchema.transform(({ glassPrice, bottlePrice, ...entry }) => ({
  ...entry,
  prices: entry.prices ?? [...toPrices('glass', glassPrice), ...toPrices('bottle', bottlePrice)],
}));
export type ListEntry = z.infer<typeof listEntrySchema>;

/**
 * `partlyRead` has entries, but much of its text is illegible. `noWines` is legible and lists
 * something else, such as food.
 */
const pageStatusSchema = z.enum(['read', 'partlyRead', 'unreadable', 'noWines']);
export type PageStatus = z.infer<typeof pageStatusSchema>;

/** A `listScans/{id}` document. `entries` are in reading order. */
export const listScanSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Null until the member names the list. */
  name: z.string().nullable().default(null),
  meal: z.string().nullable(),
  status: z.enum(['uploading', 'parsing', 'done', 'failed']),
  /** One for each photo, in order. */
  pageStatuses: z.array(pageStatusSchema).default([]),
  /** The sign or code that the list prints, such as `$` or `CHF`. */
  currency: z.string().nullable().default(null),
  entries: z.array(listEntrySchema),
  createdAt: timestampSchema,
});
export type ListScan = z.infer<typeof listScanSchema>;

/** A chunk that `parseWineList` streams. */
export const listProgressSchema = z.object({ completedPageCount: z.int() });

const listPageSchema = z.object({ listScanId: idSchema, pageIndex: z.int().min(0) });
export type ListPage = z.infer<typeof listPageSchema>;

const listScanResponseSchema = z.object({ listScan: listScanSchema });

export const parseWineListContract = defineContract(
  'parseWineList',
  z
    .object({
      images: z
        .array(base64PhotoSchema)
        .min(1, 'Add a photo of the list.')
        .max(MAX_LIST_PHOTOS, `A list can have at most ${MAX_LIST_PHOTOS} photos.`),
      meal: mealSchema.nullish(),
      /** Reads the one image as a new photo of this page. The list keeps its meal. */
      retake: listPageSchema.nullish(),
    })
    .refine(({ images, retake }) => !retake || images.length === 1, 'Retake one page at a time.'),
  listScanResponseSchema,
);

/** An empty `meal` ranks by palate alone. */
export const setListMealContract = defineContract(
  'setListMeal',
  z.object({ listScanId: idSchema, meal: mealSchema }),
  listScanResponseSchema,
);

/** A null `wineId` marks the entry as unmatched. */
export const correctListEntryContract = defineContract(
  'correctListEntry',
  z.object({ listScanId: idSchema, entryIndex: z.int().min(0), wineId: idSchema.nullable() }),
  listScanResponseSchema,
);

/** An empty `name` restores the default title. */
export const renameListScanContract = defineContract(
  'renameListScan',
  z.object({ listScanId: idSchema, name: listNameSchema }),
  listScanResponseSchema,
);

export const deleteListScanContract = defineContract(
  'deleteListScan',
  z.object({ listScanId: idSchema }),
  z.object({}),
);
