import type { Ratings } from '@corklight/core/ratings';
import type { Review } from '@corklight/core/reviews';

export type Vote = Pick<Review, 'authorTier' | 'stars'>;

function adjustAverage(avg: number, count: number, stars: number, countDelta: number) {
  // Stars are integers, so rounding recovers the exact sum and no error accumulates.
  const starSum = Math.round(avg * count) + stars * countDelta;
  const newCount = count + countDelta;
  return { avg: newCount > 0 ? starSum / newCount : 0, count: newCount };
}

/** Adds `vote` to `ratings` if `countDelta` is 1, and removes it if `countDelta` is -1. */
export function adjustRatings(ratings: Ratings, vote: Vote, countDelta: 1 | -1): Ratings {
  const { avg, count } = ratings.ratingByTier[vote.authorTier];
  const overall = adjustAverage(ratings.ratingAvg, ratings.ratingCount, vote.stars, countDelta);
  return {
    ratingAvg: overall.avg,
    ratingCount: overall.count,
    ratingByTier: {
      ...ratings.ratingByTier,
      [vote.authorTier]: adjustAverage(avg, count, vote.stars, countDelta),
    },
  };
}
