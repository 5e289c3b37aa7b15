import type { ReportTarget } from '@corklight/core/moderation';
import { formatCount } from '@corklight/core/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  dismissReports,
  fetchAllPerks,
  fetchHiddenReviews,
  fetchReportedItems,
  savePerk,
  setReviewHidden,
} from '../api/moderation';
import { queryClient } from '../stores/queryCache';
import { showErrorToast, showToast } from '../stores/toast';
import { joinDetails } from '../utils/joinDetails';
import { usePagedQuery } from './usePagedQuery';
import { invalidateReviews } from './useReviews';

async function applyModeration(message: string): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: ['moderation'] });
  showToast(message);
}

export function useReportedItems(userId: string) {
  return useQuery({
    queryKey: ['moderation', userId, 'reports'],
    queryFn: fetchReportedItems,
    staleTime: 0,
  });
}

export function useHiddenReviews(userId: string) {
  return usePagedQuery(['moderation', userId, 'hidden'], fetchHiddenReviews);
}

export function useAllPerks(userId: string) {
  return useQuery({ queryKey: ['moderation', userId, 'perks'], queryFn: fetchAllPerks });
}

export function useSetReviewHidden(reviewId: string, hidden: boolean) {
  return useMutation({
    mutationFn: () => setReviewHidden(reviewId, hidden),
    onSuccess: () => applyModeration(hidden ? 'Review hidden' : 'Review is visible again'),
    onError: showErrorToast,
    onSettled: invalidateReviews,
  });
}

export function useDismissReports(target: ReportTarget) {
  return useMutation({
    mutationFn: () => dismissReports(target),
    onSuccess: () => applyModeration('Report closed'),
    onError: showErrorToast,
  });
}

export function useSavePerk() {
  return useMutation({
    mutationFn: savePerk,
    onSuccess: ({ addedCodeCount, duplicateCodeCount }) =>
      applyModeration(
        joinDetails(
          'Perk saved',
          addedCodeCount > 0 && `${formatCount(addedCodeCount, 'code')} added`,
          duplicateCodeCount > 0 && `${formatCount(duplicateCodeCount, 'duplicate')} skipped`,
        ),
      ),
  });
}
