import type { BottleFields } from './records';

type DrinkWindow = Pick<BottleFields, 'drinkFrom' | 'drinkBy'>;

export type DrinkStatus = 'unknown' | 'early' | 'ready' | 'overdue';

/** Both years of the window are inclusive. */
export function getDrinkStatus(
  { drinkFrom, drinkBy }: DrinkWindow,
  currentYear: number,
): DrinkStatus {
  if (drinkFrom === null && drinkBy === null) {
    return 'unknown';
  }
  if (drinkBy !== null && currentYear > drinkBy) {
    return 'overdue';
  }
  return drinkFrom !== null && currentYear < drinkFrom ? 'early' : 'ready';
}

/** An overdue bottle counts, because it is the one to open first. */
export function isReadyToDrink(status: DrinkStatus): boolean {
  return status === 'ready' || status === 'overdue';
}

/** Returns an empty string when neither year is known. */
export function formatDrinkWindow({ drinkFrom, drinkBy }: DrinkWindow): string {
  if (drinkFrom === null) {
    return drinkBy === null ? '' : `By ${drinkBy}`;
  }
  return drinkBy === null ? `From ${drinkFrom}` : `${drinkFrom}–${drinkBy}`;
}
