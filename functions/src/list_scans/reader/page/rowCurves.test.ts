import { range } from 'lodash';
import { fitRowCurves } from './rowCurves';

const PAGE_SIZE = { width: 1600, height: 2100 };

function createCurledPoint(x, y) {
  return { x, y: y + 0.03 * x + 0.00004 * (x - 700) ** 2 + 0.00003 * x * y };
}

it('gives a distant price the y of its wine on a tilted and curled page', () => {
  const names = range(200, 1800, 80).map(y =>
    range(100, 800, 100).map(x => createCurledPoint(x, y)),
  );
  const getRowY = fitRowCurves(names, PAGE_SIZE, 0.3);
  const error = getRowY(createCurledPoint(1450, 600)) - getRowY(createCurledPoint(100, 600));
  expect(Math.abs(error)).toBeLessThan(5);
});

it('leaves y unchanged when no line is long enough to have a direction', () => {
  expect(fitRowCurves([[{ x: 10, y: 20 }]], PAGE_SIZE, 1)({ x: 900, y: 300 })).toBe(300);
});

it('levels the rows on both leaves of a folded menu', () => {
  const createRow = (left, y) =>
    [0, 150, 300, 450, 600].map(offset => ({
      x: left + offset,
      y: y + 0.15 * Math.min(0, left + offset - 800),
    }));
  const rows = [200, 400, 600, 800].flatMap(y => [createRow(150, y), createRow(850, y)]);
  const getRowY = fitRowCurves(rows, { width: 1600, height: 1200 }, 0.3);
  const yValues = createRow(150, 500).map(getRowY);
  expect(Math.max(...yValues) - Math.min(...yValues)).toBeLessThan(1);
});
