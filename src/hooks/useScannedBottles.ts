import { isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import compact from 'lodash/compact';
import { useMemo } from 'react';
import type { RecentScan } from '../stores/formats/recentScans';
import { isCompared, useRecentScans } from '../stores/scans/recentScans';
import { estimateScan, type ScanEstimate } from '../stores/scans/scanEstimate';
import type { QueryState } from './queryState';
import { useReplica } from './useCellar';
import { useWineSummaries } from './useWines';

export interface ScannedBottle {
  scan: RecentScan;
  /** It has the vintage on the label, if that was read. */
  wine: WineSummary;
}

function useEstimateContext() {
  const recentScans = useRecentScans();
  const privateWines = useReplica(state => state.contents.tables.privateWines);
  return useMemo(() => ({ recentScans, privateWines }), [recentScans, privateWines]);
}

export function useScanEstimate(scan: RecentScan): ScanEstimate | null {
  const context = useEstimateContext();
  return useMemo(() => estimateScan(scan, context), [scan, context]);
}

export function applyScanVintage(wine: WineSummary, scan: RecentScan): WineSummary {
  const { vintage, isNonVintage } = scan.editedFields ?? scan.reading ?? wine;
  return { ...wine, vintage, isNonVintage };
}

/** The confirmed ones among `scans`. A scan whose wine was deleted is omitted. */
export function useConfirmedBottles(scans: RecentScan[]): QueryState<ScannedBottle[]> {
  const wines = useWineSummaries(compact(scans.map(scan => scan.wineId)));
  const bottles = scans.flatMap(scan => {
    const catalogCandidates = scan.candidates.filter(({ id }) => !isPrivateWineId(id));
    const wine = [...(wines.data ?? []), ...catalogCandidates].find(({ id }) => id === scan.wineId);
    return wine ? [{ scan, wine: applyScanVintage(wine, scan) }] : [];
  });
  return { ...wines, data: wines.data || bottles.length > 0 ? bottles : undefined };
}

/** The bottles in the tray, in the order scanned. A guest's unknown bottle is its estimate. */
export function useComparedBottles(): ScannedBottle[] {
  const context = useEstimateContext();
  const scans = useMemo(() => context.recentScans.filter(isCompared).reverse(), [context]);
  const estimatedBottles = useMemo(
    () =>
      scans.flatMap(scan => {
        const estimate = scan.wineId ? null : estimateScan(scan, context);
        return estimate ? [{ scan, wine: estimate.wine }] : [];
      }),
    [scans, context],
  );
  const bottles = [...(useConfirmedBottles(scans).data ?? []), ...estimatedBottles];
  return compact(scans.map(scan => bottles.find(bottle => bottle.scan === scan)));
}
