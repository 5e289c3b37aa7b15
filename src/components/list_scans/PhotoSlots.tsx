import { MAX_LIST_PHOTOS } from '@corklight/core/list_scans/listScan';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { discardPhotos } from '../../stores/keptPhotos';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { PhotoThumbnail } from '../scan/PhotoThumbnail';

const SLOT_HEIGHT = 108;

export function PhotoSlots({ photoIds, onAdd }: { photoIds: string[]; onAdd(): void }) {
  return (
    <Row style={styles.row}>
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={styles.slot}>
          <PhotoThumbnail photoId={photoId} style={styles.photo} />
          <View style={styles.pageNumber}>
            <Badge label={String(index + 1)} />
          </View>
          <IconButton
            label={`Remove page ${index + 1}`}
            icon="trash-outline"
            size={20}
            color="hint"
            onPress={() => discardPhotos([photoId])}
          />
        </View>
      ))}
      {range(photoIds.length, MAX_LIST_PHOTOS).map(index => (
        <IconButton
          key={index}
          label={`Add page ${index + 1}`}
          icon="add"
          color="accentText"
          onPress={onAdd}
          style={[styles.slot, styles.emptySlot]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  slot: { flex: 1 },
  photo: { width: '100%', height: SLOT_HEIGHT },
  pageNumber: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  emptySlot: {
    height: SLOT_HEIGHT,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
});
