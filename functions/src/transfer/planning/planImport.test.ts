import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { buildWine } from '../../../../test/support/catalog';
import { createCatalogIndex } from '../../catalog/catalogIndex';
import { readCsvFile } from '../reading/readImportFile';
import { NO_RECORDS, type MemberRecords } from './memberRecords';
import { planImport } from './planImport';

const CATALOG = createCatalogIndex([
  buildWine({ wineryName: 'Heron Ridge', name: 'Solstice', grapes: ['Syrah'] }),
]);
const EMPTY_CATALOG = createCatalogIndex([]);
const NO_CHANGES = {
  cellarCollections: [],
  privateWines: [],
  cellarBottles: [],
  tastings: [],
  winePhotos: [],
  favorites: [],
};
const IMPORT_ID = 'earlier-import';
const HEADER = 'Winery,Wine,Year,Qty,Price';
const CELLAR = [HEADER, 'Heron Ridge,Solstice,2019,6,20'];

function planLines(
  lines: string[],
  {
    records = NO_RECORDS,
    catalog = CATALOG,
    today = '2026-03-01',
    answers = {},
    sameFileImportIds = [],
  } = {},
) {
  const file = readCsvFile(Buffer.from(`${lines.join('\n')}\n`));
  return planImport(file, { userId: 'owner', today, records, catalog, answers, sameFileImportIds });
}

/** Returns the records of an empty account after the import of `lines`. */
function importLines(lines: string[], catalog = CATALOG) {
  return mapValues(planLines(lines, { catalog }).changes, changes =>
    changes.map(change => ({
      ...change,
      importId: IMPORT_ID,
      isDeleted: false,
      isEdited: false,
      updatedAt: 0,
    })),
  ) as unknown as MemberRecords;
}

function countBottlesAfter(storedLines: string[], lines: string[], answers = {}) {
  const records = importLines(storedLines);
  const bottles = new Map(records.cellarBottles.map(({ id, fields }) => [id, fields]));
  for (const { id, fields } of planLines(lines, { records, answers }).changes.cellarBottles) {
    bottles.set(id, { ...bottles.get(id), ...fields });
  }
  return sumBy([...bottles.values()], bottle => (bottle.isDeleted ? 0 : bottle.quantity));
}

describe('wines', () => {
  test('only a sure match links to the catalog', () => {
    expect(
      planLines([...CELLAR, 'Heron Ridge,Equinox,2019,1,20']).changes.privateWines,
    ).toMatchObject([{ fields: { name: 'Equinox' } }]);
  });

  test('another grape prevents a match', () => {
    expect(
      planLines(['Winery,Wine,Grape', 'Heron Ridge,Solstice,Merlot']).changes.privateWines,
    ).toHaveLength(1);
  });

  test('the member can link a row to another wine', () => {
    const lines = ['Wine,Qty', 'HR Sol,2'];
    const [{ id }] = CATALOG.entries;
    const wineChoices = { [planLines(lines).preview.rows[0].wineKey]: id };
    const { changes } = planLines(lines, { answers: { wineChoices } });
    expect(changes.cellarBottles).toMatchObject([{ fields: { wineId: id } }]);
  });

  test('refusing the match of an imported row relinks its bottle', () => {
    const wineChoices = { [planLines(CELLAR).preview.rows[0].wineKey]: null };
    const { changes } = planLines(CELLAR, {
      records: importLines(CELLAR),
      answers: { wineChoices },
    });
    expect(changes.cellarBottles).toMatchObject([
      { kind: 'updated', fields: { wineId: changes.privateWines[0].id } },
    ]);
  });

  test('a chosen wine that the member cannot see is ignored', () => {
    const wineChoices = { [planLines(CELLAR).preview.rows[0].wineKey]: 'private-other' };
    expect(planLines(CELLAR, { answers: { wineChoices } })).toEqual(planLines(CELLAR));
  });

  test('the vintages of a wine share one private wine', () => {
    expect(planLines(['Wine,Year', 'Alder,2018', 'ALDER,2019']).changes.privateWines).toHaveLength(
      1,
    );
  });

  test('a red and a white of one name are two wines', () => {
    expect(planLines(['Wine,Type', 'Alder,Red', 'Alder,White']).changes.privateWines).toHaveLength(
      2,
    );
  });

  test('one name under a red and a white heading is two wines', () => {
    const lines = ['Wine,Year,Qty', 'Reds,,', 'Alder,2019,1', 'Whites,,', 'Alder,2019,1'];
    expect(planLines(lines).changes.privateWines).toHaveLength(2);
  });

  test('a skipped row creates nothing', () => {
    expect(planLines(['Wine,Qty', 'Alder,0']).changes).toEqual(NO_CHANGES);
  });
});

