import { readTable } from './readTable';

function readTestTable(content, options = {}) {
  const table = readTable(Buffer.from(content), {
    isHeader: columnKeys => columnKeys.includes('name'),
    missingHeaderMessage: 'No name column.',
    ...options,
  });
  return { ...table, rows: table.listRows() };
}

test('row numbers count the title, the header and empty rows', () => {
  const { rows } = readTestTable('My wines\n\nname,year\nAlpha,2020\n,\nBeta,2021\n');
  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

test('getCell returns the first non-empty synonym', () => {
  const [row] = readTestTable('Name,Producer,Winery_Name\nAlpha,,Heron\n').rows;
  expect(row.getCell('maker', 'producer', 'wineryname')).toBe('Heron');
});

test('a quoted cell keeps its delimiter and line break', () => {
  expect(readTestTable('name,notes\r\nAlpha,"Dry,\r\nfresh"\r\n').rows[0].cells).toEqual([
    'Alpha',
    'Dry,\nfresh',
  ]);
});

test('a TSV may contain unescaped quotation marks', () => {
  expect(readTestTable('name\tyear\n"Le Clos" Rouge\t2020\n').rows[0].cells).toEqual([
    '"Le Clos" Rouge',
    '2020',
  ]);
});

test.each([
  [
    'stray quotation marks',
    'Alpha,2020,"good\nBeta,2021,ok\nGamma,2022,fine"',
    ['Alpha', 'Beta', 'Gamma'],
  ],
  [
    'stray quotation marks around an inch mark',
    'Alpha,2020,"good\nBeta,2021,12" shelf\nGamma,2022,fine"',
    ['Alpha', 'Beta', 'Gamma'],
  ],
  ['a quotation mark that is never closed', 'Alpha,2020,"good\nBeta,2021,ok', ['Alpha', 'Beta']],
  [
    'a stray quotation mark before a quoted cell',
    'Alpha,2020,"good\n"Beta, the old",2021,ok',
    ['Alpha', 'Beta, the old'],
  ],
  ['two ditto marks', 'Alpha,2020,a\n",2021,b\n",2022,c', ['Alpha', '"', '"']],
  ['one ditto mark', 'Alpha,2020,a\n",2021,"b, c"\nGamma,2022,c', ['Alpha', '"', 'Gamma']],
  ['ditto marks side by side', 'Alpha,2020,a\n",",b', ['Alpha', '"']],
  ['commas in a multi-line note', 'Alpha,2020,"Nose\nplum, oak, spice"', ['Alpha']],
])('a file with %s keeps its rows', (_name, lines, expectedNames) => {
  const { rows } = readTestTable(`name,year,notes\n${lines}\n`);
  expect(rows.map(row => row.getCell('name'))).toEqual(expectedNames);
});

test('a repeated header is not a row', () => {
  expect(readTestTable('name,year\nAlpha,2020\nname,year\nBeta,2021\n').rows).toHaveLength(2);
});

test('a row with more cells than the header is marked', () => {
  expect(readTestTable('name,abv\nAlpha,13,5\n').rows[0].defect).toBe(
    'It has 3 cells, but the header has 2',
  );
});

test('a file past the row limit is refused', () => {
  expect(() => readTestTable('name\nA\nB\nC\n', { maxRowCount: 2 })).toThrow('more than 2 rows');
});

test('a file at the row limit is read', () => {
  expect(readTestTable('name\nA\nB\n\n', { maxRowCount: 2 }).rows).toHaveLength(2);
});

test.each([
  ['is empty', ' \n'],
  ['a web page', '<!DOCTYPE html><html><body>name</body></html>'],
  ['Excel workbook', 'PK\x03\x04name'],
  ['a PDF', '%PDF-1.7'],
  ['a JSON document', '[{"name": "Alpha"}]'],
  ['binary or damaged', 'name,year\nAlpha,20\0\0\0'],
  ['row 3 has an unmatched quotation mark', 'name,year\nAlpha,2020\nBeta,"20'],
  ['characters can’t be read', Buffer.from('name\nChâteau Héron\nRosé').subarray(0, -1)],
  ['cut short: row 3', 'name,year,type\nAlpha,2020,red\nBeta,20'],
  ['No name column.', 'date,amount\n2020-01-01,5\n'],
])('the refusal says "%s"', (message, content) => {
  expect(() => readTestTable(content)).toThrow(message);
});
