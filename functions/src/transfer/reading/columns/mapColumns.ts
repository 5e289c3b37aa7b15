import { TASTE_AXES } from '@corklight/core/taste';
import type { ColumnMeaning } from '@corklight/core/transfer/columnMeanings';
import type { ImportAnswers, ImportSource } from '@corklight/core/transfer/imports';
import sortBy from 'lodash/sortBy';
import { isCaseName } from '../values/parseQuantity';
import { parseExactStatus, type StockStatus } from '../values/stockWords';
import {
  areMostCells,
  canHoldField,
  isBoolean,
  isCount,
  isCountry,
  isDrinkYear,
  isProse,
  isScore,
  isSizeText,
  isText,
  isWineType,
  isWrittenDate,
  listFieldsByShape,
} from './cellShapes';
import {
  findFieldBySpelling,
  findFieldByStem,
  isOtherRaterHeader,
  isOverallHeader,
  isPersonalHeader,
  isTechnicalHeader,
  isTotalHeader,
  removeCountWords,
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
import { findColumn, listColumns, type Column } from './column';
import { findCountField } from './countHeaders';
import { listCountCandidates } from './countColumns';
import { inferUnknownColumns } from './inferColumns';
import { canHeadRatings } from './ratingHeaders';

/** The headers below a merged cell such as "Drinking window". */
const WINDOW_START_KEYS = 'from start de debut min von ab dal desde van vanaf fra fran'.split(' ');
const WINDOW_END_KEYS = 'to until by a fin max jusqua bis al hasta ate tot til till'.split(' ');
const STOCK_FLAG_PATTERN = /^(is)?(stock|active|present|available|(have|own)(it)?|still\w+)$/;
const TEXT_FIELDS: Field[] = ['winery', 'type', 'grapes', 'country', 'region', 'appellation'];
const KEYS_BY_STATUS: Partial<Record<StockStatus, string>> = {
  consumed: 'consumed',
  purchased: 'purchased',
  wishList: 'wishlist',
};
const MAX_PACKAGING_LENGTH = 20;
/** Fields whose cells are distinctive enough to overrule a header. */
const SELF_EVIDENT_FIELDS: Field[] = ['size', 'abv', 'drinkWindow', 'status'];
/** The keys of "Drinking window (from)" and "Price/case" lack a word, and give these fields. */
const GENERAL_FIELDS: Partial<Record<Field, Field>> = {
  drinkFrom: 'drinkWindow',
  drinkBy: 'drinkWindow',
  casePrice: 'price',
  caseSize: 'quantity',
};
const REPEATABLE_MEANINGS: ColumnMeaning[] = ['designation', 'type', 'location', 'note', 'detail'];

/** True for "Case of 6", "6x75cl" and "Bottle". */
function isPackaging(cell: string): boolean {
  return isSizeText(cell) || (isCaseName(cell) && cell.length <= MAX_PACKAGING_LENGTH);
}

/** The words of a status also head columns of counts or dates: "Sold", "Bottles received". */
function findHeaderKey(header: string): string {
  const key = toSpreadsheetKey(header);
  const status = FIELDS_BY_KEY.has(key) ? null : parseExactStatus(removeCountWords(header));
  return (status && KEYS_BY_STATUS[status]) ?? key;
}

/** Returns the key of a header that has several meanings, by its cells. */
function resolveAmbiguousKey(header: string, samples: string[]): string {
  const key = findHeaderKey(header);
  const field = FIELDS_BY_KEY.get(key);
  if (samples.some(isCaseName) && samples.every(isPackaging) && (!field || field === 'size')) {
    return 'casesize';
  }
  if (field === 'date' && samples.every(cell => /^((19|20)\d\d|NV)$/.test(cell))) {
    return 'year';
  }
  if (key === 'timestamp' && areMostCells(samples, isWrittenDate)) {
    return 'date';
  }
  if (WINDOW_START_KEYS.includes(key) && areMostCells(samples, isDrinkYear)) {
    return 'drinkfrom';
  }
  if (WINDOW_END_KEYS.includes(key) && areMostCells(samples, isDrinkYear)) {
    return 'drinkby';
  }
  const isStockKey = field === 'remainingQuantity' || STOCK_FLAG_PATTERN.test(key);
  if (isStockKey && (/^(is|active)/.test(key) || areMostCells(samples, isBoolean))) {
    return 'isinstock';
  }
  if ((field === 'region' || field === 'status') && areMostCells(samples, isCountry)) {
    return 'country';
  }
  const hasScores = () => areMostCells(samples, cell => isScore(cell) || Number(cell) === 0);
  return canHeadRatings(header) && hasScores() ? 'rating' : key;
}

function findSpreadsheetField(header: string, key: string, samples: string[]): Column['field'] {
  const knownField = FIELDS_BY_KEY.get(key);
  const stemField = findFieldByStem(header);
  if ((!knownField || knownField === 'rating') && isOtherRaterHeader(header)) {
    return stemField === 'price' ? 'price' : 'ignored';
  }
  const countField = knownField !== 'isInStock' && findCountField(header, samples);
  if (countField) {
    return countField;
  }
  const isUnused =
    isTechnicalHeader(header) ||
    (isTotalHeader(header) && stemField !== 'totalPrice' && stemField !== 'rating');
  if (!knownField && (samples.length === 0 || isUnused)) {
    return 'ignored';
  }
  const isStemMoreSpecific = stemField && GENERAL_FIELDS[stemField] === knownField;
  const field = isStemMoreSpecific
    ? stemField
    : (knownField ?? stemField ?? findFieldBySpelling(header));
  // A database dump can hold foreign keys under "producer" or "region".
  if (field && TEXT_FIELDS.includes(field) && areMostCells(samples, cell => /^\d+$/.test(cell))) {
    return toBaseKey(header).endsWith(key) ? 'wineCode' : 'ignored';
  }
  if (!field || canHoldField(samples, field)) {
    return field;
  }
  // The cells can contradict the header, as sizes do under "Quantité".
  const shapeField = listFieldsByShape(samples).find(shape => SELF_EVIDENT_FIELDS.includes(shape));
  const isPurchasePrice =
    field === 'purchaseDate' && areMostCells(samples, cell => /^\d{1,3}[.,]\d\d?$/.test(cell));
  return shapeField ?? (isPurchasePrice ? 'price' : knownField) ?? (stemField && 'detail');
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
  const [nameColumn] = [
    ...textColumns,
    ...nameColumns.filter(({ samples }) => !areMostCells(samples, isCount)),
  ];
  for (const column of nameColumns.filter(candidate => candidate !== nameColumn)) {
    column.field = textColumns.includes(column) ? 'designation' : undefined;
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

/** Beside other taste scales, sweetness is the member's impression. Alone, it is on the label. */
function resolveTasteColumns(columns: Column[]): void {
  const tasteColumns = listColumns(columns, ...TASTE_AXES);
  const isLabelTerm = tasteColumns.length === 1 && !findColumn(columns, 'tastingDate');
  for (const column of tasteColumns) {
    const isStyle =
      isLabelTerm && column.field === 'sweetness' && areMostCells(column.samples, isText);
    column.field = isStyle ? 'classification' : 'detail';
  }
}

/** "Geschmack" heads a label's "trocken" in one file, and a description of the taste in another. */
function resolveClassificationColumns(columns: Column[]): void {
  for (const column of listColumns(columns, 'classification')) {
    column.field = areMostCells(column.samples, isProse) ? 'detail' : 'classification';
  }
}

/** Beside "My rating" or "Total score", another score is someone else's or a part, and is no rating. */
function resolveRatingColumns(columns: Column[]): void {
  const ratingColumns = listColumns(columns, 'rating');
  const isPreferred = [isPersonalHeader, isOverallHeader].find(testHeader =>
    ratingColumns.some(column => testHeader(column.header)),
  );
  for (const column of ratingColumns) {
    column.field = isPreferred && !isPreferred(column.header) ? 'detail' : 'rating';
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
    const key = resolveAmbiguousKey(name, samples);
    const field = findSpreadsheetField(name, key, samples);
    return { index, header: name, key, samples, field, isInferred: false };
  });
  resolveRepeatedTitles(columns);
  resolveTasteColumns(columns);
  resolveClassificationColumns(columns);
  resolveRatingColumns(columns);
  inferUnknownColumns(columns, cellRows);
  for (const column of listCountCandidates(columns)) {
    column.isCountCandidate = true;
  }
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
