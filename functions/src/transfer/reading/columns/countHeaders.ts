import { areBottleCounts, areMostCells, areQuantities, isCount, isCountText } from './cellShapes';
import {
  findFieldByStem,
  findKnownField,
  isTechnicalHeader,
  listHeaderWords,
  toSpreadsheetKey,
} from './columnKeys';
import { KEYS_BY_FIELD, type Field } from './columnNames';

// Each pattern matches the words of a header, in the languages of `columnNames.ts`.

const COUNT_PATTERN = new RegExp(
  `\\b(${KEYS_BY_FIELD.quantity.join('|')}|nb|nbre?|nombre|qtes|pcs|pieces|cols|exemplaires|stck|pz|ctd|unid|hoeveelheid|maengde)\\b|how many|bottle amount|(qu|c)anti[td]|(an|flaschen)zahl|menge\\b|bestand|a+ntal|pullo|^(btl|bt|fl|q|st|ud|un)$`,
);
/** The first match counts. */
// prettier-ignore
const ROLE_PATTERNS: [Field, RegExp][] = [
  ['purchasedQuantity', /\b(ini[tcz]ial|orig|opening|start|anfang|depart|begin)/],
  ['remainingQuantity', /\b(remain|left|closing|final|on hand|owned|un(opened|drunk)|availab|balance|current|still|h[eo]ld(ings?)?$|have$|now$|[qs]oh$|to drink$|cellared|(in|en|im|auf|op|pa|i) (stock|cellar|cave|keller|lager|cantina|bodega|kelder|voorraad)|rest(e|\b|an|menge)|solde|dispo|actu[ae]l|aktuell|ubrig|verbleib|vorrat|noch|ist\b|riman|residu|attuale|giacenz|scorta|qued|existenc|estoque|sobra|over$|tilbage|igjen|kvar|aterst)|saldo|beholdning/],
  ['consumed', /\b(dr[au]nk|cons\b|conso|consum|opened|used|taken|gone|out\b|sold|gifted|given|removed|bue?s?\b|ouvert|sorti|vendu|getrunken|konsum|geleert|verbra?u|ve?rkauf|(ab|aus)gang|entn[ao]|bevut|apert|scaric|uscit|bebid|abiert|sal?ida|regala|gedronken|drukket|uttag)|druck(en|na)/],
  ['pending', /\b(on order|ordered|pending|command|bestel)/],
  ['purchasedQuantity', /\b(bought|purchas|received|acqui|added|ach[ae]t|entr[ae]|caric|compra|(zu|ein)gang)|kauf|koch?t|koop|k[oj]+[bp]t/],
];
const TOTAL_PATTERN = /tota+l|gesamt/;
/** Words that also head a price, such as "Current". */
const AMOUNT_PATTERN =
  /current|now|final|orig|\bini|start|opening|actu|aktuell|sold\b|purchas|achat|kauf|compra/;
/** A level to reorder at, or a number of years or occasions. */
const NOT_STOCK_PATTERN =
  /\b(min|mini|minimum|mindest\w*|max|maxi|maximum|reorder|target|alert|seuil|soll|wanted|needed|years|ans|jahre|times|fois)\b/;
/** Headers of a quantity, but also of a row number, a size or a price. */
const AMBIGUOUS_KEY_TESTS = new Map([
  ...['number', 'bottle', 'bouteille', 'flasche'].map(key => [key, areQuantities] as const),
  ...['amount', 'total'].map(key => [key, areBottleCounts] as const),
]);
/** These headers have another meaning above counts: "Bought", "In cellar", "Nombre". */
const OVERRULED_FIELDS: (Field | undefined)[] = [
  undefined,
  'purchaseDate',
  'consumed',
  'drinkWindow',
  'drinkBy',
  'location',
  'name',
  'winery',
];

/** Reads the header of a column of whole numbers. Returns undefined unless they can be bottles. */
export function findCountField(header: string, samples: string[]): Field | 'ignored' | undefined {
  if (!areMostCells(samples, isCountText) || isTechnicalHeader(header)) {
    return undefined;
  }
  const testCells = AMBIGUOUS_KEY_TESTS.get(toSpreadsheetKey(header));
  if (testCells && areMostCells(samples, isCount)) {
    return testCells(samples) ? 'totalQuantity' : 'ignored';
  }
  const text = listHeaderWords(header).join(' ');
  const knownField = findKnownField(header);
  if (NOT_STOCK_PATTERN.test(text)) {
    return COUNT_PATTERN.test(text) ? 'ignored' : undefined;
  }
  if (!OVERRULED_FIELDS.includes(knownField ?? findFieldByStem(header))) {
    return undefined;
  }
  const roleField = ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  if (COUNT_PATTERN.test(text)) {
    return roleField ?? (TOTAL_PATTERN.test(text) ? 'totalQuantity' : 'quantity');
  }
  if (knownField === 'purchaseDate') {
    return 'purchasedQuantity';
  }
  return AMOUNT_PATTERN.test(text) && !areBottleCounts(samples) ? undefined : roleField;
}
