import { SommelierMemoryScreen } from '../screens/SommelierMemoryScreen';
import type { RouteTable } from './routes';

export type SommelierTabParams = { wineId?: string } | undefined;

export type SommelierRouteParams = {
  SommelierMemory: undefined;
};

export const SOMMELIER_ROUTES: RouteTable<SommelierRouteParams> = {
  SommelierMemory: { component: SommelierMemoryScreen },
};
