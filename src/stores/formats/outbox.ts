import type { Operation } from '@corklight/core/cellar/operations';
import { z } from 'zod';
import { defineStoredSchema } from './storedFormat';
import { storedWineSummarySchema } from './wine';

const recordChangeSchema = z.object({
  table: z.enum(['cellarCollections', 'privateWines', 'winePhotos', 'cellarBottles', 'tastings']),
  recordId: z.string(),
});
const bottleChangeSchema = recordChangeSchema.extend({ table: z.literal('cellarBottles') });
const fieldsSchema = z.record(z.string(), z.unknown());

const changeSchema = z.discriminatedUnion('kind', [
  recordChangeSchema.extend({ kind: z.literal('create'), fields: fieldsSchema }),
  recordChangeSchema.extend({
    kind: z.literal('update'),
    fields: fieldsSchema,
    changedKeys: z.array(z.string()),
    quantityDelta: z.number().optional(),
  }),
  recordChangeSchema.extend({ kind: z.literal('delete'), seenQuantity: z.number().optional() }),
  bottleChangeSchema.extend({ kind: z.literal('drink'), drunkOn: z.string().optional() }),
  bottleChangeSchema.extend({
    kind: z.literal('undoDelete'),
    undoneOperationId: z.string(),
    seenQuantity: z.number().optional(),
  }),
  bottleChangeSchema.extend({
    kind: z.literal('undoDrink'),
    undoneOperationId: z.string(),
    drunkOn: z.string().optional(),
  }),
  recordChangeSchema.extend({
    kind: z.literal('setPhoto'),
    table: z.literal('winePhotos'),
    wineId: z.string(),
    fileId: z.string(),
  }),
  bottleChangeSchema.extend({
    kind: z.literal('move'),
    count: z.number(),
    collectionId: z.string(),
    targetId: z.string(),
  }),
]);

const operationSchema = defineStoredSchema<Operation>()(
  z.object({ id: z.string(), userId: z.string(), change: changeSchema }),
);

export const outboxEntryFormat = {
  name: 'outboxEntry',
  schema: z.object({
    /** The position in the sending order. */
    sequence: z.number(),
    createdAt: z.number(),
    operation: operationSchema,
    /** The wine of the record, so that the entry can be shown without the cache. */
    wine: storedWineSummarySchema.nullable(),
    /** Null while the operation is pending. A refused entry stays until the member dismisses it. */
    refusalReason: z.string().nullable(),
  }),
};
