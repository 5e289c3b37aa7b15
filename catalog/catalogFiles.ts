import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { AppError } from '@corklight/core/errors';
import { readTable, type Table } from '../server_core/tables/readTable';
import { BC_PRICE_LIST_FORMAT } from './formats/bcPriceList';
import type { CatalogFormat } from './formats/catalogFormat';
import { CORKLIGHT_CSV_FORMAT, STARTER_FORMAT } from './formats/corklightCsv';
import { LWIN_FORMAT } from './formats/lwin';
import { X_WINES_FORMAT } from './formats/xWines';

/** Also resolves from scripts/ and build/, where this module runs in a bundle. */
const STARTER_DIRECTORY = path.join(__dirname, '../catalog/starter');
const MAX_FILE_SIZE_MB = 200;
const FORMATS = [X_WINES_FORMAT, BC_PRICE_LIST_FORMAT, LWIN_FORMAT, CORKLIGHT_CSV_FORMAT];
const MISSING_HEADER_MESSAGE =
  'No catalog header found. A catalog CSV needs the columns winery, name and type, unless it is an X-Wines, BC price list or LWIN file.';

export interface CatalogFile extends Pick<Table, 'visitRows' | 'listRows'> {
  filePath: string;
  format: CatalogFormat;
}

function createFileError(filePath: string, message: string): AppError {
  return new AppError('invalid-argument', `${filePath}: ${message}`);
}

/** Adds `filePath` to the message of an AppError that `readFile` throws. */
function withFilePath<Result>(filePath: string, readFile: () => Result): Result {
  try {
    return readFile();
  } catch (error) {
    throw error instanceof AppError ? createFileError(filePath, error.message) : error;
  }
}

function findFormat(columnKeys: string[]): CatalogFormat | undefined {
  return FORMATS.find(format => format.requiredColumnKeys.every(key => columnKeys.includes(key)));
}

/** Expands a file, a directory or the word `starter` to absolute file paths. */
export function listCatalogFiles(catalogPath: string): string[] {
  const absolutePath = catalogPath === 'starter' ? STARTER_DIRECTORY : path.resolve(catalogPath);
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isDirectory()) {
    return [absolutePath];
  }
  const fileNames = readdirSync(absolutePath).filter(fileName =>
    /^[^.].*\.[ct]sv$/i.test(fileName),
  );
  if (fileNames.length === 0) {
    throw createFileError(catalogPath, 'This directory has no .csv or .tsv file.');
  }
  return fileNames.sort().map(fileName => path.join(absolutePath, fileName));
}

/** Recognizes a file's format. This and reading its rows throw an AppError that names the file and the cause. */
export function readCatalogFile(filePath: string): CatalogFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) {
    throw createFileError(filePath, 'No such file.');
  }
  if (stats.size > MAX_FILE_SIZE_MB * 1e6) {
    throw createFileError(filePath, `This file is larger than ${MAX_FILE_SIZE_MB} MB.`);
  }
  const table = withFilePath(filePath, () =>
    readTable(readFileSync(filePath), {
      isHeader: keys => findFormat(keys) !== undefined,
      missingHeaderMessage: MISSING_HEADER_MESSAGE,
    }),
  );
  const format =
    path.dirname(filePath) === STARTER_DIRECTORY ? STARTER_FORMAT : findFormat(table.columnKeys);
  if (!format) {
    throw createFileError(filePath, MISSING_HEADER_MESSAGE);
  }
  return {
    filePath,
    format,
    visitRows: visitRow => withFilePath(filePath, () => table.visitRows(visitRow)),
    listRows: () => withFilePath(filePath, table.listRows),
  };
}
