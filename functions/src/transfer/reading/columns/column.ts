import type { Field } from './columnNames';

export interface Column {
  index: number;
  header: string;
  key: string;
  /** The first non-empty cells. */
  samples: string[];
  /** Undefined while unknown. */
  field: Field | 'ignored' | undefined;
  isInferred: boolean;
  /** True if the member is asked whether this column counts the bottles. */
  isCountCandidate?: boolean;
}

export function getColumnName({ header, index }: Column): string {
  return header || `Column ${index + 1}`;
}

export function listColumns(columns: Column[], ...fields: Field[]): Column[] {
  return columns.filter(column => fields.some(field => field === column.field));
}

export function findColumn(columns: Column[], ...fields: Field[]): Column | undefined {
  return listColumns(columns, ...fields).at(0);
}

export function countDistinctRows(columns: Column[], cellRows: string[][]): number {
  return new Set(cellRows.map(cells => columns.map(({ index }) => cells[index]).join('\n'))).size;
}

/** Gives `column` a field that its header does not state. */
export function assignField(column: Column | undefined, field: Field | 'ignored'): void {
  if (column) {
    column.field = field;
    column.isInferred = true;
  }
}
