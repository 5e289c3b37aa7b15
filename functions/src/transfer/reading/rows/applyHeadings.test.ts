import { readCsvFile } from '../readImportFile';

function readLastRow(...lines) {
  return readCsvFile(Buffer.from(['Wine,Year,Qty', ...lines, ''].join('\n'))).rows.at(-1);
}

test.each([
  ['a color', ['REDS,,', 'Alder Sancerre,2019,1'], { type: 'red' }],
  ['a region', ['--- Rioja ---,,', 'Alder,2019,1'], { region: 'Rioja' }],
  ['a producer', ['Alder,,', 'Riesling,2019,1'], { wineryName: 'Alder' }],
  [
    'an outer heading',
    ['Whites,,', 'Loire,,', 'Alder,2019,1', 'Alsace,,', 'Birch,2019,1'],
    { type: 'white', region: 'Alsace' },
  ],
])('%s applies to the rows below it', (_name, lines, expected) => {
  expect(readLastRow(...lines).wine).toMatchObject(expected);
});

test.each([
  ['a sibling heading', ['Claret,,', 'Alder,2019,1', 'Loire,,', 'Birch,2019,1'], { type: null }],
  ['a color that the grape contradicts', ['Whites,,', 'Alder Merlot,2019,1'], { type: null }],
  [
    'a bare name among wines',
    ['Birch,2019,1', 'Prosecco,,', 'Alder,2019,1'],
    { type: null, region: '' },
  ],
  ['an occasion', ['Everyday,,', 'Alder Merlot,2019,1'], { wineryName: '' }],
  ['a wine without details', ['Merlot,2019,1', 'Alder,,', 'Riesling,2019,1'], { wineryName: '' }],
])('%s does not apply', (_name, lines, expected) => {
  expect(readLastRow(...lines).wine).toMatchObject(expected);
});

test('a wine that starts with a status word is no heading', () => {
  expect(readLastRow('Broken Hill,,', 'Alder,2019,2').bottle.quantity).toBe(2);
});

test('headings of racks give locations', () => {
  const row = readLastRow('Rack A,,', 'Alder,2019,1', 'Rack B,,', 'Birch,2019,1');
  expect(row.bottle.location).toBe('Rack B');
});

test.each([['Alder total,,6'], ['Razem,,18']])('the row "%s" is a total', line => {
  const row = readLastRow('Alder,2019,6', 'Birch,2019,6', 'Cedar,2019,6', line);
  expect(row.skipReason).toBe('A total, not a wine');
});

test.each([
  [['Barolo', 'Alder 2019', 'Champagne', 'Birch 2020']],
  [['Alder 2019', 'Rosé', 'Birch 2020', 'Merlot-Tannat', 'Cedar 2021']],
])('each line of %j is a bottle', names => {
  const { rows } = readCsvFile(Buffer.from(['Wine', ...names, ''].join('\n')));
  expect(rows.filter(row => row.bottle)).toHaveLength(names.length);
});
