import { parseQuantity } from './parseQuantity';

test.each([
  ['6 btls', [{ bottleCount: 6 }]],
  ['two', [{ bottleCount: 2 }]],
  ['1 left', [{ bottleCount: 1 }]],
  ['4 of 6', [{ bottleCount: 4 }]],
  ['6 (2 drunk)', [{ bottleCount: 4 }]],
  ['gone', [{ bottleCount: 0 }]],
  ['-2', [{ bottleCount: -2 }]],
  ['12 (OWC)', [{ bottleCount: 12 }]],
  ['2 cases of 6', [{ bottleCount: 12 }]],
  ['1 cx (6)', [{ bottleCount: 6 }]],
  ['1 Karton (6 Fl.)', [{ bottleCount: 6 }]],
  ['2\u00a0cartons de\u00a06', [{ bottleCount: 12 }]],
  ['1 case', [{ bottleCount: 0, caseCount: 1 }]],
  ['a dozen', [{ bottleCount: 12 }]],
  ['half a dozen', [{ bottleCount: 6 }]],
  ['3 x 1.5L', [{ bottleCount: 3, sizeMl: 1500 }]],
  ['2 + 1 mag', [{ bottleCount: 2 }, { bottleCount: 1, sizeMl: 1500 }]],
  ['3 dont 1 magnum', [{ bottleCount: 2 }, { bottleCount: 1, sizeMl: 1500 }]],
])('parses "%s"', (text, expected) => {
  expect(parseQuantity(text)).toMatchObject(expected);
});

test.each(['some', '1.5', '1/2', '2 or 3'])('"%s" is unreadable', text => {
  expect(parseQuantity(text)).toBeNull();
});
