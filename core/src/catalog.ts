import { z } from 'zod';
import { priceRangeSchema } from './advice/price';
import { defineContract } from './callable';
import { idSchema } from './primitives';
import { EMPTY_RATINGS } from './ratings';
import { createTextSchema } from './text';
import { tierSchema } from './tiers';
import { winerySchema, wineSchema, wineSummarySchema, wineTypeSchema } from './wine';

export const CATALOG_PAGE_SIZE = 20;
export const MAX_SEARCH_LENGTH = 200;

const searchTextSchema = createTextSchema(0, MAX_SEARCH_LENGTH);
const cursorSchema = z.string().max(1000).nullish();

const searchFiltersSchema = z.object({
  type: wineTypeSchema.nullish(),
  country: z.string().max(100).nullish(),
  tierRating: z.object({ tier: tierSchema, minAverage: z.number().min(1).max(5) }).nullish(),
  wineryId: idSchema.nullish(),
  /** Includes the narrower styles. */
  styleId: z.string().max(100).nullish(),
  maxPriceUsd: z.number().positive().nullish(),
  /** Hides nothing. For a description with no price, wines within it come first. */
  budgetUsd: z.number().positive().nullish(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

/** How a search understood its text. */
const queryReadingSchema = z.object({
  /** What it took as a description, in words for the user: "Sweet", "Up to $15". */
  traits: z.array(z.string()),
  /** The dishes that the wines go with. */
  meal: z.string().nullable(),
  /** The text as the first result spells it, if that differs. */
  correctedText: z.string().nullable(),
  ignoredWords: z.array(z.string()),
  priceRange: priceRangeSchema.nullish(),
  isBudgetFirst: z.boolean(),
  /** The styles of the first results, if the text has traits. */
  styleIds: z.array(z.string()).nullable(),
});
export type QueryReading = z.infer<typeof queryReadingSchema>;

/** An empty `text` lists every wine that passes the filters, best rated first. A `tierRating` filter sorts by that tier's average. */
export const searchCatalogContract = defineContract(
  'searchCatalog',
  z.object({ text: searchTextSchema, filters: searchFiltersSchema, cursor: cursorSchema }),
  z.object({
    wines: z.array(
      wineSummarySchema.extend({
        ratingByTier: wineSchema.shape.ratingByTier.default(EMPTY_RATINGS.ratingByTier),
      }),
    ),
    reading: queryReadingSchema.optional(),
    totalCount: z.int(),
    nextCursor: z.string().nullable(),
  }),
);

export const MAX_WINES_PER_REQUEST = 300;

/** Ids with no wine are omitted. */
export const getWinesContract = defineContract(
  'getWines',
  z.object({ wineIds: z.array(idSchema).min(1).max(MAX_WINES_PER_REQUEST) }),
  z.object({ wines: z.array(wineSchema) }),
);

const winerySummarySchema = winerySchema.omit({ description: true }).extend({ wineCount: z.int() });
export type WinerySummary = z.infer<typeof winerySummarySchema>;

/** An empty `text` lists every winery, most wines first. */
export const searchWineriesContract = defineContract(
  'searchWineries',
  z.object({ text: searchTextSchema, cursor: cursorSchema }),
  z.object({
    wineries: z.array(winerySummarySchema),
    totalCount: z.int(),
    nextCursor: z.string().nullable(),
  }),
);

/** Countries are ordered by wine count, descending. */
export const listCountriesContract = defineContract(
  'listCountries',
  z.object({}),
  z.object({ countries: z.array(z.string()) }),
);
