import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { AppError } from '../errors';
import { formatCount } from '../text';
import { isPurchase, type Change, type ChangeOfKind, type Operation } from './operations';
import {
  bottleFieldsSchema,
  MAX_DRUNK_DATES,
  MAX_QUANTITY,
  type BottleFields,
  type CellarBottle,
} from './records';
import { createMetadata, requireLiveRecord, type SyncedRecord } from './syncedRecord';
import type { Tables } from './tables';

type Bottles = Tables['cellarBottles'];

/** Whether `bottle` has the details of `fields`, and capacity for their quantity. */
export function canMergeInto(bottle: CellarBottle, fields: BottleFields): boolean {
  return (
    bottle.wineId === fields.wineId &&
    bottle.quantity + fields.quantity <= MAX_QUANTITY &&
    isMatch(bottle, omit(fields, 'quantity', 'drunkOn'))
  );
}

/** A bottle whose quantity reaches 0 becomes a tombstone. */
function adjustQuantity(bottle: CellarBottle, delta: number): CellarBottle {
  const quantity = bottle.quantity + delta;
  if (quantity < 0) {
    const remainder = formatCount(bottle.quantity, 'bottle');
    throw new AppError('failed-precondition', `You have only ${remainder} of it left.`);
  }
  if (quantity > MAX_QUANTITY) {
    throw new AppError('failed-precondition', `One entry holds at most ${MAX_QUANTITY} bottles.`);
  }
  return { ...bottle, quantity, isDeleted: quantity === 0 };
}

/** A deleted entry keeps its last quantity, which must not return to stock with other bottles. */
function clearDeletedStock(bottle: CellarBottle): CellarBottle {
  return bottle.isDeleted
    ? { ...bottle, quantity: 0, deletedQuantity: bottle.deletedQuantity + bottle.quantity }
    : bottle;
}

export interface CountConflict {
  change: ChangeOfKind<'update'>;
  bottle: CellarBottle;
  seenQuantity: number;
  typedQuantity: number;
  storedQuantity: number;
}

/** A typed count conflicts with a stored count that is neither the seen nor the typed one. */
export function findCountConflict(bottles: Bottles, change: Change): CountConflict | null {
  const bottle = bottles.get(change.recordId);
  const isTypedCount = change.kind === 'update' && change.quantityDelta && !isPurchase(change);
  if (!isTypedCount || !bottle || bottle.isDeleted) {
    return null;
  }
  const typedQuantity = Number(change.fields.quantity);
  const seenQuantity = typedQuantity - Number(change.quantityDelta);
  return [seenQuantity, typedQuantity].includes(bottle.quantity)
    ? null
    : { change, bottle, seenQuantity, typedQuantity, storedQuantity: bottle.quantity };
}

function applyEdit(bottles: Bottles, change: ChangeOfKind<'update'>): CellarBottle {
  const bottle = requireLiveRecord(bottles.get(change.recordId));
  if (findCountConflict(bottles, change)) {
    throw new AppError('failed-precondition', 'Its count was changed on another device too.');
  }
  const keys = change.quantityDelta ? [...change.changedKeys, 'quantity'] : change.changedKeys;
  return { ...bottle, ...pick(change.fields, keys) };
}

/** The purchase reopens a removed entry. If the entry was edited or is full, it starts its own. */
function applyPurchase(bottles: Bottles, change: ChangeOfKind<'update'>, newEntry: SyncedRecord) {
  const storedBottle = bottles.get(change.recordId);
  const bottle = storedBottle && clearDeletedStock(storedBottle);
  const fields = bottleFieldsSchema.safeParse(change.fields).data;
  return bottle && fields && canMergeInto(bottle, fields)
    ? adjustQuantity(bottle, fields.quantity)
    : { ...change.fields, ...newEntry };
}

function applyDeletion(bottle: CellarBottle, seenQuantity = MAX_QUANTITY): CellarBottle {
  if (bottle.isDeleted || bottle.quantity <= seenQuantity) {
    return { ...bottle, isDeleted: true };
  }
  return {
    ...adjustQuantity(bottle, -seenQuantity),
    deletedQuantity: bottle.deletedQuantity + seenQuantity,
  };
}

function undoDeletion(storedBottle: CellarBottle, seenQuantity = MAX_QUANTITY): CellarBottle {
  const bottle = clearDeletedStock(storedBottle);
  const restoredQuantity = Math.min(seenQuantity, bottle.deletedQuantity);
  return {
    ...adjustQuantity(bottle, restoredQuantity),
    deletedQuantity: bottle.deletedQuantity - restoredQuantity,
  };
}

function applyDrink(bottle: CellarBottle, date: string | undefined): CellarBottle {
  const drunkOn = bottle.drunkOn.concat(date ?? []).sort();
  return { ...adjustQuantity(bottle, -1), drunkOn: drunkOn.slice(-MAX_DRUNK_DATES) };
}

function undoDrink(bottle: CellarBottle, date: string | undefined): CellarBottle {
  const dateIndex = date === undefined ? -1 : bottle.drunkOn.indexOf(date);
  const wasDeletedExplicitly = bottle.isDeleted && bottle.quantity > 0;
  return {
    ...adjustQuantity(bottle, 1),
    isDeleted: wasDeletedExplicitly,
    drunkOn: bottle.drunkOn.filter((_date, index) => index !== dateIndex),
  };
}

function applyMove(bottles: Bottles, change: ChangeOfKind<'move'>, newEntry: SyncedRecord) {
  const source = requireLiveRecord(bottles.get(change.recordId));
  const target = bottles.get(change.targetId) ?? {
    ...source,
    ...newEntry,
    collectionId: change.collectionId,
    quantity: 0,
    deletedQuantity: 0,
    drunkOn: [],
  };
  if (target.wineId !== source.wineId) {
    throw new AppError('failed-precondition', 'Its wine was changed on another device.');
  }
  return [
    adjustQuantity(source, -change.count),
    adjustQuantity(clearDeletedStock(target), change.count),
  ];
}

interface BottleOperation extends Operation {
  change: Exclude<Change, { kind: 'create' | 'setPhoto' }>;
}

/** Returns the new, unvalidated state of each bottle that the operation writes. */
export function applyBottleChange(
  bottles: Bottles,
  { id, userId, change }: BottleOperation,
  now: number,
): SyncedRecord[] {
  const bottle = bottles.get(change.recordId);
  switch (change.kind) {
    case 'update':
      return isPurchase(change)
        ? [applyPurchase(bottles, change, createMetadata(id, userId, now))]
        : [applyEdit(bottles, change)];
    case 'delete':
      return bottle ? [applyDeletion(bottle, change.seenQuantity)] : [];
    case 'drink':
      return [applyDrink(requireLiveRecord(bottle), change.drunkOn)];
    case 'undoDelete':
    case 'undoDrink':
      // The undone operation is absent if it was refused.
      if (!bottle?.operationIds.includes(change.undoneOperationId)) {
        return [];
      }
      return change.kind === 'undoDelete'
        ? [undoDeletion(bottle, change.seenQuantity)]
        : [undoDrink(bottle, change.drunkOn)];
    case 'move':
      return applyMove(bottles, change, createMetadata(change.targetId, userId, now));
  }
}
