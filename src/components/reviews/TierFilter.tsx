import type { Ratings } from '@corklight/core/ratings';
import { formatCount } from '@corklight/core/text';
import { TIER_LABELS, TIERS, type Tier } from '@corklight/core/tiers';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';

const TIER_OPTIONS = [
  { value: null, label: 'All' },
  ...TIERS.map(value => ({ value, label: TIER_LABELS[value] })),
];

interface TierFilterProps {
  ratings: Ratings;
  tier: Tier | null;
  onChange(tier: Tier | null): void;
}

/** The tier pills, and the average of the selected tier. */
export function TierFilter({ ratings, tier, onChange }: TierFilterProps) {
  const { avg, count } = tier
    ? ratings.ratingByTier[tier]
    : { avg: ratings.ratingAvg, count: ratings.ratingCount };
  const title = `${tier ? TIER_LABELS[tier] : 'Community'} average`;
  const countText = formatCount(count, 'review');
  return (
    <Column gap="sm">
      <PillGroup label="Reviewer tier" options={TIER_OPTIONS} value={tier} onChange={onChange} />
      {count > 0 && (
        <Row accessible role="img" aria-label={`${title}: ${avg.toFixed(1)} of 5, ${countText}`}>
          <Icon name="star" size={26} color="star" />
          <AppText variant="display">{avg.toFixed(1)}</AppText>
          <Column isFlexible>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption">{countText}</AppText>
          </Column>
        </Row>
      )}
    </Column>
  );
}
