import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { normalizeText, tokenizeText } from '../text';
import { getGrapesBySpelling, type Grape } from './grapes';
import {
  listStyleTerms,
  listSweetnessTerms,
  listTypeTerms,
  type StyleTerm,
  type SweetnessTerm,
  type TypeTerm,
} from './labelTerms';
import { type Country, getCountriesByName, getRegionsByName, type Region } from './regions';
import { FOOD_ROWS } from './tables/foodGroups';
import { PROPER_NAMES } from './tables/properNames';
import { parseListCell } from './tables/rows';

export type TermRecord = Grape | Region | Country | TypeTerm | SweetnessTerm | StyleTerm;

interface TermPhrase {
  tokens: string[];
  /** Null for a proper name or a dish, which only prevents a match of the terms inside it. */
  term: (TermRecord & { tokens: string[] }) | null;
}

/** Adds the forms "St" for "Saint" and "ae", "oe", "ue" for umlauts. */
function createPhrases(record: TermRecord, spelling: string): TermPhrase[] {
  const variants = [
    spelling,
    spelling.replace(/\bSaint/g, 'St'),
    spelling.replace(/[äöü]/gi, '$&e'),
  ];
  // With the spread first, V8 gives each term its own hidden class, which slows every reader.
  return uniq(variants)
    .map(tokenizeText)
    .map(tokens => ({ tokens, term: { tokens, ...record } }));
}

/** Returns the grapes that a longer term names: "Barbera d’Asti", "White Zinfandel". */
function findContainedGrapes(record: TermRecord, spelling: string): Grape[] {
  if (record.kind === 'region') {
    const grapes = record.styles[0]?.certainGrapes ?? [];
    return grapes.filter(grape => normalizeText(spelling).includes(normalizeText(grape.label)));
  }
  const grape = getGrapesBySpelling().get(spelling.replace(/^White /, ''));
  return record.kind === 'type' && grape ? [grape] : [];
}

export const getTermPhrases = once((): TermPhrase[] => {
  const records = [
    ...getRegionsByName().values(),
    ...getCountriesByName().values(),
    ...listTypeTerms(),
    ...listSweetnessTerms(),
    ...listStyleTerms(),
  ];
  const phrases = [...getGrapesBySpelling()].flatMap(([spelling, grape]) =>
    createPhrases(grape, spelling),
  );
  for (const record of records) {
    for (const spelling of [record.name, ...record.aliases]) {
      const meanings = [record, ...findContainedGrapes(record, spelling)];
      phrases.push(...meanings.flatMap(meaning => createPhrases(meaning, spelling)));
    }
  }
  // "Chilean sea bass" names no country, and "chicken Marsala" no wine.
  const dishNames = FOOD_ROWS.flatMap(([names]) => parseListCell(names)).filter(name =>
    name.includes(' '),
  );
  return [
    ...phrases,
    ...[...PROPER_NAMES, ...dishNames].map(name => ({ tokens: tokenizeText(name), term: null })),
  ];
});
