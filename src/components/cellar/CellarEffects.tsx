import type { User } from '@corklight/core/account';
import { useEffect } from 'react';
import { useReplica } from '../../hooks/useCellar';
import { startCellarSync } from '../../stores/cellar/cellarStore';
import { startPreferenceSync } from '../../stores/preferences';
import { PromotionWatcher } from '../profile/PromotionWatcher';

export function CellarEffects({ member }: { member: User }) {
  useEffect(() => startPreferenceSync(member.id), [member.id]);
  useEffect(() => startCellarSync(member.id), [member.id]);
  const isLoaded = useReplica(state => state.isLoaded);
  return isLoaded ? <PromotionWatcher member={member} /> : null;
}
