import { renderLabel } from '../../../test/support/renderLabel';
import { getQuadCenter } from './geometry';
import { decodePhoto } from './photo';
import { readText } from './readText';

let lines;
beforeAll(async () => {
  const image = await decodePhoto(await renderLabel(['Sancerre', 'Loire', '2021']), 1600);
  lines = await readText(image, { detection: { sideLength: 640 } });
});

test('reads lines from top to bottom', () => {
  expect(lines.map(line => line.text)).toEqual(['Sancerre', 'Loire', '2021']);
});

test('returns outlines in the coordinates of the image, not of the detector input', () => {
  expect(Math.abs(getQuadCenter(lines[0].quad).x - 450)).toBeLessThan(10);
});
