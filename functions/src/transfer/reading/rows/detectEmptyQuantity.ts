import type { ImportChoices } from '@corklight/core/transfer/imports';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import without from 'lodash/without';
import { hasWineWord } from '../columns/cellShapes';
import { QUANTITY_FIELDS } from '../columns/columnNames';
import { countFilledCells } from '../tables/findLayout';
import { parseRating } from '../values/parseRating';
import { parseCount } from '../values/parseValues';
import type { ImportRow } from './importRow';
import { cleanName } from './splitNameCell';
import { hasDrunkMark, hasEmptyQuantity, readBottleCount, readDrunkCount } from './stockCells';

const PURCHASE_COUNT_FIELDS = without(QUANTITY_FIELDS, 'remainingQuantity');

/** A row of one cell, with no wine word or year, can be a remark or an unrecognized heading. */
export function isWineRow(row: ImportRow): boolean {
  const title = cleanName(row.getTitleCells().join(' '));
  return (
    title !== '' &&
    (countFilledCells(row.source.cells) > 1 || /\b(19|20)\d\d\b/.test(title) || hasWineWord(title))
  );
}

/** Scores out of 100 are usually a critic's. */
function wasTasted(row: ImportRow): boolean {
  const rating = parseRating(row.getCell('rating'), 20);
  return (
    hasDrunkMark(row) ||
    readDrunkCount(row) > 0 ||
    row.getCell('tastingDate') !== '' ||
    (rating !== null && rating.scale < 100)
  );
}

function wereMostTasted(rows: ImportRow[]): boolean {
  return meanBy(rows, wasTasted) > 0.5;
}

function statesCount(rows: ImportRow[], count: number): boolean {
  return rows.some(row => QUANTITY_FIELDS.some(field => parseCount(row.getCell(field)) === count));
}

/**
 * A listed wine with no quantity is one bottle, unless the file shows that an empty cell stands for
 * 0. Returns null if no row raises the question.
 */
export function detectEmptyQuantity(rows: ImportRow[]): ImportChoices['emptyQuantity'] {
  const [uncountedRows, countedRows] = partition(rows, hasEmptyQuantity);
  const emptyRows = uncountedRows.filter(isWineRow);
  if (emptyRows.every(row => hasDrunkMark(row) || readDrunkCount(row) > 0)) {
    return null;
  }
  if (statesCount(countedRows, 0)) {
    return 'one';
  }
  const isEmptyZero =
    emptyRows.length > countedRows.length
      ? wereMostTasted(emptyRows) || statesCount(countedRows, 1)
      : wereMostTasted(emptyRows) && !wereMostTasted(countedRows);
  return isEmptyZero ? 'none' : 'one';
}

function statesFullRemainder(row: ImportRow): boolean {
  const remainder = readBottleCount(row, 'remainingQuantity');
  return (
    remainder > 0 && PURCHASE_COUNT_FIELDS.some(field => readBottleCount(row, field) === remainder)
  );
}

/**
 * An empty "Left" beside "Bought" means that no bottle was drunk, unless the file fills it in for
 * such wines and has no other way to say that none remain. Returns null if no row raises the question.
 */
export function detectEmptyRemainder(
  rows: ImportRow[],
  hasDrunkColumn: boolean,
): ImportChoices['emptyRemainder'] {
  const getRemainder = (row: ImportRow) => row.getCell('remainingQuantity');
  if (!rows.some(row => !getRemainder(row) && PURCHASE_COUNT_FIELDS.some(row.getCell))) {
    return null;
  }
  const canStateZero = hasDrunkColumn || rows.some(row => getRemainder(row) === '0');
  return !canStateZero && rows.some(statesFullRemainder) ? 'none' : 'all';
}
