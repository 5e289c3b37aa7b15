import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';

/** The purple gradient card that leads a screen. */
export function HeroCard({ children }: { children: ReactNode }) {
  const gradientId = useId();
  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.accentDeep} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="88%" cy="78%" r={96} fill={colors.onAccent} opacity={0.07} />
          <Circle cx="88%" cy="78%" r={136} fill={colors.onAccent} opacity={0.04} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.accent,
    boxShadow: `0 6px 20px ${colors.accentGlow}`,
  },
});
