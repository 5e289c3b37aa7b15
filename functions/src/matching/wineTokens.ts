import { findTermsInTokens, type WineTerms } from '@corklight/core/knowledge/findWineTerms';
import { tokenizeText } from '@corklight/core/text';

export type WineTerm = WineTerms[keyof WineTerms][number];

export const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ch', 'chateau'],
  ['cht', 'chateau'],
  ['1er', 'premier'],
  ['mt', 'mount'],
  ['vyd', 'vineyard'],
  ['cab', 'cabernet'],
  ['sauv', 'sauvignon'],
  ['chard', 'chardonnay'],
  ['rsv', 'reserve'],
]);

/** Vintages, bottle sizes and strengths, which vary between bottles of one wine. */
const BOTTLE_DETAIL_PATTERN =
  /\b(19[5-9]\d|20[0-4]\d)\b|\b\d{1,4}([.,]\d{1,3})?\s?(ml\b|cl\b|l\b(?!['’])|%)/gi;

/** Splits a wine's or winery's name into normalized tokens. "Jacob's" becomes `jacobs`. */
export function tokenizeWineText(text: string): string[] {
  const name = text
    .replace(BOTTLE_DETAIL_PATTERN, ' ')
    .replace(/['’]s\b/gi, 's')
    .replace(/\bdom\./gi, 'domaine ');
  return tokenizeText(name).map(token => ABBREVIATIONS.get(token) ?? token);
}

export function listTerms(tokens: string[]): WineTerm[] {
  return Object.values(findTermsInTokens(tokens)).flat();
}

/** Leaves out abbreviations such as PX, which turn up by chance in misread small print. */
export function listLabelTerms(tokens: string[]): WineTerm[] {
  return listTerms(tokens).filter(term => term.tokens.join('').length > 2);
}

export function removeTerms(tokens: string[], terms: WineTerm[]): string[] {
  return tokens.filter(token => !terms.some(term => term.tokens.includes(token)));
}

export function isSameTerm(first: WineTerm, second: WineTerm): boolean {
  return first.kind === second.kind && first.name === second.name;
}
