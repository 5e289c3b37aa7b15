import { hasErrorCode } from '@corklight/core/errors';
import type { BottleScan, LabelScan } from '@corklight/core/bottle_scans/bottleScan';
import { formatVintage } from '@corklight/core/vintage';
import { useMutation } from '@tanstack/react-query';
import { lookUpBarcode, recognizeLabel, rememberBarcode } from '../api/bottleScans';
import { getDevice } from '../device/deviceRegistry';
import { getMember } from '../stores/account';
import { discardPhotos, readKeptPhoto } from '../stores/keptPhotos';
import { addRecentScan } from '../stores/recentScans';
import { showErrorToast } from '../stores/toast';
import { claimTokens } from '../stores/tokens';

export type ScanInput = { kind: 'label'; photoId: string } | { kind: 'barcode'; barcode: string };
export type ScanResult =
  | ({ kind: 'label'; photoId: string } & LabelScan)
  | ({ kind: 'barcode'; barcode: string } & BottleScan);

export interface ScannedWine {
  wineId: string;
  /** The year or "NV" on the label. */
  vintage?: string;
}

async function runScan(input: ScanInput): Promise<ScanResult> {
  if (input.kind === 'barcode') {
    return { ...input, ...(await lookUpBarcode(input.barcode)) };
  }
  try {
    return { ...input, ...(await recognizeLabel(await readKeptPhoto(input.photoId))) };
  } catch (error) {
    // The photo is kept for a retry, unless the photo itself is at fault.
    if (hasErrorCode(error, 'invalid-argument')) {
      await discardPhotos([input.photoId]);
    }
    throw error;
  }
}

interface BottleScanOptions {
  onConfirmed(wine: ScannedWine): void;
  onBarcodeMiss(barcode: string): void;
}

/** One label or barcode scan, from the request to the confirmed wine. */
export function useBottleScan({ onConfirmed, onBarcodeMiss }: BottleScanOptions) {
  const mutation = useMutation({ mutationFn: runScan });

  function confirmWine(result: ScanResult, wineId: string, barcodeToRemember: string | null): void {
    mutation.reset();
    getDevice().playHaptic('success');
    addRecentScan(wineId);
    const member = getMember();
    if (member && result.scanId) {
      void claimTokens(member.id, { kind: 'scan', refId: result.scanId, wineId });
    }
    if (barcodeToRemember) {
      rememberBarcode(barcodeToRemember, wineId).catch(showErrorToast);
    }
    const vintage = result.kind === 'label' ? formatVintage(result.reading) : '';
    onConfirmed({ wineId, vintage: vintage || undefined });
  }

  // Not called for a scan that was closed early, whose photo is therefore kept.
  function handleResult(result: ScanResult): void {
    if (result.kind === 'label') {
      void discardPhotos([result.photoId]);
    } else if (result.wineIds.length === 1) {
      confirmWine(result, result.wineIds[0], null);
    } else if (result.wineIds.length === 0) {
      onBarcodeMiss(result.barcode);
    }
  }

  return {
    /** Undefined while no scan is open. */
    input: mutation.variables,
    result: mutation.data,
    error: mutation.error,
    startScan: (input: ScanInput) => mutation.mutate(input, { onSuccess: handleResult }),
    closeScan: mutation.reset,
    confirmWine,
  };
}
export type BottleScanState = ReturnType<typeof useBottleScan>;
