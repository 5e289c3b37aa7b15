import { findTermsInTokens } from '@corklight/core/knowledge/findWineTerms';
import { listFlavors } from '@corklight/core/knowledge/flavors';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import type { WineSummary } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

export type WinePredicate = (wine: WineSummary) => boolean;

/** A property that a member can ask for or rule out. */
export interface Trait {
  kind: 'type' | 'style' | 'grape' | 'origin';
  name: string;
  /** Traits of one group are alternatives, as "red" and "white" or "light" and "bold" are. */
  group: string;
  matches: WinePredicate;
}

const { sweetness: SWEETNESS, acidity: ACIDITY, tannin: TANNIN, body: BODY } = TASTE_THRESHOLDS;

/** The canonical grapes, origins and typical flavors of `wine`. */
export const getWineAttributes = memoize((wine: WineSummary) => {
  const identity = identifyWine(wine);
  return {
    mainGrape: identity.blend.at(0)?.grape.name,
    origins: [...(identity.region?.path ?? []), identity.country?.name],
    flavors: listFlavors(identity),
  };
});
// Lets the wines of a replaced catalog be garbage collected.
getWineAttributes.cache = new WeakMap();

function hasFlavor(pattern: RegExp): WinePredicate {
  return wine => getWineAttributes(wine).flavors.some(flavor => pattern.test(flavor));
}

const hasOakFlavor = hasFlavor(/vanilla|toast|cedar|butter/);

function isBold({ body }: WineSummary): boolean {
  return body >= BODY.full;
}

function isLight({ body }: WineSummary): boolean {
  return body < BODY.medium;
}

function isSmooth({ tannin, acidity }: WineSummary): boolean {
  return tannin < (TANNIN.moderate + TANNIN.firm) / 2 && acidity < ACIDITY.high;
}

/** The catalog does not record oak. Nearly all bold or tannic wines are aged in it. */
function isOaky(wine: WineSummary): boolean {
  return isBold(wine) || wine.tannin >= TANNIN.firm || hasOakFlavor(wine);
}

// prettier-ignore
const STYLE_ROWS: [words: string, group: string, matches: WinePredicate][] = [
  ['sweet sweeter sweetish sugary', 'sweetness', wine => wine.sweetness >= SWEETNESS.offDry],
  ['dry drier dryer', 'sweetness', wine => wine.sweetness < SWEETNESS.offDry],
  ['bold bolder big full fuller heavy heavier rich richer strong stronger hearty', 'body', isBold],
  ['light lighter delicate', 'body', isLight],
  ['crisp crisper zesty refreshing fresh acidic acidity sour tart sharp', 'texture', wine => wine.acidity >= ACIDITY.high],
  ['tannic tannin tannins grippy bitter harsh structured', 'texture', wine => wine.tannin >= TANNIN.firm],
  ['smooth smoother soft softer mellow silky velvety', 'texture', isSmooth],
  ['oaky oak oaked woody vanilla', 'oak', isOaky],
  ['unoaked', 'oak', wine => !isOaky(wine)],
  ['buttery creamy', 'flavor', hasFlavor(/butter/)],
  ['smoky smoke', 'flavor', hasFlavor(/smoke/)],
  ['peppery spicy', 'flavor', hasFlavor(/(black|white) pepper/)],
  ['earthy', 'flavor', hasFlavor(/earth|forest|leather|truffle/)],
  ['fragrant floral flowery aromatic', 'flavor', hasFlavor(/blossom|petal|violet|jasmine|honeysuckle/)],
  ['mineral minerally flinty salty', 'flavor', hasFlavor(/stone|flint|salt/)],
  ['fruity fruitier juice juicy jammy', 'flavor', wine => wine.tannin < TANNIN.firm && hasFlavor(/berry|plum|peach|apricot|mango|melon/)(wine)],
];

const STYLES = STYLE_ROWS.map(([wordList, group, matches]) => {
  const words = wordList.split(' ');
  const trait: Trait = { kind: 'style', name: words[0], group, matches };
  return { words, trait };
});

export const STYLE_WORDS = STYLES.flatMap(style => style.words);

function createTrait(kind: Trait['kind'], name: string, matches: WinePredicate): Trait {
  return { kind, name, group: kind, matches };
}

/** Finds the traits in normalized `tokens`, from the most essential to the least. */
export function findTraits(tokens: string[]): Trait[] {
  const { types, grapes, regions, countries } = findTermsInTokens(tokens);
  return [
    ...types.map(({ type }) => createTrait('type', type, wine => wine.type === type)),
    ...grapes.map(({ name }) =>
      createTrait('grape', name, wine => getWineAttributes(wine).mainGrape === name),
    ),
    ...(regions.length > 0 ? regions : countries).map(({ name }) =>
      createTrait('origin', name, wine => getWineAttributes(wine).origins.includes(name)),
    ),
    ...STYLES.filter(({ words }) => words.some(word => tokens.includes(word))).map(
      ({ trait }) => trait,
    ),
  ];
}

/** Equal for the same traits in any order. */
export function getTraitKey(traits: Trait[]): string {
  return traits
    .map(trait => trait.name)
    .sort()
    .join();
}

/** Accepts a wine that has at least one trait of each group in `traits`. */
export function createTraitFilter(traits: Trait[]): WinePredicate {
  const groups = Object.values(groupBy(traits, 'group'));
  return wine => groups.every(group => group.some(trait => trait.matches(wine)));
}
