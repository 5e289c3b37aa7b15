import { z } from 'zod';
import type { WineType } from '../wine';
import { getEntryStyle, type ListEntry } from './listScan';

export interface ListFilters {
  budget: number | null;
  type: WineType | null;
  isByTheGlass: boolean;
}

export const NO_LIST_FILTERS: ListFilters = { budget: null, type: null, isByTheGlass: false };

/** Parses a typed amount with a decimal point or comma. An empty text is no budget. */
export const budgetTextSchema = z
  .string()
  .trim()
  .regex(/^(\d{1,7}([.,]\d{1,2})?)?$/, 'Enter an amount such as 40 or 12.50.')
  .transform(text => (text === '' ? null : Number(text.replace(',', '.'))));

/** The budget applies to the glass price if `isByTheGlass`. An entry with no price passes it. */
export function passesListFilters(
  entry: ListEntry,
  { budget, type, isByTheGlass }: ListFilters,
): boolean {
  const price = isByTheGlass ? entry.glassPrice : (entry.bottlePrice ?? entry.glassPrice);
  return (
    (!isByTheGlass || entry.glassPrice !== null) &&
    (type === null || getEntryStyle(entry)?.type === type) &&
    (budget === null || price === null || price <= budget)
  );
}
