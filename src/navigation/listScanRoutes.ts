import { CorrectEntryScreen } from '../screens/CorrectEntryScreen';
import { ListPhotosScreen } from '../screens/ListPhotosScreen';
import { ListScanScreen } from '../screens/ListScanScreen';
import { PastListsScreen } from '../screens/PastListsScreen';
import type { ListScanRouteParams } from './params/listScanParams';
import type { RouteTable } from './routes';

export const LIST_SCAN_ROUTES: RouteTable<ListScanRouteParams> = {
  ListPhotos: { component: ListPhotosScreen },
  ListScan: { component: ListScanScreen },
  CorrectEntry: { component: CorrectEntryScreen, isForm: true },
  PastLists: { component: PastListsScreen, path: 'lists' },
};
