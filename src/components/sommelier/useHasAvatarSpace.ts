import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 360;

/** In a narrow window, or with large text, the header and the replies need the avatar's space. */
export function useHasAvatarSpace(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH;
}
