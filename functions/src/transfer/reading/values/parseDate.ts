import { calendarDateSchema, DAY_MS } from '@corklight/core/primitives';
import { normalizeText } from '@corklight/core/text';
import type { AmbiguousDate, DateOrder } from '@corklight/core/transfer/imports';
import { expandYear } from '@corklight/core/vintage';
import once from 'lodash/once';
import times from 'lodash/times';
import { FILE_LOCALES } from './fileLocales';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
/** No locale writes this form with the month first. */
const DOTTED_DATE_PATTERN = /^\d\d\.\d\d\.\d{4}/;
/** These match normalized text. */
const MONTH_NAME_PATTERNS = [
  /\b(?<day>\d\d?)(st|nd|rd|th|er)? (de )?(?<month>[a-z]{3,}) (de )?(?<year>\d{4}|\d\d)\b/,
  /\b(?<month>[a-z]{3,}) (?<day>\d\d?)(st|nd|rd|th)? (?<year>\d{4})\b/,
];
/** An unformatted spreadsheet date is a count of days. This pattern covers 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Seconds or milliseconds, from 2001 to 2033. */
const UNIX_TIME_PATTERN = /^1\d{9}(\d{3})?$/;

const getMonthNames = once(() =>
  FILE_LOCALES.flatMap(locale => {
    const formatter = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    return times(12, index => normalizeText(formatter.format(Date.UTC(2000, index))));
  }),
);

/** Returns 1 to 12 for the name of a month or its abbreviation, and otherwise 0. */
function parseMonthName(prefix: string): number {
  return (getMonthNames().findIndex(name => name.startsWith(prefix)) % 12) + 1;
}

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
  if (UNIX_TIME_PATTERN.test(text)) {
    return new Date(Number(text.padEnd(13, '0'))).toISOString().slice(0, 10);
  }
  const words = /\p{L}{3}/u.test(text) ? normalizeText(text) : '';
  const parts = MONTH_NAME_PATTERNS.map(pattern => pattern.exec(words)?.groups).find(Boolean);
  if (parts) {
    return toCalendarDate(parts.year, String(parseMonthName(parts.month)), parts.day);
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
  if (hasMonthFirst) {
    return hasDayFirst ? null : 'monthFirst';
  }
  return hasDayFirst || texts.some(text => DOTTED_DATE_PATTERN.test(text)) ? 'dayFirst' : null;
}
