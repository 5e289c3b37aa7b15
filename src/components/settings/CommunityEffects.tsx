import type { User } from '@corklight/core/account';
import { useDeletionResume } from '../../hooks/useAccountDeletion';

export function CommunityEffects({ member }: { member: User }) {
  useDeletionResume(member);
  return null;
}
