import type { ReportReason, ReportTarget } from '@corklight/core/moderation';
import { formatCount } from '@corklight/core/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  dismissReports,
  fetchAllPerks,
  fetchHiddenReviews,
  fetchReportedItems,
  reportContent,
  savePerk,
  setModeratorRole,
  setReviewHidden,
} from '../api/moderation';
import { invalidateQueries } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast, showToast } from '../stores/toast';
import { joinDetails } from '../utils/joinDetails';
import { usePagedQuery } from './usePagedQuery';
import { invalidateReviews } from './useReviews';

async function applyModeration(message: string): Promise<void> {
  await invalidateQueries('moderation');
  showToast(message);
}

export function useReportedItems(userId: string) {
  return useQuery({
    queryKey: createQueryKey('moderation', userId, 'reports'),
    queryFn: fetchReportedItems,
    staleTime: 0,
  });
}

export function useHiddenReviews(userId: string) {
  return usePagedQuery(createQueryKey('moderation', userId, 'hidden'), fetchHiddenReviews);
}

export function useAllPerks(userId: string) {
  return useQuery({
    queryKey: createQueryKey('moderation', userId, 'perks'),
    queryFn: fetchAllPerks,
  });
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

export function useSetModeratorRole(onSaved: () => void) {
  return useMutation({
    mutationFn: setModeratorRole,
    onSuccess: ({ displayName }, { isModerator }) => {
      onSaved();
      showToast(`${displayName} is ${isModerator ? 'now' : 'no longer'} a moderator`);
    },
  });
}

export function useReportContent(target: ReportTarget, onSent: () => void) {
  return useMutation({
    mutationFn: (reason: ReportReason) => reportContent(target, reason),
    onSuccess: () => {
      onSent();
      showToast('Report sent. Thank you.');
    },
  });
}
