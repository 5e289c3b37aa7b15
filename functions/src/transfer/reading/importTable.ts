import { AppError } from '@corklight/core/errors';
import { MAX_IMPORT_ROWS, type ImportSource } from '@corklight/core/transfer/imports';
import intersection from 'lodash/intersection';
import mapValues from 'lodash/mapValues';
import { readTable, toColumnKey, type Table } from '../../tables/readTable';
import { unescapeFormula } from '../formulaEscape';
import { CELLARTRACKER_UNRELATED_KEYS, COLUMN_KEYS, type Field } from './columnNames';

export interface ImportRow {
  rowNumber: number;
  defect: string | null;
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

const KEYS_BY_FIELD = mapValues(COLUMN_KEYS, keys => keys.split(' '));
const KNOWN_KEYS = Object.values(KEYS_BY_FIELD).flat();
const TITLE_KEYS = [...KEYS_BY_FIELD.name, ...KEYS_BY_FIELD.winery, ...KEYS_BY_FIELD.vineyard];

const SOURCE_SIGNATURES: [ImportSource, string[]][] = [
  ['corklight', ['corklightwineid', 'corklightformat']],
  ['vivino', ['regionalwinestyle', 'linktowine', 'usercellarcount', 'scanreviewlocation']],
  ['cellartracker', ['iwine', 'mastervarietal', 'beginconsume', 'cscore', 'pscore', 'locale']],
];

const MISSING_HEADER_MESSAGE =
  'This file has no column of wine names. Add a header row with names such as Winery, Wine and Year.';

/** A unit or scale after a column's name: "Price (EUR)", "Rating /10", "Score out of 20". */
const HEADER_SUFFIX_PATTERN = /[([].*|(\/|out of) ?\d+$|\b(usd|eur|gbp|chf|cad|aud)$/i;
const PLACEHOLDER_PATTERN = /^(unknown|\(?n\/a\)?|#n\/a|null|[-–—?])$/i;
const TOTAL_PATTERN = /^(grand |sub ?)?totals?( bottles)?:?$/i;

export function isTotalRow({ getCell }: ImportRow): boolean {
  return TOTAL_PATTERN.test(getCell('winery') || getCell('name')) && !getCell('wineId');
}

function readTableWithHeader(bytes: Uint8Array, minKnownColumnCount: number): Table {
  return readTable(bytes, {
    isHeader: keys =>
      intersection(keys, TITLE_KEYS).length > 0 &&
      intersection(keys, KNOWN_KEYS).length >= minKnownColumnCount,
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

function findColumnIndexes(header: string[], source: ImportSource): Record<Field, number[]> {
  const hasWineColumn = header.map(toColumnKey).includes('wine');
  const unrelatedKeys =
    source === 'cellartracker' && hasWineColumn ? CELLARTRACKER_UNRELATED_KEYS : [];
  const columns = header
    .map((name, index) => ({ index, key: toColumnKey(name.replace(HEADER_SUFFIX_PATTERN, '')) }))
    .filter(column => !unrelatedKeys.includes(column.key));
  return mapValues(KEYS_BY_FIELD, keys =>
    keys.flatMap(key => columns.filter(column => column.key === key).map(column => column.index)),
  );
}

/** Reads a member's CSV or TSV file and maps its columns to fields by name. */
export function readImportTable(bytes: Uint8Array): ImportTable {
  const { header, columnKeys, rows } = readWineTable(bytes);
  const source = detectSource(columnKeys);
  const indexesByField = findColumnIndexes(header, source);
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
