import { getWinePrice } from '@corklight/core/advice/price';
import type { Trait } from './traits';

type PriceRange = [minUsd: number, maxUsd: number];

const CHEAP_MAX_USD = 15;
/** Among wines that all cost more, such as Champagnes, this share counts as cheap. */
const CHEAPEST_SHARE = 0.2;
const APPROXIMATE_SHARE = 0.25;
const CURRENCY = String.raw`(?:[$£€]|(?:dollars?|bucks|usd|pounds|quid|euros?)\b)`;
/** Not a strength, an age, a size or a vintage. */
const NUMBER = String.raw`(?<![\d.,])(\d{1,3}(?:[.,]\d\d)?)(?![.,]?\d| ?(?:%|percent|y|[mc]l))`;
const AMOUNT = `(?:${CURRENCY} ?)?${NUMBER}(?: ?${CURRENCY})?`;
/** Where no word marks a number as a price, its currency must. */
const HAS_CURRENCY = String.raw`(?=[\d.,]*(?: ?(?:-|–|to) ?[\d.,]+)? ?${CURRENCY})`;

const approximate = (usd: number): PriceRange => [
  Math.round(usd * (1 - APPROXIMATE_SHARE)),
  Math.round(usd * (1 + APPROXIMATE_SHARE)),
];

const PRICE_RULES: [source: string, toRange: (first: number, second: number) => PriceRange][] = [
  [
    String.raw`(?:\bbetween |${HAS_CURRENCY})${AMOUNT} ?(?:-|–|to|and) ?${AMOUNT}`,
    (first, second) => [Math.min(first, second), Math.max(first, second)],
  ],
  [
    String.raw`(?:\b(?:under|below|(?:less|cheaper|no more) than|up to|max(?:imum)?|at most)|<) ?${AMOUNT}`,
    usd => [0, usd],
  ],
  [String.raw`${AMOUNT} (?:(?:or|and) (?:less|under|below)|max)\b`, usd => [0, usd]],
  [String.raw`(?:\b(?:over|above|more than|at least)|>) ?${AMOUNT}`, usd => [usd, Infinity]],
  [String.raw`(?:\b(?:around|roughly) |\babout ${HAS_CURRENCY})${AMOUNT}`, approximate],
  [`${HAS_CURRENCY}${AMOUNT}`, usd => [0, usd]],
  [String.raw`\b(?:cheap(?:er|est)?|inexpensive|affordable|budget)\b`, () => [0, CHEAP_MAX_USD]],
];
const PRICE_PATTERNS = PRICE_RULES.map(([source, toRange]) => ({
  pattern: new RegExp(source, 'i'),
  toRange,
}));

function formatUsd(usd: number): string {
  return `$${Number.isInteger(usd) ? usd : usd.toFixed(2)}`;
}

function formatRange([minUsd, maxUsd]: PriceRange): string {
  if (maxUsd === Infinity) {
    return `${formatUsd(minUsd)} or more`;
  }
  return minUsd > 0 ? `${formatUsd(minUsd)} to ${formatUsd(maxUsd)}` : `Up to ${formatUsd(maxUsd)}`;
}

function createPriceTrait([minUsd, maxUsd]: PriceRange): Trait {
  return {
    label: formatRange([minUsd, maxUsd]),
    priceRange: { minUsd, maxUsd: maxUsd === Infinity ? null : maxUsd },
    isTrueOf(wine) {
      const { usd } = getWinePrice(wine);
      return usd >= minUsd && usd <= maxUsd;
    },
  };
}

/** Returns the price limit that "cheap" means among wines with `pricesUsd`. */
export function createCheapTrait(pricesUsd: number[]): Trait {
  const maxUsd = pricesUsd.some(price => price <= CHEAP_MAX_USD)
    ? CHEAP_MAX_USD
    : new Float64Array(pricesUsd).sort().at(pricesUsd.length * CHEAPEST_SHARE);
  return createPriceTrait([0, maxUsd ?? CHEAP_MAX_USD]);
}

/** Separates a price such as "under $15" from the rest of `text`. Every amount counts as dollars. */
export function parsePrice(text: string): {
  priceTrait: Trait | null;
  range?: PriceRange;
  /** True for a word such as "cheap", which states no amount. */
  isRelative?: boolean;
  remainingText: string;
} {
  for (const { pattern, toRange } of PRICE_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      const [first, second] = match.slice(1).map(amount => Number(amount.replace(',', '.')));
      const range = toRange(first, second);
      return {
        priceTrait: createPriceTrait(range),
        range,
        isRelative: !/\d/.test(match[0]),
        remainingText: text.replace(pattern, ' '),
      };
    }
  }
  return { priceTrait: null, remainingText: text };
}
