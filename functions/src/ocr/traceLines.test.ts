import { traceLines } from './traceLines';

const MAP_SIZE = 100;
const SETTINGS = { pixelThreshold: 0.3, minPixelCount: 10, unclipRatio: 1.5 };

function traceShape(isInside, imageSize = MAP_SIZE, settings = SETTINGS) {
  const data = Float32Array.from({ length: MAP_SIZE ** 2 }, (_value, index) =>
    Number(isInside((index % MAP_SIZE) + 0.5, Math.floor(index / MAP_SIZE) + 0.5)),
  );
  return traceLines(
    { data, width: MAP_SIZE, height: MAP_SIZE },
    { width: imageSize, height: imageSize },
    settings,
  );
}

test('measures a line in the pixels of the image', () => {
  const [line] = traceShape((x, y) => x > 10 && x < 70 && y > 20 && y < 26, 2 * MAP_SIZE);
  expect(line).toMatchObject({
    center: { x: 80, y: 46 },
    coreLength: 120,
    coreThickness: expect.closeTo(12),
  });
});

test('finds the angle of a tilted line', () => {
  const [line] = traceShape((x, y) => Math.abs(x - y) < 4);
  expect(line.angle).toBeCloseTo(Math.PI / 4);
});

test('follows an arc', () => {
  const getArcY = x => 40 + (x - 50) ** 2 / 150;
  const [line] = traceShape((x, y) => x > 10 && x < 90 && Math.abs(y - getArcY(x)) < 3);
  expect(Math.max(...line.centerLine.map(({ x, y }) => Math.abs(y - getArcY(x))))).toBeLessThan(1);
});

test('does not join lines across the edge of the map', () => {
  expect(traceShape((x, y) => (x < 20 || x > 80) && y > 20 && y < 26)).toHaveLength(2);
});

test.each([
  ['a narrow gap', 6, 0, 1],
  ['a wide gap', 30, 0, 2],
  ['a narrow gap between two rows', 6, 10, 2],
])('with maxGap, traces the parts around %s', (_description, gap, rowOffset, expectedCount) => {
  const isInside = (x, y) =>
    (x < 35 && Math.abs(y - 23) < 3) || (x > 35 + gap && Math.abs(y - 23 - rowOffset) < 3);
  expect(traceShape(isInside, MAP_SIZE, { ...SETTINGS, maxGap: 1 })).toHaveLength(expectedCount);
});

test('drops a component below minPixelCount', () => {
  expect(traceShape((x, y) => x < 3 && y < 3)).toEqual([]);
});
