import { ARTICLES } from '@corklight/core/guide/guide';
import { isGuideWord } from '@corklight/core/guide/guideWords';
import { isLikelyTypo } from '@corklight/core/guide/isLikelyTypo';
import { PAST_TIME } from '@corklight/core/guide/searchTerms';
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
    wot: 'what',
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
const DERIVED_WORD = /^(\w{4,}?)(?:able|ish|ness|less|ful|est|ing|ed|ly)$/;
const MISSPELLED_TOO =
  /\bto(?= (?:sweet|expensive|pricey|heavy|strong|bitter|sour)\b)|(?<=\bnot )to(?= dry)/gi;

const getVocabulary = once(() => {
  const wineNames = [
    ...listStyles().map(({ name }) => name),
    ...GLOSSARY_ROWS.map(([names]) => names),
  ];
  const wineWords = new Set(tokenizeText(`${wineNames.join(' ')} ${QUESTION_WORDS}`));
  const targetWords = new Set([
    ...wineWords,
    ...FOOD_ROWS.flatMap(([names]) => tokenizeText(names)),
  ]);
  // The guide stands in for a dictionary, so that an ordinary word is not taken for a typo.
  const guideWords = ARTICLES.flatMap(({ paragraphs, phrasings, keywords }) =>
    tokenizeText([...paragraphs, ...phrasings, keywords].join(' ')),
  );
  return {
    wineWords,
    targetWords,
    speller: createSpeller({ words: [...targetWords, ...guideWords] }),
  };
});

/** True for "chillable", which is no misspelled Chablis. */
function isDerivedWord(token: string): boolean {
  const root = DERIVED_WORD.exec(token)?.[1];
  return root !== undefined && (isGuideWord(root) || isGuideWord(`${root}e`));
}

function correctToken(token: string): string {
  const { wineWords, targetWords, speller } = getVocabulary();
  const corrections =
    speller.isKnown(token) ||
    isDerivedWord(token) ||
    isEverydayWord(token) ||
    listContentWords([token]).length === 0
      ? []
      : speller.listCorrections(token);
  return (
    corrections.find(
      correction =>
        targetWords.has(correction.word) &&
        isLikelyTypo(token, correction) &&
        // "Bunch" is no brunch.
        (token.length >= MIN_DISH_TYPO_LENGTH || wineWords.has(correction.word)),
    )?.word ?? token
  );
}

/** Canonical tokens, with contractions joined and misspelled styles, dishes and terms corrected. */
export function tokenizeMessage(text: string): string[] {
  return tokenizeName(
    text
      .replace(/\b(\w+)['’](?=(s|t|d|m|ve|ll|re)\b)/gi, '$1')
      .replace(MISSPELLED_TOO, 'too')
      .replace(PAST_TIME, 'yesterday')
      .replace(/(?<=\b(?:wine|good|something|red|white) )4(?= [a-z])/gi, 'for')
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
