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
    [1, 2, expect.stringContaining('second table')],
  ],
  ['consecutive counts under Amount', ['Wine,Amount', 'Alder,1', 'Birch,2', 'Cedar,3'], [1, 2, 3]],
  ['cases in parentheses', ['Wine,Qty (cases),Qty (btls),Size', 'Alder,2,3,6x75cl'], [15]],
  ['sums and cases in a count', ['Vin;Qté', 'Alder;6+3', 'Birch;2 cartons de 6'], [9, 12]],
  [
    'counts in the names',
    ['Wine', '2 x Alder', 'Birch x3', 'Cedar (6 bottles)', 'Tawny 10 Years'],
    [2, 3, 6, 1],
  ],
  [
    'a drunk date',
    ['Wine,Qty,Drunk on', 'Alder,6,2023-12-24', 'Birch,1,2023-12-24', 'Cedar,2,'],
    [6, 'Already drunk', 2],
  ],
  [
    'a drunk date and lowered counts',
    ['Wine,Qty,Drunk on', 'Alder,1,2023-12-24', 'Birch,0,2023-12-24'],
    [1, 'Already drunk'],
  ],
  [
    'a drunk date on a purchase',
    ['Wine,Bought,Drunk on', 'Alder,6,2023-12-24', 'Birch,2,'],
    [5, 2],
  ],
  ['a drunk date in every row', ['Wine,Qty,Drunk on', 'Alder,2,2023-12-24'], ['Already drunk']],
  ['a drunk flag', ['Wine,Qty,Drunk', 'Alder,3,Yes', 'Birch,2,No'], ['Already drunk', 2]],
  ['an opened flag', ['Wine,Qty,Opened', 'Alder,3,Yes', 'Birch,2,No'], [3, 2]],
  [
    'a heading of two categories',
    ['Wijn,Jaar,Prijs', 'Frankrijk - rood,,', 'Alder,,'],
    ['A heading, not a wine', 1],
  ],
  [
    'a total in words',
    ['Wine,Year', 'Alder,2019', 'Total bottles: 1,'],
    [1, 'A total, not a wine'],
  ],
  ['bottles in and out', ['Vino;Entradas;Salidas', 'Alder;6;2'], [4]],
  ['a bottle’s number', ['Wine,Btls,Bottle #', 'Alder,3,101'], [3]],
  [
    'a wish list flag',
    ['Wine,Qty,Wish list', 'Alder,3,false', 'Birch,1,true'],
    [3, 'On your wish list'],
  ],
  ['an empty slot', ['Slot,Wine', 'A1,Alder', 'A2,(empty)'], [1, 'An empty slot']],
  [
    'statuses under an unknown header',
    ['Wine,Fate', 'Alder,In cellar', 'Birch,Drunk'],
    [1, 'Already drunk'],
  ],
  ['bottles per case', ['Vin;Kasser;Flasker pr. kasse', 'Alder;2;6'], [12]],
  ['headers with slashes', ['Wine/Description,Qty', 'Alder,2'], [2]],
])('the stock of a spreadsheet with %s', (_name, lines, expected) => {
  expect(readStock(lines)).toEqual(expected);
});

