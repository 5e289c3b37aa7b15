import { AppError } from '@corklight/core/errors';
import type { ImportAnswers, ImportSource, PreviewColumn } from '@corklight/core/transfer/imports';
import intersection from 'lodash/intersection';
import mapValues from 'lodash/mapValues';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import { memoizeByKey } from '../../../../../server_core/memoizeByKey';
import { toColumnKey } from '../../../../../server_core/tables/readTable';
import {
  getColumnMeaning,
  KEYS_BY_FIELD,
  QUANTITY_FIELDS,
  TITLE_FIELDS,
  type Field,
} from '../columns/columnNames';
import { getColumnName, listColumns, type Column } from '../columns/column';
import { listFieldColumns, mapColumns } from '../columns/mapColumns';
import { countFilledCells, MISSING_HEADER_MESSAGE } from '../tables/findLayout';
import type { SourceRow, SourceTable } from '../tables/sourceTable';
import { ImportRow, type ColumnsByField } from './importRow';

export interface ImportTable {
  source: ImportSource;
  columnKeys: string[];
  rows: ImportRow[];
  columns: Column[];
  columnsByField: ColumnsByField;
  hasField(field: Field): boolean;
  /** The header of the field's first column as written, or an empty string. */
  getHeader(field: Field): string;
  /** The field's parsed values, by their text. */
  getParsedValues(field: Field): Map<string, unknown>;
}

const SOURCE_SIGNATURES: [ImportSource, string[]][] = [
  ['corklight', ['corklightwineid', 'corklightformat']],
  ['vivino', ['regionalwinestyle', 'linktowine', 'usercellarcount', 'scanreviewlocation']],
  ['cellartracker', ['iwine', 'mastervarietal', 'beginconsume', 'cscore', 'pscore', 'locale']],
];

const PLACEHOLDER_PATTERN =
  /^(unknown|\(?n\/a\)?|#n\/a|na|null|nan|\\N|undefined|\[\]|[-–—?/]+|[$£€] *-|- *€)$/i;
const DITTO_PATTERN =
  /^(["”“„〃»^↑]|""|''|,,|-"-|-\/\/-|ditto|dito|idem|id\.|do\.|same|(same )?as above)$/i;
/** Full-width digits, or the exponent form that a narrow spreadsheet column gives a number. */
const UNUSUAL_NUMBER_PATTERN = /^([０-９][０-９.,]*|\d([.,]\d+)?e\+0?[0-5])$/i;
/** Notion appends the address of each linked page to its title, and Obsidian brackets it. */
const PAGE_LINK_PATTERN = / \((https:\/\/www\.notion\.so\/[^\s()]*|[^\s()]+\.md)\)|\[\[|\]\]/g;
const SAMPLE_COUNT = 100;
const MAX_SAMPLE_LENGTH = 200;
const PREVIEW_SAMPLE_COUNT = 3;
const PREVIEW_TEXT_LENGTH = 60;

/** Removes page links, and the brackets and quotation marks of a serialized array. */
function removeMarkup(cell: string): string {
  return /^\[["'].*["']\]$/.test(cell)
    ? cell.slice(2, -2).replace(/["'], ?["']/g, ', ')
    : cell.replace(PAGE_LINK_PATTERN, '');
}

/** Empties placeholders such as "n/a", and spells out numbers and a spreadsheet's ditto marks. */
function cleanCells(rows: SourceRow[], source: ImportSource): void {
  rows.forEach((row, rowIndex) => {
    row.cells = row.cells.map((cell, columnIndex) => {
      if (cell === '' || PLACEHOLDER_PATTERN.test(cell)) {
        return '';
      }
      if (UNUSUAL_NUMBER_PATTERN.test(cell)) {
        return /e/i.test(cell) ? String(Number(cell.replace(',', '.'))) : cell.normalize('NFKC');
      }
      const isDitto = source === 'spreadsheet' && DITTO_PATTERN.test(cell);
      return isDitto ? (rows[rowIndex - 1]?.cells[columnIndex] ?? '') : removeMarkup(cell);
    });
  });
}

/** Among counts a dash is no placeholder but 0, as in a spreadsheet's accounting format. */
function restoreZeroCounts(rows: SourceRow[], originalCellRows: string[][], columns: Column[]) {
  for (const { index } of listColumns(columns, ...QUANTITY_FIELDS)) {
    rows.forEach(({ cells }, rowIndex) => {
      if (/^[-–—]$/.test(originalCellRows[rowIndex][index])) {
        cells[index] = '0';
      }
    });
  }
}

/** Headings would distort what the cells of their column suggest. */
function listSampleRows(rows: SourceRow[]): string[][] {
  const cellRows = rows.filter(row => !row.defect).map(row => row.cells);
  const wideRows = cellRows.filter(cells => countFilledCells(cells) > 1);
  return wideRows.length >= cellRows.length / 3 ? wideRows : cellRows;
}

export function describeColumn(column: Column, isCounted: boolean): PreviewColumn {
  const { field = 'ignored', samples, isInferred, isCountCandidate = false } = column;
  const shortenText = (text: string) =>
    truncate(text, { length: PREVIEW_TEXT_LENGTH, omission: '…' });
  return {
    header: shortenText(getColumnName(column)),
    samples: uniq(samples).slice(0, PREVIEW_SAMPLE_COUNT).map(shortenText),
    meaning: field === 'ignored' ? field : getColumnMeaning(field),
    isInferred,
    isCounted,
    isCountCandidate,
  };
}

/** Maps the columns of a table to fields. Throws an AppError if none of them names a wine. */
export function createImportTable(
  { header, rows }: SourceTable,
  answers: ImportAnswers,
): ImportTable {
  const columnKeys = header.map(toColumnKey);
  const source =
    SOURCE_SIGNATURES.find(([, keys]) => intersection(columnKeys, keys).length > 0)?.[0] ??
    'spreadsheet';
  const originalCellRows = rows.map(row => row.cells);
  if (source !== 'corklight') {
    cleanCells(rows, source);
  }
  const cellRows = listSampleRows(rows);
  const listSamples = (index: number) =>
    cellRows
      .map(cells => cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_COUNT)
      .map(cell => cell.slice(0, MAX_SAMPLE_LENGTH));
  const columns = mapColumns({ source, header, cellRows, listSamples }, answers);
  restoreZeroCounts(rows, originalCellRows, columns);
  const columnsByField = mapValues(KEYS_BY_FIELD, (_keys, field) =>
    listFieldColumns(columns, field as Field),
  );
  const hasField = (field: Field) => columnsByField[field].length > 0;
  // A member who is reassigning columns can have no name column for a moment.
  if (!TITLE_FIELDS.some(hasField) && !answers.columnMeanings) {
    throw new AppError('invalid-argument', MISSING_HEADER_MESSAGE);
  }
  return {
    source,
    columnKeys,
    rows: rows.map(row => new ImportRow(row, columnsByField)),
    columns,
    columnsByField,
    hasField,
    getParsedValues: memoizeByKey(() => new Map()),
    getHeader: field => columnsByField[field].map(getColumnName)[0] ?? '',
  };
}
