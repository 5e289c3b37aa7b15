import { getWineHeading } from './wineHeading';

const wine = {
  name: 'Merlot',
  wineryName: 'Barefoot',
  grapes: ['Merlot'],
  region: 'California',
  country: 'United States',
};

test('the title leads with the producer', () => {
  expect(getWineHeading(wine).title).toBe('Barefoot Merlot');
});

test('the title does not repeat a producer that the name contains', () => {
  expect(getWineHeading({ ...wine, name: 'Barefoot Bubbly' }).title).toBe('Barefoot Bubbly');
});

test.each([
  [{}, 'California · United States'],
  [{ name: 'California Merlot' }, 'United States'],
  [{ name: 'Reserve' }, 'Merlot · United States'],
  [{ name: 'Reserve', grapes: ['Merlot', 'Malbec'] }, 'Merlot blend · United States'],
  [{ grapes: [], region: '', country: '' }, ''],
])('the subtitle of a wine with %j is "%s"', (overrides, expected) => {
  expect(getWineHeading({ ...wine, ...overrides }).subtitle).toBe(expected);
});
