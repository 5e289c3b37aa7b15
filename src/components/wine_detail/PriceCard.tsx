import { formatPriceBand, getWinePrice, type WinePrice } from '@corklight/core/advice/price';
import type { WineSummary } from '@corklight/core/wine';
import { useBudget } from '../../hooks/usePalate';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Column, Row } from '../common/Layout';

const SOURCE_NOTES: Record<WinePrice['source'], string> = {
  operator: 'From the catalog’s price list, for 750 ml.',
  wine: 'An estimate for 750 ml in a US shop.',
  style: 'An estimate from its style, for 750 ml in a US shop. This bottle may differ.',
};

export function PriceCard({ wine }: { wine: WineSummary }) {
  const budgetUsd = useBudget();
  const { usd, source } = getWinePrice(wine);
  return (
    <Card gap="sm">
      <Row isSpread isWrapping>
        <Column>
          <AppText role="heading" variant="small">
            Typical price
          </AppText>
          <AppText variant="title">{formatPriceBand(usd)}</AppText>
        </Column>
        {budgetUsd !== null && (
          <Badge label={usd <= budgetUsd ? 'Within your budget' : 'Over your budget'} />
        )}
      </Row>
      <AppText variant="caption">{SOURCE_NOTES[source]}</AppText>
    </Card>
  );
}
