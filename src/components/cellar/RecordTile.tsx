import { appendVintage, type Vintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '../../hooks/useCellar';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import type { ItemLayout } from '../common/ViewSwitch';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { PENDING_LABEL, PendingBadge } from './PendingBadge';

interface RecordTileProps {
  layout: ItemLayout;
  /** The height of the picture in a grid. */
  tileHeight: number;
  record: Vintage & { id: string };
  wine: WineSummary;
  /** The count or stars: on the picture of a tile, and at the end of a row. */
  badge: ReactNode;
  /** The lines below the title. */
  children: ReactNode;
  /** What `children` and `badge` say, for screen readers. */
  description: string;
  onPress(): void;
}

/** A bottle or a tasting, as a row or as a tile of a grid. Its name is never shortened. */
export function RecordTile({
  layout,
  tileHeight,
  record,
  wine,
  badge,
  children,
  description,
  onPress,
}: RecordTileProps) {
  const isPending = useIsPending(record.id);
  const title = appendVintage(getWineHeading(wine).title, record);
  const label = joinDetails(title, description, isPending && PENDING_LABEL);
  const pendingBadge = isPending && <PendingBadge recordId={record.id} />;

  if (layout === 'list') {
    return (
      <Touchable label={label} onPress={onPress} style={[surfaceStyles.card, styles.row]}>
        <WinePicture wine={wine} width={66} height={88} />
        <Column isFlexible gap="xs">
          <AppText variant="strong">{title}</AppText>
          <Row style={styles.details}>
            <Column isFlexible gap="xs">
              {children}
              {pendingBadge && <Row>{pendingBadge}</Row>}
            </Column>
            <Row gap="xs" style={styles.badge}>
              {badge}
            </Row>
          </Row>
        </Column>
      </Touchable>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <WinePicture wine={wine} height={tileHeight}>
        <Row gap="xs" style={[styles.badge, styles.corner]}>
          {badge}
        </Row>
        <View style={styles.status}>{pendingBadge}</View>
      </WinePicture>
      <AppText variant="label">{title}</AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  details: { alignItems: 'flex-end' },
  tile: { gap: spacing.xs, paddingBottom: spacing.xs },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.pageDeep,
  },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  status: { position: 'absolute', bottom: spacing.sm },
});
