import { compact, dropRightWhile, max, meanBy, orderBy, upperFirst } from 'lodash';
import { getKnownTermTokens } from '@corklight/core/knowledge/findWineTerms';
import { toTitleCase } from '@corklight/core/toTitleCase';
import { listCloseReadings, type DecodedWord } from '../../matching/decodedWords';
import type { DecodedLine } from '../../matching/decodeLine';
import {
  BOILERPLATE_WORDS,
  FUNCTION_WORDS,
  isGenericWord,
  WINERY_PREFIXES,
  WINERY_SUFFIXES,
} from '@corklight/core/names/genericWords';
import { GIVEN_NAMES } from '../../matching/givenNames';
import { ESTATE_NOUNS, PRODUCER_WORDS } from '../../matching/lexiconNouns';
import { isTownAndCountry } from '../../matching/matchLabelWords';
import { listTerms, tokenizeWineText } from '../../matching/wineTokens';
import { isClearlyRead, MIN_EXACT_CONFIDENCE } from '../../ocr/orientation';
import { isFoundingStatement } from './bottleDetails';
import { isSentence, listLineTokens, listProperTokens, type DecodedLabelLine } from './lineRoles';
import { joinLetters } from './phraseFinder';

/** One name, which a label may set on several lines: "Baron / de la / Varière". */
export interface NameBlock {
  text: string;
  tokens: string[];
  prominence: number;
  confidence: number;
  /** True if it has a word such as Château, Fratelli or Vineyards. */
  isWinery: boolean;
  /** True if it is in quotation marks, follows Cuvée, ends with Vineyard or is only a place. */
  isSiteOrCuvee: boolean;
}

const MIN_NAME_CONFIDENCE = 0.7;
const MAX_NAME_LENGTH = 32;
const MAX_HEADLINE_NAME_LENGTH = 40;
/** Two shorter known words with no space between them are more likely one unknown name. */
const MIN_STANDALONE_WORD_LENGTH = 7;
/** Lines of one name are at most this far apart, as a multiple of their mean height. */
const MAX_LINE_SPACING = 1.9;
const MIN_SIMILAR_HEIGHT_RATIO = 0.8;
/** Adjectives, titles and nouns that the rest of a name follows. */
const LEADING_WORD_PATTERN =
  /^((grand|haut|petit|saint)e?s?|san|sant[ao]|sao|dona?|casa|villa|hacienda|masseria|agricola)$/;
/** A short word of legal text, such as "alc" or "vin", occurs inside a name by chance. */
const MIN_JOINED_WORD_LENGTH = 5;
/** A year of this century at either end of a name is the vintage. An older one can be a brand. */
const VINTAGE_PATTERN = /^20\d\d\W*|\W*20\d\d$/g;
const ACCENTED_WORDS = new Map([
  ['Chateau', 'Château'],
  ['Cuvee', 'Cuvée'],
  ['Freres', 'Frères'],
  ['Pere', 'Père'],
  ['Vina', 'Viña'],
]);

function isCommonWord({ tokens }: DecodedWord): boolean {
  return (
    tokens.join('').length > 4 &&
    tokens.every(token => isGenericWord(token) || getKnownTermTokens().includes(token))
  );
}

function isSpaceDropped(previous: DecodedWord, word: DecodedWord): boolean {
  return (
    word.text.length > 1 &&
    (isCommonWord(previous) ||
      isCommonWord(word) ||
      Math.max(previous.text.length, word.text.length) >= MIN_STANDALONE_WORD_LENGTH)
  );
}

/** Fixes common words. A name keeps its letters and spaces: the catalog may lack it. */
function spellWord({ text, tokens, readings }: DecodedWord, isLineClear: boolean): string {
  const ownTokens = tokenizeWineText(text);
  const letters = ownTokens.join('');
  const noun = readings
    .map(reading => reading.join(' '))
    .find(word => ESTATE_NOUNS.has(word) && word.length === letters.length);
  if (noun && noun !== letters && !isLineClear) {
    return noun;
  }
  const isRespelled =
    letters === tokens.join('') ? tokens.length > ownTokens.length : tokens.every(isGenericWord);
  return isRespelled ? tokens.join(' ') : text;
}

/** Restores dropped spaces. */
function formatLine(line: DecodedLabelLine): string {
  const { words } = line;
  const parts = words.map((word, index) => {
    const isSpaceMissing = index > 0 && isSpaceDropped(words[index - 1], word);
    const separator = index === 0 ? '' : word.separator || (isSpaceMissing ? ' ' : '');
    return separator + spellWord(word, isClearlyRead(line));
  });
  return parts
    .join('')
    .replace(VINTAGE_PATTERN, '')
    .replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/\s*&\s*/g, ' & ');
}

function isMisreadCommonPhrase(word: DecodedWord): boolean {
  return listCloseReadings(word).some(reading => listProperTokens(reading).length === 0);
}

/** True if a word of `line` is not generic, not a wine term, and not a misreading of a long one. */
function hasProperWord(line: DecodedLabelLine): boolean {
  const properTokens = listProperTokens(listLineTokens(line)).filter(token =>
    /[a-z]{3}/.test(token),
  );
  return line.words.some(
    word =>
      word.tokens.some(token => properTokens.includes(token)) &&
      (line.confidence >= MIN_EXACT_CONFIDENCE || !isMisreadCommonPhrase(word)),
  );
}

