import type { ImportChoices } from '@corklight/core/transfer/imports';
import { isPrivateWineId } from '@corklight/core/wine';
import { findEditedImports } from './findEditedImports';
import { matchRecordsToRows, type MatchOptions, type RecordFields } from './matchRecordsToRows';
import type { StoredRecord } from './memberRecords';
import type { Pair } from './pairDrafts';

export interface RereadOptions extends MatchOptions, Pick<ImportChoices, 'renamedWines'> {
  isCorklightExport: boolean;
}

interface Rereading<Fields> {
  pairs: Pair<Fields>[];
  /** The records of the same file that no row gives now. */
  obsoleteRecords: StoredRecord<Fields>[];
  /** The current answer, or null if no row raises the question. */
  renamedWines: ImportChoices['renamedWines'];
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
  const { isCorklightExport, sameFileImportIds } = options;
  const drafts = pairs.flatMap(({ draft, record }) => (record ? [] : draft));
  if (drafts.length === 0 || isCorklightExport) {
    return { pairs, obsoleteRecords: [], renamedWines: null };
  }
  const pairedRecords = new Set(pairs.map(pair => pair.record));
  const importedRecords = records.filter(
    record => record.importId && (!record.isDeleted || record.isEdited),
  );
  const unpairedRecords = importedRecords.filter(record => !pairedRecords.has(record));
  const recordsByDraft = matchRecordsToRows(unpairedRecords, drafts, options);
  const matchedRecords = new Set(recordsByDraft.values());
  const { possibleIds, probableIds } = findEditedImports(
    pairs.map(({ draft, record }) => ({ draft, record: record ?? recordsByDraft.get(draft) })),
    importedRecords,
  );
  const isFromSameFile = (record: StoredRecord<Fields>) => sameFileImportIds.has(record.importId);
  const hasRenamedRecords = (importIds: Set<string | undefined>) =>
    [...matchedRecords].some(record => !isFromSameFile(record) && importIds.has(record.importId));
  const isProbableCopy = hasRenamedRecords(probableIds);
  const editedImportIds = isProbableCopy ? probableIds : possibleIds;
  const renamedWines = options.renamedWines ?? (isProbableCopy ? 'same' : 'new');
  const isRenamed = (record: StoredRecord<Fields>) =>
    renamedWines === 'same' && editedImportIds.has(record.importId);
  return {
    pairs: pairs.map(pair => {
      const record = recordsByDraft.get(pair.draft);
      return record && (isFromSameFile(record) || isRenamed(record))
        ? preserveLinkedWine({ draft: pair.draft, record }, isFromSameFile(record))
        : pair;
    }),
    obsoleteRecords: unpairedRecords.filter(
      record => isFromSameFile(record) && !matchedRecords.has(record),
    ),
    renamedWines: hasRenamedRecords(editedImportIds) ? renamedWines : null,
  };
}
