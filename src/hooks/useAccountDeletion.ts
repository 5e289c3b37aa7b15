import type { User } from '@corklight/core/account';
import type { DeletionOptions } from '@corklight/core/deletion';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { subscribeToAccessErrors } from '../api/request';
import {
  checkRemoteDeletion,
  deleteAccount,
  resumeAccountDeletion,
} from '../stores/accountDeletion';
import { createQueryKey } from '../stores/queryKeys';
import { useAppSettings } from './useAppSettings';

const MUTATION_KEY = ['deleteAccount'];
const RESUME_RETRY_COUNT = 3;
const DELETION_CHECK_INTERVAL_MS = 10_000;

export function useDeleteAccount(userId: string) {
  const settings = useAppSettings();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (options: DeletionOptions) => deleteAccount(userId, settings, options),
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
    notifyOnChangeProps: [],
  });
}

/** A refused request can mean that another device has deleted the account. */
export function useRemoteDeletionCheck(userId: string): void {
  useEffect(() => {
    const checkAccount = () => checkRemoteDeletion(userId);
    return subscribeToAccessErrors(
      throttle(checkAccount, DELETION_CHECK_INTERVAL_MS, { trailing: false }),
    );
  }, [userId]);
}
