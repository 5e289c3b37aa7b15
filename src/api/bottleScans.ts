import {
  lookUpBarcodeContract,
  recognizeBarcodeContract,
  recognizeLabelContract,
  rememberBarcodeContract,
} from '@corklight/core/bottle_scans/bottleScan';
import { callFunction } from './callFunction';
import { runRequestAs } from './request';

/** Covers an upload on a weak signal and a cold start of the OCR engine. */
const PHOTO_TIMEOUT_MS = 60_000;

export function recognizeLabel(image: string) {
  return callFunction(recognizeLabelContract, { image }, PHOTO_TIMEOUT_MS);
}

export function recognizeBarcode(image: string) {
  return callFunction(recognizeBarcodeContract, { image }, PHOTO_TIMEOUT_MS);
}

export function lookUpBarcode(barcode: string) {
  return callFunction(lookUpBarcodeContract, { barcode });
}

export function rememberBarcode(userId: string, barcode: string, wineId: string) {
  return runRequestAs(userId, () => callFunction(rememberBarcodeContract, { barcode, wineId }));
}
