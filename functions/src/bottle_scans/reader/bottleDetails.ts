import type { Vintage } from '@corklight/core/vintage';

const EARLIEST_VINTAGE = 1945;
/** A year on such a line dates the winery or an award. */
const OTHER_YEAR_PATTERN =
  /since|\best(d|ab\w*)?\b|founded|depuis|fond[eéa]|desde|fundad|\bdal\b|\bseit|m[eé]daille|medal|concours|award/i;
const YEAR_PATTERN = /(?<!\d)(19|2[0O])[\dOI]\d(?!\d|\s?ml)|(?<!\d)2[0O]\dO\b/i;
const ABV_PATTERN = /(?<![\d.,])(\d{1,2}(?:[.,]\d{1,2})?)\s?[%°]/g;
const ABV_CONTEXT_PATTERN = /vo[l1i]|alc|abv|^[\d.,\s]+[%°]\W*$/i;
const MIN_ABV = 4;
const MAX_ABV = 23;

/** `lineTexts` is sorted with the largest text first. */
export function findVintage(lineTexts: string[], currentYear: number): Vintage {
  const vintage = lineTexts
    .filter(text => !OTHER_YEAR_PATTERN.test(text))
    .map(text => Number(YEAR_PATTERN.exec(text)?.[0].replace(/o/gi, '0').replace(/i/gi, '1')))
    .find(year => year >= EARLIEST_VINTAGE && year <= currentYear);
  return {
    vintage: vintage ?? null,
    isNonVintage: !vintage && lineTexts.some(text => /\bNV\b|non.?vintage/i.test(text)),
  };
}

export function findAbv(lineTexts: string[]): number | null {
  const abv = lineTexts
    .filter(text => ABV_CONTEXT_PATTERN.test(text))
    .flatMap(text => [...text.matchAll(ABV_PATTERN)])
    .map(([, digits]) => Number(digits.replace(',', '.')))
    .find(value => value >= MIN_ABV && value <= MAX_ABV);
  return abv ?? null;
}
