import { wineSchema, wineSummarySchema } from '@corklight/core/wine';
import type { z } from 'zod';

/** The part of a wine that the in-memory index holds. */
export const catalogEntrySchema = wineSummarySchema.extend(
  wineSchema.pick({ wineryId: true, barcodes: true, ratingByTier: true, curatedTier: true }).shape,
);
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
