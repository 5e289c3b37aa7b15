import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors } from '../../theme/colors';
import { durations, radii, spacing } from '../../theme/scales';

interface SegmentProps {
  index: number;
  level: SharedValue<number>;
  color: string;
}

function Segment({ index, level, color }: SegmentProps) {
  const fillStyle = useAnimatedStyle(() => ({
    width: `${Math.min(1, Math.max(0, level.get() - index)) * 100}%`,
  }));
  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

/** Five segments that fill fractionally to `value`. Decorative: print the value beside it. */
export function SegmentedBar({
  value,
  color = colors.accentGraphic,
}: {
  value: number;
  color?: string;
}) {
  const level = useAnimatedNumber(value, durations.reveal);
  return (
    <View aria-hidden style={styles.bar}>
      {range(5).map(index => (
        <Segment key={index} index={index} level={level} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.badge,
    backgroundColor: colors.chartGrid,
    overflow: 'hidden',
  },
  fill: { height: '100%' },
});
