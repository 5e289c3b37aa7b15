import { difference } from 'lodash';
import { getMedian } from '../statistics';
import type { TextBox } from '../textBox';
import { areOnSameRow } from './rows';

const NUMBER_PATTERN = /^[$£€¤]?\d[\d.,% ]*€?$/;
const MIN_COLUMN_LENGTH = 3;
const MIN_PRICE_CONFIDENCE = 0.75;
/** A price is at least this fraction as tall as the page's usual price. */
const MIN_PRICE_HEIGHT_RATIO = 0.8;

/**
 * Drops the numbers that were read in ornaments or broken out of small print, as "409" from "40%".
 * They stand in none of the page's columns of numbers, and are doubtful or part of small print.
 */
export function dropStrayNumbers(boxes: TextBox[]): TextBox[] {
  const numbers = boxes.filter(({ text }) => NUMBER_PATTERN.test(text));
  const minHeight = MIN_PRICE_HEIGHT_RATIO * getMedian(numbers.map(({ height }) => height));
  const clearNumbers = numbers.filter(
    ({ confidence, height }) => confidence >= MIN_PRICE_CONFIDENCE && height >= minHeight,
  );
  const columnNumbers = numbers.filter(
    box =>
      clearNumbers.filter(other => other.left < box.right && box.left < other.right).length >=
      MIN_COLUMN_LENGTH,
  );
  // Old-style figures are small too, but they follow no small print and no blend's percentages.
  const followsSmallPrint = (box: TextBox) =>
    boxes.some(
      other =>
        other.left < box.left &&
        (other.text.includes('%') || (other.height < minHeight && /\p{L}{3}/u.test(other.text))) &&
        areOnSameRow(box, other),
    );
  const isStray = (box: TextBox) =>
    columnNumbers.length > 0 && (box.confidence < MIN_PRICE_CONFIDENCE || followsSmallPrint(box));
  const wholeNumbers = numbers.filter(({ text }) => !/[.,]|^(19|20)\d\d$/.test(text));
  return difference(boxes, difference(wholeNumbers, clearNumbers, columnNumbers).filter(isStray));
}
