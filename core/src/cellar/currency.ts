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

/** The currencies that share each sign. The first is its default. */
const CURRENCIES_BY_SIGN = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'HKD', 'SGD', 'MXN', 'ARS', 'CLP'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
};

/** A sign in `amountText`, as in "12,50 €", overrides a chosen currency that does not use it. */
export function resolveTypedCurrency(
  amountText: string,
  chosenCurrency: string | null,
): string | null {
  const [, currencies] =
    Object.entries(CURRENCIES_BY_SIGN).find(([sign]) => amountText.includes(sign)) ?? [];
  return !currencies || currencies.includes(chosenCurrency ?? '') ? chosenCurrency : currencies[0];
}
