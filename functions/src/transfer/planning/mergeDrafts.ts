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
  return isEmpty(fields)
    ? null
    : { id: record.id, kind: 'updated', fields, undoFields, importedFields: statedFields };
}

function findRejectionReason(record: StoredRecord<AnyFields>, statedFields: AnyFields) {
  if (record.isDeleted) {
    return 'You removed it after an earlier import';
  }
  const isConflict = !record.importedFields && !isMatch(record.fields, statedFields);
  return isConflict ? 'You already added it yourself, so your entry stays' : null;
}

/** Compares a file's drafts with the member's records of one table. */
export function mergeDrafts<Fields extends AnyFields>(
  options: MergeOptions<Fields>,
): MergeResult<Fields> {
  const { userId, drafts, records } = options;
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
  for (const draft of drafts) {
    const record = pairs.get(draft);
    const reason = record && findRejectionReason(record, draft.statedFields);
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
