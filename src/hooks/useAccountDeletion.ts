import type { User } from '@corklight/core/account';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { deleteAccount, resumeAccountDeletion } from '../stores/accountDeletion';
import { createQueryKey } from '../stores/queryKeys';
import { useAppSettings } from './useAppSettings';

const MUTATION_KEY = ['deleteAccount'];
const RESUME_RETRY_COUNT = 3;

export function useDeleteAccount(userId: string) {
  const settings = useAppSettings();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => deleteAccount(userId, settings),
  });
}

/** Resumes on mount, after a failed attempt, on reconnection and on return to the foreground. */
export function useDeletionResume({ id, status }: User): void {
  const isDeleting = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  useQuery({
    queryKey: createQueryKey('deletionResume', id, status),
    queryFn: () => resumeAccountDeletion(id, status).then(() => null),
    enabled: !isDeleting,
    staleTime: 0,
    retry: RESUME_RETRY_COUNT,
  });
}
