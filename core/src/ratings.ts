import { z } from 'zod';

const tierRatingSchema = z.object({ avg: z.number(), count: z.int() });

/** Averages are stored unrounded, and are 0 when the count is 0. */
export const ratingsSchema = z.object({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  ratingByTier: z.object({
    beginner: tierRatingSchema,
    intermediate: tierRatingSchema,
    expert: tierRatingSchema,
  }),
});
export type Ratings = z.infer<typeof ratingsSchema>;

export const EMPTY_RATINGS: Ratings = {
  ratingAvg: 0,
  ratingCount: 0,
  ratingByTier: {
    beginner: { avg: 0, count: 0 },
    intermediate: { avg: 0, count: 0 },
    expert: { avg: 0, count: 0 },
  },
};

const PRIOR_AVERAGE = 3;
const PRIOR_COUNT = 3;

/** Bayesian average: pulls an average with a low `count` toward 3 stars. */
export function calculateWeightedRating(average: number, count: number): number {
  return (average * count + PRIOR_AVERAGE * PRIOR_COUNT) / (count + PRIOR_COUNT);
}

type RatedRecord = { id: string; ratingAvg: number; ratingCount: number };

/** Tie-break comparator of every ranking: higher weighted rating first, then ascending id. */
export function compareByRating(first: RatedRecord, second: RatedRecord): number {
  return (
    calculateWeightedRating(second.ratingAvg, second.ratingCount) -
      calculateWeightedRating(first.ratingAvg, first.ratingCount) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}
