import { STANDARD_SIZE_ML } from '@corklight/core/cellar/forms';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import {
  areMostCells,
  hasWineryPrefix,
  hasWineWord,
  isWrittenDate,
  isScore,
  isText,
  isVerdict,
  listFieldsByShape,
} from './cellShapes';
import { assignField, findColumn, type Column } from './column';
import { DESCRIPTION_PATTERN } from './columnKeys';
import { resolveCountColumns } from './countColumns';
import { canHoldProducers, hasNameParts, inferDesignations } from './inferDesignations';
import { QUANTITY_FIELDS, type Field } from './columnNames';
import { canHeadRatings, isOpinionHeader, statesScale } from './ratingHeaders';
import { parseSizeMl } from '../values/parseValues';

const MAX_MEAN_NAME_LENGTH = 70;
const MIN_WINE_NAME_SHARE = 0.25;
const MAX_RELEASE_DELAY_YEARS = 5;
const PERSONAL_VERDICT_PATTERN = /^(love|(dis)?like|meh|👍|👎)/iu;
const USUAL_SIZES_ML = [375, 500, STANDARD_SIZE_ML, 1000, 1500, 3000];
/** A table that has one of these fields needs no column inferred for their key. */
const EQUIVALENT_FIELDS: Partial<Record<Field, Field[]>> = {
  date: ['purchaseDate', 'tastingDate', ...QUANTITY_FIELDS],
  quantity: QUANTITY_FIELDS,
  price: ['casePrice', 'totalPrice'],
};
const WINE_FIELDS: Field[] = ['grapes', 'appellation', 'abv', 'drinkWindow'];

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
  const titleColumn = findColumn(columns, 'name', 'designation');
  if (titleColumn) {
    const estateColumn =
      candidates.find(({ samples }) => areMostCells(samples, hasWineryPrefix)) ??
      candidates.find(
        column => Math.abs(column.index - titleColumn.index) === 1 && canHoldProducers(column),
      );
    assignField(wineryColumn ? undefined : estateColumn, 'winery');
  } else if (wineryColumn) {
    const hasOtherName = findColumn(columns, 'appellation', 'grapes');
    const isDescriptionName = description && (!hasOtherName || hasNameParts(description));
    const neighbor = [...candidates, isDescriptionName ? description : undefined].find(
      column => column && Math.abs(column.index - wineryColumn.index) === 1,
    );
    const field = hasOtherName && neighbor === description ? 'designation' : 'name';
    assignField(neighbor ?? (hasOtherName ? undefined : candidates.at(0)), field);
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

/** One column with a stated scale is the rating. Several are scales of taste. */
function inferRating(columns: Column[]): void {
  const scaleColumns = columns.filter(
    ({ header, samples }) => statesScale(header) && areMostCells(samples, isScore),
  );
  if (scaleColumns.length === 1 && !scaleColumns[0].field && !findColumn(columns, 'rating')) {
    assignField(scaleColumns[0], 'rating');
  }
}

/** Words are the rating only without scores. "Excellent" alone can be a bottle's condition. */
function inferVerdicts(columns: Column[]): void {
  const holdsVerdicts = ({ field, header, samples }: Column) =>
    (!field || field === 'detail' || (field === 'note' && canHeadRatings(header))) &&
    areMostCells(samples, isVerdict) &&
    (isOpinionHeader(header) || samples.some(cell => PERSONAL_VERDICT_PATTERN.test(cell)));
  if (!findColumn(columns, 'rating')) {
    assignField(columns.find(holdsVerdicts), 'rating');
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
  inferRating(columns);
  inferVerdicts(columns);
  inferDrinkWindow(columns);
  inferTitle(columns);
  inferDesignations(columns, listUnknownNameColumns(columns), cellRows);
  resolveCountColumns(columns, cellRows, unknownColumns.length < columns.length / 2);
  for (const column of unknownColumns.filter(({ field }) => !field)) {
    column.field = areMostCells(column.samples, cell => isText(cell) || isWrittenDate(cell))
      ? 'detail'
      : 'ignored';
    column.isInferred = true;
  }
}
