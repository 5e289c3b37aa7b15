import { getFraction } from '../statistics';
import { hasWord } from '../text/describeText';
import { FOOD_WORDS, NOTICE_WORDS, OTHER_DRINK_WORDS } from '../text/vocabulary';
import type { ListItem } from './buildEntries';
import { hasPrice, hasVintage } from './lineStyle';

/** With no heading to go by, this fraction of the items must be recognizable wines. */
const MIN_WINE_FRACTION = 0.3;

/** Returns what the item's own words say that it is, or null if they do not say. */
function classifyItem({ titleLines, lines }: ListItem): 'wine' | 'other' | null {
  const [{ tokens, terms }] = titleLines;
  const nameLines = [...titleLines, ...lines.filter(line => !line.isProse)];
  const isDated = nameLines.some(hasVintage);
  if (hasWord(tokens, OTHER_DRINK_WORDS, FOOD_WORDS)) {
    // A wine can be named "Whiskey Ridge" or "Lobster Reef".
    const evidence = [
      isDated,
      terms.grapes.length > 0,
      terms.regions.length + terms.countries.length > 0,
    ];
    return evidence.filter(Boolean).length >= 2 ? 'wine' : 'other';
  }
  if (
    isDated ||
    titleLines[0].mentionsWine ||
    (titleLines[0].isGeneric && terms.types.length > 0)
  ) {
    return 'wine';
  }
  if (lines.some(line => hasWord(line.tokens, OTHER_DRINK_WORDS, FOOD_WORDS))) {
    return null;
  }
  return nameLines.some(line => line.mentionsWine) ? 'wine' : null;
}

/** Drops the items that are food, other drinks or notices. */
export function selectWines(allItems: ListItem[]): ListItem[] {
  const items = allItems.filter(({ titleLines }) => !hasWord(titleLines[0].tokens, NOTICE_WORDS));
  const kinds = new Map(items.map(item => [item, classifyItem(item)]));
  const getKindFraction = (group: ListItem[], kind: 'wine' | 'other') =>
    getFraction(group, item => kinds.get(item) === kind);
  const isMostlyWine = (group: ListItem[]) =>
    getKindFraction(group, 'wine') >= Math.max(MIN_WINE_FRACTION, getKindFraction(group, 'other'));
  const isPriced = ({ lines, context }: ListItem) =>
    lines.some(hasPrice) || context.prices.length > 0;
  const isPagePriced = getFraction(items, isPriced) > 0.5;

  return items.filter(item => {
    const kind = kinds.get(item);
    const { isWineSection } = item.context;
    const section = items.filter(({ context }) => context === item.context);
    if (kind === 'other') {
      return false;
    }
    if (isPagePriced && !isPriced(item)) {
      const isAmongEntries =
        section.length > 1 && (section.some(isPriced) || item.lines.some(hasVintage));
      return kind === 'wine' && isWineSection !== false && isAmongEntries;
    }
    if (isWineSection === false) {
      // Champagne, port and sherry are often listed with aperitifs or desserts.
      const { grapes, regions } = item.titleLines[0].terms;
      const isMixed = item.lines.some(line => hasWord(line.tokens, OTHER_DRINK_WORDS, FOOD_WORDS));
      return (
        kind === 'wine' &&
        !isMixed &&
        (item.titleLines[0].isGeneric ||
          (grapes.length + regions.length > 0 && isMostlyWine(section)))
      );
    }
    if (isWineSection) {
      return (
        kind === 'wine' ||
        getKindFraction(section, 'other') <=
          Math.max(MIN_WINE_FRACTION, getKindFraction(section, 'wine'))
      );
    }
    return isMostlyWine(items)
      ? kind === 'wine' || isMostlyWine(section) || getKindFraction(section, 'other') === 0
      : isMostlyWine(section) && section.filter(other => kinds.get(other) === 'wine').length > 1;
  });
}
