import type { User } from '@corklight/core/account';
import { Fragment, type ReactNode } from 'react';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useMember } from '../../stores/account';
import { EmptyState } from '../common/EmptyState';
import type { HeaderProps } from '../common/Header';
import { Screen } from '../common/Screen';

interface MemberGateProps extends HeaderProps {
  /** Completes "Sign up to …", as in "keep a cellar". */
  purpose: string;
  children(member: User): ReactNode;
}

/** Renders a member's screen, or a screen that invites a guest to sign up. */
export function MemberGate({ purpose, children, ...headerProps }: MemberGateProps) {
  const member = useMember();
  const requireMember = useRequireMember();
  if (member) {
    return <Fragment key={member.id}>{children(member)}</Fragment>;
  }
  return (
    <Screen {...headerProps}>
      <EmptyState
        scene="signUp"
        title={`Sign up to ${purpose}`}
        hint="An account is free, and needs no password."
        actions={[{ label: 'Sign up or sign in', onPress: () => requireMember(purpose) }]}
      />
    </Screen>
  );
}
