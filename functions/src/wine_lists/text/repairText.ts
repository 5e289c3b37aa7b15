import { getFraction, getMedian } from '../statistics';
import type { TextBox } from '../textBox';

/** Where a currency sign stands, and how the recognizer, which has no class for `€`, misreads it. */
const SIGN_POSITIONS = [
  {
    pricePattern: /(?<![\p{L}\d.,$'’])\d+(?:[.,]\d+)? ?[€¤]?(?=$| ?[/|])/gu,
    misreadSignPattern: /(?<=\d) ?[68]$/,
  },
  {
    pricePattern: /(?<![\p{L}\d.,$'’])(?:[€£¤] ?)?\d+(?:[.,]\d+)?(?=$| ?[/|])/gu,
    misreadSignPattern: /^[62](?=\d)/,
  },
];
const MIN_SIGNED_FRACTION = 0.6;
const MIN_PRICE_COUNT = 4;
const DIGITS_BY_LETTER: Record<string, string> = { O: '0', o: '0', l: '1', I: '1' };

function repairSpelling(text: string): string {
  return (
    text
      // Leaders, and spaces that the recognizer dropped.
      .replace(/(?: ?[.·_]){2,}|-{3,}/g, ' ')
      .replace(/^[-.·:_ ]+/, '')
      .replace(/(?<=\p{Ll}{3})(?=\p{Lu})/gu, ' ')
      .replace(/(?<=\p{L}[,)]|\p{L}{3}(?=\d))(?=[\p{L}\d])/gu, ' ')
      // A capital I that was read as l at the start of a word.
      .replace(/\bl(?=[lmnrst]\p{Ll}*\b|G[TP]\b)/gu, 'I')
      .trim()
  );
}

function repairNumbers(text: string): string {
  return (
    text
      .replace(
        /(?<=\d[.,]?[Oo]?)[Oo](?=[Oo\d]*(?!\p{L}))|(?<![\p{L}\d])[lI](?=\d)/gu,
        letter => DIGITS_BY_LETTER[letter],
      )
      .replace(/(?<=(?<!\d)\d{1,3})(?: ([.,]) ?|([.,:]) ?)(?=\d[05](?!\d))/g, separator =>
        separator.trim().replace(':', '.'),
      )
      .replace(/(?<![\p{L}\d])S(?=\d+(?:[.,]\d\d)?(?:$| ?\/))(?!0)/gu, '$')
      .replace(/(?<![\p{L}\d])f(?= ?\d)/gu, '£')
      // Either sign can be read as E, so the price is shown without one.
      .replace(
        /(?<![\p{L}\d] ?|\p{L})[EeC](?= ?[1-9][\d.,]*(?:$| ?[/|]))|(?<= )[EeC](?=[1-9][\d.,]*(?:$| ?[/|]))|(?<=\p{L} )[EC](?= [1-9]\d*[.,]\d\d$)/gu,
        '¤',
      )
      .replace(
        /(?<=\d ?)[EeCc](?=$| ?[/|(]| \d|\d\d$)|(?<=\d)[EC](?= )|(?<=[.,]\d\d ?)[EeC](?= )/g,
        '€',
      )
      .replace(/(?<=[1-9]\d*[.,]\d\d) ?[68](?=$| ?\/)/g, '€')
      .replace(/(?<=\d)¤/g, '€')
  );
}

/** On a page whose prices have two decimals, a third decimal is a misread sign: "4,000". */
function repairThirdDecimals(texts: string[]): string[] {
  const countMatches = (pattern: RegExp) => texts.filter(text => pattern.test(text)).length;
  return [',', '\\.'].reduce((repairedTexts, separator) => {
    const misreadPattern = new RegExp(`(?<=[1-9]\\d*${separator}\\d\\d)\\d$`);
    return countMatches(new RegExp(`\\d${separator}\\d\\d ?€?$`)) > countMatches(misreadPattern)
      ? repairedTexts.map(text => text.replace(misreadPattern, '€'))
      : repairedTexts;
  }, texts);
}

/** On a page whose prices have signs, "286" among "21€" and "34€" is "28€". */
function repairSigns(
  texts: string[],
  { pricePattern, misreadSignPattern }: (typeof SIGN_POSITIONS)[number],
): string[] {
  const hasSign = (price: string) => /[€£¤]/.test(price);
  const isYear = (price: string) => /^(19|20)\d\d$/.test(price);
  const getValue = (price: string) => parseFloat(price.replace(/[€£¤ ]/g, '').replace(',', '.'));
  const prices = texts
    .flatMap(text => text.match(pricePattern) ?? [])
    .filter(price => !isYear(price));
  const signedPrices = prices.filter(hasSign);
  const minFraction = signedPrices.length > 0 ? MIN_SIGNED_FRACTION : 1;
  const mayHaveSign = (price: string) =>
    hasSign(price) ||
    (misreadSignPattern.test(price) && (signedPrices.length > 1 || /^6\d\d|\d\d6$/.test(price)));
  if (prices.length < MIN_PRICE_COUNT || getFraction(prices, mayHaveSign) < minFraction) {
    return texts;
  }

  const typicalValue = getMedian(signedPrices.map(getValue)) || 1;
  const getDeviation = (price: string) => Math.abs(Math.log(getValue(price) / typicalValue));
  return texts.map(text =>
    text.replace(pricePattern, price => {
      const repairedPrice = price.replace(misreadSignPattern, '¤').replace(/¤$/, '€');
      const isMisread =
        !hasSign(price) && !isYear(price) && getDeviation(repairedPrice) < getDeviation(price);
      return isMisread ? repairedPrice : price;
    }),
  );
}

/** Corrects the recognizer's usual errors, using the rest of the page as evidence. */
export function repairText(boxes: TextBox[]): TextBox[] {
  const texts = SIGN_POSITIONS.reduce(
    repairSigns,
    repairThirdDecimals(boxes.map(({ text }) => repairNumbers(repairSpelling(text)))),
  );
  return boxes
    .map((box, index) => ({ ...box, text: texts[index] }))
    .filter(({ text }) => /[\p{L}\d&]/u.test(text));
}
