import {
  describeDrinkWindow,
  DRINK_STATUS_LABELS,
  type DrinkStatus,
  type DrinkWindow,
} from '@corklight/core/cellar/drinkWindow';
import { formatCount } from '@corklight/core/text';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';

export const DRINK_STATUS_STYLES: Record<
  DrinkStatus,
  { icon: IconName; color: ColorRole; advice: string }
> = {
  pastBest: {
    icon: 'alert-circle',
    color: 'errorText',
    advice: 'Safe to drink, but it may have faded.',
  },
  thisYear: { icon: 'time', color: 'warning', advice: 'It won’t get better by waiting.' },
  ready: { icon: 'checkmark-circle', color: 'success', advice: 'Good now, and there’s no hurry.' },
  hold: { icon: 'hourglass', color: 'secondary', advice: 'It should taste better if you wait.' },
  unknown: {
    icon: 'help-circle',
    color: 'secondary',
    advice: 'Without the wine’s details, we can’t tell if it’s at its best.',
  },
};

function StatusTitle({ status }: { status: DrinkStatus }) {
  const { icon, color } = DRINK_STATUS_STYLES[status];
  return (
    <Row>
      <Icon name={icon} color={color} />
      <AppText role="heading" variant="heading">
        {DRINK_STATUS_LABELS[status]}
      </AppText>
    </Row>
  );
}

export function DrinkStatusHeading({
  status,
  bottleCount,
}: {
  status: DrinkStatus;
  bottleCount: number;
}) {
  return (
    <Column style={styles.heading}>
      <Row isSpread isWrapping>
        <StatusTitle status={status} />
        <AppText variant="small">{formatCount(bottleCount, 'bottle')}</AppText>
      </Row>
      <AppText variant="small">{DRINK_STATUS_STYLES[status].advice}</AppText>
    </Column>
  );
}

export function DrinkWindowLine({ window }: { window: DrinkWindow }) {
  const { icon, color } = DRINK_STATUS_STYLES[window.status];
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color="body">
        {describeDrinkWindow(window)}
      </AppText>
    </Row>
  );
}

export function DrinkWindowCard({ window, styleName }: { window: DrinkWindow; styleName: string }) {
  return (
    <Card gap="xs">
      <StatusTitle status={window.status} />
      <AppText>
        {describeDrinkWindow(window)}. {DRINK_STATUS_STYLES[window.status].advice}
      </AppText>
      {window.isEstimated && (
        <AppText variant="caption">
          {window.status !== 'unknown' && `Typical for ${styleName}. `}
          Edit the bottle to set your own years.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  line: { flexShrink: 1 },
});
