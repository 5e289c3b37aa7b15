import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CatalogRouteParams } from './catalogRoutes';
import type { CellarRouteParams } from './cellarRoutes';
import type { CommunityRouteParams } from './communityRoutes';
import type { ScanRouteParams } from './scanRoutes';
import type { SommelierRouteParams, SommelierTabParams } from './sommelierRoutes';
import type { TransferRouteParams } from './transferRoutes';

export type TabParams = {
  Discover: undefined;
  Scan: undefined;
  Sommelier: SommelierTabParams;
  Cellar: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & CatalogRouteParams &
  CellarRouteParams &
  CommunityRouteParams &
  ScanRouteParams &
  SommelierRouteParams &
  TransferRouteParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The screens of one feature, by route name. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The path of the screen's `corklight://` link, if it has one. */
    path?: string;
    /** A form slides in from the bottom. */
    isForm?: boolean;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
