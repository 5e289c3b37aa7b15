import { StyleSheet, View } from 'react-native';
import type { CompressedPhoto } from '../../../device/types';
import { Gradient } from '../../common/Gradient';
import { PhotoFrame } from '../PhotoThumbnail';

const BLUR_RADIUS = 30;

/** Tints the top of a screen with the photo's colors. */
export function PhotoBackdrop({ photo }: { photo: CompressedPhoto | null }) {
  return (
    <View style={styles.backdrop}>
      <PhotoFrame photo={photo} blurRadius={BLUR_RADIUS} style={styles.photo} />
      <Gradient opacity={0.45} />
      <Gradient from="bottom" color="page" solidFraction={0.1} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { height: 380 },
  // At this opacity secondary text keeps its contrast over a white photo.
  photo: { flex: 1, opacity: 0.25 },
});
