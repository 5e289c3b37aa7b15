import omit from 'lodash/omit';
import { buildBottle } from '../../../test/support/cellarRecords';
import { TABLE_FORMATS } from './cellarCache';

const parseBottles = records => TABLE_FORMATS.cellarBottles.schema.parse({ records }).records;

test('current records are not copied by parsing', () => {
  const records = [buildBottle(), buildBottle()];
  expect(parseBottles(records)).toBe(records);
});

test('every record that lacks a newer field gets its default', () => {
  const records = [buildBottle(), buildBottle()];
  expect(parseBottles(records.map(record => omit(record, 'drunkOn')))).toEqual(records);
});

test('records of another shape are rejected', () => {
  expect(() => parseBottles([buildBottle({ quantity: '3' })])).toThrow();
});
