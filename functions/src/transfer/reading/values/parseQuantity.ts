import { parseCount, parseSizeMl, UNIT_SOURCE } from './parseValues';
import { parseExactStatus } from './stockWords';

/** The bottles of one size in a quantity cell. */
export interface QuantityPart {
  bottleCount: number;
  /** Cases whose size the cell does not state. */
  caseCount: number;
  sizeMl: number | null;
}

const CASE_SOURCE =
  'cases?|cse?|cxs?|cjs?|ctns?|kr?t|packs?|pk|owc|ohk|oc|cbo?|box(?:es)?|caisses?(?: bois)?|[ck]artons?|kisten?|cass[ae]|carton[ei]|cajas?|caixas?|doos|kasser?';
const CASE_PATTERN = new RegExp(
  `^(?:(?<prefix>\\d\\d?)(?:er)?[ -]?)?(?:${CASE_SOURCE})\\.? ?(?:of|de|d[ai]|van|[aàx/-])? ?\\(?(?<suffix>\\d\\d?)?(?: ?(?:${UNIT_SOURCE})\\.?)?\\)?$`,
  'i',
);
/** Matches "6x75cl", "6 x 0,75" and "12/750ml". */
const PACK_PATTERN =
  /(?<![\d.,])(\d\d?) ?(?:[x×] ?(?=[\d.,]+ ?[mc]?l|0[.,]|750?\b)|\/(?=(750|375)\b|\d{3,4} ?ml))/i;
/** Matches "(Case of 6)" and "6er Karton" in a product's name. */
const NAMED_CASE_PATTERN = new RegExp(
  `(?<=\\b(?:${CASE_SOURCE}) (?:of|de|d[ai]|van) )\\d\\d?\\b|\\b\\d\\d?(?=(?:er[ -]?|-| (?=pack))(?:${CASE_SOURCE})\\b)`,
  'i',
);
const UNIT_PATTERN = new RegExp(`^(${UNIT_SOURCE})?\\.?$`);
const NUMBER_WORDS = 'none one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const PART_SEPARATOR_PATTERN = /[+&;]|,(?!\d)| (?:and|plus|et|und|en|og|och|[ey]) /;
const NOISE_PATTERN = /^(~|ca?\.|approx\.?|about|\+)|\?$| (left|remaining|restantes?|übrig|kvar)$/g;
/** Matches "3 (1 magnum)" and "3 dont 1 magnum". */
const INCLUDED_SIZE_PATTERN = /^(\d+) ?(?:\(|\(?(?:incl\.?|dont|davon|waarvan) )(\d[^)]*)\)?$/;
const HALF_PATTERN = /^(?:(?:a )?half|1\/2|½)[ -]?(?:a )?(?<unit>case|cs|dozen|doz)\.?$/i;
const MAX_QUANTITY_TEXT_LENGTH = 60;
const DOZEN = 12;

/** True for "Case", "OWC 6" and "6x75cl". */
export function isCaseName(text: string): boolean {
  return CASE_PATTERN.test(text) || PACK_PATTERN.test(text);
}

/** Finds the number of bottles in "6x75cl", "Case of 6" or "6-pack". */
export function parseCaseSize(text: string): number | null {
  const { prefix, suffix } = CASE_PATTERN.exec(text)?.groups ?? {};
  const digits =
    prefix ?? suffix ?? PACK_PATTERN.exec(text)?.[1] ?? NAMED_CASE_PATTERN.exec(text)?.[0];
  return Number(digits) || null;
}

/** In the wine trade, a "half case" is half of twelve bottles. */
export function findImpliedCaseSize(text: string): number | null {
  return HALF_PATTERN.test(text) ? DOZEN : null;
}

/** Parses a count, or tally marks such as "III" and "xx". */
export function parseTally(text: string): number | null {
  return /^([x|i✓] ?)+$/i.test(text) ? text.replaceAll(' ', '').length : parseCount(text);
}

function createPart(bottleCount: number, sizeMl: number | null = null): QuantityPart {
  return { bottleCount, caseCount: 0, sizeMl };
}

/** Parses what follows a count: "mags", "75cl", "cases of 6", "dozen" or the "6" of "2x6". */
function parseCountedUnit(count: number, unit: string): QuantityPart | null {
  if (UNIT_PATTERN.test(unit)) {
    return createPart(count);
  }
  const sizeMl = /[a-z.,]|^(75|750|375|1500)$/.test(unit) ? parseSizeMl(unit) : null;
  const caseSize = /^(3|6|12|24)$/.test(unit) ? Number(unit) : parseCaseSize(unit);
  if (caseSize || sizeMl) {
    return createPart(count * (caseSize ?? 1), sizeMl);
  }
  if (/^doz(en)?\.?$/.test(unit)) {
    return createPart(count * DOZEN);
  }
  return isCaseName(unit) ? { bottleCount: 0, caseCount: count, sizeMl: null } : null;
}

function parsePart(text: string): QuantityPart | null {
  const tally = parseTally(text);
  if (tally !== null) {
    return createPart(tally);
  }
  const halvedUnit = HALF_PATTERN.exec(text)?.groups?.unit;
  if (halvedUnit) {
    return parseCountedUnit(0.5, halvedUnit);
  }
  const [, countText = '', unit = ''] =
    /^(\d+(?![\d.,])|[a-z]+\b) ?[x×]? ?(.*)$/.exec(text.replace(/^a /, '1 ')) ?? [];
  const count = /\d/.test(countText) ? Number(countText) : NUMBER_WORDS.indexOf(countText);
  return count < 0
    ? null
    : (parseCountedUnit(count, unit) ?? parseCountedUnit(count, unit.replace(/ ?\(\D*\)$/, '')));
}

/** Parses "-2", "gone", "4 of 6" and "6 (2 drunk)". */
function parseBalance(text: string): number | null {
  const [, negatedText] = /^[-−–] ?(\d.*)$/.exec(text) ?? [];
  if (negatedText) {
    return -Number(parseCount(negatedText)) || null;
  }
  const [, remaining, bought] = /^(\d+) ?(?:\/|of|out of|sur|von|van) ?(\d+)$/.exec(text) ?? [];
  if (remaining) {
    return Number(remaining) <= Number(bought) && text !== '1/2' ? Number(remaining) : null;
  }
  const [, total, remark = text] = /^(\d+) ?[(,] ?(.*?)\)?$/.exec(text) ?? [];
  if (parseExactStatus(remark.replace(/\d+/, '')) !== 'consumed') {
    return null;
  }
  return Math.max(0, Number(total) - Number(/\d+/.exec(remark)?.[0])) || 0;
}

/** Parses a quantity cell such as "6", "2 cartons de 6" or "2 + 1 mag". Returns null if unreadable. */
export function parseQuantity(cell: string): QuantityPart[] | null {
  if (cell === '' || cell.length > MAX_QUANTITY_TEXT_LENGTH) {
    return null;
  }
  const text = cell.toLowerCase().replace(/\s+/g, ' ').replace(NOISE_PATTERN, '').trim();
  const count = parseCount(text) ?? parseBalance(text);
  if (count !== null) {
    return [createPart(count)];
  }
  const [, total, includedText] = INCLUDED_SIZE_PATTERN.exec(text) ?? [];
  const includedPart = total ? parsePart(includedText) : null;
  if (includedPart?.sizeMl && includedPart.bottleCount < Number(total)) {
    return [createPart(Number(total) - includedPart.bottleCount), includedPart];
  }
  const parts = text.split(PART_SEPARATOR_PATTERN).map(part => parsePart(part.trim()));
  return parts.every(part => part !== null) ? parts : null;
}
