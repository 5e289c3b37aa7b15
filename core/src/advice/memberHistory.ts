import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { sortTastings } from '../cellar/journalEntries';
import type { Tasting } from '../cellar/records';
import { DAY_MS } from '../primitives';
import type { OwnReview } from './contracts';
import { listOpinions, type IdentifiedWine, type Opinion } from './opinions';

export interface MemberHistory {
  tastings: readonly Pick<
    Tasting,
    'wineId' | 'rating' | 'dislikeReason' | 'tastedOn' | 'createdAt'
  >[];
  reviews: readonly OwnReview[];
  /** Newest first. */
  favorites: readonly IdentifiedWine[];
}

/** Merges tastings and reviews by time. A tasting whose wine `findWine` lacks is omitted. */
export function summarizeHistory(
  { tastings, reviews, favorites }: MemberHistory,
  findWine: (wineId: string) => IdentifiedWine | undefined,
): Opinion[] {
  const latestTastings = uniqBy(sortTastings(tastings), 'wineId');
  const tastingRatings = latestTastings.flatMap(
    ({ wineId, rating, dislikeReason, tastedOn, createdAt }) => {
      const wine = findWine(wineId);
      // An imported or backdated tasting counts from its own day.
      const ratedAt = Math.min(createdAt, Date.parse(tastedOn) + 2 * DAY_MS);
      return wine ? [{ wine, rating, dislikeReason, ratedAt }] : [];
    },
  );
  const reviewRatings = reviews.map(({ wine, stars, writtenAt }) => ({
    wine,
    rating: stars,
    ratedAt: writtenAt,
  }));
  return listOpinions(orderBy([...tastingRatings, ...reviewRatings], 'ratedAt', 'desc'), favorites);
}
