import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, so that Back returns to the style page that linked to this one. */
export function useOpenStyle(): (styleId: string) => void {
  const navigation = useNavigation();
  return styleId => navigation.dispatch(StackActions.push('Style', { styleId }));
}
