import type { Grade } from '@corklight/core/advice/evidence';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, fitColors } from '../../theme/colors';
import { AppText } from '../common/AppText';

const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TEXT_VARIANTS = { small: 'label', large: 'display' } as const;

interface MatchRingProps {
  score: number;
  size: keyof typeof TEXT_VARIANTS;
  /** Sets the color. Without it, the ring is neutral. */
  grade?: Grade;
}

export function MatchRing({ score, size, grade }: MatchRingProps) {
  return (
    <View accessible role="img" aria-label={`${score}% match`} style={[styles.ring, styles[size]]}>
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={RADIUS} fill="none" stroke={colors.borderStrong} strokeWidth={8} />
        <Circle
          r={RADIUS}
          fill="none"
          stroke={colors[grade ? fitColors[grade].foreground : 'body']}
          strokeWidth={8}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      </Svg>
      <AppText variant={TEXT_VARIANTS[size]} allowFontScaling={false}>
        {score}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 48, height: 48 },
  large: { width: 120, height: 120 },
});
