import { tokenizeText } from '@corklight/core/text';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import type { RecordFields } from './matchRecordsToRows';
import type { StoredRecord } from './memberRecords';
import type { Pair } from './pairDrafts';

type RecordPair = Pair<RecordFields>;

/** The earlier imports of which a file can be an edited copy. */
interface EditedImports {
  /** The file lists most of their records. */
  possibleIds: Set<string | undefined>;
  /** Those of `possibleIds` whose size, locations and ratings also fit the file. */
  probableIds: Set<string | undefined>;
}

/** A long file has some row for any short name, such as "Rioja". */
const MIN_PAIRED_ROW_SHARE = 0.25;

/** A copy can keep or omit the rows of the records that the member has removed. */
function listsMostRecords(pairs: RecordPair[], records: StoredRecord<RecordFields>[]): boolean {
  const pairedRecords = new Set(pairs.map(pair => pair.record));
  return [records, records.filter(record => !record.isDeleted)].some(
    group => meanBy(group, record => pairedRecords.has(record)) > 0.5,
  );
}

function hasEqualValue({ draft, record }: RecordPair, key: string): boolean {
  return draft.fields[key] === record?.importedFields?.[key];
}

/** One pair can be a coincidence, such as a Rioja and a later Rioja Reserva. */
function isCoincidence(pairs: RecordPair[]): boolean {
  return pairs.length === 1 && !['quantity', 'rating'].every(key => hasEqualValue(pairs[0], key));
}

/** Two readings of a row can join different columns into its location. */
function hasCompatibleLocation({ draft, record }: RecordPair): boolean {
  const [draftWords, recordWords] = [draft.fields, record?.importedFields].map(fields =>
    typeof fields?.location === 'string' ? tokenizeText(fields.location) : [],
  );
  return (
    difference(draftWords, recordWords).length === 0 ||
    difference(recordWords, draftWords).length === 0
  );
}

/** A row with another name, and also another location or rating, can be another wine. */
function isCopyEvidence(pair: RecordPair): boolean {
  return (
    hasEqualValue(pair, 'wineId') || (hasEqualValue(pair, 'rating') && hasCompatibleLocation(pair))
  );
}

/** `pairs` has one item for each draft of the file, with the record that it equals or resembles. */
export function findEditedImports(
  pairs: RecordPair[],
  importedRecords: StoredRecord<RecordFields>[],
): EditedImports {
  const pairsByImportId = groupBy(pairs, pair => pair.record?.importId);
  const isMostlyNew = meanBy(pairs, pair => pair.record !== undefined) < MIN_PAIRED_ROW_SHARE;
  const editedImports: EditedImports = { possibleIds: new Set(), probableIds: new Set() };
  for (const [importId, records] of Object.entries(groupBy(importedRecords, 'importId'))) {
    const importPairs = pairsByImportId[importId] ?? [];
    if (!listsMostRecords(importPairs, records) || isCoincidence(importPairs)) {
      continue;
    }
    editedImports.possibleIds.add(importId);
    if (!isMostlyNew && listsMostRecords(importPairs.filter(isCopyEvidence), records)) {
      editedImports.probableIds.add(importId);
    }
  }
  return editedImports;
}
