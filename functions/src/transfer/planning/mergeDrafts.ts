import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import type { FileRow } from '../reading/readImportFile';
import { allocateId } from './allocateId';
import {
  buildCreation,
  type AnyFields,
  type RecordChange,
  type StoredRecord,
} from './memberRecords';
import { getFileWineKey, type ResolvedWine } from './wineResolver';

/** A bottle or tasting that a file describes. */
export interface Draft<Fields> {
  rows: FileRow[];
  wine: ResolvedWine;
  /** The values in the file. An empty cell is omitted, so it never erases a stored value. */
  statedFields: Partial<Fields>;
  /** `statedFields` with defaults, for a new record. */
  fields: Fields;
}

interface MergeOptions<Fields> {
  userId: string;
  drafts: Draft<Fields>[];
  records: StoredRecord<Fields>[];
  getIdentity(fields: Partial<Fields>): string;
}

export interface MergeResult<Fields> {
  changes: RecordChange[];
  /** The drafts that the member's records reflect once `changes` are written. */
  acceptedDrafts: Draft<Fields>[];
  rejectedRows: { row: FileRow; reason: string }[];
  /** Live records of earlier imports that no draft describes. */
  unpairedRecords: StoredRecord<Fields>[];
}

export function serializeFields(fields: AnyFields): string {
  return JSON.stringify(fields, Object.keys(fields).sort());
}

/**
 * Several records can share an identity, such as two purchases of one wine. Each pass pairs the
 * remaining drafts and records that have equal keys, from the most specific key to the least.
 */
function pairDrafts<Fields extends AnyFields>({
  drafts,
  records,
  getIdentity,
}: MergeOptions<Fields>) {
  const pairs = new Map<Draft<Fields>, StoredRecord<Fields>>();
  // A tombstone takes part only if the member deleted an imported record.
  const candidates = records.filter(
    record => !record.isDeleted || (record.isEdited && record.importedFields),
  );
  const unpairedRecords = new Set(
    sortBy(candidates, 'isDeleted', record => !record.importedFields),
  );

  function pairByKey(getKey: (fields: Partial<Fields>) => string, version: 'imported' | 'current') {
    const recordsByKey = groupBy([...unpairedRecords], record =>
      getKey(version === 'imported' ? (record.importedFields ?? {}) : record.fields),
    );
    for (const draft of drafts.filter(candidate => !pairs.has(candidate))) {
      const key = getKey(version === 'imported' ? draft.statedFields : draft.fields);
      const record = recordsByKey[key]?.shift();
      if (record) {
        pairs.set(draft, record);
        unpairedRecords.delete(record);
      }
    }
  }

  const serializeDetails = (fields: AnyFields) => serializeFields(omit(fields, 'quantity'));
  for (const getKey of [serializeFields, serializeDetails, getIdentity]) {
    if (unpairedRecords.size > 0) {
      pairByKey(getKey, 'imported');
      pairByKey(getKey, 'current');
    }
  }
  return { pairs, unpairedRecords: [...unpairedRecords] };
}

/** A three-way merge: only the values that differ from the previous file overwrite the record. */
function buildUpdate(
  record: StoredRecord<AnyFields>,
  statedFields: AnyFields,
): RecordChange | null {
  const fields = pickBy(
    statedFields,
    (value, key) => value !== record.importedFields?.[key] && value !== record.fields[key],
  );
  const undoFields = { ...pick(record.fields, Object.keys(fields)), isEdited: record.isEdited };
  // A value that both sides changed alike writes no field, but must become the next merge base.
  const isBaseCurrent = isMatch({ ...statedFields, ...record.importedFields }, statedFields);
  return isEmpty(fields) && isBaseCurrent
    ? null
    : { id: record.id, kind: 'updated', fields, undoFields, importedFields: statedFields };
}

/** Whether the row is a new purchase of bottles whose earlier entry the member removed. */
function isRepurchase(
  { isDeleted, importedFields }: StoredRecord<AnyFields>,
  statedFields: AnyFields,
): boolean {
  return (
    isDeleted &&
    (Number(statedFields.quantity) > Number(importedFields?.quantity) ||
      ['purchaseDate', 'price'].some(
        key =>
          statedFields[key] && importedFields?.[key] && statedFields[key] !== importedFields[key],
      ))
  );
}

/** `hasSibling` means that the member has an entry of their own with the same identity. */
function findRejectionReason(
  record: StoredRecord<AnyFields>,
  statedFields: AnyFields,
  hasSibling: boolean,
) {
  if (record.isDeleted) {
    return 'You removed it after an earlier import';
  }
  const quantities = [
    statedFields.quantity,
    record.importedFields?.quantity,
    record.fields.quantity,
  ];
  if (hasSibling && record.importedFields && new Set(quantities).size === quantities.length) {
    return 'You split this entry after an earlier import, so your counts stay';
  }
  const isConflict = !record.importedFields && !isMatch(record.fields, statedFields);
  return isConflict ? 'You already added it yourself, so your entry stays' : null;
}

/** Compares a file's drafts with the member's records of one table. */
export function mergeDrafts<Fields extends AnyFields>(
  options: MergeOptions<Fields>,
): MergeResult<Fields> {
  const { userId, drafts, records, getIdentity } = options;
  const { pairs, unpairedRecords } = pairDrafts(options);
  // The tombstones that an undo leaves are reused.
  const usedIds = new Set(
    records.filter(record => !record.isDeleted || record.isEdited).map(record => record.id),
  );
  const result: MergeResult<Fields> = {
    changes: [],
    acceptedDrafts: [],
    rejectedRows: [],
    unpairedRecords: unpairedRecords.filter(record => record.importedFields && !record.isDeleted),
  };
  const ownIdentities = new Set(
    unpairedRecords
      .filter(record => !record.importedFields)
      .map(record => getIdentity(record.fields)),
  );
  for (const draft of drafts) {
    const pairedRecord = pairs.get(draft);
    const record =
      pairedRecord && !isRepurchase(pairedRecord, draft.statedFields) ? pairedRecord : undefined;
    const reason =
      record &&
      findRejectionReason(
        record,
        draft.statedFields,
        ownIdentities.has(getIdentity(record.fields)),
      );
    if (reason) {
      result.rejectedRows.push(...draft.rows.map(row => ({ row, reason })));
      continue;
    }
    result.acceptedDrafts.push(draft);
    const { rows, fields, statedFields } = draft;
    const change = record
      ? buildUpdate(record, statedFields)
      : buildCreation(
          allocateId(usedIds, [userId, serializeFields(statedFields)]),
          fields,
          statedFields,
        );
    if (change) {
      result.changes.push({ ...change, fileWineKey: getFileWineKey(rows[0].wine) });
    }
  }
  return result;
}
