export type AdviceRouteParams = {
  Dinner: undefined;
  /** `tier` can come from a link, so the screen validates it. */
  TierCollection: { tier: string };
};
