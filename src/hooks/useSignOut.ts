import { useMutation } from '@tanstack/react-query';
import { confirmAction } from '../stores/dialog';
import { signOut } from '../stores/session';
import { showErrorToast } from '../stores/toast';

async function confirmAndSignOut(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message: 'Everything stays in your account for when you come back.',
    confirmLabel: 'Sign out',
  });
  if (isConfirmed) {
    await signOut();
  }
}

/** Returns a function that signs out after a confirmation, which warns about unsent edits. */
export function useSignOut(): () => void {
  return useMutation({ mutationFn: confirmAndSignOut, onError: showErrorToast }).mutate;
}
