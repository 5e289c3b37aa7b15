import { MAX_COMPARED_BOTTLES } from '@corklight/core/bottle_scans/compareBottles';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useListRequest } from '../../hooks/useListRequest';
import type { WaitingScan } from '../../stores/formats/keptPhotos';
import { useKeptPhotoStore } from '../../stores/keptPhotos';
import { isCompared, listPhotoIds, useRecentScans } from '../../stores/scans/recentScans';
import { dismissAllToasts } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

const MAX_TEXT_SCALE = 1.3;

interface CameraChipProps {
  photoId?: string;
  /** Stands in for a photo. */
  icon?: IconName;
  status: string;
  actionLabel: string;
  onPress(): void;
}

function CameraChip({
  photoId,
  icon = 'barcode-outline',
  status,
  actionLabel,
  onPress,
}: CameraChipProps) {
  return (
    <Touchable label={actionLabel} accessibilityHint={status} onPress={onPress} style={styles.chip}>
      {photoId ? <PhotoThumbnail photoId={photoId} style={styles.photo} /> : <Icon name={icon} />}
      <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {status}
      </AppText>
      <AppText variant="label" color="accentText" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
}

function ListPagesChip() {
  const navigation = useNavigation();
  const photoIds = useKeptPhotoStore(state => state.list);
  const request = useListRequest();

  function openList(listScanId: string): void {
    // A toast may still be offering to open this list.
    dismissAllToasts();
    navigation.navigate('ListScan', { listScanId });
  }

  if (request?.status === 'done' && photoIds.length === 0) {
    return (
      <CameraChip
        icon="reader-outline"
        status="Wine list ready"
        actionLabel="Open list"
        onPress={() => openList(request.listScanId)}
      />
    );
  }
  const isReading = request?.status === 'pending';
  return photoIds.length === 0 ? null : (
    <CameraChip
      photoId={photoIds.at(-1)}
      status={isReading ? 'Reading your list…' : formatCount(photoIds.length, 'list page')}
      actionLabel={isReading ? 'View' : 'Next'}
      onPress={() => navigation.navigate('ListPhotos')}
    />
  );
}

function ComparisonChip() {
  const navigation = useNavigation();
  const scans = useRecentScans().filter(isCompared);
  return scans.length === 0 ? null : (
    <CameraChip
      photoId={listPhotoIds(scans).at(0)}
      status={`${scans.length} of ${MAX_COMPARED_BOTTLES}`}
      actionLabel="Compare"
      onPress={() => navigation.navigate('ScanComparison')}
    />
  );
}

interface CameraChipsProps {
  isListMode: boolean;
  /** Whether to link to the list pages and the comparison tray. */
  hasShortcuts: boolean;
  /** Oldest first. */
  waitingScans: WaitingScan[];
  onRetry(scan: WaitingScan): void;
}

/** One row of unfinished work. It floats over the preview, and takes no room from it. */
export function CameraChips({ isListMode, hasShortcuts, waitingScans, onRetry }: CameraChipsProps) {
  const oldestScan = waitingScans.at(0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {!isListMode && oldestScan && (
        <CameraChip
          photoId={oldestScan.kind === 'barcode' ? undefined : oldestScan.id}
          status={`${waitingScans.length} waiting`}
          actionLabel="Retry"
          onPress={() => onRetry(oldestScan)}
        />
      )}
      {hasShortcuts && !isListMode && <ComparisonChip />}
      {hasShortcuts && <ListPagesChip />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  photo: { width: 36, height: 36, marginLeft: -10, borderRadius: radii.round },
});
