import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { max } from 'lodash';
import { getFraction, getMedian } from '../statistics';
import { ALCOHOL_FREE_TERM } from '../text/describeText';
import { classifyItems, hasIngredients, type ClassifiedItem } from './classifyItems';
import type { ListItem } from './collectItems';
import { hasPrice, haveSameFormat } from './lineStyle';

/** With no heading to go by, this fraction of the items must be recognizable wines. */
const MIN_WINE_FRACTION = 0.3;

function getWineFraction(items: ClassifiedItem[]): number {
  return getFraction(items, ({ kind }) => kind === 'wine');
}

function getOtherFraction(items: ClassifiedItem[]): number {
  return getFraction(items, ({ kind }) => kind === 'drink' || kind === 'doubtful');
}

function isMostlyWine(items: ClassifiedItem[]): boolean {
  return getWineFraction(items) >= Math.max(MIN_WINE_FRACTION, getOtherFraction(items));
}

function isPriced({ lines, context }: ListItem): boolean {
  return lines.some(hasPrice) || context.pricedHeading !== null;
}

/** True for a clear wine that is set like the priced ones. */
function hasUnreadPrice(
  { wineSignCount, titleLines: [title] }: ClassifiedItem,
  page: ListItem[],
): boolean {
  return (
    wineSignCount + Number(title.hasBinNumber) >= 2 &&
    page.some(other => isPriced(other) && haveSameFormat(title, other.titleLines[0]))
  );
}

function getTypicalPrice(items: ClassifiedItem[]): number {
  const getTopPrice = ({ lines }: ListItem) =>
    max(lines.flatMap(({ prices }) => prices.map(({ value }) => value)));
  return getMedian(items.flatMap(item => getTopPrice(item) ?? []));
}

/** Unknown names under an unknown heading are wines if they are priced like the page's wines. */
function resemblesWines(section: ClassifiedItem[], page: ClassifiedItem[]): boolean {
  const winePrice = getTypicalPrice(page.filter(({ kind }) => kind === 'wine'));
  return getOtherFraction(section) === 0 && getTypicalPrice(section) >= winePrice / 2;
}

/** The heading of the wines that follow a section of other drinks may be unread. */
function isWineAfterOtherSection(item: ClassifiedItem, section: ClassifiedItem[]): boolean {
  const rest = section.slice(section.findLastIndex(({ kind }) => kind === 'drink') + 1);
  const isWineList = getFraction(rest, ({ wineSignCount }) => wineSignCount >= 2) >= 0.5;
  return item.kind === 'wine' && rest.includes(item) && isWineList;
}

/** Alcohol-free wines are listed among the soft drinks. */
function isAlcoholFreeWine({ kind, context, titleLines, hasBottlePrice }: ClassifiedItem): boolean {
  const { grapes, types } = titleLines[0].terms;
  const isWine = (kind === 'wine' && grapes.length > 0) || (hasBottlePrice && types.length > 0);
  return isWine && context.styleName === ALCOHOL_FREE_TERM;
}

function isWineInOtherSection(item: ClassifiedItem, section: ClassifiedItem[]): boolean {
  return isAlcoholFreeWine(item) || isWineAfterOtherSection(item, section);
}

function isWineInMixedSection(item: ClassifiedItem, section: ClassifiedItem[]): boolean {
  if (section.length > 1 && getWineFraction(section) > 0.5) {
    return item.kind === 'wine' || resemblesWines([item], section);
  }
  const [{ isGeneric, text }] = item.titleLines;
  const { styleType } = identifyWine({ name: text });
  // A table wine's name is more often part of a dish or a spirit here: "Marc de Bourgogne".
  const isUsualType = styleType !== null && !isWineColor(styleType);
  return (
    item.kind === 'wine' &&
    !hasIngredients(item) &&
    (isGeneric || isUsualType || item.wineSignCount >= 2)
  );
}

function isWineInWineSection(
  { kind, hasBottlePrice }: ClassifiedItem,
  section: ClassifiedItem[],
): boolean {
  const otherFraction = getOtherFraction(section);
  // One odd name, such as Canard-Duchêne, does not outweigh the heading.
  if (section.filter(item => item.kind === 'doubtful').length === 1 && otherFraction <= 0.5) {
    return true;
  }
  return kind === 'doubtful'
    ? otherFraction < 0.5
    : kind === 'wine' ||
        hasBottlePrice ||
        isMostlyWine(section) ||
        otherFraction <= MIN_WINE_FRACTION;
}

function isWineInUntitledSection(
  { kind, titleLines: [title] }: ClassifiedItem,
  section: ClassifiedItem[],
  page: ClassifiedItem[],
): boolean {
  if (kind === 'doubtful') {
    return title.mentionsWine && getOtherFraction(section) < 0.5;
  }
  if (getWineFraction(section) > 0.5) {
    return section.length > 1 || isMostlyWine(page);
  }
  return (
    isMostlyWine(page) && (resemblesWines(section, page) || (kind === 'wine' && title.mentionsWine))
  );
}

const WINE_PREDICATES = {
  wine: isWineInWineSection,
  mixed: isWineInMixedSection,
  other: isWineInOtherSection,
  untitled: isWineInUntitledSection,
};

/** Drops the items that are food, other drinks or notices. */
export function selectWines(items: ListItem[]): ListItem[] {
  const page = classifyItems(items);
  const isPagePriced = getFraction(page, isPriced) > 0.5;
  return page.filter(item => {
    const section = page.filter(({ context }) => context === item.context);
    // On a page with prices, a line without one is more often a remark than a wine.
    const isRemark =
      isPagePriced &&
      !isPriced(item) &&
      !hasUnreadPrice(item, page) &&
      (item.kind !== 'wine' || section.length < (section.some(isPriced) ? 2 : 3));
    return (
      item.kind !== 'drink' &&
      item.kind !== 'notice' &&
      !isRemark &&
      WINE_PREDICATES[item.context.subject ?? 'untitled'](item, section, page)
    );
  });
}
