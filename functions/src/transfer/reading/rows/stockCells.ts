import sumBy from 'lodash/sumBy';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import { isDate } from '../columns/cellShapes';
import { QUANTITY_FIELDS, type Field } from '../columns/columnNames';
import { isCaseName, parseCaseSize, parseQuantity, parseTally } from '../values/parseQuantity';
import { parseBoolean, parseCount, parseFlag } from '../values/parseValues';
import {
  parseExactStatus,
  parseHeadingStatus,
  parseStatus,
  type StockStatus,
} from '../values/stockWords';
import type { ImportRow } from './importRow';

// What a row's cells say about its stock, before the conventions of its file apply.

/** Shorter words in a location column, such as "Bu" and "Op", are the names of racks. */
const MIN_LOCATION_STATUS_LENGTH = 4;
const COUNT_FIELDS: Field[] = [...QUANTITY_FIELDS, 'caseCount', 'pending'];
const MAX_STATUS_NOTE_LENGTH = 30;
const GIFT_PATTERN = /^(gi[fv]|off?er|regal|donn)/i;
/** Matches "not yet", and the zero date of a database. */
const NOT_DRUNK_PATTERN = /^(not|never|none|unopened|noch|pas|0000)\b/i;

export function readStatus({ getCell, getCells }: ImportRow): StockStatus | null {
  if (getCell('status')) {
    // A merchant's "In bond" says nothing about the "Awaiting arrival" beside it.
    const statuses = getCells('status').flatMap(
      cell => parseStatus(cell) ?? parseHeadingStatus(cell) ?? [],
    );
    return statuses.find(status => status !== 'inStock') ?? statuses.at(0) ?? null;
  }
  const location = getCell('location');
  return location.length >= MIN_LOCATION_STATUS_LENGTH && !/^archiv/i.test(location)
    ? parseExactStatus(location)
    : null;
}

/** The bottles in the first cell of `field`, without cases of an unstated size. */
export function readBottleCount(row: ImportRow, field: Field | null): number {
  return field ? sumBy(parseQuantity(row.getCell(field)), 'bottleCount') : 0;
}

export function readCaseCount(row: ImportRow): number {
  const cell = row.getCell('caseCount');
  return (cell && parseDecimal(cell)) || 0;
}

export function hasEmptyQuantity({ getCell, source }: ImportRow): boolean {
  return !COUNT_FIELDS.some(getCell) && !source.hasUncalculatedFormula;
}

export function readCaseSize({ getCell }: ImportRow): number | null {
  return (
    parseCount(getCell('caseSize')) ??
    parseCaseSize(getCell('caseSize')) ??
    parseCaseSize(getCell('size')) ??
    parseCaseSize(getCell('name'))
  );
}

/** True if the row describes a case, so that its quantity can count cases. */
export function hasCase(row: ImportRow): boolean {
  return Number(readCaseSize(row)) > 1 || row.getCells('caseSize').some(isCaseName);
}

/** A year is no count, and a single "x" is a flag. */
function parseDrunkTally(cell: string): number | null {
  return /\d{4}/.test(cell) || parseBoolean(cell) ? null : parseTally(cell);
}

/** Sums the drunk, sold and given bottles that are stated as counts, tallies or several dates. */
export function readDrunkCount(row: ImportRow): number {
  return sumBy(row.getCells('consumed'), cell => {
    const dateCount = cell.split(/[,;\n] ?(?!\d{4}$)/, 1000).filter(isDate).length;
    return dateCount > 1 ? dateCount : (parseDrunkTally(cell) ?? 0);
  });
}

/** The date can be any text, such as "Easter", that is neither a count nor a flag. */
export function hasDrunkDate(row: ImportRow): boolean {
  return row
    .getCells('consumed')
    .some(
      cell =>
        parseDrunkTally(cell) === null && parseFlag(cell) === null && !NOT_DRUNK_PATTERN.test(cell),
    );
}

export function hasDrunkFlag(row: ImportRow): boolean {
  return row
    .getCells('consumed')
    .some(
      cell => parseBoolean(cell) || /^(all|t)$/i.test(cell) || parseStatus(cell) === 'consumed',
    );
}

/** True if a status, flag or date says that a bottle of the row was drunk. */
export function hasDrunkMark(row: ImportRow): boolean {
  const status = readStatus(row);
  return (
    status === 'consumed' ||
    status === 'opened' ||
    parseFlag(row.getCell('isInStock')) === false ||
    hasDrunkFlag(row) ||
    hasDrunkDate(row)
  );
}

/** True for a note of only "Drunk" or "Bu le 3/4/21". "Gifted" can mean received. */
export function hasDrunkNote({ getCell }: ImportRow): boolean {
  const note = getCell('note');
  return (
    note !== '' &&
    note.length <= MAX_STATUS_NOTE_LENGTH &&
    !GIFT_PATTERN.test(note) &&
    parseHeadingStatus(note) === 'consumed'
  );
}
