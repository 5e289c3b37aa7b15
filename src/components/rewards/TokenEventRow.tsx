import type { TokenEvent } from '@corklight/core/rewards';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { formatDay } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { TOKEN_EVENT_STYLES } from './tokenEventStyles';

export function TokenEventRow({ event }: { event: TokenEvent }) {
  const { label, icon } = TOKEN_EVENT_STYLES[event.kind];
  const isNarrow = useIsNarrowWindow();
  const isCredit = event.amount > 0;
  const amountText = isCredit ? `+${event.amount}` : String(event.amount).replace('-', '−');
  const details = joinDetails(label, formatDay(event.createdAt));
  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails(`${amountText} tokens`, event.title, details)}
      gap="md"
      style={styles.row}
    >
      {!isNarrow && <IconTile icon={icon} />}
      <Column isFlexible>
        <AppText variant="strong">{event.title || label}</AppText>
        <AppText variant="small">{details}</AppText>
      </Column>
      <AppText variant="heading" color={isCredit ? 'success' : 'body'}>
        {amountText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
