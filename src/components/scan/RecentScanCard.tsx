import { MINUTE_MS } from '@corklight/core/primitives';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { StyleSheet, View } from 'react-native';
import { useScanNavigation } from '../../hooks/useScanNavigation';
import { useScanEstimate } from '../../hooks/useScannedBottles';
import type { RecentScan } from '../../stores/formats/recentScans';
import { removeRecentScan } from '../../stores/scans/recentScans';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { WinePicture } from '../wine/WinePicture';
import { BottleCard } from './BottleCard';
import { PhotoThumbnail } from './PhotoThumbnail';

const PICTURE_SIZE = { width: 66, height: 88 };

function formatScanAge({ scannedAt }: RecentScan): string | undefined {
  if (scannedAt === null) {
    return undefined;
  }
  return Date.now() - scannedAt < MINUTE_MS
    ? 'Just now'
    : formatDistanceToNowStrict(scannedAt, { addSuffix: true });
}

function UnconfirmedScanCard({ scan, onPress }: { scan: RecentScan; onPress(): void }) {
  const estimate = useScanEstimate(scan);
  const readWine = estimate?.wine ?? scan.reading;
  const wine = scan.isConfident || !readWine ? scan.candidates[0] : readWine;
  const title = wine.name === '' ? 'A label we couldn’t read' : formatWineTitle(wine);
  const status = joinDetails(
    estimate?.isSaved ? 'One of your wines' : 'Not confirmed',
    formatScanAge(scan),
  );
  return (
    <Card surface="raised" style={styles.card}>
      <Row gap="xs">
        <Touchable label={joinDetails(title, status)} onPress={onPress} style={styles.link}>
          <Row gap="md">
            {scan.hasPhoto && <PhotoThumbnail photoId={scan.id} style={styles.photo} />}
            <Column isFlexible gap="xs">
              <AppText variant="strong">{title}</AppText>
              <AppText variant="small">{status}</AppText>
            </Column>
          </Row>
        </Touchable>
        <IconButton
          label={`Remove the scan of ${title}`}
          icon="trash-outline"
          size={20}
          color="hint"
          onPress={() => removeRecentScan(scan.id)}
        />
      </Row>
    </Card>
  );
}

/** `wine` is null for a scan that was never confirmed. Its card reopens the result. */
export function RecentScanCard({ scan, wine }: { scan: RecentScan; wine: WineSummary | null }) {
  const { openScan } = useScanNavigation();
  return (
    <View style={styles.item}>
      {wine ? (
        <BottleCard
          wine={wine}
          picture={<WinePicture wine={wine} {...PICTURE_SIZE} />}
          detail={formatScanAge(scan)}
          onPress={() => openScan(scan)}
        />
      ) : (
        <UnconfirmedScanCard scan={scan} onPress={() => openScan(scan)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  card: { padding: spacing.md, paddingRight: 0 },
  link: { flex: 1, justifyContent: 'center' },
  photo: { ...PICTURE_SIZE, borderRadius: radii.tile },
});
