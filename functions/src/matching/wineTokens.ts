import { findTermsInTokens, type WineTerms } from '@corklight/core/knowledge/findWineTerms';
import { tokenizeName } from '@corklight/core/names/tokenizeName';

export type WineTerm = WineTerms[keyof WineTerms][number];

/** The abbreviations that labels print, with their canonical tokens. */
export const ABBREVIATIONS = new Map(
  'st ste ch cht 1er mt vyd cab sauv chard rsv'
    .split(' ')
    .map(word => [word, tokenizeName(word)[0]]),
);

/** Details that vary between the bottles and listings of one wine. */
const BOTTLE_DETAIL_PATTERNS = [
  // Vintages, sizes and strengths.
  /\b(19[5-9]\d|20[0-4]\d)\b|\b\d{1,4}([.,]\d{1,3})?\s?(ml\b|cl\b|l\b(?!['’])|%)/gi,
  // "171ème Édition", "Edition 171".
  /\b\d+\s?([èe]me|e|st|nd|rd|th)\s[ée]dition|[ée]dition\s\d+\b/gi,
  // A château's rank in the classification: "4ème Cru Classé", "Second Growth".
  /\b(\d\s?([èe]me|e)|(deux|trois|quatr|cinqu)i[èe]me|second)(?=\s(grand\s)?cru\sclass)/gi,
  /\b(\d(st|nd|rd|th)|first|second|third|fourth|fifth)\sgrowth/gi,
];

/** Tokenizes a wine's title without its bottle details. */
export function tokenizeWineText(text: string): string[] {
  return tokenizeName(
    BOTTLE_DETAIL_PATTERNS.reduce((name, pattern) => name.replace(pattern, ' '), text),
  );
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

/** Also removes a second phrase for one of `terms`, such as the "Spumante" of "Prosecco Spumante". */
export function removeTermsAndSynonyms(tokens: string[], terms: WineTerm[]): string[] {
  const otherTokens = removeTerms(tokens, terms);
  const synonyms = listTerms(otherTokens).filter(term =>
    terms.some(other => isSameTerm(term, other)),
  );
  return removeTerms(otherTokens, synonyms);
}

export function isSameTerm(first: WineTerm, second: WineTerm): boolean {
  return first.kind === second.kind && first.name === second.name;
}
