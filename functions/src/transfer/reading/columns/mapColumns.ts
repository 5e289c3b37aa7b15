import type { ColumnMeaning } from '@corklight/core/transfer/columnMeanings';
import type { ImportAnswers, ImportSource } from '@corklight/core/transfer/imports';
import sortBy from 'lodash/sortBy';
import {
  areBottleCounts,
  areMostCells,
  areQuantities,
  canHoldField,
  isBoolean,
  isCount,
  isCountry,
  isDrinkYear,
  isScore,
  isText,
  isWineType,
  listFieldsByShape,
} from './cellShapes';
import {
  findFieldByStem,
  isOtherRaterHeader,
  isUnusedHeader,
  toBaseKey,
  toSpreadsheetKey,
} from './columnKeys';
import {
  CELLARTRACKER_UNRELATED_KEYS,
  FIELDS_BY_KEY,
  getColumnMeaning,
  KEYS_BY_FIELD,
  type Field,
} from './columnNames';
import { inferUnknownColumns, type Column } from './inferColumns';

/** Keys that mean a number of bottles if their cells are counts. */
const COUNT_KEYS = new Map([
  ['nombre', 'quantity'],
  ['bottle', 'quantity'],
  ['bouteille', 'quantity'],
  ['flasche', 'quantity'],
  ['btl', 'quantity'],
  ['fl', 'quantity'],
  ['balance', 'remaining'],
  ['available', 'remaining'],
  ['solde', 'remaining'],
  ['saldo', 'remaining'],
  ['lager', 'remaining'],
  ['over', 'remaining'],
  ['have', 'remaining'],
  ['had', 'consumed'],
]);
/** Headers of a quantity, but also of a row number or a price. */
const QUANTITY_TESTS = new Map([
  ['number', areQuantities],
  ['amount', areBottleCounts],
  ['amt', areBottleCounts],
  ['total', areBottleCounts],
]);
/** The headers below a merged cell such as "Drinking window". */
const WINDOW_START_KEYS = 'from start de debut min von ab dal desde van vanaf fra fran'.split(' ');
const WINDOW_END_KEYS = 'to until by a fin max jusqua bis al hasta ate tot til till'.split(' ');
/** French, German, Spanish and Portuguese for a score. */
const SCORE_KEYS = ['note', 'nota', 'classificacao'];
const STOCK_FLAG_PATTERN = /^in_?(cellar|stock)$/i;
const MEASURE_FIELDS: Field[] = ['size', 'abv', 'drinkWindow'];
/** The keys of "Drinking window (from)" and "Price/case" lack a word, and give these fields. */
const GENERAL_FIELDS: Partial<Record<Field, Field>> = {
  drinkFrom: 'drinkWindow',
  drinkBy: 'drinkWindow',
  casePrice: 'price',
  caseSize: 'quantity',
};
const REPEATABLE_MEANINGS: ColumnMeaning[] = ['designation', 'type', 'location', 'note', 'detail'];

/** Returns the key of a header that has several meanings, by its cells. */
function resolveAmbiguousKey(key: string, samples: string[]): string {
  const field = FIELDS_BY_KEY.get(key);
  const countKey = field === 'purchaseDate' ? 'purchasedquantity' : COUNT_KEYS.get(key);
  if (countKey && areMostCells(samples, isCount)) {
    return countKey;
  }
  if (QUANTITY_TESTS.get(key)?.(samples)) {
    return 'inferredquantity';
  }
  if (WINDOW_START_KEYS.includes(key) && areMostCells(samples, isDrinkYear)) {
    return 'drinkfrom';
  }
  if (WINDOW_END_KEYS.includes(key) && areMostCells(samples, isDrinkYear)) {
    return 'drinkby';
  }
  if ((field === 'remainingQuantity' || key === 'stock') && areMostCells(samples, isBoolean)) {
    return 'isinstock';
  }
  if ((field === 'region' || field === 'status') && areMostCells(samples, isCountry)) {
    return 'country';
  }
  return SCORE_KEYS.includes(key) && areMostCells(samples, isScore) ? 'rating' : key;
}

function findSpreadsheetField(header: string, key: string, samples: string[]): Column['field'] {
  const knownField = FIELDS_BY_KEY.get(key);
  const stemField = findFieldByStem(header);
  if ((!knownField || knownField === 'rating') && isOtherRaterHeader(header)) {
    return stemField === 'price' ? 'price' : 'ignored';
  }
  if (!knownField && (samples.length === 0 || QUANTITY_TESTS.has(key) || isUnusedHeader(header))) {
    return 'ignored';
  }
  const isStemMoreSpecific = stemField && GENERAL_FIELDS[stemField] === knownField;
  const field = isStemMoreSpecific ? stemField : (knownField ?? stemField);
  if (!field || canHoldField(samples, field)) {
    return field;
  }
  // The cells can contradict the header, as sizes do under "Quantité".
  const shapeField = listFieldsByShape(samples).find(shape => MEASURE_FIELDS.includes(shape));
  return shapeField ?? knownField ?? 'detail';
}

