import { readCsvFile } from '../readImportFile';

function readBottles(...lines) {
  const { rows } = readCsvFile(Buffer.from(`${lines.join('\n')}\n`));
  return rows.filter(row => row.bottle).map(({ wine, bottle }) => ({ ...wine, ...bottle }));
}

test.each([
  ['a two-row header', ['Wine,Year,Bottles,', ',,Bought,Left', 'Alder,2018,9,6', 'Birch,2019,9,2']],
  [
    'stacked tables',
    ['Wine,Year,Qty', 'Alder,2018,6', '', 'Qty,Wine,Year,Price', '2,Birch,2019,9'],
  ],
  ['adjacent tables', ['Wine,Year,Qty,,Wine,Year,Qty', 'Alder,2018,6,,Birch,2019,2']],
  ['a side summary', ['Wine,Year,Btls,,Type,Qty', 'Alder,2018,6,,Red,8', 'Birch,2019,2,,Total,8']],
  ['a column for each vintage', ['Wine,2018,2019', 'Alder,6,', 'Birch,,2']],
  ['a column for each wine', ['Wine,Alder,Birch', 'Year,2018,2019', 'Qty,6,2']],
  ['a footnote', ['Wine,Year,Qty', 'Alder,2018,6', 'Birch,2019,2', '', 'Checked in May,,']],
])('a sheet with %s gives the bottles of a plain table', (_name, lines) => {
  expect(readBottles(...lines)).toMatchObject([
    { name: 'Alder', vintage: 2018, quantity: 6 },
    { name: 'Birch', vintage: 2019, quantity: 2 },
  ]);
});

test('a rack map gives a bottle for each filled slot', () => {
  expect(readBottles(',1,2,3', 'A,Alder 2018,empty,Birch 2019')).toMatchObject([
    { name: 'Alder', quantity: 1, location: 'A, 1' },
    { name: 'Birch', quantity: 1, location: 'A, 3' },
  ]);
});

test('an unquoted comma is text where the numbers show its column', () => {
  expect(readBottles('Wine,Year,Qty', 'Alder,2018,6', 'Vouvray, Birch,2019,2')[1]).toMatchObject({
    name: 'Vouvray, Birch',
    quantity: 2,
  });
});
