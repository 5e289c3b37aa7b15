import { MAX_IMPORT_ROWS, type ImportChoices } from '@corklight/core/transfer/imports';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import { appendToGroup } from '../../../../../server_core/appendToGroup';
import { assertRowCount } from '../../../../../server_core/tables/readTable';
import { QUANTITY_FIELDS, type Field } from '../columns/columnNames';
import { parseQuantity } from '../values/parseQuantity';
import { parseCount } from '../values/parseValues';
import { isEmptySlot } from '../values/stockWords';
import { applyHeadings } from './applyHeadings';
import { fillGroupedCells } from './fillGroupedCells';
import { listFootnoteRows, listTotalRows } from './findHeadings';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';

/** These describe the first size of a quantity such as "2 + 1 mag". */
const FIRST_SIZE_FIELDS: Field[] = ['price', 'totalPrice', 'valuation', 'consumed', 'caseCount'];
const VINTAGE_PART_PATTERN = /^(?<year>(19|20)\d\d|NV)( ?(\(|\(?[x×]) ?(?<count>\d\d?)\)?)?$/i;
const MAX_VINTAGE_COUNT = 30;

/** Returns a row for each size that the quantity cell names. */
function splitBySize(row: ImportRow): ImportRow[] {
  const field = QUANTITY_FIELDS.find(row.getCell);
  const parts = field && parseQuantity(row.getCell(field));
  if (!field || !parts?.some(part => part.sizeMl)) {
    return [row];
  }
  return parts.map(({ bottleCount, caseCount, sizeMl }, index) => {
    const partRow = row.clone();
    partRow.setCells(field, [caseCount > 0 ? `${caseCount} cases` : `${bottleCount} bottles`]);
    partRow.setCells('size', sizeMl ? [`${sizeMl} ml`] : row.getCells('size'));
    FIRST_SIZE_FIELDS.filter(() => index > 0).forEach(name => partRow.setCells(name, []));
    return partRow;
  });
}

/** Returns a row for each year of "2015, 2016" or "2015 (2), 2016 x3", if the counts are known. */
function splitByVintage(row: ImportRow): ImportRow[] {
  const texts = row.getCell('vintage').split(/ ?[,;&+/\n] ?/, MAX_VINTAGE_COUNT + 1);
  if (texts.length === 1 || texts.length > MAX_VINTAGE_COUNT) {
    return [row];
  }
  const parts = compact(texts.map(text => VINTAGE_PART_PATTERN.exec(text)?.groups));
  const field = QUANTITY_FIELDS.find(row.getCell);
  const totalCount = sumBy(parts, ({ count = '1' }) => Number(count));
  if (parts.length !== texts.length || (field && parseCount(row.getCell(field)) !== totalCount)) {
    return [row];
  }
  return parts.map(({ year, count = '1' }, index) => {
    const partRow = row.clone();
    partRow.setCells('vintage', [year]);
    partRow.setCells(field ?? 'quantity', [count]);
    partRow.setCells('consumed', index === 0 ? row.getCells('consumed') : []);
    return partRow;
  });
}

function isEmptySlotRow(row: ImportRow): boolean {
  const cells = row.getTitleCells();
  return (
    cells.length > 0 &&
    !row.getCell('vintage') &&
    !row.getCell('grapes') &&
    cells.every(isEmptySlot)
  );
}

/** Makes each row of a spreadsheet stand alone, with all that its position states. */
export function resolveRows(
  table: ImportTable,
  answers: ImportChoices,
): { table: ImportTable; choices: ImportChoices } {
  if (table.source !== 'corklight') {
    for (const row of listTotalRows(table)) {
      row.skipReason ??= 'A total, not a wine';
    }
  }
  if (table.source !== 'spreadsheet') {
    return { table, choices: {} };
  }
  for (const row of table.rows.filter(isEmptySlotRow)) {
    row.skipReason ??= 'An empty slot';
  }
  const rowsByList = new Map<string[], ImportRow[]>();
  const listWineRows = (rows: ImportRow[]) => rows.filter(row => !row.skipReason);
  listWineRows(table.rows).forEach(row => appendToGroup(rowsByList, row.source.titles, row));
  for (const row of [...rowsByList.values()].flatMap(listFootnoteRows)) {
    row.skipReason = 'A note below the table, not a wine';
  }
  applyHeadings([...rowsByList.values()].map(listWineRows));
  const choices = fillGroupedCells([...rowsByList.values()].map(listWineRows), table, answers);
  const rows = table.rows.flatMap(splitByVintage).flatMap(splitBySize);
  assertRowCount(rows.length, MAX_IMPORT_ROWS);
  return { table: { ...table, rows }, choices };
}
