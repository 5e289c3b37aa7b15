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
  ['zł', /zl|PLN/i],
  ['Kč', /Kc|CZK/i],
  ['Ft', /Ft|HUF/i],
  ['AED', /AED/i],
  ['THB', /THB/i],
  ['R', /^R\d/],
];

/** A sign on fewer of the prices is a misreading, such as $ for £. */
const MIN_SIGNED_FRACTION = 0.3;

/** Returns the currency that most of the printed `priceTexts` name, or null if few name one. */
export function findCurrency(priceTexts: string[]): string | null {
  const currencies = priceTexts.flatMap(
    text => CURRENCY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? [],
  );
  const counts = countBy(currencies);
  const currency = maxBy(currencies, candidate => counts[candidate]);
  return currency && counts[currency] >= MIN_SIGNED_FRACTION * priceTexts.length ? currency : null;
}
