import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTabBarMargin } from '../../hooks/useBottomInset';
import { colors } from '../../theme/colors';
import { durations, radii, spacing, TAB_BAR_HEIGHT } from '../../theme/scales';

/** Below this window width, the five labels need the space of the side margins. */
const MIN_WIDTH_FOR_FULL_MARGIN = 375;
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** React Navigation's tab buttons in a floating pill, with a highlight that slides between them. */
export function FloatingTabBar(props: BottomTabBarProps) {
  const { index, routes } = props.state;
  const { width } = useWindowDimensions();
  const bottom = useTabBarMargin();
  const sideMargin = width >= MIN_WIDTH_FOR_FULL_MARGIN ? spacing.md : spacing.xs;
  const position = useAnimatedNumber(index, durations.step);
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
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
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
