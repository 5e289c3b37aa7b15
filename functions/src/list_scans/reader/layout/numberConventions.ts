import { expandYear } from '@corklight/core/vintage';
import { uniqBy } from 'lodash';
import { normalizeText } from '@corklight/core/text';
import { getFraction, getMedian } from '../statistics';
import { isFormattedAmount, isNameWord, type RowToken } from '../text/rowTokens';
import { VINTAGE_WORDS } from '../text/vocabulary';
import type { TextBox } from '../textBox';
import { getTrailingTokens, tokenizeBoxes, type PositionedToken } from './positionedTokens';

/** How a page prints its numbers, which decides what a bare number on one row is. */
export interface NumberConventions {
  /** Prices have a currency, decimals or a column, so a bare number after a name is not one. */
  hasDistinctPrices: boolean;
  /** Prices have decimals, so a whole number beside one is a misread leader, size or mark. */
  hasDecimalPrices: boolean;
  /** Prices are large enough to look like years. */
  hasLargePrices: boolean;
  hasShortYears: boolean;
  leadingNumberRole: 'bin' | 'price' | 'year' | null;
  /** The right edge of each price that has a cell of its own. */
  priceColumnRights: number[];
  /** The titles of columns that hold two-digit vintages. */
  vintageColumnTitles: TextBox[];
}

export function isBinNumber({ kind, text }: RowToken): boolean {
  return kind !== 'year' && /^\p{L}{0,2}\d{1,5}\p{L}?$/u.test(text);
}

export function hasDecimals({ text }: RowToken): boolean {
  return /[.,]\d/.test(text);
}

export function isShortYear({ kind, text, value }: RowToken): boolean {
  return kind === 'amount' && /^\d\d$/.test(text) && expandYear(value) >= 1980;
}

function findLeadingNumberRole(namedRows: PositionedToken[][], pricedRowCount: number) {
  const numbers = namedRows
    .map(([first]) => first)
    .filter(token => token.kind === 'amount' || isBinNumber(token));
  if (uniqBy(numbers, 'text').length < Math.max(2, pricedRowCount / 2)) {
    return null;
  }
  const isAscending =
    getFraction(
      numbers.slice(1),
      token => token.value > numbers[numbers.indexOf(token) - 1].value,
    ) > 0.75;
  if (!isAscending && getFraction(numbers, isShortYear) > 0.9) {
    return 'year';
  }
  const looksLikePrices = !isAscending || getFraction(numbers, isFormattedAmount) > 0.5;
  return looksLikePrices && pricedRowCount < numbers.length / 3 ? 'price' : 'bin';
}

export function findNumberConventions(rows: TextBox[][]): NumberConventions {
  const tokenRows = rows.map(tokenizeBoxes);
  const namedRows = tokenRows.filter(tokens => tokens.some(isNameWord));
  const lastAmounts = tokenRows.flatMap(
    tokens => getTrailingTokens(tokens).findLast(({ kind }) => kind === 'amount') ?? [],
  );
  const years = tokenRows.flat().filter(({ kind }) => kind === 'year');
  return {
    hasDistinctPrices:
      getFraction(lastAmounts, token => token.isInOwnCell || /[^\d.,]|[.,]\d\d/.test(token.text)) >
      0.8,
    hasDecimalPrices: lastAmounts.length >= 3 && getFraction(lastAmounts, hasDecimals) > 0.85,
    hasLargePrices:
      lastAmounts.length >= 3 && getMedian(lastAmounts.map(({ value }) => value)) > 700,
    hasShortYears: years.filter(({ text }) => text.length === 3).length >= 2,
    leadingNumberRole: findLeadingNumberRole(namedRows, lastAmounts.length),
    priceColumnRights: namedRows
      .flatMap(getTrailingTokens)
      .filter(({ kind, isInOwnCell }) => kind === 'amount' && isInOwnCell)
      .map(({ box }) => box.right),
    vintageColumnTitles: years.some(({ text }) => text.length === 4)
      ? []
      : rows.flat().filter(({ text }) => VINTAGE_WORDS.has(normalizeText(text))),
  };
}
