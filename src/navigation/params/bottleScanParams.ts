/** The screen that receives the wine of a confirmed scan. */
export type ScanDestination = 'Wine' | 'WineMatch';

type WineMatchParams = {
  /** Null stands for the member's palate. */
  favoriteWineId?: string | null;
  scannedWineId?: string;
  vintage?: string;
  /** The saved match that was opened. */
  savedMatch?: { pairId: string; score: number };
};

/** `scanId` is the device's id of a waiting or recent scan. */
export type BottleScanRouteParams = {
  ScanResult: { scanId: string; destination?: ScanDestination };
  ScanEdit: { scanId: string };
  ScanComparison: undefined;
  RecentScans: undefined;
  WineMatch: WineMatchParams | undefined;
  MatchScan: undefined;
  SavedMatches: undefined;
};
