import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { CompressedPhoto } from '../../../device/types';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/scales';
import { Gradient } from '../../common/Gradient';
import { SkeletonBlock, SkeletonGroup } from '../../common/Skeleton';
import { PhotoFrame } from '../PhotoThumbnail';

const PHOTO_HEIGHT = 340;
const BEAM_HEIGHT = 90;
const SWEEP_DURATION_MS = 1200;

/** The member's photo under a moving beam, while the server reads it. */
export function ReadingProgress({ photo }: { photo: CompressedPhoto | null }) {
  const offset = useSharedValue(-BEAM_HEIGHT);
  useEffect(() => {
    offset.set(withRepeat(withTiming(PHOTO_HEIGHT, { duration: SWEEP_DURATION_MS }), -1));
  }, [offset]);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <>
      <PhotoFrame photo={photo} style={styles.photo}>
        <Animated.View style={[styles.beam, sweepStyle]}>
          <Gradient from="bottom" color="accent" opacity={0.55} />
        </Animated.View>
      </PhotoFrame>
      <SkeletonGroup>
        <SkeletonBlock height={80} />
        <SkeletonBlock height={120} />
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: PHOTO_HEIGHT,
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    borderRadius: radii.sheet,
  },
  beam: { height: BEAM_HEIGHT, borderBottomWidth: 2, borderBottomColor: colors.accentText },
});
