import type { ImportChoices } from '@corklight/core/transfer/imports';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import { hasWineWord } from '../columns/cellShapes';
import { QUANTITY_FIELDS } from '../columns/columnNames';
import { countFilledCells } from '../tables/findLayout';
import { parseRating } from '../values/parseRating';
import { parseCount } from '../values/parseValues';
import type { ImportRow } from './importRow';
import { cleanName } from './splitNameCell';
import { hasDrunkMark, hasEmptyQuantity, readDrunkCount } from './stockCells';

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
