import { isPrivateWineId } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import { matchRecordsToRows, type MatchOptions, type RecordFields } from './matchRecordsToRows';
import type { StoredRecord } from './memberRecords';
import type { Pair } from './pairDrafts';

export interface RereadOptions extends MatchOptions {
  isCorklightExport: boolean;
  /** Whether the rows of an edited file can be stored records that now have another name. */
  shouldRename: boolean;
}

interface Rereading<Fields> {
  pairs: Pair<Fields>[];
  /** The records of the same file that no row gives now. */
  obsoleteRecords: StoredRecord<Fields>[];
  /** True if `shouldRename` changes the result. */
  hasRenamedRows: boolean;
}

/** The file is an edited copy of each import most of whose records it lists. */
function findEditedImportIds(
  records: StoredRecord<RecordFields>[],
  pairs: Pair<RecordFields>[],
): Set<string | undefined> {
  const liveCounts = countBy(
    records.filter(record => !record.isDeleted),
    'importId',
  );
  // One pair can be a coincidence, such as a Rioja and a later Rioja Reserva.
  const isConclusive = ([{ draft, record }, ...otherPairs]: Pair<RecordFields>[]) =>
    otherPairs.length > 0 ||
    ['quantity', 'rating'].every(key => draft.fields[key] === record?.importedFields?.[key]);
  const editedImports = Object.entries(groupBy(pairs, pair => pair.record?.importId)).filter(
    ([importId, group]) => group.length > (liveCounts[importId] ?? 0) / 2 && isConclusive(group),
  );
  return new Set(editedImports.map(([importId]) => importId));
}

/** A new reading never replaces the member's choice of wine. The same file also keeps its matches. */
function preserveLinkedWine<Fields extends RecordFields>(
  { draft, record }: Required<Pair<Fields>>,
  isSameFile: boolean,
): Pair<Fields> {
  const wineId = record.importedFields?.wineId ?? '';
  const isLinked =
    record.fields.wineId !== wineId ||
    (isSameFile && !isPrivateWineId(wineId) && isPrivateWineId(draft.wine.id));
  return {
    record,
    draft: isLinked ? { ...draft, statedFields: { ...draft.statedFields, wineId } } : draft,
  };
}

/**
 * Pairs the remaining drafts with the remaining records of the same file or an earlier version of
 * it. They differ because another release or other column meanings read its rows differently.
 */
export function pairRereadRows<Fields extends RecordFields>(
  pairs: Pair<Fields>[],
  records: StoredRecord<Fields>[],
  options: RereadOptions,
): Rereading<Fields> {
  const { isCorklightExport, sameFileImportIds, shouldRename } = options;
  const drafts = pairs.flatMap(({ draft, record }) => (record ? [] : draft));
  if (drafts.length === 0 || isCorklightExport) {
    return { pairs, obsoleteRecords: [], hasRenamedRows: false };
  }
  const pairedRecords = new Set(pairs.flatMap(pair => pair.record ?? []));
  const unpairedRecords = records.filter(
    record =>
      record.importId && !pairedRecords.has(record) && (!record.isDeleted || record.isEdited),
  );
  const recordsByDraft = matchRecordsToRows(unpairedRecords, drafts, options);
  const matchedRecords = new Set(recordsByDraft.values());
  const editedImportIds = findEditedImportIds(
    records,
    pairs.map(({ draft, record }) => ({ draft, record: record ?? recordsByDraft.get(draft) })),
  );
  const isFromSameFile = (record: StoredRecord<Fields>) => sameFileImportIds.has(record.importId);
  const isRenamed = (record: StoredRecord<Fields>) =>
    !isFromSameFile(record) && editedImportIds.has(record.importId);
  return {
    pairs: pairs.map(pair => {
      const record = recordsByDraft.get(pair.draft);
      return record && (isFromSameFile(record) || (shouldRename && isRenamed(record)))
        ? preserveLinkedWine({ draft: pair.draft, record }, isFromSameFile(record))
        : pair;
    }),
    obsoleteRecords: unpairedRecords.filter(
      record => isFromSameFile(record) && !matchedRecords.has(record),
    ),
    hasRenamedRows: [...matchedRecords].some(isRenamed),
  };
}
