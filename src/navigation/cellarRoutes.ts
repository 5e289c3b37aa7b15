import { BottleFormScreen } from '../screens/BottleFormScreen';
import { BottleScreen } from '../screens/BottleScreen';
import { CellarSummaryScreen } from '../screens/CellarSummaryScreen';
import { CollectionsScreen } from '../screens/CollectionsScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { PrivateWineFormScreen } from '../screens/PrivateWineFormScreen';
import { TastingFormScreen } from '../screens/TastingFormScreen';
import { TastingScreen } from '../screens/TastingScreen';
import { WinePickerScreen } from '../screens/WinePickerScreen';
import type { CellarRouteParams } from './params/cellarParams';
import type { RouteTable } from './routes';

export const CELLAR_ROUTES: RouteTable<CellarRouteParams> = {
  WinePicker: { component: WinePickerScreen, isForm: true },
  Bottle: { component: BottleScreen },
  BottleForm: { component: BottleFormScreen, isForm: true },
  CellarSummary: { component: CellarSummaryScreen, path: 'cellar/summary' },
  Collections: { component: CollectionsScreen, path: 'collections' },
  Journal: { component: JournalScreen, path: 'journal' },
  Tasting: { component: TastingScreen },
  TastingForm: { component: TastingFormScreen, isForm: true },
  PrivateWineForm: { component: PrivateWineFormScreen, isForm: true },
};
