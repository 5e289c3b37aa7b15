import { tokenizeText } from '../text';
import { replaceAliases } from './aliases';

/**
 * Splits a wine's name, a query or a sentence into canonical tokens. Case, accents and punctuation
 * are removed, "Stag's" becomes `stags`, and aliases such as "Ch." and "CdP" are expanded.
 */
export function tokenizeName(text: string): string[] {
  return replaceAliases(tokenizeText(text.replace(/(\S)['’`´]s(?![\p{L}\p{M}])/giu, '$1s')));
}
