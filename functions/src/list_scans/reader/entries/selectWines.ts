import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { max } from 'lodash';
import type { ListLine } from '../layout/lines';
import { getFraction, getMedian } from '../statistics';
import { hasWord } from '../text/describeText';
import { FOOD_WORDS, NOTICE_WORDS, OTHER_DRINK_WORDS } from '../text/nonWineVocabulary';
import { LABEL_WORDS, WINE_WORDS } from '../text/vocabulary';
import type { ListItem } from './collectItems';
import { hasPrice, hasVintage, haveSameFormat } from './lineStyle';

/** What an item's own words say that it is. `doubtful` mentions food or a cocktail's ingredient. */
type ItemKind = 'wine' | 'drink' | 'doubtful' | 'notice' | 'unknown';

interface ClassifiedItem extends ListItem {
  kind: ItemKind;
  /** How many of a vintage, a label word, a grape and a place it has. */
  wineSignCount: number;
}

/** With no heading to go by, this fraction of the items must be recognizable wines. */
const MIN_WINE_FRACTION = 0.3;
/** A shot, a can, a beer bottle or the strength of a beer. */
const OTHER_MEASURE_PATTERN =
  /(?<![\d.,])(?:(?:[234]|33|66) ?cl|(?:25|35|330|355|440|568) ?ml|0[.,]33|(?:12|16) ?oz)\b|\bcl\.? ?(?:33|66)\b|(?<![\d.,])[3-8][.,]\d ?%/i;

function hasIngredients({ lines }: ListItem): boolean {
  return lines.some(({ tokens }) => hasWord(tokens, OTHER_DRINK_WORDS, FOOD_WORDS));
}

/** Martini also makes Asti and Prosecco. */
function isMartiniWine({ tokens }: ListLine): boolean {
  return (
    tokens.includes('martini') && tokens.some(token => /^(asti|prosecco|spumante)$/.test(token))
  );
}

function classifyItem(item: ListItem): ClassifiedItem {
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
  const withKind = (kind: ItemKind) => ({ ...item, kind, wineSignCount });

  if (isMartiniWine(title)) {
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
  if (title.mentionsWine || (title.isGeneric && title.terms.types.length > 0)) {
    return withKind('wine');
  }
  if (!hasGrape && item.lines.some(({ rawText }) => OTHER_MEASURE_PATTERN.test(rawText))) {
    return withKind('drink');
  }
  // The "red wine" of a sauce is no origin.
  const hasOrigin = nameLines.some(line => line.mentionsWine && !hasWord(line.tokens, WINE_WORDS));
  return withKind((hasGrape || hasOrigin) && !hasIngredients(item) ? 'wine' : 'unknown');
}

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

function isWineInWineSection({ kind }: ClassifiedItem, section: ClassifiedItem[]): boolean {
  const otherFraction = getOtherFraction(section);
  // One odd name, such as Canard-Duchêne, does not outweigh the heading.
  if (section.filter(item => item.kind === 'doubtful').length === 1 && otherFraction <= 0.5) {
    return true;
  }
  return kind === 'doubtful'
    ? otherFraction < 0.5
    : kind === 'wine' || isMostlyWine(section) || otherFraction <= MIN_WINE_FRACTION;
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
  other: isWineAfterOtherSection,
  untitled: isWineInUntitledSection,
};

/** Drops the items that are food, other drinks or notices. */
export function selectWines(items: ListItem[]): ListItem[] {
  const page = items.map(classifyItem);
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
