import { z } from 'zod';
import { idSchema } from '../primitives';
import { tableNameSchema } from './tables';

const recordChangeSchema = z.object({ table: tableNameSchema, recordId: idSchema });
const bottleChangeSchema = recordChangeSchema.extend({ table: z.literal('cellarBottles') });

/** Everything that the form held, so that a refused operation can reopen it. */
const fieldsSchema = z.record(z.string(), z.unknown());

const changeSchema = z.discriminatedUnion('kind', [
  recordChangeSchema.extend({ kind: z.literal('create'), fields: fieldsSchema }),
  recordChangeSchema.extend({
    kind: z.literal('update'),
    fields: fieldsSchema,
    /** Only these are written, so that edits of other fields on another device survive. */
    changedKeys: z.array(z.string()),
    /** Added to the quantity of a bottle. */
    quantityDelta: z.int().optional(),
  }),
  recordChangeSchema.extend({ kind: z.literal('delete') }),
  bottleChangeSchema.extend({ kind: z.literal('drink') }),
  bottleChangeSchema.extend({
    kind: z.enum(['undoDrink', 'undoDelete']),
    undoneOperationId: z.string(),
  }),
  bottleChangeSchema.extend({
    kind: z.literal('move'),
    count: z.int().positive(),
    collectionId: idSchema,
    /** The bottle that receives `count`. If it does not exist, it is a copy of the source. */
    targetId: idSchema,
  }),
]);
export type Change = z.infer<typeof changeSchema>;

/** One edit by a member. `id` is a client uuid. */
export const operationSchema = z.object({ id: z.string(), userId: idSchema, change: changeSchema });
export type Operation = z.infer<typeof operationSchema>;

/** The ids of the records in `change.table` that `change` writes. */
export function listChangedIds(change: Change): string[] {
  return change.kind === 'move' ? [change.recordId, change.targetId] : [change.recordId];
}
