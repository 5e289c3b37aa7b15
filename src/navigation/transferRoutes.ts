import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import type { RouteTable } from './routes';

export type TransferRouteParams = {
  Import: undefined;
  Export: undefined;
};

export const TRANSFER_ROUTES: RouteTable<TransferRouteParams> = {
  Import: { component: ImportScreen, path: 'import' },
  Export: { component: ExportScreen, path: 'export' },
};
