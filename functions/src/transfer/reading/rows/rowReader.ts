import { MAX_NOTE_LENGTH } from '@corklight/core/cellar/records';
import type { AmbiguousDate } from '@corklight/core/transfer/imports';
import uniq from 'lodash/uniq';
import type { Field } from '../columns/columnNames';
import type { FileFormat } from './detectFormat';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';
import { splitNameCell, type NameCell } from './splitNameCell';
import { findAmbiguousDate, parseDate } from '../values/parseDate';

/** Parses the cells of one row, and records each value that cannot be stored as written. */
export class RowReader {
  readonly warnings = new Set<string>();
  /** "Header: text" for each unreadable cell, to be kept in the record's note. */
  readonly unparsedCells: string[] = [];
  readonly nameCell: NameCell;
  ambiguousDate: AmbiguousDate | null = null;
  /** The bottles that other rows of a ledger take from this one. */
  withdrawnCount = 0;
  /** True if this row of a ledger takes more bottles than the file's purchases hold. */
  hasUnmatchedWithdrawal = false;

  constructor(
    readonly row: ImportRow,
    readonly format: FileFormat,
    readonly table: ImportTable,
  ) {
    this.nameCell = splitNameCell(row, format);
  }

  /** Parses each distinct cell of a file once, so `parseText` must not depend on the row. */
  readValue<Value>(field: Field, parseText: (text: string) => Value | null): Value | null {
    return this.readRowValue(field, text => {
      const values = this.table.getParsedValues(field);
      if (!values.has(text)) {
        values.set(text, parseText(text));
      }
      return values.get(text) as Value | null;
    });
  }

  readRowValue<Value>(field: Field, parseText: (text: string) => Value | null): Value | null {
    const text = this.row.getCell(field);
    const value = text ? parseText(text) : null;
    if (text && value === null) {
      const header = this.table.getHeader(field);
      this.unparsedCells.push(`${header}: ${text}`);
      this.warnings.add(`We couldn’t read “${header}”, so it’s kept in the notes.`);
    }
    return value;
  }

  readDate(field: Field): string | null {
    this.recordAmbiguousDate(this.row.getCell(field));
    return this.readValue(field, text => parseDate(text, this.format.dateOrder));
  }

  /** The columns of drunk bottles also hold flags and counts, which are not unreadable dates. */
  readDrunkDate(): string | null {
    for (const cell of this.row.getCells('consumed')) {
      const date = parseDate(cell, this.format.dateOrder);
      if (date) {
        this.recordAmbiguousDate(cell);
        return date;
      }
    }
    return null;
  }

  private recordAmbiguousDate(cell: string): void {
    if (cell && !this.format.isDateOrderProven) {
      this.ambiguousDate ??= findAmbiguousDate(cell);
    }
  }

  /** Call it after the record's other fields are read: it appends their unparsed cells. */
  buildNote(paragraphs: string[]): string {
    const lines = [...paragraphs, ...this.row.getLabeledCells('detail'), ...this.unparsedCells];
    return this.truncateText(uniq(lines).join('\n'), MAX_NOTE_LENGTH);
  }

  /** Truncates `text` to `maxLength` code points. */
  truncateText(text: string, maxLength: number): string {
    const codePoints = text.length > maxLength ? [...text] : [];
    if (codePoints.length <= maxLength) {
      return text;
    }
    this.warnings.add(`Text over ${maxLength.toLocaleString('en-US')} characters is shortened.`);
    return `${codePoints.slice(0, maxLength - 1).join('')}…`;
  }
}
