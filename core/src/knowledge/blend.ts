import sumBy from 'lodash/sumBy';
import { findFieldTerms } from './findWineTerms';
import type { Grape } from './grapes';

export interface BlendPart {
  grape: Grape;
  /** The shares of a blend sum to 1. */
  share: number;
}

const PERCENTAGE_PATTERN = /\(?(\d{1,3})(?:[.,]\d{1,2})? ?%\)?/;

/** Labels list grapes by falling share. These weights give 67/33 for two and 57/29/14 for three. */
function getDefaultWeight(index: number): number {
  return 60 / 2 ** index;
}

function normalizeShares(parts: BlendPart[]): BlendPart[] {
  const totalShare = sumBy(parts, part => part.share);
  return parts
    .map(({ grape, share }) => ({ grape, share: share / totalShare }))
    .sort((first, second) => second.share - first.share);
}

export function createBlend(grapes: Grape[]): BlendPart[] {
  return normalizeShares(grapes.map((grape, index) => ({ grape, share: getDefaultWeight(index) })));
}

/** Reads entries such as "Syrah" or "Syrah 60%", largest share first. Unknown grapes are omitted. */
export function parseBlend(entries: string[]): BlendPart[] {
  const parts: BlendPart[] = [];
  for (const entry of entries) {
    const percentage = Number(PERCENTAGE_PATTERN.exec(entry)?.[1]);
    for (const grape of findFieldTerms(entry, 'grape').grapes) {
      parts.push({ grape, share: percentage || getDefaultWeight(parts.length) });
    }
  }
  return normalizeShares(parts);
}

export function removePercentage(entry: string): string {
  return entry.replace(PERCENTAGE_PATTERN, '').trim();
}
