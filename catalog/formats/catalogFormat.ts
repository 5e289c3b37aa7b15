import type { WineRecord } from '../merging/wineRecord';
import type { Table, TableRow } from '../../server_core/tables/readTable';

/** Thrown while reading a row, to skip it. `message` is the reason that the operator sees. */
export class RowError extends Error {}

export interface ReaderContext {
  /** Every row of the file. The row reader receives equal rows, but not the same objects. */
  listRows(): TableRow[];
  /** Well-spelled wines from the starter catalog and the files already read. */
  getKnownWines(): WineRecord[];
}

export interface CatalogFormat {
  /** The column keys by which the format is recognized. */
  requiredColumnKeys: string[];
  createRowReader(context: ReaderContext): (row: TableRow) => WineRecord;
}

/** Applies `readRow` to each well-formed row, and collects the reason for each other row. */
export function readRows<Value>(visitRows: Table['visitRows'], readRow: (row: TableRow) => Value) {
  const values: Value[] = [];
  const skippedRows: Array<{ rowNumber: number; reason: string }> = [];
  visitRows(row => {
    try {
      if (row.defect) {
        throw new RowError(row.defect);
      }
      values.push(readRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      skippedRows.push({ rowNumber: row.rowNumber, reason: error.message });
    }
  });
  return { values, skippedRows };
}
