import { readCsvFile } from '../readImportFile';

const readFile = (lines, answers = {}) =>
  readCsvFile(Buffer.from(`${lines.join('\n')}\n`), answers);
const readCounts = (lines, answers = {}) =>
  readFile(lines, answers).rows.map(row => row.bottle?.quantity ?? 0);

describe('a ledger', () => {
  test.each([
    ['words', ['Wine,Action,Qty', 'Alder,Bought,6', 'Alder,Drank,2']],
    ['signs', ['Wine,Change', 'Alder,6', 'Alder,-2']],
    ['columns', ['Wine,In,Out', 'Alder,6,', 'Alder,,2']],
    ['a running balance', ['Wine,In,Out,Balance', 'Alder,6,,6', 'Alder,,2,4']],
    [
      'an omitted producer',
      ['Winery,Wine,Qty', 'Alder,Solstice,6', 'Birch,Noon,0', ',Solstice,-2'],
    ],
  ])('with %s subtracts a withdrawal from its purchase', (_name, lines) => {
    expect(readCounts(lines).filter(Boolean)).toEqual([4]);
  });

  test('empties the first purchase first', () => {
    expect(readCounts(['Wine,Qty', 'Alder,2', 'Alder,6', 'Alder,-3'])).toEqual([0, 5, 0]);
  });

  test('leaves another vintage alone', () => {
    const lines = ['Wine,Year,Qty', 'Alder,2018,6', 'Alder,2019,6', 'Alder,2019,-1'];
    expect(readCounts(lines)).toEqual([6, 5, 0]);
  });

  test('reports a withdrawal that exceeds the purchases', () => {
    const { rows } = readFile(['Wine,Qty', 'Alder,2', 'Alder,-3']);
    expect(rows[1].skipReason).toContain('More bottles out');
  });

  test('does not guess the direction of an unknown word', () => {
    const { rows } = readFile(['Wine,Action,Qty', 'Alder,Buy,6', 'Alder,Drink,1', 'Alder,Gift,2']);
    expect(rows[2].skipReason).toContain('“Gift”');
  });
});

test.each([
  ['quantityMeaning', ['Wine,Qty,Drunk', 'Alder,6,2'], 4, 'remaining', 6],
  ['quantityUnit', ['Wine,Qty,Size', 'Alder,2,6x75cl'], 12, 'bottles', 2],
  ['quantityUnit', ['Wine,Qty,Size', 'Alder,6,6x75cl'], 6, 'cases', 36],
  ['emptyQuantity', ['Wine,Year,Qty', 'Alder,2019,', 'Birch,2019,1'], 1, 'none', 0],
  ['emptyQuantity', ['Wine,Year,Qty', 'Alder,2019,', 'Birch,2019,', 'Cedar,2019,1'], 0, 'one', 1],
  ['emptyRemainder', ['Wine,Bought,Left', 'Alder,6,', 'Birch,6,2'], 6, 'none', 0],
  ['emptyRemainder', ['Wine,Bought,Left', 'Alder,6,', 'Birch,3,3'], 0, 'all', 6],
  ['emptyRemainder', ['Wine,Bought,Left', 'Alder,6,', 'Birch,3,3', 'Cedar,2,0'], 6, 'none', 0],
  ['fileKind', ['Wine,Comments', 'Alder,too oaky for me'], 1, 'journal', 0],
  ['fileKind', ['Wine,Where,Comments', 'Alder,Costco,too oaky'], 1, 'journal', 0],
])(
  'the question %s decides the count of %j',
  (name, lines, defaultCount, answer, answeredCount) => {
    expect(readFile(lines).choices[name]).toBeTruthy();
    expect(readCounts(lines)[0]).toBe(defaultCount);
    expect(readCounts(lines, { [name]: answer })[0]).toBe(answeredCount);
  },
);

describe('an empty quantity', () => {
  test.each([
    ['beside stated counts', ['Wine,Year,In stock', 'Alder,2019,', 'Birch,2019,3']],
    ['in a file that writes 0', ['Wine,Qty,Stars', 'Alder,,4', 'Birch,0,', 'Cedar,2,']],
    ['in a file that never writes 1', ['Wine,Year,Qty', 'Alder,2019,', 'Birch,2019,', 'Cedar,,3']],
    ['beside a critic’s score', ['Wine,Qty,Points', 'Alder,,94', 'Birch,2,']],
    ['of a bare wine word', ['Wine,Year,Qty', 'Alder,2019,', 'Birch,2019,2', 'Chianti,,']],
  ])('is one bottle %s', (_name, lines) => {
    expect(readFile(lines).rows.filter(row => row.skipReason === 'No quantity')).toEqual([]);
    expect(readCounts(lines)[0]).toBe(1);
  });

  test.each([
    [
      'beside a drunk date',
      ['Wine,Left,Drunk on', 'Alder,,2023-01-14', 'Birch 2019,,', 'Cedar,0,'],
    ],
    ['where only tasted wines lack one', ['Wine,Qty,Stars', 'Alder,,4', 'Birch,2,']],
    ['in each of several places', ['Wine,Year,Home,Offsite', 'Alder,2019,,', 'Birch,2019,1,2']],
    ['if it is a dash', ['Wine,Year,Qty', 'Alder,2019,-', 'Birch,2019,2']],
  ])('is no bottle %s', (_name, lines) => {
    expect(readCounts(lines)[0]).toBe(0);
  });

  test('does not turn a remark into a bottle', () => {
    const lines = ['Wine,Year,Qty', 'Alder,2019,', 'check the garage,,', 'Birch,2019,2'];
    expect(readCounts(lines)).toEqual([1, 0, 2]);
  });

  test('has a warning if it is read as one bottle', () => {
    const [row] = readFile(['Wine,Year,Qty', 'Alder,2019,', 'Birch,2019,3']).rows;
    expect(row.warnings).toEqual(['An empty count is read as one bottle.']);
  });
});

