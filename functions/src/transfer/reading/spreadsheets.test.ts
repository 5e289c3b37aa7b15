import { readCsvFile } from './readImportFile';

const readRows = (...lines) => readCsvFile(Buffer.from(`${lines.join('\n')}\n`)).rows;
const readStock = lines => readRows(...lines).map(row => row.bottle?.quantity ?? row.skipReason);

test.each([
  ['bought less drunk', ['Wine,Bought,Drunk', 'Alder,6,2', 'Birch,3,3'], [4, 'Already drunk']],
  ['count words in headers', ['Wine,Qty Purchased,Bottles drunk', 'Alder,6,2'], [4]],
  [
    'a stray word under Bought',
    ['Wine,Bought', 'Alder,6', 'Birch,2', 'Cedar,some'],
    [6, 2, expect.stringContaining('whole number')],
  ],
  ['a year under Bought', ['Wine,Bought', 'Alder,2019'], [1]],
  ['quantities under #', ['Wine,#', 'Alder,6', 'Birch,2'], [6, 2]],
  ['row numbers under #', ['#,Wine', '1,Alder', '2,Birch'], [1, 1]],
  ['a quantity column beside #', ['#,Wine,Anzahl', '7,Alder,3', '2,Birch,4'], [3, 4]],
  ['prices under Amount', ['Wine,Amount', 'Alder,25', 'Birch,18'], [1, 1]],
  ['counts under Nombre', ['Domaine;Nombre', 'Alder;3'], [3]],
  ['an in-stock flag', ['Wine,Qty,In stock?', 'Alder,3,Yes', 'Birch,2,No'], [3, 'Already drunk']],
  ['cases and loose bottles', ['Wine,Cases,Bottles,Case size', 'Alder,2,1,6'], [13]],
  ['cases and their total', ['Wine,Cases,Bottles', 'Alder,2,12'], [12]],
  ['a case size in the size', ['Wine,Cases,Size', 'Alder,2,6x75cl'], [12]],
  ['cases of unknown size', ['Wine,Cases', 'Alder,2'], ['Counted in cases, with no case size']],
  ['a section heading', ['Wine,Year,Price', 'REDS,,', 'Alder,,'], ['A heading, not a wine', 1]],
  ['a description as the name', ['Description,Vintage,Qty', 'Alder,2019,2'], [2]],
  ['an initial and a current count', ['Wein;Anfangsbestand;Bestand aktuell', 'Alder;12;8'], [8]],
  [
    'a numeric in-cellar flag',
    ['wine,in_cellar,qty', 'Alder,1,6', 'Birch,0,2'],
    [6, 'Already drunk'],
  ],
  ['Italian counts', ['Vino;Q.tà', 'Alder;n. 2', 'Birch;3 bt'], [2, 3]],
  [
    'a second table',
    ['Wine,Qty', 'Alder,1', 'Birch,2', '', 'Shop,Price', 'Cedar,30'],
    [1, 2, expect.stringContaining('second table'), expect.stringContaining('second table')],
  ],
  ['headers with slashes', ['Wine/Description,Qty', 'Alder,2'], [2]],
])('the stock of a spreadsheet with %s', (_name, lines, expected) => {
  expect(readStock(lines)).toEqual(expected);
});

test.each([
  ['Wine,Qty,Drunk', 'Alder,6,2', 'bottles you have now'],
  ['Wine,Qty,Size', 'Alder,2,6x75cl', 'bottles, not cases'],
])('an ambiguous quantity under "%s" has a warning', (header, line, expected) => {
  expect(readRows(header, line)[0].warnings).toEqual([expect.stringContaining(expected)]);
});

test.each([
  ['Wine,Qty', 'Alder 2016 Reserve,1'],
  ['Wine,Qty', 'Alder Reserve (2016),1'],
  ['Wine,Year', 'Alder Reserve 2016,'],
  ['Wine,Year', '2016 Alder Reserve,2016'],
])('the vintage moves out of the name under "%s" in "%s"', (header, line) => {
  expect(readRows(header, line)).toMatchObject([
    { wine: { name: 'Alder Reserve' }, bottle: { vintage: 2016 } },
  ]);
});

test('a year that is not the vintage stays in the name', () => {
  expect(readRows('Wine,Year', '1924 Double Black,2021')[0].wine.name).toBe('1924 Double Black');
});

test('a grape in the type column names the wine', () => {
  expect(readRows('Winery,Type', 'Alder,Merlot')[0].wine).toMatchObject({
    name: 'Merlot',
    grapes: ['Merlot'],
  });
});

test('a ditto mark repeats the cell above', () => {
  const rows = readRows('Winery,Wine', 'Alder,Syrah', '"""",Merlot', 'ditto,Malbec');
  expect(rows.map(row => row.wine.wineryName)).toEqual(['Alder', 'Alder', 'Alder']);
});

test('a critic’s score is not a tasting', () => {
  expect(readRows('Wine,Qty,Score (RP)', 'Alder,1,93')[0].tasting).toBeUndefined();
});

test('scores under Note are ratings', () => {
  expect(readRows('Vin;Note', 'Alder;16/20')[0].tasting?.rating).toBe(4);
});

test('one mistyped rating does not change the scale of the others', () => {
  const rows = readRows('Wine,Rating', ...Array(10).fill('Alder,4'), 'Birch,6');
  expect(rows[0].tasting?.rating).toBe(4);
});

test('an unformatted percentage cell gives the alcohol', () => {
  expect(readRows('Wine,ABV', 'Alder,0.135')[0].wine.abv).toBe(13.5);
});

test('a drink window can end in a two-digit year', () => {
  expect(readRows('Wine,Drink', 'Alder,2022-30')[0].bottle).toMatchObject({
    drinkFrom: 2022,
    drinkBy: 2030,
  });
});
