import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';

export function UnlockInvitation({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="rewards"
      title={title}
      hint="Scans, tastings and reviews earn the tokens that unlock this feature."
      actions={[{ label: 'Open Rewards', onPress: () => navigation.navigate('Rewards') }]}
    />
  );
}
