import { getFraction, getMedian } from '../statistics';
import { UNREAD_GLYPH, type TextBox } from '../textBox';

/** The recognizer's usual errors, in the order in which they are corrected. */
const CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  // The remains of leaders and table rules.
  [/(?: ?[.·_]){2,} ?|-{3,}/g, ' '],
  [/^[-.·:_|[\] ]+|[|[\] ]+$/g, ''],
  // Letter-spaced words: "R E D".
  [/(?<=(?:^| )\p{Lu}) (?=\p{Lu}(?: |$))/gu, ''],
  // An accented o: "Edici6n".
  [/(?<=\p{L})6(?=\p{Ll})/gu, 'ó'],
  // A sharp s: "WeiBwein", "Weifburgunder".
  [/(?<=[Ww]ei)(?:B|[fjl][Ss3]|f(?=[bwh]|e[rs]?\b))|(?<=Gro|[Ss][uü])B/g, 'ß'],
  // Dropped spaces: "PinotNoir", "Rioja,Spain", "Chablis2019", "125ml4.50".
  [/(?<=\p{Ll}{3})(?=\p{Lu})|(?<=\p{L}[,)])(?=[\p{L}\d])|(?<=\p{L}{3})(?=\d)/gu, ' '],
  [/(?<=\d ?[cm]l)(?=\d)|(?<=\p{L}{2})(?=\d+(?:\/|[.,]\d\d))/gu, ' '],
  // Look-alikes: "ltaly", "lGT", "D0C", "vvhite", "ler Cru", "CEil", "<Cuvee>".
  [/(?<![\p{L}\d])l(?=[bclmnrst]|G[TP])/gu, 'I'],
  [/(?<=\b\p{Lu})0(?=\p{Lu})/gu, 'O'],
  [/\bvv(?=\p{Ll})/giu, 'W'],
  [/\b[lI]er(?= cru)/gi, '1er'],
  [/(?<=\|.* )[Il](?= )|(?<= )[Il](?= .*\|)/g, '|'],
  [/\bCE(?=\p{Ll}{2})/gu, 'Œ'],
  [/[<>]+|["“”]{2,}/g, '"'],
  [/`/g, "'"],
  [/(?<=[$£]\d+)[ilI](?!\p{L})/gu, '1'],
  // A letter-spaced number: "6 0".
  [/(?<=(?:^| )\d\d?) (?=0$)/g, ''],
  // Decimal separators: "4, 50", "4:50", "4'50", "0751" for 0,75 l.
  [/(?<=(?<!\d)\d{1,3}) ?([.,]) ?(?=\d[05](?!\d))/g, '$1'],
  [/(?<=\d):(?=\d0$)/g, '.'],
  [/(?<=(?<!\d)\d{1,3})['’´`](?=\d[05](?!\d\b)|\d[05][68]$)/g, ','],
  [/(?<=^| )0(?=3?75[1l]\b|[1257]l\b)/g, '0,'],
  // A sign before an amount. E can be € or £, so it is left unread.
  [/(?<=^|[ /])(R?)S ?(?=[1-9][\d.,]*(?:$| ?[/|]| [a-z]))/g, '$1$$'],
  [/(?<=^|[ /])f ?(?=\d)/g, '£'],
  [
    /(?<=^|[/|] ?|\D )[Ee] ?(?=[1-9][\d.,]*(?:$| ?[/|]| [Ee]))|(?<=\d )[Ee](?=[1-9])/g,
    UNREAD_GLYPH,
  ],
  [/(?<=^| )E(?=[1-9]\d*(?:[.,]\d\d| ?\p{L}{3}))/gu, UNREAD_GLYPH],
  [/(?<=^| )[CFLt(](?=\d+[.,]\d\d(?: |$))|^C (?=\d+[.,]\d\d$)/g, UNREAD_GLYPH],
  // A euro sign after an amount: "28E", "12E50", "4,50 6".
  [/(?<=\d ?)[EeCcf](?=$| ?[/|(]| \d|\d\d$)|(?<=\d)[EC](?= )|(?<=\d)(?<!\d{4})¤(?!\d)/g, '€'],
  [/(?<=[1-9]\d*[.,]\d\d ?)(?:[EeC](?= )|[68](?=$| ?\/))/g, '€'],
];

/** Where a currency sign can stand, and the digits that it is mistaken for there. */
const SIGN_POSITIONS = [
  {
    pricePattern: /(?<![\p{L}\d.,$'’])\d+(?:[.,]\d+)? ?€?(?=$| ?[/|])/gu,
    misreadSignPattern: /(?<=\d)[680]$/,
    sign: '€',
  },
  {
    pricePattern: /(?<![\p{L}\d.,$'’])(?:[€£¤] ?|^6 )?\d+(?:[.,]\d+)?(?=$| ?[/|])/gu,
    misreadSignPattern: /^[625] ?(?=[1-9])/,
    sign: UNREAD_GLYPH,
  },
];
const MIN_SIGNED_FRACTION = 0.4;
/** A price with a sign read as a digit is at least this many times the page's usual price. */
const MIN_MISREAD_RATIO = 4;

/** Letters such as C, O and V differ from their lowercase only in size: "DoCG", "CLICQUOt". */
function restoreCapitals(word: string): string {
  return word.replace(/\P{Lu}/gu, '').length > word.length / 2 ? word.toUpperCase() : word;
}

function correctText(text: string): string {
  return CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(/\p{L}{3,}/gu, restoreCapitals);
}

/** On a page whose prices have two decimals, a third decimal is a misread sign: "4,000". */
function repairThirdDecimals(boxes: TextBox[], separator: string): TextBox[] {
  const countMatches = (pattern: RegExp) => boxes.filter(({ text }) => pattern.test(text)).length;
  const misreadPattern = new RegExp(`(?<=[1-9]\\d*[${separator}]\\d\\d)\\d$`);
  return countMatches(new RegExp(`\\d[${separator}]\\d\\d ?€?$`)) > countMatches(misreadPattern)
    ? boxes.map(box => ({ ...box, text: box.text.replace(misreadPattern, '€') }))
    : boxes;
}

/** An unread glyph inside a number is a euro sign only if most prices of the page have one. */
function repairInnerSigns(boxes: TextBox[]): TextBox[] {
  const amountPattern = /(?<![\d.,])(?!20[0-3]\d)(\d+)[€¤]?(\d[05])(?![\d.,]| ?\p{L})/gu;
  const amounts = boxes.flatMap(({ text }) => text.match(amountPattern) ?? []);
  const signedCount = amounts.filter(amount => /\D/.test(amount)).length;
  const hasInnerSigns = signedCount >= Math.max(3, amounts.length / 2);
  return boxes.map(box => {
    const text = hasInnerSigns ? box.text.replace(amountPattern, '$1€$2') : box.text;
    return { ...box, text: text.replace(/(?<=\d)¤(?=\d)/g, '') };
  });
}

/** True if both boxes end a name with a number, or both are numbers in one column. */
function arePositionedAlike(first: TextBox, second: TextBox): boolean {
  const nameCount = [first, second].filter(({ text }) => /\p{L}{3}/u.test(text)).length;
  return (
    nameCount === 2 || (nameCount === 0 && Math.abs(first.right - second.right) < 4 * first.height)
  );
}

/** Where the other prices have signs, "286" among "21€" and "34€" is "28€". */
function repairSigns(
  boxes: TextBox[],
  { pricePattern, misreadSignPattern, sign }: (typeof SIGN_POSITIONS)[number],
): TextBox[] {
  const hasSign = (price: string) => /[€£¤]/.test(price);
  const isYear = (price: string) => /^(19|20)\d\d$/.test(price);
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

/** Where the other prices have two decimals, "1795" among "4.25" and "18.95" is "17.95". */
function repairDecimalPoints(boxes: TextBox[]): TextBox[] {
  const numberPattern = /(?<![\p{L}\d.,'’])\d+(?:[.,]\d\d)?(?=[ €]*$| ?[/|]| [£$€¤]?\d)/gu;
  const numbers = boxes.flatMap(box =>
    (box.text.match(numberPattern) ?? []).map(text => ({ box, text })),
  );
  const lacksPoint = (number: string, box: TextBox) => {
    const peers = numbers.filter(peer => arePositionedAlike(peer.box, box)).map(({ text }) => text);
    const decimals = peers.filter(text => /[.,]/.test(text)).map(text => parseInt(text, 10));
    return (
      decimals.length >= Math.max(3, peers.length / 3) &&
      getFraction(peers, text => text.length <= 2) < 0.1 &&
      Number(number) > 2 * Math.max(...decimals) &&
      Number(number) / 100 >= Math.min(...decimals) / 2
    );
  };
  return boxes.map(box => ({
    ...box,
    text: box.text.replace(numberPattern, number =>
      /^(?!19|20)\d{2,3}[05]$/.test(number) && lacksPoint(number, box)
        ? `${number.slice(0, -2)}.${number.slice(-2)}`
        : number,
    ),
  }));
}

/** Corrects the recognizer's usual errors. It has no class for `€`, so most concern prices. */
export function repairText(boxes: TextBox[]): TextBox[] {
  const correctedBoxes = boxes
    .map(box => ({ ...box, text: correctText(box.text) }))
    .filter(({ text }) => /[\p{L}\d&]/u.test(text));
  return SIGN_POSITIONS.reduce(
    repairSigns,
    [',', '.'].reduce(repairThirdDecimals, repairDecimalPoints(repairInnerSigns(correctedBoxes))),
  );
}
