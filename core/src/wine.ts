import { z } from 'zod';
import { idSchema } from './primitives';
import { ratingsSchema } from './ratings';
import { tasteSchema } from './taste';
import { containsPhrase } from './text';
import { tierSchema } from './tiers';
import { vintageSchema } from './vintage';

export const WINE_TYPES = ['red', 'white', 'rose', 'sparkling', 'dessert', 'fortified'] as const;
export const wineTypeSchema = z.enum(WINE_TYPES);
export type WineType = z.infer<typeof wineTypeSchema>;

export const WINE_TYPE_LABELS: Record<WineType, string> = {
  red: 'Red',
  white: 'White',
  rose: 'Rosé',
  sparkling: 'Sparkling',
  dessert: 'Dessert',
  fortified: 'Fortified',
};

/** The fields that a row or card needs. Catalog wines and private wines both have them. */
export const wineSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  wineryName: z.string(),
  type: wineTypeSchema,
  /** Empty when unknown. */
  country: z.string(),
  /** Empty when unknown. */
  region: z.string(),
  grapes: z.array(z.string()),
  /** Set at catalog import, otherwise null. Read it through `getWineStyle`. */
  styleId: z.string().nullable().default(null),
  abv: z.number().nullable().default(null),
  /** Null if only the price of the style is known. Read it through `getWinePrice`. */
  typicalPriceUsd: z.number().nullable().default(null),
  isPriceEstimated: z.boolean().default(true),
  imageUrl: z.string().nullable(),
  ratingAvg: ratingsSchema.shape.ratingAvg,
  ratingCount: ratingsSchema.shape.ratingCount,
  ...vintageSchema.shape,
  ...tasteSchema.shape,
});
export type WineSummary = z.infer<typeof wineSummarySchema>;

const catalogSourceSchema = z.enum(['starter', 'csv', 'xwines', 'bc', 'lwin']);
export type CatalogSource = z.infer<typeof catalogSourceSchema>;

const pairingSchema = z.object({ tier: tierSchema, text: z.string() });
export type Pairing = z.infer<typeof pairingSchema>;

/** A `wines/{id}` document. */
export const wineSchema = wineSummarySchema.extend({
  wineryId: idSchema,
  /** The first of `barcodes`. */
  barcode: z.string().nullable(),
  /** 14-digit GTINs. */
  barcodes: z.array(z.string()),
  isTasteEstimated: z.boolean(),
  tastingNotes: z.string(),
  areNotesEstimated: z.boolean(),
  pairings: z.array(pairingSchema),
  ratingByTier: ratingsSchema.shape.ratingByTier,
  /** The tier collection that this wine fills when too few wines have reviews. */
  curatedTier: tierSchema.nullable(),
  sources: z.array(catalogSourceSchema),
});
export type Wine = z.infer<typeof wineSchema>;

/** A `wineries/{id}` document. */
export const winerySchema = z.object({
  id: idSchema,
  name: z.string(),
  country: z.string(),
  region: z.string(),
  description: z.string(),
});
export type Winery = z.infer<typeof winerySchema>;

/** Joins winery and name, unless the name already contains the winery. */
export function formatWineTitle(wine: Pick<WineSummary, 'name' | 'wineryName'>): string {
  const hasWinery = containsPhrase(wine.name, wine.wineryName);
  return hasWinery ? wine.name : `${wine.wineryName} ${wine.name}`.trim();
}

export const PRIVATE_WINE_ID_PREFIX = 'private-';

/** A private wine is stored in `privateWines`, and is visible only to the member who added it. */
export function isPrivateWineId(wineId: string): boolean {
  return wineId.startsWith(PRIVATE_WINE_ID_PREFIX);
}
