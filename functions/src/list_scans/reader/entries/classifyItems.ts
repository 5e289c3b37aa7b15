import { compact, uniq } from 'lodash';
import type { ListLine } from '../layout/lines';
import { getMedian } from '../statistics';
import { describeText, hasWord } from '../text/describeText';
import { FOOD_WORDS, NOTICE_WORDS, OTHER_DRINK_WORDS } from '../text/nonWineVocabulary';
import { LABEL_WORDS, PRODUCER_WORDS, WINE_WORDS } from '../text/vocabulary';
import type { ListItem } from './collectItems';
import { hasVintage } from './lineStyle';
import { isNotice } from './notices';
import { readPrices } from './prices';

/** What an item's own words say that it is. `doubtful` mentions food or a cocktail's ingredient. */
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

function countDrinkWords(tokens: string[]): number {
  return uniq(tokens).filter(token => OTHER_DRINK_WORDS.has(token)).length;
}

/** Martini also makes Asti and Prosecco. */
function isMartiniWine({ tokens }: ListLine): boolean {
  return (
    tokens.includes('martini') && tokens.some(token => /^(asti|prosecco|spumante)$/.test(token))
  );
}

/** True if a drink's name is hyphenated to a proper name, as in "Kir-Yianni" but not "Gin-Tonic". */
function hasCompoundName({ text }: ListLine): boolean {
  return (text.match(/\p{L}+-\p{L}+/gu) ?? []).some(compound => {
    const { properTokens } = describeText(compound);
    return properTokens.length === 2 && countDrinkWords(properTokens) === 1;
  });
}

/** True if the lines have a grape, a region or a winery, and list no ingredients. */
function namesWine(nameLines: ListLine[]): boolean {
  const tokens = nameLines.flatMap(line => line.tokens);
  const terms = nameLines.flatMap(line => [...line.terms.grapes, ...line.terms.regions]);
  return (
    (terms.length > 0 || hasWord(tokens, PRODUCER_WORDS)) &&
    countDrinkWords(tokens) <= 1 &&
    !hasWord(tokens, FOOD_WORDS)
  );
}

function isAfterDinnerItem({ context }: ListItem): boolean {
  return context.types.some(type => type === 'dessert' || type === 'fortified');
}

function classifyItem(item: ListItem, hasBottlePrice: boolean): ClassifiedItem {
  const [title] = item.titleLines;
  const nameLines = [...item.titleLines, ...item.lines.filter(line => !line.isProse)];
  const isDated = nameLines.some(hasVintage);
  const hasGrape = nameLines.some(({ terms }) => terms.grapes.length > 0);
  const wineSignCount = [
    isDated,
    hasGrape,
    hasWord(title.tokens, LABEL_WORDS),
    nameLines.some(({ terms }) => terms.regions.length + terms.countries.length > 0),
  ].filter(Boolean).length;
  const withKind = (kind: ItemKind) => ({ ...item, kind, wineSignCount, hasBottlePrice });

  if (isNotice(title)) {
    return withKind('notice');
  }
  // A producer can be named like a cocktail, which is not sold by the bottle: "Bellini Chianti".
  const isListedAsWine =
    item.context.subject === 'wine' && (hasBottlePrice || hasCompoundName(title));
  if ((isListedAsWine && namesWine(nameLines)) || isMartiniWine(title)) {
    return withKind('wine');
  }
  // A wine can be named "Whiskey Ridge" or "Louis Martini", and a grappa after its grape.
  if (wineSignCount < 2 && hasWord(title.tokens, OTHER_DRINK_WORDS)) {
    const isHeadWord = hasWord([title.tokens[0], ...title.tokens.slice(-1)], OTHER_DRINK_WORDS);
    return withKind(hasGrape && !isHeadWord ? 'unknown' : 'drink');
  }
  if (wineSignCount < 2 && hasWord(title.tokens, FOOD_WORDS)) {
    return withKind('doubtful');
  }
  const isSentence = title.isProse && title.tokens.length >= 8;
  if (wineSignCount === 0 && (isSentence || hasWord(title.tokens, NOTICE_WORDS))) {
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
  // The "red wine" of a sauce is no origin.
  const hasOrigin = nameLines.some(line => line.mentionsWine && !hasWord(line.tokens, WINE_WORDS));
  return withKind((hasGrape || hasOrigin) && !hasIngredients(item) ? 'wine' : 'unknown');
}

/** Says what each item of a page is by its own words and price, whatever its neighbors are. */
export function classifyItems(items: ListItem[]): ClassifiedItem[] {
  const bottlePrices = readPrices(items).map(
    ({ prices }) => prices.find(({ serving }) => serving === 'bottle')?.amount ?? 0,
  );
  // A cocktail's only price can stand in the column of the bottles.
  const minBottlePrice = getMedian(compact(bottlePrices)) / 2;
  return items.map((item, index) =>
    classifyItem(item, bottlePrices[index] > minBottlePrice && !isAfterDinnerItem(item)),
  );
}
