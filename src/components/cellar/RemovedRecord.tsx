import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** Replaces the screen of a record that was deleted while it was open. */
export function RemovedRecord({ title, hint }: { title: string; hint: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        scene="success"
        title="All gone"
        hint={hint}
        actions={[{ label: 'Go back', onPress: navigation.goBack }]}
      />
    </Screen>
  );
}
