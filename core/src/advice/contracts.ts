import { z } from 'zod';
import { defineContract } from '../callable';
import { palateSchema } from '../palate';
import { idSchema } from '../primitives';
import { privateWineFieldsSchema } from '../privateWine';
import { createTextSchema } from '../text';
import { tierSchema } from '../tiers';
import { wineSummarySchema } from '../wine';
import { budgetUsdSchema } from './budget';
import { dislikeReasonSchema } from './dislikeReasons';
import { MAX_LEARNED_OPINIONS } from './memberModel';

export const MAX_DINNER_LENGTH = 200;

const winesSchema = z.array(wineSummarySchema);

/** A private wine is sent along, because it may still be in the outbox. */
const wineReferenceSchema = z.object({
  wineId: idSchema,
  privateWine: privateWineFieldsSchema
    .omit({ vintage: true, isNonVintage: true, isTasteEstimated: true })
    .extend({ styleId: idSchema })
    .nullish(),
});
export type WineReference = z.infer<typeof wineReferenceSchema>;

/** The device sends what it knows, so that advice covers guests and unsent tastings at no reads. */
const tasteRequestSchema = z.object({
  palate: palateSchema.nullable(),
  budgetUsd: budgetUsdSchema.default(null),
  opinions: z
    .array(
      wineReferenceSchema.extend({
        rating: z.number().min(1).max(5),
        hasStars: z.boolean(),
        dislikeReason: dislikeReasonSchema.nullable(),
      }),
    )
    .max(MAX_LEARNED_OPINIONS)
    .default([]),
});
export type TasteRequest = z.infer<typeof tasteRequestSchema>;

const loveRailSchema = z.object({ title: z.string(), wines: winesSchema });
export type LoveRail = z.infer<typeof loveRailSchema>;

const recommendationsSchema = z.object({
  /** Ordered by match score. Empty without a palate. */
  picks: winesSchema,
  loveRails: z.array(loveRailSchema).default([]),
  stretch: z.object({ wine: wineSummarySchema, reason: z.string() }).nullable().default(null),
});
export type Recommendations = z.infer<typeof recommendationsSchema>;

/** The recommendations omit every wine that a member tasted or reviewed. */
export const getDiscoverFeedContract = defineContract(
  'getDiscoverFeed',
  tasteRequestSchema,
  recommendationsSchema.extend({
    collections: z.array(z.object({ tier: tierSchema, wines: winesSchema })),
  }),
);
export type DiscoverFeed = z.infer<typeof getDiscoverFeedContract.response>;

/** `wines` is empty if `meal` names no known food. */
export const getDinnerWinesContract = defineContract(
  'getDinnerWines',
  tasteRequestSchema.extend({ meal: createTextSchema(1, MAX_DINNER_LENGTH) }),
  z.object({ wines: winesSchema }),
);

export const getSimilarWinesContract = defineContract(
  'getSimilarWines',
  wineReferenceSchema,
  z.object({ similar: winesSchema, cheaper: winesSchema }),
);

const ownReviewSchema = z.object({
  wine: wineSummarySchema,
  stars: z.int(),
  text: z.string(),
  writtenAt: z.number(),
});
export type OwnReview = z.infer<typeof ownReviewSchema>;

/** The caller's latest reviews, newest first. */
export const listOwnReviewsContract = defineContract(
  'listOwnReviews',
  z.object({}),
  z.object({ reviews: z.array(ownReviewSchema) }),
);

/** The caller's latest favorites, newest first. */
export const listRecentFavoritesContract = defineContract(
  'listRecentFavorites',
  z.object({}),
  z.object({ wines: winesSchema }),
);
