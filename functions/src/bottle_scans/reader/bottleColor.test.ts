import sharp from 'sharp';
import { renderLabel } from '../../../../test/support/renderLabel';
import { decodePhoto } from '../../ocr/photo';
import { findGlassColors } from './bottleColor';

const TEXT_BOUNDS = { left: -250, right: 250, top: -200, bottom: 200 };

test.each([
  ['black', '#140a0c', ['red']],
  ['mirroring blue', '#38424e', ['red']],
  ['pink', '#f0825a', ['rose']],
  ['yellow', '#c8b450', ['white']],
  ['green', '#4e8c2c', ['white', 'red']],
  ['dark brown', '#44291c', []],
  ['dim and faintly warm', '#6e6056', []],
])('%s glass, %s, fits %j', async (_description, bottleColor, expected) => {
  const image = await decodePhoto(await renderLabel([], { bottleColor }), 1600);
  expect(findGlassColors(image, 0, TEXT_BOUNDS)).toEqual(expected);
});

test('a pink area on one side of a dark label tells nothing', async () => {
  const photo = await sharp({
    create: { width: 800, height: 700, channels: 3, background: '#303850' },
  })
    .extend({ top: 200, background: '#f0825a' })
    .jpeg()
    .toBuffer();
  expect(findGlassColors(await decodePhoto(photo, 1600), 0, TEXT_BOUNDS)).toEqual([]);
});
