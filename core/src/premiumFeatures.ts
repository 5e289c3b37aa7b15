import { z } from 'zod';
import { defineContract } from './callable';
import { TASTE_AXES, tasteSchema } from './taste';
import { wineSummarySchema } from './wine';

const preferenceSchema = z.object({
  name: z.string(),
  averageRating: z.number(),
  tastingCount: z.int(),
});
export type Preference = z.infer<typeof preferenceSchema>;

export const getPalateReportContract = defineContract(
  'getPalateReport',
  z.object({}),
  z.object({
    /** The quiz result, then the palate at even steps through the liked tastings, up to now. */
    history: z.array(tasteSchema),
    /** The number of tastings that have moved the palate since the quiz. */
    likedCount: z.int(),
    grapes: z.array(preferenceSchema),
    regions: z.array(preferenceSchema),
    styles: z.array(preferenceSchema),
  }),
);
export type PalateReport = z.infer<typeof getPalateReportContract.response>;

const flightRequestSchema = z.object({ axis: z.enum(TASTE_AXES) });

export const tastingFlightSchema = z.object({
  direction: z.enum(['higher', 'lower']),
  /** Three wines in tasting order, or none if the catalog has no such series for the member. */
  steps: z.array(
    z.object({
      wine: wineSummarySchema,
      guidance: z.string(),
      isTasted: z.boolean().default(false),
    }),
  ),
});
export type TastingFlight = z.infer<typeof tastingFlightSchema>;

/** Returns the saved flight of `axis`, or saves a new one. A member's first flight is free. */
export const getTastingFlightContract = defineContract(
  'getTastingFlight',
  flightRequestSchema,
  tastingFlightSchema,
);

/** Replaces the saved flight of `axis` with one of other wines. */
export const replaceTastingFlightContract = defineContract(
  'replaceTastingFlight',
  flightRequestSchema,
  tastingFlightSchema,
);
