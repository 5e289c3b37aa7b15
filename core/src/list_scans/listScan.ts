import { z } from 'zod';
import { defineContract } from '../callable';
import { idSchema, timestampSchema } from '../primitives';
import { base64PhotoSchema } from '../bottle_scans/bottleScan';
import { tasteSchema } from '../taste';
import { createTextSchema } from '../text';
import { vintageSchema } from '../vintage';
import { wineSummarySchema, wineTypeSchema } from '../wine';

export const MAX_LIST_PHOTOS = 4;
export const NO_WINE_LIST_MESSAGE = "Couldn't read a wine list — retake in better light.";

export const mealSchema = createTextSchema(0, 200);

const scoreSchema = z.int().min(0).max(100);

const entryStyleSchema = tasteSchema.extend({ type: wineTypeSchema, grapes: z.array(z.string()) });
export type EntryStyle = z.infer<typeof entryStyleSchema>;

const listEntrySchema = vintageSchema.extend({
  rawText: z.string(),
  name: z.string(),
  /** As printed. */
  price: z.string().nullable(),
  glassPrice: z.number().nullable(),
  bottlePrice: z.number().nullable(),
  wineId: idSchema.nullable(),
  /** A copy of the wine of `wineId`. */
  wine: wineSummarySchema.nullable(),
  /** Estimated from the entry's text. Null if the text gives no evidence. */
  estimatedStyle: entryStyleSchema.nullable(),
  /** The model's rating for the meal. */
  pairingFit: scoreSchema.nullable(),
  /** The score when the list was last saved. The app ranks by the current palate. */
  score: scoreSchema.nullable(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** A `listScans/{id}` document. `entries` are in reading order. */
export const listScanSchema = z.object({
  id: idSchema,
  userId: idSchema,
  meal: z.string().nullable(),
  status: z.enum(['uploading', 'parsing', 'done', 'failed']),
  entries: z.array(listEntrySchema),
  createdAt: timestampSchema,
});
export type ListScan = z.infer<typeof listScanSchema>;

export function getEntryStyle(entry: ListEntry): EntryStyle | null {
  return entry.wine ?? entry.estimatedStyle;
}

/** A chunk that `parseWineList` streams. */
export const listProgressSchema = z.object({ completedPageCount: z.int() });

const listScanResponseSchema = z.object({ listScan: listScanSchema });

export const parseWineListContract = defineContract(
  'parseWineList',
  z.object({
    images: z
      .array(base64PhotoSchema)
      .min(1, 'Add a photo of the list.')
      .max(MAX_LIST_PHOTOS, `A list can have at most ${MAX_LIST_PHOTOS} photos.`),
    meal: mealSchema.nullish(),
  }),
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

export const deleteListScanContract = defineContract(
  'deleteListScan',
  z.object({ listScanId: idSchema }),
  z.object({}),
);
