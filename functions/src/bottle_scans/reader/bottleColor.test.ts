import { range } from 'lodash';
import sharp from 'sharp';
import { renderLabel } from '../../../../test/support/renderLabel';
import { decodePhoto } from '../../ocr/photo';
import { findGlassTone } from './bottleColor';

const TEXT_BOUNDS = { left: -250, right: 250, top: -200, bottom: 200 };

test.each([
  ['black', '#140a0c', 'dark'],
  ['mirroring blue', '#38424e', 'dark'],
  ['pink', '#f0825a', 'pink'],
  ['yellow', '#c8b450', 'yellow'],
  ['green', '#4e8c2c', 'tinted'],
  ['dark brown', '#44291c', 'hidden'],
  ['dim and faintly warm', '#6e6056', 'hidden'],
])('%s glass, %s, is %s', async (_description, bottleColor, expected) => {
  const image = await decodePhoto(await renderLabel([], { bottleColor }), 1600);
  expect(findGlassTone(image, 0, TEXT_BOUNDS)).toBe(expected);
});

test('a pink area on one side of a dark label tells nothing', async () => {
  const photo = await sharp({
    create: { width: 800, height: 700, channels: 3, background: '#303850' },
  })
    .extend({ top: 200, background: '#f0825a' })
    .jpeg()
    .toBuffer();
  expect(findGlassTone(await decodePhoto(photo, 1600), 0, TEXT_BOUNDS)).toBe('hidden');
});

test('pink artwork beside the text is not glass', async () => {
  const stripes = range(0, 200, 20).map(
    y => `<rect y="${y}" width="800" height="10" fill="#c8502d"/>`,
  );
  const svg = `<svg width="800" height="900"><rect width="800" height="900" fill="#f5f5f0"/>
    <rect width="800" height="200" fill="#f0825a"/>${stripes.join('')}</svg>`;
  const image = await decodePhoto(await sharp(Buffer.from(svg)).jpeg().toBuffer(), 1600);
  expect(findGlassTone(image, 0, TEXT_BOUNDS)).toBe('hidden');
});
