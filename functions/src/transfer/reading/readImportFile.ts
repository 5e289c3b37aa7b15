import { AppError } from '@corklight/core/errors';
import { EXPORT_FORMAT_VERSION } from '@corklight/core/transfer/exports';
import {
  assertImportSize,
  type AmbiguousDate,
  type ImportAnswers,
} from '@corklight/core/transfer/imports';
import { detectFormat, type FileFormat } from './detectFormat';
import { readImportTable } from './importTable';
import { readRow, type RowContent } from './readRow';
import { RowReader } from './rowReader';

export interface FileRow extends RowContent {
  rowNumber: number;
  warnings: string[];
  ambiguousDate: AmbiguousDate | null;
}

export interface ImportFile {
  format: FileFormat;
  rows: FileRow[];
  ignoredColumns: string[];
}

/** Reads a member's file. Throws an AppError that names the cause if it is not a table of wines. */
export function readImportFile(bytes: Uint8Array, answers: ImportAnswers = {}): ImportFile {
  assertImportSize(bytes.byteLength);
  const table = readImportTable(bytes);
  if (table.rows.some(row => Number(row.getCell('formatVersion')) > EXPORT_FORMAT_VERSION)) {
    throw new AppError('invalid-argument', 'This file is from a newer version of Corklight.');
  }
  const format = detectFormat(table, answers);
  const rows = table.rows.map(row => {
    const reader = new RowReader(row, format, table);
    const content = readRow(reader);
    const { warnings, ambiguousDate } = reader;
    return { ...content, rowNumber: row.rowNumber, warnings: [...warnings], ambiguousDate };
  });
  return { format, rows, ignoredColumns: table.listUnreadColumns() };
}
