import { createTextSchema, normalizeText } from './text';

test.each([
  ['Château', 'chateau'],
  ['Weißburgunder', 'weissburgunder'],
  ['Moscato d’Asti', 'moscato d asti'],
  ['Œil de Perdrix', 'oeil de perdrix'],
  ['Skærsøgaard  Płochockich', 'skaersogaard plochockich'],
])('normalizeText converts %s to %s', (input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});

test('a text schema counts code points, not UTF-16 units', () => {
  expect(createTextSchema(1, 2).safeParse('🍷🍷').success).toBe(true);
  expect(createTextSchema(1, 2).safeParse('🍷🍷🍷').success).toBe(false);
});

test('a text schema trims before it counts', () => {
  expect(createTextSchema(1, 5).safeParse('   ').success).toBe(false);
});
