import type { AssessedEntry } from '@corklight/core/list_scans/assessEntries';
import { writeEntryReason } from '@corklight/core/list_scans/describeEntry';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { OwnRecordSummary } from '../advice/OwnRecordSummary';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MatchRing } from '../taste/MatchRing';
import { AdviceBadges, EntryPicture, listAdviceLabels } from './EntryParts';
import { describeEntryStyle, getEntryTitle, listPriceTexts, UNKNOWN_STYLE_HINT } from './entryText';

interface EntryCardProps {
  assessedEntry: AssessedEntry;
  currency: string | null;
  /** One of the five highest scores. */
  isHighlighted: boolean;
  onPress(): void;
}

export function EntryCard({ assessedEntry, currency, isHighlighted, onPress }: EntryCardProps) {
  const { entry, score, advice } = assessedEntry;
  const title = getEntryTitle(entry);
  const prices = listPriceTexts(entry, currency);
  const adviceLabels = advice ? listAdviceLabels(advice) : [];
  const hasReason = isHighlighted || score === null;
  const reason = hasReason && (advice ? writeEntryReason(entry, advice) : UNKNOWN_STYLE_HINT);
  return (
    <Touchable
      label={joinDetails(
        title,
        score !== null && `${score}% match`,
        isHighlighted && 'top score',
        !entry.wine && 'unmatched',
        advice?.style.name,
        ...prices,
        ...adviceLabels,
        reason,
      )}
      onPress={onPress}
      style={[surfaceStyles.raised, styles.card, isHighlighted && styles.highlighted]}
    >
      <Row gap="md">
        <EntryPicture {...assessedEntry} width={54} />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={4}>
            {title}
          </AppText>
          {advice && <AppText variant="small">{describeEntryStyle(advice)}</AppText>}
          <AppText variant="small" color="heading">
            {prices.join('\n')}
          </AppText>
        </Column>
        {score !== null && <MatchRing score={score} size="small" />}
      </Row>
      <OwnRecordSummary wineId={advice?.wine.id} />
      {(adviceLabels.length > 0 || !entry.wine) && (
        <Row isWrapping gap="xs">
          {advice && <AdviceBadges advice={advice} />}
          {!entry.wine && <Badge label="unmatched" color="secondary" />}
        </Row>
      )}
      {reason ? (
        <AppText variant="small" color="body">
          {reason}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.md, padding: spacing.md },
  highlighted: { borderColor: colors.fieldBorder, backgroundColor: colors.card },
});
