import { calendarDateSchema, DAY_MS } from '@corklight/core/primitives';
import type { AmbiguousDate, DateOrder } from '@corklight/core/transfer/imports';
import { expandYear } from '@corklight/core/vintage';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const MONTH_NAME_PATTERNS = [
  /\b(?<day>\d\d?)(st|nd|rd|th|\.)?[ -](?<month>[a-z]{3})[a-z]*[.,]?[ -](?<year>\d{4}|\d\d)\b/,
  /\b(?<month>[a-z]{3})[a-z]*\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})\b/,
];
/** An unformatted spreadsheet date is a count of days. This pattern covers 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

function toCalendarDate(year: string, month: string, day: string): string | null {
  const date = `${expandYear(Number(year))}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|20)/.test(date) && calendarDateSchema.safeParse(date).success ? date : null;
}

function parseInBothOrders(text: string): Record<DateOrder, string | null> {
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  return {
    dayFirst: year ? toCalendarDate(year, second, first) : null,
    monthFirst: year ? toCalendarDate(year, first, second) : null,
  };
}

/** Returns `YYYY-MM-DD`, or null. `dateOrder` applies only where both orders give a valid date. */
export function parseDate(text: string, dateOrder: DateOrder): string | null {
  const [, year, month, day] = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text) ?? [];
  if (year) {
    return toCalendarDate(year, month, day);
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    return new Date(SERIAL_DATE_EPOCH_MS + parseInt(text, 10) * DAY_MS).toISOString().slice(0, 10);
  }
  const parts = MONTH_NAME_PATTERNS.map(pattern => pattern.exec(text.toLowerCase())?.groups).find(
    Boolean,
  );
  if (parts) {
    return toCalendarDate(parts.year, String(MONTH_PREFIXES.indexOf(parts.month) + 1), parts.day);
  }
  const dates = parseInBothOrders(text);
  return dates[dateOrder] ?? dates.dayFirst ?? dates.monthFirst;
}

/** Returns null unless `text` is a different valid date in each order. */
export function findAmbiguousDate(text: string): AmbiguousDate | null {
  const { dayFirst, monthFirst } = parseInBothOrders(text);
  return dayFirst && monthFirst && dayFirst !== monthFirst ? { text, dayFirst, monthFirst } : null;
}

/** Returns the order that `texts` prove, or null if they prove neither or both. */
export function detectDateOrder(texts: string[]): DateOrder | null {
  const dates = [...new Set(texts)].map(parseInBothOrders);
  const hasDayFirst = dates.some(date => date.dayFirst && !date.monthFirst);
  const hasMonthFirst = dates.some(date => date.monthFirst && !date.dayFirst);
  if (hasDayFirst === hasMonthFirst) {
    return null;
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}
