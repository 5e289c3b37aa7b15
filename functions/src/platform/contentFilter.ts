import { tokenizeText } from '@corklight/core/text';
import once from 'lodash/once';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Words of the library's list that are names, or ordinary in tasting notes. */
const ALLOWED_WORDS = new Set(
  `abo bestial cock cocked cocks cocky cumming cummings dick dicker dicky fage fanal feck fu hooker
  kiké negro negros nige orgasmic orgy prick pricked pricking pricks râpe râpé scat sex sexes
  sexy`.split(/\s+/),
);

const ALLOWED_PHRASES = [
  'cat piss',
  "cat's piss",
  'cats piss',
  'chink of',
  'cum laude',
  'fat bastard',
  'kick ass',
  'kick-ass',
  "p'tit",
  "p'tits",
  'pisse de chat',
  'pisse vieille',
  'pisse-vieille',
  'van dyke',
];

/** Terms that occur inside no harmless word. Any other must be a whole word, or an inflection. */
const SUBSTRING_TERMS = /fuck|nigger/i;
const PREFIXES = /^(bat|bull|dip|dog|dumb|horse|mother)?$/;
const SUFFIXES = /^(e|ed|er|[gmt]?ing|[gt]?y|g?ot|bag|face|head|hole|sucker)?s?$/;

const getMatcher = once(() => {
  const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
  return new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_PHRASES],
    ...englishRecommendedTransformers,
  });
});

/** Returns the first profanity or slur in `text`, or null. Words of `allowedText` never count. */
export function findObjectionableWord(text: string, allowedText = ''): string | null {
  const allowedTokens = tokenizeText(allowedText);
  const input = text.normalize('NFC').replaceAll('’', "'");
  for (const { startIndex, endIndex } of getMatcher().getAllMatches(input, true)) {
    const prefix = /[\p{L}\p{N}]*$/u.exec(input.slice(0, startIndex))?.[0] ?? '';
    const suffix = /^[\p{L}\p{N}]*/u.exec(input.slice(endIndex + 1))?.[0] ?? '';
    const word = prefix + input.slice(startIndex, endIndex + 1) + suffix;
    const isWholeWord = PREFIXES.test(prefix.toLowerCase()) && SUFFIXES.test(suffix.toLowerCase());
    // The library reads digits as letters, so it also matches a price such as $455.
    const isNumber = !/\p{L}.*\p{L}/u.test(word);
    const isAllowed =
      ALLOWED_WORDS.has(word.toLowerCase()) ||
      tokenizeText(word).every(token => allowedTokens.includes(token));
    if ((isWholeWord || SUBSTRING_TERMS.test(word)) && !isNumber && !isAllowed) {
      return word;
    }
  }
  return null;
}
