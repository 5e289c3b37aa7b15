import { hasErrorCode } from '@corklight/core/errors';
import type {
  CodeSelection,
  ModeratedReview,
  ReportReason,
  ReportTarget,
  SavePerkRequest,
  SuspendedMember,
} from '@corklight/core/moderation';
import { formatCount } from '@corklight/core/text';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import {
  dismissReports,
  fetchAllPerks,
  fetchHiddenReviews,
  fetchModerationLog,
  fetchPartnerCodes,
  fetchReportedItems,
  fetchSuspendedMembers,
  movePartnerCodes,
  reinstateMember,
  removePartnerCodes,
  reportContent,
  savePerk,
  setModeratorRole,
  setReviewHidden,
  suspendAuthor,
} from '../api/moderation';
import { confirmAction } from '../stores/dialog';
import { invalidateQueries } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { createErrorToastHandler, showToast } from '../stores/toast';
import { describeError } from '../utils/describeError';
import { joinDetails } from '../utils/joinDetails';
import { usePagedQuery } from './usePagedQuery';
import { invalidateReviews } from './useReviews';

async function applyModeration(message: string): Promise<void> {
  await invalidateQueries('moderation', 'rewards');
  showToast(message);
}

export function useReportedItems(userId: string) {
  return usePagedQuery(createQueryKey('moderation', userId, 'reports'), fetchReportedItems);
}

export function useSuspendedMembers(userId: string) {
  return usePagedQuery(createQueryKey('moderation', userId, 'suspended'), fetchSuspendedMembers);
}

export function useModerationLog(userId: string) {
  return usePagedQuery(createQueryKey('moderation', userId, 'log'), fetchModerationLog);
}

export function usePartnerCodes(userId: string, perkId: string) {
  return usePagedQuery(
    createQueryKey('moderation', userId, 'codes', perkId),
    (cursor: string | null) => fetchPartnerCodes(perkId, cursor),
  );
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
    onError: createErrorToastHandler(`Couldn’t ${hidden ? 'hide' : 'unhide'} the review`),
    onSettled: invalidateReviews,
  });
}

export function useDismissReports(target: ReportTarget) {
  return useMutation({
    mutationFn: () => dismissReports(target),
    onSuccess: () => applyModeration('Report closed'),
    onError: createErrorToastHandler('Couldn’t close the report'),
  });
}

export function useSuspendAuthor({ id, authorName }: ModeratedReview) {
  return useMutation({
    mutationFn: () => suspendAuthor(id),
    onSuccess: () => applyModeration(`${authorName} is suspended`),
    onError: createErrorToastHandler(`Couldn’t suspend ${authorName}`),
    onSettled: invalidateReviews,
  });
}

export function useReinstateMember({ id, displayName }: SuspendedMember) {
  return useMutation({
    mutationFn: () => reinstateMember(id),
    onSuccess: () => applyModeration(`${displayName} is reinstated`),
    onError: createErrorToastHandler(`Couldn’t reinstate ${displayName}`),
    onSettled: invalidateReviews,
  });
}

export function useRemoveCodes(selection: CodeSelection) {
  return useMutation({
    mutationFn: () => removePartnerCodes(selection),
    onSuccess: ({ codeCount }) => applyModeration(`${formatCount(codeCount, 'code')} removed`),
    onError: createErrorToastHandler('Couldn’t remove the codes'),
  });
}

export function useMoveCodes(selection: CodeSelection) {
  return useMutation({
    mutationFn: (targetPerkId: string) => movePartnerCodes(selection, targetPerkId),
    onSuccess: ({ codeCount }) => applyModeration(`${formatCount(codeCount, 'code')} moved`),
    onError: createErrorToastHandler('Couldn’t move the codes'),
  });
}

/** Asks before it overwrites a field that another moderator changed in the meantime. */
async function savePerkWithConflictCheck(request: SavePerkRequest) {
  try {
    return await savePerk(request);
  } catch (error) {
    const overwritesConflicts =
      hasErrorCode(error, 'failed-precondition') &&
      (await confirmAction({
        title: 'Replace their change?',
        message: describeError(error),
        confirmLabel: 'Use my version',
        cancelLabel: 'Keep editing',
      }));
    if (!overwritesConflicts) {
      throw error;
    }
    return savePerk({ ...request, overwritesConflicts });
  }
}

export function useSavePerk() {
  return useMutation({
    mutationFn: savePerkWithConflictCheck,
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

function getReportMutationKey(targetId: string) {
  return ['reportContent', targetId];
}

/** Whether the member has reported `targetId` since the app started. */
export function useIsReported(targetId: string): boolean {
  const mutationKey = getReportMutationKey(targetId);
  return useMutationState({ filters: { mutationKey, status: 'success' } }).length > 0;
}

export function useReportContent(target: ReportTarget, onSent: () => void) {
  return useMutation({
    mutationKey: getReportMutationKey(target.targetId),
    gcTime: Infinity,
    mutationFn: (reason: ReportReason) => reportContent(target, reason),
    onSuccess: () => {
      onSent();
      showToast('Report sent. Thank you.');
    },
  });
}
