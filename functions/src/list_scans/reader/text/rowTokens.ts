import { normalizeText } from '@corklight/core/text';
import { expandYear } from '@corklight/core/vintage';
import {
  createServing,
  joinServings,
  parseServingWord,
  parseVolume,
  type Serving,
} from './servings';

export interface RowToken {
  /** `filler` is a strength, the "per" of "per glass" or the mark of an empty price cell. */
  kind: 'word' | 'amount' | 'year' | 'nonVintage' | 'serving' | 'filler';
  text: string;
  /** The offset of `text` in the tokenized string. */
  index: number;
  /** Set for an amount or a year. */
  value: number;
  serving: Serving | null;
}

const CURRENCY = String.raw`(?:R?[$¤]|[€£¥]|(?<!\p{L})(?:CHF|EUR|euros?|USD|GBP|S?Fr|kr|[DNS][EKO]K|zl|PLN|Kc|CZK|Ft(?!\. ?\p{L})|HUF|AED|THB|Rs)(?!\p{L})\.?)`;
/** "1 250" is one amount, but "25 100" is a glass and a bottle. */
const SPACED_THOUSANDS = String.raw`(?:[1-9] \d|1\d [2-9]|\d\d 0)\d\d(?!\d| ?m)`;
const NUMBER = String.raw`(?:\d{1,3}(?:[.,'’]\d{3})+(?:[.,]\d\d)?(?!\d)|(?:${SPACED_THOUSANDS}|\d+)(?:[.,]\d{1,2}(?!\d))?)(?:[.,:][-–—]+)?`;
/** "12€50" and "12 €", but not the sign of the next amount, as in "2019 € 38". */
const TRAILING_CURRENCY = String.raw`(?<!\d{4})€\d\d\b|(?<!\d{4}) ?${CURRENCY}(?! ?${NUMBER}(?![\d.,]| ?${CURRENCY}))| ?${CURRENCY}(?! ?\d)`;
/** The recognizer confuses l, I and 1, so "75cl" can arrive as "75c1". */
const UNIT = String.raw`[cdm][l1I]|[o0]z|ounces?|l(?:tr?|itres?|iters?|itros?)?`;
/** Italian lists print the unit first: "cl. 75". */
const USUAL_VOLUME = String.raw`(?:0[.,]\d+|1[.,]5|37[.,]?5|(?:10|15|20|25|33|50|66|70|75|150)0?|1)`;
/** A critic's score, such as "WS 92" or "94 pts". */
const SCORE = String.raw`\b(?:WS|WE|RP|JS|JD|Parker) ?(?:[89]\d|100)\b|\d+\+? ?(?:pts?|points|punkte|puntos|punti)\b`;

const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<volume>\b(?:[cm]l|lt)\.? ?${USUAL_VOLUME}(?![.,]?\d)|\d+(?:[.,]\d+)?? ?(?:${UNIT})(?![\p{L}\d'’])|(?<!\d[.,]?)(?:(?:0[.,]\d+|1/[248])(?: ?[lI1])?|1[.,][05] ?[1I])(?![\p{L}\d]|[.,]\d))`,
    String.raw`(?<halfBottle>(?:demi|medias?)[ -]?bo(?:uteille|tella)s?)`,
    String.raw`(?<filler>${SCORE}|\bper(?= (?:glass|bottle|carafe)\b)|\d+(?:[.,]\d+)? ?[%°](?: ?(?:vol|abv|alc)\b)?|\d+(?:[.,]\d+)? ?(?:vol\b\.? ?%?|g/[l1I]|k?cal\b)|\b[n0]/[ad]?(?![\p{L}\d])|\bM\.?P\b)`,
    String.raw`(?<nonVintage>\b(?:[NM][./]?V|non[- ]vintage|s\.a|o\.J)\b\.?)`,
    String.raw`(?<shortYear>(?<!\d)['‘’"”]\d\d(?:/\d\d)?(?![\d\p{L}]|[.,]\d))`,
    String.raw`(?<suffixedYear>(?:19|20)\d\d(?:er| er\b))`,
    // An age, such as "10 yr", is a word of the name.
    String.raw`\d+ ?(?:yr|yo)\b`,
    String.raw`(?<amount>(?:${CURRENCY} ?${NUMBER}|${NUMBER}(?:${TRAILING_CURRENCY})?)(?![\p{L}\d]))`,
    String.raw`\p{L}{3,}|[\p{L}\d]+`,
  ].join('|'),
  'giu',
);

const OLDEST_VINTAGE = 1920;
/** Only its case tells "3,600 ft" from a price in forints. */
const ALTITUDE_PATTERN = /\d ?ft/;

/** Reads "1.250,50", "1,250.50", "12,5" and "12€50". */
function parseAmount(text: string): number {
  const groups = text.match(/\d+/g) ?? [];
  const decimals = groups.length > 1 && groups[groups.length - 1].length < 3 ? groups.pop() : '0';
  return Number(`${groups.join('')}.${decimals}`);
}

function createToken({ 0: text, index, groups = {} }: RegExpExecArray): RowToken {
  const token = { text, index, value: 0, serving: null };
  if (groups.volume) {
    return { ...token, kind: 'serving', serving: parseVolume(text) };
  }
  if (groups.halfBottle) {
    return { ...token, kind: 'serving', serving: createServing('half') };
  }
  if (groups.filler || groups.nonVintage) {
    return { ...token, kind: groups.filler ? 'filler' : 'nonVintage' };
  }
  if (groups.shortYear) {
    return { ...token, kind: 'year', value: expandYear(Number(text.slice(1, 3))) };
  }
  if (groups.suffixedYear) {
    return { ...token, kind: 'year', value: parseInt(text, 10) };
  }
  if (groups.amount && !ALTITUDE_PATTERN.test(text)) {
    const value = parseAmount(text);
    const isYear =
      /^¤?\d{4}¤?$/.test(text) && value >= OLDEST_VINTAGE && value <= new Date().getFullYear();
    return { ...token, kind: isYear ? 'year' : 'amount', value };
  }
  const serving = parseServingWord(normalizeText(text));
  return { ...token, kind: serving ? 'serving' : 'word', serving };
}

/** Splits printed text into words, amounts, years and servings. Punctuation gives no token. */
export function tokenizeRow(text: string): RowToken[] {
  const tokens: RowToken[] = [];
  for (const token of [...text.matchAll(TOKEN_PATTERN)].map(createToken)) {
    const previous = tokens.at(-1);
    const joinedText = text.slice(previous?.index, token.index + token.text.length);
    const separator = joinedText.slice(previous?.text.length, -token.text.length);
    const serving =
      previous?.serving && token.serving && joinServings(previous.serving, token.serving);
    if (serving && !/[/|]/.test(separator)) {
      tokens[tokens.length - 1] = { ...previous, text: joinedText, serving };
    } else {
      tokens.push(token);
    }
  }
  return tokens;
}

/** True for an amount with a currency or decimals, which cannot be a bin number or part of a name. */
export function isFormattedAmount({ kind, text }: RowToken): boolean {
  return kind === 'amount' && /\D/.test(text);
}

export function isNameWord({ kind, text }: RowToken): boolean {
  return kind === 'word' && /\p{L}{3}/u.test(text);
}
