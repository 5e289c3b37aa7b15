import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { tokenizeText } from '../text';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { GLOSSARY_ROWS } from './tables/glossaryTerms';
import { parseNamesCell } from './tables/rows';

export interface GlossaryEntry {
  term: string;
  aliases: string[];
  explanation: string;
}

const GLOSSARY: GlossaryEntry[] = GLOSSARY_ROWS.map(([names, explanation]) => {
  const { name: term, aliases } = parseNamesCell(names);
  return { term, aliases, explanation };
});

const getGlossaryIndex = once(() =>
  createPhraseIndex(
    GLOSSARY.flatMap(entry =>
      [entry.term, ...entry.aliases].map(phrase => ({ entry, tokens: tokenizeText(phrase) })),
    ),
  ),
);

/** Returns the entries that `text` mentions, once each, in text order. */
export function findGlossaryEntries(text: string): GlossaryEntry[] {
  const matches = findPhrases(getGlossaryIndex(), tokenizeText(text));
  return uniq(matches.flatMap(match => match.entries.map(({ entry }) => entry)));
}
