import {
  buildBottleAddition,
  buildBottleMove,
  buildBottleUpdate,
  buildUpdate,
  type BottleMove,
} from '@corklight/core/cellar/changes';
import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import type { Change } from '@corklight/core/cellar/operations';
import type { BottleFields, CellarBottle } from '@corklight/core/cellar/records';
import type { RecordByTable, RecordFields, TableName } from '@corklight/core/cellar/tables';
import { PRIVATE_WINE_ID_PREFIX, type WineSummary } from '@corklight/core/wine';
import { getDevice } from '../../device/deviceRegistry';
import { getReplica } from './cellarStore';

/** Resolves to the operation id once `change` is stored on the device. */
async function submitChange(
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
export async function saveRecord<Name extends Exclude<TableName, 'cellarBottles'>>(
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
  table: 'cellarCollections' | 'tastings',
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

const UNDO_KINDS = { drink: 'undoDrink', delete: 'undoDelete' } as const;

/** `drink` removes one bottle and `delete` all of them. Resolves to a function that undoes it. */
export async function removeBottles(kind: 'drink' | 'delete', { bottle, wine }: CellarItem) {
  const target = { table: 'cellarBottles', recordId: bottle.id } as const;
  const undoneOperationId = await submitChange(bottle.userId, { ...target, kind }, wine);
  return () =>
    submitChange(bottle.userId, { ...target, kind: UNDO_KINDS[kind], undoneOperationId }, wine);
}

export function dismissRefusal(operation: { id: string; userId: string }): Promise<void> {
  return getReplica(operation.userId).dismissRefusal(operation.id);
}
