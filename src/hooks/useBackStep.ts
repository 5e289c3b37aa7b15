import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `onBack` is set, the back button and the back gesture call it instead of leaving the screen. */
export function useBackStep(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data }) => {
    if (data.action.type === 'GO_BACK' || data.action.type === 'POP') {
      onBack?.();
    } else {
      navigation.dispatch(data.action);
    }
  });
}
