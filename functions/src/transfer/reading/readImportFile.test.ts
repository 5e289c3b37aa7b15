import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import iconv from 'iconv-lite';
import { readCsvFile, readImportFile } from './readImportFile';

const readLines = (lines: string[], answers = {}) =>
  readCsvFile(Buffer.from(`${lines.join('\n')}\n`), answers);
const readFirstRow = (...lines: string[]) => readLines(lines).rows[0];
const readStock = (...lines: string[]) =>
  readLines(lines).rows.map(row => row.bottle?.quantity ?? row.skipReason);

describe('CellarTracker', () => {
  test('List: the quantity excludes pending bottles', () => {
    expect(readStock('iWine,Quantity,Pending,Wine', '1,2,0,Alder', '2,0,3,Birch')).toEqual([
      2,
      'On order',
    ]);
  });

  test('List: a row that is partly on order reports the pending bottles', () => {
    expect(readFirstRow('iWine,Quantity,Pending,Wine', '1,2,3,Alder').skipReason).toBe(
      '3 more bottles on order',
    );
  });

  test('browser export: TotalQuantity includes pending bottles', () => {
    expect(readStock('TotalQuantity,Pending,Wine,CScore', '5,2,Alder,91')).toEqual([3]);
  });

  test('browser export: a pending flag marks one bottle', () => {
    expect(readStock('iWine,Pending,Wine', '1,False,Alder', '1,True,Alder')).toEqual([
      1,
      'On order',
    ]);
  });

  test('Inventory: each row is one bottle', () => {
    expect(readStock('iWine,Location,Wine', '1,Cellar,Alder', '1,(pending),Alder')).toEqual([
      1,
      'On order',
    ]);
  });

  test('Bottles: the state decides', () => {
    expect(
      readStock('BottleState,iWine,Wine,Quantity', '1,1,Alder,1', '0,1,Alder,1', '-1,1,Alder,1'),
    ).toEqual([1, 'Already drunk', 'On order']);
  });

  test('Bottles: the note on a drunk bottle is kept, with its date', () => {
    const row = readFirstRow(
      'BottleState,iWine,Wine,Quantity,ConsumptionDate,ConsumptionNote',
      '0,1,Alder,1,5/21/2020,Superb',
    );
    expect(row.bottle).toMatchObject({ quantity: 0, note: 'Superb', drunkOn: ['2020-05-21'] });
  });

  test('List: the currency and the valuation are kept', () => {
    const row = readFirstRow(
      'iWine,Quantity,Wine,Price,Valuation,Currency',
      '1,2,Alder,0,29.010,EUR',
    );
    expect(row.bottle).toMatchObject({ price: null, valuation: 29.01, currency: 'EUR' });
  });

  test('Bottles: an unknown state is not in stock', () => {
    expect(readFirstRow('BottleState,iWine,Wine', '(1),1,Alder').bottle).toBeUndefined();
  });

  test('Consumed: no row is in stock', () => {
    expect(
      readStock('iConsumed,iWine,Consumed,Location,Wine', '9,1,5/21/2020,Cellar,Alder'),
    ).toEqual(['Already drunk']);
  });

  test('Purchase and Pending: the remaining delivered bottles are in stock', () => {
    expect(
      readStock(
        'iWine,Quantity,Remaining,Delivered,Wine',
        '1,6,4,True,Alder',
        '2,6,0,True,Birch',
        '3,3,3,False,Cedar',
      ),
    ).toEqual([4, 'Already drunk', 'On order']);
  });

  test('Availability: the actual local quantity is in stock', () => {
    expect(
      readStock(
        'iWine,Available,Pending,LocalQuantityActual,LocalQuantity,Consumed,Inventory,Wine',
        '1,0.4,0,2,4,1,4,Alder',
      ),
    ).toEqual([2]);
  });

  test('Tag: a list holds no bottles', () => {
    expect(readStock('ListName,iWine,Wine', 'To buy,1,Alder')).toEqual([
      'On a list, not in your cellar',
    ]);
  });

  test('Notes: a score of 92 is a tasting of 4 stars, with the score in its notes', () => {
    const row = readFirstRow(
      'iNote,iWine,Wine,TastingDate,Name,Rating,TastingNotes,CScore,Comments',
      '7,1,Alder,5/21/2020,author,92,"Firm.\nLong.",85,2',
    );
    expect(row.tasting).toMatchObject({
      rating: 4,
      tastedOn: '2020-05-21',
      notes: 'Original rating: 92/100\nFirm.\nLong.',
    });
    expect(row.bottle).toBeUndefined();
  });

  test('Notes: a community score is not a rating', () => {
    expect(
      readStock('iWine,Wine,TastingDate,Rating,CScore,WA', '1,Alder,5/21/2020,,91,95'),
    ).toEqual(['No rating']);
  });

  test('List: the average personal score stays in the note of the bottle', () => {
    const row = readFirstRow('iWine,Quantity,Wine,MY', '1,2,Alder,92');
    expect(row).toMatchObject({ bottle: { note: 'My score: 92' }, tasting: undefined });
  });

  test('the producer is separated from the name, and placeholders are empty', () => {
    const { wine } = readFirstRow(
      'iWine,Wine,Producer,Appellation,Region,Varietal',
      '1,Alder Hill Reserve,Alder Hill,Unknown,Oregon,Red Blend',
    );
    expect(wine).toMatchObject({
      wineryName: 'Alder Hill',
      name: 'Reserve',
      region: 'Oregon',
      grapes: [],
    });
  });
});

