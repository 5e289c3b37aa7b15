import { PastListsScreen } from '../screens/PastListsScreen';
import { SavedMatchesScreen } from '../screens/SavedMatchesScreen';
import { WineMatchScreen } from '../screens/WineMatchScreen';
import type { RouteTable } from './routes';

export type ScanTabParams = undefined;

export type ScanRouteParams = {
  WineMatch: { scannedWineId?: string } | undefined;
  SavedMatches: undefined;
  PastLists: undefined;
};

export const SCAN_ROUTES: RouteTable<ScanRouteParams> = {
  WineMatch: { component: WineMatchScreen },
  SavedMatches: { component: SavedMatchesScreen },
  PastLists: { component: PastListsScreen },
};
