import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import {
  areMostCells,
  areQuantities,
  hasWineryPrefix,
  isText,
  listFieldsByShape,
} from './cellShapes';
import { QUANTITY_FIELDS, TITLE_FIELDS, type Field } from './columnNames';
import { parseSizeMl } from '../values/parseValues';

export interface Column {
  index: number;
  header: string;
  key: string;
  /** The first non-empty cells. */
  samples: string[];
  /** Undefined while unknown. */
  field: Field | 'ignored' | undefined;
  isInferred: boolean;
}

const MAX_MEAN_NAME_LENGTH = 70;
const MAX_ABBREVIATION_LENGTH = 3;
const MIN_WINE_NAME_SHARE = 0.25;
const MAX_SCALE_VALUE = 5;
const MAX_RELEASE_DELAY_YEARS = 5;
const STANDARD_SIZE_ML = 750;
const USUAL_SIZES_ML = [375, 500, STANDARD_SIZE_ML, 1000, 1500, 3000];
const DESCRIPTION_PATTERN = /^(descri|beschreib|omschrijv|beskriv)/;
const WINE_FIELDS: Field[] = ['grapes', 'appellation', 'abv', 'drinkWindow'];

function findColumn(columns: Column[], ...fields: Field[]): Column | undefined {
  return columns.find(column => fields.some(field => field === column.field));
}

function assignField(column: Column | undefined, field: Field): void {
  if (column) {
    column.field = field;
    column.isInferred = true;
  }
}

function hasWineWord(cell: string): boolean {
  const { grapes, regions, types, styleTerms } = findFieldTerms(cell);
  return hasWineryPrefix(cell) || [grapes, regions, types, styleTerms].some(terms => terms.length);
}

function isAboutWine(columns: Column[]): boolean {
  return (
    findColumn(columns, ...WINE_FIELDS) !== undefined ||
    columns.some(({ field, key }) => field === 'vintage' && /^(vint|mill|jahrg)/.test(key)) ||
    columns.some(({ samples }) => meanBy(samples, hasWineWord) >= MIN_WINE_NAME_SHARE)
  );
}

function canHoldNames({ samples }: Column): boolean {
  return areMostCells(samples, isText) && meanBy(samples, 'length') <= MAX_MEAN_NAME_LENGTH;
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
  const titleColumns = columns.filter(column => findColumn([column], ...TITLE_FIELDS));
  const identifyingColumns = columns.filter(column =>
    findColumn([column], ...TITLE_FIELDS, 'vintage', 'type', 'grapes', 'size'),
  );
  const countDistinctRows = (keyColumns: Column[]) =>
    new Set(cellRows.map(cells => keyColumns.map(({ index }) => cells[index]).join('\n'))).size;
  const designationColumn = listUnknownNameColumns(columns).find(
    column =>
      (titleColumns.some(({ index }) => Math.abs(index - column.index) === 1) ||
        areMostCells(column.samples, hasWineWord)) &&
      countDistinctRows([...identifyingColumns, column]) > countDistinctRows(identifyingColumns),
  );
  assignField(designationColumn, 'designation');
}

/** Counts range from single bottles to cases. Temperatures and scores of a cellar's wines do not. */
function hasRangeOfCounts(samples: string[]): boolean {
  return samples.includes('1') && samples.some(cell => Number(cell) > MAX_SCALE_VALUE);
}

/** Among known headers, an unknown word above 1 to 5 is more likely a scale than a count. */
function inferQuantity(columns: Column[], areHeadersKnown: boolean): void {
  if (findColumn(columns, ...QUANTITY_FIELDS, 'caseCount', 'tastingDate')) {
    return;
  }
  const quantityColumn = columns.find(
    ({ field, key, samples }) =>
      !field &&
      (!areHeadersKnown || key.length <= MAX_ABBREVIATION_LENGTH || hasRangeOfCounts(samples)) &&
      areQuantities(samples),
  );
  assignField(quantityColumn, 'quantity');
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
    const field = listFieldsByShape(column.samples).find(shape => !findColumn(columns, shape));
    if (field) {
      assignField(column, field);
    }
  }
  inferSize(columns);
  inferDrinkWindow(columns);
  inferTitle(columns);
  inferDesignation(columns, cellRows);
  inferQuantity(columns, unknownColumns.length < columns.length / 2);
  for (const column of unknownColumns.filter(({ field }) => !field)) {
    column.field = areMostCells(column.samples, isText) ? 'detail' : 'ignored';
    column.isInferred = true;
  }
}
