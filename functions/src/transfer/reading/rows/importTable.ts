import { AppError } from '@corklight/core/errors';
import { normalizeText } from '@corklight/core/text';
import type { ImportAnswers, ImportSource, PreviewColumn } from '@corklight/core/transfer/imports';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import mapValues from 'lodash/mapValues';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import { toColumnKey } from '../../../../../server_core/tables/readTable';
import { unescapeFormula } from '../../formulaEscape';
import { getColumnMeaning, KEYS_BY_FIELD, TITLE_FIELDS, type Field } from '../columns/columnNames';
import { fillGroupedCells } from './fillGroupedCells';
import {
  assertNoVintageColumns,
  listHeaderFields,
  MISSING_HEADER_MESSAGE,
} from '../tables/findLayout';
import type { Column } from '../columns/inferColumns';
import { listFieldColumns, mapColumns } from '../columns/mapColumns';
import type { SourceRow, SourceTable } from '../tables/sourceTable';
import { TOTAL_PATTERN } from '../values/stockWords';

export interface ImportRow {
  rowNumber: number;
  sheetName: string;
  /** The nearest row of one cell at or above this one, or else the name of the sheet. */
  heading: string;
  defect: string | null;
  isFilledDown: boolean;
  /** True if the row has one non-empty cell, in a table of three columns or more. */
  hasSingleCell: boolean;
  /** The non-empty cells of `field`, in order of precedence. */
  getCells(field: Field): string[];
  /** The first of `getCells`, or an empty string. */
  getCell(field: Field): string;
  /** "Header: cell" for each of `getCells`. */
  getLabeledCells(field: Field): string[];
}

export interface ImportTable {
  source: ImportSource;
  columnKeys: string[];
  rows: ImportRow[];
  hasField(field: Field): boolean;
  /** The header of the field's first column as written, or an empty string. */
  getHeader(field: Field): string;
  columns: PreviewColumn[];
}

const SOURCE_SIGNATURES: [ImportSource, string[]][] = [
  ['corklight', ['corklightwineid', 'corklightformat']],
  ['vivino', ['regionalwinestyle', 'linktowine', 'usercellarcount', 'scanreviewlocation']],
  ['cellartracker', ['iwine', 'mastervarietal', 'beginconsume', 'cscore', 'pscore', 'locale']],
];

