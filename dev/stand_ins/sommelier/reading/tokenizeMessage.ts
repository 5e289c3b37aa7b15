import { ARTICLES } from '@corklight/core/guide/guide';
import { listStyles } from '@corklight/core/knowledge/styles';
import { FOOD_ROWS } from '@corklight/core/knowledge/tables/foodGroups';
import { GLOSSARY_ROWS } from '@corklight/core/knowledge/tables/glossaryTerms';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { createSpeller } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { tokenizeText } from '@corklight/core/text';
import once from 'lodash/once';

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
  }),
);

const getVocabulary = once(() => {
  const names = [
    ...listStyles().map(({ name }) => name),
    ...[...FOOD_ROWS, ...GLOSSARY_ROWS].map(([rowNames]) => rowNames),
  ];
  const targetWords = new Set(
    tokenizeText(`${names.join(' ')} recommend suggest similar difference`),
  );
  // The guide stands in for a dictionary, so that an ordinary word is not taken for a typo.
  const guideWords = ARTICLES.flatMap(({ paragraphs, phrasings, keywords }) =>
    tokenizeText([...paragraphs, ...phrasings, keywords].join(' ')),
  );
  return { targetWords, speller: createSpeller({ words: [...targetWords, ...guideWords] }) };
});

function correctToken(token: string): string {
  const { targetWords, speller } = getVocabulary();
  const corrections =
    speller.isKnown(token) || isEverydayWord(token) ? [] : speller.listCorrections(token);
  return (
    corrections.find(({ word, isReliable }) => isReliable && targetWords.has(word))?.word ?? token
  );
}

/** Canonical tokens, with contractions joined and misspelled styles, dishes and terms corrected. */
export function tokenizeMessage(text: string): string[] {
  return tokenizeName(text.replace(/\b(\w+)['’](?=(s|t|d|m|ve|ll|re)\b)/gi, '$1')).map(
    token => WORDS_BY_SHORTHAND.get(token) ?? correctToken(token),
  );
}
