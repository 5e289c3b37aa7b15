import { AppError } from '@corklight/core/errors';
import { MAX_IMPORT_ROWS, type ImportSource } from '@corklight/core/transfer/imports';
import intersection from 'lodash/intersection';
import mapValues from 'lodash/mapValues';
import { readTable, type Table, type TableRow } from '../../../../server_core/tables/readTable';
import { unescapeFormula } from '../formulaEscape';
import {
  resolveDescriptionKey,
  resolveSpreadsheetKey,
  toBaseKey,
  toSpreadsheetKey,
} from './columnKeys';
import {
  CELLARTRACKER_UNRELATED_KEYS,
  KEYS_BY_FIELD,
  KNOWN_KEYS,
  TITLE_KEYS,
  type Field,
} from './columnNames';

export interface ImportRow {
  rowNumber: number;
  defect: string | null;
  /** True if the row has one non-empty cell, in a table of three columns or more. */
  hasSingleCell: boolean;
  /** The non-empty cells of `field`, in order of precedence. */
  getCells(field: Field): string[];
  /** The first of `getCells`, or an empty string. */
  getCell(field: Field): string;
}

export interface ImportTable {
  source: ImportSource;
  columnKeys: string[];
  rows: ImportRow[];
  hasField(field: Field): boolean;
  /** The header of the field's first column as written, or an empty string. */
  getHeader(field: Field): string;
  /** The headers of the non-empty columns that no `getCell` or `getCells` call has read. */
  listUnreadColumns(): string[];
}

const SOURCE_SIGNATURES: [ImportSource, string[]][] = [
  ['corklight', ['corklightwineid', 'corklightformat']],
  ['vivino', ['regionalwinestyle', 'linktowine', 'usercellarcount', 'scanreviewlocation']],
  ['cellartracker', ['iwine', 'mastervarietal', 'beginconsume', 'cscore', 'pscore', 'locale']],
];

const MISSING_HEADER_MESSAGE =
  'This file has no column of wine names. Add a header row with names such as Winery, Wine and Year.';

const PLACEHOLDER_PATTERN = /^(unknown|\(?n\/a\)?|#n\/a|null|[-–—?])$/i;
const TOTAL_PATTERN =
  /^(grand |sub ?)?totals?( (bottles|wines|value|cost|spent|reds?|whites?))?:?$/i;
const DITTO_PATTERN = /^(["”〃]|''|ditto)$/i;

export function isTotalRow({ getCell }: ImportRow): boolean {
  return TOTAL_PATTERN.test(getCell('winery') || getCell('name')) && !getCell('wineId');
}

function readTableWithHeader(bytes: Uint8Array, minKnownColumnCount: number): Table {
  return readTable(bytes, {
    isHeader(_, cells) {
      const keys = resolveDescriptionKey(cells.map(toSpreadsheetKey));
      return (
        intersection(keys, TITLE_KEYS).length > 0 &&
        intersection(keys, KNOWN_KEYS).length >= minKnownColumnCount
      );
    },
    missingHeaderMessage: MISSING_HEADER_MESSAGE,
    maxRowCount: MAX_IMPORT_ROWS,
  });
}

/** A row with one known name can be a title, so it is the header only if no row has two. */
function readWineTable(bytes: Uint8Array): Table {
  try {
    return readTableWithHeader(bytes, 2);
  } catch (error) {
    if (error instanceof AppError && error.message === MISSING_HEADER_MESSAGE) {
      return readTableWithHeader(bytes, 1);
    }
    throw error;
  }
}

function detectSource(columnKeys: string[]): ImportSource {
  const signature = SOURCE_SIGNATURES.find(([, keys]) => intersection(columnKeys, keys).length > 0);
  return signature?.[0] ?? 'spreadsheet';
}

function replaceDittoMarks(rows: TableRow[]): void {
  rows.forEach((row, rowIndex) => {
    row.cells = row.cells.map((cell, columnIndex) =>
      DITTO_PATTERN.test(cell) ? (rows[rowIndex - 1]?.cells[columnIndex] ?? '') : cell,
    );
  });
}

function resolveColumnKeys({ header, columnKeys, rows }: Table, source: ImportSource): string[] {
  if (source === 'spreadsheet') {
    const listCells = (index: number) =>
      rows.map(row => row.cells[index]).filter(cell => cell && !PLACEHOLDER_PATTERN.test(cell));
    return resolveDescriptionKey(
      header.map((name, index) => resolveSpreadsheetKey(name, () => listCells(index))),
    );
  }
  const unrelatedKeys =
    source === 'cellartracker' && columnKeys.includes('wine') ? CELLARTRACKER_UNRELATED_KEYS : [];
  return header.map(toBaseKey).map(key => (unrelatedKeys.includes(key) ? '' : key));
}

function findColumnIndexes(columnKeys: string[]): Record<Field, number[]> {
  const columns = columnKeys.map((key, index) => ({ key, index }));
  return mapValues(KEYS_BY_FIELD, keys =>
    keys.flatMap(key => columns.filter(column => column.key === key).map(column => column.index)),
  );
}

/** Reads a member's CSV or TSV file and maps its columns to fields by name. */
export function readImportTable(bytes: Uint8Array): ImportTable {
  const table = readWineTable(bytes);
  const { header, columnKeys, rows } = table;
  const source = detectSource(columnKeys);
  if (source === 'spreadsheet') {
    replaceDittoMarks(rows);
  }
  const indexesByField = findColumnIndexes(resolveColumnKeys(table, source));
  const readFields = new Set<Field>();

  function hasValue(cell = ''): boolean {
    return cell !== '' && (source === 'corklight' || !PLACEHOLDER_PATTERN.test(cell));
  }

  function readCells(cells: string[], field: Field): string[] {
    readFields.add(field);
    return indexesByField[field]
      .map(index => cells[index])
      .filter(hasValue)
      .map(unescapeFormula);
  }

  return {
    source,
    columnKeys,
    rows: rows.map(({ rowNumber, defect, cells }) => ({
      rowNumber,
      defect,
      hasSingleCell: header.length >= 3 && cells.filter(Boolean).length === 1,
      getCells: field => readCells(cells, field),
      getCell: field => readCells(cells, field)[0] ?? '',
    })),
    hasField: field => indexesByField[field].length > 0,
    getHeader: field => header[indexesByField[field][0]] ?? '',
    listUnreadColumns() {
      const readIndexes = new Set([...readFields].flatMap(field => indexesByField[field]));
      return header
        .map((name, index) => name || `Column ${index + 1}`)
        .filter(
          (_, index) => !readIndexes.has(index) && rows.some(row => hasValue(row.cells[index])),
        );
    },
  };
}
