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
