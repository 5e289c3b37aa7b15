import type { Vintage } from '@corklight/core/vintage';
import { normalizeText } from '@corklight/core/text';
import { getFraction, getMedian } from '../statistics';
import {
  expandYear,
  isFormattedAmount,
  isNameWord,
  tokenizeRow,
  type RowToken,
  type Serving,
} from '../text/rowTokens';
import { VINTAGE_WORDS } from '../text/vocabulary';
import { UNREAD_GLYPH, type TextBox } from '../textBox';

export interface ServingLabel {
  serving: Serving;
  x: number;
}

export interface PrintedPrice {
  value: number;
  text: string;
  x: number;
}

export interface ParsedRow extends Vintage {
  rawText: string;
  /** The row without its bin number, vintage and prices. */
  text: string;
  prices: PrintedPrice[];
  /** The sizes and words such as "glass" that follow the text. */
  servingLabels: ServingLabel[];
  hasBinNumber: boolean;
}

/** How a page prints its numbers, which decides what a bare number on one row is. */
export interface NumberConventions {
  /** Prices have a currency, decimals or a column, so a bare number after a name is not one. */
  hasDistinctPrices: boolean;
  /** Prices are large enough to look like years. */
  hasLargePrices: boolean;
  hasShortYears: boolean;
  leadingNumberRole: 'bin' | 'price' | 'year' | null;
  /** The right edge of each price that has a cell of its own. */
  priceColumnRights: number[];
  vintageColumnTitles: TextBox[];
}

interface PositionedToken extends RowToken {
  box: TextBox;
  x: number;
  /** Its box has no name, as in a price column. */
  isInOwnCell: boolean;
}

const BIN_PATTERN = /^\p{Lu}{0,2}\d{1,5}\p{L}?$/u;
/** A number after one of these words is part of the wine's name. */
const NUMBERED_NAME_PATTERN = /^(bin|no?|nr|lot|cuvee|block|cask|edition)$/i;

function tokenizeBoxes(row: TextBox[]): PositionedToken[] {
  return row.flatMap(box => {
    const tokens = tokenizeRow(box.text);
    const isInOwnCell = !tokens.some(isNameWord);
    return tokens.map(token => {
      const fraction = (token.index + token.text.length / 2) / box.text.length;
      return { ...token, box, isInOwnCell, x: box.left + fraction * (box.right - box.left) };
    });
  });
}

/** Returns the tokens after the name. Short tags such as "V" or "DO" can stand among them. */
function getTrailingTokens(tokens: PositionedToken[]): PositionedToken[] {
  const trailingTokens = tokens.slice(tokens.findLastIndex(isNameWord) + 1);
  const startIndex = trailingTokens.findIndex(({ kind }) => kind !== 'word');
  return startIndex < 0 ? [] : trailingTokens.slice(startIndex);
}

function isShortYear({ kind, text, value }: RowToken): boolean {
  return kind === 'amount' && /^\d\d$/.test(text) && expandYear(value) >= 1980;
}

