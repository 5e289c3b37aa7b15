import type { User } from '@corklight/core/account';
import type { ReactNode } from 'react';
import { useMember } from '../../stores/account';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function ModeratorGate({ children }: { children(moderator: User): ReactNode }) {
  const member = useMember();
  if (member?.role === 'moderator') {
    return children(member);
  }
  return (
    <Screen title="Moderation">
      <EmptyState
        icon="lock-closed"
        title="For moderators only"
        hint="To flag a review, open its options and choose Report."
      />
    </Screen>
  );
}
