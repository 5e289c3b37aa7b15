import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

const VECTORS = {
  top: { x1: 0, y1: 0, x2: 0, y2: 1 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0 },
  topRight: { x1: 1, y1: 0, x2: 0.2, y2: 0.9 },
} as const;

interface GradientProps {
  /** The edge at which the color is strongest. */
  from?: keyof typeof VECTORS;
  color?: 'accent' | 'accentDeep' | 'page' | 'pageDeep';
  opacity?: number;
  /** The part of its length, from 0 to 1, before the fade starts. */
  solidFraction?: number;
  /** Overrides the bounds, which default to the parent's. */
  style?: StyleProp<ViewStyle>;
}

/** A background layer that fades from `color` to transparent. It ignores touches. */
export function Gradient({
  from = 'top',
  color = 'accentDeep',
  opacity = 1,
  solidFraction = 0,
  style,
}: GradientProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...VECTORS[from]}>
            <Stop offset={solidFraction} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
