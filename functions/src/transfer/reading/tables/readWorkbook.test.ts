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
