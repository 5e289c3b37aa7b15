import type { User } from '@corklight/core/account';
import { listDeletionConsequences } from '@corklight/core/privacyTexts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MemberGate } from '../components/account/MemberGate';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { SubmitButton } from '../components/common/SubmitButton';
import { TopicList } from '../components/settings/TopicList';
import { useDeleteAccount } from '../hooks/useAccountDeletion';
import { confirmAction } from '../stores/dialog';

function DeletionSummary({ member }: { member: User }) {
  const navigation = useNavigation();
  const deletion = useDeleteAccount(member.id);
  const [deletesReviews, setDeletesReviews] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: `We can’t bring it ${deletesReviews ? 'or your reviews ' : ''}back afterwards.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ deletesReviews });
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
      <Section title="Before you go" subtitle="Deleting your account can’t be undone.">
        <MenuGroup>
          <MenuRow
            label="Export a copy first"
            icon="download-outline"
            onPress={() => navigation.navigate('Export')}
          />
          <MenuRow
            label="Delete my reviews too"
            icon="chatbubble-outline"
            isChecked={deletesReviews}
            onPress={() => setDeletesReviews(!deletesReviews)}
          />
        </MenuGroup>
      </Section>
      <Section title="What happens">
        <TopicList topics={listDeletionConsequences(member.tokenBalance)} />
      </Section>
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
