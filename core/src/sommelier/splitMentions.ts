import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';
import { formatWineTitle, type WineSummary } from '../wine';
import type { LinkedText, PageLink } from './chat';

export interface TextSegment {
  text: string;
  wine?: WineSummary;
  link?: PageLink;
}

/** Splits `text` at the titles of `wines` and `links`. Only a page's first mention gets its link. */
export function splitMentions({ text, wines, links }: LinkedText): TextSegment[] {
  const winesByTitle = new Map(wines.map(wine => [formatWineTitle(wine), wine]));
  const titles = sortBy(
    [...winesByTitle.keys(), ...links.map(({ title }) => title)],
    title => -title.length,
  );
  if (titles.length === 0) {
    return [{ text }];
  }
  return text
    .split(new RegExp(`(${titles.map(escapeRegExp).join('|')})`))
    .filter(Boolean)
    .map((segment, index, segments) => ({
      text: segment,
      wine: winesByTitle.get(segment),
      link: links.find(({ title }) => segments.indexOf(title) === index),
    }));
}