describe('Vivino', () => {
  const HISTORY_HEADER =
    'Winery,Wine name,Average rating,Scan date,Your rating,Cellar count,Link to wine';

  test('a scan history gives tastings and no bottles', () => {
    const row = readFirstRow(HISTORY_HEADER, 'Alder,Syrah,3.1,2022-02-03 10:00:00,4.5,2,');
    expect([row.tasting?.rating, row.bottle]).toEqual([4, undefined]);
  });

  test('an unrated scan is skipped', () => {
    expect(readStock(HISTORY_HEADER, 'Alder,Syrah,4.1,2022-02-03,,,')).toEqual([
      'Scanned but unrated',
    ]);
  });

  test('the note on an unrated scan is kept', () => {
    const row = readFirstRow(
      `${HISTORY_HEADER},Personal Note`,
      'Alder,Syrah,4.1,2022-02-03,,,,For Anna',
    );
    expect(row.bottle).toMatchObject({ quantity: 0, note: 'For Anna' });
  });

  test('a cellar file gives bottles', () => {
    expect(
      readStock('Winery,Wine name,Average rating,User cellar count', 'Alder,Syrah,4.1,3'),
    ).toEqual([3]);
  });
});

describe('a spreadsheet', () => {
  test('has one bottle a row without a quantity column', () => {
    expect(readStock('Producer,Wine Name,Year', 'Alder,Syrah,2019')).toEqual([1]);
  });

  test('can be a single column of names with vintages', () => {
    expect(readFirstRow('Wine', '2019 Alder Syrah')).toMatchObject({
      wine: { name: 'Alder Syrah' },
      bottle: { vintage: 2019 },
    });
  });

  test.each([
    [',2', 'No wine name'],
    ['Alder,', 'No quantity'],
    ['Alder,0', 'Already drunk'],
    ['Alder,2019', 'The quantity isn’t a whole number from 0 to 999'],
    ['Total,12', 'A total, not a wine'],
    ['Alder,2019,2', 'It has 3 cells, but the header has 2'],
  ])('skips the row "%s" with a reason', (line, reason) => {
    expect(readStock('Wine,Qty', 'Birch,1', line)).toEqual([1, reason]);
  });

  test.each([
    ['Orange', 'white'],
    ['White - Sparkling', 'sparkling'],
    ['White - Sweet/Dessert', 'dessert'],
    ['Red - Fortified', 'fortified'],
    ['White - Off-dry', 'white'],
    ['Rosé Wine', 'rose'],
  ])('reads the type %s as %s', (text, type) => {
    expect(readFirstRow('Wine,Type', `Alder,${text}`).wine.type).toBe(type);
  });

  test('gives a bottle and a tasting for a row with the member’s own rating', () => {
    expect(readFirstRow('Wine,Qty,My rating', 'Alder,2,5')).toMatchObject({
      bottle: { quantity: 2 },
      tasting: { rating: 5 },
    });
  });

  test('keeps its rating scale despite a total row', () => {
    expect(readFirstRow('Wine,Rating', 'Alder,5', 'Birch,4', 'Total,9').tasting?.rating).toBe(5);
  });

  test('is ambiguous with ratings and no quantities', () => {
    expect(readLines(['Wine,Rating', 'Alder,5']).choices.fileKind).toBe('journal');
  });

  test('follows the answer about its kind', () => {
    expect(
      readLines(['Wine,Rating', 'Alder,5'], { fileKind: 'cellar' }).rows[0].bottle?.quantity,
    ).toBe(1);
  });

  test('keeps an unreadable cell in the note, with a warning', () => {
    expect(readFirstRow('Wine,Price (EUR)', 'Alder,a gift')).toMatchObject({
      bottle: { price: null, note: 'Price (EUR): a gift' },
      warnings: [expect.stringContaining('Price (EUR)')],
    });
  });

  test('warns when it shortens a note', () => {
    const { bottle, warnings } = readFirstRow('Wine,Notes', `Alder,${'🍷'.repeat(2001)}`);
    expect(bottle?.note).toBe(`${'🍷'.repeat(1999)}…`);
    expect(warnings).toEqual(['Text over 2,000 characters is shortened.']);
  });

  test('keeps the words of an unknown column in the note', () => {
    expect(readFirstRow('Wine,Qty,Cork', 'Alder,1,natural').bottle?.note).toBe('Cork: natural');
  });

  test('keeps the scores of a stock list in the note', () => {
    expect(readFirstRow('Wine,Qty,Points', 'Alder,2,95')).toMatchObject({
      bottle: { note: 'Points: 95' },
      tasting: undefined,
    });
  });

  test('makes tastings of the scores that the member claims', () => {
    const { rows } = readLines(['Wine,Qty,Points', 'Alder,2,95'], { scoreAuthor: 'member' });
    expect(rows[0].tasting?.rating).toBe(5);
  });

  test('follows the member’s meaning of a column, instead of the known header', () => {
    const { rows } = readLines(['Wine,Qty,Garage', 'Alder,12,4'], {
      columnMeanings: { 2: 'quantity' },
    });
    expect(rows[0].bottle?.quantity).toBe(4);
  });
});

