import {
  expandYear,
  UNKNOWN_VINTAGE,
  vintageTextSchema,
  type Vintage,
} from '@corklight/core/vintage';
import inRange from 'lodash/inRange';
import round from 'lodash/round';
import { parseDecimal } from './tables/parseDecimal';

// Each parser returns null for text that it cannot read.

export const MAX_ABV = 60;
/** CellarTracker writes 1001 for non-vintage, and Vivino 8888. */
const NON_VINTAGE_PATTERN = /^(1001|8888|m\.?v\.?)$/i;
const UNKNOWN_YEAR_PATTERN = /^(0|1000|9999|u\.?v\.?)$/i;

/** A spreadsheet can format a year as a number: "2,015" or "2015.0". */
export function removeNumberFormat(text: string): string {
  return text.replace(/^(\d)[,.\s](\d{3})\b/, '$1$2').replace(/[.,]0+$/, '');
}

/** Parses "2015", "'98", "NV" or an empty string, which is an unknown vintage. */
export function parseVintage(text: string): Vintage | null {
  const year = removeNumberFormat(text);
  if (NON_VINTAGE_PATTERN.test(year)) {
    return { vintage: null, isNonVintage: true };
  }
  if (UNKNOWN_YEAR_PATTERN.test(year)) {
    return UNKNOWN_VINTAGE;
  }
  const shortYear = /^['’]?(\d\d)$/.exec(year)?.[1];
  const fullYear = shortYear ? String(expandYear(Number(shortYear))) : year;
  return vintageTextSchema.safeParse(fullYear).data ?? null;
}

/** Parses "13.5", "13,5 %", "13.5% vol" or an unformatted percentage cell's "0.135". */
export function parseAbv(text: string): number | null {
  const value = parseDecimal(text.replace(/%.*/, ''));
  if (value === null || value < 0 || value > MAX_ABV) {
    return null;
  }
  const isFraction = !text.includes('%') && inRange(value, 0.055, 0.25);
  return isFraction ? round(value * 100, 1) : value;
}
