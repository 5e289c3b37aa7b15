import { tokenizeText } from '../text';
import { replaceAliases } from './aliases';

const POSSESSIVE_PATTERN = /['’`´][sS](?![\p{L}\p{M}])/gu;
/** "20yr", "10 YO". */
const AGE_PATTERN = /(\d) ?y(rs?|o)\b/gi;

/**
 * Splits a wine's name, a query or a sentence into canonical tokens. Case, accents and punctuation
 * are removed, "Stag's" becomes `stags`, and aliases such as "Ch." and "CdP" are expanded.
 */
export function tokenizeName(text: string): string[] {
  return replaceAliases(
    tokenizeText(text.replace(POSSESSIVE_PATTERN, 's').replace(AGE_PATTERN, '$1 year')),
  );
}
