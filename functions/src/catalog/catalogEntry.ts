import { wineSchema, wineSummarySchema } from '@corklight/core/wine';
import { z } from 'zod';

/** The part of a wine that the in-memory index holds. A new field needs a default for stored entries. */
export const catalogEntrySchema = wineSummarySchema.extend({
  ...wineSchema.pick({ wineryId: true, barcodes: true, ratingByTier: true, curatedTier: true })
    .shape,
  sources: wineSchema.shape.sources.default([]),
  /** True for the wine that its winery's name alone means. */
  isFlagship: z.boolean().nullish(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const RATING_FIELDS = { ratingAvg: true, ratingCount: true, ratingByTier: true } as const;
export const unratedEntrySchema = catalogEntrySchema.omit(RATING_FIELDS);
export type UnratedEntry = z.infer<typeof unratedEntrySchema>;

/** A wine that the operator retired or merged. Members' records may still refer to it. */
export interface WithdrawnWine<Entry = UnratedEntry> {
  entry: Entry;
  /** Null for a retired wine. */
  mergedIntoId: string | null;
}

export interface CatalogContents<Entry = UnratedEntry> {
  entries: Entry[];
  withdrawnWines: WithdrawnWine<Entry>[];
}
