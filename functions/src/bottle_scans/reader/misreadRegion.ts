import { distance } from 'fastest-levenshtein';
import { maxBy, once, range, uniq } from 'lodash';
import type { Region } from '@corklight/core/knowledge/regions';
import { getTermPhrases } from '@corklight/core/knowledge/termPhrases';
import { listTerms } from '../../matching/wineTokens';
import { listLineTokens, listProperTokens, type DecodedLabelLine } from './lineRoles';

const MAX_PHRASE_TOKEN_COUNT = 4;
/** Right letters less wrong ones. With fewer, many names resemble some region: Arribas and Arribes. */
const MIN_SIMILARITY = 6;
const TRUNCATION_COST = 1;
const MIN_VISIBLE_SHARE = 0.6;

const getRegionSpellings = once(() =>
  getTermPhrases().flatMap(({ tokens, term }) =>
    term?.kind === 'region' && listTerms(tokens).length > 0
      ? [{ region: term, spelling: tokens.join('') }]
      : [],
  ),
);

/** Returns the letters of each run of words that has an unknown one. */
function listUnknownPhrases(line: DecodedLabelLine): string[] {
  const tokens = listLineTokens(line);
  const properTokens = listProperTokens(tokens);
  return range(tokens.length)
    .flatMap(start =>
      range(1, MAX_PHRASE_TOKEN_COUNT + 1).map(count => tokens.slice(start, start + count)),
    )
    .filter(phrase => phrase.some(token => properTokens.includes(token)))
    .map(phrase => phrase.join(''))
    .filter(letters => letters.length >= MIN_SIMILARITY);
}

/** The bottle's edge can hide the start or the end of `spelling`. */
function measureSimilarity(letters: string, spelling: string): number {
  const [shorterLength, longerLength] = [
    Math.min(letters.length, spelling.length),
    Math.max(letters.length, spelling.length),
  ];
  if (shorterLength < MIN_VISIBLE_SHARE * longerLength) {
    return 0;
  }
  const truncatedDistance = Math.min(
    distance(letters, spelling.slice(0, letters.length)),
    distance(letters, spelling.slice(-letters.length)),
  );
  return Math.max(
    longerLength - 2 * distance(letters, spelling),
    letters.length - 2 * truncatedDistance - TRUNCATION_COST,
  );
}

/**
 * Returns the region whose name `lines` show garbled or cut short: "Jancerre", "CHATEAUNEUF-DU". It
 * must lie in `producerRegion`, if that is known.
 */
export function findMisreadRegion(
  lines: DecodedLabelLine[],
  producerRegion?: string,
): Region | undefined {
  const entries = getRegionSpellings().filter(
    ({ region }) => !producerRegion || region.path.includes(producerRegion),
  );
  const matches = uniq(lines.flatMap(listUnknownPhrases)).flatMap(letters =>
    entries
      .filter(({ spelling }) => measureSimilarity(letters, spelling) >= MIN_SIMILARITY)
      .map(entry => ({ ...entry, letters })),
  );
  return maxBy(matches, ({ letters, spelling }) => measureSimilarity(letters, spelling))?.region;
}
