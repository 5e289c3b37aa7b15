import type { SuspendedMember } from '@corklight/core/moderation';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { SkeletonCards } from '../components/common/Skeleton';
import { MemberRow } from '../components/moderation/MemberRow';
import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { useReinstateMember, useSuspendedMembers } from '../hooks/useModeration';

function SuspendedMemberRow({ member }: { member: SuspendedMember }) {
  return (
    <MemberRow
      name={member.displayName}
      actionLabel="Reinstate"
      mutation={useReinstateMember(member)}
    />
  );
}

function SuspendedMemberList({ userId }: { userId: string }) {
  const query = useSuspendedMembers(userId);
  return (
    <Screen title="Suspensions" isScrollable={false}>
      <QueryList
        query={query}
        skeleton={<SkeletonCards isCompact />}
        header={
          query.data?.length ? (
            <AppText variant="small">
              These members can’t review, report or take partner perks.
            </AppText>
          ) : null
        }
        renderItem={member => <SuspendedMemberRow key={member.id} member={member} />}
        emptyState={
          <EmptyState
            icon="happy"
            title="Nobody is suspended"
            hint="You can suspend the author of a reported or hidden review."
          />
        }
      />
    </Screen>
  );
}

export function SuspendedMembersScreen() {
  return (
    <ModeratorGate>{moderator => <SuspendedMemberList userId={moderator.id} />}</ModeratorGate>
  );
}
