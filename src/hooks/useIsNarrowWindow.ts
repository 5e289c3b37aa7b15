import { useWindowDimensions } from 'react-native';

/** In points, at the default text size. */
const MIN_WIDE_WINDOW_WIDTH = 340;

/** True on a small phone, and on a larger one with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
