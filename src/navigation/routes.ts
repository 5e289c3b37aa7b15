import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AdviceRouteParams } from './params/adviceParams';
import type { BottleScanRouteParams } from './params/bottleScanParams';
import type { CatalogRouteParams } from './params/catalogParams';
import type { CellarRouteParams, CellarTabParams } from './params/cellarParams';
import type { CommunityRouteParams } from './params/communityParams';
import type { ListScanRouteParams } from './params/listScanParams';
import type { SommelierRouteParams, SommelierTabParams } from './params/sommelierParams';
import type { TransferRouteParams } from './params/transferParams';

export type TabParams = {
  Discover: undefined;
  Scan: undefined;
  Sommelier: SommelierTabParams;
  Cellar: CellarTabParams;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AdviceRouteParams &
  BottleScanRouteParams &
  CatalogRouteParams &
  CellarRouteParams &
  CommunityRouteParams &
  ListScanRouteParams &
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
