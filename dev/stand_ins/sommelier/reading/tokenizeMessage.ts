import { ARTICLES } from '@corklight/core/guide/guide';
import { isLikelyTypo } from '@corklight/core/guide/isLikelyTypo';
import { findFoods } from '@corklight/core/knowledge/foods';
import { listStyles } from '@corklight/core/knowledge/styles';
import { FOOD_ROWS } from '@corklight/core/knowledge/tables/foodGroups';
import { GLOSSARY_ROWS } from '@corklight/core/knowledge/tables/glossaryTerms';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { createSpeller } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { tokenizeText } from '@corklight/core/text';
import once from 'lodash/once';
import { listContentWords } from './vocabulary';

const WORDS_BY_SHORTHAND = new Map(
  Object.entries({
    u: 'you',
    ur: 'your',
    r: 'are',
    w: 'with',
    wat: 'what',
    wut: 'what',
    wats: 'whats',
    waht: 'what',
    wich: 'which',
    shud: 'should',
    shoud: 'should',
    tonite: 'tonight',
    rec: 'recommend',
    recs: 'recommend',
    smth: 'something',
    somthing: 'something',
    bf: 'boyfriend',
    gf: 'girlfriend',
    bday: 'birthday',
    gimme: 'give me',
    whts: 'whats',
    wht: 'what',
    hw: 'how',
    y: 'why',
    n: 'and',
    teh: 'the',
    wit: 'with',
    wth: 'with',
    abt: 'about',
    sumthing: 'something',
    dose: 'does',
    gud: 'good',
    gos: 'goes',
    sum: 'some',
    sth: 'something',
    ppl: 'people',
    tmrw: 'tomorrow',
    rly: 'really',
    bc: 'because',
    xmas: 'christmas',
    nye: 'new years',
    dunno: 'dont know',
  }),
);

/** The words on which the reading of a question depends. */
const QUESTION_WORDS = `
  recommend recommendation suggest suggestion similar difference between pronounce expensive cheap
  cheaper what which with should something anything wine bottle white sweet good goes birthday
  anniversary beginner tonight dinner friend girlfriend boyfriend restaurant temperature alcohol
  pregnant medication medicine antibiotics driving cellar under about drink taste really
`;

const MIN_DISH_TYPO_LENGTH = 6;
const MISSPELLED_TOO =
  /\bto(?= (?:sweet|expensive|pricey|heavy|strong|bitter|sour)\b)|(?<=\bnot )to(?= dry)/gi;

const getVocabulary = once(() => {
  const names = [
    ...listStyles().map(({ name }) => name),
    ...[...FOOD_ROWS, ...GLOSSARY_ROWS].map(([rowNames]) => rowNames),
  ];
  const targetWords = new Set(tokenizeText(`${names.join(' ')} ${QUESTION_WORDS}`));
  // The guide stands in for a dictionary, so that an ordinary word is not taken for a typo.
  const guideWords = ARTICLES.flatMap(({ paragraphs, phrasings, keywords }) =>
    tokenizeText([...paragraphs, ...phrasings, keywords].join(' ')),
  );
  return { targetWords, speller: createSpeller({ words: [...targetWords, ...guideWords] }) };
});

function correctToken(token: string): string {
  const { targetWords, speller } = getVocabulary();
  const corrections =
    speller.isKnown(token) || isEverydayWord(token) || listContentWords([token]).length === 0
      ? []
      : speller.listCorrections(token);
  return (
    corrections.find(
      correction =>
        targetWords.has(correction.word) &&
        isLikelyTypo(token, correction) &&
        // "Bunch" is no brunch.
        (token.length >= MIN_DISH_TYPO_LENGTH || findFoods(correction.word).length === 0),
    )?.word ?? token
  );
}

/** Canonical tokens, with contractions joined and misspelled styles, dishes and terms corrected. */
export function tokenizeMessage(text: string): string[] {
  return tokenizeName(
    text
      .replace(/\b(\w+)['’](?=(s|t|d|m|ve|ll|re)\b)/gi, '$1')
      .replace(MISSPELLED_TOO, 'too')
      .replace(/\bpink(?= champagne| prosecco)/gi, 'rosé')
      .replace(/^why not(?= \w)/i, 'what about'),
  ).flatMap(token => WORDS_BY_SHORTHAND.get(token)?.split(' ') ?? correctToken(token));
}

/** The canonical tokens of `text`, with a `.` between sentences and a `,` between clauses. */
export function canonicalizeClauses(text: string): string {
  const joinParts = (parts: string[], separator: string) => parts.filter(Boolean).join(separator);
  const canonicalizeSentence = (sentence: string) =>
    joinParts(
      sentence.split(/,| [-–—] /).map(clause => tokenizeMessage(clause).join(' ')),
      ' , ',
    );
  return joinParts(text.split(/[.;:!?\n]/).map(canonicalizeSentence), ' . ');
}
