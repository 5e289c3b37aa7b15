import type { Perk, PerkAvailability } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Card, Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { getPerkIcon } from './featureScreens';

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
  const buttonLabels: Record<PerkAvailability, string> = {
    available: 'Redeem',
    unaffordable: `Redeem · ${formatCount(perk.cost - tokenBalance, 'token')} short`,
    out_of_stock: 'Out of stock',
    limit_reached: 'Redeemed',
  };
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={getPerkIcon(perk)} />
        <Column isFlexible>
          <AppText variant="strong">{perk.title}</AppText>
          <AppText variant="label" color="body">
            {joinDetails(
              formatCount(perk.cost, 'token'),
              Boolean(perk.stock) && `${perk.stock} left`,
            )}
          </AppText>
        </Column>
      </Row>
      {perk.description ? <AppText variant="small">{perk.description}</AppText> : null}
      {availability === 'unaffordable' && (
        <ProgressBar label={`Tokens toward ${perk.title}`} value={tokenBalance} max={perk.cost} />
      )}
      <Button
        label={buttonLabels[availability]}
        accessibleLabel={`${buttonLabels[availability]}: ${perk.title}`}
        variant="secondary"
        isDisabled={availability !== 'available'}
        isLoading={isRedeeming}
        onPress={onRedeem}
      />
    </Card>
  );
}
