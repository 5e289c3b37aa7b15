import type { BlockedAuthor, PublicReview } from '@corklight/core/reviews';
import { useMutation, useQuery } from '@tanstack/react-query';
import { blockAuthor, fetchBlockedAuthors, unblockAuthor } from '../api/reviews';
import { invalidateQueries } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { createErrorToastHandler, showToast } from '../stores/toast';

async function applyBlockChange(message: string): Promise<void> {
  await invalidateQueries('reviews', 'blockedAuthors');
  showToast(message);
}

export function useBlockedAuthors(userId: string) {
  return useQuery({
    queryKey: createQueryKey('blockedAuthors', userId),
    queryFn: fetchBlockedAuthors,
  });
}

export function useBlockAuthor({ id, authorName }: PublicReview) {
  return useMutation({
    mutationFn: () => blockAuthor(id),
    onSuccess: () => applyBlockChange(`${authorName} is blocked. You can undo this in Settings.`),
    onError: createErrorToastHandler(`Couldn’t block ${authorName}`),
  });
}

export function useUnblockAuthor({ id, authorName }: BlockedAuthor) {
  return useMutation({
    mutationFn: () => unblockAuthor(id),
    onSuccess: () => applyBlockChange(`${authorName} is unblocked`),
    onError: createErrorToastHandler(`Couldn’t unblock ${authorName}`),
  });
}
