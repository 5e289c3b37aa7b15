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
import { Card, Column, Row } from './Layout';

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

function SkeletonLines() {
  return (
    <>
      <SkeletonBlock width="80%" height={16} />
      <SkeletonBlock width="50%" height={14} />
    </>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  /** Pass false for rows that show no wine. */
  hasPictures?: boolean;
}

export function SkeletonRows({ rowCount = 6, hasPictures = true }: SkeletonRowsProps) {
  return (
    <SkeletonGroup>
      {range(rowCount).map(index => (
        <Row key={index} gap="md" style={styles.row}>
          {hasPictures && <SkeletonBlock width={64} height={72} />}
          <Column isFlexible gap="sm">
            <SkeletonLines />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

/** Pass `isCompact` for cards that hold one row. */
export function SkeletonCards({ isCompact }: { isCompact?: boolean }) {
  return (
    <SkeletonGroup>
      {range(3).map(index => (
        <Card key={index}>
          <SkeletonLines />
          {!isCompact && <SkeletonBlock height={72} />}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Two rows of a grid. `height` is that of a tile's picture. */
export function SkeletonTiles({ columnCount, height }: { columnCount: number; height: number }) {
  return (
    <SkeletonGroup>
      {range(2).map(rowIndex => (
        <Row key={rowIndex} gap="md">
          {range(columnCount).map(columnIndex => (
            <Column key={columnIndex} isFlexible gap="sm">
              <SkeletonBlock height={height} />
              <SkeletonLines />
            </Column>
          ))}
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
