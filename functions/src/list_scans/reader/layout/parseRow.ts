import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { compact, maxBy, partition } from 'lodash';
import { expandYear, type Vintage } from '@corklight/core/vintage';
import { hasWord } from '../text/describeText';
import { isNameWord } from '../text/rowTokens';
import type { Serving } from '../text/servings';
import { SENTENCE_WORDS } from '../text/vocabulary';
import { UNREAD_GLYPH, type TextBox } from '../textBox';
import { hasDecimals, isBinNumber, isShortYear, type NumberConventions } from './numberConventions';
import { getTrailingTokens, tokenizeBoxes, type PositionedToken } from './positionedTokens';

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
  /** A tasting note that follows `text` on the row. */
  note: string;
  prices: PrintedPrice[];
  /** The sizes and words such as "glass" that follow the text. */
  servingLabels: ServingLabel[];
  hasBinNumber: boolean;
}

/** A number after one of these words is a strength or part of a name, not a price. */
const NUMBER_LABEL_PATTERN =
  /^(bin|no?|nr|lot|cuvee|block|cask|edition|alc\w*|alk\w*|abv|grad\w*|s.ure|rz|\w*zucker|ph)$/i;
/** Codes for diets and sweetness: "(VG)", "(org, v)", "(2)". */
const TAG_PATTERN = /[([](?:(?:v[eg]?|org|bio|bd|gf|\w)\b[,/ ]*)+[)\]]/gi;
const PHONE_NUMBER_PATTERN = /\d{3}[-.]\d{4}|(?<![\d.,'’])0\d+ \d+ \d/;
/** In heights: a space and an unread apostrophe in a monospaced font. */
const MAX_WORD_GAP = 2.5;

/** True for a whole number that is too small for a bottle, or that precedes a lower price. */
function isStrayNumber(token: PositionedToken, tokens: PositionedToken[]): boolean {
  const next = tokens.at(tokens.indexOf(token) + 1);
  const isBeforePrice = next?.kind === 'amount' && hasDecimals(next);
  const isMisplaced = isBeforePrice
    ? token.value > next.value || token.value < 4
    : token.value < 10;
  const isLabeled = tokens[tokens.indexOf(token) - 1]?.kind === 'serving';
  return !hasDecimals(token) && !isLabeled && isMisplaced;
}

function findPrices(tokens: PositionedToken[], conventions: NumberConventions): PositionedToken[] {
  const firstNameIndex = tokens.findIndex(isNameWord);
  const trailingTokens = getTrailingTokens(tokens);
  const amounts = tokens.filter(
    (token, index) =>
      token.kind === 'amount' &&
      token.value > 1 &&
      !(conventions.hasDecimalPrices && isStrayNumber(token, tokens)) &&
      (index > firstNameIndex || conventions.leadingNumberRole === 'price'),
  );
  const distinctAmounts = amounts.filter(
    token => token.isInOwnCell || token === tokens[0] || /[^\d.,]|[.,]\d\d$/.test(token.text),
  );

  const isBarePrice = (token: PositionedToken) => {
    const { box, index, text } = token;
    const previousText = tokens[tokens.indexOf(token) - 1]?.text ?? '';
    const isInPhrase =
      NUMBER_LABEL_PATTERN.test(previousText) ||
      hasWord([previousText], FUNCTION_WORDS, SENTENCE_WORDS);
    if (!trailingTokens.includes(token) || isInPhrase || PHONE_NUMBER_PATTERN.test(box.text)) {
      return false;
    }
    // A long name can run into its price.
    const endsInPriceColumn = conventions.priceColumnRights.some(
      right => Math.abs(right - box.right) < box.height,
    );
    if (distinctAmounts.length > 0) {
      // The first of "9 / 32.50".
      const isBeforeSeparator = /^ ?[/|]/.test(box.text.slice(index + text.length));
      return isBeforeSeparator || endsInPriceColumn || token.x > distinctAmounts[0].x;
    }
    // A price that follows the vintage on its line can lose its sign.
    const followsVintage =
      conventions.priceColumnRights.length === 0 &&
      tokens[tokens.indexOf(token) - 1]?.kind === 'year';
    return !conventions.hasDistinctPrices || endsInPriceColumn || followsVintage;
  };
  const prices = amounts.filter(token => distinctAmounts.includes(token) || isBarePrice(token));
  const lastYear = trailingTokens.findLast(token => token.kind === 'year' && token.isInOwnCell);
  const hasOtherYear = tokens.some(token => token.kind === 'year' && token !== lastYear);
  return prices.length === 0 && lastYear && (conventions.hasLargePrices || hasOtherYear)
    ? [lastYear]
    : prices;
}

/** True if `token` is in the name's cell, or much nearer to it than to the row's last cell. */
function adjoinsName(token: PositionedToken, tokens: PositionedToken[]): boolean {
  const nameRight = tokens.findLast(isNameWord)?.box.right ?? -Infinity;
  const { left, right, height } = token.box;
  const maxGap = MAX_WORD_GAP * height;
  return (
    !token.isInOwnCell ||
    (left - nameRight < maxGap && tokens[tokens.length - 1].box.left - right > maxGap)
  );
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
          conventions.hasShortYears &&
          conventions.hasDistinctPrices &&
          secondTrailingToken !== undefined &&
          adjoinsName(token, tokens))),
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
    .replace(TAG_PATTERN, ' ')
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
  const year = maxBy(
    tokens.filter(token => token.kind === 'year' && !prices.includes(token)),
    ({ text }) => Number(/\d{4}/.test(text)),
  );
  const nonVintageMark = tokens.find(({ kind }) => kind === 'nonVintage');
  const binNumbers = tokens
    .slice(0, 1)
    .filter(token => ![year, shortYear, ...prices].includes(token))
    .filter(token => {
      // Two of the three signs suffice, because "W10" can be read as "wo".
      const signs = [
        isBinNumber(token),
        token.isInOwnCell && tokens.some(isNameWord),
        conventions.leadingNumberRole === 'bin',
      ];
      return token.kind !== 'serving' && signs.filter(Boolean).length >= 2;
    });

  const trailingTokens = getTrailingTokens(tokens);
  const labels = trailingTokens.filter(
    token => token.kind !== 'amount' && (token.isInOwnCell || prices.length > 0),
  );
  const removedTokens = [...binNumbers, ...prices, ...labels, year, shortYear, nonVintageMark];
  const vintage = year?.value ?? (shortYear ? expandYear(shortYear.value) : null);
  const words = tokens.filter(({ kind }) => kind === 'word').map(({ text }) => text);
  // A letter-spaced heading can be read in pieces: "RE D".
  const hasName =
    tokens.some(isNameWord) || (words.length === tokens.length && words.join('').length > 2);
  const [noteBoxes, nameBoxes] = partition(row, 'isNote');
  return {
    rawText: nameBoxes.map(({ text }) => text.replaceAll(UNREAD_GLYPH, '')).join(' '),
    text: hasName ? joinWithout(nameBoxes, compact(removedTokens)) : '',
    note: joinWithout(noteBoxes, [...prices, ...labels]),
    prices: prices.map(({ value, text, x }) => ({
      value,
      text: text.replace(UNREAD_GLYPH, '').trim(),
      x,
    })),
    servingLabels: labels.flatMap(({ serving, x }) => (serving ? [{ serving, x }] : [])),
    hasBinNumber: binNumbers.length > 0,
    vintage,
    isNonVintage: vintage === null && nonVintageMark !== undefined,
  };
}
