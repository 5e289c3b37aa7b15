import { partnerCodesSchema, splitPartnerCodes } from './moderation';

describe('splitPartnerCodes', () => {
  test.each([
    ['Windows line breaks and blank lines', 'A-1\r\n\r\nB-2\r\n'],
    ['a spreadsheet row', 'A-1\tB-2'],
    ['a comma-separated list', ' A-1, B-2,'],
    ['quoted CSV cells with a byte order mark', '\ufeff"A-1";"B-2"'],
  ])('reads %s', (_name, text) => {
    expect(splitPartnerCodes(text)).toEqual(['A-1', 'B-2']);
  });

  test('keeps the spaces inside a code', () => {
    expect(splitPartnerCodes('1234 5678')).toEqual(['1234 5678']);
  });
});

test('partnerCodesSchema names the limit on the number of codes', () => {
  expect(() => partnerCodesSchema.parse(Array(401).fill('A'))).toThrow('at most 400');
});
