import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { repairText } from './repairText';

function repairLines(...lines) {
  return repairText(createTextBoxes(lines.join('\n'))).map(({ text }) => text);
}

it.each([
  ['Chianti......18,00', 'Chianti 18,00'],
  ['PinotNoir,ltaly2019', 'Pinot Noir, Italy 2019'],
  ["Barolo,'Bussia'", 'Barolo, "Bussia"'],
  ['R E D', 'RED'],
  ['Rioja 28E', 'Rioja 28€'],
  ['4, 50', '4,50'],
  ['16,006', '16,00€'],
  ["23'50€", '23,50€'],
  ['125ml4.50', '125ml 4.50'],
  ['Barolo DoCG', 'Barolo DOCG'],
  ['S55', '$55'],
  ['f9.50', '£9.50'],
  ['Barolo 2012 c55', 'Barolo 2012 ¤55'],
  ['$24 s29 s97', '$24 $29 $97'],
  ['16,75156,50', '16,75|56,50'],
  ['20200rvieto', '2020 Orvieto'],
  ['75 ct', '75 cl'],
  ['24/40 3oz/502', '24/40 3oz/5oz'],
  ['602 / 9o2', '6oz / 9oz'],
  ['bti 78', 'btl 78'],
  ['fles E31,-', 'fles ¤31,-'],
  ['PasO Robles', 'Paso Robles'],
  ["Clos de I'Oratoire", "Clos de l'Oratoire"],
  ['II Bruciato', 'Il Bruciato'],
  ["Vouvray “Le Mont', Huet", 'Vouvray "Le Mont", Huet'],
  ['Prosecco, lItaly', 'Prosecco, Italy'],
  ["pheasant ' s tears", "pheasant's tears"],
  ['Morgon " Cote du Py " AOP', 'Morgon "Cote du Py" AOP'],
])('corrects "%s" to "%s"', (text, expectedText) => {
  expect(repairLines(text)).toEqual([expectedText]);
});

it('reads a trailing 6 as a euro sign where the other prices have one', () => {
  expect(repairLines('21€', '286', '34€')).toEqual(['21€', '28€', '34€']);
});

it('keeps a trailing 6 where no price has a sign', () => {
  expect(repairLines('21', '286', '34')).toEqual(['21', '286', '34']);
});

it('keeps a trailing 6 of a price in the usual range', () => {
  expect(repairLines('21€', '36', '34€')).toEqual(['21€', '36', '34€']);
});

it('keeps a trailing 6 of a bin number', () => {
  expect(repairLines('205   Rioja   21€', '206   Toro    34€')).toContain('206');
});

it('reads cents where most prices have a sign before them', () => {
  expect(repairLines('6¤50', '13¤00', '29€00', '2300')).toEqual([
    '6€50',
    '13€00',
    '29€00',
    '23€00',
  ]);
});

it('ignores a stray glyph inside one price', () => {
  expect(repairLines('1¤50', '130', '290')).toEqual(['150', '130', '290']);
});

it('restores a decimal point where the other prices have one', () => {
  expect(repairLines('17.95', '1850', '23.95', '25.00')).toContain('18.50');
});

it('keeps a high whole price where prices can be whole', () => {
  expect(repairLines('7.50', '8.50', '9.50', '28', '450')).toContain('450');
});

it.each(['74-50', '74·50'])('reads "%s" as one price among decimal prices', text => {
  expect(repairLines('17.95', text, '23.95', '25.00')).toContain('74.50');
});

it('keeps a glass and a bottle price that a dash joins', () => {
  expect(repairLines('9-35', '11-40', '12-45', '8.50')).toContain('9-35');
});

it('reads a point as a separator among pairs of whole prices', () => {
  expect(repairLines('9 · 36', '11 · 44', '12 · 48', '17.68')).toContain('17 · 68');
});

it('keeps a vintage that stands in the column of decimal prices', () => {
  expect(repairLines('17.95', '2015', '23.95', '25.00')).toContain('2015');
});

it('keeps a pour that titles a column of decimal prices', () => {
  expect(repairLines('750', '7.95', '9.95', '12.00')).toContain('750');
});

it('reads look-alike letters as digits in a column of numbers', () => {
  expect(repairLines('139 / 625', '119 / 525', '185 / 995', 'ISS / 6so').at(-1)).toBe('155 / 650');
});

it('keeps the unit of a volume in a column of numbers', () => {
  expect(repairLines('24,50', '19,00', '34,00', '0,75l').at(-1)).toBe('0,75l');
});

it('splits glass and bottle prices that a dot joins', () => {
  expect(repairLines('17.68', '18.72', '14.56')).toEqual(['17 · 68', '18 · 72', '14 · 56']);
});

it('keeps usual cents that happen to be four times the units', () => {
  expect(repairLines('22.95', '24.95', '26.95')).toEqual(['22.95', '24.95', '26.95']);
});

it('reads an F as a currency sign between slashes too', () => {
  expect(repairLines('F7.25/F28.95')).toEqual(['¤7.25/¤28.95']);
});
