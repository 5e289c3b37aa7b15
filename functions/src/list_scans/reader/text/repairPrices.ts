import { inRange } from 'lodash';
import { getFraction, getMedian } from '../statistics';
import { LOOK_ALIKE_DIGITS, UNREAD_GLYPH, type TextBox } from '../textBox';
import { USUAL_POURS } from './servings';

/** Where a currency sign can stand, and the digits that it is mistaken for there. */
const SIGN_POSITIONS = [
  {
    pricePattern: /(?<![\p{L}\d.,$'’])\d+(?:[.,]\d+)? ?€?(?=$| ?[/|])/gu,
    misreadSignPattern: /(?<=\d)[680]$/,
    sign: '€',
  },
  {
    pricePattern: /(?<![\p{L}\d.,$'’])(?:[€£¤] ?|^6 )?\d+(?:[.,]\d+)?(?=$| ?[/|])/gu,
    misreadSignPattern: /^[625] ?(?=[1-9][\d.,])/,
    sign: UNREAD_GLYPH,
  },
];
const MIN_SIGNED_FRACTION = 0.4;
/** A price with a sign read as a digit is at least this many times the page's usual price. */
const MIN_MISREAD_RATIO = 4;
/** This many prices in one notation make it the page's. */
const MIN_NOTATION_COUNT = 3;
/** In heights of a price. */
const COLUMN_WIDTH = 4;
const MAX_PRICE_COLUMN_COUNT = 3;
const BOTTLE_TO_GLASS_RATIOS = [3, 5.5] as const;
const LITERS_PATTERN = /\d ?[lI](?![\dSO])/i;

function countMatches(boxes: TextBox[], pattern: RegExp): number {
  return boxes.filter(({ text }) => text.search(pattern) >= 0).length;
}

function replaceText(boxes: TextBox[], pattern: RegExp, replacement: string): TextBox[] {
  return boxes.map(box => ({ ...box, text: box.text.replace(pattern, replacement) }));
}

/** Old-style figures descend, so the point between them looks raised: "74-50", "35·95", "7:25". */
function repairRaisedPoints(boxes: TextBox[]): TextBox[] {
  const raisedPattern = /(?<=(?<![\d.,])\d{1,3})[-·:](?=\d[059](?![\d.,]| ?[ap]m))/g;
  const decimalCount = countMatches(boxes, /\d[.,]\d\d(?!\d)/);
  return decimalCount >= Math.max(MIN_NOTATION_COUNT, countMatches(boxes, raisedPattern))
    ? replaceText(boxes, raisedPattern, '.')
    : boxes;
}

/** Where wines have two whole prices, "17.68" is "17 · 68". Real cents end in 0, 5 or 9. */
function repairSeparatorDots(boxes: TextBox[]): TextBox[] {
  const pairCount = countMatches(boxes, /(?<![\d.,])\d\d? ?[ ·:] ?\D?\d{2,3}$/);
  return pairCount >= Math.max(MIN_NOTATION_COUNT, countMatches(boxes, /\d[.,]\d\d$/))
    ? replaceText(boxes, /(?<=(?<![\d.,])\d\d?)\.(?=\d[1-46-8]$|\d{3}$)/, ' · ')
    : boxes;
}

/** Where the "cents" of nearly every price are about four times its units, they are a bottle's price. */
function repairJoinedPairs(boxes: TextBox[]): TextBox[] {
  const pairPattern = /(?<![\d.,])(\d\d?) ?\. ?(\d{2,3})$/;
  const pairs = boxes.flatMap(({ text }) => {
    const match = pairPattern.exec(text);
    return match ? [{ glass: Number(match[1]), bottle: Number(match[2]) }] : [];
  });
  const arePairs =
    pairs.filter(({ bottle }) => !/[059]$/.test(String(bottle))).length >= MIN_NOTATION_COUNT &&
    getFraction(pairs, ({ glass, bottle }) => inRange(bottle / glass, ...BOTTLE_TO_GLASS_RATIOS)) >=
      0.8;
  return arePairs ? replaceText(boxes, pairPattern, '$1 · $2') : boxes;
}

/** On a page whose prices have two decimals, a third decimal is a misread sign: "4,000". */
function repairThirdDecimals(boxes: TextBox[], separator: string): TextBox[] {
  const misreadPattern = new RegExp(`(?<=[1-9]\\d*[${separator}]\\d\\d)\\d$`);
  const decimalPattern = new RegExp(`\\d[${separator}]\\d\\d ?€?$`);
  return countMatches(boxes, decimalPattern) > countMatches(boxes, misreadPattern)
    ? replaceText(boxes, misreadPattern, '€')
    : boxes;
}

/** An unread glyph inside a number is a euro sign only if most prices of the page have one. */
function repairInnerSigns(boxes: TextBox[]): TextBox[] {
  const amountPattern = /(?<![\d.,])(?!20[0-3]\d)(\d+)[€¤]?(\d[05])(?![\d.,]| ?\p{L})/gu;
  const amounts = boxes.flatMap(({ text }) => text.match(amountPattern) ?? []);
  const signedCount = amounts.filter(amount => /\D/.test(amount)).length;
  const hasInnerSigns = signedCount >= Math.max(MIN_NOTATION_COUNT, amounts.length / 2);
  return boxes.map(box => {
    const text = hasInnerSigns ? box.text.replace(amountPattern, '$1€$2') : box.text;
    return { ...box, text: text.replace(/(?<=\d)¤(?=\d)/g, '') };
  });
}

function isYear(number: string): boolean {
  return /^(19|20)\d\d$/.test(number);
}

function hasName({ text }: TextBox): boolean {
  return /\p{L}{3}/u.test(text);
}

/** True if both boxes end a name with a number, or both are numbers in one column or in `columnCount` adjacent ones. */
function arePositionedAlike(first: TextBox, second: TextBox, columnCount = 1): boolean {
  const nameCount = [first, second].filter(hasName).length;
  return (
    nameCount === 2 ||
    (nameCount === 0 &&
      Math.abs(first.right - second.right) < columnCount * COLUMN_WIDTH * first.height)
  );
}

/** Old-style figures resemble letters. In a column of numbers, "ISS / 6so" is "155 / 650". */
function repairLookAlikeDigits(boxes: TextBox[]): TextBox[] {
  const cells = boxes.filter(({ text }) => /^[\dSsIilOo$£€¤.,:/| -]{2,}$/.test(text));
  const numbers = cells.filter(({ text }) => !/\p{L}/u.test(text));
  const isInNumberColumn = ({ right, height }: TextBox) =>
    numbers.filter(number => Math.abs(number.right - right) < 2 * height).length >=
    MIN_NOTATION_COUNT;
  const toDigits = (text: string) =>
    text.replace(/\p{L}/gu, letter => LOOK_ALIKE_DIGITS[letter.toLowerCase()]);
  return boxes.map(box =>
    cells.includes(box) && !LITERS_PATTERN.test(box.text) && isInNumberColumn(box)
      ? { ...box, text: toDigits(box.text) }
      : box,
  );
}

/** Where the other prices have signs, "286" among "21€" and "34€" is "28€". */
function repairSigns(
  boxes: TextBox[],
  { pricePattern, misreadSignPattern, sign }: (typeof SIGN_POSITIONS)[number],
): TextBox[] {
  const hasSign = (price: string) => /[€£¤]/.test(price);
  const getValue = (price: string) => parseFloat(price.replace(/[€£¤ ]/g, '').replace(',', '.'));
  const prices = boxes.flatMap(box =>
    (box.text.match(pricePattern) ?? []).filter(text => !isYear(text)).map(text => ({ box, text })),
  );
  const isMisread = (price: string, box: TextBox) => {
    const peers = prices.filter(peer => arePositionedAlike(peer.box, box)).map(({ text }) => text);
    return (
      getFraction(peers, hasSign) >= MIN_SIGNED_FRACTION &&
      getValue(price) >= MIN_MISREAD_RATIO * getMedian(peers.filter(hasSign).map(getValue))
    );
  };
  return boxes.map(box => ({
    ...box,
    text: box.text.replace(pricePattern, price =>
      !hasSign(price) && !isYear(price) && isMisread(price, box)
        ? price.replace(misreadSignPattern, sign)
        : price,
    ),
  }));
}

/** A vintage, or a pour in a column's title, is a price only after a currency sign. */
function canBePrice(number: string, { text }: TextBox): boolean {
  const hasOtherMeaning = isYear(number) || USUAL_POURS.has(number);
  return /^\d{2,3}[05]$/.test(number) && (!hasOtherMeaning || /^[$£€¤]\d+$/.test(text));
}

/** Where the other prices have two decimals, "1795" among "4.25" and "18.95" is "17.95". */
function repairDecimalPoints(boxes: TextBox[]): TextBox[] {
  const numberPattern = /(?<![\p{L}\d.,'’])\d+(?:[.,]\d\d)?(?=[ €]*$| ?[/|]| [£$€¤]?\d)/gu;
  const numbers = boxes.flatMap(box =>
    (box.text.match(numberPattern) ?? []).map(text => ({ box, text })),
  );
  const lacksPoint = (number: string, box: TextBox) => {
    const peers = numbers
      .filter(peer =>
        arePositionedAlike(peer.box, box, /[.,]/.test(peer.text) ? MAX_PRICE_COLUMN_COUNT : 1),
      )
      .map(({ text }) => text);
    const decimals = peers.filter(text => /[.,]/.test(text)).map(text => parseInt(text, 10));
    return (
      decimals.length >= Math.max(MIN_NOTATION_COUNT, peers.length / 3) &&
      getFraction(peers, text => text.length <= 2) < 0.15 &&
      Number(number) > 2 * Math.max(...decimals) &&
      Number(number) / 100 >= Math.min(...decimals) / 2
    );
  };
  return boxes.map(box => ({
    ...box,
    text: box.text.replace(numberPattern, number =>
      canBePrice(number, box) && lacksPoint(number, box)
        ? `${number.slice(0, -2)}.${number.slice(-2)}`
        : number,
    ),
  }));
}

/** Corrects misread prices by the notation and the range of the page's other prices. */
export function repairPrices(boxes: TextBox[]): TextBox[] {
  const repairs = [
    repairLookAlikeDigits,
    repairRaisedPoints,
    repairSeparatorDots,
    repairJoinedPairs,
    repairInnerSigns,
    repairDecimalPoints,
  ];
  const repairedBoxes = repairs.reduce((result, repair) => repair(result), boxes);
  return SIGN_POSITIONS.reduce(repairSigns, [',', '.'].reduce(repairThirdDecimals, repairedBoxes));
}
