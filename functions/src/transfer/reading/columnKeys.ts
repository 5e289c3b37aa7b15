import { tokenizeText } from '@corklight/core/text';
import once from 'lodash/once';
import { toColumnKey } from '../../../../server_core/tables/readTable';
import { KEYS_BY_FIELD, KNOWN_KEYS, TITLE_KEYS } from './columnNames';
import { parseRating } from './parseRating';
import { parseBoolean, parseCount } from './parseValues';

/** A unit or scale after a column's name: "Price (EUR)", "Rating /10", "Score out of 20". */
const HEADER_SUFFIX_PATTERN = /[([].*|(\/|out of) ?\d+$|\b1 ?- ?\d+$|\b(usd|eur|gbp|chf|cad|aud)$/i;
const PER_BOTTLE_PATTERN = /(\/|\bper) ?(bottle|btl|bt)\.?$|\beach$/i;
const OTHER_RATER_PATTERN =
  /\b(rp|wa|ws|we|js|jr|ct|parker|spectator|decanter|vivino|cellartracker|critics?|community|average|avg)\b/i;
const COUNT_WORD_PATTERN =
  /^(qty|quantity|number|num|no|nb|nbre|nombre|of|de|bottles|btls?|bouteilles)$/;
/** Keys that can follow a count word, as in "Qty purchased" or "No. in stock". */
const COUNTABLE_KEYS = [
  ...KEYS_BY_FIELD.remainingQuantity,
  ...KEYS_BY_FIELD.consumed,
  ...KEYS_BY_FIELD.pending,
  'bought',
  'purchased',
];

/** The key that an ambiguous header has if its cells are bottle counts. */
const COUNT_KEYS = new Map([
  ['bought', 'purchasedquantity'],
  ['purchased', 'purchasedquantity'],
  ['nombre', 'quantity'],
  ['bottle', 'quantity'],
  ['balance', 'remaining'],
]);
/** Headers of a quantity, but also of a row number or a price. */
const NUMBER_KEYS = ['number', 'num', 'no', 'nb', 'amount', 'total'];
const MAX_TYPICAL_QUANTITY = 12;
const MAX_ROW_COUNT_WITHOUT_REPEAT = 4;

export function toBaseKey(header: string): string {
  return toColumnKey(header.replace(HEADER_SUFFIX_PATTERN, ''));
}

/** Also reads the composed headers of spreadsheets: "Cost/Btl", "Wine/Description", "Qty drunk". */
export function toSpreadsheetKey(header: string): string {
  const name = header.replace(HEADER_SUFFIX_PATTERN, '').trim().replace(PER_BOTTLE_PATTERN, '');
  const key = toColumnKey(name.replace(/^#$/, 'number').replace(/^\p{Sc}$/u, 'price'));
  if (KEYS_BY_FIELD.rating.includes(key) && OTHER_RATER_PATTERN.test(header)) {
    return '';
  }
  if (KNOWN_KEYS.includes(key) || NUMBER_KEYS.includes(key) || key === '') {
    return key;
  }
  const partKeys = name.split('/').map(toColumnKey);
  if (partKeys.every(partKey => KNOWN_KEYS.includes(partKey))) {
    return partKeys[0];
  }
  const countedKey = tokenizeText(name)
    .filter(word => !COUNT_WORD_PATTERN.test(word))
    .join('');
  if (countedKey === '') {
    return 'quantity';
  }
  return COUNTABLE_KEYS.includes(countedKey) ? countedKey : key;
}

/** Row numbers are consecutive or never repeat, and most prices exceed a typical quantity. */
function areQuantities(cells: string[]): boolean {
  const counts = cells.map(cell => parseCount(cell) ?? 0);
  const isConsecutive = counts.every((count, index) => count === counts[0] + index);
  const isUnique =
    counts.length > MAX_ROW_COUNT_WITHOUT_REPEAT && new Set(counts).size === counts.length;
  const typicalCounts = counts.filter(count => count <= MAX_TYPICAL_QUANTITY);
  return !isConsecutive && !isUnique && typicalCounts.length >= 0.8 * counts.length;
}

/** Returns a spreadsheet column's key. Its non-empty cells are listed only if `header` is ambiguous. */
export function resolveSpreadsheetKey(header: string, listCells: () => string[]): string {
  const key = toSpreadsheetKey(header);
  const getCells = once(listCells);
  const canParseMost = (parseCell: (cell: string) => unknown) =>
    getCells().filter(cell => parseCell(cell) !== null).length > getCells().length / 2;
  const countKey = COUNT_KEYS.get(key);
  // "Bought" can also hold years.
  if (countKey && canParseMost(cell => (/\d{4}/.test(cell) ? null : parseCount(cell)))) {
    return countKey;
  }
  if (NUMBER_KEYS.includes(key) && canParseMost(parseCount) && areQuantities(getCells())) {
    return 'inferredquantity';
  }
  if (KEYS_BY_FIELD.remainingQuantity.includes(key) && canParseMost(parseBoolean)) {
    return 'isinstock';
  }
  // "Note" is French and German for a score.
  return key === 'note' && canParseMost(cell => parseRating(cell, 20)) ? 'rating' : key;
}

/** Merchants' lists call the wine "Description". Elsewhere that column is a note. */
export function resolveDescriptionKey(keys: string[]): string[] {
  const hasTitle = keys.some(key => TITLE_KEYS.includes(key));
  return hasTitle || !keys.includes('vintage')
    ? keys
    : keys.map(key => (key === 'description' ? 'wine' : key));
}
