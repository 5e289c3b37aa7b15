import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards a form's unsaved changes. The returned function closes the form once it is saved. */
export function useFormClose(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const markSaved = useDiscardGuard(hasUnsavedChanges);
  return () => {
    markSaved();
    navigation.goBack();
  };
}
