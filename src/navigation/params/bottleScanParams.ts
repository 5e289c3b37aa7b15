export type BottleScanRouteParams = {
  RecentScans: undefined;
  WineMatch: { scannedWineId?: string; vintage?: string } | undefined;
  MatchScan: undefined;
  SavedMatches: undefined;
};
