import once from 'lodash/once';
import { z } from 'zod';

/** Letters that Unicode normalization does not decompose into a base letter and a diacritic. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

const PRINTABLE_ASCII = /^[ -~]*$/;
/** Skips a lone space, whose replacement would only copy the string. */
const ASCII_SEPARATORS = /[^a-z0-9]{2,}|[^a-z0-9 ]/g;

/** Lowercases `text`, removes diacritics and replaces each run of punctuation with one space. */
export function normalizeText(text: string): string {
  // Several times faster, and most names take this path.
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase().replace(ASCII_SEPARATORS, ' ').trim();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþı]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function tokenizeText(text: string): string[] {
  return PRINTABLE_ASCII.test(text)
    ? (text.toLowerCase().match(/[a-z0-9]+/g) ?? [])
    : normalizeText(text).split(' ').filter(Boolean);
}

export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${normalizeText(text)} `.includes(` ${normalizeText(phrase)} `);
}

export function countCodePoints(text: string): number {
  return [...text.trim()].length;
}

/** Schema of a trimmed string whose length in code points is within `minLength`..`maxLength`. */
export function createTextSchema(minLength: number, maxLength: number) {
  const tooShortMessage =
    minLength === 1 ? 'This can’t be empty.' : `Use at least ${minLength} characters.`;
  return z
    .string()
    .trim()
    .refine(text => text.length <= 2 * maxLength && countCodePoints(text) <= maxLength, {
      error: () => `Use at most ${formatCount(maxLength, 'character')}.`,
      abort: true,
    })
    .refine(text => countCodePoints(text) >= minLength, tooShortMessage);
}

/** `toLocaleString` would build a formatter in each call, which is slow on Hermes. */
const getCountFormat = once(() => new Intl.NumberFormat('en-US'));

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${getCountFormat().format(count)} ${count === 1 ? singular : plural}`;
}
