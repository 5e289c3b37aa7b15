import sortBy from 'lodash/sortBy';
import { parseCount } from '../values/parseValues';
import {
  areBottleCounts,
  areMostCells,
  areQuantities,
  areSignedCounts,
  isCount,
  isScore,
} from './cellShapes';
import {
  assignField,
  countDistinctRows,
  findColumn,
  getColumnName,
  listColumns,
  type Column,
} from './column';
import { findKnownField } from './columnKeys';
import { QUANTITY_FIELDS, TITLE_FIELDS } from './columnNames';

const MAX_SCALE_VALUE = 5;
const MAX_TERM_COUNT = 4;
const MAX_WINES_PER_BOTTLE = 0.8;
const OTHER_NUMBER_PATTERN =
  /^(age|lot|pos|rank|priority|level|tier|floor|etage|growth|month|day|page)$|index$|^is|favou?rit/;
const STOCK_FLAG_PATTERN = /^(in_?(cellar|stock)|available|owned)$/i;

/** No count has a fraction or cents, and a list of wines is not mostly of those with 0 bottles. */
function canBeCounts({ key, samples }: Column): boolean {
  return (
    !OTHER_NUMBER_PATTERN.test(key) &&
    areQuantities(samples) &&
    !samples.some(cell => /\d[.,]([1-9]|\d\d)$/.test(cell)) &&
    !areMostCells(samples, cell => parseCount(cell) === 0)
  );
}

/** True if the rows have rack positions and often repeat a wine, so that each is one bottle. */
function hasRowPerBottle(columns: Column[], cellRows: string[][]): boolean {
  const wineColumns = listColumns(columns, ...TITLE_FIELDS, 'grapes', 'type', 'vintage', 'size');
  const wineCount = countDistinctRows(wineColumns, cellRows);
  return Boolean(findColumn(columns, 'bin')) && wineCount <= MAX_WINES_PER_BOTTLE * cellRows.length;
}

/** Beside a quantity, an "in_cellar" column of ones and zeros is a database's boolean. */
function resolveStockFlag(columns: Column[]): void {
  const flagColumn = columns.find(
    ({ header, samples }) =>
      STOCK_FLAG_PATTERN.test(header) && samples.every(cell => /^[01]$/.test(cell)),
  );
  if (flagColumn && findColumn(columns, 'quantity')) {
    flagColumn.field = 'isInStock';
  }
}

/** Of the counts under "Stock 2023" and "Stock 2024", or under dates, the latest is current. */
function resolveStocktakes(columns: Column[]): void {
  const findYear = ({ header }: Column) => /\b20\d\d\b/.exec(header)?.[0];
  const countColumns = findColumn(columns, ...QUANTITY_FIELDS)
    ? listColumns(columns, 'quantity', 'remainingQuantity')
    : columns.filter(column => !column.field && areBottleCounts(column.samples));
  const stocktakes = countColumns.filter(column => findYear(column) && column.samples.length > 0);
  const [latestColumn, ...earlierColumns] = sortBy(stocktakes, findYear).reverse();
  earlierColumns.forEach(column => assignField(column, 'ignored'));
  if (earlierColumns.length > 0) {
    assignField(latestColumn, 'remainingQuantity');
  }
}

/** In an order history, "Qty ordered" is the only count, and every row has one. */
function resolveOrderedQuantity(columns: Column[], cellRows: string[][]): void {
  const column = findColumn(columns, 'pending');
  if (
    !column ||
    findKnownField(column.header) === 'pending' ||
    findColumn(columns, ...QUANTITY_FIELDS)
  ) {
    return;
  }
  if (
    areMostCells(
      cellRows.map(cells => cells[column.index]),
      isCount,
    )
  ) {
    column.field = 'purchasedQuantity';
  }
}

/** Counts range from single bottles to cases. Temperatures and scores of a cellar's wines do not. */
function hasRangeOfCounts(samples: string[]): boolean {
  return (
    samples.some(cell => /^[12]$/.test(cell)) &&
    samples.some(cell => Number(cell) > MAX_SCALE_VALUE)
  );
}

