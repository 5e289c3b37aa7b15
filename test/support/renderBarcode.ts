import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

// By default the library downloads its WebAssembly module from a CDN.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });

/** Resolves to a PNG of the EAN-13 code. */
export async function renderBarcode(digits: string): Promise<Buffer> {
  const { svg } = await writeBarcode(digits, { format: 'EAN13' });
  return sharp(Buffer.from(svg), { density: 432 })
    .extend({ top: 200, bottom: 200, left: 80, right: 80, background: 'white' })
    .png()
    .toBuffer();
}
