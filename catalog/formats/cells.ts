import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { tokenizeText } from '@corklight/core/text';
import { toTitleCase } from '@corklight/core/toTitleCase';
import { memoizeByKey } from '../../server_core/memoizeByKey';
import { MAX_ABV, parseAbv } from '../../server_core/wineValues';
import { RowError } from './catalogFormat';

const MAX_NAME_LENGTH = 200;

export function parseText(text: string, columnName: string, maxLength = MAX_NAME_LENGTH): string {
  if (text.length > maxLength) {
    throw new RowError(`The ${columnName} is longer than ${maxLength} characters`);
  }
  return text.replace(/[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu, ' ').trim();
}

export function parseRequiredText(text: string, columnName: string): string {
  if (text.trim() === '') {
    throw new RowError(`The ${columnName} is missing`);
  }
  return parseText(text, columnName);
}

const MIXED_ASCII_CASE_PATTERN = /[A-Z][a-z]/;

/** Recases text that is all in one letter case, unless it is short enough to be an acronym. */
function restoreCase(text: string): string {
  // The pattern is redundant, but spares most names two case conversions.
  const hasOneCase =
    !MIXED_ASCII_CASE_PATTERN.test(text) &&
    (text === text.toUpperCase() || text === text.toLowerCase());
  return hasOneCase && /\p{L}{5}|\p{L}{3} \p{L}{3}/u.test(text) ? toTitleCase(text) : text;
}

export function parseName(text: string, columnName: string): string {
  return restoreCase(parseRequiredText(text, columnName));
}

export function parseOptionalName(text: string, columnName: string): string {
  return restoreCase(parseText(dropPlaceholder(text), columnName));
}

export const parseRegion = memoizeByKey((text: string) => parseOptionalName(text, 'region'));

/** Undoes the number format "2019.0". Throws a RowError for "8.1091E+11", whose digits are lost. */
export function parseDigits(text: string, columnName: string): string {
  if (/^[\d.,]+e\+\d+$/i.test(text)) {
    throw new RowError(`The ${columnName} was rounded by a spreadsheet; format its column as text`);
  }
  return text.replace(/[.,]0+$/, '');
}

/** Parses a source's own identifier for a row. */
export function parseRowId(text: string, columnName: string): string {
  return parseDigits(parseRequiredText(text, columnName), columnName);
}

/** Returns an empty string for the placeholders that mean "no value", such as `NA` and `-`. */
export function dropPlaceholder(text: string): string {
  return /^(#?n\/?a|null|none|nan|unknown|[-–—?])$/i.test(text) ? '' : text;
}

/** Returns the English name, so that "USA" and "UNITED STATES OF AMERICA" are one filter value. */
export const parseCountry = memoizeByKey((cell: string): string => {
  const text = parseText(dropPlaceholder(cell), 'country');
  const tokenCount = tokenizeText(text).length;
  const country = findWineTerms(text).countries.find(({ tokens }) => tokens.length === tokenCount);
  return country?.name ?? toTitleCase(text);
});

/** An empty cell is unknown. */
export function readAbvCell(cell: string): number | null {
  if (!dropPlaceholder(cell)) {
    return null;
  }
  const abv = parseAbv(cell);
  if (abv === null) {
    throw new RowError(`The alcohol "${cell}" is not a percentage from 0 to ${MAX_ABV}`);
  }
  return abv;
}
