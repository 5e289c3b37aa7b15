import type { User } from '@corklight/core/account';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { CellarEffects } from '../cellar/CellarEffects';
import { CommunityEffects } from '../settings/CommunityEffects';

/** Background work that runs for as long as `member` is signed in. */
export function MemberEffects({ member }: { member: User }) {
  useAccountRefresh(member.id);
  return (
    <>
      <CellarEffects member={member} />
      <CommunityEffects member={member} />
    </>
  );
}
