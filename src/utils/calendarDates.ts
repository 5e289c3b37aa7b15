import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Today as `YYYY-MM-DD`, in the device's time zone. */
export function getToday(): string {
  return format(new Date(), 'yyyy-MM-dd');
}

/** parseISO reads a date without a time as local midnight; `new Date` would read it as UTC. */
export function formatCalendarDate(date: string, pattern = 'd MMMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Formats the local day of a timestamp, such as "3 Jan 2027". */
export function formatDay(timestamp: number): string {
  return format(timestamp, 'd MMM yyyy');
}
