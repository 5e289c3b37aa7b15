import { containsPhrase } from '@corklight/core/text';
import uniq from 'lodash/uniq';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { getWineIndex } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { tokenizeWineText } from '../../matching/wineTokens';
import { isCategoryName } from '../reading/rows/readNames';
import type { FileWine } from '../reading/rows/readWine';
import { parseCountry } from '../reading/values/parseWineFacts';

type CatalogEntries = CatalogIndex['entries'];

/** The matcher can drop or expand numbers and shorter tokens. */
const WORD_PATTERN = /^[a-z]{5,}$/;

/** A match accounts for every word, so one unknown word spares all queries for most private wines. */
function hasUnknownWord({ wineryName, shortName }: FileWine, entries: CatalogEntries): boolean {
  const { correctTokens, isKnown } = getWineIndex(entries).getSpeller();
  return correctTokens(tokenizeWineText(`${wineryName} ${shortName.split(',')[0]}`)).some(
    token => WORD_PATTERN.test(token) && !isKnown(token) && !isKnown(`${token}s`),
  );
}

/** Returns the catalog wine that `fileWine` surely is. */
export function matchCatalogWine(fileWine: FileWine, entries: CatalogEntries) {
  if (hasUnknownWord(fileWine, entries)) {
    return undefined;
  }
  const { name, shortName, wineryName, type, region, grapes, hasNamesake } = fileWine;
  const country = parseCountry(fileWine.country);
  const texts = [
    name,
    // Without its appellation, a bare grape would match the producer's basic wine.
    shortName === name || hasNamesake || isCategoryName(shortName) ? name : shortName,
    grapes.length === 1 && !containsPhrase(name, grapes[0]) ? `${name} ${grapes[0]}` : name,
  ];
  const matcher = getWineMatcher(entries);
  for (const text of uniq(texts)) {
    const wine = matcher.matchText({ text, wineryName, type, region, grapes, country });
    if (wine) {
      return wine;
    }
  }
  return undefined;
}
