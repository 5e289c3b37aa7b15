import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAccountStore } from '../stores/account';
import { colors } from '../theme/colors';
import { ADVICE_ROUTES } from './adviceRoutes';
import { BOTTLE_SCAN_ROUTES } from './bottleScanRoutes';
import { CATALOG_ROUTES } from './catalogRoutes';
import { CELLAR_ROUTES } from './cellarRoutes';
import { COMMUNITY_ROUTES } from './communityRoutes';
import { LIST_SCAN_ROUTES } from './listScanRoutes';
import type { StackParams } from './routes';
import { SOMMELIER_ROUTES } from './sommelierRoutes';
import { TAB_PATHS, TabNavigator } from './TabNavigator';
import { TRANSFER_ROUTES } from './transferRoutes';

const ROUTES = Object.entries({
  ...ADVICE_ROUTES,
  ...BOTTLE_SCAN_ROUTES,
  ...CATALOG_ROUTES,
  ...CELLAR_ROUTES,
  ...COMMUNITY_ROUTES,
  ...LIST_SCAN_ROUTES,
  ...SOMMELIER_ROUTES,
  ...TRANSFER_ROUTES,
});

const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['corklight://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(ROUTES.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
    },
  },
};

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.page,
    card: colors.page,
    border: colors.track,
  },
};

const Stack = createNativeStackNavigator();

function useSignOutCount(): number {
  const [signOutCount, setSignOutCount] = useState(0);
  useEffect(
    () =>
      useAccountStore.subscribe((state, previousState) => {
        if (previousState.user && !state.user) {
          setSignOutCount(count => count + 1);
        }
      }),
    [],
  );
  return signOutCount;
}

export function AppNavigator() {
  // A new navigationKey discards every screen, and with it the state of the member who left.
  const navigationKey = String(useSignOutCount());
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={THEME} linking={LINKING}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Group navigationKey={navigationKey}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {ROUTES.map(([name, { component, isForm }]) => (
            <Stack.Screen
              key={name}
              name={name}
              // RouteTable has checked the component's props against its route.
              component={component as ComponentType}
              options={isForm && !isMotionReduced ? { animation: 'slide_from_bottom' } : {}}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
