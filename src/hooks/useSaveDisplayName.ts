import { useMutation } from '@tanstack/react-query';
import { saveDisplayName } from '../api/account';
import { updateAccount } from '../stores/account';

export function useSaveDisplayName(userId: string) {
  return useMutation({
    mutationFn: (displayName: string) => saveDisplayName(userId, displayName),
    onSuccess: (_result, displayName) => updateAccount(userId, { user: { displayName } }),
  });
}
