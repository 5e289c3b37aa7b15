import { readFileSync } from 'node:fs';
import { AppError } from '@corklight/core/errors';
import { minBy } from 'lodash';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { createPipeline, decodePhoto } from '../ocr/photo';

const MAX_SIDE_LENGTH = 2400;
/** ZXing follows rows and columns, so it misses a code that is tilted by more than about 20°. */
const ROTATIONS_IN_DEGREES = [0, 30, 60];

// By default the library downloads its WebAssembly module from a CDN.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Resolves to the digits of the EAN or UPC code that is nearest to the center of `photo`. */
export async function decodeBarcode(photo: Buffer): Promise<string> {
  const image = await decodePhoto(photo, MAX_SIDE_LENGTH);
  for (const degrees of ROTATIONS_IN_DEGREES) {
    const { data, info } = await createPipeline(image)
      .rotate(degrees, { background: 'white' })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const codes = await readBarcodes(
      { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' },
      { formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'] },
    );
    const centralCode = minBy(codes, ({ position: { topLeft, bottomRight } }) =>
      Math.hypot(topLeft.x + bottomRight.x - width, topLeft.y + bottomRight.y - height),
    );
    if (centralCode) {
      return centralCode.text;
    }
  }
  throw new AppError(
    'invalid-argument',
    'We couldn’t find a barcode in that photo. Try a sharper one, or type the number.',
  );
}
