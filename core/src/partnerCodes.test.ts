import { parseCodeColumns, partnerCodesSchema } from './partnerCodes';

describe('parseCodeColumns', () => {
  test.each([
    ['Windows line breaks and blank lines', 'A-1\r\n\r\nB-2\r\n'],
    ['a spreadsheet row', 'A-1\tB-2'],
    ['a comma-separated list', ' A-1, B-2,'],
    ['quoted CSV cells with a byte order mark', '\ufeff"A-1";"B-2"'],
    ['one column under a header', 'Promo code\nA-1\nB-2'],
    ['a table with a header', 'Code\tExpires\nA-1\t2027-01-31\nB-2\t2027-02-28'],
    ['a table whose last column has the codes', 'Shop;Voucher\nNorth;A-1\nSouth;B-2'],
    ['a table with an unknown header', 'Gutschein;Gültig bis\nA-1;31.01.2027\nB-2;28.02.2027'],
    ['a table without a header', '1\t31/01/2027\tA-1\t10%\n2\t28/02/2027\tB-2\t15%'],
    ['rows of unequal length', 'A-1\t2027-01-31\nB-2'],
    ['quoted dates with commas', 'Expires,Code\n"Jan 31, 2027",A-1\n"Feb 28, 2027",B-2'],
  ])('finds the codes in %s', (_name, text) => {
    expect(parseCodeColumns(text)[0].codes).toEqual(['A-1', 'B-2']);
  });

  test('keeps the spaces inside a code', () => {
    expect(parseCodeColumns('1234 5678')[0].codes).toEqual(['1234 5678']);
  });

  test('offers every cell of a grid that holds only codes', () => {
    expect(parseCodeColumns('A-1,B-2\nC-3,D-4').at(-1).codes).toEqual(['A-1', 'B-2', 'C-3', 'D-4']);
  });
});

describe('partnerCodesSchema', () => {
  test('names the limit on the number of codes', () => {
    expect(() => partnerCodesSchema.parse(Array(401).fill('A'))).toThrow('at most 400');
  });

  test('rejects a column header', () => {
    expect(() => partnerCodesSchema.parse(['Code', 'A-1'])).toThrow('column heading');
  });
});
