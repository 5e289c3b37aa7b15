import { glassColors } from '../../theme/artColors';
import { designBottle } from './bottleDesign';

const wine = { name: 'Margaux', wineryName: 'Château du Tertre', type: 'red', grapes: ['Merlot'] };

test.each([
  [{}, 'bordeaux'],
  [{ grapes: ['Pinot Noir'] }, 'burgundy'],
  [{ type: 'white', grapes: ['Sauvignon Blanc'], region: 'Sancerre' }, 'burgundy'],
  [{ type: 'white', grapes: ['Gewürztraminer'] }, 'flute'],
  [{ grapes: ['Pinot Noir'], region: 'Alsace' }, 'flute'],
  [{ type: 'rose', grapes: ['Grenache'], region: 'Côtes de Provence' }, 'provence'],
  [{ type: 'sparkling', grapes: ['Pinot Noir'] }, 'sparkling'],
  [{ type: 'dessert' }, 'halfBottle'],
  [{ type: 'fortified' }, 'port'],
])('a wine with %j gets the %s shape', (overrides, expected) => {
  expect(designBottle({ ...wine, ...overrides }).shape).toBe(expected);
});

test('a sparkling rosé has pink glass', () => {
  const { glassColor } = designBottle({ ...wine, type: 'sparkling', name: 'Brut Rosé' });
  expect(glassColors.rose).toContain(glassColor);
});

test('the wines of one producer share a label layout', () => {
  expect(designBottle({ ...wine, name: 'Les Hauts' }).layout).toBe(designBottle(wine).layout);
});

test('the label of a wine with no producer shows its name', () => {
  expect(designBottle({ ...wine, wineryName: '' }).producer).toBe('Margaux');
});
