import range from 'lodash/range';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlocks, and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height }: { width?: DimensionValue; height: number }) {
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {range(rowCount).map(index => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={64} height={72} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="50%" height={14} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg, overflow: 'hidden' },
  row: { paddingTop: spacing.md },
  block: { borderRadius: radii.tile, backgroundColor: colors.border },
});
