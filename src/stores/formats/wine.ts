import type { Wine, WineSummary } from '@corklight/core/wine';
import { z } from 'zod';
import { defineStoredSchema } from './storedFormat';

export const storedTierSchema = z.enum(['beginner', 'intermediate', 'expert']);

const averageSchema = z.object({ avg: z.number(), count: z.number() });

export const storedWineTypeSchema = z.enum([
  'red',
  'white',
  'rose',
  'sparkling',
  'dessert',
  'fortified',
]);

export const storedTasteSchema = z.object({
  sweetness: z.number(),
  acidity: z.number(),
  tannin: z.number(),
  body: z.number(),
});

export const storedVintageSchema = z.object({
  vintage: z.number().nullable(),
  isNonVintage: z.boolean(),
});

export const storedWineSummarySchema = defineStoredSchema<WineSummary>()(
  z.object({
    id: z.string(),
    name: z.string(),
    wineryName: z.string(),
    type: storedWineTypeSchema,
    country: z.string(),
    region: z.string(),
    grapes: z.array(z.string()),
    styleId: z.string().nullable().default(null),
    abv: z.number().nullable().default(null),
    typicalPriceUsd: z.number().nullable().default(null),
    isPriceEstimated: z.boolean().default(true),
    imageUrl: z.string().nullable(),
    ratingAvg: z.number(),
    ratingCount: z.number(),
    ...storedVintageSchema.shape,
    ...storedTasteSchema.shape,
  }),
);

export const storedWineSchema = defineStoredSchema<Wine>()(
  storedWineSummarySchema.extend({
    wineryId: z.string(),
    barcode: z.string().nullable(),
    barcodes: z.array(z.string()),
    isTasteEstimated: z.boolean(),
    tastingNotes: z.string(),
    areNotesEstimated: z.boolean(),
    pairings: z.array(z.object({ tier: storedTierSchema, text: z.string() })),
    ratingByTier: z.record(
      storedTierSchema,
      averageSchema.extend({ former: averageSchema.optional() }),
    ),
    curatedTier: storedTierSchema.nullable(),
    sources: z.array(z.enum(['starter', 'csv', 'xwines', 'bc', 'lwin'])),
  }),
);

export const storedPrivateWineFieldsSchema = z.object({
  name: z.string(),
  wineryName: z.string(),
  type: storedWineTypeSchema,
  country: z.string(),
  region: z.string(),
  grapes: z.array(z.string()),
  abv: z.number().nullable(),
  ...storedVintageSchema.shape,
  ...storedTasteSchema.shape,
  isTasteEstimated: z.boolean(),
});
