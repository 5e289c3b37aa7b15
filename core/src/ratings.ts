import { z } from 'zod';

const averageSchema = z.object({ avg: z.number(), count: z.int() });
export type Average = z.infer<typeof averageSchema>;

const tierRatingSchema = averageSchema.extend({
  /** The part of the average that comes from deleted accounts. Absent if there is none. */
  former: averageSchema.optional(),
});
export type TierRating = z.infer<typeof tierRatingSchema>;

/** Stars are integers, so rounding recovers the exact sum and no error accumulates. */
export function sumStars({ avg, count }: Average): number {
  return Math.round(avg * count);
}

export function createAverage(starSum: number, count: number): Average {
  return { avg: count > 0 ? starSum / count : 0, count };
}

export function excludeFormerMembers(rating: TierRating): Average {
  const { former, count } = rating;
  return former ? createAverage(sumStars(rating) - sumStars(former), count - former.count) : rating;
}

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
