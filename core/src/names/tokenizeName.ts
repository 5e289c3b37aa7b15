import { tokenizeText } from '../text';

/** Tokenizes so that "Stag's" equals "Stags", "1er" equals "Premier", and "&" equals "and" or "et". */
export function tokenizeName(name: string): string[] {
  return tokenizeText(
    name
      .replace(/['’`´]s\b/gi, 's')
      .replace(/\b1er\b/gi, 'premier')
      .replace(/ (and|et) /gi, ' '),
  );
}
