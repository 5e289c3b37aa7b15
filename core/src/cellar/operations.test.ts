import { buildBottle, OWNER_ID } from '../../../test/support/cellarRecords';
import { applyOperation } from './applyOperation';
import { getAssignedWineId, replaceAssignedWine } from './operations';
import { bottleFieldsSchema } from './records';
import { EMPTY_TABLES, mergeBatches } from './tables';

const bottle = buildBottle({ id: 'bottle', wineId: 'target', quantity: 3 });
const fields = bottleFieldsSchema.parse({ ...bottle, wineId: 'duplicate', quantity: 2 });
const purchase = {
  kind: 'update',
  table: 'cellarBottles',
  recordId: bottle.id,
  fields,
  changedKeys: [],
  quantityDelta: 2,
};

function applyToTarget(change) {
  const tables = mergeBatches(EMPTY_TABLES, [{ table: 'cellarBottles', records: [bottle] }]);
  const operation = replaceAssignedWine({ id: 'operation', userId: OWNER_ID, change }, 'target');
  return applyOperation(tables, operation, 1).at(-1).records;
}

test('a purchase assigns its wine, because it can start a new entry', () => {
  expect(getAssignedWineId(purchase)).toBe('duplicate');
});

describe('replaceAssignedWine', () => {
  test('creates a bottle of the new wine', () => {
    const change = { kind: 'create', table: 'cellarBottles', recordId: 'new', fields };
    expect(applyToTarget(change)).toMatchObject([{ id: 'new', wineId: 'target' }]);
  });

  test('adds a purchase to the entry that a merge moved', () => {
    expect(applyToTarget(purchase)).toMatchObject([{ id: bottle.id, quantity: 5 }]);
  });

  test('stores a photo under the id of the new wine', () => {
    const change = {
      kind: 'setPhoto',
      table: 'winePhotos',
      recordId: `${OWNER_ID}_duplicate`,
      wineId: 'duplicate',
      fileId: 'file',
    };
    expect(applyToTarget(change)).toMatchObject([{ id: `${OWNER_ID}_target`, wineId: 'target' }]);
  });
});
