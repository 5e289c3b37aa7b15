import { readCsvFile } from '../readImportFile';

const readFile = (lines, answers = {}) =>
  readCsvFile(Buffer.from(`${lines.join('\n')}\n`), answers);
const readRows = (...lines) => readFile(lines).rows;
const readFilledRows = (...lines) => readFile(lines, { emptyGroupCells: 'repeat' }).rows;
const HEADER = 'Producer,Wine,Year';
const OUTLINE = [HEADER, 'Alder,Syrah,2019', ',,2018', ',Merlot,2020'];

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
])('with the answer "repeat", an empty producer %s', (_name, lines, expected) => {
  expect(readFilledRows(HEADER, ...lines).at(-1).wine.wineryName).toBe(expected);
});

test('a filled row has a warning', () => {
  expect(readRows(...OUTLINE)[2].warnings).toEqual([expect.stringContaining('row above')]);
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
  expect(readFile(OUTLINE, { emptyGroupCells: 'unknown' })).toMatchObject({
    choices: { emptyGroupCells: 'unknown' },
    rows: [{}, {}, { wine: { wineryName: '' } }],
  });
});

test('an isolated empty country stays empty if no name confirms it', () => {
  const rows = readFilledRows(
    'Country,Wine,Year',
    'Italy,Alder Barolo,2019',
    ',Birch Solstice,2020',
  );
  expect(rows[1].wine.country).toBe('');
});

test('without evidence of groups, the preview asks and the default leaves the cell empty', () => {
  expect(readFile([HEADER, 'Alder,Syrah,2019', ',Merlot,2020', ',Cava,2021'])).toMatchObject({
    choices: { emptyGroupCells: 'unknown' },
    rows: [{}, { wine: { wineryName: '' } }, { wine: { wineryName: '' } }],
  });
});

test.each([
  ['a continuation row', OUTLINE, 2],
  ['a repeated cuvée', [HEADER, 'Alder,Solstice,2019', ',Solstice,2020', ',Merlot,2020'], 2],
  [
    'sorted producers',
    [
      'Producer,Wine,Qty',
      'Alder,Syrah,1',
      ',Merlot,1',
      'Birch,Noon,1',
      'Cedar,Dusk,1',
      'Elm,Dawn,1',
    ],
    1,
  ],
  [
    'regions that change only with the producer',
    [
      HEADER,
      'Alder,Barolo,2019',
      ',Barbaresco,2019',
      'Cedar,Volnay,2019',
      ',Pommard,2019',
      'Birch,Rioja,2019',
    ],
    1,
  ],
  [
    'an outer group',
    [
      'Color,Producer,Wine,Year',
      'Red,Alder,Syrah,2019',
      ',,Merlot,2020',
      ',,Malbec,2020',
      'White,Birch,Noon,2020',
    ],
    1,
  ],
  [
    'a column of headings',
    ['Region,Producer,Wine,Year', 'BORDEAUX,,,', ',Alder,Noon,2019', ',,Merlot,2020'],
    2,
  ],
])('an empty producer is filled by default in a list with %s', (_name, lines, rowIndex) => {
  expect(readRows(...lines)[rowIndex].wine.wineryName).toBe('Alder');
});

test('an empty vintage in an unsorted first column stays unknown', () => {
  const rows = readRows(
    'Year,Wine,Qty',
    '2019,Alder Syrah,1',
    ',Birch Brut,2',
    '2016,Cedar Noon,1',
  );
  expect(rows[1].bottle.vintage).toBeNull();
});

test('a producer is not carried into the next outer group', () => {
  const rows = readFilledRows(
    'Color,Producer,Wine,Year',
    'Red,Alder,Syrah,2019',
    ',,Merlot,2020',
    ',,Malbec,2020',
    'White,,Riesling,2020',
  );
  expect(rows.map(row => row.wine.wineryName)).toEqual(['Alder', 'Alder', 'Alder', '']);
});

test('a nameless row of another color does not repeat the wine above', () => {
  const rows = readRows('Wine,Color,Year,Qty', 'Alder Syrah,Red,2019,1', ',White,2020,2');
  expect(rows[1].skipReason).toBe('No wine name');
});

test('an empty type stays empty if the region makes no wine of the type above', () => {
  const rows = readRows(
    'Type,Wine,Year',
    'Red,Alder Barolo,2019',
    ',Birch Chablis,2020',
    'White,Cedar Noon,2020',
    ',Elm Dusk,2020',
  );
  expect(rows[1].wine.type).toBeNull();
});