describe('the order of day and month', () => {
  const LINES = ['Wine,Purchased', 'Alder,4/8/2020'];

  test('is ambiguous without a date that proves it', () => {
    expect(readFirstRow(...LINES).ambiguousDate).toEqual({
      text: '4/8/2020',
      dayFirst: '2020-08-04',
      monthFirst: '2020-04-08',
    });
  });

  test('is proven by another row', () => {
    expect(readFirstRow(...LINES, 'Birch,25/8/2020')).toMatchObject({
      ambiguousDate: null,
      bottle: { purchaseDate: '2020-08-04' },
    });
  });

  test('follows the answer', () => {
    expect(readLines(LINES, { dateOrder: 'dayFirst' }).rows[0].bottle?.purchaseDate).toBe(
      '2020-08-04',
    );
  });
});

describe('file variants', () => {
  const CLEAN = 'Winery,Wine,Qty,Price,Size\nChâteau Héron,Rouge,2,12.50,0.75\n';

  test.each([
    ['semicolons and decimal commas', Buffer.from(CLEAN.replaceAll(',', ';').replaceAll('.', ','))],
    ['tabs', Buffer.from(CLEAN.replaceAll(',', '\t'))],
    ['a byte-order mark', Buffer.from(`\ufeff${CLEAN}`)],
    ['UTF-16', iconv.encode(CLEAN, 'utf-16')],
    ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
    ['an uppercase header', Buffer.from(CLEAN.replace(/.*/, header => header.toUpperCase()))],
    ['padded cells', Buffer.from(CLEAN.replaceAll(',', ' , '))],
    ['empty rows', Buffer.from(CLEAN.replaceAll('\n', '\n\n,,,,\n'))],
    ['a title above the header', Buffer.from(`Wines\n${CLEAN}`)],
  ])('a file with %s gives the clean result', (_name, bytes) => {
    const [{ wine, bottle }] = readCsvFile(Buffer.from(CLEAN)).rows;
    expect(readCsvFile(bytes).rows).toMatchObject([{ wine, bottle }]);
  });

  test.each([
    ['a web page', Buffer.from('<!DOCTYPE html><html>Sign in</html>')],
    ['no column of wine names', Buffer.from('Date,Amount\n2020-01-01,5\n')],
    ['no column of wine names', Buffer.from('Date,Description,Amount\n2020-01-01,Rent,500\n')],
    ['no wines below it', Buffer.from('Wine,Qty\n')],
    ['larger than 10 MB', Buffer.alloc(MAX_IMPORT_BYTES + 1)],
    ['more than 20,000 rows', Buffer.from(`Wine,Qty\n${'Alder,1\n'.repeat(MAX_IMPORT_ROWS + 1)}`)],
    ['a newer version', Buffer.from('Wine,Corklight format\nAlder,2\n')],
  ])('is refused with the cause: %s', async (cause, bytes) => {
    await expect(readImportFile(bytes, {}, { getWine: () => undefined })).rejects.toThrow(cause);
  });
});
