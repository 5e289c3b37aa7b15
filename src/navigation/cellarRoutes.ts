import type { WineType } from '@corklight/core/wine';
import { BottleFormScreen } from '../screens/BottleFormScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { PrivateWineFormScreen } from '../screens/PrivateWineFormScreen';
import { TastingFormScreen } from '../screens/TastingFormScreen';
import type { RouteTable } from './routes';

export type CellarRouteParams = {
  BottleForm: { wineId: string; vintage?: string };
  TastingForm: { wineId: string; vintage?: string };
  PrivateWineForm: {
    wineId?: string;
    name?: string;
    wineryName?: string;
    vintage?: string;
    type?: WineType | null;
    abv?: number | null;
    labelText?: string;
    next?: 'BottleForm' | 'TastingForm' | 'WineMatch';
  };
  Journal: undefined;
};

export const CELLAR_ROUTES: RouteTable<CellarRouteParams> = {
  BottleForm: { component: BottleFormScreen },
  TastingForm: { component: TastingFormScreen },
  PrivateWineForm: { component: PrivateWineFormScreen },
  Journal: { component: JournalScreen },
};
