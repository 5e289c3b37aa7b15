import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, so that Back from a similar wine returns to the wine that listed it. */
export function useOpenWine(): (wineId: string) => void {
  const navigation = useNavigation();
  return wineId => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('Wine', { wineId }));
    }
  };
}
