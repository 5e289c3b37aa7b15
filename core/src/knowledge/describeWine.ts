import upperFirst from 'lodash/upperFirst';
import type { Taste } from '../taste';
import { describeTasteLevel, getTasteLevel } from '../tasteVocabulary';
import { TIERS } from '../tiers';
import type { Pairing, WineSummary, WineType } from '../wine';
import { listFlavors } from './flavors';
import { identifyWine } from './identifyWine';
import { getWineStyle, type StyledWine } from './resolveStyle';
import { TASTE_THRESHOLDS } from './tasteThresholds';

export type DescribedWine = StyledWine & Pick<WineSummary, 'country' | 'region' | 'grapes'> & Taste;

const { sweetness: SWEETNESS, acidity: ACIDITY, tannin: TANNIN } = TASTE_THRESHOLDS;

const TYPE_NOUNS: Record<WineType, string> = {
  red: 'red',
  white: 'white',
  rose: 'rosé',
  sparkling: 'sparkling wine',
  dessert: 'dessert wine',
  fortified: 'fortified wine',
};

/** One for each level of tannin. */
const TANNIN_CLAUSES = [
  'you will barely feel the tannins',
  'its tannins are smooth',
  'its tannins are gently drying',
  'firm tannins give it some grip',
  'very firm tannins grip your gums',
];

/** Returns a noun phrase such as "a full-bodied, dry red", in the words of the taste bars. */
export function describeStyle(type: WineType, taste: Taste): string {
  const body = describeTasteLevel('body', taste.body);
  const sweetness = describeTasteLevel('sweetness', taste.sweetness);
  return `a ${body}, ${sweetness} ${TYPE_NOUNS[type]}`.toLowerCase();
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
  const flavors = joinWords(listFlavors(identifyWine(wine)));
  const hasTannin = wine.type === 'red' || wine.tannin >= TANNIN.moderate;
  const structure = hasTannin
    ? `${TANNIN_CLAUSES[getTasteLevel('tannin', wine.tannin)]}, and ${describeAcidity(wine)}`
    : describeAcidity(wine);
  return `${upperFirst(describeStyle(wine.type, wine))} with notes of ${flavors}. ${upperFirst(structure)}.`;
}

/** Returns the pairings of the wine's style, in the form of a wine document. */
export function writePairings(wine: StyledWine): Pairing[] {
  const { pairings } = getWineStyle(wine);
  return TIERS.map(tier => ({ tier, text: pairings[tier] }));
}
