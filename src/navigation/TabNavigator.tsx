import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { CellarScreen } from '../screens/CellarScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SommelierScreen } from '../screens/SommelierScreen';
import { colors } from '../theme/colors';
import { typography } from '../theme/scales';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 64;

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

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.hint,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        // The negative margin cancels the item's padding, so that "Sommelier" fits at 320 points.
        tabBarLabelStyle: { ...typography.caption, marginHorizontal: -5, maxWidth: 80 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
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
        options={createTabOptions('Scan', 'scan', 'scan-outline')}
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
