import type { IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { z } from 'zod';
import { recordOriginSchema } from '../recordOrigin';

export type ImportTableName = (typeof IMPORTED_COLLECTIONS)[number];

const fieldsSchema = z.record(z.string(), z.unknown());
export type AnyFields = z.infer<typeof fieldsSchema>;

/** What is kept of a write, to support undo and the merge of a later file. */
export const loggedChangeSchema = z.object({
  id: z.string(),
  kind: z.enum(['created', 'updated', 'removed']),
  /** The fields that an undo writes. */
  undoFields: fieldsSchema,
  importedFields: fieldsSchema,
  fileWineKey: z.string().optional(),
  origin: recordOriginSchema.optional(),
});
export type LoggedChange = z.infer<typeof loggedChangeSchema>;

/** One write of an import. */
export interface RecordChange extends LoggedChange {
  fields: AnyFields;
  /** The `updatedAt` of the stored record that the change was planned against, if any. */
  storedUpdatedAt?: number;
  /** The default is the time of the write. */
  createdAt?: number;
  /** The image of a `winePhotos` record. */
  base64?: string;
}

export type ChangesByTable = Record<ImportTableName, RecordChange[]>;

export function buildCreation(
  id: string,
  fields: AnyFields,
  importedFields = fields,
): RecordChange {
  // A tombstone without bottles is a past wine. Only one with a quantity counts as deleted.
  const undoFields = { isDeleted: true, ...(fields.quantity === 0 && { quantity: 1 }) };
  return { id, kind: 'created', fields, undoFields, importedFields };
}

export function listCreations(changes: RecordChange[]): RecordChange[] {
  return changes.filter(change => change.kind === 'created');
}
