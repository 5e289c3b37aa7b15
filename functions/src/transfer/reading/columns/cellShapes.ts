import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { normalizeText, tokenizeText } from '@corklight/core/text';
import sumBy from 'lodash/sumBy';
import { parseAbv, parseVintage } from '../../../../../server_core/wineValues';
import type { Field } from './columnNames';
import { parseCurrency, parsePrice } from '../values/parseMoney';
import { parseDate } from '../values/parseDate';
import { parseQuantity } from '../values/parseQuantity';
import { parseRating } from '../values/parseRating';
import {
  parseCount,
  parseDrinkWindow,
  parseDrinkYear,
  parseFlag,
  parseSizeMl,
} from '../values/parseValues';
import { parseVerdict } from '../values/parseVerdict';
import { findClassification, parseCountry, parseWineType } from '../values/parseWineFacts';
import { isStoragePlace, parseExactStatus } from '../values/stockWords';

type CellTest = (cell: string) => boolean;

const MAX_TYPICAL_QUANTITY = 12;
const MAX_ROW_COUNT_WITHOUT_REPEAT = 7;
const MAX_ASCENDING_COUNT = 3;
const MIN_CONSECUTIVE_SHARE = 0.7;
const MAX_DATE_LENGTH = 20;
const MAX_TYPE_WORD_COUNT = 2;

function createParseTest(parseCell: (cell: string) => unknown): CellTest {
  return cell => parseCell(cell) !== null;
}

/** True if the terms of `kind` make up most of the cell's words. */
function createTermTest(kind: 'grape' | 'region'): CellTest {
  return cell => {
    const terms: { tokens: string[] }[] = findFieldTerms(cell, kind)[`${kind}s`];
    const words = tokenizeText(cell).filter(token => !/^\d+$/.test(token));
    return sumBy(terms, term => term.tokens.length) > words.length / 2;
  };
}

export const isDate = createParseTest(cell => parseDate(cell, 'dayFirst'));
/** Excludes a serial number, and a sentence that mentions a date. */
export const isWrittenDate: CellTest = cell =>
  /\D/.test(cell) && cell.length <= MAX_DATE_LENGTH && isDate(cell);
const isYearRange: CellTest = cell => /^20\d\d ?[-–] ?20\d\d$/.test(cell);
export const isDrinkYear: CellTest = cell => !isYearRange(cell) && parseDrinkYear(cell) !== null;
/** "Bought" can also hold years. */
export const isCount: CellTest = cell => !/\d{4}/.test(cell) && parseCount(cell) !== null;
/** Also true for a count of cases, such as "1 caisse de 6". */
export const isCountText: CellTest = cell =>
  isCount(cell) || (/^\d\d? \p{L}{2}/u.test(cell) && parseQuantity(cell) !== null);
export const isBoolean: CellTest = cell => /\D/.test(cell) && parseFlag(cell) !== null;
export const isVerdict = createParseTest(parseVerdict);
export const isScore: CellTest = cell => parseRating(cell, 20) !== null && !isVerdict(cell);
export const isCountry = createParseTest(parseCountry);
export const isWineType: CellTest = cell =>
  tokenizeText(cell).length <= MAX_TYPE_WORD_COUNT && parseWineType(cell) !== null;
export const isText: CellTest = cell =>
  /\p{L}{3}/u.test(cell) && !/:\/\/|\.(jpe?g|png)$/i.test(cell) && !isBoolean(cell);

export const hasWineryPrefix: CellTest = cell => WINERY_PREFIXES.has(tokenizeText(cell)[0]);
const isClassification: CellTest = cell =>
  normalizeText(findClassification(cell)) === normalizeText(cell) && isText(cell);

/** A name can end in a size, so the cell must be short. */
export const isSizeText: CellTest = cell =>
  /^(?=.*\p{L}).{1,20}$|^0[.,]75$|^750$/u.test(cell) && parseSizeMl(cell) !== null;
const isStatus = createParseTest(parseExactStatus);

export function hasWineWord(cell: string): boolean {
  const { grapes, regions, types, styleTerms, sweetnessTerms } = findFieldTerms(cell);
  return (
    hasWineryPrefix(cell) ||
    [grapes, regions, types, styleTerms, sweetnessTerms].some(terms => terms.length)
  );
}

/** True for a list of impressions, or lowercase words that no label has. */
export const isProse: CellTest = cell =>
  /[,;\n]/.test(cell) || (/^\p{Ll}/u.test(cell) && !hasWineWord(cell));

