import { findOwnRecord } from '@corklight/core/advice/ownRecord';
import { DAY_MS } from '@corklight/core/primitives';
import type { WineSummary } from '@corklight/core/wine';
import { useStore } from 'zustand';
import { getDismissedScanStore } from '../stores/dismissedScans';
import { useRecentScans } from '../stores/scans/recentScans';
import { useIsDownloaded, useReplica } from './useCellar';
import { useOwnReviews } from './useMemberHistory';
import { useWineSummaries } from './useWines';

/** Someone who scanned a whole shelf is not asked about every bottle. */
const MAX_CANDIDATE_COUNT = 3;
const MAX_SCAN_AGE_MS = 30 * DAY_MS;

/** A recently scanned wine that the member has not rated, cellared or dismissed. */
export function useUnratedScan(userId: string): WineSummary | null {
  const scannedIds = useRecentScans()
    .filter(({ scannedAt }) => scannedAt === null || Date.now() - scannedAt < MAX_SCAN_AGE_MS)
    .flatMap(scan => scan.wineId ?? []);
  const dismissedIds = useStore(getDismissedScanStore(userId), state => state.wineIds);
  const tables = useReplica(state => state.contents.tables);
  const isJournalKnown = useIsDownloaded('tastings');
  const reviews = useOwnReviews();
  const unratedIds = scannedIds
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      id => isJournalKnown && !dismissedIds.includes(id) && !findOwnRecord(id, tables, reviews),
    );
  return useWineSummaries(unratedIds).data?.at(0) ?? null;
}
