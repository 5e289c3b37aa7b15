import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction, showDialog, type DialogButton } from '../stores/dialog';
import type { FormDraft } from './useFormDraft';

const KEEP_DRAFT_BUTTON: DialogButton = { label: 'Keep as a draft', variant: 'primary' };
const DISCARD_BUTTON: DialogButton = { label: 'Discard', variant: 'plainDanger' };
const STAY_BUTTON: DialogButton = { label: 'Keep editing', variant: 'secondary' };

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: DISCARD_BUTTON.label,
    cancelLabel: STAY_BUTTON.label,
    isDestructive: true,
  });
}

async function confirmLeavingDraft(draft: FormDraft): Promise<boolean> {
  const buttons = [KEEP_DRAFT_BUTTON, STAY_BUTTON, DISCARD_BUTTON];
  const buttonIndex = await showDialog({
    title: 'Finish this later?',
    message: 'What you entered hasn’t been saved. A draft stays on this phone.',
    buttons,
  });
  const button = buttonIndex === null ? STAY_BUTTON : buttons[buttonIndex];
  if (button === DISCARD_BUTTON) {
    draft.closeDraft();
  }
  return button !== STAY_BUTTON;
}

/**
 * Asks before a form with unsaved changes closes, and offers to keep its `draft`. Call the returned
 * function once the form is saved.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, draft?: FormDraft): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await (draft ? confirmLeavingDraft(draft) : confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
    draft?.closeDraft();
  };
}
