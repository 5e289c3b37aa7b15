import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmAction } from '../stores/dialog';

/** Asks before a form with unsaved changes closes. Call the returned function once it is saved. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
  return useCallback(() => {
    isSaved.current = true;
  }, []);
}
