import { normalizeBarcode } from './barcode';

test.each(['810910020858', '0810910020858', '00810910020858', '8 10910-02085 8'])(
  '%s is the same GTIN',
  text => {
    expect(normalizeBarcode(text)).toBe('00810910020858');
  },
);

test('restores a leading zero that a spreadsheet dropped', () => {
  expect(normalizeBarcode('36000291452')).toBe('00036000291452');
});

test('pads an EAN-8', () => {
  expect(normalizeBarcode('96385074')).toBe('00000096385074');
});

test.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('expands the UPC-E %s', (text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test.each(['810910020859', '', '17', '000000000000', '8.1091E+11', '000810910020858'])(
  'rejects "%s"',
  text => {
    expect(normalizeBarcode(text)).toBeNull();
  },
);
