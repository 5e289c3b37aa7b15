import once from 'lodash/once';
import { createPhraseIndex, findPhrases } from '../knowledge/phraseIndex';

/** Maps normalized spellings, separated by `|`, to the canonical spelling. */
type AliasTable = Record<string, string>;

// prettier-ignore
const ABBREVIATIONS: AliasTable = {
  'ch|cht|chat|chx': 'chateau', st: 'saint', ste: 'sainte', sta: 'santa', mt: 'mount', mtn: 'mountain',
  'vyd|vnyd': 'vineyard', 'vyds|vnyds': 'vineyards', vly: 'valley', cty: 'county', bros: 'brothers',
  '1er|1ier': 'premier', gc: 'grand cru', gcc: 'grand cru classe', vv: 'vieilles vignes', 'res|rsv': 'reserve',
  'rva|rsva': 'reserva', ris: 'riserva', sup: 'superiore', sel: 'selection', kab: 'kabinett', spat: 'spatlese',
  'cab|cabs': 'cabernet', 'sauv|sav': 'sauvignon', chard: 'chardonnay', zin: 'zinfandel', bl: 'blanc',
  'cdp|cndp|c9dp': 'chateauneuf du pape', cdr: 'cotes du rhone', bdm: 'brunello di montalcino',
  rrv: 'russian river valley', slh: 'santa lucia highlands', bdx: 'bordeaux', bdb: 'blanc de blancs',
};

// prettier-ignore
const OTHER_NAMES: AliasTable = {
  // Nicknames.
  'savvy b|sb': 'sauvignon blanc', pn: 'pinot noir', gewurz: 'gewurztraminer', aussie: 'australian', 'usa|u s a': 'united states', 'kj|k j': 'kendall jackson',
  drc: 'domaine de la romanee conti', 'lbv|l b v': 'late bottled vintage',
  'opus 1': 'opus one', 'nineteen crimes': '19 crimes', 'clicquot ponsardin': 'clicquot',
  'pichon lalande|pichon comtesse|pichon comtesse de lalande': 'pichon longueville comtesse de lalande',
  // A longer phrase keeps an abbreviation inside it from being expanded.
  'swiss chard': 'swiss chard',
  // Wording that varies between the labels, lists and exports of one wine.
  'years|yr|yrs|year old|years old|yr old|yrs old|y o': 'year', doctor: 'dr', 'number|nr': 'no',
  'rosso montalcino': 'rosso di montalcino', 'rosso montepulciano': 'rosso di montepulciano',
  'cru bourgeois exceptionnel|cru bourgeois superieur': 'cru bourgeois',
  // Spellings by ear that are too short to correct safely by rule.
  'peeno|peno|pino|pinno': 'pinot', kianti: 'chianti', bordo: 'bordeaux', 'rosay|rozay': 'rose', syra: 'syrah',
  'sauvignon blank|sauv blank|sav blank': 'sauvignon blanc', 'chenin blank': 'chenin blanc',
};

/** Words that are also names in their own right, with what else each can stand for. */
const AMBIGUOUS_ALIASES = new Map([
  ['dom', ['domaine']],
  ['saint', ['sainte']],
  ['cune', ['cvne']],
  ['lafite', ['lafite rothschild']],
  ['ten', ['10']],
  ['twenty', ['20']],
  ['thirty', ['30']],
  ['forty', ['40']],
  // Taylor Fladgate is Taylor's in the UK, and Wakefield is Taylors in Australia.
  ['taylors', ['taylor fladgate', 'wakefield']],
]);

function listAliases(table: AliasTable) {
  return Object.entries(table).flatMap(([spellings, canonical]) =>
    spellings.split('|').map(spelling => ({ spelling, canonical })),
  );
}

/** Every rule that `replaceAliases` applies. */
export function listAliasRules() {
  return listAliases({ ...ABBREVIATIONS, ...OTHER_NAMES });
}

const getAliasIndex = once(() =>
  createPhraseIndex(
    listAliasRules().map(({ spelling, canonical }) => ({
      tokens: spelling.split(' '),
      canonicalTokens: canonical.split(' '),
    })),
  ),
);

const getExpansions = once(
  () => new Map(listAliases(ABBREVIATIONS).map(({ spelling, canonical }) => [spelling, canonical])),
);

/** Returns the words that the normalized `token` abbreviates, if it is an abbreviation. */
export function expandAbbreviation(token: string): string | undefined {
  return getExpansions().get(token);
}

/** Replaces each unambiguous alias in normalized `tokens` with its canonical spelling. */
export function replaceAliases(tokens: string[]): string[] {
  return findPhrases(getAliasIndex(), tokens).reduceRight(
    (result, { startIndex, endIndex, entries }) => [
      ...result.slice(0, startIndex),
      ...entries.flatMap(entry => entry.canonicalTokens),
      ...result.slice(endIndex),
    ],
    tokens,
  );
}

/** Returns `tokens`, followed by a copy for each other meaning of its first ambiguous alias. */
export function listAliasReadings(tokens: string[]): string[][] {
  const alias = tokens.find(token => AMBIGUOUS_ALIASES.has(token)) ?? '';
  const otherReadings = (AMBIGUOUS_ALIASES.get(alias) ?? []).map(meaning =>
    tokens.flatMap(token => (token === alias ? meaning.split(' ') : token)),
  );
  return [tokens, ...otherReadings];
}
