import { readCsvFile } from '../readImportFile';

const readRows = (...lines) => readCsvFile(Buffer.from(`${lines.join('\n')}\n`)).rows;
const readNames = (...lines) => readRows(...lines).map(row => row.wine.name);

test.each(['Expert Rating', 'Points'])('"%s" does not fill an empty personal rating', header => {
  const rows = readRows(`Wine,Qty,${header},My rating`, 'Alder,1,94,', 'Birch,1,90,2');
  expect(rows.map(row => row.tasting?.rating)).toEqual([undefined, 2]);
});

test('the total of partial scores is the rating', () => {
  expect(readRows('Wine,Nose score,Total score', 'Alder,3,19')[0].tasting?.rating).toBe(5);
});

test('an unknown column beside the name separates wines of different vintages', () => {
  const names = readNames(
    'Producer,Wine,Hillside,Year',
    'Alder,Barbaresco,Ovello,2015',
    'Alder,Barbaresco,Asili,2016',
  );
  expect(names).toEqual(['Barbaresco Ovello', 'Barbaresco Asili']);
});

test.each([
  ['Old Block', 'Syrah Old Block'],
  ['dark and peppery', 'Syrah'],
])('the description "%s" between producer and grape gives the name "%s"', (cell, expected) => {
  expect(readNames('Producer,Description,Varietal', `Alder,${cell},Syrah`)).toEqual([expected]);
});

test.each(['My mark', 'How much did you like it? (1-5)'])(
  'scores under "%s" are ratings',
  header => {
    expect(readRows(`Wine,${header}`, 'Alder,4')[0].tasting?.rating).toBe(4);
  },
);

test.each(['Verdict', 'Rating', 'Reaction'])(
  'words under "%s" give tastings and no bottles',
  header => {
    expect(readRows(`Wine,${header}`, 'Alder,Loved', 'Birch,Meh')).toMatchObject([
      { bottle: undefined, tasting: { rating: 5, notes: 'Original rating: Loved' } },
      { bottle: undefined, tasting: { rating: 2, notes: 'Original rating: Meh' } },
    ]);
  },
);

test('the condition of a bottle is not a rating', () => {
  expect(readRows('Wine,Condition', 'Alder,Excellent')[0].tasting).toBeUndefined();
});

test('a column of "Sí" and "No" does not hold countries', () => {
  const rows = readRows('Vino,¿Repetir?', 'Alder,Sí', 'Alder,Sí', 'Alder,No');
  expect(rows.map(row => row.wine.country)).toEqual(['', '', '']);
});

test('the host of a tasting is not the producer', () => {
  expect(readRows('Host,Wine,Stars', 'Pat,Alder,4')[0].wine.wineryName).toBe('');
});

test.each([
  ['feinherb', 'Steinberg feinherb'],
  ['saftig und lang', 'Steinberg'],
])('"%s" under Geschmack gives the name "%s"', (cell, expected) => {
  expect(readNames('Winzer,Wein,Geschmack', `Alder,Steinberg,${cell}`)).toEqual([expected]);
});

test('a drunk date beside a drunk flag dates the tasting', () => {
  const [row] = readRows('Wine,Opened?,Date opened,My score', 'Alder,yes,2024-03-14,4');
  expect(row.tasting?.tastedOn).toBe('2024-03-14');
});

test('a verdict beside a score is a note', () => {
  const [row] = readRows('Vino,Note,Voto', 'Alder,Buono,7');
  expect(row.tasting?.notes).toBe('Original rating: 7/10\nBuono');
});

test('a sentence among verdicts is kept as a past wine', () => {
  const rows = readRows('Wine,Verdict', 'Alder,Loved', 'Birch,Meh', 'Cedar,Needs food');
  expect(rows[2].bottle).toMatchObject({ quantity: 0, note: 'Verdict: Needs food' });
});
