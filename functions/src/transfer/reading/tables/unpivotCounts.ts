import { normalizeText } from '@corklight/core/text';
import { MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import sumBy from 'lodash/sumBy';
import { assertRowCount } from '../../../../../server_core/tables/readTable';
import { isCount } from '../columns/cellShapes';
import { removeCountWords } from '../columns/columnKeys';
import { parseCount, parseSizeMl } from '../values/parseValues';
import type { SourceRow, SourceTable } from './sourceTable';

const STORAGE_PLACE_PATTERN =
  /^(at |in |en |im )?(home|house|off ?site|storage|bond|cellar|fridge|garage|basement|kitchen|locker|maison|cave|frigo|armoire|keller|kuhlschrank|casa|kelder|koelkast|hjemme|hemma)$/;

/** What the columns of counts can stand for, and the header of the column that replaces them. */
const DIMENSIONS = [
  {
    header: 'Size',
    parseLabel: (label: string) => /\D|^\d{3}$|00$/.test(label) && parseSizeMl(label),
  },
  {
    header: 'Location',
    parseLabel: (label: string) => STORAGE_PLACE_PATTERN.exec(normalizeText(label))?.[2],
  },
];

function hasOnlyCounts(rows: SourceRow[], columnIndex: number): boolean {
  return rows.every(
    ({ cells }) => /^[-–]?$/.test(cells[columnIndex] ?? '') || isCount(cells[columnIndex]),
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
    const statedCounts = counts.filter(([, count]) => isCount(count));
    const positiveCounts = statedCounts.filter(([, count]) => parseCount(count));
    return positiveCounts.length > 0 ? positiveCounts : [statedCounts.at(0) ?? ['', '']];
  }

  assertRowCount(
    sumBy(table.rows, row => listLabeledCounts(row).length),
    MAX_IMPORT_ROWS,
  );
  return {
    ...table,
    // "Remaining" takes precedence over a column that totals the counts.
    header: [...pickKeptCells(table.header), labelHeader, 'Remaining'],
    rows: table.rows.flatMap(row =>
      listLabeledCounts(row).map(cells => ({
        ...row,
        cells: [...pickKeptCells(row.cells), ...cells],
      })),
    ),
  };
}

/** Turns a column of counts for each bottle size or storage place into a row for each count. */
export function unpivotCounts(table: SourceTable): SourceTable {
  const labels = table.header.map(header => removeCountWords(header) || header);
  for (const { header, parseLabel } of DIMENSIONS) {
    const countColumns = [...labels.entries()].filter(
      ([index, label]) => parseLabel(label) && hasOnlyCounts(table.rows, index),
    );
    if (new Set(countColumns.map(([, label]) => parseLabel(label))).size > 1) {
      return unpivotColumns(table, new Map(countColumns), header);
    }
  }
  return table;
}
