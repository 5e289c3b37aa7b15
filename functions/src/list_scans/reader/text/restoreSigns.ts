import { map } from 'lodash';
import { getFraction, getMedian } from '../statistics';
import { UNREAD_GLYPH, type GlyphIndents, type TextBox } from '../textBox';

const MIN_SIGN_COUNT = 3;
/** In heights of the capitals. Between the two bottom limits, the sign stays unread. */
const INDENT_LIMITS = { minTop: 0.12, maxPoundBottom: 0.06, minEuroBottom: 0.12 };
const UNREAD_SIGN_PATTERN = /^¤(?= ?\d)(?!(?:19|20)\d\d)/;
const RAND_AMOUNT_PATTERN = /\bR ?(\d{2,4})\b/g;

/** Both signs curve away from the top left corner. Only "£" has a foot in the bottom left one. */
function classifySign({ top, bottom }: GlyphIndents): string {
  const { minTop, maxPoundBottom, minEuroBottom } = INDENT_LIMITS;
  if (top >= minTop && bottom <= maxPoundBottom) {
    return '£';
  }
  return top >= minTop && bottom >= minEuroBottom ? '€' : UNREAD_GLYPH;
}

/** The recognizer skips "£" and "€". Tells them apart by the median shape of the page's signs. */
export function restoreLeadingSigns(boxes: TextBox[]): TextBox[] {
  const priceBoxes = boxes.filter(
    ({ text }) => UNREAD_SIGN_PATTERN.test(text) && !/\p{L}{3}/u.test(text),
  );
  const indents = priceBoxes.flatMap(box => box.firstGlyphIndents ?? []);
  if (indents.length < MIN_SIGN_COUNT) {
    return boxes;
  }
  const sign = classifySign({
    top: getMedian(map(indents, 'top')),
    bottom: getMedian(map(indents, 'bottom')),
  });
  return boxes.map(box =>
    priceBoxes.includes(box) ? { ...box, text: box.text.replace(UNREAD_GLYPH, sign) } : box,
  );
}

/** Marks the "R" of "R195" as the sign of the rand, unless the numbers are consecutive, as bins are. */
export function markRandSigns(boxes: TextBox[]): TextBox[] {
  const values = boxes.flatMap(({ text }) =>
    [...text.matchAll(RAND_AMOUNT_PATTERN)].map(([, digits]) => Number(digits)),
  );
  const hasNeighbor = (value: number) => values.some(other => Math.abs(other - value) === 1);
  if (values.length < MIN_SIGN_COUNT || getFraction(values, hasNeighbor) > 1 / 3) {
    return boxes;
  }
  return boxes.map(box => ({
    ...box,
    text: box.text.replace(RAND_AMOUNT_PATTERN, `R${UNREAD_GLYPH}$1`),
  }));
}
