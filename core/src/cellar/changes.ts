import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import union from 'lodash/union';
import without from 'lodash/without';
import { canMergeInto, type CountConflict } from './applyBottleChange';
import type { Change, ChangeOfKind } from './operations';
import {
  bottleFieldsSchema,
  tastingFieldsSchema,
  type BottleFields,
  type CellarBottle,
  type Tasting,
} from './records';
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
): ChangeOfKind<'update'> {
  const changedKeys = listChangedKeys(original, fields);
  return { kind: 'update', table, recordId: original.id, fields, changedKeys };
}

export function buildBottleUpdate(original: CellarBottle, fields: BottleFields): Change {
  const update = buildUpdate('cellarBottles', original, fields);
  return {
    ...update,
    // Only drinking changes `drunkOn`.
    fields: omit(fields, 'drunkOn'),
    changedKeys: without(update.changedKeys, 'quantity', 'drunkOn'),
    quantityDelta: fields.quantity - original.quantity,
  };
}

function findEquivalentBottle(tables: Tables, fields: BottleFields): CellarBottle | undefined {
  const validFields = bottleFieldsSchema.parse(fields);
  return listLiveRecords(tables.cellarBottles).find(bottle => canMergeInto(bottle, validFields));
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

export function buildRelink(record: CellarBottle | Tasting, wineId: string): Change {
  return 'rating' in record
    ? buildUpdate('tastings', record, { ...tastingFieldsSchema.parse(record), wineId })
    : buildBottleUpdate(record, { ...bottleFieldsSchema.parse(record), wineId });
}

export function buildBottleDeletion({ id, quantity }: CellarBottle) {
  return { kind: 'delete', table: 'cellarBottles', recordId: id, seenQuantity: quantity } as const;
}

/** Repeats an edit whose count conflicted, with the count that the member then chose. */
export function buildCountResolution(
  { change, storedQuantity }: CountConflict,
  quantity: number,
): Change {
  return {
    ...change,
    fields: { ...change.fields, quantity },
    quantityDelta: quantity - storedQuantity,
  };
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
