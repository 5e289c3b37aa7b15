import { unescapeFormula } from '../../formulaEscape';
import { TITLE_FIELDS, type Field } from '../columns/columnNames';
import type { Column } from '../columns/column';
import type { SourceRow } from '../tables/sourceTable';

export type ColumnsByField = Record<Field, Column[]>;

/** A row whose cells are addressed by field. */
export class ImportRow {
  /** Set for a row that describes no wine. */
  skipReason: string | null;
  /** True if an empty cell took the value of a row above. */
  isFilledDown = false;

  constructor(
    readonly source: SourceRow,
    private readonly columnsByField: ColumnsByField,
    private readonly overrides = new Map<Field, string[]>(),
  ) {
    this.skipReason = source.defect;
  }

  /** The non-empty cells of `field`, in order of precedence. */
  getCells = (field: Field): string[] =>
    this.overrides.get(field) ?? this.listFilledColumns(field).map(column => this.readCell(column));

  /** The first of `getCells`, or an empty string. */
  getCell = (field: Field): string =>
    this.columnsByField[field].length > 0 || this.overrides.has(field)
      ? (this.getCells(field)[0] ?? '')
      : '';

  /** "Header: cell" for each non-empty column of `field`. */
  getLabeledCells = (field: Field): string[] =>
    this.listFilledColumns(field).map(column =>
      column.header ? `${column.header}: ${this.readCell(column)}` : this.readCell(column),
    );

  getTitleCells(): string[] {
    return TITLE_FIELDS.map(this.getCell).filter(Boolean);
  }

  /** Replaces the cells of `field`, also if the table has no such column. */
  setCells(field: Field, cells: string[]): void {
    this.overrides.set(field, cells);
  }

  clone(): ImportRow {
    const row = new ImportRow(this.source, this.columnsByField, new Map(this.overrides));
    return Object.assign(row, { skipReason: this.skipReason, isFilledDown: this.isFilledDown });
  }

  private listFilledColumns(field: Field): Column[] {
    return this.columnsByField[field].filter(({ index }) => this.source.cells[index]);
  }

  private readCell({ index }: Column): string {
    return unescapeFormula(this.source.cells[index]);
  }
}
