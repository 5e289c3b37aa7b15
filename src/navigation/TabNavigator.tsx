import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { FloatingTabBar, TAB_BUTTON_HEIGHT } from '../components/common/FloatingTabBar';
import { Icon, type IconName } from '../components/common/Icon';
import { CellarScreen } from '../screens/CellarScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SommelierScreen } from '../screens/SommelierScreen';
import { colors } from '../theme/colors';
import { radii, typography } from '../theme/scales';
import type { TabParams } from './routes';

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Discover: '',
  Scan: 'scan',
  Sommelier: 'sommelier',
  Cellar: 'cellar',
  Profile: 'profile',
};

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  label: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={24}
        color={focused ? 'accentText' : 'hint'}
      />
    ),
  };
}

function renderScanIcon() {
  return (
    <View style={styles.scanIcon}>
      <Icon name="scan" size={18} color="onAccent" />
    </View>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.hint,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: styles.tabBar,
      }}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createTabOptions('Discover', 'compass', 'compass-outline')}
      />
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={{ tabBarAccessibilityLabel: 'Scan', tabBarIcon: renderScanIcon }}
      />
      <Tab.Screen
        name="Sommelier"
        component={SommelierScreen}
        options={createTabOptions('Sommelier', 'chatbubbles', 'chatbubbles-outline')}
      />
      <Tab.Screen
        name="Cellar"
        component={CellarScreen}
        options={createTabOptions('Cellar', 'wine', 'wine-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('Profile', 'person', 'person-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    height: TAB_BUTTON_HEIGHT,
    borderTopWidth: 0,
    elevation: 0,
    backgroundColor: 'transparent',
  },
  // The negative margin cancels the item's padding, so that "Sommelier" fits at 320 points.
  label: { ...typography.caption, letterSpacing: -0.3, marginHorizontal: -5, maxWidth: 80 },
  scanIcon: {
    width: 40,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
