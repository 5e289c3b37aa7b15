import range from 'lodash/range';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, colorsByWineType } from '../../theme/colors';
import { durations } from '../../theme/scales';

const PARTICLE_COUNT = 20;
const PARTICLE_COLORS = [
  colors.star,
  colors.accentText,
  colorsByWineType.rose,
  colorsByWineType.sparkling,
  colors.success,
];

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angleDegrees = (360 * index) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? 78 : 60;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angleDegrees}deg` },
      { translateY: progress.get() * distance },
      { rotate: `${progress.get() * index * 50}deg` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** Bursts once from the centre of a parent that centres its children. */
export function Confetti() {
  const progress = useAnimatedNumber(1, durations.reveal, durations.step);
  return range(PARTICLE_COUNT).map(index => (
    <Particle key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