export function areMostCells(cells: string[], test: CellTest): boolean {
  return cells.filter(test).length > cells.length / 2;
}

/** Most prices exceed a typical quantity, and none is 1. */
export function areBottleCounts(cells: string[]): boolean {
  const counts = cells.map(cell => parseCount(cell) ?? 0);
  const typicalCounts = counts.filter(count => count <= MAX_TYPICAL_QUANTITY);
  return (
    areMostCells(cells, isCount) &&
    typicalCounts.length >= (counts.includes(1) ? 0.5 : 0.8) * counts.length
  );
}

/** Row and bin numbers ascend, restart in each section, or never repeat. */
function areRowNumbers(cells: string[]): boolean {
  const numbers = cells.map(cell => parseCount(cell) ?? 0);
  const steps = numbers.slice(1).map((number, index) => number - numbers[index]);
  const distinctCount = new Set(numbers).size;
  return (
    steps.filter(step => step === 1).length >= MIN_CONSECUTIVE_SHARE * steps.length ||
    (distinctCount > MAX_ASCENDING_COUNT && steps.every(step => step >= 0)) ||
    (distinctCount > MAX_ROW_COUNT_WITHOUT_REPEAT && distinctCount === numbers.length)
  );
}

/** True for a ledger's changes, such as 6, -1 and -2. */
export function areSignedCounts(cells: string[]): boolean {
  const negativeCells = cells.filter(cell => /^[-−]/.test(cell));
  return (
    cells.every(cell => /^[-−+]?\d\d?$/.test(cell)) &&
    negativeCells.length > 0 &&
    negativeCells.length < cells.length
  );
}

export function areQuantities(cells: string[]): boolean {
  return areBottleCounts(cells) && !areRowNumbers(cells);
}

/** What the cells must be for a header's word stem to count. */
const REQUIRED_SHAPES: Partial<Record<Field, CellTest>> = {
  drinkFrom: isDrinkYear,
  drinkBy: isDrinkYear,
  drinkWindow: cell => !isDate(cell) && parseDrinkWindow(cell) !== null,
  valuation: createParseTest(parsePrice),
  price: createParseTest(parsePrice),
  casePrice: createParseTest(parsePrice),
  purchaseDate: isDate,
  tastingDate: isDate,
  rating: isScore,
  abv: createParseTest(parseAbv),
  size: createParseTest(cell => parseSizeMl(cell)),
  vintage: createParseTest(parseVintage),
  type: createParseTest(parseWineType),
  grapes: isText,
  winery: isText,
  note: isText,
  quantity: cell => cell !== '750' && parseQuantity(cell) !== null,
  remainingQuantity: createParseTest(parseQuantity),
  consumed: cell => !isText(cell) || /\d/.test(cell),
  totalPrice: createParseTest(parsePrice),
};

export function canHoldField(cells: string[], field: Field): boolean {
  const test = REQUIRED_SHAPES[field];
  return !test || areMostCells(cells, test);
}

/** Cells that reveal their field without a header. */
const DISTINCTIVE_SHAPES: [Field, CellTest][] = [
  ['vintage', cell => /^((19|20)\d\d|n\.?v\.?)$/i.test(cell)],
  ['drinkWindow', isYearRange],
  ['date', isWrittenDate],
  ['rating', cell => /^[★⭐]|\/ ?(5|10|20|100)$/u.test(cell) && isScore(cell)],
  ['quantity', cell => /^\d+ ?[^\d.,]/.test(cell) && parseQuantity(cell) !== null],
  ['size', isSizeText],
  ['price', cell => parseCurrency(cell) !== null && parsePrice(cell) !== null],
  ['abv', cell => /^(1\d|[5-9])([.,]\d+)? ?%/.test(cell)],
  ['status', isStatus],
  ['location', isStoragePlace],
  ['country', isCountry],
  ['grapes', createTermTest('grape')],
  ['region', createTermTest('region')],
  ['appellation', createTermTest('region')],
  ['type', isWineType],
  ['classification', isClassification],
];

export function listFieldsByShape(cells: string[]): Field[] {
  // "Sí" and "No" are also country codes, and "t" also abbreviates a color.
  if (areMostCells(cells, isBoolean)) {
    return [];
  }
  return DISTINCTIVE_SHAPES.filter(([, test]) => areMostCells(cells, test)).map(([field]) => field);
}
