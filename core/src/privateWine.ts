import { z } from 'zod';
import { syncedRecordSchema } from './cellar/syncedRecord';
import { tasteSchema } from './taste';
import { createTextSchema } from './text';
import { vintageSchema } from './vintage';
import { wineTypeSchema, type WineSummary } from './wine';

export const MAX_WINE_NAME_LENGTH = 200;
export const MAX_GRAPE_COUNT = 20;

const optionalNameSchema = createTextSchema(0, MAX_WINE_NAME_LENGTH);

export const privateWineFieldsSchema = z.object({
  name: createTextSchema(1, MAX_WINE_NAME_LENGTH),
  wineryName: optionalNameSchema,
  type: wineTypeSchema,
  country: optionalNameSchema,
  region: optionalNameSchema,
  grapes: z.array(z.string()).max(MAX_GRAPE_COUNT),
  abv: z.number().min(0).max(100).nullable(),
  ...vintageSchema.shape,
  ...tasteSchema.shape,
  /** False once the member has adjusted the taste. */
  isTasteEstimated: z.boolean(),
});
export type PrivateWineFields = z.infer<typeof privateWineFieldsSchema>;

/** A `privateWines/{id}` document. Its id starts with PRIVATE_WINE_ID_PREFIX. */
export const privateWineSchema = syncedRecordSchema.extend(privateWineFieldsSchema.shape);
export type PrivateWine = z.infer<typeof privateWineSchema>;

export function summarizePrivateWine(wine: PrivateWineFields & { id: string }): WineSummary {
  return { ...wine, imageUrl: null, ratingAvg: 0, ratingCount: 0 };
}
