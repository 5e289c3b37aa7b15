import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../../../../test/support/buildWorkbook';
import { readImportFile } from '../readImportFile';

const HEADER = ['Wine', 'Year', 'Qty'];
const readFile = (bytes: Buffer, answers = {}) =>
  readImportFile(bytes, answers, { getWine: () => undefined });

test('reads text, numbers and dates', async () => {
  const workbook = buildWorkbook({
    Cellar: [
      ['My wines'],
      [...HEADER, 'Price', 'Purchased'],
      ['Héron & Fils', 2019, 6, 0.1 + 0.2, new Date('2020-04-08')],
    ],
  });
  expect((await readFile(workbook)).rows).toMatchObject([
    {
      rowNumber: 3,
      wine: { name: 'Héron & Fils' },
      bottle: { vintage: 2019, quantity: 6, price: 0.3, purchaseDate: '2020-04-08' },
    },
  ]);
});

describe('several sheets', () => {
  const WORKBOOK = buildWorkbook({
    Summary: [
      ['Region', 'Count'],
      ['Loire', 5],
    ],
    Reds: [HEADER, ['Alder', 2019, 2]],
    Whites: [
      ['Qty', 'Wine', 'Vintage'],
      [3, 'Birch', 2021],
    ],
    'Wish list': [HEADER, ['Cedar', 2015, 1]],
  });

  test('those like the main one are joined by column', async () => {
    expect((await readFile(WORKBOOK)).rows).toMatchObject([
      { sheetName: 'Reds', bottle: { quantity: 2 } },
      { wine: { name: 'Birch', type: 'white' }, bottle: { quantity: 3, vintage: 2021 } },
    ]);
  });

  test('the member can choose among them', async () => {
    const { rows } = await readFile(WORKBOOK, { sheetNames: ['Whites'] });
    expect(rows).toMatchObject([{ wine: { name: 'Birch' } }]);
  });
});

test.each([
  ['last year’s inventory', 'Stock 2023', 'Stock 2024'],
  ['a log of purchases', 'Purchases', 'Cellar'],
])('%s is not added to the current stock', async (_name, otherName, currentName) => {
  const workbook = buildWorkbook({
    [otherName]: [HEADER, ['Alder', 2019, 6]],
    [currentName]: [HEADER, ['Alder', 2019, 4]],
  });
  expect((await readFile(workbook)).rows).toMatchObject([{ bottle: { quantity: 4 } }]);
});

test('a sheet without counts is not added to a counted stock', async () => {
  const workbook = buildWorkbook({
    Cellar: [HEADER, ['Alder', 2019, 4]],
    Ideas: [HEADER, ['Birch', 2019]],
  });
  expect((await readFile(workbook)).rows).toHaveLength(1);
});

describe('beside the whole cellar', () => {
  const ROWS = ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm'].map(name => [name, 2019, 2]);

  test.each([
    ['a short extract', 'Drink soon', ROWS.slice(0, 1)],
    ['a long extract', 'Drink soon', ROWS.slice(0, 3)],
    ['a longer backup', 'Old list', [...ROWS, ['Fir', 2019, 2]]],
  ])('%s is left out', async (_name, sheetName, sheetRows) => {
    const workbook = buildWorkbook({
      [sheetName]: [HEADER, ...sheetRows],
      Wines: [HEADER, ...ROWS],
    });
    const { sheets } = await readFile(workbook);
    expect(sheets.filter(sheet => sheet.isSelected)).toMatchObject([{ name: 'Wines' }]);
  });
});

test('a sheet of unopened wines is not a tasting log', async () => {
  const workbook = buildWorkbook({
    Cellar: [
      [...HEADER, 'Notes'],
      ['Alder', 2019, 4],
    ],
    'Unopened cases': [
      [...HEADER, 'Notes'],
      ['Birch', 2019, 6],
    ],
  });
  expect((await readFile(workbook)).rows.map(row => row.bottle?.quantity)).toEqual([4, 6]);
});

test.each(['Verdict', '/5', 'Sam’s score'])(
  'a sheet of drunk wines with "%s" is a tasting log',
  async header => {
    const workbook = buildWorkbook({
      Cellar: [HEADER, ['Alder', 2019, 4]],
      Drunk: [
        ['Wine', 'Year', header],
        ['Birch', 2019, 3],
      ],
    });
    expect((await readFile(workbook)).rows[1].tasting.rating).toBe(3);
  },
);

describe('a tasting log beside the stock', () => {
  const WORKBOOK = buildWorkbook({
    Cellar: [
      [...HEADER, 'Score'],
      ['Alder', 2019, 4, 94],
    ],
    Drunk: [
      ['Wine', 'Year', 'Score', 'Host'],
      ['Birch', 2021, 3, 'Ann'],
    ],
  });

  test('gives tastings and no bottles', async () => {
    expect((await readFile(WORKBOOK)).rows).toMatchObject([
      { bottle: { quantity: 4 }, tasting: undefined },
      { bottle: undefined, tasting: { rating: 3 } },
    ]);
  });

  test('has columns that the member can correct', async () => {
    const { columns } = await readFile(WORKBOOK);
    const index = columns.findIndex(column => column.header === 'Host (Drunk)');
    const { rows } = await readFile(WORKBOOK, { columnMeanings: { [index]: 'note' } });
    expect(rows[1].tasting.notes).toBe('Ann');
  });

  test('can be imported alone', async () => {
    const { rows } = await readFile(WORKBOOK, { sheetNames: ['Drunk'] });
    expect(rows).toMatchObject([{ tasting: { rating: 3 } }]);
  });
});

