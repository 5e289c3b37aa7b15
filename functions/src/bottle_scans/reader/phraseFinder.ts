import { groupBy } from 'lodash';
import { tokenizeText } from '@corklight/core/text';

interface FoundPhrase<Value> {
  value: Value;
  /** The phrase's letters, and those of the text before and after it. */
  letters: string;
  precedingLetters: string;
  followingLetters: string;
}

/** A shorter phrase occurs inside other words by chance. */
const MIN_EMBEDDED_LETTER_COUNT = 9;

/** Returns the normalized letters and digits of `text`, because the recognizer drops spaces. */
export function joinLetters(text: string): string {
  return tokenizeText(text).join('');
}

function listWordBoundaries(text: string): number[] {
  const boundaries = [0];
  for (const token of tokenizeText(text)) {
    boundaries.push(boundaries[boundaries.length - 1] + token.length);
  }
  return boundaries;
}

/** Returns a function that lists the phrases in a text, whatever spaces are missing inside them. */
export function createPhraseFinder<Value>(entries: [phrase: string, value: Value][]) {
  const entriesByLetters = new Map(
    Object.entries(groupBy(entries, ([phrase]) => joinLetters(phrase))),
  );
  const maxLength = Math.max(...[...entriesByLetters.keys()].map(letters => letters.length));

  return (text: string): FoundPhrase<Value>[] => {
    const textLetters = joinLetters(text);
    const boundaries = listWordBoundaries(text);
    const phrases: FoundPhrase<Value>[] = [];
    for (let start = 0; start < textLetters.length; start++) {
      for (let end = Math.min(textLetters.length, start + maxLength); end > start; end--) {
        const letters = textLetters.slice(start, end);
        const matches = entriesByLetters.get(letters);
        if (
          matches &&
          (letters.length >= MIN_EMBEDDED_LETTER_COUNT ||
            (boundaries.includes(start) && boundaries.includes(end)))
        ) {
          const context = {
            precedingLetters: textLetters.slice(0, start),
            followingLetters: textLetters.slice(end),
          };
          phrases.push(...matches.map(([, value]) => ({ value, letters, ...context })));
        }
      }
    }
    return phrases;
  };
}
