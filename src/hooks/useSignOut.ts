import { formatCount } from '@corklight/core/text';
import { useMutation } from '@tanstack/react-query';
import { countUnsentEdits } from '../stores/cellar/cellarStore';
import { confirmAction } from '../stores/dialog';
import { signOut } from '../stores/session';
import { showErrorToast } from '../stores/toast';

function confirmSignOut(): Promise<boolean> {
  const unsentCount = countUnsentEdits();
  if (unsentCount === 0) {
    return confirmAction({
      title: 'Sign out?',
      message: 'Everything stays in your account for when you come back.',
      confirmLabel: 'Sign out',
    });
  }
  return confirmAction({
    title: `${formatCount(unsentCount, 'edit hasn’t', 'edits haven’t')} been sent yet`,
    message: 'Unsent edits wait on this phone until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

async function confirmAndSignOut(): Promise<void> {
  if (await confirmSignOut()) {
    await signOut();
  }
}

/** Returns a function that signs out after a confirmation, which warns about unsent edits. */
export function useSignOut(): () => void {
  return useMutation({ mutationFn: confirmAndSignOut, onError: showErrorToast }).mutate;
}
