export type ListScanRouteParams = {
  ListPhotos: undefined;
  ListScan: { listScanId: string };
  CorrectEntry: { listScanId: string; entryIndex: number; entryName: string; isMatched: boolean };
  PastLists: undefined;
};
