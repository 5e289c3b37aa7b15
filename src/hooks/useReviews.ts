import type {
  OwnReviewState,
  PublicReview,
  Review,
  ReviewCursor,
  ReviewInput,
} from '@corklight/core/reviews';
import type { Tier } from '@corklight/core/tiers';
import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import {
  deleteReview,
  editReview,
  fetchOwnReview,
  fetchReviewPage,
  postReview,
} from '../api/reviews';
import { getDevice } from '../device/deviceRegistry';
import { useMember } from '../stores/account';
import { confirmAction } from '../stores/dialog';
import { invalidateQueries, queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast, showToast } from '../stores/toast';
import { claimTokens } from '../stores/tokens';
import { invalidateRatings } from './useCatalog';
import { usePagedQuery } from './usePagedQuery';

export function invalidateReviews(): void {
  void invalidateQueries('reviews');
  invalidateRatings();
}

function getOwnReviewOptions(userId: string | undefined, wineId: string) {
  return queryOptions({
    queryKey: createQueryKey('reviews', userId, wineId, 'own'),
    queryFn: userId ? () => fetchOwnReview(wineId) : skipToken,
  });
}

export function useOwnReview(userId: string, wineId: string) {
  return useQuery(getOwnReviewOptions(userId, wineId));
}

/** A wine's reviews by authors of `tier`, or of all tiers. The member's own comes first, even if hidden. */
export function useWineReviews(
  wineId: string,
  tier: Tier | null,
  { enabled }: { enabled: boolean },
) {
  const member = useMember();
  const ownQuery = useQuery({ ...getOwnReviewOptions(member?.id, wineId), enabled });
  const query = usePagedQuery<PublicReview, ReviewCursor>(
    createQueryKey('reviews', member?.id, wineId, tier),
    cursor => fetchReviewPage(wineId, tier, cursor),
    { enabled },
  );
  const ownReview = ownQuery.data?.review;
  const pinnedReviews: PublicReview[] =
    member && ownReview && (tier === null || tier === ownReview.authorTier)
      ? [{ ...ownReview, authorName: member.displayName, isOwn: true }]
      : [];
  const listedReviews = query.data?.filter(review => !review.isOwn || ownReview !== null);
  return { ...query, data: listedReviews && uniqBy([...pinnedReviews, ...listedReviews], 'id') };
}

function applyReviewChange(
  userId: string,
  { id, wineId }: Pick<Review, 'id' | 'wineId'>,
  review: Review | null,
): void {
  const state: OwnReviewState = { review, canEarnTokens: false };
  queryClient.setQueryData(getOwnReviewOptions(userId, wineId).queryKey, state);
  invalidateReviews();
  void invalidateQueries('ownReviews');
  void claimTokens(userId, { kind: 'review', refId: id });
}

/** Edits the review `reviewId`, or posts a new one if it is undefined. */
export function useSaveReview(userId: string, wineId: string, reviewId: string | undefined) {
  return useMutation({
    mutationFn: (input: ReviewInput) =>
      reviewId ? editReview(reviewId, input) : postReview(wineId, input),
    onSuccess: ({ review }) => {
      getDevice().playHaptic('success');
      showToast(reviewId ? 'Review updated' : 'Review posted');
      applyReviewChange(userId, review, review);
    },
    // Another device can have posted or deleted the review.
    onError: () => {
      void queryClient.invalidateQueries(getOwnReviewOptions(userId, wineId));
    },
  });
}

export function useDeleteReview(onDeleted: () => void) {
  const member = useMember();
  const { mutate, isPending } = useMutation({
    mutationFn: (review: Pick<Review, 'id' | 'wineId'>) => deleteReview(review.id),
    onSuccess: (_result, review) => {
      showToast('Review deleted');
      if (member) {
        applyReviewChange(member.id, review, null);
      }
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(review: Pick<Review, 'id' | 'wineId'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your review?',
      message:
        'Any tokens it earned are taken back, and a new review of this wine won’t earn more.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(review, { onSuccess: onDeleted });
    }
  }
  return { confirmDeletion, isPending };
}
