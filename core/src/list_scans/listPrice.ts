import compact from 'lodash/compact';
import { z } from 'zod';

/** `half` is any bottle that is smaller than the standard one, and `magnum` any that is larger. */
const servingKindSchema = z.enum(['glass', 'carafe', 'half', 'bottle', 'magnum']);
export type ServingKind = z.infer<typeof servingKindSchema>;

/** One price of a list entry, and what it buys. */
export const listPriceSchema = z.object({
  amount: z.number(),
  serving: servingKindSchema,
  /** Null unless the list prints a volume. */
  volumeMl: z.number().nullable(),
  /** `volumeMl` in the list's own unit, such as `5 oz`, `175 ml` or `0.2 l`. */
  volumeText: z.string().nullable(),
});
export type ListPrice = z.infer<typeof listPriceSchema>;

const USUAL_VOLUMES_ML: Record<ServingKind, number> = {
  glass: 150,
  carafe: 500,
  half: 375,
  bottle: 750,
  magnum: 1500,
};

const SERVING_NOUNS: Record<ServingKind, string> = {
  glass: 'glass',
  carafe: 'carafe',
  half: 'half bottle',
  bottle: 'bottle',
  magnum: 'magnum',
};

export function getVolumeMl({ serving, volumeMl }: ListPrice): number {
  return volumeMl ?? USUAL_VOLUMES_ML[serving];
}

/** How far the volume of `price` is from the usual one for its serving, in milliliters. */
export function calculateVolumeDeviation(price: ListPrice): number {
  return Math.abs(getVolumeMl(price) - USUAL_VOLUMES_ML[price.serving]);
}

/** What 750 ml cost at this price, so that servings can be compared. */
export function calculateUnitPrice(price: ListPrice): number {
  return (price.amount * USUAL_VOLUMES_ML.bottle) / getVolumeMl(price);
}

export function isPoured({ serving }: ListPrice): boolean {
  return serving === 'glass' || serving === 'carafe';
}

/** "$12.50", "95 kr", or the bare number for a list that prints no currency. */
export function formatListAmount(amount: number, currency: string | null): string {
  const digits = amount.toFixed(2).replace(/\.00$/, '');
  if (currency === null) {
    return digits;
  }
  return /[$€£¥]|^R$/.test(currency) ? `${currency}${digits}` : `${digits} ${currency}`;
}

/** "glass", "5 oz glass", "half bottle" or "187 ml bottle". */
export function describeServing(price: ListPrice): string {
  const { serving, volumeText } = price;
  if (volumeText && isPoured(price)) {
    return `${volumeText} ${serving}`;
  }
  return volumeText && calculateVolumeDeviation(price) > 0
    ? `${volumeText} bottle`
    : SERVING_NOUNS[serving];
}

/** Null unless `entryPrices` has several sizes of this pour and prints no volume for them. */
function findRelativeSize(price: ListPrice, entryPrices: ListPrice[]): string | null {
  if (!isPoured(price) || price.volumeText) {
    return null;
  }
  const peers = entryPrices.filter(other => other.serving === price.serving && !other.volumeText);
  const hasSmaller = peers.some(({ amount }) => amount < price.amount);
  const hasLarger = peers.some(({ amount }) => amount > price.amount);
  if (hasSmaller) {
    return hasLarger ? 'medium' : 'large';
  }
  return hasLarger ? 'small' : null;
}

/** The amount and what it buys: "$80 per 5 oz glass", or "£6 per small glass" among `entryPrices`. */
export function formatListPrice(
  price: ListPrice,
  currency: string | null,
  entryPrices: ListPrice[] = [],
): string {
  const serving = compact([findRelativeSize(price, entryPrices), describeServing(price)]).join(' ');
  return `${formatListAmount(price.amount, currency)} per ${serving}`;
}
