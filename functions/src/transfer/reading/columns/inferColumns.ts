import { STANDARD_SIZE_ML } from '@corklight/core/cellar/forms';
import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import {
  areMostCells,
  hasWineryPrefix,
  isWrittenDate,
  isText,
  listFieldsByShape,
} from './cellShapes';
import { assignField, findColumn, listColumns, type Column } from './column';
import { resolveCountColumns } from './countColumns';
import { QUANTITY_FIELDS, TITLE_FIELDS, type Field } from './columnNames';
import { parseSizeMl } from '../values/parseValues';

const MAX_MEAN_NAME_LENGTH = 70;
const MIN_WINE_NAME_SHARE = 0.25;
const MAX_RELEASE_DELAY_YEARS = 5;
const USUAL_SIZES_ML = [375, 500, STANDARD_SIZE_ML, 1000, 1500, 3000];
const DESCRIPTION_PATTERN = /^(descri|beschreib|omschrijv|beskriv)/;
/** A few words, of which the first and the last are capitalized. */
const TITLE_CASE_PATTERN = /^(\p{Lu}\S* (\S+ ){0,3})?[\p{Lu}\d]\S*$/u;
/** A table that has one of these fields needs no column inferred for their key. */
const EQUIVALENT_FIELDS: Partial<Record<Field, Field[]>> = {
  date: ['purchaseDate', 'tastingDate', ...QUANTITY_FIELDS],
  quantity: QUANTITY_FIELDS,
  price: ['casePrice', 'totalPrice'],
};
const WINE_FIELDS: Field[] = ['grapes', 'appellation', 'abv', 'drinkWindow'];

function hasWineWord(cell: string): boolean {
  const { grapes, regions, types, styleTerms, sweetnessTerms } = findFieldTerms(cell);
  return (
    hasWineryPrefix(cell) ||
    [grapes, regions, types, styleTerms, sweetnessTerms].some(terms => terms.length)
  );
}

function isAboutWine(columns: Column[]): boolean {
  return (
    findColumn(columns, ...WINE_FIELDS) !== undefined ||
    columns.some(({ field, key }) => field === 'vintage' && /^(vint|mill|jahrg)/.test(key)) ||
    columns.some(({ samples }) => meanBy(samples, hasWineWord) >= MIN_WINE_NAME_SHARE)
  );
}

function canHoldNames({ samples }: Column): boolean {
  return (
    areMostCells(samples, cell => isText(cell) && !isWrittenDate(cell)) &&
    meanBy(samples, 'length') <= MAX_MEAN_NAME_LENGTH
  );
}

function listUnknownNameColumns(columns: Column[]): Column[] {
  return columns.filter(column => !column.field && canHoldNames(column));
}

/** Producers repeat more than names do, and often start with a word such as Château. */
function calculateWineryLikelihood({ samples }: Column): number {
  return meanBy(samples, hasWineryPrefix) - new Set(samples).size / samples.length;
}

function inferTitle(columns: Column[]): void {
  const candidates = listUnknownNameColumns(columns);
  const wineryColumn = findColumn(columns, 'winery');
  // Merchants' lists call the wine "Description".
  const description = columns.find(
    column => DESCRIPTION_PATTERN.test(column.key) && canHoldNames(column),
  );
  if (findColumn(columns, 'name', 'designation')) {
    const estateColumn = candidates.find(({ samples }) => areMostCells(samples, hasWineryPrefix));
    assignField(wineryColumn ? undefined : estateColumn, 'winery');
  } else if (wineryColumn) {
    const hasOtherName = findColumn(columns, 'appellation', 'grapes');
    const neighbor = [...candidates, hasOtherName ? undefined : description].find(
      column => column && Math.abs(column.index - wineryColumn.index) === 1,
    );
    assignField(neighbor ?? (hasOtherName ? undefined : candidates.at(0)), 'name');
  } else if (isAboutWine(columns)) {
    const [nameColumn, otherColumn] = sortBy(
      candidates.slice(0, 2).reverse(),
      calculateWineryLikelihood,
    );
    const isDescriptionFirst = description && description.index < (nameColumn?.index ?? Infinity);
    assignField(isDescriptionFirst ? description : nameColumn, 'name');
    assignField(isDescriptionFirst ? undefined : otherColumn, 'winery');
  }
}

