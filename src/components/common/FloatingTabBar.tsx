import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useTabBarMargin } from '../../hooks/useBottomInset';
import { colors } from '../../theme/colors';
import { durations, radii, spacing, TAB_BAR_HEIGHT } from '../../theme/scales';

/** Below this window width, the five labels need the space of the side margins. */
const MIN_WIDTH_FOR_FULL_MARGIN = 375;
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PILL_PADDING = 3;
const PILL_BORDER_WIDTH = 1;

/** Without a height in points, React Navigation measures the bar and renders the screen again. */
export const TAB_BUTTON_HEIGHT = TAB_BAR_HEIGHT - 2 * (PILL_PADDING + PILL_BORDER_WIDTH);

/** React Navigation's tab buttons in a floating pill, with a highlight that slides between them. */
export function FloatingTabBar(props: BottomTabBarProps) {
  const { index, routes } = props.state;
  const { width } = useWindowDimensions();
  const bottom = useTabBarMargin();
  const sideMargin = width >= MIN_WIDTH_FOR_FULL_MARGIN ? spacing.md : spacing.xs;
  const position = useDerivedValue(() => withTiming(index, { duration: durations.step }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  return (
    <View style={[styles.pill, { bottom, left: sideMargin, right: sideMargin }]}>
      <View style={styles.tabs}>
        <Animated.View
          style={[styles.highlight, { width: `${100 / routes.length}%` }, slideStyle]}
        />
        <BottomTabBar {...props} insets={ZERO_INSETS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT,
    padding: PILL_PADDING,
    borderRadius: radii.round,
    borderWidth: PILL_BORDER_WIDTH,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  tabs: { flex: 1 },
  highlight: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.selectedChip,
  },
});
