export type SommelierTabParams = { wineId?: string } | undefined;

export type SommelierRouteParams = {
  SommelierMemory: undefined;
  Guide: undefined;
  GuideArticle: { articleId: string };
};
