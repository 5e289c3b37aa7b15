import { MatchScanScreen } from '../screens/MatchScanScreen';
import { RecentScansScreen } from '../screens/RecentScansScreen';
import { SavedMatchesScreen } from '../screens/SavedMatchesScreen';
import { WineMatchScreen } from '../screens/WineMatchScreen';
import type { BottleScanRouteParams } from './params/bottleScanParams';
import type { RouteTable } from './routes';

export const BOTTLE_SCAN_ROUTES: RouteTable<BottleScanRouteParams> = {
  RecentScans: { component: RecentScansScreen },
  WineMatch: { component: WineMatchScreen, path: 'match' },
  MatchScan: { component: MatchScanScreen, isForm: true },
  SavedMatches: { component: SavedMatchesScreen, path: 'matches' },
};
