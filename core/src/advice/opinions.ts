import type { WineSummary } from '../wine';
import type { AdviceWine } from './adviceWine';
import { MAX_DISLIKED_RATING, type DislikeReason } from './dislikeReasons';

export const NEUTRAL_RATING = 3;
export const MIN_LIKED_RATING = 4;
/** The rating that stands for a favorite without stars. */
const FAVORITE_RATING = 4.7;

export type IdentifiedWine = AdviceWine & Pick<WineSummary, 'id' | 'wineryName'>;

/** The stars of one tasting or review. */
export interface MemberRating {
  wine: IdentifiedWine;
  rating: number;
  dislikeReason?: DislikeReason | null;
}

/** What a member now thinks of one wine. */
export interface Opinion {
  wine: IdentifiedWine;
  rating: number;
  /** False for a favorite that was never rated. */
  hasStars: boolean;
  dislikeReason: DislikeReason | null;
}

/**
 * Returns one opinion for each wine, from its latest rating. The inputs and the result are ordered
 * newest first, with the unrated favorites at the start.
 */
export function listOpinions(
  ratings: readonly MemberRating[],
  favorites: readonly IdentifiedWine[] = [],
): Opinion[] {
  const opinionsByWineId = new Map<string, Opinion>();
  for (const { wine, rating, dislikeReason = null } of ratings) {
    if (!opinionsByWineId.has(wine.id)) {
      opinionsByWineId.set(wine.id, {
        wine,
        rating,
        hasStars: true,
        dislikeReason: rating <= MAX_DISLIKED_RATING ? dislikeReason : null,
      });
    }
  }
  const favoriteOpinions = favorites
    .filter(wine => !opinionsByWineId.has(wine.id))
    .map(wine => ({ wine, rating: FAVORITE_RATING, hasStars: false, dislikeReason: null }));
  return [...favoriteOpinions, ...opinionsByWineId.values()];
}
