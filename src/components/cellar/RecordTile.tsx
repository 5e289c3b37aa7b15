import { appendVintage, type Vintage } from '@corklight/core/vintage';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '../../hooks/useCellar';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import type { ItemLayout } from '../common/ViewSwitch';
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
  const title = appendVintage(formatWineTitle(wine), record);
  const label = joinDetails(title, description, isPending && PENDING_LABEL);
  const pendingBadge = isPending && <PendingBadge recordId={record.id} />;

  if (layout === 'list') {
    return (
      <Touchable label={label} onPress={onPress} style={[surfaceStyles.card, styles.row]}>
        <WinePicture wine={wine} width={66} height={88} />
        <View style={styles.lines}>
          <AppText variant="strong">{title}</AppText>
          <View style={styles.details}>
            <View style={styles.lines}>
              {children}
              {pendingBadge && <View style={styles.details}>{pendingBadge}</View>}
            </View>
            <View style={styles.badge}>{badge}</View>
          </View>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <WinePicture wine={wine} height={tileHeight}>
        <View style={[styles.badge, styles.corner]}>{badge}</View>
        {pendingBadge && <View style={styles.status}>{pendingBadge}</View>}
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
  lines: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  tile: { gap: spacing.xs, paddingBottom: spacing.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.pageDeep,
  },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  status: { position: 'absolute', bottom: spacing.sm },
});
