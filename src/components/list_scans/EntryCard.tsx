import { writeEntryHint, writeEntryReason } from '@corklight/core/list_scans/describeEntry';
import { getEntryStyle, type ListEntry } from '@corklight/core/list_scans/listScan';
import type { Taste } from '@corklight/core/taste';
import { appendVintage } from '@corklight/core/vintage';
import { formatWineTitle } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MatchBadge, WineTypeBadge } from '../wine/WineBadges';
import { WinePicture } from '../wine/WinePicture';

const TOP_PICK_COUNT = 5;

interface EntryCardProps {
  entry: ListEntry;
  /** 1 for the best entry that passes the filters. */
  rank: number;
  palate: Taste | null;
  onPress(): void;
}

export function getEntryTitle(entry: ListEntry): string {
  return entry.wine ? appendVintage(formatWineTitle(entry.wine), entry) : entry.name;
}

export function EntryCard({ entry, rank, palate, onPress }: EntryCardProps) {
  const { wine, score } = entry;
  const title = getEntryTitle(entry);
  const type = getEntryStyle(entry)?.type;
  const price = entry.price ?? 'No price read';
  const isTopPick = score !== null && rank <= TOP_PICK_COUNT;
  const rankLabel = isTopPick ? `Top pick ${rank}` : null;
  const reason =
    isTopPick && wine && palate ? writeEntryReason(wine, palate, entry.pairingFit) : null;
  const advice = wine ? reason : writeEntryHint(entry, palate);
  return (
    <Touchable
      label={joinDetails(
        rankLabel,
        title,
        score !== null && `${score}% match`,
        !wine && 'unmatched',
        price,
        advice,
      )}
      onPress={onPress}
      style={[styles.card, isTopPick && styles.topPick]}
    >
      <Row gap="md">
        {wine && <WinePicture wine={wine} width={52} height={72} />}
        <Column isFlexible gap="xs">
          {rankLabel !== null && (
            <AppText variant="caption" color="selectedText">
              {rankLabel}
            </AppText>
          )}
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          <Row isWrapping>
            {type && <WineTypeBadge type={type} />}
            {score !== null && <MatchBadge score={score} />}
            {!wine && <Badge label="unmatched" />}
            <AppText variant="small" color="body">
              {price}
            </AppText>
          </Row>
        </Column>
      </Row>
      {advice !== null && (
        <AppText variant="small" color="body">
          {advice}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  topPick: { borderColor: colors.accentGraphic, backgroundColor: colors.selectedCard },
});
