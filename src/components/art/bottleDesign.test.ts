import { designBottle } from './bottleDesign';

const wine = { name: 'Margaux', wineryName: 'Château du Tertre', type: 'red', grapes: ['Merlot'] };

test.each([
  [{}, 'bordeaux'],
  [{ grapes: ['Pinot Noir'] }, 'burgundy'],
  [{ type: 'white', grapes: ['Gewürztraminer'] }, 'flute'],
  [{ type: 'sparkling', grapes: ['Pinot Noir'] }, 'champagne'],
  [{ type: 'fortified' }, 'port'],
])('a wine with %j gets the %s shape', (overrides, expected) => {
  expect(designBottle({ ...wine, ...overrides }).shape).toBe(expected);
});

test('the monogram skips generic words of the winery name', () => {
  expect(designBottle(wine).monogram).toBe('T');
});
