import difference from 'lodash/difference';
import { areMostCells, hasWineWord, isBoolean } from './cellShapes';
import { assignField, countDistinctRows, findColumn, listColumns, type Column } from './column';
import { DESCRIPTION_PATTERN, listHeaderWords } from './columnKeys';
import { TITLE_FIELDS, type Field } from './columnNames';

const IDENTIFYING_FIELDS: Field[] = [
  ...TITLE_FIELDS,
  'vintage',
  'type',
  'grapes',
  'size',
  'tastingDate',
];
/** These explain why one wine has several rows. */
const PURCHASE_FIELDS: Field[] = [
  'location',
  'bin',
  'purchaseDate',
  'date',
  'store',
  'status',
  'consumed',
];
/** Matches a header about the owner, origin or state of a bottle, such as "Gift from". */
const CIRCUMSTANCE_PATTERN =
  /\b(by|from|for|with|who|par|pour|avec|von|fur|van|owner|gift|cadeau|occasion|condition|level|niveau|cork|closure|tags?|food|packaging|shipment|user|taster|host|guests?|person|member|event|theme|venue|restaurant|chez|hote|invites|anlass|gastgeber|gaste|thema|occasione|ocasion|anfitrion|gelegenheid)\b/;
/** Up to five words, of which the first and the last are capitalized, and no year. */
const NAME_PART_PATTERN = /^(?!.*\b20\d\d\b)(\p{Lu}\S* (\S+ ){0,3})?\p{Lu}\p{L}\S*$/u;

export function hasNameParts({ samples }: Column): boolean {
  return areMostCells(samples, cell => NAME_PART_PATTERN.test(cell) && !isBoolean(cell));
}

function isAboutCircumstances({ header }: Column): boolean {
  return CIRCUMSTANCE_PATTERN.test(listHeaderWords(header).join(' '));
}

/** True for a column of capitalized names that are not those of people or occasions. */
export function canHoldProducers(column: Column): boolean {
  return hasNameParts(column) && !isAboutCircumstances(column);
}

/** True if some rows are equal in `keyColumns` and differ in `column`. */
function separatesRows(column: Column, keyColumns: Column[], cellRows: string[][]): boolean {
  return (
    countDistinctRows([...keyColumns, column], cellRows) > countDistinctRows(keyColumns, cellRows)
  );
}

/** An unknown column is part of the name if it alone tells rows apart, so that no wines merge. */
export function inferDesignations(
  columns: Column[],
  textColumns: Column[],
  cellRows: string[][],
): void {
  const titleColumns = listColumns(columns, ...TITLE_FIELDS);
  const identifyingColumns = listColumns(columns, ...IDENTIFYING_FIELDS);
  const purchaseColumns = listColumns(columns, ...PURCHASE_FIELDS);
  const vintageIndex = findColumn(columns, 'vintage')?.index ?? 0;
  const isBesideTitle = ({ index }: Column) =>
    titleColumns.some(title => Math.abs(title.index - index) === 1);
  const isNearName = (column: Column) =>
    isBesideTitle(column) ||
    titleColumns.some(title => title.index < column.index && column.index < vintageIndex) ||
    hasWineWord(column.header) ||
    areMostCells(column.samples, hasWineWord);
  const candidates = columns.filter(
    column =>
      (!column.field || (column.field === 'note' && DESCRIPTION_PATTERN.test(column.key))) &&
      !isAboutCircumstances(column) &&
      (hasNameParts(column) || (textColumns.includes(column) && isNearName(column))),
  );
  for (const column of candidates) {
    const keyColumns = [...identifyingColumns, ...(isNearName(column) ? [] : purchaseColumns)];
    // Two cuvées are still two wines if their vintages, sizes or places also differ.
    const separatesWines = () =>
      isBesideTitle(column) &&
      hasNameParts(column) &&
      separatesRows(
        column,
        difference(identifyingColumns, listColumns(columns, 'vintage', 'size')),
        cellRows.filter(cells => cells[column.index]),
      );
    if (separatesRows(column, keyColumns, cellRows) || separatesWines()) {
      assignField(column, 'designation');
      identifyingColumns.push(column);
    }
  }
}
