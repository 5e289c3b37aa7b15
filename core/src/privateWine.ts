import { z } from 'zod';
import { syncedRecordSchema } from './cellar/syncedRecord';
import { writePairings, writeTastingNotes } from './knowledge/describeWine';
import { EMPTY_RATINGS } from './ratings';
import { tasteSchema } from './taste';
import { createTextSchema } from './text';
import { vintageSchema } from './vintage';
import { wineTypeSchema, type Wine, type WineSummary } from './wine';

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
  return {
    ...wine,
    styleId: null,
    typicalPriceUsd: null,
    isPriceEstimated: true,
    imageUrl: null,
    ratingAvg: 0,
    ratingCount: 0,
  };
}

/** Gives a private wine the shape of a catalog wine, with notes and pairings for its style. */
export function expandPrivateWine(wine: PrivateWineFields & { id: string }): Wine {
  return {
    ...summarizePrivateWine(wine),
    ...EMPTY_RATINGS,
    // A private wine has no winery document.
    wineryId: wine.id,
    abv: wine.abv,
    barcode: null,
    barcodes: [],
    isTasteEstimated: wine.isTasteEstimated,
    tastingNotes: writeTastingNotes(wine),
    areNotesEstimated: true,
    pairings: writePairings(wine),
    curatedTier: null,
    sources: [],
  };
}
