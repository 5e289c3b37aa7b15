import { formatEmailAddress } from '../components/account/formatEmailAddress';
import { ScanPhotoSetting } from '../components/cellar/ScanPhotoSetting';
import { AppText } from '../components/common/AppText';
import type { IconName } from '../components/common/Icon';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { ContactRow } from '../components/settings/ContactRow';
import { getDevice } from '../device/deviceRegistry';
import { usePalate } from '../hooks/usePalate';
import { useRequireMember } from '../hooks/useRequireMember';
import { useSignedInEmail } from '../hooks/useSignIn';
import { useSignOut } from '../hooks/useSignOut';
import type { ScreenProps } from '../navigation/routes';
import { useMember } from '../stores/account';

type LinkedRoute =
  'Quiz' | 'BlockedAuthors' | 'Import' | 'Export' | 'CommunityRules' | 'Privacy' | 'Credits';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const member = useMember();
  const email = useSignedInEmail();
  const palate = usePalate();
  const requireMember = useRequireMember();
  const signOut = useSignOut();

  function renderLink(label: string, icon: IconName, route: LinkedRoute) {
    return <MenuRow label={label} icon={icon} onPress={() => navigation.navigate(route)} />;
  }

  return (
    <Screen title="Settings">
      <Section
        title="Account"
        subtitle={member && email ? `Signed in as ${formatEmailAddress(email)}` : undefined}
      >
        <MenuGroup>
          {member ? (
            <MenuRow
              label="Public name"
              detail={member.displayName}
              icon="person-outline"
              onPress={() => navigation.navigate('PublicName')}
            />
          ) : (
            <MenuRow
              label="Sign up or sign in"
              icon="person-outline"
              onPress={() => requireMember('save your wines')}
            />
          )}
          {renderLink(palate ? 'Retake the quiz' : 'Take the quiz', 'sparkles-outline', 'Quiz')}
          {member && renderLink('Blocked authors', 'ban-outline', 'BlockedAuthors')}
        </MenuGroup>
      </Section>
      {member && (
        <Section title="Your wines">
          <MenuGroup>
            <ScanPhotoSetting userId={member.id} />
            {renderLink('Import your wines', 'cloud-upload-outline', 'Import')}
            {renderLink('Export your data', 'download-outline', 'Export')}
          </MenuGroup>
        </Section>
      )}
      <Section title="About">
        <MenuGroup>
          {renderLink('Community rules', 'people-outline', 'CommunityRules')}
          {renderLink('Privacy', 'lock-closed-outline', 'Privacy')}
          {renderLink('Credits', 'ribbon-outline', 'Credits')}
          <ContactRow />
        </MenuGroup>
      </Section>
      {member && (
        <MenuGroup>
          <MenuRow label="Sign out" icon="log-out-outline" onPress={signOut} />
          <MenuRow
            label="Delete account"
            icon="trash-outline"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </MenuGroup>
      )}
      <AppText variant="caption" isCentered>
        Corklight version {getDevice().appVersion}
      </AppText>
    </Screen>
  );
}
