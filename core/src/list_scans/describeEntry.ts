import upperFirst from 'lodash/upperFirst';
import { PAIRING_PHRASES } from '../advice/rankWines';
import { describeStyle } from '../knowledge/describeWine';
import type { EntryAdvice } from './assessEntries';
import type { ListEntry } from './listScan';
import { isClash, type DishFit } from './mealFit';

const MIN_CLASSIC_FIT = 90;

/** "Great with steak", "A little heavy for sea bass" or "Too dry for apple tart". */
export function describeDishFit(dishFit: DishFit): string {
  const { dishName, fit, grade, mismatch } = dishFit;
  if (mismatch) {
    return `${isClash(dishFit) ? 'Too' : 'A little'} ${mismatch} for ${dishName}`;
  }
  return `${fit >= MIN_CLASSIC_FIT ? 'A classic with' : PAIRING_PHRASES[grade]} ${dishName}`;
}

function hasTasteWords({ wine, tasteWords }: ListEntry): boolean {
  return !wine && tasteWords.length > 0;
}

/** The list's own words where they shaped the estimate, or else the style's two main flavors. */
export function describeEntryTaste(entry: ListEntry, { style }: EntryAdvice): string {
  if (hasTasteWords(entry)) {
    return `The list calls it ${entry.tasteWords.slice(0, 2).join(' and ')}.`;
  }
  return `${upperFirst(style.flavors.slice(0, 2).join(' and '))}.`;
}

/** How the entry tastes, and why the member will or will not enjoy it. */
export function writeEntryReason(entry: ListEntry, advice: EntryAdvice): string {
  const { wine, verdict } = advice;
  const taste = describeEntryTaste(entry, advice);
  if (!verdict) {
    // The list's own words already describe the wine.
    return hasTasteWords(entry) ? taste : `${taste} ${upperFirst(describeStyle(wine.type, wine))}.`;
  }
  return verdict.reason.startsWith(taste) ? verdict.reason : `${taste} ${verdict.reason}`;
}
