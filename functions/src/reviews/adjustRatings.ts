import { createAverage, sumStars, type Average, type Ratings } from '@corklight/core/ratings';
import type { Review } from '@corklight/core/reviews';

export type Vote = Pick<Review, 'authorTier' | 'stars'> & { isFormerMember?: boolean };

/** Adds `vote` to `ratings` if `countDelta` is 1, and removes it if `countDelta` is -1. */
export function adjustRatings(ratings: Ratings, vote: Vote, countDelta: 1 | -1): Ratings {
  function adjustAverage(average: Average = createAverage(0, 0)): Average {
    return createAverage(sumStars(average) + vote.stars * countDelta, average.count + countDelta);
  }

  const overall = adjustAverage({ avg: ratings.ratingAvg, count: ratings.ratingCount });
  const tierRating = ratings.ratingByTier[vote.authorTier];
  const former = vote.isFormerMember ? adjustAverage(tierRating.former) : tierRating.former;
  return {
    ratingAvg: overall.avg,
    ratingCount: overall.count,
    ratingByTier: {
      ...ratings.ratingByTier,
      [vote.authorTier]: { ...adjustAverage(tierRating), ...(former?.count ? { former } : {}) },
    },
  };
}
