import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { AppText } from '../common/AppText';

const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function MatchRing({ score, size }: { score: number; size: 'small' | 'large' }) {
  return (
    <View accessible role="img" aria-label={`${score}% match`} style={[styles.ring, styles[size]]}>
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={RADIUS} fill="none" stroke={colors.chartGrid} strokeWidth={8} />
        <Circle
          r={RADIUS}
          fill="none"
          stroke={colors.accentGraphic}
          strokeWidth={8}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      </Svg>
      <AppText variant={size === 'large' ? 'display' : 'strong'} maxFontSizeMultiplier={1.2}>
        {score}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 68, height: 68 },
  large: { width: 120, height: 120 },
});
