import type { User } from '@corklight/core/account';
import { formatCount } from '@corklight/core/text';
import { getNextTier, TIER_LABELS, TIER_THRESHOLDS } from '@corklight/core/tiers';
import { AppText } from '../common/AppText';
import { Card, Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

/** The progress track: wines tried against the next tier's threshold. It is full for an expert. */
export function JourneyCard({ tier, triedCount }: Pick<User, 'tier' | 'triedCount'>) {
  const nextTier = getNextTier(tier);
  const threshold = TIER_THRESHOLDS[nextTier ?? tier];
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="strong">
            Your palate journey
          </AppText>
        </Column>
        <AppText variant="strong">
          {nextTier ? `${triedCount}/${threshold}` : formatCount(triedCount, 'wine')}
        </AppText>
      </Row>
      <ProgressBar
        label="Wines tried"
        value={nextTier ? triedCount : threshold}
        max={threshold}
        height={10}
      />
      <AppText variant="small">
        {nextTier
          ? `Log ${formatCount(threshold - triedCount, 'new wine')} to reach ${TIER_LABELS[nextTier]}.`
          : 'You’ve reached the top tier. Each wine you love still refines your picks.'}
      </AppText>
    </Card>
  );
}
