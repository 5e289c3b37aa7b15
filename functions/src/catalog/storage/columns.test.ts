import { decode, encode } from '@msgpack/msgpack';
import times from 'lodash/times';
import { decodeColumns, encodeTable } from './columns';

function storeAndReadCells(cells) {
  const table = encodeTable(
    cells.map(cell => ({ cell })),
    ['cell'],
  );
  return times(cells.length, decodeColumns(decode(encode(table))).cell);
}

test('decoding restores repeated cells of each JSON type', () => {
  const cells = ['Cuvée "🍷"', 13.5, null, true, ['Merlot'], { avg: 4 }];
  expect(storeAndReadCells([...cells, ...cells])).toEqual([...cells, ...cells]);
});

test.each([255, 256, 65_535, 65_536])('decoding restores the last of %i distinct values', count => {
  expect(storeAndReadCells(times(count)).at(-1)).toBe(count - 1);
});
