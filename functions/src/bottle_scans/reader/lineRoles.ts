import {
  isGenericWord,
  WINERY_PREFIXES,
  WINERY_SUFFIXES,
} from '@corklight/core/names/genericWords';
import type { DecodedLine } from '../../matching/decodeLine';
import { FAMILY_WORDS } from '../../matching/lexiconNouns';
import { listTerms, removeTerms } from '../../matching/wineTokens';
import type { LabelLine } from './labelLayout';

export type DecodedLabelLine = LabelLine & DecodedLine;

const BOTTLING_PATTERN =
  /\b(bouteilles?|bottled|produced|vinted|cellared|imported|imbottigliato|embotellado|elaborado|engarrafado|abgefullt)\b/;
const AGENT_PREPOSITIONS = ['par', 'by', 'da', 'dal', 'dall', 'dalla', 'por', 'von'];
const BUSINESS_PATTERN =
  /\b(proprietaires?|viticulteurs?|recoltants?|negociants?|vignerons?|eleveurs?|scea|earl|sarl|srl|spa|lda|gmbh|ltd|abfuller)\b/;
const POSTAL_CODE_PATTERN = /(?<!\d)\d{5}[\s-]*\p{L}{3}/u;
/** The bottler's name and town can follow "bottled by" on this many lines, in type of about its size. */
export const ADDRESS_LINE_COUNT = 2;
const MAX_ADDRESS_HEIGHT_RATIO = 1.25;
/** A line with more letters outside wine terms and legal wording is a sentence. */
const MAX_NAME_LETTER_COUNT = 20;

export function listLineTokens({ words }: DecodedLine): string[] {
  return words.flatMap(word => word.tokens);
}

/** Returns the tokens that are neither generic words nor wine terms. */
export function listProperTokens(tokens: string[]): string[] {
  return removeTerms(tokens, listTerms(tokens)).filter(token => !isGenericWord(token));
}

export function hasWineryWord(line: DecodedLine): boolean {
  const tokens = listLineTokens(line);
  return (
    tokens.some(token => WINERY_PREFIXES.has(token) || FAMILY_WORDS.has(token)) ||
    WINERY_SUFFIXES.has(tokens[tokens.length - 1])
  );
}

/** True if `line` has only wine terms, legal wording and numbers, and so is no part of a name. */
export function isDescription(line: DecodedLine): boolean {
  const properTokens = listProperTokens(listLineTokens(line));
  return !hasWineryWord(line) && properTokens.every(token => /^\d/.test(token));
}

/** Returns the tokens after "bottled by", or null if `line` is no such statement. */
function findBottlerTokens(line: DecodedLine): string[] | null {
  const tokens = listLineTokens(line);
  const index = tokens.findIndex(token => AGENT_PREPOSITIONS.includes(token));
  return index > 0 && BOTTLING_PATTERN.test(tokens.slice(0, index).join(' '))
    ? tokens.slice(index + 1)
    : null;
}

function continuesBottler(first: DecodedLabelLine, line: DecodedLabelLine): boolean {
  const bottlerTokens = findBottlerTokens(first);
  return (
    bottlerTokens !== null &&
    (line === first || bottlerTokens.length === 0 || line.text.includes(',')) &&
    line.height <= MAX_ADDRESS_HEIGHT_RATIO * first.height
  );
}

/** True if `line` says where a bottler or importer is. `lines` run from top to bottom. */
export function isAddress(line: DecodedLabelLine, lines: DecodedLabelLine[]): boolean {
  const index = lines.indexOf(line);
  const tokens = listLineTokens(line);
  const isInBottlerStatement = lines
    .slice(Math.max(0, index - ADDRESS_LINE_COUNT), index + 1)
    .some(first => continuesBottler(first, line));
  const describesWine = listTerms(tokens).some(
    ({ kind }) => kind === 'grape' || kind === 'type' || kind === 'sweetness',
  );
  return (
    !describesWine &&
    (isInBottlerStatement ||
      BUSINESS_PATTERN.test(tokens.join(' ')) ||
      POSTAL_CODE_PATTERN.test(line.text))
  );
}

export function isSentence(line: DecodedLine): boolean {
  const letters = listProperTokens(listLineTokens(line)).join('').replace(/\d/g, '');
  return letters.length > MAX_NAME_LETTER_COUNT;
}
