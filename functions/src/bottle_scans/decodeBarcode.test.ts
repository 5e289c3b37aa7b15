import sharp from 'sharp';
import { renderBarcode } from '../../../test/support/renderBarcode';
import { renderLabel } from '../../../test/support/renderLabel';
import { decodeBarcode } from './decodeBarcode';

const BARCODE = '2000000000015';

test.each([0, 20, 45, 75, 90, 135, 180])('reads a code that is rotated by %i°', async degrees => {
  const photo = await sharp(await renderBarcode(BARCODE))
    .rotate(degrees, { background: 'gray' })
    .jpeg()
    .toBuffer();
  expect(await decodeBarcode(photo)).toBe(BARCODE);
});

test('rejects a photo with no barcode', async () => {
  await expect(decodeBarcode(await renderLabel(['MEIOMI']))).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('couldn’t find a barcode'),
  });
});
