import { countBy, maxBy } from 'lodash';

/** Each currency as lists usually print it, with the pattern of its spellings. */
const CURRENCY_PATTERNS: [currency: string, pattern: RegExp][] = [
  ['R$', /R\$/],
  ['$', /\$|USD/i],
  ['€', /€|EUR/i],
  ['£', /£|GBP/i],
  ['¥', /¥/],
  ['CHF', /CHF|Fr/i],
  ['kr', /kr|[DNS][EKO]K/i],
  ['zł', /zl/i],
  ['Kč', /Kc/i],
];

/** Returns the currency that most of the printed `priceTexts` name, or null if none names one. */
export function findCurrency(priceTexts: string[]): string | null {
  const currencies = priceTexts.flatMap(
    text => CURRENCY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? [],
  );
  const counts = countBy(currencies);
  return maxBy(currencies, currency => counts[currency]) ?? null;
}