function readFixture(fileName: string, answers = {}) {
  return readFile(
    readFileSync(path.join(__dirname, '../../../../../test/imports', fileName)),
    answers,
  );
}

// Each file was saved by the program in its name.
describe.each(['libreoffice-1904.xlsx', 'xlsxwriter-uncalculated.xlsx'])('%s', fileName => {
  test.each([
    ['a formula’s quantity', 6, { bottle: { quantity: 4 } }],
    ['a date', 6, { bottle: { purchaseDate: '2021-03-04' } }],
    ['a merged producer', 7, { wine: { wineryName: 'Huet' } }],
    ['a currency format', 7, { bottle: { price: 1200, currency: 'EUR' } }],
    ['rich text', 8, { wine: { name: 'Geyserville' } }],
    ['a hidden row', 9, { bottle: { quantity: 2 } }],
    ['a struck name', 10, { skipReason: 'Crossed out' }],
    ['a total', 11, { skipReason: 'A total, not a wine' }],
  ])('reads %s', async (_name, rowNumber, expected) => {
    const { rows } = await readFixture(fileName);
    expect(rows.find(row => row.rowNumber === rowNumber)).toMatchObject(expected);
  });

  test('skips hidden rows on request', async () => {
    const { rows } = await readFixture(fileName, { hiddenRows: 'skip' });
    expect(rows.find(row => row.rowNumber === 9).bottle).toBeUndefined();
  });
});

describe('openpyxl-ledger.xlsx', () => {
  test('the sheet of drunk bottles is subtracted from that of purchases', async () => {
    expect((await readFixture('openpyxl-ledger.xlsx')).rows[0].bottle.quantity).toBe(4);
  });

  test('a quantity without a stored result is skipped with the cause', async () => {
    expect((await readFixture('openpyxl-ledger.xlsx')).rows[1].skipReason).toContain('formula');
  });
});

function replaceInPart(workbook: Buffer, partName: string, pattern: RegExp, replacement: string) {
  const parts = unzipSync(workbook);
  parts[partName] = strToU8(strFromU8(parts[partName]).replace(pattern, replacement));
  return Buffer.from(zipSync(parts));
}

test('a chart sheet is left out', async () => {
  const workbook = replaceInPart(
    buildWorkbook({ Chart: [], Cellar: [HEADER, ['Alder', 2019, 2]] }),
    'xl/_rels/workbook.xml.rels',
    /\/worksheet"/,
    '/chartsheet"',
  );
  expect((await readFile(workbook)).rows).toMatchObject([{ bottle: { quantity: 2 } }]);
});

test.each([
  ['19:30:00', { quantity: 2, purchaseDate: null }],
  ['2021-03-14', { quantity: 2, purchaseDate: '2021-03-14' }],
])('reads the ISO 8601 cell %s', async (value, expected) => {
  const workbook = replaceInPart(
    buildWorkbook({
      Cellar: [
        [...HEADER, 'Purchase date'],
        ['Alder', 2019, 2, 0],
      ],
    }),
    'xl/worksheets/sheet0.xml',
    /<c r="D2"><v>0/,
    `<c r="D2" t="d"><v>${value}`,
  );
  expect((await readFile(workbook)).rows[0].bottle).toMatchObject(expected);
});

test('merged text counts toward the limit once for each row', async () => {
  const rows = [['Note', 'Wine'], ['a'.repeat(30_000), 'Alder'], ...Array(400).fill(['', 'Birch'])];
  const mergedRange = '$&<mergeCells><mergeCell ref="A2:A402"/></mergeCells>';
  const workbook = replaceInPart(
    buildWorkbook({ Cellar: rows }),
    'xl/worksheets/sheet0.xml',
    /<\/sheetData>/,
    mergedRange,
  );
  await expect(readFile(workbook)).rejects.toThrow('more than 10 MB of text');
});

test('sheets that share one worksheet part are refused', async () => {
  const workbook = buildWorkbook({ Cellar: [HEADER, ['Alder', 2019, 2]] });
  await expect(
    readFile(replaceInPart(workbook, 'xl/workbook.xml', /<sheet [^>]*>/, '$&$&')),
  ).rejects.toThrow('a damaged workbook');
});

function buildArchive(partName: string): Buffer {
  return Buffer.from(zipSync({ [partName]: strToU8('') }));
}

function buildCompoundFile(streamName: string): Buffer {
  return Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.from(streamName, 'utf16le'),
  ]);
}

test.each([
  ['protected by a password', () => buildCompoundFile('EncryptedPackage')],
  ['old format (.xls)', () => buildCompoundFile('Workbook')],
  ['binary format (.xlsb)', () => buildArchive('xl/workbook.bin')],
  ['OpenDocument', () => buildArchive('META-INF/manifest.xml')],
  ['a Numbers spreadsheet', () => buildArchive('Index/Document.iwa')],
  ['a ZIP archive', () => buildArchive('wines.csv')],
  [
    'larger than 64 MB when unpacked',
    () => buildWorkbook({ Cellar: ' '.repeat(65 * 1024 * 1024) }),
  ],
  [
    'more than 10 million cells',
    () => buildWorkbook({ Cellar: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
  ],
  ['a damaged workbook', () => buildWorkbook({ Cellar: [HEADER] }).subarray(0, 200)],
  ['no column of wine names', () => buildWorkbook({ Cellar: [] })],
])('the refusal says "%s"', async (cause, buildFile) => {
  await expect(readFile(buildFile())).rejects.toThrow(cause);
});
