import { normalizeText } from '@corklight/core/text';
import { MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { assertRowCount } from '../../../../../server_core/tables/readTable';
import {
  findFieldByStem,
  findKnownField,
  isOtherRaterHeader,
  isTechnicalHeader,
  removeCountWords,
} from '../columns/columnKeys';
import { findCountField } from '../columns/countHeaders';
import { QUANTITY_FIELDS } from '../columns/columnNames';
import { parseQuantity } from '../values/parseQuantity';
import { parseCount, parseSizeMl } from '../values/parseValues';
import { isStoragePlace } from '../values/stockWords';
import { countFilledCells } from './findLayout';
import type { SourceRow, SourceTable } from './sourceTable';

interface CountColumn {
  index: number;
  header: string;
  /** `header` without words such as "Qty". */
  label: string;
}

function listSizeColumns(columns: CountColumn[]): CountColumn[] {
  const sizeColumns = columns.filter(
    ({ label }) => /\D|^\d{3}$|00$/.test(label) && parseSizeMl(label),
  );
  return uniqBy(sizeColumns, ({ label }) => parseSizeMl(label));
}

/** An unknown place counts after a word such as "Qty", or beside a known place. */
function listPlaceColumns(columns: CountColumn[], header: string[]): CountColumn[] {
  const knownColumns = columns.filter(({ label }) => isStoragePlace(label));
  const hasQuantity = QUANTITY_FIELDS.some(field => header.map(findKnownField).includes(field));
  const isOtherPlace = ({ index, header: name, label }: CountColumn) => {
    if (
      findKnownField(name) ||
      findFieldByStem(name) ||
      isOtherRaterHeader(name) ||
      /\d/.test(name)
    ) {
      return false;
    }
    const field = findCountField(name, ['1']);
    const isBesidePlace = knownColumns.some(column => Math.abs(column.index - index) === 1);
    return field
      ? field === 'quantity' && label !== name
      : isBesidePlace && !hasQuantity && /\p{L}{3}/u.test(name) && !isTechnicalHeader(name);
  };
  return uniqBy(
    columns.filter(column => knownColumns.includes(column) || isOtherPlace(column)),
    ({ label }) => normalizeText(label).replace(/^(at|in|en|im) /, ''),
  );
}

/** Beside a vintage column, years are those of purchases or stocktakes. */
function listVintageColumns(columns: CountColumn[], header: string[]): CountColumn[] {
  return header.map(findKnownField).includes('vintage')
    ? []
    : columns.filter(({ header: name }) => /^((19|20|['’])\d\d|NV)$/.test(name));
}

/** What columns of counts can stand for, by the header of the column that replaces them. */
const DIMENSIONS = {
  Size: listSizeColumns,
  Location: listPlaceColumns,
  Vintage: listVintageColumns,
};

function isQuantity(cell: string): boolean {
  return !/\d{4}/.test(cell) && parseQuantity(cell) !== null;
}

function hasOnlyCounts(rows: SourceRow[], columnIndex: number): boolean {
  return rows.every(
    ({ cells, defect }) =>
      defect || /^[-–]?$/.test(cells[columnIndex]) || isQuantity(cells[columnIndex]),
  );
}

function unpivotColumns(
  table: SourceTable,
  labelsByIndex: Map<number, string>,
  labelHeader: string,
): SourceTable {
  const keptIndexes = [...table.header.keys()].filter(index => !labelsByIndex.has(index));
  const pickKeptCells = (cells: string[]) => keptIndexes.map(index => cells[index] ?? '');

  function listLabeledCounts({ cells }: SourceRow): string[][] {
    const counts = [...labelsByIndex].map(([index, label]) => [label, cells[index] ?? '']);
    const statedCounts = counts.filter(([, count]) => isQuantity(count));
    const positiveCounts = statedCounts.filter(([, count]) => parseCount(count) !== 0);
    // In these columns an empty cell is 0. A row of one cell can be a heading.
    const emptyCount = ['', countFilledCells(cells) > 1 ? '0' : ''];
    return positiveCounts.length > 0 ? positiveCounts : [statedCounts.at(0) ?? emptyCount];
  }

  assertRowCount(
    sumBy(table.rows, row => listLabeledCounts(row).length),
    MAX_IMPORT_ROWS,
  );
  return {
    ...table,
    // "Remaining" takes precedence over a column that totals the counts.
    header: [
      ...pickKeptCells(table.header),
      labelHeader,
      `Remaining (${[...labelsByIndex.values()].join(', ')})`,
    ],
    rows: table.rows.flatMap(row =>
      listLabeledCounts(row).map(cells => ({
        ...row,
        cells: [...pickKeptCells(row.cells), ...cells],
      })),
    ),
  };
}

/** Turns a column of counts for each size, storage place or vintage into a row for each count. */
export function unpivotCounts(table: SourceTable): SourceTable {
  const countColumns = table.header.flatMap((header, index) => {
    const label = removeCountWords(header.replace(/^(stock|bestand) /i, '')) || header;
    return hasOnlyCounts(table.rows, index) ? { index, header, label } : [];
  });
  for (const [labelHeader, listColumns] of Object.entries(DIMENSIONS)) {
    const columns = listColumns(countColumns, table.header);
    if (
      columns.length > 1 &&
      table.rows.some(row => columns.some(({ index }) => row.cells[index]))
    ) {
      const labelsByIndex = new Map(columns.map(({ index, label }) => [index, label]));
      return unpivotColumns(table, labelsByIndex, labelHeader);
    }
  }
  return table;
}
