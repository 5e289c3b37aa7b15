import { distance } from 'fastest-levenshtein';
import { groupBy, once, range, sortBy } from 'lodash';
import { getGrapesBySpelling } from '@corklight/core/knowledge/grapes';
import { getCountriesByName, getRegionsByName } from '@corklight/core/knowledge/regions';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { tokenizeText } from '@corklight/core/text';
import { isKnownWord, MIN_CORRECTED_LENGTHS } from './correctToken';

interface TermSpelling {
  text: string;
  /** The normalized letters of `text`, with no spaces. */
  letters: string;
}

/** Consecutive words of a text. `end` is exclusive. */
interface WordRun {
  start: number;
  end: number;
  tokens: string[];
}

const MAX_TERM_WORD_COUNT = 4;
/** A misread term still has this many of its first letters or, if it has several words, of its last. */
const AFFIX_LENGTH = 2;
const MIN_HIGH_CONFIDENCE = 0.95;
const MIN_TERM_LENGTH = 8;
const UNKNOWN_LETTERS_PER_EDIT = 3;

/** How far a term may be misread, and the shortest single word that is corrected. */
const HIGH_CONFIDENCE_LIMITS = {
  lettersPerEdit: 7,
  minWordLength: MIN_CORRECTED_LENGTHS.grapeOrPlace,
};
const LOW_CONFIDENCE_LIMITS = { lettersPerEdit: 5.5, minWordLength: MIN_TERM_LENGTH };

const getSpellingIndex = once(() => {
  const places = [...getRegionsByName().values(), ...getCountriesByName().values()];
  const isDistinctive = (text: string) =>
    tokenizeText(text)
      .filter(token => !isGenericWord(token))
      .join('').length >= MIN_TERM_LENGTH;
  const spellings = [
    ...getGrapesBySpelling().keys(),
    ...places.flatMap(({ name, aliases }) => [name, ...aliases]),
  ]
    .filter(isDistinctive)
    .map((text): TermSpelling => ({ text, letters: tokenizeText(text).join('') }));
  return {
    byPrefix: groupBy(spellings, ({ letters }) => letters.slice(0, AFFIX_LENGTH)),
    bySuffix: groupBy(
      spellings.filter(({ text }) => /[ -]/.test(text)),
      ({ letters }) => letters.slice(-AFFIX_LENGTH),
    ),
  };
});

function listWordRuns(text: string): WordRun[] {
  const words = [...text.matchAll(/\p{L}+/gu)];
  return range(words.length)
    .flatMap(firstIndex =>
      words.slice(firstIndex, firstIndex + MAX_TERM_WORD_COUNT).map(lastWord => ({
        start: words[firstIndex].index,
        end: lastWord.index + lastWord[0].length,
      })),
    )
    .filter(({ start, end }) => /^[\p{L} '’-]+$/u.test(text.slice(start, end)))
    .map(run => ({ ...run, tokens: tokenizeText(text.slice(run.start, run.end)) }));
}

/** Lists the terms that `run` spells exactly or nearly. */
function listReadings(
  run: WordRun,
  { lettersPerEdit, minWordLength }: typeof HIGH_CONFIDENCE_LIMITS,
) {
  const { byPrefix, bySuffix } = getSpellingIndex();
  const letters = run.tokens.join('');
  const unknownLength = run.tokens.filter(token => !isKnownWord(token)).join('').length;
  return [byPrefix[letters.slice(0, AFFIX_LENGTH)], bySuffix[letters.slice(-AFFIX_LENGTH)]]
    .flatMap((terms = []) =>
      terms.filter(
        term =>
          Math.abs(term.letters.length - letters.length) <= term.letters.length / lettersPerEdit,
      ),
    )
    .map(term => ({
      ...run,
      term,
      editCount: distance(letters, term.letters),
      isMisread: unknownLength > 0,
    }))
    .filter(
      ({ term, editCount }) =>
        editCount <= term.letters.length / lettersPerEdit &&
        editCount <= unknownLength / UNKNOWN_LETTERS_PER_EDIT &&
        (editCount === 0 || run.tokens.length > 1 || letters.length >= minWordLength),
    );
}

/**
 * Restores the grapes and places whose letters or spaces were misread: "Pinot Noix",
 * "Cannonaudiardegna". `confidence` is the recognizer's for the whole of `text`.
 */
export function respellTerms(text: string, confidence: number): string {
  const limits = confidence < MIN_HIGH_CONFIDENCE ? LOW_CONFIDENCE_LIMITS : HIGH_CONFIDENCE_LIMITS;
  const readings = listWordRuns(text).flatMap(run => listReadings(run, limits));
  const chosenReadings: typeof readings = [];
  for (const reading of sortBy(
    readings,
    ({ term, editCount }) => 2 * editCount - term.letters.length,
  )) {
    if (chosenReadings.every(({ start, end }) => end <= reading.start || reading.end <= start)) {
      chosenReadings.push(reading);
    }
  }
  return sortBy(chosenReadings, 'start')
    .filter(({ isMisread }) => isMisread)
    .reduceRight((result, { start, end, term }) => {
      const isUppercase = !/\p{Ll}/u.test(text.slice(start, end));
      return (
        result.slice(0, start) +
        (isUppercase ? term.text.toUpperCase() : term.text) +
        result.slice(end)
      );
    }, text);
}
