import { MAX_ALCOHOL_FREE_ABV } from '@corklight/core/advice/alcoholPreference';
import { getWinePrice, type PriceRange } from '@corklight/core/advice/price';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import type { WineSummary } from '@corklight/core/wine';
import inRange from 'lodash/inRange';

/** Something that a query says about the wine, as opposed to its name. */
export interface Trait {
  /** As the search screen shows it. */
  label: string;
  isTrueOf(wine: WineSummary): boolean;
  /** A purpose is ignored if the rest of the query contradicts it, as in "gift under $20". */
  isPurpose?: boolean;
  priceRange?: PriceRange;
}

type TraitRow = [phrases: string, label: string, isTrueOf: Trait['isTrueOf']];

const { sweetness: SWEETNESS, acidity: ACIDITY, tannin: TANNIN, body: BODY } = TASTE_THRESHOLDS;
const MAX_SMOOTH_TANNIN = 3;
const MIN_OAKED_CHARDONNAY_BODY = 3.3;
const MAX_LOW_ABV = 10;
const MAX_INGREDIENT_PRICE_USD = 16;
const GIFT_PRICE_USD = { min: 25, max: 70 };

function hasFlavor(pattern: RegExp): Trait['isTrueOf'] {
  return wine => getWineStyle(wine).flavors.some(flavor => pattern.test(flavor));
}

const hasFruitFlavor = hasFlavor(
  /berr|cherry|plum|peach|melon|mango|pineapple|passion|lychee|apricot|grape/,
);
const hasSpiceFlavor = hasFlavor(/black pepper|spice/);
const hasOakFlavor = hasFlavor(/vanilla|cedar|toast|oak|coconut/);

/** A broad Chardonnay style names no oak flavor, but its fuller wines are usually barrel-aged. */
function isOaked(wine: WineSummary): boolean {
  const isChardonnay = wine.type === 'white' && wine.grapes[0] === 'Chardonnay';
  return hasOakFlavor(wine) || (isChardonnay && wine.body >= MIN_OAKED_CHARDONNAY_BODY);
}

function suitsCooking(wine: WineSummary): boolean {
  return (
    ['red', 'white'].includes(wine.type) &&
    wine.sweetness < SWEETNESS.offDry &&
    wine.tannin < TANNIN.firm &&
    getWinePrice(wine).usd <= MAX_INGREDIENT_PRICE_USD &&
    !isOaked(wine)
  );
}

function suitsMixing(wine: WineSummary): boolean {
  return (
    wine.type === 'sparkling' &&
    wine.sweetness < SWEETNESS.mediumSweet &&
    getWineStyle(wine).color === 'white' &&
    getWinePrice(wine).usd <= MAX_INGREDIENT_PRICE_USD
  );
}

// prettier-ignore
const TRAIT_ROWS: TraitRow[] = [
  ['red|reds', 'Red', wine => wine.type === 'red'],
  ['white|whites', 'White', wine => wine.type === 'white'],
  ['rose|roses', 'Rosé', wine => wine.type === 'rose'],
  ['pink|blush', 'Rosé', wine => getWineStyle(wine).color === 'rose'],
  ['sparkling|bubbly|bubbles|fizz|fizzy', 'Sparkling', wine => wine.type === 'sparkling'],
  ['dessert', 'Dessert wine', wine => wine.type === 'dessert'],
  ['fortified', 'Fortified', wine => wine.type === 'fortified'],
  ['orange wine|amber wine', 'Orange wine', wine => getWineStyle(wine).path.includes('orange-wine')],

  ['dry', 'Dry', wine => wine.sweetness < SWEETNESS.offDry],
  ['sweet|sweeter', 'Sweet', wine => wine.sweetness >= SWEETNESS.mediumSweet],
  ['off dry|semi dry|semi sweet|semisweet|medium sweet|slightly sweet|little sweet|bit sweet', 'A little sweet',
    wine => wine.sweetness >= SWEETNESS.offDry && wine.sweetness < SWEETNESS.sweet],
  ['crisp|zesty|refreshing', 'Crisp', wine => wine.type !== 'red' && wine.acidity >= ACIDITY.high && wine.sweetness < SWEETNESS.mediumSweet],
  ['smooth|soft|mellow', 'Smooth', wine => wine.tannin < MAX_SMOOTH_TANNIN && (wine.type === 'red' || (wine.type === 'white' && wine.acidity < ACIDITY.moderate))],
  ['low tannin|low tannins', 'Low in tannin', wine => wine.tannin < MAX_SMOOTH_TANNIN],
  ['tannic|high tannin', 'Firm', wine => wine.tannin >= TANNIN.firm],
  ['light|lighter', 'Light', wine => wine.body < BODY.medium],
  ['bold|full|big|heavy|rich', 'Full-bodied', wine => wine.body >= BODY.full],

  ['fruity|juicy|fruit forward', 'Fruity', wine => wine.tannin < MAX_SMOOTH_TANNIN && hasFruitFlavor(wine)],
  ['oaky', 'Oaky', isOaked],
  ['buttery|creamy', 'Buttery', hasFlavor(/butter|cream/)],
  ['peppery', 'Peppery', hasFlavor(/(black|white) pepper/)],
  ['spicy red', 'Spicy red', wine => wine.type === 'red' && hasSpiceFlavor(wine)],
  ['smoky', 'Smoky', hasFlavor(/smoke/)],
  ['earthy', 'Earthy', hasFlavor(/earth|mushroom|leather|forest|truffle/)],
  ['floral|aromatic', 'Floral', hasFlavor(/blossom|flower|rose|violet|jasmine|honeysuckle/)],
  ['citrusy', 'Citrusy', hasFlavor(/lemon|lime|grapefruit|citrus/)],

  ['low alcohol|lower alcohol|less alcohol|low in alcohol|low abv|low alc', `Alcohol up to ${MAX_LOW_ABV}%`,
    wine => wine.abv !== null && wine.abv <= MAX_LOW_ABV],
  ['alcohol free|no alcohol|zero alcohol|without alcohol|non alcoholic|nonalcoholic|non alcohol|dealcoholized', 'Alcohol-free',
    wine => wine.abv !== null && wine.abv <= MAX_ALCOHOL_FREE_ABV],
];

// prettier-ignore
const PURPOSE_ROWS: TraitRow[] = [
  ['gift|gifts', 'For a gift', wine => inRange(getWinePrice(wine).usd, GIFT_PRICE_USD.min, GIFT_PRICE_USD.max)],
  ['cooking wine|for cooking|to cook with', 'For cooking', suitsCooking],
  ['mimosa|mimosas|champagne for mimosas', 'For mimosas', suitsMixing],
  ['summer wine|for summer|hot day', 'For a hot day', wine => wine.body < BODY.medium],
];

function listTraitEntries(rows: TraitRow[], { isPurpose }: { isPurpose: boolean }) {
  return rows.flatMap(([phrases, label, isTrueOf]) =>
    phrases.split('|').map(phrase => [phrase, { label, isTrueOf, isPurpose }] as const),
  );
}

/** Keyed by canonical tokens, joined by spaces. */
export const TRAITS_BY_PHRASE = new Map<string, Trait>([
  ...listTraitEntries(TRAIT_ROWS, { isPurpose: false }),
  ...listTraitEntries(PURPOSE_ROWS, { isPurpose: true }),
]);

export function negateTrait({ label, isTrueOf }: Trait): Trait {
  return { label: `Not ${label.toLowerCase()}`, isTrueOf: wine => !isTrueOf(wine) };
}
