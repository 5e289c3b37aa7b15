import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import type { FileRow } from '../reading/importFile';
import { createIdAllocator } from './idAllocator';
import type { StoredRecord } from './memberRecords';
import { deriveImportedId, serializeFields, type Draft, type Pair } from './pairDrafts';
import { buildCreation, type AnyFields, type RecordChange } from './recordChange';

export interface MergeOptions {
  userId: string;
  isCorklightExport: boolean;
  shouldRestoreDeleted: boolean;
  /** When the record, or the wine or collection that its exported row names, last changed. */
  getVersion(record: StoredRecord<AnyFields>): number;
}

/** A change to a record that the account already has. */
export interface Revision<Fields> {
  record: StoredRecord<Fields>;
  change: RecordChange;
}

export interface MergeResult<Fields> {
  changes: RecordChange[];
  revisions: Revision<Fields>[];
  /** The drafts that the member's records reflect once `changes` are written. */
  acceptedDrafts: Draft<Fields>[];
  rejectedRows: { row: FileRow; reason: string }[];
  hasRestorableRecords: boolean;
}

type Outcome = { change: RecordChange | null } | { rejection: string };

const NOTE_KEYS = ['note', 'notes'];

/**
 * Returns what the file's author last knew of `record`. Null means that the record is newer than
 * the file or unknown to it, and must not be overwritten.
 */
function findMergeBase(
  { origin }: Draft<AnyFields>,
  record: StoredRecord<AnyFields>,
  { isCorklightExport, getVersion }: MergeOptions,
): AnyFields | null {
  if (!origin) {
    return isCorklightExport && record.isEdited ? null : record.importedFields;
  }
  if (record.id === origin.id && getVersion(record) <= origin.version) {
    return record.fields;
  }
  const isLaterExport = record.origin?.id === origin.id && record.origin.version <= origin.version;
  return isLaterExport ? record.importedFields : null;
}

/** A three-way merge: only the values that differ from `base` overwrite the record. */
function buildUpdate(
  record: StoredRecord<AnyFields>,
  statedFields: AnyFields,
  base: AnyFields,
): RecordChange | null {
  const isEditedNote = (key: string) =>
    NOTE_KEYS.includes(key) && record.fields[key] !== (base[key] ?? '');
  const fields = pickBy(
    statedFields,
    (value, key) =>
      !isEqual(value, base[key]) && !isEqual(value, record.fields[key]) && !isEditedNote(key),
  );
  // A value that both sides changed alike writes no field, but must become the next merge base.
  const isBaseCurrent = isMatch({ ...statedFields, ...base }, statedFields);
  if (isEmpty(fields) && isBaseCurrent) {
    return null;
  }
  const { id, isEdited } = record;
  const isFinished = fields.quantity === 0;
  return {
    id,
    kind: isFinished ? 'removed' : 'updated',
    fields: isFinished ? { ...fields, isDeleted: true } : fields,
    undoFields: { ...pick(record.fields, Object.keys(fields)), isDeleted: false, isEdited },
    importedFields: statedFields,
  };
}

/** Whether the row is a new purchase of bottles whose earlier entry the member removed. */
function isRepurchase(statedFields: AnyFields, base: AnyFields | null): boolean {
  return (
    Number(statedFields.quantity) > Number(base?.quantity) ||
    ['purchaseDate', 'price'].some(
      key => statedFields[key] && base?.[key] && statedFields[key] !== base[key],
    )
  );
}

/** A bottle that was drunk never returns. */
function isRestorable({ isDeleted, fields }: StoredRecord<AnyFields>): boolean {
  return isDeleted && fields.quantity !== 0;
}

function buildRestoration(id: string, fields: AnyFields, statedFields: AnyFields): RecordChange {
  const undoFields = { isDeleted: true, isEdited: true };
  return { ...buildCreation(id, fields, statedFields), undoFields };
}

/** Compares each draft with its record. `records` are all the member's records of that table. */
export function mergePairs<Fields extends AnyFields>(
  pairs: Pair<Fields>[],
  records: StoredRecord<Fields>[],
  options: MergeOptions & { isSplit?(record: StoredRecord<Fields>): boolean },
): MergeResult<Fields> {
  const { userId, isCorklightExport, shouldRestoreDeleted, isSplit } = options;
  const allocateId = createIdAllocator(records.map(record => record.id));

  function createRecord({ origin, fields, statedFields }: Draft<Fields>): Outcome {
    const id = origin
      ? deriveImportedId(userId, origin.id)
      : allocateId(userId, serializeFields(statedFields));
    return { change: buildCreation(id, fields, statedFields) };
  }

  function mergeIntoTombstone(draft: Draft<Fields>, record: StoredRecord<Fields>): Outcome {
    const { origin, fields, statedFields } = draft;
    if (fields.quantity === 0) {
      return { change: null };
    }
    if (isRepurchase(statedFields, findMergeBase(draft, record, options))) {
      return origin
        ? { change: buildRestoration(record.id, fields, statedFields) }
        : createRecord(draft);
    }
    if (!isRestorable(record)) {
      return { rejection: 'You’ve drunk or moved these bottles since' };
    }
    // The record's own wine and collection may be deleted too.
    const latestFields = { ...record.fields, ...pick(fields, 'wineId', 'collectionId') };
    return isCorklightExport && shouldRestoreDeleted
      ? { change: buildRestoration(record.id, latestFields, statedFields) }
      : { rejection: 'You’ve deleted this entry since' };
  }

  function mergeIntoLiveRecord(draft: Draft<Fields>, record: StoredRecord<Fields>): Outcome {
    const { statedFields } = draft;
    const base = findMergeBase(draft, record, options);
    if (base) {
      const quantities = new Set([statedFields.quantity, base.quantity, record.fields.quantity]);
      return quantities.size === 3 && isSplit?.(record)
        ? { rejection: 'You split this entry after an earlier import, so your counts stay' }
        : { change: buildUpdate(record, statedFields, base) };
    }
    if (isCorklightExport) {
      return isMatch(record.fields, statedFields)
        ? { change: null }
        : { rejection: 'You’ve changed this entry since, so it stays as it is' };
    }
    return isMatch(record.fields, omit(statedFields, 'location'))
      ? { change: buildUpdate(record, statedFields, record.fields) }
      : { rejection: 'You already added it yourself, so your entry stays' };
  }

  function mergePair({ draft, record }: Pair<Fields>): Outcome {
    if (!record) {
      return createRecord(draft);
    }
    return record.isDeleted
      ? mergeIntoTombstone(draft, record)
      : mergeIntoLiveRecord(draft, record);
  }

  const result: MergeResult<Fields> = {
    changes: [],
    revisions: [],
    acceptedDrafts: [],
    rejectedRows: [],
    hasRestorableRecords:
      isCorklightExport && pairs.some(({ record }) => record && isRestorable(record)),
  };
  for (const pair of pairs) {
    const { draft, record } = pair;
    const outcome = mergePair(pair);
    if ('rejection' in outcome) {
      draft.rows.forEach(row => result.rejectedRows.push({ row, reason: outcome.rejection }));
      continue;
    }
    result.acceptedDrafts.push(draft);
    if (!outcome.change) {
      continue;
    }
    const change = Object.assign(outcome.change, {
      fileWineKey: draft.fileWineKey,
      origin: draft.origin,
      createdAt: draft.rows[0].createdAt,
      storedUpdatedAt: record?.id === outcome.change.id ? record.updatedAt : undefined,
    });
    result.changes.push(change);
    if (record && change.kind !== 'created' && !isEmpty(change.fields)) {
      result.revisions.push({ record, change });
    }
  }
  return result;
}
