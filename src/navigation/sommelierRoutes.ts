import { SommelierMemoryScreen } from '../screens/SommelierMemoryScreen';
import type { SommelierRouteParams } from './params/sommelierParams';
import type { RouteTable } from './routes';

export const SOMMELIER_ROUTES: RouteTable<SommelierRouteParams> = {
  SommelierMemory: { component: SommelierMemoryScreen },
};