/** The columns of `field`, in order of precedence. */
export function listFieldColumns(columns: Column[], field: Field): Column[] {
  const keys = KEYS_BY_FIELD[field];
  return sortBy(
    columns.filter(column => column.field === field),
    ({ key }) => (keys.includes(key) ? keys.indexOf(key) : keys.length),
  );
}

/** A second column of names or producers continues the name, so that it cannot be lost. */
function resolveRepeatedTitles(columns: Column[]): void {
  const nameColumns = listFieldColumns(columns, 'name');
  const textColumns = nameColumns.filter(
    ({ samples }) => areMostCells(samples, isText) && !samples.every(isWineType),
  );
  if (textColumns.length > 0) {
    for (const column of nameColumns.filter(candidate => candidate !== textColumns[0])) {
      column.field = textColumns.includes(column) ? 'designation' : undefined;
    }
  }
  const [wineryColumn, ...otherWineryColumns] = listFieldColumns(columns, 'winery');
  for (const column of otherWineryColumns) {
    column.field = column.key === 'winemaker' ? 'detail' : 'designation';
  }
  // Home-made spreadsheets often call the producer "Vineyard".
  const [vineyardColumn] = listFieldColumns(columns, 'vineyard');
  if (vineyardColumn && !wineryColumn) {
    vineyardColumn.field = 'winery';
  }
}

/** Beside a quantity, an "in_cellar" column of ones and zeros is a database's boolean. */
function resolveStockFlag(columns: Column[]): void {
  const flagColumn = columns.find(
    ({ header, samples }) =>
      STOCK_FLAG_PATTERN.test(header) && samples.every(cell => /^[01]$/.test(cell)),
  );
  if (flagColumn && listFieldColumns(columns, 'quantity').length > 0) {
    flagColumn.field = 'isInStock';
  }
}

/** A column that the member chose for a meaning replaces the ones that were found for it. */
function applyMeanings(columns: Column[], meanings: Record<string, ColumnMeaning>): void {
  const exclusiveMeanings = new Set<ColumnMeaning | null>(
    columns.map(({ index }) => meanings[index]).filter(name => !REPEATABLE_MEANINGS.includes(name)),
  );
  for (const column of columns) {
    const { index, field } = column;
    if (meanings[index]) {
      // All `bin` columns are joined into the location.
      column.field = meanings[index] === 'location' ? 'bin' : meanings[index];
      column.isInferred = false;
    } else if (field && field !== 'ignored' && exclusiveMeanings.has(getColumnMeaning(field))) {
      column.field = 'ignored';
    }
  }
}

interface ColumnInput {
  source: ImportSource;
  header: string[];
  cellRows: string[][];
  listSamples(columnIndex: number): string[];
}

function mapSpreadsheetColumns({ header, cellRows, listSamples }: ColumnInput): Column[] {
  const columns = header.map((name, index) => {
    const samples = listSamples(index);
    const key = resolveAmbiguousKey(toSpreadsheetKey(name), samples);
    const field = findSpreadsheetField(name, key, samples);
    return { index, header: name, key, samples, field, isInferred: false };
  });
  resolveRepeatedTitles(columns);
  resolveStockFlag(columns);
  inferUnknownColumns(columns, cellRows);
  return columns;
}

function mapExportColumns({ source, header, listSamples }: ColumnInput): Column[] {
  const keys = header.map(toBaseKey);
  const unrelatedKeys =
    source === 'cellartracker' && keys.includes('wine') ? CELLARTRACKER_UNRELATED_KEYS : [];
  return keys.map((key, index) => ({
    index,
    header: header[index],
    key,
    samples: listSamples(index),
    field: unrelatedKeys.includes(key) ? 'ignored' : (FIELDS_BY_KEY.get(key) ?? 'ignored'),
    isInferred: false,
  }));
}

/** Decides what each column holds: by the member's answer, else its header, else its cells. */
export function mapColumns(input: ColumnInput, { columnMeanings }: ImportAnswers): Column[] {
  const columns =
    input.source === 'spreadsheet' ? mapSpreadsheetColumns(input) : mapExportColumns(input);
  applyMeanings(columns, columnMeanings ?? {});
  return columns;
}
