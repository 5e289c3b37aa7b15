import { formatCount } from '@corklight/core/text';
import { useMutation } from '@tanstack/react-query';
import { countUnsentEdits } from '../stores/cellar/cellarStore';
import { confirmAction } from '../stores/dialog';
import { signOut } from '../stores/session';
import { showErrorToast } from '../stores/toast';

async function confirmAndSignOut(): Promise<void> {
  const unsentCount = countUnsentEdits();
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message:
      unsentCount > 0
        ? `${formatCount(unsentCount, 'edit hasn’t', 'edits haven’t')} been sent yet. Unsent edits stay on this phone until you sign in here again.`
        : 'Everything stays in your account for when you come back.',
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
