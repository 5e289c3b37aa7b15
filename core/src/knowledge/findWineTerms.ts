import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { memoizeBounded } from '../memoizeBounded';
import { tokenizeText } from '../text';
import type { Grape } from './grapes';
import type { StyleTerm, SweetnessTerm, TypeTerm } from './labelTerms';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import type { Country, Region } from './regions';
import { AMBIGUOUS_TOKENS, PROPER_NAME_PREFIXES, PROPER_NAME_SUFFIXES } from './tables/properNames';
import { getTermPhrases, type TermRecord } from './termPhrases';

/** A canonical record with the normalized tokens that it covered in the text. */
export type Matched<Value> = Value & { tokens: string[] };

type Term = Matched<TermRecord>;

type FieldKind = keyof typeof AMBIGUOUS_TOKENS;

export interface WineTerms {
  grapes: Matched<Grape>[];
  regions: Matched<Region>[];
  countries: Matched<Country>[];
  types: Matched<TypeTerm>[];
  sweetnessTerms: Matched<SweetnessTerm>[];
  styleTerms: Matched<StyleTerm>[];
}

const getTermIndex = once(() => createPhraseIndex(getTermPhrases()));

/** Every normalized token of every known term, for correcting OCR errors. */
export const getKnownTermTokens = once(() =>
  uniq(getTermPhrases().flatMap(({ term }) => term?.tokens ?? [])),
);

/** True for a single token such as the "Blanc" of "Cheval Blanc" or the "Dry" of "Dry River". */
function isInsideProperName(tokens: string[], index: number): boolean {
  return (
    PROPER_NAME_PREFIXES.has(tokens[index - 1] ?? '') ||
    PROPER_NAME_SUFFIXES.has(tokens[index + 1] ?? '')
  );
}

function isFalseMatch(term: Term, tokens: string[], index: number, fieldKind?: FieldKind): boolean {
  if (term.tokens.length > 1) {
    return false;
  }
  if (term.kind === 'grape' || term.kind === 'region') {
    return term.kind !== fieldKind && AMBIGUOUS_TOKENS[term.kind].has(tokens[index] ?? '');
  }
  return isInsideProperName(tokens, index);
}

function addUnique<Value extends Term>(list: Value[], term: Value): void {
  if (!list.some(({ name }) => name === term.name)) {
    list.push(term);
  }
}

function addTerm(terms: WineTerms, term: Term): void {
  switch (term.kind) {
    case 'grape':
      return addUnique(terms.grapes, term);
    case 'region':
      return addUnique(terms.regions, term);
    case 'country':
      return addUnique(terms.countries, term);
    case 'type':
      return addUnique(terms.types, term);
    case 'sweetness':
      return addUnique(terms.sweetnessTerms, term);
    case 'style':
      return addUnique(terms.styleTerms, term);
  }
}

/**
 * Finds the terms in normalized `tokens`. Each list is in text order and has a record once.
 * `fieldKind` states that the tokens are a grape or region field, where "Melon" or "Orange" count.
 */
export function findTermsInTokens(tokens: string[], fieldKind?: FieldKind): WineTerms {
  const terms: WineTerms = {
    grapes: [],
    regions: [],
    countries: [],
    types: [],
    sweetnessTerms: [],
    styleTerms: [],
  };
  for (const match of findPhrases(getTermIndex(), tokens)) {
    for (const { term } of match.entries) {
      if (term && !isFalseMatch(term, tokens, match.startIndex, fieldKind)) {
        addTerm(terms, term);
      }
    }
  }
  return terms;
}

export function startsWithWineTerm(tokens: string[]): boolean {
  const match = findPhrases(getTermIndex(), tokens).at(0);
  return match?.startIndex === 0 && match.entries.some(({ term }) => term !== null);
}

function createFieldReader(fieldKind?: FieldKind) {
  return memoizeBounded(text => findTermsInTokens(tokenizeText(text), fieldKind));
}

const FIELD_READERS = {
  grape: createFieldReader('grape'),
  region: createFieldReader('region'),
  other: createFieldReader(),
};

/** Cached, because a catalog repeats its regions, countries and grapes. Do not change the result. */
export function findFieldTerms(text: string, fieldKind?: FieldKind): WineTerms {
  return FIELD_READERS[fieldKind ?? 'other'](text);
}

/** Finds the terms in free text. Each list has the longest match first, then follows the text. */
export function findWineTerms(text: string): WineTerms {
  const terms = findTermsInTokens(tokenizeText(text));
  const lists: Term[][] = Object.values(terms);
  lists.forEach(list => list.sort((first, second) => second.tokens.length - first.tokens.length));
  return terms;
}

/** True if the regions are the same or one contains the other, as Bordeaux contains Pauillac. */
export function areRegionsCompatible(first: Region, second: Region): boolean {
  return first.path.includes(second.name) || second.path.includes(first.name);
}
