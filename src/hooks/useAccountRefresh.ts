import { useQuery } from '@tanstack/react-query';
import { refreshAccount } from '../stores/account';
import { checkRemoteDeletion } from '../stores/accountDeletion';
import { createQueryKey } from '../stores/queryKeys';
import { waitForIdle } from '../utils/waitForIdle';

/** Refreshes the account store on mount, on reconnection and when the app returns to the foreground. */
export function useAccountRefresh(userId: string) {
  return useQuery({
    queryKey: createQueryKey('account', userId),
    queryFn: async () => {
      // The stored account is painted first.
      await waitForIdle();
      if ((await refreshAccount(userId)) === null) {
        await checkRemoteDeletion(userId);
      }
      return null;
    },
    staleTime: 0,
  });
}
