import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';
import type { FormDraft } from './useFormDraft';

/** Guards a form's unsaved changes. The returned function closes the form once it is saved. */
export function useFormClose(hasUnsavedChanges: boolean, draft?: FormDraft): () => void {
  const navigation = useNavigation();
  const markSaved = useDiscardGuard(hasUnsavedChanges, draft);
  return () => {
    markSaved();
    navigation.goBack();
  };
}
