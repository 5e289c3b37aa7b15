import type { TastingFields } from '@corklight/core/cellar/records';
import type {
  ImportAdditions,
  ImportChoices,
  ImportPreview,
  PreviewRow,
  Relocation,
  RowPosition,
} from '@corklight/core/transfer/imports';
import { appendVintage, formatVintage } from '@corklight/core/vintage';
import { formatWineTitle } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { FileRow, ImportFile } from '../reading/importFile';
import { describeRevision } from './describeRevision';
import type { MergeResult } from './mergePairs';
import type { RestoredSettings } from './planProfile';
import type { BottlePlan } from './planRecords';
import { listCreations, type ChangesByTable } from './recordChange';
import { getFileWineKey, type WineResolver } from './wineResolver';

interface PreviewInput extends Pick<WineResolver, 'getWine'> {
  file: ImportFile;
  bottles: BottlePlan;
  tastings: MergeResult<TastingFields>;
  changes: ChangesByTable;
  settings: RestoredSettings;
  choices: ImportChoices;
}

const ASSUMED_TYPE_WARNING = 'A wine of unknown type is saved as red. You can change that later.';

function getRowPosition({ rowNumber, sheetName, wine }: FileRow): RowPosition {
  return { row: rowNumber, sheetName, title: formatWineTitle(wine) };
}

/** The rows that give bottles or a tasting, in file order. */
function listRows({ file, bottles, tastings }: PreviewInput): PreviewRow[] {
  const previewRows = new Map<FileRow, PreviewRow>();
  const stockDrafts = bottles.acceptedDrafts.filter(draft => draft.fields.quantity > 0);
  for (const { rows, wine, fields } of [...stockDrafts, ...tastings.acceptedDrafts]) {
    for (const row of rows) {
      const previewRow = previewRows.get(row) ?? {
        vintageText: formatVintage(fields),
        wineKey: getFileWineKey(row.wine),
        wine: { id: wine.id, title: formatWineTitle(wine), type: wine.type },
        sizeMl: row.bottle?.sizeMl ?? null,
        location: row.bottle?.location ?? '',
        bottleCount: 0,
        tastingCount: 0,
        ...getRowPosition(row),
      };
      if ('quantity' in fields) {
        previewRow.bottleCount = row.bottle?.quantity ?? 0;
      } else {
        previewRow.tastingCount = 1;
      }
      previewRows.set(row, previewRow);
    }
  }
  return file.rows.flatMap(row => previewRows.get(row) ?? []);
}

function listSkippedRows({ file, bottles, tastings }: PreviewInput): ImportPreview['skippedRows'] {
  const skippedRows = [
    ...file.rows.flatMap(row => (row.skipReason ? { row, reason: row.skipReason } : [])),
    ...bottles.rejectedRows,
    ...tastings.rejectedRows,
  ].map(({ row, reason }) => ({ ...getRowPosition(row), reason }));
  return sortBy(skippedRows, 'sheetName', 'row');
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

function countAdditions({ changes, settings }: PreviewInput): ImportAdditions {
  const quantities = listCreations(changes.cellarBottles).map(({ fields }) => fields.quantity);
  return {
    bottleCount: sum(quantities),
    tastingCount: listCreations(changes.tastings).length,
    pastWineCount: quantities.filter(quantity => quantity === 0).length,
    collectionCount: changes.cellarCollections.filter(({ fields }) => !fields.isDefault).length,
    privateWineCount: changes.privateWines.length,
    favoriteCount: changes.favorites.length,
    photoCount: changes.winePhotos.length,
    hasPalate: settings.quizResult !== null,
    hasBudget: settings.budgetUsd !== null,
    tier: settings.tier,
  };
}

function countRecords({ bottles, tastings }: PreviewInput): ImportPreview['recordCounts'] {
  const creations = listCreations([...bottles.changes, ...tastings.changes]);
  const revisions = [...bottles.revisions, ...tastings.revisions];
  const { updated = 0, removed = 0 } = countBy(revisions, ({ change }) => change.kind);
  const countLive = (items: { fields: object }[]) =>
    items.filter(({ fields }) => !('quantity' in fields && fields.quantity === 0)).length;
  const acceptedCount = countLive([...bottles.acceptedDrafts, ...tastings.acceptedDrafts]);
  const unchanged = acceptedCount - countLive(creations) - updated;
  return { created: creations.length, updated, removed, unchanged };
}

/** Only a spreadsheet's columns are inferred, so only its new rows can be earlier entries in other words. */
function countPossibleDuplicates({ file, bottles }: PreviewInput): number {
  const addsEntries = listCreations(bottles.changes).some(({ fields }) => fields.quantity);
  return file.source === 'spreadsheet' && addsEntries
    ? sumBy(bottles.unlistedRecords, ({ fields }) => fields.quantity)
    : 0;
}

function describeRelocation({ relocation }: BottlePlan): Relocation | null {
  if (!relocation) {
    return null;
  }
  const { draft, record } = relocation;
  return {
    title: appendVintage(formatWineTitle(draft.wine), draft.fields),
    storedLocation: record.fields.location,
    fileLocation: draft.rows[0].bottle?.location ?? '',
  };
}

export function buildPreview(input: PreviewInput): ImportPreview {
  const { file, bottles, tastings, choices, getWine } = input;
  const rows = listRows(input);
  return {
    source: file.source,
    sheets: file.sheets,
    columns: file.columns,
    choices,
    ambiguousDate: file.rows.find(row => row.ambiguousDate)?.ambiguousDate ?? null,
    relocationExample: describeRelocation(bottles),
    bottleCount: sumBy(rows, 'bottleCount'),
    tastingCount: sumBy(rows, 'tastingCount'),
    additions: countAdditions(input),
    recordCounts: countRecords(input),
    possibleDuplicateCount: countPossibleDuplicates(input),
    rows,
    entryChanges: [...bottles.revisions, ...tastings.revisions].map(revision =>
      describeRevision(revision, getWine),
    ),
    skippedRows: listSkippedRows(input),
    warnings: listWarnings(input),
  };
}
