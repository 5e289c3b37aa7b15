import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PastWinesScreen } from '../screens/PastWinesScreen';
import type { TransferRouteParams } from './params/transferParams';
import type { RouteTable } from './routes';

export const TRANSFER_ROUTES: RouteTable<TransferRouteParams> = {
  Import: { component: ImportScreen, path: 'import' },
  Export: { component: ExportScreen, path: 'export' },
  PastWines: { component: PastWinesScreen, path: 'past-wines' },
};
