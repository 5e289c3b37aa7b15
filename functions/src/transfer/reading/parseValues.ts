import { bottleFieldsSchema } from '@corklight/core/cellar/records';
import { normalizeText } from '@corklight/core/text';
import { parseDecimal } from '../../../../server_core/tables/parseDecimal';
import { removeNumberFormat } from '../../../../server_core/wineValues';

// Each parser returns null for text that it cannot read.

const SIZES_BY_NAME = new Map(
  Object.entries({
    split: 187,
    piccolo: 187,
    half: 375,
    demi: 375,
    bottle: 750,
    standard: 750,
    regular: 750,
    full: 750,
    liter: 1000,
    litre: 1000,
    magnum: 1500,
    'double magnum': 3000,
    jeroboam: 3000,
    rehoboam: 4500,
    imperial: 6000,
    methuselah: 6000,
    salmanazar: 9000,
    balthazar: 12_000,
    nebuchadnezzar: 15_000,
  }),
);
const ML_PER_UNIT: Record<string, number> = { ml: 1, cl: 10, dl: 100, l: 1000, oz: 29.5735 };

/** Parses "6", "6.0", "x6" or "6 bottles". */
export function parseCount(text: string): number | null {
  const digits = /^[x×]? ?(\d+)([.,]00?)? ?([x×]|bottles?|btls?\.?|bt|pcs)?$/i.exec(text)?.[1];
  return digits ? Number(digits) : null;
}

export function parseBoolean(text: string): boolean | null {
  if (/^(true|yes|y|x|✓|✔|oui|ja|s[ií]|wahr|vrai)$/i.test(text)) {
    return true;
  }
  return /^(false|no|n|non|nein|falsch|faux)$/i.test(text) ? false : null;
}

/** Parses the number of bottles in a size such as "6x75cl". */
export function parseCaseSize(text: string): number | null {
  return parseCount(/^(\d+) ?[x×] ?\d/i.exec(text)?.[1] ?? '');
}

function inferSizeUnit(amount: number): string {
  if (amount <= 18) {
    return 'l';
  }
  return amount <= 150 ? 'cl' : 'ml';
}

/** A number without a unit is in `defaultUnit`, or else in the unit that gives a plausible bottle. */
export function parseSizeMl(text: string, defaultUnit?: string): number | null {
  const [, amountText = '', unit] =
    /(?<![\d.,])([\d.,]+) ?(ml|cl|dl|l|oz)/.exec(text.toLowerCase()) ??
    /^([\d.,]+)$/.exec(text) ??
    [];
  const amount = parseDecimal(
    unit === 'ml' ? amountText.replace(/[.,](?=\d{3}$)/, '') : amountText,
  );
  if (amount === null) {
    return SIZES_BY_NAME.get(normalizeText(text).replace(/ bottle$/, '')) ?? null;
  }
  const sizeMl = Math.round(amount * ML_PER_UNIT[unit ?? defaultUnit ?? inferSizeUnit(amount)]);
  return bottleFieldsSchema.shape.sizeMl.safeParse(sizeMl).data ?? null;
}

/** Parses "USD 19", "21,50 €", "$1,200.00", "1.200,00" or "29.0099", and rounds to cents. */
export function parsePrice(text: string): number | null {
  const compactText = text.replace(/[\s'’]/g, '');
  const amount = /^[a-z]{0,3}\p{Sc}?([\d.,]+)-?\p{Sc}?[a-z]{0,3}$/iu.exec(compactText)?.[1] ?? '';
  const groupSeparator = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*([.,]\d*)?$/.exec(amount)?.[1];
  // "33.333" is an average price, but "1.200" and "1,234" are thousands.
  const isGrouped = groupSeparator !== undefined && !/^\d+\.\d\d[1-9]$/.test(amount);
  const price = parseDecimal(isGrouped ? amount.replaceAll(groupSeparator, '') : amount);
  return price === null
    ? null
    : (bottleFieldsSchema.shape.price.safeParse(Math.round(price * 100) / 100).data ?? null);
}

/** Parses one end of a drink window, as a year or a date. `year` is null for "unknown". */
export function parseDrinkYear(text: string): { year: number | null } | null {
  const year = /\b(18|19|20|21)\d\d\b|\b2200\b/.exec(removeNumberFormat(text))?.[0];
  if (year) {
    return { year: Number(year) };
  }
  return /^0$|\b(1001|9999)\b/.test(text) ? { year: null } : null;
}

/** Parses "2020-2035", "2020-35", "2020 2035", "from 2020", "2020+" or "by 2035". */
export function parseDrinkWindow(text: string): { from: number | null; by: number | null } | null {
  // An end of 12 or less could be a month.
  const expandedText = text.replace(/^(20\d\d) ?[-–] ?(1[3-9]|[2-9]\d)$/, '$1-20$2');
  const years = (expandedText.match(/\b(19|20|21)\d\d\b/g) ?? []).map(Number);
  if (years.length === 2) {
    return { from: years[0], by: years[1] };
  }
  if (years.length !== 1 || /\d{4} ?[-–] ?\d/.test(text)) {
    return null;
  }
  return /from|after|\d ?[-–+]$/i.test(text)
    ? { from: years[0], by: null }
    : { from: null, by: years[0] };
}
