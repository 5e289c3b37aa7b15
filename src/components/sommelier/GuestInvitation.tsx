import { useNavigation } from '@react-navigation/native';
import { useRequireMember } from '../../hooks/useRequireMember';
import { EmptyState } from '../common/EmptyState';

export function GuestInvitation() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (
    <EmptyState
      scene="chat"
      title="Sign up to ask the sommelier"
      hint="An account is free, and needs no password. The guide is open to everyone."
      actions={[
        { label: 'Sign up or sign in', onPress: () => requireMember('ask the sommelier') },
        { label: 'Browse the wine guide', onPress: () => navigation.navigate('Guide') },
      ]}
    />
  );
}
