import times from 'lodash/times';
import { encodeTable } from './columns';
import { decodeLazyRows, encodeLazyTable } from './lazyTable';

const FIELDS = ['name', 'grapes'];
const ROWS = times(300, index => ({ name: `Cuvée "${index}"`, grapes: [`Grape ${index % 7}`] }));

function decodeRows(fields = FIELDS) {
  const table = encodeLazyTable(encodeTable(ROWS, FIELDS), fields);
  return decodeLazyRows(JSON.parse(JSON.stringify(table)));
}

test('decoding restores the rows', () => {
  expect([...decodeRows()]).toEqual(ROWS);
});

test('rows have only the selected fields', () => {
  expect(decodeRows(['name'])[200]).toEqual({ name: ROWS[200].name });
});

test('array methods visit every row', () => {
  expect(decodeRows().filter(row => row.name)).toHaveLength(ROWS.length);
});

test('a row is the same object on each read', () => {
  const rows = decodeRows();
  expect(rows[5]).toBe(rows[5]);
});

test('an index past the last row gives undefined', () => {
  expect(decodeRows()[ROWS.length]).toBeUndefined();
});
