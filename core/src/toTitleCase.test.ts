import { toTitleCase } from './toTitleCase';

test.each([
  "Château d'Héron",
  "L'Esprit du Lac",
  "Finch's Creek GSM",
  'McHeron Saint-Joseph',
  'St Henri III',
  'De Falke',
])('restores %s from capitals', expected => {
  expect(toTitleCase(expected.toUpperCase())).toBe(expected);
});
