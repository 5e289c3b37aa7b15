import { describeStyle, writePairings, writeTastingNotes } from './describeWine';
import { estimateWine } from './estimateWine';
import { parseTasteCell } from './tables/rows';

function createWine(name, overrides = {}) {
  const style = estimateWine({ name });
  return { name, ...style, ...style.taste, ...overrides };
}

function getPairingText(wine, tier) {
  return writePairings(wine).find(pairing => pairing.tier === tier).text;
}

test.each([
  ['red', [1.2, 3, 4.2, 4.8], 'a very full-bodied, dry red'],
  ['white', [1, 4.5, 1, 2.3], 'a light, dry white'],
  ['rose', [3.1, 2.8, 1, 1.8], 'a light, medium sweet rosé'],
  ['dessert', [4.8, 3.4, 1, 4.5], 'a full-bodied, very sweet dessert wine'],
])('a %s of taste %j is %s', (type, values, expected) => {
  expect(describeStyle(type, parseTasteCell(values))).toBe(expected);
});

test('notes name the flavors of the appellation', () => {
  expect(writeTastingNotes(createWine('Barolo'))).toContain('red cherry, rose petal and tar');
});

test('notes follow the given values, not the usual ones of the style', () => {
  expect(writeTastingNotes(createWine('Barolo', { tannin: 1.4 }))).toMatch(
    /barely feel the tannins/,
  );
});

test.each([
  ['LBV', /sweet fortified wine with notes of blackberry/],
  ['Bristol Cream', /sweet fortified wine/],
  ['Amontillado Medium', /medium sweet fortified wine/],
  ['Extra Dry Vermouth', /dry fortified wine/],
  ['Sangria', /sweet red/],
  ['Meritage', /dry red/],
])('the notes of %s match %s', (name, expected) => {
  expect(writeTastingNotes(createWine(name))).toMatch(expected);
});

test('notes of a white wine do not mention tannin', () => {
  expect(writeTastingNotes(createWine('Chablis'))).not.toMatch(/tannin/);
});

test('notes of an unoaked wine have no oak flavors', () => {
  expect(writeTastingNotes(createWine('California Unoaked Chardonnay'))).not.toMatch(
    /vanilla|butter/,
  );
});

test.each([
  ['Chianti Classico', 'beginner', /lasagna/],
  ['Chianti Classico', 'intermediate', /acidity/i],
  ['Chianti Classico', 'expert', /bistecca alla fiorentina/i],
  ['Pinotage', 'expert', /bobotie/],
  ['Manzanilla', 'beginner', /olives/i],
  ['Chianti', 'beginner', /tomato/],
  ['La Tâche', 'expert', /woodcock/],
  ['Muscat de Beaumes-de-Venise', 'beginner', /fruit tart/i],
  ['Tawny Port', 'beginner', /pecan pie/i],
])('the pairing of %s for tier %s matches %s', (name, tier, expected) => {
  expect(getPairingText(createWine(name), tier)).toMatch(expected);
});

test('a sweet wine gets its region’s desserts, not its savory dishes', () => {
  expect(getPairingText(createWine('Vouvray Moelleux'), 'expert')).toContain('Tarte Tatin');
});
