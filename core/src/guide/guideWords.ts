import once from 'lodash/once';
import { tokenizeText } from '../text';
import { ARTICLES } from './guide';

const CAPITALIZED_WORD = /\p{Lu}\p{L}*/gu;

const getGuideWords = once(
  () =>
    new Set(
      ARTICLES.flatMap(({ paragraphs, phrasings, keywords }) =>
        tokenizeText(
          [...paragraphs, ...phrasings, keywords].join(' ').replace(CAPITALIZED_WORD, ''),
        ),
      ),
    ),
);

/** True if the guide writes `token` or its plural in lowercase, as an ordinary word and not a name. */
export function isGuideWord(token: string): boolean {
  return getGuideWords().has(token) || getGuideWords().has(`${token}s`);
}
