import { countEdits, type Correction } from '../names/speller';

const MIN_TYPO_LENGTH = 4;

const sortLetters = (text: string) => [...text].sort().join('');

/** True for a reliable correction, and for a swapped, omitted or misheard letter: "wnie", "botle". */
export function isLikelyTypo(
  typedWord: string,
  { word, soundsAlike, isReliable }: Correction,
): boolean {
  return (
    isReliable ||
    (typedWord.length >= MIN_TYPO_LENGTH &&
      typedWord[0] === word[0] &&
      countEdits(typedWord, word) === 1 &&
      (soundsAlike ||
        word.length > typedWord.length ||
        sortLetters(word) === sortLetters(typedWord)))
  );
}
