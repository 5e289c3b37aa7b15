import { MAX_COLLECTION_NAME_LENGTH } from '@corklight/core/cellar/records';
import { isBackupText, parseBackup } from '@corklight/core/transfer/backup';
import { assertFormatVersion } from '@corklight/core/transfer/exports';
import { assertImportSize, type ImportAnswers } from '@corklight/core/transfer/imports';
import partition from 'lodash/partition';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { parseOrigin } from '../recordOrigin';
import { detectFormat } from './rows/detectFormat';
import type { FileRow, ImportFile } from './importFile';
import { createImportTable } from './rows/importTable';
import { readBackup } from './readBackup';
import { readRow } from './rows/readRow';
import { readWorkbook } from './tables/readWorkbook';
import { RowReader } from './rows/rowReader';
import { joinWorksheets, readTextTable, type SourceTable } from './tables/sourceTable';
import { unpivotCounts } from './tables/unpivotCounts';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** A cellar export has a row without a wine for each empty collection. */
function isCollectionRow({ row, format }: RowReader): boolean {
  return format.source === 'corklight' && !row.getCell('name') && row.getCell('collection') !== '';
}

function readFileRow(reader: RowReader): FileRow {
  const { rowNumber, sheetName, getCell } = reader.row;
  assertFormatVersion(Number(getCell('formatVersion')));
  return {
    ...readRow(reader),
    rowNumber,
    sheetName,
    warnings: [...reader.warnings],
    ambiguousDate: reader.ambiguousDate,
    origin: parseOrigin(getCell('entryId')),
  };
}

function readSourceTable(sourceTable: SourceTable, answers: ImportAnswers): ImportFile {
  const table = createImportTable(unpivotCounts(sourceTable), answers);
  const format = detectFormat(table, answers);
  const readers = table.rows.map(row => new RowReader(row, format, table));
  const [collectionReaders, wineReaders] = partition(readers, isCollectionRow);
  return {
    source: table.source,
    choices: format.choices,
    sheets: sourceTable.sheets,
    columns: table.columns,
    rows: wineReaders.map(readFileRow),
    collections: collectionReaders.map(reader => ({
      id: parseOrigin(reader.row.getCell('entryId'))?.id,
      name: reader.truncateText(reader.row.getCell('collection'), MAX_COLLECTION_NAME_LENGTH),
    })),
  };
}

export function readCsvFile(bytes: Uint8Array, answers: ImportAnswers = {}): ImportFile {
  return readSourceTable(readTextTable(bytes), answers);
}

/** Reads a table, a workbook or a backup. Throws an AppError that names why it is none of them. */
export async function readImportFile(
  bytes: Buffer,
  answers: ImportAnswers,
  catalog: Pick<CatalogIndex, 'getWine'>,
): Promise<ImportFile> {
  assertImportSize(bytes.byteLength);
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return readSourceTable(joinWorksheets(await readWorkbook(bytes), answers.sheetNames), answers);
  }
  const text = bytes.toString();
  return isBackupText(text) ? readBackup(parseBackup(text), catalog) : readCsvFile(bytes, answers);
}
