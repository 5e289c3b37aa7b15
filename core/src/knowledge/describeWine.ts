import once from 'lodash/once';
import upperFirst from 'lodash/upperFirst';
import type { Taste } from '../taste';
import type { Pairing, WineSummary, WineType } from '../wine';
import { listFlavors } from './flavors';
import { identifyWine, type WineIdentity } from './identifyWine';
import { chooseServingStyle, getPairingType } from './servingStyle';
import { REGIONAL_DISH_ROWS } from './tables/regionalDishes';
import { parseListCell } from './tables/rows';
import { TASTE_THRESHOLDS } from './tasteThresholds';

export type DescribedWine = Pick<WineSummary, 'name' | 'type' | 'country' | 'region' | 'grapes'> &
  Partial<Pick<WineSummary, 'wineryName'>> &
  Taste;

const { sweetness: SWEETNESS, acidity: ACIDITY, tannin: TANNIN, body: BODY } = TASTE_THRESHOLDS;

const TYPE_NOUNS: Record<WineType, string> = {
  red: 'red',
  white: 'white',
  rose: 'rosé',
  sparkling: 'sparkling wine',
  dessert: 'dessert wine',
  fortified: 'fortified wine',
};

function describeSweetness({ sweetness }: Taste): string {
  if (sweetness >= SWEETNESS.sweet) {
    return sweetness >= SWEETNESS.verySweet ? 'very sweet' : 'sweet';
  }
  if (sweetness >= SWEETNESS.offDry) {
    return sweetness >= SWEETNESS.mediumSweet ? 'fairly sweet' : 'slightly sweet';
  }
  return 'dry';
}

function describeBody(type: WineType, { body, acidity }: Taste): string {
  if (type === 'red') {
    if (body >= BODY.fullRed) {
      return 'bold';
    }
    return body >= BODY.mediumRed ? 'medium-bodied' : 'light';
  }
  if (body >= BODY.fullWhite) {
    return 'rich';
  }
  if (acidity >= ACIDITY.high) {
    return 'crisp';
  }
  return body >= BODY.mediumWhite ? 'medium-bodied' : 'light';
}

/** Returns a noun phrase such as "a bold, dry red". */
export function describeStyle(type: WineType, taste: Taste): string {
  return `a ${describeBody(type, taste)}, ${describeSweetness(taste)} ${TYPE_NOUNS[type]}`;
}

function describeTannin({ tannin }: Taste): string {
  if (tannin >= TANNIN.firm) {
    return tannin >= TANNIN.powerful
      ? 'powerful tannins grip your gums'
      : 'firm tannins give it some grip';
  }
  return tannin >= TANNIN.moderate ? 'its tannins are smooth' : 'you will barely feel the tannins';
}

function describeAcidity({ acidity, sweetness }: Taste): string {
  const isSweet = sweetness >= SWEETNESS.mediumSweet;
  if (acidity >= ACIDITY.high) {
    return isSweet
      ? 'bright acidity keeps the sweetness from feeling heavy'
      : 'bright acidity makes your mouth water';
  }
  if (acidity >= ACIDITY.moderate) {
    return `there is enough acidity to ${isSweet ? 'balance the sweetness' : 'keep it fresh'}`;
  }
  return 'the acidity is gentle, never sharp';
}

function joinWords(words: string[]): string {
  return words.join(', ').replace(/, (?!.*, )/, ' and ');
}

export function writeTastingNotes(wine: DescribedWine): string {
  const identity = identifyWine(wine);
  const hasTannin = wine.type === 'red' || wine.tannin >= TANNIN.moderate;
  const structure = hasTannin
    ? `${describeTannin(wine)}, and ${describeAcidity(wine)}`
    : describeAcidity(wine);
  return [
    `${upperFirst(describeStyle(wine.type, wine))} with notes of ${joinWords(listFlavors(identity))}.`,
    `${upperFirst(structure)}.`,
    chooseServingStyle(identity, wine).servingTip,
  ].join(' ');
}

const getRegionalDishes = once(
  () =>
    new Map(
      REGIONAL_DISH_ROWS.flatMap(([names, type, dishes]) =>
        parseListCell(names).map((name): [string, string] => [`${name}:${type}`, dishes]),
      ),
    ),
);

/** Tries the smallest region first, then the main grape, then the country. */
function writeRegionalPairing(identity: WineIdentity, taste: Taste): string | undefined {
  const type = getPairingType(identity, taste);
  const grape = identity.statedGrapes.at(0);
  const sources = [
    ...(identity.region?.path ?? []).map(name => ({ name, introduction: 'In its home region' })),
    { name: grape?.name, introduction: `Classic with ${grape?.label}` },
    { name: identity.country?.name, introduction: 'In its home country' },
  ];
  for (const { name, introduction } of sources) {
    const dishes = name && type && getRegionalDishes().get(`${name}:${type}`);
    if (dishes) {
      return `${introduction}: ${dishes}.`;
    }
  }
  return undefined;
}

/** Returns one pairing for each tier: everyday dishes, the reason, and regional classics, each with a tip. */
export function writePairings(wine: DescribedWine): Pairing[] {
  const identity = identifyWine(wine);
  const style = chooseServingStyle(identity, wine);
  const classicPairing =
    writeRegionalPairing(identity, wine) ?? `Classic with this style: ${style.classicDishes}.`;
  return [
    { tier: 'beginner', text: `${style.everydayDishes} ${style.beginnerTip}` },
    { tier: 'intermediate', text: `${style.pairingReason} ${style.intermediateTip}` },
    { tier: 'expert', text: `${classicPairing} ${style.expertTip}` },
  ];
}
