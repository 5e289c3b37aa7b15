import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';

/** Replaces the content of a screen whose record does not exist. */
export function MissingState({ hint }: { hint: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="search"
      title="Not here anymore"
      hint={hint}
      actions={navigation.canGoBack() ? [{ label: 'Go back', onPress: navigation.goBack }] : []}
    />
  );
}
