import type { TokenEvent } from '@corklight/core/rewards';
import type { IconName } from '../common/Icon';

export const TOKEN_EVENT_STYLES: Record<TokenEvent['kind'], { label: string; icon: IconName }> = {
  scan: { label: 'Scan', icon: 'scan-outline' },
  tasting: { label: 'Tasting', icon: 'wine-outline' },
  review: { label: 'Review', icon: 'star-outline' },
  redeem: { label: 'Redeemed', icon: 'gift-outline' },
  reversal: { label: 'Taken back', icon: 'arrow-undo-outline' },
};
