import { CorrectEntryScreen } from '../screens/CorrectEntryScreen';
import { ListPhotosScreen } from '../screens/ListPhotosScreen';
import { MatchScanScreen } from '../screens/MatchScanScreen';
import { PastListsScreen } from '../screens/PastListsScreen';
import { RecentScansScreen } from '../screens/RecentScansScreen';
import { SavedMatchesScreen } from '../screens/SavedMatchesScreen';
import { WineListScreen } from '../screens/WineListScreen';
import { WineMatchScreen } from '../screens/WineMatchScreen';
import type { RouteTable } from './routes';

export type ScanRouteParams = {
  RecentScans: undefined;
  WineMatch: { scannedWineId?: string; vintage?: string } | undefined;
  MatchScan: undefined;
  SavedMatches: undefined;
  ListPhotos: undefined;
  WineList: { listScanId: string };
  CorrectEntry: { listScanId: string; entryIndex: number; entryName: string; isMatched: boolean };
  PastLists: undefined;
};

export const SCAN_ROUTES: RouteTable<ScanRouteParams> = {
  RecentScans: { component: RecentScansScreen },
  WineMatch: { component: WineMatchScreen, path: 'match' },
  MatchScan: { component: MatchScanScreen, isForm: true },
  SavedMatches: { component: SavedMatchesScreen, path: 'matches' },
  ListPhotos: { component: ListPhotosScreen },
  WineList: { component: WineListScreen },
  CorrectEntry: { component: CorrectEntryScreen, isForm: true },
  PastLists: { component: PastListsScreen, path: 'lists' },
};
