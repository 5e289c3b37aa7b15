import type { User } from '@corklight/core/account';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { MemberGate } from '../components/account/MemberGate';
import { AppText } from '../components/common/AppText';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { Screen } from '../components/common/Screen';
import { SubmitButton } from '../components/common/SubmitButton';
import { TopicList, type Topic } from '../components/settings/TopicList';
import { useDeleteAccount } from '../hooks/useAccountDeletion';
import { confirmAction } from '../stores/dialog';

function listConsequences(member: User): Topic[] {
  return [
    [
      'trash-outline',
      'Your records are erased',
      'Your palate, cellar, journal, favorites, matches, scans and sommelier chat are removed from our servers and this phone.',
    ],
    [
      'gift-outline',
      'Your rewards are lost',
      `That means your ${formatCount(member.tokenBalance, 'token')}, unlocked features and saved partner codes.`,
    ],
    [
      'chatbubble-outline',
      'Your reviews lose your name',
      'They stay, signed “Former member”. If you want one gone, delete it first.',
    ],
  ];
}

function DeletionSummary({ member }: { member: User }) {
  const navigation = useNavigation();
  const deletion = useDeleteAccount(member.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: 'We can’t bring it back afterwards.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <SubmitButton
          label="Delete my account"
          variant="danger"
          mutation={deletion}
          onPress={confirmDeletion}
        />
      }
    >
      <AppText role="heading" variant="title">
        This can’t be undone
      </AppText>
      <TopicList topics={listConsequences(member)} />
      <MenuGroup>
        <MenuRow
          label="Export a copy first"
          icon="download-outline"
          onPress={() => navigation.navigate('Export')}
        />
      </MenuGroup>
    </Screen>
  );
}

export function DeleteAccountScreen() {
  return (
    <MemberGate title="Delete account" purpose="manage your account">
      {member => <DeletionSummary member={member} />}
    </MemberGate>
  );
}
