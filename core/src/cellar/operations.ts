import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../primitives';
import { tableNameSchema } from './tables';
import { getWinePhotoId } from './winePhotos';

const recordChangeSchema = z.object({ table: tableNameSchema, recordId: idSchema });
const bottleChangeSchema = recordChangeSchema.extend({ table: z.literal('cellarBottles') });

/** Everything that the form held, so that a refused operation can reopen it. */
const fieldsSchema = z.record(z.string(), z.unknown());

/** The number of bottles that the member saw. Without it, a deletion covers the whole entry. */
const seenQuantitySchema = z.int().positive().optional();

const changeSchema = z.discriminatedUnion('kind', [
  recordChangeSchema.extend({ kind: z.literal('create'), fields: fieldsSchema }),
  recordChangeSchema.extend({
    kind: z.literal('update'),
    fields: fieldsSchema,
    /** Only these are written, so that edits of other fields on another device survive. */
    changedKeys: z.array(z.string()),
    /** `fields.quantity` minus the count that the form started from, which is 0 for a purchase. */
    quantityDelta: z.int().optional(),
  }),
  recordChangeSchema.extend({ kind: z.literal('delete'), seenQuantity: seenQuantitySchema }),
  bottleChangeSchema.extend({ kind: z.literal('drink'), drunkOn: calendarDateSchema.optional() }),
  bottleChangeSchema.extend({
    kind: z.literal('undoDelete'),
    undoneOperationId: z.string(),
    seenQuantity: seenQuantitySchema,
  }),
  bottleChangeSchema.extend({
    kind: z.literal('undoDrink'),
    undoneOperationId: z.string(),
    drunkOn: calendarDateSchema.optional(),
  }),
  bottleChangeSchema.extend({
    kind: z.literal('move'),
    count: z.int().positive(),
    collectionId: idSchema,
    /** The bottle that receives `count`. If it does not exist, it is a copy of the source. */
    targetId: idSchema,
  }),
  recordChangeSchema.extend({
    kind: z.literal('setPhoto'),
    table: z.literal('winePhotos'),
    wineId: idSchema,
    /** The image stays in a file on the device until the operation is sent. */
    fileId: idSchema,
  }),
]);
export type Change = z.infer<typeof changeSchema>;
export type ChangeOfKind<Kind extends Change['kind']> = Extract<Change, { kind: Kind }>;

/** One edit by a member. `id` is a client uuid. */
export const operationSchema = z.object({ id: z.string(), userId: idSchema, change: changeSchema });
export type Operation = z.infer<typeof operationSchema>;

/** Whether `change` adds its form's whole quantity to the cellar. */
export function isPurchase(change: Change): boolean {
  return (
    change.table === 'cellarBottles' &&
    (change.kind === 'create' ||
      (change.kind === 'update' && (change.quantityDelta ?? 0) === change.fields.quantity))
  );
}

/**
 * The ids of the records in `change.table` that the operation can write. A purchase that cannot
 * join its entry creates one with the id of the operation.
 */
export function listChangedIds({ id, change }: Operation): string[] {
  if (change.kind === 'move') {
    return [change.recordId, change.targetId];
  }
  return change.kind === 'update' && isPurchase(change) ? [change.recordId, id] : [change.recordId];
}

/** The wine that `change` can make a record refer to. Null if the record keeps its wine. */
export function getAssignedWineId(change: Change): string | null {
  if (change.kind === 'setPhoto') {
    return change.wineId;
  }
  const isAssignment =
    change.kind === 'create' ||
    (change.kind === 'update' && (change.changedKeys.includes('wineId') || isPurchase(change)));
  return isAssignment && typeof change.fields.wineId === 'string' ? change.fields.wineId : null;
}

/** Returns `operation` with `wineId` in place of the wine that it assigns. */
export function replaceAssignedWine(operation: Operation, wineId: string): Operation {
  const { userId, change } = operation;
  if (change.kind === 'setPhoto') {
    return {
      ...operation,
      change: { ...change, wineId, recordId: getWinePhotoId(userId, wineId) },
    };
  }
  return 'fields' in change
    ? { ...operation, change: { ...change, fields: { ...change.fields, wineId } } }
    : operation;
}
