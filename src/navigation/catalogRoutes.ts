import { CatalogSearchScreen } from '../screens/CatalogSearchScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { PicksScreen } from '../screens/PicksScreen';
import { QuizResultScreen } from '../screens/QuizResultScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StyleScreen } from '../screens/StyleScreen';
import { StylesScreen } from '../screens/StylesScreen';
import { WineriesScreen } from '../screens/WineriesScreen';
import { WineryScreen } from '../screens/WineryScreen';
import { WineScreen } from '../screens/WineScreen';
import type { CatalogRouteParams } from './params/catalogParams';
import type { RouteTable } from './routes';

export const CATALOG_ROUTES: RouteTable<CatalogRouteParams> = {
  Search: { component: CatalogSearchScreen, path: 'search' },
  Wine: { component: WineScreen, path: 'wines/:wineId' },
  Winery: { component: WineryScreen, path: 'wineries/:wineryId' },
  Wineries: { component: WineriesScreen, path: 'wineries' },
  Style: { component: StyleScreen, path: 'styles/:styleId' },
  Styles: { component: StylesScreen, path: 'styles' },
  Picks: { component: PicksScreen, path: 'picks' },
  Favorites: { component: FavoritesScreen, path: 'favorites' },
  Quiz: { component: QuizScreen, path: 'quiz', isForm: true },
  QuizResult: { component: QuizResultScreen, path: 'palate' },
  SignIn: { component: SignInScreen, isForm: true },
};
