import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { summarizeCellar, type MoneyTotal } from '@corklight/core/cellar/cellarSummary';
import { formatMoney } from '@corklight/core/cellar/currency';
import { DRINK_STATUS_LABELS } from '@corklight/core/cellar/drinkWindow';
import { formatCount } from '@corklight/core/text';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { useOpenCellar } from '../../hooks/useOpenCellar';
import { colors, colorsByWineType } from '../../theme/colors';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Card, Column, Row } from '../common/Layout';
import { BarChart, type Bar } from './BarChart';
import { DRINK_STATUS_STYLES } from './DrinkStatus';

const MAX_COUNTRY_BARS = 8;

function MoneyTotals({ title, totals }: { title: string; totals: MoneyTotal[] }) {
  if (totals.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <AppText variant="label" color="secondary">
        {title}
      </AppText>
      {totals.map(({ currency, amount, bottleCount }) => (
        <Row key={String(currency)} isSpread isWrapping accessible>
          <AppText variant="heading">{formatMoney(amount, currency)}</AppText>
          <AppText variant="small">
            {joinDetails(
              formatCount(bottleCount, 'bottle'),
              currency === null && 'no currency set',
            )}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

export function CellarSummary({ items }: { items: CellarItem[] }) {
  const openCellar = useOpenCellar();
  const summary = useMemo(() => summarizeCellar(items), [items]);

  const typeBars = summary.typeCounts.map(({ key, bottleCount }): Bar =>
    key === null
      ? { label: 'Unknown', bottleCount, color: colors.secondary }
      : {
          label: WINE_TYPE_LABELS[key],
          bottleCount,
          color: colorsByWineType[key],
          onPress: () => openCellar({ type: key }),
        },
  );
  const countryBars = summary.countryCounts
    .filter(({ key }) => key !== '')
    .slice(0, MAX_COUNTRY_BARS)
    .map(({ key, bottleCount }): Bar => ({
      label: key,
      bottleCount,
      color: colors.accentGraphic,
      onPress: () => openCellar({ country: key }),
    }));
  const otherCount = summary.bottleCount - sumBy(countryBars, 'bottleCount');
  const otherBar = { label: 'Other or unknown', bottleCount: otherCount, color: colors.secondary };

  return (
    <>
      <Card gap="lg">
        <Column>
          <AppText variant="display">{formatCount(summary.bottleCount, 'bottle')}</AppText>
          <AppText variant="small">{formatCount(summary.wineCount, 'wine')}</AppText>
        </Column>
        <MoneyTotals title="What you paid" totals={summary.paidTotals} />
        <MoneyTotals title="Value today" totals={summary.valueTotals} />
        {summary.paidTotals.length === 0 && (
          <AppText variant="small">Give your bottles a price to see what you paid.</AppText>
        )}
      </Card>
      <BarChart
        title="When to drink"
        bars={summary.statusCounts.map(({ key, bottleCount }) => ({
          label: DRINK_STATUS_LABELS[key],
          bottleCount,
          color: colors[DRINK_STATUS_STYLES[key].color],
          onPress: () => openCellar({ status: key }),
        }))}
      />
      <BarChart title="By type" bars={typeBars} />
      <BarChart
        title="By country"
        bars={otherCount > 0 ? [...countryBars, otherBar] : countryBars}
      />
    </>
  );
}