/** A column beside the name, or of wine words, is part of the name if it alone tells rows apart. */
function inferDesignation(columns: Column[], cellRows: string[][]): void {
  const titleColumns = listColumns(columns, ...TITLE_FIELDS);
  const identifyingColumns = listColumns(
    columns,
    ...TITLE_FIELDS,
    'vintage',
    'type',
    'grapes',
    'size',
    'tastingDate',
  );
  const countDistinctRows = (keyColumns: Column[]) =>
    new Set(cellRows.map(cells => keyColumns.map(({ index }) => cells[index]).join('\n'))).size;
  const shortDescriptions = columns.filter(
    ({ field, key, samples }) =>
      field === 'note' &&
      DESCRIPTION_PATTERN.test(key) &&
      areMostCells(samples, cell => TITLE_CASE_PATTERN.test(cell)),
  );
  for (const column of [...listUnknownNameColumns(columns), ...shortDescriptions]) {
    const isNearName =
      (titleColumns.some(({ index }) => Math.abs(index - column.index) === 1) &&
        !areMostCells(column.samples, cell => /\b20\d\d\b/.test(cell))) ||
      areMostCells(column.samples, hasWineWord);
    if (
      isNearName &&
      countDistinctRows([...identifyingColumns, column]) > countDistinctRows(identifyingColumns)
    ) {
      assignField(column, 'designation');
      identifyingColumns.push(column);
    }
  }
}

function findLatestYear(column: Column | undefined): number | undefined {
  const samples = column?.samples ?? [];
  const years = samples.filter(cell => /^(19|20)\d\d$/.test(cell)).map(Number);
  return years.length > samples.length / 2 ? Math.max(...years) : undefined;
}

/** Years long after the latest vintage are no purchases. Of two such columns, the first starts the window. */
function inferDrinkWindow(columns: Column[]): void {
  const latestVintage = findLatestYear(findColumn(columns, 'vintage'));
  if (!latestVintage || findColumn(columns, 'drinkBy', 'drinkWindow')) {
    return;
  }
  const yearColumns = columns.filter(column => !column.field && findLatestYear(column));
  const endColumn = yearColumns.findLast(
    column => (findLatestYear(column) ?? 0) > latestVintage + MAX_RELEASE_DELAY_YEARS,
  );
  if (endColumn) {
    assignField(endColumn, 'drinkBy');
    assignField(
      yearColumns.find(({ index }) => index === endColumn.index - 1),
      'drinkFrom',
    );
  }
}

function hasBottleSizes({ samples }: Column): boolean {
  const sizesMl = samples.map(cell => parseSizeMl(cell));
  return (
    sizesMl.includes(STANDARD_SIZE_ML) &&
    sizesMl.every(sizeMl => sizeMl !== null && USUAL_SIZES_ML.includes(sizeMl))
  );
}

function inferSize(columns: Column[]): void {
  if (!findColumn(columns, 'size')) {
    assignField(
      columns.find(column => !column.field && hasBottleSizes(column)),
      'size',
    );
  }
}

/** Gives each column that has no field yet the one that its cells suggest. */
export function inferUnknownColumns(columns: Column[], cellRows: string[][]): void {
  const unknownColumns = columns.filter(column => !column.field);
  for (const column of unknownColumns) {
    const field = listFieldsByShape(column.samples).find(
      shape => !findColumn(columns, shape, ...(EQUIVALENT_FIELDS[shape] ?? [])),
    );
    if (field) {
      assignField(column, field);
    }
  }
  inferSize(columns);
  inferDrinkWindow(columns);
  inferTitle(columns);
  inferDesignation(columns, cellRows);
  resolveCountColumns(columns, cellRows, unknownColumns.length < columns.length / 2);
  for (const column of unknownColumns.filter(({ field }) => !field)) {
    column.field = areMostCells(column.samples, cell => isText(cell) || isWrittenDate(cell))
      ? 'detail'
      : 'ignored';
    column.isInferred = true;
  }
}
