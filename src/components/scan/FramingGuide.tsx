import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { durations, radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { CornerBrackets } from './CornerBrackets';
import type { ScanMode } from './scanModes';

const FRAME_SIZES = {
  label: { width: '76%', height: '74%' },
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
      <Animated.View style={[styles.frame, sizeStyle]}>
        <CornerBrackets />
        <View aria-live="polite" style={styles.hint}>
          <AppText variant="caption" color="heading" isCentered maxFontSizeMultiplier={1.4}>
            {hint}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: { alignItems: 'center', justifyContent: 'flex-end', padding: spacing.lg },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.pageDeep,
  },
});
