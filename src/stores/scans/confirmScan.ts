import { formatVintage } from '@corklight/core/vintage';
import { isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import { getDevice } from '../../device/deviceRegistry';
import type { CompressedPhoto } from '../../device/types';
import { getMember } from '../account';
import { offerScanPhoto } from '../cellar/winePhotos';
import type { RecentScan } from '../formats/recentScans';
import { enqueueConfirmation } from './confirmationQueue';
import {
  addToComparison,
  getRecentScans,
  isCompared,
  updateRecentScan,
  updateRecentScans,
} from './recentScans';

interface ConfirmationOptions {
  photo?: CompressedPhoto | null;
  barcodeToLink?: string | null;
}

/** The year or "NV" of the scanned bottle. */
export function getScanVintage({ editedFields, reading }: RecentScan): string | undefined {
  const vintage = editedFields ?? reading;
  return (vintage && formatVintage(vintage)) || undefined;
}

/** Records that `scan` showed `wine`. It works offline, and joins a comparison that is under way. */
export function confirmScan(
  scan: RecentScan,
  wine: WineSummary,
  { photo, barcodeToLink }: ConfirmationOptions = {},
): void {
  const wineId = wine.id;
  const isComparing = getRecentScans().some(isCompared);
  updateRecentScans(scans =>
    scans.filter(other => other.id === scan.id || other.wineId !== wineId),
  );
  if (isComparing) {
    addToComparison(scan.id);
  }
  updateRecentScan(scan.id, { wineId });
  getDevice().playHaptic('success');

  const userId = getMember()?.id;
  if (!userId) {
    return;
  }
  // A wine that was found by a search earns nothing.
  const isScanResult = isPrivateWineId(wineId) || scan.candidates.some(({ id }) => id === wineId);
  if (scan.ticketId && isScanResult) {
    enqueueConfirmation(userId, { kind: 'tokens', wineId, ticketId: scan.ticketId });
  }
  if (barcodeToLink) {
    enqueueConfirmation(userId, { kind: 'barcode', wineId, barcode: barcodeToLink });
  }
  if (photo) {
    void offerScanPhoto(userId, wine, photo);
  }
}
