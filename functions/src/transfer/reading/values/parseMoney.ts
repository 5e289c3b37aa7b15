import { bottleFieldsSchema } from '@corklight/core/cellar/records';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
/** The first match counts. "kr" is absent: four currencies share it. */
const CURRENCY_PATTERNS: [string, RegExp][] = [
  ['EUR', /€|(?<![a-z])eur(os?)?(?![a-z])/i],
  ['GBP', /£|(?<![a-z])gbp(?![a-z])/i],
  ['CHF', /(?<![a-z])(chf|sfr)(?![a-z])/i],
  ['DKK', /(?<![a-z])dk[kr](?![a-z])/i],
  ['SEK', /(?<![a-z])sek(?![a-z])/i],
  ['NOK', /(?<![a-z])nok(?![a-z])/i],
  ['CAD', /\bCA?\$/],
  ['AUD', /\bAU?\$/],
  ['NZD', /\bNZ\$/],
  ['HKD', /\bHK\$/],
  ['SGD', /\bS\$/],
  ['BRL', /\bR\$/],
  ['USD', /\$|(?<![a-z])usd(?![a-z])/i],
];
const PER_UNIT_PATTERN = /(?:\/| per )(?:(3|6|12)|bottle|btl?|fl)\.?$| ea(?:ch)?$/i;

/** Finds an ISO 4217 code or a currency sign in a price, a header or a currency cell. */
export function parseCurrency(text: string): string | null {
  const words = text.length === 3 ? [text.toUpperCase()] : text.split(/\P{L}+/u);
  return (
    words.find(word => CURRENCY_CODES.has(word)) ??
    CURRENCY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ??
    null
  );
}

/** Parses "USD 19", "21,50 €", "$1,200.00", "kr. 149,-", "£240/12" or "29.0099", and rounds to cents. */
export function parsePrice(text: string): number | null {
  const [suffix = '', bottleCount = 1] = PER_UNIT_PATTERN.exec(text) ?? [];
  const compactText = text
    .slice(0, text.length - suffix.length)
    .normalize('NFKC')
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1.$2')
    .replace(/[\s'’]|(?<=[a-z])\./gi, '');
  const amount =
    /^[a-z]{0,3}\p{Sc}?([\d.,]+(?:e\+\d\d?)?):?[-–]{0,2}\p{Sc}?(?:[a-z]{0,3}|euros?)$/iu.exec(
      compactText,
    )?.[1] ?? '';
  const groupSeparator = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*([.,]\d*)?$/.exec(amount)?.[1];
  // "33.333" is an average price, but "1.200" and "1,234" are thousands.
  const isGrouped = groupSeparator !== undefined && !/^\d+\.\d\d[1-9]$/.test(amount);
  const price = parseDecimal(isGrouped ? amount.replaceAll(groupSeparator, '') : amount);
  return price === null
    ? null
    : (bottleFieldsSchema.shape.price.safeParse(
        Math.round((price * 100) / Number(bottleCount)) / 100,
      ).data ?? null);
}
