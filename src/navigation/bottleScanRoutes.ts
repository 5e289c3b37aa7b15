import { MatchScanScreen } from '../screens/MatchScanScreen';
import { RecentScansScreen } from '../screens/RecentScansScreen';
import { SavedMatchesScreen } from '../screens/SavedMatchesScreen';
import { ScanComparisonScreen } from '../screens/ScanComparisonScreen';
import { ScanEditScreen } from '../screens/ScanEditScreen';
import { ScanResultScreen } from '../screens/ScanResultScreen';
import { WineMatchScreen } from '../screens/WineMatchScreen';
import type { BottleScanRouteParams } from './params/bottleScanParams';
import type { RouteTable } from './routes';

export const BOTTLE_SCAN_ROUTES: RouteTable<BottleScanRouteParams> = {
  ScanResult: { component: ScanResultScreen },
  ScanEdit: { component: ScanEditScreen, isForm: true },
  ScanComparison: { component: ScanComparisonScreen },
  RecentScans: { component: RecentScansScreen },
  WineMatch: { component: WineMatchScreen, path: 'match' },
  MatchScan: { component: MatchScanScreen, isForm: true },
  SavedMatches: { component: SavedMatchesScreen, path: 'matches' },
};
