import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors } from '../../theme/colors';
import { durations, radii } from '../../theme/scales';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  height?: number;
}

export function ProgressBar({ label, value, max, height = 6 }: ProgressBarProps) {
  const fraction = useAnimatedNumber(max > 0 ? Math.min(1, value / max) : 0, durations.reveal);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accentGraphic },
});
