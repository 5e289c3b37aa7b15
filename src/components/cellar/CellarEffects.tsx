import type { User } from '@corklight/core/account';

export function CellarEffects(_props: { member: User }) {
  return null;
}
