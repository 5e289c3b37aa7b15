import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { durations } from '../../theme/scales';

const START_OFFSET = 20;

interface FadeInProps extends ViewProps {
  delayMs?: number;
  durationMs?: number;
}

/** Fades its children in and upward on mount. */
export function FadeIn({ delayMs, durationMs = durations.step, style, ...viewProps }: FadeInProps) {
  const progress = useAnimatedNumber(1, durationMs, delayMs);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
