import { getKnownTermTokens } from '@corklight/core/knowledge/findWineTerms';
import { getTermPhrases } from '@corklight/core/knowledge/termPhrases';
import { listGenericWords } from '@corklight/core/names/genericWords';
import { ALPHABET } from './characterLattice';
import { ESTATE_NOUNS, LEGAL_PHRASES, PRODUCER_WORDS, STATEMENT_WORDS } from './lexiconNouns';
import type { TitleVocabulary, WineIndex } from './wineIndex';
import { ABBREVIATIONS, tokenizeWineText } from './wineTokens';

export interface LexiconEntry {
  /** Lowercase letters and digits, with no spaces. */
  spelling: string;
  tokens: string[];
  /** The negative log-probability of the entry being on a label. */
  cost: number;
}

/** The words that a label may carry, sorted by spelling so that they can be walked as a trie. */
export interface Lexicon {
  entries: LexiconEntry[];
  /** For each entry, the length of the prefix that it shares with the previous one. */
  sharedPrefixLengths: Uint8Array;
  /** All spellings in one array, as indexes into `ALPHABET`. A walk over `entries` misses the cache. */
  symbols: Uint8Array;
  /** Entry i runs from element i to element i + 1. */
  symbolOffsets: Uint32Array;
}

export const MAX_SPELLING_LENGTH = 32;
const GENERIC_WORD_COST = 3.5;
const ESTATE_NOUN_COST = 5;
const MAX_TERM_COST = 8;
const TERM_PHRASE_COST = 6;
const WINERY_PHRASE_COST = 11;
/** The recognizer drops the superscript of "1er Cru", or merges it with the digit into a P. */
const PREMIER_CRU_ENTRIES = ['1cru', 'icru', 'pcru'].map(spelling => ({
  spelling,
  tokens: ['premier', 'cru'],
  cost: TERM_PHRASE_COST,
}));

function getSharedPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}

function compareSpellings(first: LexiconEntry, second: LexiconEntry): number {
  return first.spelling < second.spelling ? -1 : Number(first.spelling !== second.spelling);
}

function createPhraseEntries(tokenLists: string[][], cost: number): LexiconEntry[] {
  return tokenLists
    .filter(tokens => tokens.length > 1)
    .map(tokens => ({ spelling: tokens.join(''), tokens, cost }));
}

/** A name made of short words, such as La Tour de By, survives a misread letter only as a whole. */
export function listWineryPhraseEntries(wineryPhrases: string[]): LexiconEntry[] {
  const phrases = wineryPhrases.map(phrase => phrase.split(' '));
  return createPhraseEntries(phrases, WINERY_PHRASE_COST);
}

export function createLexicon(
  vocabulary: TitleVocabulary,
  getRarity: WineIndex['getRarity'],
): Lexicon {
  const tokenCosts = new Map(vocabulary.tokens.map(token => [token, getRarity(token)]));
  for (const token of [...getKnownTermTokens(), ...PRODUCER_WORDS, ...STATEMENT_WORDS]) {
    tokenCosts.set(token, Math.min(getRarity(token), MAX_TERM_COST));
  }
  ESTATE_NOUNS.forEach(token =>
    tokenCosts.set(token, Math.min(getRarity(token), ESTATE_NOUN_COST)),
  );
  for (const token of [...listGenericWords(), ...ABBREVIATIONS.keys()]) {
    tokenCosts.set(token, ABBREVIATIONS.has(token) ? MAX_TERM_COST : GENERIC_WORD_COST);
  }
  const wordEntries = [...tokenCosts].map(([spelling, cost]) => ({
    spelling,
    tokens: [ABBREVIATIONS.get(spelling) ?? spelling],
    cost,
  }));

  const termPhrases = getTermPhrases().flatMap(({ term }) => (term ? [term.tokens] : []));
  const phraseEntries = [
    ...listWineryPhraseEntries(vocabulary.wineryPhrases),
    ...createPhraseEntries(LEGAL_PHRASES, GENERIC_WORD_COST),
    ...createPhraseEntries(termPhrases, TERM_PHRASE_COST).map(entry => ({
      ...entry,
      tokens: tokenizeWineText(entry.tokens.join(' ')),
    })),
  ];
  return compileLexicon([...wordEntries, ...phraseEntries, ...PREMIER_CRU_ENTRIES]);
}

export function compileLexicon(allEntries: LexiconEntry[]): Lexicon {
  const entries = allEntries
    .filter(
      ({ spelling }) => spelling.length <= MAX_SPELLING_LENGTH && /^[a-z0-9]+$/.test(spelling),
    )
    .sort(compareSpellings);
  const sharedPrefixLengths = Uint8Array.from(entries, ({ spelling }, index) =>
    getSharedPrefixLength(spelling, entries[index - 1]?.spelling ?? ''),
  );
  const letters = entries.map(({ spelling }) => spelling).join('');
  const symbols = new Uint8Array(letters.length).map((_symbol, index) =>
    ALPHABET.indexOf(letters[index]),
  );
  const symbolOffsets = new Uint32Array(entries.length + 1);
  entries.forEach(({ spelling }, index) => {
    symbolOffsets[index + 1] = symbolOffsets[index] + spelling.length;
  });
  return { entries, sharedPrefixLengths, symbols, symbolOffsets };
}