function findLeadingNumberRole(namedRows: PositionedToken[][], pricedRowCount: number) {
  const numbers = namedRows
    .map(([first]) => first)
    .filter(
      token => token.kind === 'amount' || (token.kind === 'word' && BIN_PATTERN.test(token.text)),
    );
  if (numbers.length < Math.max(2, pricedRowCount / 2)) {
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
  const lastAmounts = tokenRows.flatMap(
    tokens => getTrailingTokens(tokens).findLast(({ kind }) => kind === 'amount') ?? [],
  );
  const shortYears = tokenRows
    .flat()
    .filter(({ kind, text }) => kind === 'year' && text.length === 3);
  return {
    hasDistinctPrices:
      getFraction(lastAmounts, token => token.isInOwnCell || isFormattedAmount(token)) > 0.8,
    hasLargePrices: getMedian(lastAmounts.map(({ value }) => value)) > 700,
    hasShortYears: shortYears.length >= 2,
    leadingNumberRole: findLeadingNumberRole(
      tokenRows.filter(tokens => tokens.some(isNameWord)),
      lastAmounts.length,
    ),
    priceColumnRights: lastAmounts.filter(token => token.isInOwnCell).map(({ box }) => box.right),
    vintageColumnTitles: rows.flat().filter(({ text }) => VINTAGE_WORDS.has(normalizeText(text))),
  };
}

function findPrices(tokens: PositionedToken[], conventions: NumberConventions): PositionedToken[] {
  const firstNameIndex = tokens.findIndex(isNameWord);
  const trailingTokens = getTrailingTokens(tokens);
  const amounts = tokens.filter(
    (token, index) =>
      token.kind === 'amount' &&
      token.value >= 1 &&
      (index > firstNameIndex || conventions.leadingNumberRole === 'price'),
  );
  const distinctAmounts = amounts.filter(
    token =>
      token.isInOwnCell ||
      token === tokens[0] ||
      /[^\d.,]|[.,]\d\d$/.test(token.text) ||
      (isFormattedAmount(token) && trailingTokens.includes(token)),
  );

  const isBarePrice = (token: PositionedToken) => {
    const { box, index, text } = token;
    const previousText = tokens[tokens.indexOf(token) - 1]?.text ?? '';
    if (!trailingTokens.includes(token) || NUMBERED_NAME_PATTERN.test(previousText)) {
      return false;
    }
    if (distinctAmounts.length > 0) {
      // The first of "9 / 32.50".
      return /^ ?[/|]/.test(box.text.slice(index + text.length)) || token.x > distinctAmounts[0].x;
    }
    // A long name can run into its price.
    const endsInPriceColumn = conventions.priceColumnRights.some(
      right => Math.abs(right - box.right) < box.height,
    );
    return !conventions.hasDistinctPrices || endsInPriceColumn;
  };
  const prices = amounts.filter(token => distinctAmounts.includes(token) || isBarePrice(token));
  const lastYear = trailingTokens.findLast(token => token.kind === 'year' && token.isInOwnCell);
  const hasOtherYear = tokens.some(token => token.kind === 'year' && token !== lastYear);
  return prices.length === 0 && lastYear && (conventions.hasLargePrices || hasOtherYear)
    ? [lastYear]
    : prices;
}

function findVintageToken(tokens: PositionedToken[], conventions: NumberConventions) {
  const isUnderVintageTitle = ({ x }: PositionedToken) =>
    conventions.vintageColumnTitles.some(title => title.left < x && x < title.right);
  const [firstTrailingToken, secondTrailingToken] = getTrailingTokens(tokens);
  return tokens.find(
    token =>
      isShortYear(token) &&
      ((token === tokens[0] &&
        conventions.leadingNumberRole === 'year' &&
        tokens.some(isNameWord)) ||
        (token.isInOwnCell && isUnderVintageTitle(token)) ||
        // The recognizer often drops the apostrophe of a short year.
        (token === firstTrailingToken &&
          !token.isInOwnCell &&
          conventions.hasShortYears &&
          conventions.hasDistinctPrices &&
          secondTrailingToken !== undefined)),
  );
}

function joinWithout(row: TextBox[], removedTokens: PositionedToken[]): string {
  const texts = row.map(box =>
    removedTokens
      .filter(token => token.box === box)
      .reduce(
        (text, token) =>
          text.slice(0, token.index) +
          ' '.repeat(token.text.length) +
          text.slice(token.index + token.text.length),
        box.text,
      ),
  );
  return texts
    .join(' ')
    .replace(/\([\s/|,]*\)|[€£$¤]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ?([,|·–—/-])(?: ?[,|·–—/-])+/g, (match, separator) =>
      separator === ',' ? ',' : ` ${separator}`,
    )
    .replace(/ ,/g, ',')
    .replace(/^[\s.,:;|·*#)–—/-]+|[\s.,:;|·*(–—/\\-]+$/g, '');
}

/** Separates a row's name from its bin number, vintage, servings and prices. */
export function parseRow(row: TextBox[], conventions: NumberConventions): ParsedRow {
  const tokens = tokenizeBoxes(row);
  const shortYear = findVintageToken(tokens, conventions);
  const prices = findPrices(
    tokens.filter(token => token !== shortYear),
    conventions,
  );
  const year = tokens.find(token => token.kind === 'year' && !prices.includes(token));
  const nonVintageMark = tokens.find(({ kind }) => kind === 'nonVintage');
  const binNumbers = tokens
    .slice(0, 1)
    .filter(token => ![year, shortYear, ...prices].includes(token) && BIN_PATTERN.test(token.text))
    .filter(token => token.isInOwnCell || conventions.leadingNumberRole === 'bin');

  const trailingTokens = getTrailingTokens(tokens);
  const labels = trailingTokens.filter(
    token => token.kind !== 'amount' && (token.isInOwnCell || prices.length > 0),
  );
  const removedTokens = [...binNumbers, ...prices, ...labels, year, shortYear, nonVintageMark];
  const vintage = year?.value ?? (shortYear ? expandYear(shortYear.value) : null);
  return {
    rawText: row.map(({ text }) => text.replaceAll(UNREAD_GLYPH, '')).join(' '),
    text: tokens.some(isNameWord)
      ? joinWithout(
          row,
          removedTokens.filter(token => token !== undefined),
        )
      : '',
    prices: prices.map(({ value, text, x }) => ({
      value,
      text: text.replace(UNREAD_GLYPH, '').trim(),
      x,
    })),
    servingLabels: labels.flatMap(({ serving, x }, index) =>
      // "Half bottle" and "glass 175ml" are one label each.
      serving && !isContinuedLabel(labels[index - 1], labels[index]) ? [{ serving, x }] : [],
    ),
    hasBinNumber: binNumbers.length > 0,
    vintage,
    isNonVintage: vintage === null && nonVintageMark !== undefined,
  };
}

function isContinuedLabel(previous: PositionedToken | undefined, token: PositionedToken): boolean {
  return (
    previous?.box === token.box &&
    token.index - previous.index - previous.text.length <= 2 &&
    (previous.serving === 'other'
      ? !/\d/.test(token.text)
      : previous.serving === token.serving && /\d/.test(previous.text) !== /\d/.test(token.text))
  );
}
