import type { User } from '@corklight/core/account';

export function CommunityEffects(_props: { member: User }) {
  return null;
}