test('a quantity beside one drunk date has a warning', () => {
  const [row] = readRows('Wine,Qty,Drunk on', 'Alder,6,2023-12-24', 'Birch,2,');
  expect(row.warnings).toEqual([expect.stringContaining('bottles you have now')]);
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

test.each([
  ['Yum (1-5)', '4'],
  ['Yum', '★★★★'],
  ['Yum', '8/10'],
  ['Oordeel', '"8,5"'],
  ['Sua nota (0 a 10)', '8'],
])('the column "%s" with %s is a rating', (header, cell) => {
  expect(readRows(`Wine,Year,${header}`, `Alder,2019,${cell}`)[0].tasting?.rating).toBe(4);
});

test.each([
  ['in_stock', 'false', 'true'],
  ['Qty', '0', '2'],
])('ratings of only the wines whose %s is %s are tastings', (header, drunkCell, stockCell) => {
  const rows = readRows(`Wine,${header},Rating`, `Alder,${drunkCell},4`, `Birch,${stockCell},`);
  expect(rows[0].tasting?.rating).toBe(4);
});

test('a status that says nothing about stock is kept in the note', () => {
  expect(readRows('Wine,Qty,Status', 'Alder,2,Hold')[0].bottle?.note).toBe('Status: Hold');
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

test.each([
  ['Alder,Magnum 1.5', 1500],
  ['Alder,Bottle 0.75', 750],
  ['Alder,1/2 bottle', 375],
  ['Alder (Magnum),', 1500],
  ['Alder 375ml 2009,', 375],
])('the row "%s" has a size of %d ml', (line, sizeMl) => {
  expect(readRows('Wine,Size', line)).toMatchObject([
    { wine: { name: 'Alder' }, bottle: { sizeMl, note: '' } },
  ]);
});

test.each([
  ['Wine,75cl,Magnum', { sizeMl: 750 }, { sizeMl: 1500 }],
  ['Wine,Qty Cellar,Qty Fridge', { location: 'Cellar' }, { location: 'Fridge' }],
])('each count under "%s" becomes an entry', (header, first, second) => {
  expect(readRows(header, 'Alder,6,1').map(row => row.bottle)).toMatchObject([
    { ...first, quantity: 6 },
    { ...second, quantity: 1 },
  ]);
});

test('years under From and To are the drink window', () => {
  expect(readRows('Wine,Year,From,To', 'Alder,2015,2022,2035')[0].bottle).toMatchObject({
    drinkFrom: 2022,
    drinkBy: 2035,
  });
});

test('a date with dots has the day first', () => {
  expect(readRows('Wein;Kaufdatum', 'Alder;12.03.2022')).toMatchObject([
    { ambiguousDate: null, bottle: { purchaseDate: '2022-03-12' } },
  ]);
});

test('the score of a drunk wine is kept as a past wine’s note', () => {
  expect(readRows('Wine,Qty,Score', 'Alder,0,93')[0].bottle).toMatchObject({
    quantity: 0,
    note: 'Score: 93',
  });
});

test('a journal keeps the place and price in the notes', () => {
  const [row] = readRows('Date,Wine,Rating,Where,Price', '2023-12-24,Alder,4,Bistro,$9');
  expect(row.tasting?.notes).toBe('Where: Bistro\nPrice: $9');
});

test('the price under "Price (case)" is divided by the case size', () => {
  expect(readRows('Wine,Case size,Price (case)', 'Alder,12,744')[0].bottle?.price).toBe(62);
});

test.each([
  ['Champagne', 'sparkling'],
  ['Sauternes', 'dessert'],
  ['Vouvray', 'white'],
  ['Alsace Muscat', 'white'],
])('a white %s has the type %s', (appellation, expected) => {
  expect(readRows('Domaine;Appellation;Couleur', `Alder;${appellation};Blanc`)[0].wine.type).toBe(
    expected,
  );
});

test('a score under Terningkast is out of 6', () => {
  expect(readRows('Vin;Terningkast', 'Alder;6')[0].tasting?.rating).toBe(5);
});

test.each([
  ['sizes', ['Wine,Year,Inh', 'Alder,2019,150', 'Birch,2019,75'], { sizeMl: 1500 }],
  [
    'late years',
    ['Wine,Year,Tidigast,Senast', 'Alder,2016,2023,2035'],
    { drinkFrom: 2023, drinkBy: 2035 },
  ],
  ['years soon after the vintage', ['Wine,Year,Got', 'Alder,2016,2018'], { drinkBy: null }],
])('an unknown column of %s', (_name, lines, expected) => {
  expect(readRows(...lines)[0].bottle).toMatchObject(expected);
});

test('an unknown column of names beside the wine is its producer', () => {
  expect(readRows('Viña;Nombre;Año', 'Alder;Reserva;2019')[0].wine.wineryName).toBe('Alder');
});

test('an unknown text column names a wine that has only a producer', () => {
  expect(readRows('Wijnhuis;Type;Benaming', 'Alder;Rood;Solstice')[0].wine.name).toBe('Solstice');
});
