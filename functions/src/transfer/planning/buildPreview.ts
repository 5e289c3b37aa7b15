import type { BottleFields, TastingFields } from '@corklight/core/cellar/records';
import type { ImportPreview, PreviewWine } from '@corklight/core/transfer/imports';
import { formatWineTitle, isPrivateWineId } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ImportFile } from '../reading/readImportFile';
import type { MergeResult } from './mergeDrafts';

interface PreviewInput {
  file: ImportFile;
  bottles: MergeResult<BottleFields>;
  tastings: MergeResult<TastingFields>;
}

const ASSUMED_TYPE_WARNING = 'A wine of unknown type is saved as red. You can change that later.';

function listWines({ bottles, tastings }: PreviewInput): PreviewWine[] {
  const bottlesByWineId = groupBy(bottles.acceptedDrafts, draft => draft.wine.id);
  const tastingCountsByWineId = countBy(tastings.acceptedDrafts, draft => draft.wine.id);
  const wines = [...bottles.acceptedDrafts, ...tastings.acceptedDrafts].map(draft => draft.wine);
  return uniqBy(wines, 'id').map(wine => ({
    id: wine.id,
    title: formatWineTitle(wine),
    type: wine.type,
    bottleCount: sumBy(bottlesByWineId[wine.id], draft => draft.fields.quantity),
    tastingCount: tastingCountsByWineId[wine.id] ?? 0,
  }));
}

function listSkippedRows({ file, bottles, tastings }: PreviewInput): ImportPreview['skippedRows'] {
  const skippedRows = [
    ...file.rows.flatMap(row => (row.skipReason ? { row, reason: row.skipReason } : [])),
    ...bottles.rejectedRows,
    ...tastings.rejectedRows,
  ].map(({ row, reason }) => ({ row: row.rowNumber, title: formatWineTitle(row.wine), reason }));
  return sortBy(skippedRows, 'row');
}

function listWarnings({ file, bottles, tastings }: PreviewInput): ImportPreview['warnings'] {
  const rowWarnings = [
    ...file.rows.flatMap(row => row.warnings.map(message => ({ row, message }))),
    ...[...bottles.acceptedDrafts, ...tastings.acceptedDrafts]
      .filter(draft => draft.wine.isTypeAssumed)
      .flatMap(draft => draft.rows.map(row => ({ row, message: ASSUMED_TYPE_WARNING }))),
  ];
  return Object.entries(groupBy(rowWarnings, 'message')).map(([message, warnings]) => ({
    message,
    rows: sortBy(uniq(warnings.map(({ row }) => row.rowNumber))),
  }));
}

export function buildPreview(input: PreviewInput): ImportPreview {
  const { file, bottles, tastings } = input;
  const wines = listWines(input);
  const [privateWines, matchedWines] = partition(wines, wine => isPrivateWineId(wine.id));
  const changes = [...bottles.changes, ...tastings.changes];
  const { created = 0, updated = 0, removed = 0 } = countBy(changes, 'kind');
  const acceptedCount = bottles.acceptedDrafts.length + tastings.acceptedDrafts.length;
  return {
    source: file.format.source,
    fileKind: file.format.fileKind,
    isFileKindAmbiguous: file.format.isFileKindAmbiguous,
    ambiguousDate: file.rows.find(row => row.ambiguousDate)?.ambiguousDate ?? null,
    bottleCount: sumBy(wines, 'bottleCount'),
    tastingCount: sumBy(wines, 'tastingCount'),
    recordCounts: { created, updated, removed, unchanged: acceptedCount - created - updated },
    matchedWines,
    privateWines,
    skippedRows: listSkippedRows(input),
    warnings: listWarnings(input),
    ignoredColumns: file.ignoredColumns,
  };
}
