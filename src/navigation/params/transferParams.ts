export type TransferRouteParams = {
  Import: undefined;
  Export: undefined;
  PastWines: undefined;
};
