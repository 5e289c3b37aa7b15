import { max, orderBy } from 'lodash';
import { getKnownTermTokens } from '@corklight/core/knowledge/findWineTerms';
import { toTitleCase } from '../../../catalog/names/toTitleCase';
import type { DecodedWord } from '../matching/decodedWords';
import type { DecodedLine } from '../matching/decodeLine';
import {
  BOILERPLATE_WORDS,
  FUNCTION_WORDS,
  isGenericWord,
  WINERY_PREFIXES,
  WINERY_SUFFIXES,
} from '../matching/genericWords';
import { listTerms, removeTerms, tokenizeWineText } from '../matching/wineTokens';
import { measureLegibility, type LabelLine } from './labelLayout';

export type DecodedLabelLine = LabelLine & DecodedLine;

/** One name, which a label may set on several lines: "Baron / de la / Varière". */
export interface NameBlock {
  text: string;
  tokens: string[];
  prominence: number;
  /** See `measureLegibility`. */
  legibility: number;
  /** True if it starts with a word such as Château, or ends with one such as Vineyards. */
  isWinery: boolean;
}

const MIN_NAME_CONFIDENCE = 0.7;
const MAX_NAME_LENGTH = 32;
/** Lines of one name are at most this far apart, as a multiple of their mean height. */
const MAX_LINE_SPACING = 1.9;
const MIN_SIMILAR_HEIGHT_RATIO = 0.8;
const ACCENTED_WORDS = new Map([
  ['Chateau', 'Château'],
  ['Cuvee', 'Cuvée'],
  ['Freres', 'Frères'],
  ['Pere', 'Père'],
  ['Vina', 'Viña'],
]);

export function listLineTokens({ words }: DecodedLine): string[] {
  return words.flatMap(word => word.tokens);
}

function isCommonWord({ tokens }: DecodedWord): boolean {
  return (
    tokens.join('').length > 4 &&
    tokens.every(token => isGenericWord(token) || getKnownTermTokens().includes(token))
  );
}

/** Restores dropped spaces and fixes common words. A name keeps its letters: the catalog may lack it. */
function formatWords(words: DecodedWord[]): string {
  const parts = words.map((word, index) => {
    const ownTokens = tokenizeWineText(word.text);
    const isRespelled =
      ownTokens.join(' ') !== word.tokens.join(' ') &&
      (isCommonWord(word) || ownTokens.join('') === word.tokens.join(''));
    const isSpaceMissing = index > 0 && (isCommonWord(word) || isCommonWord(words[index - 1]));
    const separator = index === 0 ? '' : word.separator || (isSpaceMissing ? ' ' : '');
    return separator + (isRespelled ? word.tokens.join(' ') : word.text);
  });
  return parts
    .join('')
    .replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/\s*&\s*/g, ' & ');
}

function hasProperWord(tokens: string[]): boolean {
  return removeTerms(tokens, listTerms(tokens)).some(
    token => /[a-z]{3}/.test(token) && !isGenericWord(token),
  );
}

function isOpenEnded(line: DecodedLabelLine): boolean {
  const lastToken = listLineTokens(line).at(-1) ?? '';
  return WINERY_PREFIXES.has(lastToken) || FUNCTION_WORDS.has(lastToken);
}

function isNameLine(line: DecodedLabelLine): boolean {
  return (
    line.confidence >= MIN_NAME_CONFIDENCE &&
    /\p{L}{2}/u.test(line.text) &&
    line.text.length <= MAX_NAME_LENGTH &&
    !listLineTokens(line).some(token => token.length > 2 && BOILERPLATE_WORDS.has(token))
  );
}

function continuesName(previous: DecodedLabelLine, line: DecodedLabelLine): boolean {
  const tokens = listLineTokens(line);
  const heights = [previous.height, line.height];
  if (line.y - previous.y > (MAX_LINE_SPACING * (previous.height + line.height)) / 2) {
    return false;
  }
  const isSameTypeSize = Math.min(...heights) >= MIN_SIMILAR_HEIGHT_RATIO * Math.max(...heights);
  return (
    isOpenEnded(previous) ||
    (hasProperWord(listLineTokens(previous)) &&
      !WINERY_PREFIXES.has(tokens[0]) &&
      (tokens.every(isGenericWord) || (isSameTypeSize && hasProperWord(tokens))))
  );
}

function createBlock(lines: DecodedLabelLine[]): NameBlock {
  const tokens = lines.flatMap(listLineTokens);
  const text = toTitleCase(lines.map(line => formatWords(line.words)).join(' '));
  return {
    text: text.replace(/\p{L}+/gu, word => ACCENTED_WORDS.get(word) ?? word),
    tokens,
    prominence: max(lines.map(line => line.prominence)) ?? 0,
    legibility: measureLegibility(lines),
    isWinery: WINERY_PREFIXES.has(tokens[0]) || WINERY_SUFFIXES.has(tokens[tokens.length - 1]),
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
  const blocks = groups
    .map(createBlock)
    .filter(
      ({ tokens, isWinery }) => hasProperWord(tokens) || (isWinery && !tokens.every(isGenericWord)),
    );
  return orderBy(blocks, 'prominence', 'desc');
}
