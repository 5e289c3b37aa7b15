import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { durations, radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { CornerBrackets } from './CornerBrackets';
import type { ScanMode } from './scanModes';

const FRAME_SIZES = {
  label: { width: '76%', height: '78%' },
  barcode: { width: '86%', height: '44%' },
  list: { width: '92%', height: '94%' },
} as const;

export function FramingGuide({ mode, hint }: { mode: ScanMode; hint: string }) {
  const { width, height } = FRAME_SIZES[mode];
  const sizeStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durations.step }),
    height: withTiming(height, { duration: durations.step }),
  }));
  return (
    <View style={styles.overlay}>
      <View style={styles.frameArea}>
        <Animated.View style={sizeStyle}>
          <CornerBrackets />
        </Animated.View>
      </View>
      <View aria-live="polite" style={styles.hint}>
        <AppText variant="caption" color="heading" isCentered maxFontSizeMultiplier={1.4}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a label's brackets below the chips.
  overlay: { flex: 1, paddingTop: spacing.xl, alignItems: 'center', pointerEvents: 'none' },
  frameArea: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  hint: {
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.pageDeep,
  },
});
