import sharp from 'sharp';
import { renderLabel } from '../../../test/support/renderLabel';
import { createPipeline, decodePhoto, renderPipeline } from './photo';

function createSolidImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: '#887766' } });
}

function expectRefusal(photo, message) {
  return expect(decodePhoto(photo, 1600)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining(message),
  });
}

let label;
beforeAll(async () => {
  label = await renderLabel(['Sancerre']);
});

test.each(['jpeg', 'png', 'webp'])('decodes a %s photo', async format => {
  const image = await decodePhoto(await sharp(label).toFormat(format).toBuffer(), 1600);
  expect(image.data).toHaveLength(900 * 1200 * 3);
});

test.each(['b-w', 'cmyk'])('converts a %s photo to RGB', async colorSpace => {
  const image = await decodePhoto(await sharp(label).toColourspace(colorSpace).toBuffer(), 1600);
  expect(image.data).toHaveLength(900 * 1200 * 3);
});

test('renders a greyscale pipeline as RGB', async () => {
  const image = await renderPipeline(createPipeline(await decodePhoto(label, 1600)).greyscale());
  expect(image.data).toHaveLength(900 * 1200 * 3);
});

test('scales a photo down to maxSideLength', async () => {
  const { width, height } = await decodePhoto(label, 600);
  expect([width, height]).toEqual([450, 600]);
});

test('applies the EXIF orientation', async () => {
  const photo = await sharp(label).withMetadata({ orientation: 6 }).toBuffer();
  const { width, height } = await decodePhoto(photo, 1600);
  expect([width, height]).toEqual([1200, 900]);
});

test('refuses a photo over 5 MB', () =>
  expectRefusal(Buffer.concat([label, Buffer.alloc(5 * 1024 * 1024)]), '5 MB'));

test('refuses a photo over 25 megapixels', async () =>
  expectRefusal(await createSolidImage(5001, 5000).jpeg().toBuffer(), '25 megapixel'));

test('refuses a blank photo', async () =>
  expectRefusal(await createSolidImage(800, 600).jpeg().toBuffer(), 'blank'));

test('refuses a photo that is one pixel high', async () =>
  expectRefusal(await createSolidImage(800, 1).png().toBuffer(), 'too small'));

test('refuses a truncated photo', () =>
  expectRefusal(label.subarray(0, label.length / 2), 'couldn’t be opened'));

test.each([
  ['an empty file', ''],
  ['text', 'not a photo'],
  ['an SVG image', '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>'],
])('refuses %s', (_name, content) => expectRefusal(Buffer.from(content), 'couldn’t be opened'));
