import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { appendToGroup } from '../../../../server_core/appendToGroup';
import { deriveId } from '../../platform/deriveId';
import type { FileRow } from '../reading/importFile';
import type { RecordOrigin } from '../recordOrigin';
import type { StoredRecord } from './memberRecords';
import type { AnyFields } from './recordChange';
import type { ResolvedWine } from './wineResolver';

/** A bottle or tasting that a file describes. */
export interface Draft<Fields> {
  rows: FileRow[];
  wine: ResolvedWine;
  fileWineKey: string;
  origin: RecordOrigin | undefined;
  /** The values in the file. An empty cell is omitted, so it never erases a stored value. */
  statedFields: Partial<Fields>;
  /** `statedFields` with defaults, for a new record. */
  fields: Fields;
}

/** A draft, and the stored record that it describes. */
export interface Pair<Fields> {
  draft: Draft<Fields>;
  record?: StoredRecord<Fields>;
}

export interface Pairing<Fields> {
  pairs: Pair<Fields>[];
  /** In the order in which they are offered to drafts. */
  unpairedRecords: StoredRecord<Fields>[];
}

/** Values that differ between two exports of one entry. */
const VOLATILE_KEYS = ['quantity', 'valuation', 'currency', 'drunkOn'];

export function serializeFields(fields: AnyFields): string {
  // A replacer array gives the same text, several times slower.
  const sortedFields: AnyFields = {};
  for (const key of Object.keys(fields).sort()) {
    sortedFields[key] = fields[key];
  }
  return JSON.stringify(sortedFields);
}

/** The id that an exported record gets in another account. */
export function deriveImportedId(userId: string, exportedId: string): string {
  return deriveId(userId, exportedId);
}

/** Pairs the remaining drafts and records that have equal keys, one to one. */
export function pairByKey<Fields>(
  pairing: Pairing<Fields>,
  getDraftKey: (draft: Draft<Fields>) => string | undefined,
  getRecordKey: (record: StoredRecord<Fields>) => string,
): Pairing<Fields> {
  if (pairing.unpairedRecords.length === 0 || pairing.pairs.every(pair => pair.record)) {
    return pairing;
  }
  const recordsByKey = new Map<string | undefined, StoredRecord<Fields>[]>();
  for (const record of [...pairing.unpairedRecords].reverse()) {
    appendToGroup(recordsByKey, getRecordKey(record), record);
  }
  const pairs = pairing.pairs.map(({ draft, record }) => ({
    draft,
    record: record ?? recordsByKey.get(getDraftKey(draft))?.pop(),
  }));
  const pairedRecords = new Set(pairs.map(pair => pair.record));
  const unpairedRecords = pairing.unpairedRecords.filter(record => !pairedRecords.has(record));
  return { pairs, unpairedRecords };
}

/** Keeps the records that can still pair by content, so that the later passes skip all others. */
function dropUnrelatedRecords<Fields extends AnyFields>(pairing: Pairing<Fields>): Pairing<Fields> {
  const { pairs, unpairedRecords } = pairing;
  const wineKeys = new Set<unknown>(
    pairs.flatMap(({ draft }) => [draft.wine.id, draft.fileWineKey]),
  );
  const hasOrigins = pairs.some(({ draft }) => draft.origin);
  const relatedRecords = unpairedRecords.filter(
    ({ fields, importedFields, fileWineKey, origin }) =>
      !(hasOrigins && origin) &&
      [fields.wineId, importedFields?.wineId, fileWineKey].some(key => wineKeys.has(key)),
  );
  return {
    pairs,
    unpairedRecords: sortBy(relatedRecords, 'isDeleted', record => !record.importedFields),
  };
}

interface PairOptions<Fields> {
  userId: string;
  isCorklightExport: boolean;
  getIdentity(fields: Partial<Fields>): string;
}

/**
 * Several records can share an identity, such as two purchases of one wine. So the passes go from
 * the most specific key to the least.
 */
export function pairDrafts<Fields extends AnyFields>(
  drafts: Draft<Fields>[],
  records: StoredRecord<Fields>[],
  { userId, isCorklightExport, getIdentity }: PairOptions<Fields>,
): Pairing<Fields> {
  let pairing: Pairing<Fields> = {
    pairs: drafts.map(draft => ({ draft })),
    // Other files can describe a tombstone only if the member removed an imported record.
    unpairedRecords: records.filter(
      ({ isDeleted, isEdited, importedFields }) =>
        isCorklightExport || !isDeleted || (isEdited && importedFields),
    ),
  };
  pairing = pairByKey(
    pairing,
    draft => draft.origin?.id,
    record => record.id,
  );
  pairing = pairByKey(
    pairing,
    ({ origin }) => origin && deriveImportedId(userId, origin.id),
    record => record.id,
  );
  pairing = pairByKey(
    pairing,
    draft => draft.origin?.id,
    record => record.origin?.id ?? '',
  );
  pairing = dropUnrelatedRecords(pairing);

  const serializeDetails = (fields: AnyFields) => serializeFields(omit(fields, VOLATILE_KEYS));
  for (const getKey of [serializeFields, serializeDetails, getIdentity]) {
    pairing = pairByKey(
      pairing,
      draft => getKey(draft.statedFields),
      record => getKey(record.importedFields ?? {}),
    );
    pairing = pairByKey(
      pairing,
      draft => getKey(draft.fields),
      record => getKey(record.fields),
    );
  }

  // The member may have chosen another wine for a row that was imported before.
  const getRowIdentity = (fields: Partial<Fields>, fileWineKey = '') =>
    getIdentity({ ...fields, wineId: fileWineKey });
  return pairByKey(
    pairing,
    draft => getRowIdentity(draft.statedFields, draft.fileWineKey),
    record => getRowIdentity(record.importedFields ?? {}, record.fileWineKey),
  );
}
