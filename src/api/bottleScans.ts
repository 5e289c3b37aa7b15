import {
  lookUpBarcodeContract,
  recognizeLabelContract,
  rememberBarcodeContract,
} from '@corklight/core/bottle_scans/bottleScan';
import { callFunction } from './callFunction';

/** Covers an upload on a weak signal and a cold start of the OCR engine. */
const LABEL_TIMEOUT_MS = 60_000;

export function recognizeLabel(image: string) {
  return callFunction(recognizeLabelContract, { image }, LABEL_TIMEOUT_MS);
}

export function lookUpBarcode(barcode: string) {
  return callFunction(lookUpBarcodeContract, { barcode });
}

export function rememberBarcode(barcode: string, wineId: string) {
  return callFunction(rememberBarcodeContract, { barcode, wineId });
}
