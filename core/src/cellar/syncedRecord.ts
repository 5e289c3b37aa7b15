import { z } from 'zod';
import { AppError } from '../errors';
import { idSchema, timestampSchema } from '../primitives';

export const MAX_OPERATION_IDS = 200;

/** The fields of every document that a device keeps a copy of. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** A deleted record stays as a tombstone, so that other devices learn of the deletion. */
  isDeleted: z.boolean(),
  /** The import that created the record. Only the server sets it. */
  importId: idSchema.nullable(),
  /** Each write by the member sets it, and an import clears it: "edited since the import". */
  isEdited: z.boolean(),
  /** The latest outbox operations applied to the record. A repeated operation is skipped. */
  operationIds: z.array(z.string()),
  createdAt: timestampSchema,
  /** A server timestamp. Devices read the records that changed after their cursor. */
  updatedAt: timestampSchema,
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export function createMetadata(id: string, userId: string, now: number): SyncedRecord {
  return {
    id,
    userId,
    isDeleted: false,
    importId: null,
    isEdited: true,
    operationIds: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function requireLiveRecord<Item extends SyncedRecord>(record: Item | undefined): Item {
  if (!record) {
    throw new AppError('not-found', 'It isn’t in your account.');
  }
  if (record.isDeleted) {
    throw new AppError('not-found', 'It was already removed, perhaps on another device.');
  }
  return record;
}