describe('rows', () => {
  const listQuantities = (lines: string[]) =>
    planLines(lines).changes.cellarBottles.map(change => change.fields.quantity);

  test('identical bottles are summed', () => {
    expect(listQuantities([...CELLAR, CELLAR[1]])).toEqual([12]);
  });

  test('a sum above the maximum quantity is split', () => {
    expect(listQuantities(['Wine,Qty', 'Alder,600', 'Alder,600'])).toEqual([600, 600]);
  });

  test('purchases at different prices stay separate', () => {
    expect(listQuantities([...CELLAR, 'Heron Ridge,Solstice,2019,2,25'])).toEqual([6, 2]);
  });

  test('a repeated tasting is skipped with the row that it repeats', () => {
    expect(planLines(['Wine,Rating', 'Alder,4', 'Alder,4']).preview.skippedRows).toMatchObject([
      { row: 3, reason: 'The same tasting as row 2' },
    ]);
  });

  test('tastings are written in date order', () => {
    const { changes } = planLines(['Wine,Rating,Date', 'Alder,4,2021-01-01', 'Birch,4,2020-01-01']);
    expect(changes.tastings.map(change => change.fields.tastedOn)).toEqual([
      '2020-01-01',
      '2021-01-01',
    ]);
  });
});

describe('a repeated file changes nothing', () => {
  test('on a later day, for an undated tasting', () => {
    const lines = ['Wine,Rating', 'Alder,4'];
    expect(planLines(lines, { records: importLines(lines), today: '2026-04-01' }).changes).toEqual(
      NO_CHANGES,
    );
  });

  test('after the catalog gains its wine', () => {
    expect(planLines(CELLAR, { records: importLines(CELLAR, EMPTY_CATALOG) }).changes).toEqual(
      NO_CHANGES,
    );
  });

  test('after its match becomes ambiguous', () => {
    const whiteWine = buildWine({
      id: 'white',
      wineryName: 'Heron Ridge',
      name: 'Solstice',
      type: 'white',
    });
    const catalog = createCatalogIndex([...CATALOG.entries, whiteWine]);
    expect(planLines(CELLAR, { records: importLines(CELLAR), catalog }).changes).toEqual(
      NO_CHANGES,
    );
  });

  test('after the member edits the bottle', () => {
    const records = importLines(CELLAR);
    Object.assign(records.cellarBottles[0].fields, { quantity: 5, location: 'Kitchen' });
    expect(planLines(CELLAR, { records }).changes).toEqual(NO_CHANGES);
  });

  test('after the member deletes the bottle', () => {
    const records = importLines(CELLAR);
    Object.assign(records.cellarBottles[0], { isDeleted: true, isEdited: true });
    expect(planLines(CELLAR, { records }).changes).toEqual(NO_CHANGES);
  });
});

describe('a newer file', () => {
  const planBottleChanges = (...lines: string[]) =>
    planLines(lines, { records: importLines(CELLAR) }).changes.cellarBottles;

  test('updates the changed values, and erases none', () => {
    expect(
      planBottleChanges(HEADER, 'Heron Ridge,Solstice,2019,4,').map(change => change.fields),
    ).toEqual([{ quantity: 4 }]);
  });

  test('removes a bottle whose quantity is now 0', () => {
    expect(planBottleChanges(HEADER, 'Heron Ridge,Solstice,2019,0,20')).toMatchObject([
      { kind: 'removed' },
    ]);
  });

  test('leaves a bottle that it does not list', () => {
    expect(planBottleChanges(HEADER, 'Heron Ridge,Solstice,2020,1,20')).toMatchObject([
      { kind: 'created' },
    ]);
  });

  test('removes nothing if it is a log of consumed bottles', () => {
    expect(
      planBottleChanges('Winery,Wine,Year,Consumed', 'Heron Ridge,Solstice,2019,2024-01-01'),
    ).toEqual([]);
  });

  test('does not overwrite a bottle that the member added', () => {
    const records = importLines(CELLAR);
    records.cellarBottles[0].importedFields = null;
    const { changes, preview } = planLines([HEADER, 'Heron Ridge,Solstice,2019,4,20'], { records });
    expect(changes).toEqual(NO_CHANGES);
    expect(preview.skippedRows).toHaveLength(1);
  });
});

