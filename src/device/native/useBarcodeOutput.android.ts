import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CameraPreviewProps } from '../types';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

/** Detects barcodes with ML Kit, which is linked on Android only (react-native.config.js). */
export function useBarcodeOutput(onBarcode: CameraPreviewProps['onBarcode']): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onBarcode?.(rawValue);
        }
      }
    },
    // An error concerns one frame; the scanner continues with the next.
    onError: console.warn,
  });
}
