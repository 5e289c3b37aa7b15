import type { BottleFields, CollectionFields, TastingFields } from '@corklight/core/cellar/records';
import { IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { idSchema } from '@corklight/core/primitives';
import type { PrivateWineFields } from '@corklight/core/privateWine';
import { z } from 'zod';

export type ImportTableName = (typeof IMPORTED_COLLECTIONS)[number];

export interface StoredRecord<Fields> {
  id: string;
  fields: Fields;
  isDeleted: boolean;
  isEdited: boolean;
  updatedAt: number;
  /** What the latest imported file stated about the record. Null for a record of the member's own. */
  importedFields: Partial<Fields> | null;
  /** `getFileWineKey` of the row that stated `importedFields`. */
  fileWineKey?: string;
}

/** All records of a member, including tombstones. */
export interface MemberRecords {
  cellarCollections: StoredRecord<CollectionFields>[];
  privateWines: StoredRecord<PrivateWineFields>[];
  cellarBottles: StoredRecord<BottleFields>[];
  tastings: StoredRecord<TastingFields>[];
}

export const NO_RECORDS: MemberRecords = {
  cellarCollections: [],
  privateWines: [],
  cellarBottles: [],
  tastings: [],
};

const fieldsSchema = z.record(z.string(), z.unknown());
export type AnyFields = z.infer<typeof fieldsSchema>;

/** One write of an import. It is logged, to support undo and the merge of a later file. */
export const recordChangeSchema = z.object({
  id: idSchema,
  kind: z.enum(['created', 'updated', 'removed']),
  fields: fieldsSchema,
  /** The fields that an undo writes. */
  undoFields: fieldsSchema,
  importedFields: fieldsSchema,
  fileWineKey: z.string().optional(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export function buildCreation(
  id: string,
  fields: AnyFields,
  importedFields = fields,
): RecordChange {
  return { id, kind: 'created', fields, undoFields: { isDeleted: true }, importedFields };
}
