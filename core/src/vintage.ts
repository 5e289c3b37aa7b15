import { z } from 'zod';

/** `vintage` is null both for non-vintage wines and when the year is unknown. */
export const vintageSchema = z.object({
  vintage: z.int().min(1800).max(2100).nullable(),
  isNonVintage: z.boolean(),
});
export type Vintage = z.infer<typeof vintageSchema>;

export const UNKNOWN_VINTAGE: Vintage = { vintage: null, isNonVintage: false };

/** Gives a two-digit `year` the latest century that puts it no later than next year. */
export function expandYear(year: number, currentYear = new Date().getFullYear()): number {
  const latestYear = currentYear + 1;
  return year < 100 ? latestYear - ((latestYear - year) % 100) : year;
}

/** Returns the year, "NV", or an empty string when the vintage is unknown. */
export function formatVintage({ vintage, isNonVintage }: Vintage): string {
  return isNonVintage ? 'NV' : String(vintage ?? '');
}

export function appendVintage(name: string, vintage: Vintage): string {
  return `${name} ${formatVintage(vintage)}`.trim();
}

/** Parses typed text: a four-digit year, "NV" in any spelling, or an empty string for unknown. */
export const vintageTextSchema = z
  .string()
  .trim()
  .regex(/^(|(18|19|20)\d\d|n[./]?v\.?|non[- ]?vintage)$/i, 'Enter a year such as 2021, or NV.')
  .transform((text): Vintage => ({
    vintage: /^\d/.test(text) ? Number(text) : null,
    isNonVintage: /^n/i.test(text),
  }));
