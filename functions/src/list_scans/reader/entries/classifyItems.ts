import type { ListPrice } from '@corklight/core/list_scans/listPrice';
import { compact } from 'lodash';
import { getMedian } from '../statistics';
import { hasWineOrigin, hasWord } from '../text/describeText';
import { FOOD_WORDS, NOTICE_WORDS, OTHER_DRINK_WORDS } from '../text/nonWineVocabulary';
import { LABEL_WORDS } from '../text/vocabulary';
import { getNameLines, type ListItem } from './collectItems';
import { isFlight } from './flights';
import { hasVintage } from './lineStyle';
import { isWineDespiteName } from './misleadingNames';
import { isNotice } from './notices';
import { readPrices } from './prices';

/**
 * What an item's own words say that it is. `doubtful` mentions food or a cocktail's ingredient, and
 * `notice` includes flights.
 */
type ItemKind = 'wine' | 'drink' | 'doubtful' | 'notice' | 'unknown';

export interface ClassifiedItem extends ListItem {
  kind: ItemKind;
  /** How many of a vintage, a label word, a grape and a place it has. */
  wineSignCount: number;
  /** It is sold by the bottle, and not among the dessert wines, where spirits cost as much. */
  hasBottlePrice: boolean;
}

/** A shot, a can, a beer bottle or the strength of a beer. */
const OTHER_MEASURE_PATTERN =
  /(?<![\d.,])(?:(?:[234]|33|66) ?cl|(?:25|35|330|355|440|568) ?ml|0[.,]33|(?:12|16) ?oz)\b|\bcl\.? ?(?:33|66)\b|(?<![\d.,])[3-8][.,]\d ?%/i;

export function hasIngredients({ lines }: ListItem): boolean {
  return lines.some(({ tokens }) => hasWord(tokens, OTHER_DRINK_WORDS, FOOD_WORDS));
}

function isAfterDinnerItem({ context }: ListItem): boolean {
  return context.types.some(type => type === 'dessert' || type === 'fortified');
}

function getBottlePrice(prices: ListPrice[]): number {
  return prices.find(({ serving }) => serving === 'bottle')?.amount ?? 0;
}

function classifyItem(item: ListItem, prices: ListPrice[], minBottlePrice: number): ClassifiedItem {
  const [title] = item.titleLines;
  const nameLines = getNameLines(item);
  const hasBottlePrice = getBottlePrice(prices) > minBottlePrice && !isAfterDinnerItem(item);
  const hasGlassAndBottlePrice =
    hasBottlePrice && prices.some(({ serving }) => serving === 'glass');
  const isDated = nameLines.some(hasVintage);
  const hasGrape = nameLines.some(({ terms }) => terms.grapes.length > 0);
  const wineSignCount = [
    isDated,
    hasGrape,
    hasWord(title.tokens, LABEL_WORDS),
    nameLines.some(({ terms }) => terms.regions.length + terms.countries.length > 0),
  ].filter(Boolean).length;
  const withKind = (kind: ItemKind) => ({ ...item, kind, wineSignCount, hasBottlePrice });

  if (isNotice(title) || (isFlight(item) && !hasGlassAndBottlePrice)) {
    return withKind('notice');
  }
  if (isWineDespiteName(item, hasBottlePrice)) {
    return withKind('wine');
  }
  // A wine can be named "Villa Mimosa", and a grappa after its grape.
  if (wineSignCount < 2 && hasWord(title.tokens, OTHER_DRINK_WORDS)) {
    const isHeadWord = hasWord([title.tokens[0], ...title.tokens.slice(-1)], OTHER_DRINK_WORDS);
    return withKind(hasGrape && !isHeadWord ? 'unknown' : 'drink');
  }
  if (wineSignCount < 2 && hasWord(title.tokens, FOOD_WORDS)) {
    return withKind('doubtful');
  }
  const isSentence = title.isProse && title.tokens.length >= 8;
  const resemblesNotice = hasWord(title.tokens, NOTICE_WORDS) && !hasGlassAndBottlePrice;
  if (wineSignCount === 0 && (isSentence || resemblesNotice)) {
    return withKind('notice');
  }
  if (isDated || title.terms.grapes.length > 0) {
    return withKind('wine');
  }
  // A cocktail lists its spirits, but a tasting note can mention cola or espresso too.
  if (item.lines.some(({ tokens }) => hasWord(tokens, OTHER_DRINK_WORDS))) {
    return withKind('doubtful');
  }
  const impliesType = title.terms.sweetnessTerms.some(({ impliedType }) => impliedType);
  if (title.mentionsWine || impliesType || (title.isGeneric && title.terms.types.length > 0)) {
    return withKind('wine');
  }
  if (!hasGrape && item.lines.some(({ rawText }) => OTHER_MEASURE_PATTERN.test(rawText))) {
    return withKind('drink');
  }
  const hasOrigin = nameLines.some(hasWineOrigin);
  return withKind((hasGrape || hasOrigin) && !hasIngredients(item) ? 'wine' : 'unknown');
}

/** Says what each item of a page is by its own words and price, whatever its neighbors are. */
export function classifyItems(items: ListItem[]): ClassifiedItem[] {
  const pricesByItem = readPrices(items).map(({ prices }) => prices);
  // A cocktail's only price can stand in the column of the bottles.
  const minBottlePrice = getMedian(compact(pricesByItem.map(getBottlePrice))) / 2;
  return items.map((item, index) => classifyItem(item, pricesByItem[index], minBottlePrice));
}
