import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';
import { formatWineTitle, type WineSummary } from '../wine';
import type { LinkedText } from './chat';

export interface TextSegment {
  text: string;
  wine?: WineSummary;
}

/** Splits `text` at the titles of `wines`. */
export function splitMentions({ text, wines }: LinkedText): TextSegment[] {
  if (wines.length === 0) {
    return [{ text }];
  }
  const winesByTitle = new Map(wines.map(wine => [formatWineTitle(wine), wine]));
  const titles = sortBy([...winesByTitle.keys()], title => -title.length);
  return text
    .split(new RegExp(`(${titles.map(escapeRegExp).join('|')})`))
    .filter(Boolean)
    .map(segment => ({ text: segment, wine: winesByTitle.get(segment) }));
}
