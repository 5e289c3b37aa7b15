import { readCsvFile } from '../readImportFile';

const readRows = (...lines) => readCsvFile(Buffer.from(`${lines.join('\n')}\n`)).rows;
const HEADER = 'Producer,Wine,Year';

test.each([
  ['is filled in a group', ['Alder,Syrah,2019', ',Merlot,2020'], 'Alder'],
  [
    'stays empty if other rows repeat theirs',
    ['Alder,Syrah,2019', 'Alder,Malbec,2019', ',Merlot,2020'],
    '',
  ],
  [
    'stays empty if it is an exception',
    ['Alder,Syrah,2019', 'Birch,Malbec,2019', ',Solstice,2020'],
    '',
  ],
  ['stays empty for another region', ['Alder,Barolo,2019', ',Chablis,2020'], ''],
  ['stays empty if the name is an estate', ['Alder,Syrah,2019', ',Château Birch,2020'], ''],
  ['does not take a heading', ['REDS,,', ',Old Block,2020'], ''],
  ['stays empty in a total', ['Alder,Syrah,2019', ',Total,'], ''],
])('an empty producer %s', (_name, lines, expected) => {
  expect(readRows(HEADER, ...lines).at(-1).wine.wineryName).toBe(expected);
});

test('a filled row has a warning', () => {
  expect(readRows(HEADER, 'Alder,Syrah,2019', ',Merlot,2020')[1].warnings).toEqual([
    expect.stringContaining('row above'),
  ]);
});

test('a producer alone above its wines is no bottle', () => {
  expect(readRows(HEADER, 'Alder,,', ',Merlot,2020')[0].skipReason).toBe('A heading, not a wine');
});

test('a row with only a vintage repeats the wine above', () => {
  expect(readRows(HEADER, 'Alder,Syrah,2019', ',,2020')[1]).toMatchObject({
    wine: { wineryName: 'Alder', name: 'Syrah' },
    bottle: { vintage: 2020 },
  });
});

test('the member can keep a producer empty', () => {
  const bytes = Buffer.from(`${HEADER}\nAlder,Syrah,2019\n,Merlot,2020\n`);
  expect(readCsvFile(bytes, { emptyGroupCells: 'unknown' })).toMatchObject({
    choices: { emptyGroupCells: 'unknown' },
    rows: [{}, { wine: { wineryName: '' } }],
  });
});

test('an isolated empty country stays empty if no name confirms it', () => {
  const rows = readRows('Country,Wine,Year', 'Italy,Alder Barolo,2019', ',Birch Solstice,2020');
  expect(rows[1].wine.country).toBe('');
});
