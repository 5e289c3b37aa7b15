import uniq from 'lodash/uniq';
import { recentScansFormat } from './formats/recentScans';
import { createPersistedStore } from './persistence';

const MAX_RECENT_SCANS = 15;

export const useRecentScanStore = createPersistedStore(recentScansFormat, { wineIds: [] });

export function addRecentScan(wineId: string): void {
  useRecentScanStore.setState(({ wineIds }) => ({
    wineIds: uniq([wineId, ...wineIds]).slice(0, MAX_RECENT_SCANS),
  }));
}

export function clearRecentScans(): void {
  useRecentScanStore.setState({ wineIds: [] });
}
