import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../types';

/** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
const BARCODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** Detects barcodes on iOS. Android has no object output; see useBarcodeOutput.android.ts. */
export function useBarcodeOutput(onBarcode: CameraPreviewProps['onBarcode']): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value) {
          onBarcode?.(object.value);
        }
      }
    },
  });
}
