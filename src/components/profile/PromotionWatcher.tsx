import type { User } from '@corklight/core/account';
import { TIER_THRESHOLDS } from '@corklight/core/tiers';
import { useState } from 'react';
import { useJourney } from '../../hooks/useCellar';
import { useDialogStore } from '../../stores/dialog';
import { PromotionDialog } from './PromotionDialog';

/** Celebrates each tier that the member reaches while it is mounted. */
export function PromotionWatcher({ member }: { member: User }) {
  const { tier, triedCount } = useJourney(member);
  const [celebratedTier, setCelebratedTier] = useState(tier);
  // iOS presents one modal at a time.
  const hasOtherModal = useDialogStore(state => state.dialog !== null || state.openSheetCount > 0);
  if (hasOtherModal || TIER_THRESHOLDS[tier] <= TIER_THRESHOLDS[celebratedTier]) {
    return null;
  }
  return (
    <PromotionDialog tier={tier} triedCount={triedCount} onClose={() => setCelebratedTier(tier)} />
  );
}
