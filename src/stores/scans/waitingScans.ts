import { normalizeBarcode } from '@corklight/core/barcode';
import type { BottleScan, LabelScan } from '@corklight/core/bottle_scans/bottleScan';
import { AppError, hasErrorCode } from '@corklight/core/errors';
import { lookUpBarcode, recognizeBarcode, recognizeLabel } from '../../api/bottleScans';
import { getDevice } from '../../device/deviceRegistry';
import type { CompressedPhoto } from '../../device/types';
import type { WaitingScan } from '../formats/keptPhotos';
import { recentScanSchema, type RecentScan } from '../formats/recentScans';
import { discardPhotos, keptPhotoStores, readKeptPhoto, savePhotoFile } from '../keptPhotos';
import { recentScanStores, updateRecentScans } from './recentScans';

export type WaitingLabel = Extract<WaitingScan, { kind: 'label' }>;
export type WaitingBarcode = Exclude<WaitingScan, WaitingLabel>;

const MAX_WAITING_SCANS = 20;

/** Stores a scan before it is sent, so that a failure or a restart loses nothing. */
async function keepScan<Scan extends WaitingScan>(createScan: () => Promise<Scan>): Promise<Scan> {
  const store = keptPhotoStores.getCurrentStore();
  if (store.getState().bottles.length >= MAX_WAITING_SCANS) {
    throw new AppError(
      'resource-exhausted',
      `${MAX_WAITING_SCANS} scans are already waiting. Retry or discard one first.`,
    );
  }
  const scan = await createScan();
  store.setState(({ bottles }) => ({ bottles: [...bottles, scan] }));
  return scan;
}

export function keepLabelPhoto(photo: CompressedPhoto, missedBarcode: string | null) {
  return keepScan<WaitingLabel>(async () => ({
    kind: 'label',
    id: await savePhotoFile(photo),
    missedBarcode,
  }));
}

export function keepBarcodePhoto(photo: CompressedPhoto): Promise<WaitingBarcode> {
  return keepScan(async () => ({ kind: 'barcodePhoto', id: await savePhotoFile(photo) }));
}

export async function keepBarcode(barcode: string): Promise<WaitingBarcode> {
  const { bottles } = keptPhotoStores.getCurrentStore().getState();
  return (
    bottles.filter(scan => scan.kind === 'barcode').find(scan => scan.barcode === barcode) ??
    keepScan(async () => ({ kind: 'barcode', id: getDevice().createUuid(), barcode }))
  );
}

function createRecentScan(waitingScan: WaitingScan, result: BottleScan | LabelScan): RecentScan {
  return recentScanSchema.parse({
    ...waitingScan,
    ...result,
    ticketId: result.scanId,
    scannedAt: Date.now(),
    hasPhoto: waitingScan.kind === 'label',
  });
}

/**
 * Runs `sendScan` and moves its scan from the waiting to the recent ones. After a failure the scan
 * keeps waiting, unless its own content is at fault.
 */
async function resolveWaitingScan<Result extends { scan: RecentScan | null }>(
  scanId: string,
  sendScan: () => Promise<Result>,
): Promise<Result> {
  const waitingStore = keptPhotoStores.getCurrentStore();
  const recentStore = recentScanStores.getCurrentStore();
  const result = await sendScan().catch(async error => {
    if (hasErrorCode(error, 'invalid-argument')) {
      await discardPhotos([scanId], waitingStore);
    }
    throw error;
  });
  const { scan } = result;
  const { bottles } = waitingStore.getState();
  // The scan can have been discarded, or moved into an account, while the request was in flight.
  if (!bottles.some(({ id }) => id === scanId)) {
    return result;
  }
  if (scan) {
    updateRecentScans(scans => [scan, ...scans], recentStore);
  }
  if (scan?.hasPhoto) {
    waitingStore.setState({ bottles: bottles.filter(({ id }) => id !== scanId) });
  } else {
    await discardPhotos([scanId], waitingStore);
  }
  return result;
}

export function readWaitingLabel(waitingScan: WaitingLabel) {
  return resolveWaitingScan(waitingScan.id, async () => {
    const result = await recognizeLabel(await readKeptPhoto(waitingScan.id));
    return { scan: createRecentScan(waitingScan, result) };
  });
}

/** The resolved `scan` is null if no wine has the barcode. */
export function readWaitingBarcode(waitingScan: WaitingBarcode) {
  return resolveWaitingScan(waitingScan.id, async () => {
    const { barcode } =
      waitingScan.kind === 'barcode'
        ? waitingScan
        : await recognizeBarcode(await readKeptPhoto(waitingScan.id));
    // No wine has a code with a wrong check digit, so that miss needs no connection.
    const result = normalizeBarcode(barcode) ? await lookUpBarcode(barcode) : null;
    const scan = result?.candidates.length ? createRecentScan(waitingScan, result) : null;
    return { scan, barcode };
  });
}
