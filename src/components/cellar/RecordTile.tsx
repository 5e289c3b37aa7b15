import type { WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '../../hooks/useCellar';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { PENDING_LABEL, PendingBadge } from './PendingBadge';

export const TILE_PICTURE_HEIGHT = 116;

interface RecordTileProps {
  recordId: string;
  wine: WineSummary;
  caption: string;
  /** The content of the corner badge, and its text for screen readers. */
  badge: ReactNode;
  badgeLabel: string;
  onPress(): void;
}

/** A bottle or a tasting in a grid. */
export function RecordTile({
  recordId,
  wine,
  caption,
  badge,
  badgeLabel,
  onPress,
}: RecordTileProps) {
  const isPending = useIsPending(recordId);
  const { title, subtitle } = getWineHeading(wine);
  return (
    <Touchable
      label={joinDetails(title, caption, badgeLabel, isPending && PENDING_LABEL)}
      onPress={onPress}
      style={styles.tile}
    >
      <WinePicture wine={wine} height={TILE_PICTURE_HEIGHT}>
        <Row gap="xs" style={styles.badge}>
          {badge}
        </Row>
        <View style={styles.status}>
          <PendingBadge recordId={recordId} />
        </View>
      </WinePicture>
      <Column>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {caption !== '' && (
          <AppText variant="caption" color="accentText">
            {caption}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.pageDeep,
  },
  status: { position: 'absolute', bottom: spacing.sm },
});
