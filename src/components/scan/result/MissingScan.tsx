import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';

export function MissingScan() {
  const navigation = useNavigation();
  return (
    <Screen title="Your bottle">
      <EmptyState
        scene="search"
        title="That scan is gone"
        hint="It was removed from this phone."
        actions={[{ label: 'Go back', onPress: navigation.goBack }]}
      />
    </Screen>
  );
}
