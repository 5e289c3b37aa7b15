import { TIER_LABELS, type Tier } from '@corklight/core/tiers';
import { WINE_TYPE_LABELS, type WineType } from '@corklight/core/wine';
import { colorsByWineType, tierColors } from '../../theme/colors';
import { Badge } from '../common/Badge';

export function WineTypeBadge({ type }: { type: WineType }) {
  return <Badge label={WINE_TYPE_LABELS[type]} dotColor={colorsByWineType[type]} />;
}

export function TierBadge({ tier }: { tier: Tier }) {
  return <Badge label={TIER_LABELS[tier]} dotColor={tierColors[tier]} />;
}
