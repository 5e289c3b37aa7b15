import { findOwnRecord } from '@corklight/core/advice/ownRecord';
import type { WineSummary } from '@corklight/core/wine';
import { useStore } from 'zustand';
import { getDismissedScanStore } from '../stores/dismissedScans';
import { useRecentScanStore } from '../stores/recentScans';
import { useIsDownloaded, useReplica } from './useCellar';
import { useOwnReviews } from './useMemberHistory';
import { useWineSummaries } from './useWines';

/** Someone who scanned a whole shelf is not asked about every bottle. */
const MAX_CANDIDATE_COUNT = 3;

/** A recently scanned wine that the member has not rated, cellared or dismissed. */
export function useUnratedScan(userId: string): WineSummary | null {
  const scannedIds = useRecentScanStore(state => state.wineIds);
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
