import { createContext, useContext } from 'react';
import { spacing } from '../../theme/scales';

/** The height at the bottom of a Screen's content that the tab bar or the home indicator covers. */
export const ScrollInsetContext = createContext(0);

/** The bottom padding with which the end of a Screen's scrolling content is fully visible. */
export function useScrollEndPadding(): number {
  return useContext(ScrollInsetContext) + spacing.xl;
}
