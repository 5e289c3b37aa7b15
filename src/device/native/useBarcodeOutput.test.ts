import { renderHook } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useBarcodeOutput as useIosOutput } from './useBarcodeOutput';
import { useBarcodeOutput as useAndroidOutput } from './useBarcodeOutput.android';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function scanOnIos(type, value) {
  const [{ types, onObjectsScanned }] = useObjectOutput.mock.lastCall;
  onObjectsScanned(types.includes(type) ? [{ type, value, cornerPoints: [] }] : []);
}

function scanOnAndroid(format, rawValue) {
  const [{ barcodeFormats, onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;
  onBarcodeScanned(barcodeFormats.includes(format) ? [{ format, rawValue }] : []);
}

describe.each([
  ['iOS', useIosOutput, scanOnIos],
  ['Android', useAndroidOutput, scanOnAndroid],
])('%s', (_platform, useOutput, scanCode) => {
  const onBarcode = jest.fn();

  beforeEach(() => {
    renderHook(() => useOutput(onBarcode));
  });

  test.each([
    ['ean-13', '4006381333931'],
    ['ean-8', '73513537'],
    ['upc-e', '04252614'],
  ])('reports the digits of %s', (format, digits) => {
    scanCode(format, digits);

    expect(onBarcode).toHaveBeenCalledWith(digits);
  });

  test('ignores a code that could not be decoded', () => {
    scanCode('ean-13', undefined);

    expect(onBarcode).not.toHaveBeenCalled();
  });
});
