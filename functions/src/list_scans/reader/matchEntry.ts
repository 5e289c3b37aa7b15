import { ROOT_STYLE_IDS } from '@corklight/core/knowledge/matchStyle';
import { countBy, maxBy, omit, uniq } from 'lodash';
import { getWineStyle, resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { requireStyle, type WineStyle } from '@corklight/core/knowledge/styles';
import { isGenericWord } from '@corklight/core/names/genericWords';
import type { WineSummary } from '@corklight/core/wine';
import { getWineIndex } from '../../matching/wineIndex';
import { getWineMatcher } from '../../matching/wineMatcher';
import { listTerms, removeTerms, tokenizeWineText } from '../../matching/wineTokens';
import type { ParsedListEntry } from '../../services/listParsing';
import type { PageEntry } from './entries/buildEntries';

/** A word that more wines share names no producer. */
const MAX_PRODUCER_WINE_COUNT = 100;

function listProperTokens(text: string): string[] {
  const tokens = tokenizeWineText(text);
  return removeTerms(tokens, listTerms(tokens)).filter(token => !isGenericWord(token));
}

/** Returns the catalog's wines whose producer opens `name`, or whose producer or cuvée is half of it. */
function findRelatedWines(name: string, wines: readonly WineSummary[]): WineSummary[] {
  const index = getWineIndex(wines);
  const printedTokens = listProperTokens(name);
  const tokens = index.getSpeller().correctTokens(printedTokens);
  const wineIndexes = tokens
    .map(token => [...(index.postings.get(token) ?? [])])
    .filter(postings => postings.length <= MAX_PRODUCER_WINE_COUNT);
  const isNamed = (part: string[]) =>
    2 * part.length >= tokens.length && part.every(token => tokens.includes(token));
  const opensName = (part: string[]) =>
    part.length > 0 && part.every((token, position) => token === printedTokens[position]);
  return uniq(wineIndexes.flat())
    .map(wineIndex => wines[wineIndex])
    .filter(wine => {
      const [producer, cuvee] = [wine.wineryName, wine.name].map(listProperTokens);
      return opensName(producer) || isNamed(producer) || isNamed(cuvee);
    });
}

/** Many lists print only a brand. Its style is then the narrowest that most of its wines share. */
function findProducerStyle({ name, type }: PageEntry, wines: readonly WineSummary[]) {
  const styles = findRelatedWines(name, wines)
    .filter(wine => !type || wine.type === type)
    .map(getWineStyle);
  const styleIds = styles.flatMap(({ path }) => path);
  const counts = countBy(styleIds);
  return maxBy(
    styleIds.filter(styleId => counts[styleId] > styles.length / 2).map(requireStyle),
    ({ path }) => path.length,
  );
}

function resolveEntryStyle(entry: PageEntry, wines: readonly WineSummary[]): WineStyle | null {
  const { styleText, type } = entry;
  const style = resolveStyle({ name: styleText, type });
  // A region's best-known wine can be of another type than the one that the list gives.
  const isSweetWhite = type === 'white' && style?.type === 'dessert';
  if (style?.parentId && (style.type === type || isSweetWhite)) {
    return style;
  }
  return findProducerStyle(entry, wines) ?? (type && requireStyle(ROOT_STYLE_IDS[type]));
}

export function matchEntry<WineRecord extends WineSummary>(
  entry: PageEntry,
  wines: readonly WineRecord[],
): ParsedListEntry<WineRecord> {
  const { name, details, statedType } = entry;
  const wine = getWineMatcher(wines).matchText({ text: `${name} ${details}`, type: statedType });
  const style = wine ? getWineStyle(wine) : resolveEntryStyle(entry, wines);
  return {
    ...omit(entry, 'title', 'headingName', 'details', 'styleText', 'statedType'),
    type: (wine ?? style ?? entry).type,
    styleId: style?.id ?? null,
    wine,
  };
}
