import type {
  OwnReviewState,
  PublicReview,
  Review,
  ReviewCursor,
  ReviewInput,
  ReviewOrder,
  ReviewPage,
} from '@corklight/core/reviews';
import type { Tier } from '@corklight/core/tiers';
import type { Wine } from '@corklight/core/wine';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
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
import { clearQueryVersion } from '../stores/versionedQueries';
import { invalidateRatings } from './useCatalog';
import { usePagedQuery } from './usePagedQuery';

export function invalidateReviews(): void {
  void invalidateQueries('reviews');
  invalidateRatings();
}

function getOwnReviewOptions(userId: string, wineId: string) {
  return queryOptions({
    queryKey: createQueryKey('reviews', userId, wineId, 'own'),
    queryFn: () => fetchOwnReview(wineId),
  });
}

export function useOwnReview(userId: string, wineId: string) {
  return useQuery(getOwnReviewOptions(userId, wineId));
}

export interface ReviewSelection {
  /** Null selects every tier. */
  tier: Tier | null;
  order: ReviewOrder;
}

/** The first page also refreshes the cached wine's averages, so that they agree with the list. */
export function useWineReviews(
  wineId: string,
  { tier, order }: ReviewSelection,
  { enabled }: { enabled: boolean },
) {
  async function fetchPage(cursor: ReviewCursor | null): Promise<ReviewPage> {
    const page = await fetchReviewPage({ wineId, tier, order, cursor });
    if (page.ratings) {
      queryClient.setQueryData<Wine | null>(
        createQueryKey('wine', wineId),
        wine => wine && { ...wine, ...page.ratings },
      );
    }
    return page;
  }
  const queryKey = createQueryKey('reviews', useMember()?.id, wineId, tier, order);
  return usePagedQuery<PublicReview, ReviewCursor, ReviewPage>(queryKey, fetchPage, { enabled });
}

function applyReviewChange(
  userId: string,
  { id, wineId }: Pick<Review, 'id' | 'wineId'>,
  review: Review | null,
): void {
  const state: OwnReviewState = { review, canEarnTokens: false };
  queryClient.setQueryData(getOwnReviewOptions(userId, wineId).queryKey, state);
  invalidateReviews();
  // A favorite's row shows the wine's average, which no list version covers.
  clearQueryVersion('recentFavorites');
  void invalidateQueries('ownReviews', 'recentFavorites');
  void claimTokens(userId, { kind: 'review', refId: id });
}

/** Edits the review `reviewId`, or posts a new one if it is undefined. */
export function useSaveReview(userId: string, wineId: string, reviewId: string | undefined) {
  return useMutation({
    mutationFn: (input: ReviewInput) =>
      reviewId ? editReview(reviewId, input) : postReview(wineId, input),
    onSuccess: ({ review }) => {
      getDevice().playHaptic('success');
      if (review.isAwaitingApproval) {
        showToast('Sent for review', { detail: 'It appears once a moderator approves it.' });
      } else {
        showToast(reviewId ? 'Review updated' : 'Review posted');
      }
      applyReviewChange(userId, review, review);
    },
    // Another device can have posted or deleted the review, or the member can be suspended.
    onError: () => {
      void invalidateQueries('account');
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