/** In a dated log, an unknown word above 1 to 5 is more likely a scale than a count. */
function inferQuantity(columns: Column[], cellRows: string[][], areHeadersKnown: boolean): void {
  const unknownColumns = columns.filter(column => !column.field);
  const isTastingLog = findColumn(columns, 'date') && findColumn(columns, 'rating');
  const candidates =
    isTastingLog || hasRowPerBottle(columns, cellRows) ? [] : unknownColumns.filter(canBeCounts);
  // Several tasters each have a column of scores.
  const hasScoreColumns =
    candidates.filter(({ samples }) => areMostCells(samples, isScore)).length > 1;
  const isStockList = !findColumn(columns, 'date', 'tastingNote');
  const canBeQuantity = ({ samples }: Column) =>
    !areHeadersKnown || hasRangeOfCounts(samples) || (isStockList && !hasScoreColumns);
  assignField(
    unknownColumns.find(({ samples }) => areSignedCounts(samples)) ??
      candidates.find(canBeQuantity),
    'quantity',
  );
}

/** True if, with some choice of signs, `terms` add up to `total` in every row. */
function canSumTo(total: number[], [term, ...otherTerms]: number[][]): boolean {
  if (!term) {
    return total.every(value => value === 0);
  }
  return [-1, 1].some(sign =>
    canSumTo(
      total.map((value, row) => value - sign * term[row]),
      otherTerms,
    ),
  );
}

/** In any language, a last count that is the balance of those before it is the remaining bottles. */
function inferBalance(columns: Column[], cellRows: string[][]): void {
  const countColumns = columns
    .filter(
      column => findColumn([column], 'purchasedQuantity', 'quantity', 'consumed') || !column.field,
    )
    .filter(column => areBottleCounts(column.samples));
  const [balanceColumn, ...termColumns] = countColumns.toReversed();
  if (termColumns.length < 2 || termColumns.length > MAX_TERM_COUNT) {
    return;
  }
  // Numbered columns, such as the years of a drinking plan, are the parts of a total.
  if (balanceColumn.field || /\d/.test(balanceColumn.header)) {
    return;
  }
  const readCounts = ({ index }: Column) => cellRows.map(cells => parseCount(cells[index]) ?? 0);
  if (canSumTo(readCounts(balanceColumn), termColumns.map(readCounts))) {
    assignField(balanceColumn, 'remainingQuantity');
  }
}

/** Decides which columns count the bottles. Call it after the other fields are inferred. */
export function resolveCountColumns(
  columns: Column[],
  cellRows: string[][],
  areHeadersKnown: boolean,
): void {
  resolveStockFlag(columns);
  resolveStocktakes(columns);
  resolveOrderedQuantity(columns, cellRows);
  if (!findColumn(columns, 'remainingQuantity')) {
    inferBalance(columns, cellRows);
  }
  if (!findColumn(columns, ...QUANTITY_FIELDS, 'caseCount', 'tastingDate')) {
    inferQuantity(columns, cellRows, areHeadersKnown);
  }
}

function isUnusedCount(column: Column): boolean {
  return column.field === 'ignored' && column.isInferred && canBeCounts(column);
}

/** Returns the columns that could count the bottles, or none if a known header settles it. */
export function listCountCandidates(columns: Column[]): Column[] {
  const filledColumns = columns.filter(column => column.samples.length > 0);
  const field = QUANTITY_FIELDS.find(name => findColumn(filledColumns, name));
  const chosenColumns = field ? listColumns(filledColumns, field) : [];
  const isSettled =
    field === 'purchasedQuantity' || (chosenColumns.length === 1 && !chosenColumns[0].isInferred);
  return filledColumns.filter(
    column => !isSettled && (findColumn([column], ...QUANTITY_FIELDS) || isUnusedCount(column)),
  );
}

/** Names each column of small whole numbers whose meaning is a guess. */
export function listCountWarnings(columns: Column[]): string[] {
  const guessedColumns = listColumns(columns, ...QUANTITY_FIELDS).filter(
    column => column.isInferred,
  );
  return [
    ...guessedColumns.map(
      column => `We guessed that “${getColumnName(column)}” counts your bottles.`,
    ),
    ...columns
      .filter(isUnusedCount)
      .map(
        column =>
          `“${getColumnName(column)}” is left out. If it counts bottles, check your columns.`,
      ),
  ];
}
