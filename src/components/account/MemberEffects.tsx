import type { User } from '@corklight/core/account';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useDeletionResume, useRemoteDeletionCheck } from '../../hooks/useAccountDeletion';
import { CellarEffects } from '../cellar/CellarEffects';

/** Background work that runs for as long as `member` is signed in. */
export function MemberEffects({ member }: { member: User }) {
  useAccountRefresh(member.id);
  useDeletionResume(member);
  useRemoteDeletionCheck(member.id);
  return <CellarEffects member={member} />;
}
