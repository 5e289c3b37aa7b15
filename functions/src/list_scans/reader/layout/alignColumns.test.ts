import { times } from 'lodash';
import { alignColumns } from './alignColumns';

it('makes the edges of a page in perspective vertical', () => {
  const boxes = times(20, index => ({
    text: 'Rioja',
    left: 200 - 6 * index,
    right: 1200 + 2 * index,
    centerY: 60 * index,
    height: 20,
    strokeWidth: 2,
    confidence: 1,
  }));
  const [first, ...others] = alignColumns(boxes);
  const deviations = others.flatMap(({ left, right }) => [left - first.left, right - first.right]);
  expect(Math.max(...deviations.map(Math.abs))).toBeLessThan(20);
});
