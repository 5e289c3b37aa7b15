import { bottleFieldsSchema } from '@corklight/core/cellar/records';
import { normalizeText } from '@corklight/core/text';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import { removeNumberFormat } from '../../../../../server_core/wineValues';

// Each parser returns null for text that it cannot read.

/** The names are normalized text, in which "1/2" is "1 2". */
const SIZE_NAMES: [sizeMl: number, names: string][] = [
  [187, 'split|piccolo|quart|1 4'],
  [
    375,
    'half|demi|demie|fillette|halbe|mezza|media|meia|halve|halv|halvflaska|halvflaske|halves|hlf|1 2|3 8',
  ],
  [620, 'clavelin'],
  [700, '7 10'],
  [750, 'standard|regular|full|normal|normale|normalflasche|estandar|hel|helflaska|helflaske|1 1'],
  [1000, 'liter|litre|litro|literflasche'],
  [1500, 'magnum|mag|mgm|magnumflasche'],
  [
    3000,
    'double magnum|double mag|dbl magnum|dbl mag|d mag|dmag|doppelmagnum|doppio magnum|doble magnum|jeroboam',
  ],
  [4500, 'rehoboam'],
  [6000, 'imperial|imperiale|methuselah|mathusalem'],
  [9000, 'salmanazar'],
  [12_000, 'balthazar'],
  [15_000, 'nebuchadnezzar|nabuchodonosor'],
];
const SIZES_BY_NAME = new Map(
  SIZE_NAMES.flatMap(([sizeMl, names]) => names.split('|').map(name => [name, sizeMl] as const)),
);
/** "Bottle" or "piece", and their abbreviations. */
export const UNIT_SOURCE =
  'bottles?|btle?s?|bts?|bot|pcs|bouteilles?|flaschen?|fl|stk|st|stück|bottigli[ae]|bott|pz|botellas?|uds?|garrafas?|un|fles|flessen|stuks?|flask(?:e|er|a|or)|kpl';
const COUNT_PATTERN = new RegExp(
  `^(?:[x×]|n[.°º])? ?(\\d+)([.,]00?)? ?([x×]|(${UNIT_SOURCE})\\.?)?$`,
  'i',
);
const UNIT_SUFFIX_PATTERN = new RegExp(`(^| )(${UNIT_SOURCE})$`);
const ML_PER_UNIT: Record<string, number> = { ml: 1, cl: 10, dl: 100, l: 1000, oz: 29.5735 };

/** Parses "6", "6.0", "x6" or "6 bottles". */
export function parseCount(text: string): number | null {
  const digits = COUNT_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) : null;
}

export function parseBoolean(text: string): boolean | null {
  if (
    /^(true|yes|y|x|✓|✔\ufe0f?|✅|☑|checked|oui|ja|j|s[iíì]|sim|kyllä|wahr|vrai|vero|verdadero|waar|sand|sant)$/i.test(
      text,
    )
  ) {
    return true;
  }
  return /^(false|no|n|unchecked|☐|non|nein|não|nee|nej|nei|ei|falsch|faux|falso|onwaar|falskt?)$/i.test(
    text,
  )
    ? false
    : null;
}

/** Also parses a database's "1", "0", "t" and "f". */
export function parseFlag(text: string): boolean | null {
  if (text === '') {
    return null;
  }
  return /^[01tf]$/.test(text) ? /[1t]/.test(text) : parseBoolean(text);
}

function inferSizeUnit(amount: number): string {
  if (amount <= 18) {
    return 'l';
  }
  return amount <= 150 ? 'cl' : 'ml';
}

function parseSizeName(text: string): number | null {
  const name = normalizeText(text);
  const sizeName = name.replace(UNIT_SUFFIX_PATTERN, '') || 'standard';
  const sizeMl = SIZES_BY_NAME.get(sizeName) ?? SIZES_BY_NAME.get(sizeName.replace(/s$/, ''));
  return name && sizeMl ? sizeMl : null;
}

/** "Magnum 1.5" and "0,75 Fl." give the number alone. Other text is unchanged. */
function removeSizeName(text: string): string {
  const amountText = /\d+[.,]\d+|\d{2,}/.exec(text)?.[0];
  return amountText && parseSizeName(text.replace(amountText, '')) ? amountText : text;
}

/** A number without a unit is in `defaultUnit`, or else in the unit that gives a plausible bottle. */
export function parseSizeMl(text: string, defaultUnit?: string): number | null {
  const [, amountText = '', unit] =
    /(?<![\d.,])([\d.,]+) ?(ml|cl|dl|l|oz)/.exec(text.toLowerCase()) ??
    /^([\d.,]+)$/.exec(removeSizeName(text.replace(/^\d\d? ?[x×/] ?(?=\d\d|\d[.,])/, ''))) ??
    [];
  const amount = parseDecimal(
    unit === 'ml' ? amountText.replace(/[.,](?=\d{3}$)/, '') : amountText,
  );
  if (amount === null) {
    return parseSizeName(text);
  }
  const sizeMl = Math.round(amount * ML_PER_UNIT[unit ?? defaultUnit ?? inferSizeUnit(amount)]);
  return bottleFieldsSchema.shape.sizeMl.safeParse(sizeMl).data ?? null;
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
  return /\b(from|after|d[eè]s|apr[eè]s|partir|ab|dal|desde|vanaf|fra|från)\b|^>|\d ?[-–+]$/i.test(
    text,
  )
    ? { from: years[0], by: null }
    : { from: null, by: years[0] };
}
