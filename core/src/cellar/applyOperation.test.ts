import { buildBottle, buildCollection, OWNER_ID } from '../../../test/support/cellarRecords';
import { applyOperation } from './applyOperation';
import { buildBottleAddition, buildBottleMove, buildRelink } from './changes';
import { bottleFieldsSchema, getDefaultCollectionId } from './records';
import { EMPTY_TABLES, listLiveRecords, mergeBatches } from './tables';

const DEFAULT_ID = getDefaultCollectionId(OWNER_ID);
const bottle = buildBottle({ id: 'bottle', quantity: 3 });
const buildChange = (kind, fields = {}) => ({
  kind,
  table: 'cellarBottles',
  recordId: bottle.id,
  ...fields,
});

function createTables(bottles = [bottle], collection = buildCollection({ id: 'gifts' })) {
  return mergeBatches(EMPTY_TABLES, [
    { table: 'cellarBottles', records: bottles },
    { table: 'cellarCollections', records: [collection] },
  ]);
}

/** Returns the live bottles. The id of each operation is its index. */
function applyChanges(initialTables, ...changes) {
  const finalTables = changes.reduce(
    (tables, change, index) =>
      mergeBatches(
        tables,
        applyOperation(tables, { id: String(index), userId: OWNER_ID, change }, 1),
      ),
    initialTables,
  );
  return listLiveRecords(finalTables.cellarBottles);
}

function moveToGifts(tables, count) {
  return applyChanges(
    tables,
    buildBottleMove(tables, { bottle, count, collectionId: 'gifts' }, 'new'),
  );
}

test('drinking the last bottle removes the entry', () => {
  expect(applyChanges(createTables([{ ...bottle, quantity: 1 }]), buildChange('drink'))).toEqual(
    [],
  );
});

test('undoing a deletion restores the quantity', () => {
  const undo = buildChange('undoDelete', { undoneOperationId: '0' });
  expect(applyChanges(createTables(), buildChange('delete'), undo)).toMatchObject([
    { quantity: 3 },
  ]);
});

test('undoing a partial deletion restores the bottles that it removed', () => {
  const deletion = buildChange('delete', { seenQuantity: 1 });
  const undo = { ...deletion, kind: 'undoDelete', undoneOperationId: '0' };
  expect(applyChanges(createTables(), deletion, undo)).toMatchObject([{ quantity: 3 }]);
});

test('two devices that delete and undo restore the bottles once', () => {
  const deletion = buildChange('delete', { seenQuantity: 3 });
  const undos = ['0', '1'].map(undoneOperationId => ({
    ...deletion,
    kind: 'undoDelete',
    undoneOperationId,
  }));
  expect(applyChanges(createTables(), deletion, deletion, ...undos)).toMatchObject([
    { quantity: 3 },
  ]);
});

test('undoing one of two drinks on a day keeps the date of the other', () => {
  const drink = buildChange('drink', { drunkOn: '2026-03-01' });
  const undo = { ...drink, kind: 'undoDrink', undoneOperationId: '1' };
  expect(applyChanges(createTables(), drink, drink, undo)).toMatchObject([
    { quantity: 2, drunkOn: ['2026-03-01'] },
  ]);
});

test('splitting an entry does not copy the dates on which it was drunk', () => {
  const tables = createTables([{ ...bottle, drunkOn: ['2026-03-01'] }]);
  expect(moveToGifts(tables, 1).flatMap(({ drunkOn }) => drunkOn)).toEqual(['2026-03-01']);
});

test('relinking changes only the wine', () => {
  const tables = createTables([{ ...bottle, quantity: 9, note: 'Gift' }]);
  expect(applyChanges(tables, buildRelink(bottle, 'other'))).toMatchObject([
    { wineId: 'other', quantity: 9, note: 'Gift' },
  ]);
});

test('undoing a drink that was never applied adds no bottle', () => {
  const undo = buildChange('undoDrink', { undoneOperationId: 'refused' });
  expect(applyChanges(createTables(), undo)).toMatchObject([{ quantity: 3 }]);
});

test('undoing a drink does not reverse a later deletion', () => {
  const undo = buildChange('undoDrink', { undoneOperationId: '0' });
  expect(applyChanges(createTables(), buildChange('drink'), buildChange('delete'), undo)).toEqual(
    [],
  );
});

test('moving part of a quantity splits the entry', () => {
  expect(moveToGifts(createTables(), 2)).toMatchObject([
    { collectionId: DEFAULT_ID, quantity: 1 },
    { collectionId: 'gifts', quantity: 2 },
  ]);
});

test('moving a whole entry keeps its id', () => {
  expect(moveToGifts(createTables(), 3)).toMatchObject([{ id: bottle.id, collectionId: 'gifts' }]);
});

test('moved bottles join an equivalent entry', () => {
  const tables = createTables([bottle, buildBottle({ collectionId: 'gifts', quantity: 1 })]);
  expect(moveToGifts(tables, 3)).toMatchObject([{ collectionId: 'gifts', quantity: 4 }]);
});

test('the part split from an imported entry has no import mark', () => {
  const tables = createTables([{ ...bottle, importId: 'import' }]);
  expect(moveToGifts(tables, 1).map(({ importId }) => importId)).toEqual(['import', null]);
});

test('moving more bottles than remain is refused', () => {
  expect(() => moveToGifts(createTables([{ ...bottle, quantity: 1 }]), 2)).toThrow('only 1 bottle');
});

test('a bottle moved to a deleted collection goes to the default one', () => {
  const tables = createTables([bottle], buildCollection({ id: 'gifts', isDeleted: true }));
  expect(moveToGifts(tables, 3)).toMatchObject([{ collectionId: DEFAULT_ID }]);
});

test('the default collection cannot be deleted', () => {
  const change = { kind: 'delete', table: 'cellarCollections', recordId: DEFAULT_ID };
  expect(() => applyChanges(createTables(), change)).toThrow('can’t be deleted');
});

describe('adding a wine that is in the cellar', () => {
  const tables = createTables([
    buildBottle({ vintage: 2009, quantity: 1 }),
    buildBottle({ vintage: 2015, quantity: 2 }),
  ]);

  function addBottles(overrides) {
    const change = buildBottleAddition(
      tables,
      bottleFieldsSchema.parse(buildBottle(overrides)),
      'new',
    );
    return applyChanges(tables, change).map(({ vintage, quantity }) => `${vintage}×${quantity}`);
  }

  test('keeps 2009, 2015 and 2016 apart, each with its count', () => {
    expect(addBottles({ vintage: 2016, quantity: 6 })).toEqual(['2009×1', '2015×2', '2016×6']);
  });

  test('raises the count of an equivalent entry', () => {
    expect(addBottles({ vintage: 2015, quantity: 6 })).toEqual(['2009×1', '2015×8']);
  });

  test('starts another entry above 999 bottles', () => {
    expect(addBottles({ vintage: 2015, quantity: 998 })).toEqual(['2009×1', '2015×2', '2015×998']);
  });
});
