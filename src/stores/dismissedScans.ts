import { dismissedScansFormat } from './formats/dismissedScans';
import { createMemberStore } from './persistence';

const MAX_DISMISSED_SCANS = 50;

/** The scanned wines that Discover no longer asks the member to rate. */
export const getDismissedScanStore = createMemberStore(dismissedScansFormat, { wineIds: [] });

export function dismissScan(userId: string, wineId: string): void {
  getDismissedScanStore(userId).setState(({ wineIds }) => ({
    wineIds: [wineId, ...wineIds].slice(0, MAX_DISMISSED_SCANS),
  }));
}