test.each([
  ['an order’s discount', ['Item,Qty Ordered,Discount', 'Alder,6,0.00', 'Birch,1,5.00'], [6, 1]],
  ['an availability flag', ['wine,stock_quantity,is_available', 'Alder,7,1'], [7]],
  ['a count of occasions', ['Wine,Year,Times purchased', 'Alder,2019,5'], [1]],
  [
    'the guests of a tasting',
    ['Date,Wine,Stars,People', '2023-01-14,Alder,4,2', '2023-01-15,Birch,3,6'],
    [0, 0],
  ],
  ['a reorder level', ['Wine,Inventory Count,Min Qty', 'Alder,3,6'], [3]],
  [
    'unknown fractions',
    ['Wine,Year,Yum', 'Alder,2019,8', 'Birch,2019,8.5', 'Cedar,2019,2'],
    [1, 1, 1],
  ],
  ['a row for each bottle', ['Wine,Year,Rack,Layer', 'Alder,2019,A,4', 'Alder,2019,A,2'], [1, 1]],
  ['a case in the name', ['Item,Qty', 'Alder 2019 (Case of 6),1', 'Birch 2019,2'], [6, 2]],
  ['the word "we" in a header', ['Wine,How many we have', 'Alder,3'], [3]],
  ['more drunk than held', ['Wine,Qty,Drunk', 'Alder,6,2', 'Birch,1,5'], [6, 1]],
  ['several outflows', ['Wine,Bought,Drunk 2023,Drunk 2024,Sold', 'Alder,12,2,III,1'], [6]],
  ['an empty remainder', ['Wine,Bought,Drunk,Left', 'Alder,6,2,4', 'Birch,3,,'], [4, 3]],
  ['stocktakes', ['Wine,Stock 2023,Stock 2024', 'Alder,6,4'], [4]],
  ['a balance under unknown headers', ['Wine,Kupione,Wypite,Zostało', 'Alder,6,2,4'], [4]],
  ['a drunk date in words', ['Wine,Date drunk', 'Alder,Easter', 'Birch,not yet'], [0, 1]],
  ['a status as the location', ['Wine,Location', 'Alder,Drunk', 'Birch,Rack 1'], [0, 1]],
  ['a status as the note', ['Wine,Notes', 'Alder,drank 7/4/23', 'Birch,Gifted'], [0, 1]],
  ['checkmarks', ['Wine,Year,In cellar?', 'Alder,2019,checked', 'Birch,2019,'], [1, 0]],
  ['a deleted record', ['wine,qty,is_deleted', 'Alder,3,1', 'Birch,2,0'], [0, 2]],
  ['a cancelled order', ['Wine,Qty,Order status', 'Alder,6,Cancelled'], [0]],
  ['a delivery charge', ['Product,Qty', 'Alder 2019,6', 'Delivery charge,1'], [6, 0]],
  ['a half case', ['Wine,Qty', 'Alder,Half case', 'Birch,1/2 case', 'Cedar,2'], [6, 6, 2]],
  ['half of a stated case', ['Wine,Qty,Case size', 'Alder,half a case,6'], [3]],
  ['two sizes in a cell', ['Wine,Qty', 'Alder,2 + 1 mag'], [2, 1]],
  ['two vintages in a cell', ['Wine,Vintages', 'Alder,"2015 (2), 2017 x3"'], [2, 3]],
  ['the header Flaschen', ['Wein,Flaschen', 'Alder,2', 'Birch,3'], [2, 3]],
  ['a misspelled header', ['Wine,Year,Quanity', 'Alder,2019,2', 'Birch,2019,3'], [2, 3]],
])('the counts of a spreadsheet with %s', (_name, lines, expected) => {
  expect(readCounts(lines)).toEqual(expected);
});

test.each([
  [['Wine,Year,Price,Tally', 'Alder,2019,30,4', 'Birch,2019,25,2'], ['Tally']],
  [['Wine,Year,Qty,Tally', 'Alder,2019,3,4', 'Birch,2019,1,2'], []],
])('in %j the columns that could be the count are %j', (lines, expected) => {
  const candidates = readFile(lines).columns.filter(column => column.isCountCandidate);
  expect(candidates.map(column => column.header)).toEqual(expected);
});
