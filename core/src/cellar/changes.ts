import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import union from 'lodash/union';
import type { Change } from './operations';
import { bottleFieldsSchema, MAX_QUANTITY, type BottleFields, type CellarBottle } from './records';
import {
  listLiveRecords,
  type RecordByTable,
  type RecordFields,
  type TableName,
  type Tables,
} from './tables';

/** These fields express one value, so they are written together. */
const VINTAGE_KEYS = ['vintage', 'isNonVintage'];

function listChangedKeys(original: Record<string, unknown>, fields: Record<string, unknown>) {
  const keys = Object.keys(fields).filter(key => !isEqual(fields[key], original[key]));
  return keys.some(key => VINTAGE_KEYS.includes(key)) ? union(keys, VINTAGE_KEYS) : keys;
}

/** `original` is the record as the form loaded it, so that only the member's own edits are sent. */
export function buildUpdate<Name extends TableName>(
  table: Name,
  original: RecordByTable[Name],
  fields: RecordFields<Name>,
): Extract<Change, { kind: 'update' }> {
  const changedKeys = listChangedKeys(original, fields);
  return { kind: 'update', table, recordId: original.id, fields, changedKeys };
}

export function buildBottleUpdate(original: CellarBottle, fields: BottleFields): Change {
  const update = buildUpdate('cellarBottles', original, fields);
  return {
    ...update,
    changedKeys: update.changedKeys.filter(key => key !== 'quantity'),
    quantityDelta: fields.quantity - original.quantity,
  };
}

/** Finds a bottle that differs from `fields` only in quantity, and has capacity for that quantity. */
function findEquivalentBottle(tables: Tables, fields: BottleFields): CellarBottle | undefined {
  const { quantity, ...details } = bottleFieldsSchema.parse(fields);
  return listLiveRecords(tables.cellarBottles).find(
    bottle =>
      bottle.wineId === details.wineId &&
      bottle.quantity + quantity <= MAX_QUANTITY &&
      isMatch(bottle, details),
  );
}

/** Raises the quantity of an equivalent bottle, or creates the bottle `newId`. */
export function buildBottleAddition(tables: Tables, fields: BottleFields, newId: string): Change {
  const table = 'cellarBottles';
  const bottle = findEquivalentBottle(tables, fields);
  return bottle
    ? {
        kind: 'update',
        table,
        recordId: bottle.id,
        fields,
        changedKeys: [],
        quantityDelta: fields.quantity,
      }
    : { kind: 'create', table, recordId: newId, fields };
}

/** Whether `change` adds its form's whole quantity. An edit adds less, since a bottle has at least 1. */
export function isBottleAddition(change: Extract<Change, { fields: unknown }>): boolean {
  return change.kind === 'create' || change.quantityDelta === change.fields.quantity;
}

export interface BottleMove {
  bottle: CellarBottle;
  count: number;
  collectionId: string;
}

export function buildBottleMove(tables: Tables, move: BottleMove, newId: string): Change {
  const { bottle, count, collectionId } = move;
  const movedFields = bottleFieldsSchema.parse({ ...bottle, collectionId, quantity: count });
  const target = findEquivalentBottle(tables, movedFields);
  // A bottle that moves whole keeps its id, so that edits from other devices still apply to it.
  if (!target && count === bottle.quantity) {
    return buildBottleUpdate(bottle, movedFields);
  }
  const targetId = target && target.id !== bottle.id ? target.id : newId;
  return {
    kind: 'move',
    table: 'cellarBottles',
    recordId: bottle.id,
    count,
    collectionId,
    targetId,
  };
}
