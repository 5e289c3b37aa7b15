import upperFirst from 'lodash/upperFirst';
import type { Taste } from '../taste';
import { type Pairing, WINE_TYPE_LABELS, type WineSummary, type WineType } from '../wine';

export type DescribedWine = Pick<WineSummary, 'name' | 'type' | 'country' | 'region' | 'grapes'> &
  Taste;

/** Returns a noun phrase such as "a bold, dry red". */
export function describeStyle(type: WineType, taste: Taste): string {
  const noun = WINE_TYPE_LABELS[type].toLowerCase();
  return `a ${taste.body >= 3.5 ? 'bold' : 'light'}, ${taste.sweetness >= 3 ? 'sweet' : 'dry'} ${noun}`;
}

export function writeTastingNotes(wine: DescribedWine): string {
  return `${upperFirst(describeStyle(wine.type, wine))}.`;
}

export function writePairings(wine: DescribedWine): Pairing[] {
  const isRed = wine.type === 'red';
  return [
    { tier: 'beginner', text: isRed ? 'Steak or burgers.' : 'Grilled fish or chicken.' },
    {
      tier: 'intermediate',
      text: isRed ? 'Lamb: fat softens tannin.' : 'Fried fish: acidity cuts the oil.',
    },
    { tier: 'expert', text: isRed ? 'Entrecôte à la bordelaise.' : 'Sole meunière.' },
  ];
}