/** True if the decoder split the word at `index` off a name, as it does the "le" of Lamiable. */
function isWordPart({ words }: DecodedLine, index: number): boolean {
  const joinedWords = compact([
    words[index].separator === '' && words[index - 1],
    words[index + 1]?.separator === '' && words[index + 1],
  ]);
  const isWholeWord = (word: DecodedWord) =>
    isCommonWord(word) || (word.text.length > 1 && word.tokens.every(isGenericWord));
  return words[index].text.length < MIN_JOINED_WORD_LENGTH && !joinedWords.every(isWholeWord);
}

/** A final "by" either introduces another name or ends this one: La Tour de By. */
function isOpenEnded(line: DecodedLabelLine): boolean {
  const lastToken = listLineTokens(line).at(-1) ?? '';
  const isLeadingWord =
    WINERY_PREFIXES.has(lastToken) ||
    (FUNCTION_WORDS.has(lastToken) && lastToken !== 'by') ||
    LEADING_WORD_PATTERN.test(lastToken);
  const letters = joinLetters(line.text);
  return (
    (isLeadingWord && !isWordPart(line, line.words.length - 1)) ||
    letters === 'cuvee' ||
    (GIVEN_NAMES.has(letters) && line.prominence < 1)
  );
}

function listBoilerplateTokens(line: DecodedLine): string[] {
  return line.words
    .flatMap((word, index) => (isWordPart(line, index) ? [] : word.tokens))
    .filter(token => token.length > 2 && BOILERPLATE_WORDS.has(token));
}

export function hasBoilerplate(line: DecodedLine): boolean {
  return listBoilerplateTokens(line).length > 0;
}

function isWineryName(tokens: string[]): boolean {
  return (
    WINERY_PREFIXES.has(tokens[0]) ||
    WINERY_SUFFIXES.has(tokens[tokens.length - 1]) ||
    tokens.some(token => PRODUCER_WORDS.has(token))
  );
}

/** "Vignerons de Mancey" and "Three Wine Company" are names, although legal text has their words. */
function isLegalText(line: DecodedLabelLine): boolean {
  const isNameWord = (token: string) =>
    PRODUCER_WORDS.has(token) || (token === 'wine' && isWineryName(listLineTokens(line)));
  return !listBoilerplateTokens(line).every(isNameWord);
}

function isNameLine(line: DecodedLabelLine): boolean {
  const isProse = line.text.length > MAX_NAME_LENGTH || isSentence(line);
  return (
    line.confidence >= MIN_NAME_CONFIDENCE &&
    /\p{L}{2}/u.test(line.text) &&
    !/%|\d\s?[mc]l/i.test(line.text) &&
    (!isProse || (line.prominence === 1 && line.text.length <= MAX_HEADLINE_NAME_LENGTH)) &&
    !isLegalText(line) &&
    !isFoundingStatement(line.text) &&
    !isTownAndCountry(line)
  );
}

function continuesName(previous: DecodedLabelLine, line: DecodedLabelLine): boolean {
  const tokens = listLineTokens(line);
  const heights = [previous.height, line.height];
  if (line.y - previous.y > (MAX_LINE_SPACING * (previous.height + line.height)) / 2) {
    return false;
  }
  const isSameTypeSize = Math.min(...heights) >= MIN_SIMILAR_HEIGHT_RATIO * Math.max(...heights);
  const isSameCase = /\p{Ll}{3}/u.test(previous.text) === /\p{Ll}{3}/u.test(line.text);
  return (
    (isOpenEnded(previous) &&
      line.height >= previous.height / 2 &&
      (listTerms(tokens).length === 0 || hasProperWord(line) || line.prominence === 1)) ||
    (hasProperWord(previous) &&
      !WINERY_PREFIXES.has(tokens[0]) &&
      (tokens.every(isGenericWord) || (isSameTypeSize && isSameCase && hasProperWord(line))))
  );
}

function createBlock(lines: DecodedLabelLine[]): NameBlock {
  const tokens = lines.flatMap(listLineTokens);
  // The last word is never a function word: La Tour de By.
  const text = toTitleCase(lines.map(formatLine).join(' ')).replace(/(?<= )\p{L}+$/u, upperFirst);
  return {
    text: text.replace(/\p{L}+/gu, word => ACCENTED_WORDS.get(word) ?? word),
    tokens,
    prominence: max(lines.map(line => line.prominence)) ?? 0,
    confidence: meanBy(lines, 'confidence'),
    isSiteOrCuvee:
      lines.some(line => /^["“«]/.test(line.text)) ||
      /^cuvee |(?<!family|estate) vineyard$/.test(tokens.join(' ')) ||
      listTerms(tokens).some(term => term.tokens.length === tokens.length),
    isWinery: isWineryName(tokenizeWineText(text)),
  };
}

/** Returns the proper names among `lines`, which run from top to bottom, largest first. */
export function findNameBlocks(lines: DecodedLabelLine[]): NameBlock[] {
  const groups: DecodedLabelLine[][] = [];
  for (const line of lines.filter(isNameLine)) {
    const group = groups.at(-1);
    if (group && continuesName(group[group.length - 1], line)) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  const blocks = groups.flatMap(group => {
    // A name does not end with "de".
    const block = createBlock(
      dropRightWhile(group, line => isOpenEnded(line) && !hasProperWord(line)),
    );
    return group.some(hasProperWord) || (block.isWinery && !block.tokens.every(isGenericWord))
      ? [block]
      : [];
  });
  return orderBy(blocks, 'prominence', 'desc');
}
