import { DinnerScreen } from '../screens/DinnerScreen';
import { TierCollectionScreen } from '../screens/TierCollectionScreen';
import type { AdviceRouteParams } from './params/adviceParams';
import type { RouteTable } from './routes';

export const ADVICE_ROUTES: RouteTable<AdviceRouteParams> = {
  Dinner: { component: DinnerScreen, path: 'dinner' },
  TierCollection: { component: TierCollectionScreen, path: 'tiers/:tier' },
};
