import { formatListPrice } from '@corklight/core/list_scans/listPrice';
import type { OrderChoice } from '@corklight/core/list_scans/recommendOrder';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { OwnRecordSummary } from '../advice/OwnRecordSummary';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconNote } from '../common/IconNote';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { ChoiceLabel } from './ChoiceLabel';
import { AdviceBadges, EntryPicture, listAdviceLabels } from './EntryParts';
import { describeEntryStyle, getEntryTitle, UNKNOWN_PRICE_TEXT } from './entryText';

interface ChoiceCardProps {
  choice: OrderChoice;
  currency: string | null;
  /** Draws the card larger, tinted and badged. */
  isRecommended?: boolean;
  /** What serves the whole table, and its total. */
  totalText?: string | null;
  onPress(): void;
}

export function ChoiceCard({
  choice,
  currency,
  isRecommended = false,
  totalText,
  onPress,
}: ChoiceCardProps) {
  const { entry, advice, label, reason } = choice;
  const { wine, style } = advice;
  const title = getEntryTitle(entry);
  const subtitle = describeEntryStyle(advice);
  const adviceLabels = listAdviceLabels(advice);
  const price = choice.price
    ? formatListPrice(choice.price, currency, entry.prices)
    : UNKNOWN_PRICE_TEXT;
  return (
    <Touchable
      label={joinDetails(
        label,
        title,
        subtitle,
        price,
        ...adviceLabels,
        reason,
        style.warning,
        totalText,
      )}
      onPress={onPress}
      style={[surfaceStyles[isRecommended ? 'selected' : 'card'], styles.card]}
    >
      <ChoiceLabel label={label} isRecommended={isRecommended} />
      <Row gap="md">
        <EntryPicture {...choice} width={isRecommended ? 78 : 48} />
        <Column isFlexible>
          <AppText variant={isRecommended ? 'heading' : 'strong'}>{title}</AppText>
          <AppText variant="small">{subtitle}</AppText>
          <AppText variant={isRecommended ? 'strong' : 'label'}>{price}</AppText>
        </Column>
      </Row>
      <OwnRecordSummary wineId={wine.id} />
      {adviceLabels.length > 0 && (
        <Row isWrapping gap="xs">
          <AdviceBadges advice={advice} />
        </Row>
      )}
      <AppText variant="small" color="body">
        {reason}
      </AppText>
      {style.warning ? <IconNote icon="alert-circle-outline" text={style.warning} /> : null}
      {totalText ? <AppText variant="label">{totalText}</AppText> : null}
      {isRecommended && (
        <Row gap="xs">
          <AppText variant="label" color="accentText">
            Show your server
          </AppText>
          <Icon name="chevron-forward" size={16} color="accentText" />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
