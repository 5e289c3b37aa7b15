import { MAX_COMPARED_BOTTLES } from '@corklight/core/bottle_scans/compareBottles';
import { HOUR_MS } from '@corklight/core/primitives';
import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';
import { createUserStore } from '../createUserStore';
import { recentScansFormat, type RecentScan } from '../formats/recentScans';
import { removePhotoFiles } from '../keptPhotos';

const MAX_RECENT_SCANS = 30;
/** The tray serves one visit to a shop. */
const COMPARISON_LIFETIME_MS = 3 * HOUR_MS;

/** The scans that the server has read, confirmed or not, newest first. */
export const recentScanStores = createUserStore(
  recentScansFormat,
  { scans: [], comparisonMeal: '' },
  (guest, member) => ({
    scans: uniqBy([...guest.scans, ...member.scans], scan => scan.wineId ?? scan.id),
    comparisonMeal: guest.comparisonMeal || member.comparisonMeal,
  }),
);

export function useRecentScans(): RecentScan[] {
  return recentScanStores.useCurrentState(state => state.scans);
}

export function useRecentScan(scanId: string): RecentScan | undefined {
  return useRecentScans().find(scan => scan.id === scanId);
}

export function getRecentScans(): RecentScan[] {
  return recentScanStores.getCurrentStore().getState().scans;
}

export function isCompared({ comparedAt }: RecentScan): boolean {
  return comparedAt !== null && Date.now() - comparedAt < COMPARISON_LIFETIME_MS;
}

export function listPhotoIds(scans: RecentScan[]): string[] {
  return scans.filter(scan => scan.hasPhoto).map(scan => scan.id);
}

/** The newest scan can still be put in the tray after it is confirmed. */
function needsPhoto(scan: RecentScan, index: number): boolean {
  return scan.wineId === null || isCompared(scan) || index === 0;
}

/** Applies `update`, and removes the oldest scans and the photos that no screen shows any more. */
export function updateRecentScans(
  update: (scans: RecentScan[]) => RecentScan[],
  store = recentScanStores.getCurrentStore(),
): void {
  const previousScans = store.getState().scans;
  const scans = update(previousScans)
    .filter((scan, index) => index < MAX_RECENT_SCANS || isCompared(scan))
    .map((scan, index) =>
      scan.hasPhoto && !needsPhoto(scan, index) ? { ...scan, hasPhoto: false } : scan,
    );
  store.setState({ scans });
  void removePhotoFiles(difference(listPhotoIds(previousScans), listPhotoIds(scans)));
}

export function updateRecentScan(scanId: string, changes: Partial<RecentScan>): void {
  updateRecentScans(scans =>
    scans.map(scan => (scan.id === scanId ? { ...scan, ...changes } : scan)),
  );
}

export function removeRecentScan(scanId: string): void {
  updateRecentScans(scans => scans.filter(scan => scan.id !== scanId));
}

export function removeWineScans(userId: string, wineId: string): void {
  updateRecentScans(
    scans => scans.filter(scan => scan.wineId !== wineId),
    recentScanStores.getMemberStore(userId),
  );
}

export function useComparisonMeal(): string {
  return recentScanStores.useCurrentState(state => state.comparisonMeal);
}

export function setComparisonMeal(comparisonMeal: string): void {
  recentScanStores.getCurrentStore().setState({ comparisonMeal });
}

/** Returns false if the tray is full. The first bottle resets the previous comparison's meal. */
export function addToComparison(scanId: string): boolean {
  if (!getRecentScans().some(isCompared)) {
    setComparisonMeal('');
  }
  const otherScans = getRecentScans().filter(scan => isCompared(scan) && scan.id !== scanId);
  const hasFreeSlot = otherScans.length < MAX_COMPARED_BOTTLES;
  if (hasFreeSlot) {
    updateRecentScan(scanId, { comparedAt: Date.now() });
  }
  return hasFreeSlot;
}

export function clearComparison(): void {
  updateRecentScans(scans => scans.map(scan => ({ ...scan, comparedAt: null })));
}
