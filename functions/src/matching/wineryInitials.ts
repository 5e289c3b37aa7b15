import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { isTermToken } from '@corklight/core/names/speller';
import type { WineIndex } from './wineIndex';

/** Exactly two single letters, and the word that follows them. */
const SPACED_INITIALS_PATTERN = /(?<!\b[a-z] )\b([a-z]) ([a-z]) (\w{2,})/g;

function canBeName(token: string): boolean {
  return !isGenericWord(token) && !isEverydayWord(token) && !isTermToken(token);
}

/**
 * Replaces two joined initials with the given names of the first winery that they fit: "JJ Prüm" is
 * Joh. Jos. Prüm. They stay if that winery joins them too, as JP Chenet does.
 */
export function expandInitials(tokens: string[], { wineryPhrases }: WineIndex): string[] {
  return tokens.flatMap((token, index) => {
    const surname = tokens[index + 1];
    if (!/^[a-z]{2}$/.test(token) || !surname || ![token, surname].every(canBeName)) {
      return token;
    }
    const pattern = new RegExp(`^(${token}|${token[0]}\\w* ${token[1]}\\w*) ${surname}\\b`);
    const wineryPhrase = wineryPhrases.find(phrase => pattern.test(phrase));
    return wineryPhrase?.match(pattern)?.[1].split(' ') ?? token;
  });
}

/** True for "J.J. Prüm" against S.A. Prüm, but not for "N.V. Roederer" against Louis Roederer. */
export function hasOtherInitials(normalizedText: string, wineryTokens: string[]): boolean {
  return [...normalizedText.matchAll(SPACED_INITIALS_PATTERN)].some(
    ([, first, second, surname]) => {
      const givenNames = wineryTokens
        .slice(0, Math.max(0, wineryTokens.indexOf(surname)))
        .filter(token => token.length === 1 || !isGenericWord(token));
      return (
        givenNames.length > 0 &&
        !isGenericWord(first + second) &&
        !givenNames.some(name => [first, second].includes(name[0]))
      );
    },
  );
}
