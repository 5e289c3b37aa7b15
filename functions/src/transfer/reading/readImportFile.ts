import { MAX_COLLECTION_NAME_LENGTH } from '@corklight/core/cellar/records';
import { isBackupText, parseBackup } from '@corklight/core/transfer/backup';
import { assertFormatVersion } from '@corklight/core/transfer/exports';
import {
  assertImportSize,
  type FileKind,
  type ImportAnswers,
} from '@corklight/core/transfer/imports';
import compact from 'lodash/compact';
import mapKeys from 'lodash/mapKeys';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { parseOrigin } from '../recordOrigin';
import { detectFormat } from './rows/detectFormat';
import type { FileRow, ImportFile } from './importFile';
import { listCountWarnings } from './columns/countColumns';
import { allocateWithdrawals } from './rows/allocateWithdrawals';
import { distinguishNamesakes } from './rows/distinguishNamesakes';
import { resolveRows } from './rows/resolveRows';
import type { Worksheet } from './tables/worksheet';
import { createImportTable, describeColumn } from './rows/importTable';
import { readBackup } from './readBackup';
import { readRow } from './rows/readRow';
import { readWorkbook } from './tables/readWorkbook';
import { RowReader } from './rows/rowReader';
import { joinWorksheets, readTextSheet, type SourceTable } from './tables/sourceTable';
import { unpivotCounts } from './tables/unpivotCounts';
import { hasWorkbookSignature } from './tables/workbookFormats';

type TableContent = Omit<ImportFile, 'sheets'>;

/** A cellar export has a row without a wine for each empty collection. */
function isCollectionRow({ row, format }: RowReader): boolean {
  return format.source === 'corklight' && !row.getCell('name') && row.getCell('collection') !== '';
}

function readFileRow(reader: RowReader): FileRow {
  const { source, getCell } = reader.row;
  assertFormatVersion(Number(getCell('formatVersion')));
  const { wine, bottle, tasting, depletedBottle, skipReason } = readRow(reader);
  return {
    wine,
    bottle,
    tasting,
    depletedBottle,
    skipReason,
    rowNumber: source.rowNumber,
    sheetName: source.sheetName,
    cells: source.cells,
    warnings: [...reader.warnings],
    ambiguousDate: reader.ambiguousDate,
    origin: parseOrigin(getCell('entryId')),
  };
}

function readSourceTable(
  sourceTable: SourceTable,
  answers: ImportAnswers,
  fileKind?: FileKind,
): TableContent {
  const unresolvedTable = createImportTable(unpivotCounts(sourceTable), answers);
  const { table, choices } = resolveRows(unresolvedTable, answers);
  const format = detectFormat(table, answers, fileKind);
  const readers = table.rows.map(row => new RowReader(row, format, table));
  const [collectionReaders, wineReaders] = partition(readers, isCollectionRow);
  if (format.isLedger) {
    allocateWithdrawals(wineReaders);
  }
  if (format.fileKind === 'cellar') {
    listCountWarnings(table.columns).forEach(warning => wineReaders.at(0)?.warnings.add(warning));
  }
  const rows = wineReaders.map(readFileRow);
  if (table.source === 'spreadsheet') {
    distinguishNamesakes(rows.map(({ wine }, index) => ({ wine, row: wineReaders[index].row })));
  }
  const countColumn = format.quantityField && table.columnsByField[format.quantityField].at(0);
  return {
    source: table.source,
    choices: { ...choices, ...format.choices },
    columns: table.columns.map(column => describeColumn(column, column === countColumn)),
    rows,
    collections: collectionReaders.map(reader => ({
      id: parseOrigin(reader.row.getCell('entryId'))?.id,
      name: reader.truncateText(reader.row.getCell('collection'), MAX_COLLECTION_NAME_LENGTH),
    })),
  };
}

/** The preview lists the columns of a tasting log after the `columnOffset` of the main table. */
function readTastingLog(logTable: SourceTable, answers: ImportAnswers, columnOffset: number) {
  const columnMeanings = mapKeys(
    answers.columnMeanings,
    (_meaning, index) => Number(index) - columnOffset,
  );
  const content = readSourceTable(logTable, { ...answers, columnMeanings }, 'journal');
  const { sheetName } = logTable.rows[0];
  const columns = content.columns.map(column => ({
    ...column,
    header: `${column.header} (${sheetName})`,
    isCounted: false,
    isCountCandidate: false,
  }));
  return { ...content, choices: pick(content.choices, 'emptyGroupCells', 'hiddenRows'), columns };
}

function readWorksheets(worksheets: Worksheet[], answers: ImportAnswers): ImportFile {
  const { mainTable, logTable, sheets } = joinWorksheets(worksheets, answers.sheetNames);
  const main = mainTable && readSourceTable(mainTable, answers);
  const log = logTable && readTastingLog(logTable, answers, main?.columns.length ?? 0);
  const contents = compact<TableContent>([main, log]);
  return {
    source: contents[0].source,
    choices: { ...log?.choices, ...pickBy(main?.choices) },
    sheets,
    columns: contents.flatMap(content => content.columns),
    rows: contents.flatMap(content => content.rows),
    collections: contents.flatMap(content => content.collections),
  };
}

export function readCsvFile(bytes: Uint8Array, answers: ImportAnswers = {}): ImportFile {
  return readWorksheets([readTextSheet(bytes)], answers);
}

/** Reads a table, a workbook or a backup. Throws an AppError that names why it is none of them. */
export async function readImportFile(
  bytes: Buffer,
  answers: ImportAnswers,
  catalog: Pick<CatalogIndex, 'getWine'>,
): Promise<ImportFile> {
  assertImportSize(bytes.byteLength);
  if (hasWorkbookSignature(bytes)) {
    return readWorksheets(await readWorkbook(bytes), answers);
  }
  const text = bytes.toString();
  return isBackupText(text) ? readBackup(parseBackup(text), catalog) : readCsvFile(bytes, answers);
}
