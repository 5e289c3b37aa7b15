import { getFraction } from '../statistics';
import { hasWord } from '../text/describeText';
import { FOOD_WORDS, LABEL_WORDS, NOTICE_WORDS, OTHER_DRINK_WORDS } from '../text/vocabulary';
import type { ListItem } from './collectItems';
import { hasPrice, hasVintage } from './lineStyle';

/** What an item's own words say that it is. */
type ItemKind = 'wine' | 'drink' | 'food' | 'notice' | 'unknown';

interface ClassifiedItem extends ListItem {
  kind: ItemKind;
}

/** With no heading to go by, this fraction of the items must be recognizable wines. */
const MIN_WINE_FRACTION = 0.3;

function hasIngredients({ lines }: ListItem): boolean {
  return lines.some(({ tokens }) => hasWord(tokens, OTHER_DRINK_WORDS, FOOD_WORDS));
}

function classifyItem(item: ListItem): ItemKind {
  const [title] = item.titleLines;
  const nameLines = [...item.titleLines, ...item.lines.filter(line => !line.isProse)];
  const isDated = nameLines.some(hasVintage);
  const signCount = [
    isDated,
    hasWord(title.tokens, LABEL_WORDS),
    nameLines.some(({ terms }) => terms.grapes.length > 0),
    nameLines.some(({ terms }) => terms.regions.length + terms.countries.length > 0),
  ].filter(Boolean).length;

  // A wine can be named "Whiskey Ridge" or "Lobster Reef", and a grappa after its grape.
  if (signCount < 2 && hasWord(title.tokens, OTHER_DRINK_WORDS, FOOD_WORDS)) {
    return hasWord(title.tokens, OTHER_DRINK_WORDS) ? 'drink' : 'food';
  }
  const isSentence = title.isProse && title.tokens.length >= 8 && !title.mentionsWine;
  if (signCount === 0 && (isSentence || hasWord(title.tokens, NOTICE_WORDS))) {
    return 'notice';
  }
  const isWine =
    isDated ||
    title.mentionsWine ||
    (title.isGeneric && title.terms.types.length > 0) ||
    (nameLines.some(line => line.mentionsWine) && !hasIngredients(item));
  return isWine ? 'wine' : 'unknown';
}

function getWineFraction(items: ClassifiedItem[]): number {
  return getFraction(items, ({ kind }) => kind === 'wine');
}

function getOtherFraction(items: ClassifiedItem[]): number {
  return getFraction(items, ({ kind }) => kind === 'drink' || kind === 'food');
}

function isMostlyWine(items: ClassifiedItem[]): boolean {
  return getWineFraction(items) >= Math.max(MIN_WINE_FRACTION, getOtherFraction(items));
}

function isPriced({ lines, context }: ListItem): boolean {
  return lines.some(hasPrice) || context.pricedHeading !== null;
}

/** Decides by the item's heading, and by its neighbors in `section` and on the `page`. */
function isWineInContext(
  item: ClassifiedItem,
  section: ClassifiedItem[],
  page: ClassifiedItem[],
): boolean {
  const { kind, context, titleLines } = item;
  if (context.isWineSection === false) {
    // Champagne, port and sherry are often listed with aperitifs or desserts.
    return (
      kind === 'wine' &&
      !hasIngredients(item) &&
      (titleLines[0].isGeneric || getWineFraction(section) > 0.5)
    );
  }
  if (kind === 'food') {
    return (context.isWineSection ?? titleLines[0].mentionsWine) && getOtherFraction(section) < 0.5;
  }
  if (context.isWineSection) {
    return (
      kind === 'wine' || isMostlyWine(section) || getOtherFraction(section) <= MIN_WINE_FRACTION
    );
  }
  return isMostlyWine(page)
    ? kind === 'wine' || isMostlyWine(section) || getOtherFraction(section) === 0
    : section.length > 1 && getWineFraction(section) > 0.5;
}

/** Drops the items that are food, other drinks or notices. */
export function selectWines(items: ListItem[]): ListItem[] {
  const page = items.map(item => ({ ...item, kind: classifyItem(item) }));
  const isPagePriced = getFraction(page, isPriced) > 0.5;
  return page.filter(item => {
    const section = page.filter(({ context }) => context === item.context);
    // On a page with prices, a line without one is more often a remark than a wine.
    const isRemark =
      isPagePriced &&
      !isPriced(item) &&
      (item.kind !== 'wine' || section.length < (section.some(isPriced) ? 2 : 3));
    return (
      item.kind !== 'drink' &&
      item.kind !== 'notice' &&
      !isRemark &&
      isWineInContext(item, section, page)
    );
  });
}
