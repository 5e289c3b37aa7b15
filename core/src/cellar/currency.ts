import { z } from 'zod';

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Formats an amount with its currency's symbol, or as a bare number if `currency` is null. */
export function formatMoney(amount: number, currency: string | null): string {
  return amount.toLocaleString(
    'en-US',
    currency
      ? { style: 'currency', currency }
      : { minimumFractionDigits: 2, maximumFractionDigits: 2 },
  );
}
