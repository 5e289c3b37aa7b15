import type { CellarFilter } from '@corklight/core/cellar/cellarItems';
import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the Cellar tab, with only `filter` applied. */
export function useOpenCellar(): (filter: Partial<CellarFilter>) => void {
  const navigation = useNavigation();
  return filter =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Cellar', params: filter }));
}
