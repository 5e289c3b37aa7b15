import { useEffect } from 'react';
import { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

/** A shared value that animates from 0 to `target`. It jumps when the system reduces motion. */
export function useAnimatedNumber(target: number, durationMs: number, delayMs = 0) {
  const sharedValue = useSharedValue(0);
  useEffect(() => {
    sharedValue.set(withDelay(delayMs, withTiming(target, { duration: durationMs })));
  }, [sharedValue, target, durationMs, delayMs]);
  return sharedValue;
}
