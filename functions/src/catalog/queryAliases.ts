/** Abbreviations, and spellings by sound that are too far from the term for typo correction. */
const QUERY_ALIASES: [pattern: RegExp, replacement: string][] = [
  [/(?<=\bcab(ernet)? )sav\b|\bsav(?= b)/g, 'sauvignon'],
  [/\bsavvy b\b/g, 'sauvignon blanc'],
  [/\bwhite zin\b/g, 'white zinfandel'],
  [/\bcn?dp\b/g, 'chateauneuf du pape'],
  [/\bcdr\b/g, 'cotes du rhone'],
  [/\bkj\b/g, 'kendall jackson'],
  [/\baussie\b/g, 'australia'],
  [/\busa\b/g, 'united states'],
  [/\b[cs]hampai(gne?|ne?)\b/g, 'champagne'],
  [/\b(pee?no|pinno)\b/g, 'pinot'],
  [/\bkianti\b/g, 'chianti'],
  [/\bbordo\b/g, 'bordeaux'],
];

export function replaceQueryAliases(queryTerms: string[]): string[] {
  return QUERY_ALIASES.reduce((text, alias) => text.replace(...alias), queryTerms.join(' '))
    .split(' ')
    .filter(Boolean);
}
