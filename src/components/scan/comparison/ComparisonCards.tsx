import type { BottleComparison } from '@corklight/core/bottle_scans/compareBottles';
import { formatWineTitle } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useScanNavigation } from '../../../hooks/useScanNavigation';
import type { ScannedBottle } from '../../../hooks/useScannedBottles';
import { updateRecentScan } from '../../../stores/scans/recentScans';
import { radii, spacing } from '../../../theme/scales';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Card, Column, Row } from '../../common/Layout';
import { BottleCard, BottleSummary } from '../BottleCard';
import { PhotoThumbnail } from '../PhotoThumbnail';

function RemoveButton({ scan, wine }: ScannedBottle) {
  return (
    <IconButton
      label={`Remove ${formatWineTitle(wine)}`}
      icon="close"
      size={20}
      color="hint"
      onPress={() => updateRecentScan(scan.id, { comparedAt: null })}
      style={styles.removeButton}
    />
  );
}

export function WinnerCard({ winner, advantage }: BottleComparison<ScannedBottle>) {
  const { openScan } = useScanNavigation();
  const { scan, wine } = winner.option;
  const photoStyle = useIsNarrowWindow() ? styles.photo : styles.winnerPhoto;
  return (
    <Card surface={winner.isSuitable ? 'selected' : 'card'} gap="xs" style={styles.winner}>
      <Row>
        {winner.isSuitable && <Icon name="trophy" color="star" />}
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {winner.isSuitable ? 'Buy this one' : 'No good fit. This is the nearest'}
          </AppText>
        </Column>
        <RemoveButton {...winner.option} />
      </Row>
      <BottleSummary
        wine={wine}
        picture={scan.hasPhoto && <PhotoThumbnail photoId={scan.id} style={photoStyle} />}
        onPress={() => openScan(scan)}
      >
        <AppText color="heading">{winner.reason}</AppText>
        <AppText variant="small" color="body">
          {advantage}
        </AppText>
      </BottleSummary>
    </Card>
  );
}

/** A barcode scan has no picture here: a drawn one would not resemble the bottle on the shelf. */
export function ComparedBottleCard({ bottle, reason }: { bottle: ScannedBottle; reason?: string }) {
  const { openScan } = useScanNavigation();
  const { scan, wine } = bottle;
  return (
    <BottleCard
      wine={wine}
      picture={scan.hasPhoto && <PhotoThumbnail photoId={scan.id} style={styles.photo} />}
      action={<RemoveButton {...bottle} />}
      onPress={() => openScan(scan)}
    >
      {reason ? (
        <AppText variant="small" color="body">
          {reason}
        </AppText>
      ) : null}
    </BottleCard>
  );
}

const styles = StyleSheet.create({
  winner: { paddingTop: spacing.xs },
  winnerPhoto: { width: 84, height: 120, borderRadius: radii.tile },
  photo: { width: 60, height: 84 },
  removeButton: { marginRight: -spacing.md },
});
