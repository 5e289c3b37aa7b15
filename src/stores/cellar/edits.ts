import {
  buildBottleAddition,
  buildBottleDeletion,
  buildBottleMove,
  buildBottleUpdate,
  buildRelink,
  buildUpdate,
  type BottleMove,
} from '@corklight/core/cellar/changes';
import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import type { Change } from '@corklight/core/cellar/operations';
import type { BottleFields, CellarBottle, Tasting } from '@corklight/core/cellar/records';
import type { RecordByTable, RecordFields, TableName } from '@corklight/core/cellar/tables';
import { PRIVATE_WINE_ID_PREFIX, type WineSummary } from '@corklight/core/wine';
import { getDevice } from '../../device/deviceRegistry';
import { getToday } from '../../utils/calendarDates';
import { getReplica } from './cellarStore';
import type { OutboxEntry } from './outboxStorage';

/** Resolves to the operation id once `change` is stored on the device. */
export async function submitChange(
  userId: string,
  change: Change,
  wine: WineSummary | null,
): Promise<string> {
  const id = getDevice().createUuid();
  await getReplica(userId).enqueueOperation({ id, userId, change }, wine);
  return id;
}

interface RecordEdit<Name extends TableName> {
  userId: string;
  /** The record as the form loaded it. Without it, a record is created. */
  original?: RecordByTable[Name];
  fields: RecordFields<Name>;
  wine?: WineSummary;
}

/** Creates or updates a record. Resolves to its id. */
export async function saveRecord<Name extends Exclude<TableName, 'cellarBottles' | 'winePhotos'>>(
  table: Name,
  { userId, original, fields, wine }: RecordEdit<Name>,
): Promise<string> {
  const idPrefix = table === 'privateWines' ? PRIVATE_WINE_ID_PREFIX : '';
  const change: Change = original
    ? buildUpdate(table, original, fields)
    : { kind: 'create', table, recordId: idPrefix + getDevice().createUuid(), fields };
  await submitChange(userId, change, wine ?? null);
  return change.recordId;
}

export async function deleteRecord(
  table: 'cellarCollections' | 'privateWines' | 'tastings',
  record: { id: string; userId: string },
  wine?: WineSummary,
): Promise<void> {
  await submitChange(record.userId, { kind: 'delete', table, recordId: record.id }, wine ?? null);
}

export async function saveBottle(
  userId: string,
  wine: WineSummary,
  fields: BottleFields,
  original?: CellarBottle,
): Promise<void> {
  const { tables } = getReplica(userId).state.contents;
  const change = original
    ? buildBottleUpdate(original, fields)
    : buildBottleAddition(tables, fields, getDevice().createUuid());
  await submitChange(userId, change, wine);
}

export async function moveBottles(move: BottleMove, wine: WineSummary): Promise<void> {
  const { userId } = move.bottle;
  const { tables } = getReplica(userId).state.contents;
  await submitChange(userId, buildBottleMove(tables, move, getDevice().createUuid()), wine);
}

/** Resolves to a function that puts the bottle back. */
export async function drinkBottle({ bottle, wine }: CellarItem) {
  const change = {
    kind: 'drink',
    table: 'cellarBottles',
    recordId: bottle.id,
    drunkOn: getToday(),
  } as const;
  const undoneOperationId = await submitChange(bottle.userId, change, wine);
  return () =>
    submitChange(bottle.userId, { ...change, kind: 'undoDrink', undoneOperationId }, wine);
}

/** Deletes the bottles that `bottle` shows. Resolves to a function that puts them back. */
export async function deleteBottles(bottle: CellarBottle, wine: WineSummary) {
  const change = buildBottleDeletion(bottle);
  const undoneOperationId = await submitChange(bottle.userId, change, wine);
  return () =>
    submitChange(bottle.userId, { ...change, kind: 'undoDelete', undoneOperationId }, wine);
}

/** Makes a saved bottle or tasting refer to `wine`, and keeps its other fields. */
export async function relinkRecord(
  record: CellarBottle | Tasting,
  wine: WineSummary,
): Promise<void> {
  await submitChange(record.userId, buildRelink(record, wine.id), wine);
}

/** Replaces a refused edit with `change`. */
export async function resubmitRefusal(
  { operation, wine }: OutboxEntry,
  change: Change,
): Promise<void> {
  await submitChange(operation.userId, change, wine);
  await dismissRefusal(operation);
}

export function dismissRefusal(operation: { id: string; userId: string }): Promise<void> {
  return getReplica(operation.userId).dismissRefusal(operation.id);
}
