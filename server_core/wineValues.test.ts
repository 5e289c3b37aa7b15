import { expandYear } from '@corklight/core/vintage';
import { parseAbv, parseVintage } from './wineValues';

test.each([
  ['2015', 2015, false],
  ['2015.0', 2015, false],
  ['2,015', 2015, false],
  ["'98", 1998, false],
  ['N.V.', null, true],
  ['1001', null, true],
  ['8888', null, true],
  ['9999', null, false],
])('parseVintage reads %s', (text, vintage, isNonVintage) => {
  expect(parseVintage(text)).toEqual({ vintage, isNonVintage });
});

test.each([
  ['13,5 %', 13.5],
  ['13.5% vol', 13.5],
  ['0.135', 13.5],
  ['0.1%', 0.1],
  ['135', null],
  ['strong', null],
])('parseAbv reads %s as %s', (text, expected) => {
  expect(parseAbv(text)).toBe(expected);
});

test.each([
  [26, 2026],
  [27, 2027],
  [28, 1928],
  [1998, 1998],
])('expandYear(%i) in 2026 gives %i', (year, expected) => {
  expect(expandYear(year, 2026)).toBe(expected);
});
