export type CatalogRouteParams = {
  Search: undefined;
  /** `vintage` is the year or "NV" that a scan read; it prefills the cellar and tasting forms. */
  Wine: { wineId: string; vintage?: string; scanId?: string };
  Winery: { wineryId: string };
  Wineries: undefined;
  Style: { styleId: string };
  Styles: undefined;
  Picks: undefined;
  Favorites: undefined;
  Quiz: undefined;
  QuizResult: undefined;
  /** `purpose` completes "Sign up to …". */
  SignIn: { purpose: string };
};
