import { isEqual } from 'lodash';
import { parseListCell } from '@corklight/core/knowledge/tables/rows';
import { findProducerOrigin, getOrigin, listAddressCodeOrigins } from './gazetteer';
import { PLACE_ROWS } from './places';
import { ADDRESS_CODE_FORMATS } from './postalCodes';
import { PRODUCER_ROWS } from './producers';

test('every row refers to a canonical region or country', () => {
  const names = [...PLACE_ROWS, ...PRODUCER_ROWS].map(([name]) => name);
  expect(() => names.map(getOrigin)).not.toThrow();
});

test.each(ADDRESS_CODE_FORMATS)('the codes of $country refer to its own regions', format => {
  const countries = Object.keys(format.prefixesByRegion).map(name => getOrigin(name).country);
  expect(new Set(countries)).toEqual(new Set([format.country]));
});

test.each([
  ['69420 Tupin', 'France', 'Rhône'],
  ['69460 Blacé', 'France', 'Beaujolais'],
  ['33040 Corno', 'Italy', 'Friuli-Venezia Giulia'],
  ['7170-107 Aldeia', undefined, 'Alentejo'],
  ['D-54338 Schweich', undefined, 'Mosel'],
])('the address %s with the country %s is in %s', (text, country, expected) => {
  expect(listAddressCodeOrigins(text, country)).toMatchObject([{ region: expected }]);
});

test('finds a producer without its generic words', () => {
  expect(findProducerOrigin('Pessegueiro')?.region).toBe('Douro');
});

test('every producer resolves to the origin of its own row', () => {
  const conflictingNames = PRODUCER_ROWS.flatMap(([originName, names]) =>
    parseListCell(names).filter(name => !isEqual(findProducerOrigin(name), getOrigin(originName))),
  );
  expect(conflictingNames).toEqual([]);
});

test.each(['Château', 'Domaine'])('the bare prefix %s is not a producer', prefix => {
  expect(findProducerOrigin(prefix)).toBeUndefined();
});

test('finds a French grower after the prefix Domaine', () => {
  expect(findProducerOrigin('Domaine Anne Gros')?.region).toBe('Burgundy');
});

test('does not take a domaine for a producer outside France', () => {
  expect(findProducerOrigin('Domaine Pessegueiro')).toBeUndefined();
});

test('does not take a château for the producer of the same name', () => {
  expect(findProducerOrigin('Château Pessegueiro')).toBeUndefined();
});

test('does not take a bottle count for a postal code', () => {
  expect(listAddressCodeOrigins('12000 BOUTEILLES', 'France')).toEqual([]);
});
