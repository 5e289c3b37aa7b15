import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { GuestProfile } from '../components/profile/GuestProfile';
import { MemberProfile } from '../components/profile/MemberProfile';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useMember } from '../stores/account';
import { requestCellarPull } from '../stores/cellar/cellarStore';

export function ProfileScreen() {
  const navigation = useNavigation();
  const member = useMember();
  useRefetchOnFocus('account');
  useFocusEffect(requestCellarPull);
  return (
    <Screen
      kind="tab"
      title="Profile"
      action={
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {member ? <MemberProfile member={member} /> : <GuestProfile />}
    </Screen>
  );
}