describe('bottles in another location', () => {
  const buildLines = (...rows: string[]) => ['Wine,Qty,Bin', ...rows.map(row => `Alder,${row}`)];

  test.each([
    ['moved', ['5,A'], ['5,B']],
    ['split', ['5,A'], ['3,B', '2,C']],
    ['joined', ['3,A', '2,B'], ['5,A']],
    ['joined elsewhere', ['3,A', '2,B'], ['5,C']],
    ['given a location', ['5,'], ['5,A']],
    ['listed without their locations', ['3,A', '2,B'], ['5,']],
  ])('are counted once when %s', (_name, storedRows, rows) => {
    expect(countBottlesAfter(buildLines(...storedRows), buildLines(...rows))).toBe(5);
  });

  test('keep their locations if the file has no such column', () => {
    const records = importLines(buildLines('3,A', '2,B'));
    expect(planLines(['Wine,Qty', 'Alder,5'], { records }).changes).toEqual(NO_CHANGES);
  });

  test('are added if the member says that they are new', () => {
    const answers = { relocatedBottles: 'new' };
    expect(countBottlesAfter(buildLines('5,A'), buildLines('5,B'), answers)).toBe(10);
  });

  test('stay if a file repeats only the other location', () => {
    expect(countBottlesAfter(buildLines('3,A', '2,B'), buildLines('3,A'))).toBe(5);
  });

  test('raise one question, and the preview names the entry and the change', () => {
    const { preview } = planLines(buildLines('5,B'), { records: importLines(buildLines('5,A')) });
    expect(preview).toMatchObject({
      choices: { relocatedBottles: 'moved' },
      entryChanges: [{ title: 'Alder', details: ['Location: A → B'] }],
    });
  });
});

test('the additions leave out the bottles that the account has', () => {
  const lines = [...CELLAR, 'Heron Ridge,Solstice,2020,2,20'];
  expect(planLines(lines, { records: importLines(CELLAR) }).preview.additions.bottleCount).toBe(2);
});

describe('after edits in the app', () => {
  function importAndEdit(lines: string[], fields: object, isDeleted = false) {
    const records = importLines(lines);
    const [bottle] = records.cellarBottles;
    Object.assign(bottle, { isDeleted, isEdited: true, fields: { ...bottle.fields, ...fields } });
    return records;
  }

  test('a wine that was drunk and then bought again is imported', () => {
    const records = importAndEdit(CELLAR, { quantity: 0 }, true);
    const { changes } = planLines([HEADER, 'Heron Ridge,Solstice,2019,3,25'], { records });
    expect(changes.cellarBottles).toMatchObject([{ kind: 'created', fields: { quantity: 3 } }]);
  });

  test('a newer count does not inflate an entry that was split', () => {
    const records = importAndEdit(CELLAR, { quantity: 4 });
    const [bottle] = records.cellarBottles;
    const fields = { ...bottle.fields, quantity: 2, collectionId: 'party' };
    records.cellarBottles.push({ ...bottle, id: 'moved', importedFields: undefined, fields });
    const { changes } = planLines([HEADER, 'Heron Ridge,Solstice,2019,5,20'], { records });
    expect(changes).toEqual(NO_CHANGES);
  });

  test('a count that the file and the member both changed alike becomes the merge base', () => {
    const records = importAndEdit(CELLAR, { quantity: 5 });
    const { changes } = planLines([HEADER, 'Heron Ridge,Solstice,2019,5,20'], { records });
    expect(changes.cellarBottles).toMatchObject([{ importedFields: { quantity: 5 } }]);
  });

  test('the same file does not recreate a renamed collection', () => {
    const lines = ['Wine,Qty,Collection', 'Alder,2,Party'];
    const records = importLines(lines);
    records.cellarCollections[0].fields = { name: 'Wedding', isDefault: false };
    expect(planLines(lines, { records }).changes).toEqual(NO_CHANGES);
  });
});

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

describe('a file that an earlier release read differently', () => {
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
