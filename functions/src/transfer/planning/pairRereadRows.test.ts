import times from 'lodash/times';
import {
  CATALOG,
  countBottlesAfter,
  IMPORT_ID,
  importLines,
  NO_CHANGES,
  planLines,
} from '../../../../test/support/importPlans';

describe('an edited copy of a file that was read differently', () => {
  const buildLines = (...rows: string[]) => ['Winery,Grape,Vineyard,Year,Qty', ...rows];
  const MISREAD_LINES = buildLines('Alder,Syrah,,2019,5', 'Birch,Merlot,,2019,2');
  const EDITED_LINES = buildLines(
    'Birch,Merlot,Crest,2019,1',
    'Alder,Syrah,North,2019,3',
    'Alder,Syrah,South,2019,2',
    'Cedar,Malbec,,2021,4',
  );

  test('leaves the bottles that it lists', () => {
    expect(countBottlesAfter(MISREAD_LINES, EDITED_LINES)).toBe(10);
  });

  test('raises a question, and the preview names each change', () => {
    const { preview } = planLines(EDITED_LINES, { records: importLines(MISREAD_LINES) });
    expect(preview.choices.renamedWines).toBe('same');
    expect(preview.entryChanges[0].details).toEqual([
      'Wine: Birch Merlot → Birch Merlot Crest',
      'Bottles: 2 → 1',
    ]);
  });

  test('adds its wines if the member says that they are new', () => {
    expect(countBottlesAfter(MISREAD_LINES, EDITED_LINES, { renamedWines: 'new' })).toBe(17);
  });

  test.each([
    ['other vintages', ['Alder,Syrah,North,2020,1', 'Birch,Merlot,Crest,2020,1']],
    ['other wines of its producers', ['Alder,Malbec,North,2019,1', 'Birch,Syrah,Crest,2019,1']],
    ['one similar wine', ['Alder,Syrah,North,2019,1', 'Cedar,Malbec,,2021,1']],
  ])('is not a file of %s', (_name, rows) => {
    expect(countBottlesAfter(MISREAD_LINES, buildLines(...rows))).toBe(9);
  });
});

describe('the count of possible duplicates', () => {
  const STORED_LINES = ['Wine,Qty', 'Alder Syrah Purchase,6', 'Alder Syrah Tasting,2'];
  const countDuplicates = lines =>
    planLines(lines, { records: importLines(STORED_LINES) }).preview.possibleDuplicateCount;

  test('has the imported bottles that a file with new entries does not list', () => {
    expect(countDuplicates(['Wine,Qty', 'Alder Syrah,4'])).toBe(8);
  });

  test('is 0 if the file lists every imported entry', () => {
    expect(countDuplicates([...STORED_LINES, 'Birch Merlot,1'])).toBe(0);
  });

  test('is 0 if the file adds no entry', () => {
    expect(countDuplicates(STORED_LINES.slice(0, 2))).toBe(0);
  });
});

describe('a different file with similar names', () => {
  const SHORT_LIST = ['Wine,Qty,Location', 'Chablis,2,Home', 'Rioja,2,Home'];
  const WAREHOUSE_LIST = [
    'Wine,Qty,Location',
    'Alder Chablis,6,Warehouse',
    'Birch Rioja,6,Warehouse',
  ];

  test('adds its bottles if they are in another place', () => {
    expect(countBottlesAfter(SHORT_LIST, WAREHOUSE_LIST)).toBe(16);
  });

  test('raises the question with the default "new"', () => {
    const { preview } = planLines(WAREHOUSE_LIST, { records: importLines(SHORT_LIST) });
    expect(preview.choices.renamedWines).toBe('new');
  });

  test('corrects the entries if the member says that they are the same', () => {
    expect(countBottlesAfter(SHORT_LIST, WAREHOUSE_LIST, { renamedWines: 'same' })).toBe(12);
  });

  test('adds its bottles if nearly all of its rows are new', () => {
    const otherRows = times(10, index => `Cedar ${2010 + index},1`);
    const lines = ['Wine,Qty', 'Alder Chablis,2', 'Birch Rioja,2', ...otherRows];
    expect(countBottlesAfter(SHORT_LIST, lines)).toBe(18);
  });

  test('adds its tastings if they have other ratings', () => {
    const records = importLines(['Wine,Rating', 'Chablis,3', 'Rioja,4']);
    const { changes } = planLines(['Wine,Rating', 'Alder Chablis,5', 'Birch Rioja,2'], { records });
    expect(changes.tastings).toMatchObject([{ kind: 'created' }, { kind: 'created' }]);
  });

  test('adds a wine that resembles one entry of a finished import', () => {
    const records = importLines([...SHORT_LIST, 'Barolo,2,Home']);
    records.cellarBottles.forEach(record =>
      Object.assign(record, { isDeleted: true, isEdited: true }),
    );
    const { changes } = planLines(['Wine,Qty', 'Birch Rioja,2'], { records });
    expect(changes.cellarBottles).toMatchObject([{ kind: 'created' }]);
  });
});

describe('a file that an earlier release read differently', () => {
  const HEADER = 'Winery,Wine,Year,Qty,Price';
  const LINES = [HEADER, 'Alder,Syrah,2019,6,20', 'Birch,Syrah,2019,6,20'];
  const MISREAD_LINES = [HEADER, 'Birch,Syrah In Bond,2019,6,20', 'Alder,Syrah In Bond,2019,6,20'];
  const planAgain = records =>
    planLines(LINES, { records, sameFileImportIds: [IMPORT_ID] }).changes;

  test('relinks the entry of each row', () => {
    const records = importLines(MISREAD_LINES);
    const { cellarBottles, privateWines } = planAgain(records);
    expect(cellarBottles).toMatchObject([
      { id: records.cellarBottles[1].id, kind: 'updated', fields: { wineId: privateWines[0].id } },
      { id: records.cellarBottles[0].id, kind: 'updated', fields: { wineId: privateWines[1].id } },
    ]);
  });

  test('removes an entry that no row gives now', () => {
    const records = importLines([...MISREAD_LINES, 'Cedar,Heading,,1,']);
    expect(planAgain(records).cellarBottles[2]).toMatchObject({
      id: records.cellarBottles[2].id,
      kind: 'removed',
    });
  });

  test('keeps a wine that the member chose', () => {
    const records = importLines(MISREAD_LINES);
    records.cellarBottles[0].fields.wineId = CATALOG.entries[0].id;
    expect(planAgain(records).cellarBottles).toMatchObject([{ id: records.cellarBottles[1].id }]);
  });

  test('leaves the entries of a file with other prices alone', () => {
    const lines = [HEADER, 'Alder,Syrah,2019,6,25', 'Birch,Syrah,2019,6,25'];
    const { changes } = planLines(lines, { records: importLines(MISREAD_LINES) });
    expect(changes.cellarBottles).toMatchObject([{ kind: 'created' }, { kind: 'created' }]);
  });

  test('a name that gains its grape is the stored wine', () => {
    const records = importLines(['Winery,Wine,Grape', 'Alder,Steinberg,Riesling']);
    const lines = ['Winery,Wine,Grape', 'Alder,Riesling Steinberg,Riesling'];
    expect(planLines(lines, { records }).changes).toEqual(NO_CHANGES);
  });

  test('a tasting that gains its date is the stored tasting', () => {
    const records = importLines(['Wine,Rating', 'Alder,4']);
    const { changes } = planLines(['Wine,Rating,Tasted', 'Alder,4,2025-01-14'], { records });
    expect(changes.tastings).toMatchObject([
      { kind: 'updated', fields: { tastedOn: '2025-01-14' } },
    ]);
  });
});
