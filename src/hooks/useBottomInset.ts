import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../theme/scales';

export function useHasTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The gap between the tab bar and the bottom of the window. */
export function useTabBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height at the bottom of the window that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarMargin = useTabBarMargin();
  return useHasTabBar() ? TAB_BAR_HEIGHT + tabBarMargin : insets.bottom;
}
