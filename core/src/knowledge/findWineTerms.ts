import once from 'lodash/once';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { tokenizeText } from '../text';
import { getGrapesByName, type Grape } from './grapes';
import {
  listStyleTerms,
  listSweetnessTerms,
  listTypeTerms,
  type StyleTerm,
  type SweetnessTerm,
  type TypeTerm,
} from './labelTerms';
import { createPhraseIndex, findPhrases, type PhraseMatch } from './phraseIndex';
import { type Country, getCountriesByName, getRegionsByName, type Region } from './regions';
import { PROPER_NAME_PREFIXES, PROPER_NAME_SUFFIXES } from './tables/properNames';

type TermRecord = Grape | Region | Country | TypeTerm | SweetnessTerm | StyleTerm;

/** A canonical record with the normalized tokens that it covered in the text. */
export type Matched<Value> = Value & { tokens: string[] };

export interface WineTerms {
  grapes: Matched<Grape>[];
  regions: Matched<Region>[];
  countries: Matched<Country>[];
  types: Matched<TypeTerm>[];
  sweetnessTerms: Matched<SweetnessTerm>[];
  styleTerms: Matched<StyleTerm>[];
}

const getTermEntries = once((): Matched<TermRecord>[] => {
  const records = [
    ...getGrapesByName().values(),
    ...getRegionsByName().values(),
    ...getCountriesByName().values(),
    ...listTypeTerms(),
    ...listSweetnessTerms(),
    ...listStyleTerms(),
  ];
  const entries = records.flatMap(record =>
    [record.name, ...record.aliases].map(phrase => ({ ...record, tokens: tokenizeText(phrase) })),
  );
  return uniqBy(entries, ({ kind, name, tokens }) => [kind, name, ...tokens].join());
});

const getTermIndex = once(() => createPhraseIndex(getTermEntries()));

/** Every normalized token of every known term, for correcting OCR errors. */
export const getKnownTermTokens = once(() => uniq(getTermEntries().flatMap(entry => entry.tokens)));

/** True for a single word such as the "Blanc" of "Cheval Blanc" or the "Dry" of "Dry River". */
function isInsideProperName(tokens: string[], { startIndex, endIndex }: PhraseMatch<unknown>) {
  return (
    endIndex - startIndex === 1 &&
    (PROPER_NAME_PREFIXES.has(tokens[startIndex - 1]) || PROPER_NAME_SUFFIXES.has(tokens[endIndex]))
  );
}

function addUnique<Term extends TermRecord>(list: Term[], term: Term): void {
  if (!list.some(({ name }) => name === term.name)) {
    list.push(term);
  }
}

function addTerm(terms: WineTerms, term: Matched<TermRecord>): void {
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

/** Finds the terms in normalized `tokens`. Each list is in text order and has a record once. */
export function findTermsInTokens(tokens: string[]): WineTerms {
  const terms: WineTerms = {
    grapes: [],
    regions: [],
    countries: [],
    types: [],
    sweetnessTerms: [],
    styleTerms: [],
  };
  for (const match of findPhrases(getTermIndex(), tokens)) {
    for (const term of match.entries) {
      const isOrdinaryWord = term.kind !== 'grape' && term.kind !== 'region';
      if (!isOrdinaryWord || !isInsideProperName(tokens, match)) {
        addTerm(terms, term);
      }
    }
  }
  return terms;
}

/** Finds the terms in free text. Each list has the longest match first, then follows the text. */
export function findWineTerms(text: string): WineTerms {
  const terms = findTermsInTokens(tokenizeText(text));
  const lists: Matched<TermRecord>[][] = Object.values(terms);
  lists.forEach(list => list.sort((first, second) => second.tokens.length - first.tokens.length));
  return terms;
}

/** True if the regions are the same or one contains the other, as Bordeaux contains Pauillac. */
export function areRegionsCompatible(first: Region, second: Region): boolean {
  return first.path.includes(second.name) || second.path.includes(first.name);
}