const PLACEHOLDER_PATTERN = /^(unknown|\(?n\/a\)?|#n\/a|null|nan|[-–—?/]+)$/i;
const DITTO_PATTERN = /^(["”“„〃»]|''|,,|-"-|-\/\/-|ditto|dito|idem)$/i;
const SAMPLE_COUNT = 100;
const MAX_SAMPLE_LENGTH = 200;
const PREVIEW_SAMPLE_COUNT = 3;
const PREVIEW_TEXT_LENGTH = 60;
const MIN_SECOND_HEADER_FIELD_COUNT = 2;

export function isTotalRow({ getCell }: ImportRow): boolean {
  const titleCells = [getCell('winery'), getCell('name')].filter(cell => /\p{L}/u.test(cell));
  return (
    titleCells.length === 1 &&
    TOTAL_PATTERN.test(normalizeText(titleCells[0])) &&
    !getCell('wineId')
  );
}

function detectSource(columnKeys: string[]): ImportSource {
  const signature = SOURCE_SIGNATURES.find(([, keys]) => intersection(columnKeys, keys).length > 0);
  return signature?.[0] ?? 'spreadsheet';
}

function replaceDittoMarks(rows: SourceRow[]): void {
  rows.forEach((row, rowIndex) => {
    row.cells = row.cells.map((cell, columnIndex) =>
      DITTO_PATTERN.test(cell) ? (rows[rowIndex - 1]?.cells[columnIndex] ?? '') : cell,
    );
  });
}

/** True for a header row whose columns are not those of `header`. */
function isOtherHeader(cells: string[], header: string[]): boolean {
  if (cells.some(cell => /\d/.test(cell))) {
    return false;
  }
  const fields = cells.map(cell => listHeaderFields([cell]).at(0));
  const movedFields = fields.filter(
    (field, index) => field && field !== listHeaderFields([header[index]]).at(0),
  );
  const isHeader = fields.filter(Boolean).length > cells.filter(Boolean).length / 2;
  return isHeader && movedFields.length >= MIN_SECOND_HEADER_FIELD_COUNT;
}

/** A second table below an empty row would be misread under the header of the first. */
function markSecondTable({ header, rows }: SourceTable): void {
  const startIndex = rows.findIndex(
    ({ rowNumber, cells }, index) =>
      index > 1 && rowNumber > rows[index - 2].rowNumber + 2 && isOtherHeader(cells, header),
  );
  for (const row of startIndex === -1 ? [] : rows.slice(startIndex)) {
    if (row.sheetName === rows[startIndex].sheetName) {
      row.defect = 'In a second table with other columns. Import it as its own file';
    }
  }
}

function getColumnName({ header, index }: Column): string {
  return header || `Column ${index + 1}`;
}

function describeColumn(column: Column): PreviewColumn {
  const { field = 'ignored', samples, isInferred } = column;
  const shortenText = (text: string) =>
    truncate(text, { length: PREVIEW_TEXT_LENGTH, omission: '…' });
  return {
    header: shortenText(getColumnName(column)),
    samples: uniq(samples).slice(0, PREVIEW_SAMPLE_COUNT).map(shortenText),
    meaning: field === 'ignored' ? field : getColumnMeaning(field),
    isInferred,
  };
}

/** Maps the columns of `table` to fields. Throws an AppError if none of them names a wine. */
export function createImportTable(table: SourceTable, answers: ImportAnswers): ImportTable {
  const { header, rows } = table;
  const columnKeys = header.map(toColumnKey);
  const source = detectSource(columnKeys);
  if (!header.some(Boolean)) {
    assertNoVintageColumns(rows.at(0)?.cells ?? []);
  }
  if (source === 'spreadsheet') {
    replaceDittoMarks(rows);
    markSecondTable(table);
  }

  function hasValue(cell = ''): boolean {
    return cell !== '' && (source === 'corklight' || !PLACEHOLDER_PATTERN.test(cell));
  }

  const cellRows = rows.filter(row => !row.defect).map(row => row.cells);
  const listSamples = (index: number) =>
    cellRows
      .map(cells => cells[index])
      .filter(hasValue)
      .slice(0, SAMPLE_COUNT)
      .map(cell => cell.slice(0, MAX_SAMPLE_LENGTH));
  const columns = mapColumns({ source, header, cellRows, listSamples }, answers);
  const columnsByField = mapValues(KEYS_BY_FIELD, (_keys, field) =>
    listFieldColumns(columns, field as Field),
  );
  const hasField = (field: Field) => columnsByField[field].length > 0;
  // A member who is reassigning columns can have no name column for a moment.
  if (!TITLE_FIELDS.some(hasField) && !answers.columnMeanings) {
    throw new AppError('invalid-argument', MISSING_HEADER_MESSAGE);
  }

  if (source === 'spreadsheet') {
    Object.values(groupBy(rows, 'sheetName')).forEach(sheetRows =>
      fillGroupedCells(sheetRows, columns),
    );
  }

  const headingsBySheet = new Map<string, string>();

  function createRow(row: SourceRow): ImportRow {
    const { rowNumber, sheetName = '', defect, isFilledDown = false, cells } = row;
    const hasSingleCell = header.length >= 3 && cells.filter(Boolean).length === 1;
    if (hasSingleCell) {
      headingsBySheet.set(sheetName, cells.join('').slice(0, MAX_SAMPLE_LENGTH));
    }
    const listFilledColumns = (field: Field) =>
      columnsByField[field].filter(({ index }) => hasValue(cells[index]));
    const readCell = ({ index }: Column) => unescapeFormula(cells[index]);
    return {
      rowNumber,
      sheetName,
      heading: headingsBySheet.get(sheetName) ?? sheetName,
      defect,
      isFilledDown,
      hasSingleCell,
      getCells: field => listFilledColumns(field).map(readCell),
      getCell: field => listFilledColumns(field).map(readCell)[0] ?? '',
      getLabeledCells: field =>
        listFilledColumns(field).map(column =>
          column.header ? `${column.header}: ${readCell(column)}` : readCell(column),
        ),
    };
  }

  return {
    source,
    columnKeys,
    rows: rows.map(createRow),
    hasField,
    getHeader: field => columnsByField[field].map(getColumnName)[0] ?? '',
    columns: columns.map(describeColumn),
  };
}
