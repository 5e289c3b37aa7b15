import { GuideArticleScreen } from '../screens/GuideArticleScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { SommelierMemoryScreen } from '../screens/SommelierMemoryScreen';
import type { SommelierRouteParams } from './params/sommelierParams';
import type { RouteTable } from './routes';

export const SOMMELIER_ROUTES: RouteTable<SommelierRouteParams> = {
  SommelierMemory: { component: SommelierMemoryScreen },
  Guide: { component: GuideScreen, path: 'guide' },
  GuideArticle: { component: GuideArticleScreen, path: 'guide/:articleId' },
};
