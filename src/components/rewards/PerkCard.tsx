import type { Perk, PerkAvailability } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Card, Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { getPerkIcon } from './featureScreens';

const BUTTON_LABELS: Record<PerkAvailability, string> = {
  available: 'Redeem',
  unaffordable: 'Redeem',
  out_of_stock: 'Out of stock',
  limit_reached: 'Redeemed',
};

interface PerkCardProps {
  perk: Perk;
  availability: PerkAvailability;
  tokenBalance: number;
  isRedeeming: boolean;
  onRedeem(): void;
}

export function PerkCard({
  perk,
  availability,
  tokenBalance,
  isRedeeming,
  onRedeem,
}: PerkCardProps) {
  const isNarrow = useIsNarrowWindow();
  const buttonLabel = BUTTON_LABELS[availability];
  const isUnaffordable = availability === 'unaffordable';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={getPerkIcon(perk)} />
        <Column isFlexible>
          <AppText variant="strong">{perk.title}</AppText>
          {perk.stock ? <AppText variant="caption">{perk.stock} left</AppText> : null}
        </Column>
      </Row>
      {perk.description ? <AppText variant="small">{perk.description}</AppText> : null}
      {isUnaffordable && (
        <ProgressBar label={`Tokens toward ${perk.title}`} value={tokenBalance} max={perk.cost} />
      )}
      <Row isSpread isWrapping>
        <Column>
          <AppText variant="strong">{formatCount(perk.cost, 'token')}</AppText>
          {isUnaffordable && (
            <AppText variant="caption">
              {(perk.cost - tokenBalance).toLocaleString('en-US')} more to go
            </AppText>
          )}
        </Column>
        <Button
          label={buttonLabel}
          accessibleLabel={`${buttonLabel}: ${perk.title}`}
          variant="secondary"
          isDisabled={availability !== 'available'}
          isLoading={isRedeeming}
          isFlexible={isNarrow}
          onPress={onRedeem}
        />
      </Row>
    </Card>
  );
}
