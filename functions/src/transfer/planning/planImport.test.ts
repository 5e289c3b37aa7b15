import { buildWine } from '../../../../test/support/catalog';
import {
  CATALOG,
  countBottlesAfter,
  importLines,
  NO_CHANGES,
  planLines,
} from '../../../../test/support/importPlans';
import { createCatalogIndex } from '../../catalog/catalogIndex';

const EMPTY_CATALOG = createCatalogIndex([]);
const HEADER = 'Winery,Wine,Year,Qty,Price';
const CELLAR = [HEADER, 'Heron Ridge,Solstice,2019,6,20'];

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
