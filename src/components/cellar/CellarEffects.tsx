import type { User } from '@corklight/core/account';
import { useEffect } from 'react';
import { startCellarSync } from '../../stores/cellar/cellarStore';

export function CellarEffects({ member }: { member: User }) {
  useEffect(() => startCellarSync(member.id), [member.id]);
  return null;
}
