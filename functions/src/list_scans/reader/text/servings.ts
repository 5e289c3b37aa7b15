import { findKey } from 'lodash';
import type { ListPrice, ServingKind } from '@corklight/core/list_scans/listPrice';
import { SERVING_WORDS } from './vocabulary';

/** What a price buys. */
export type Serving = Omit<ListPrice, 'amount'>;

const UNITS: Record<string, { name: string; milliliters: number }> = {
  m: { name: 'ml', milliliters: 1 },
  c: { name: 'cl', milliliters: 10 },
  d: { name: 'dl', milliliters: 100 },
  z: { name: 'oz', milliliters: 29.57 },
  l: { name: 'l', milliliters: 1000 },
};

/** The largest usual pour is 9 oz. Every volume between these ranges is a carafe. */
const VOLUME_RANGES: [kind: ServingKind, minMl: number, maxMl: number][] = [
  ['glass', 0, 270],
  ['half', 370, 380],
  ['bottle', 690, 760],
  ['magnum', 1400, Infinity],
];

/** Column titles can omit the unit of these volumes in milliliters. */
export const USUAL_POURS = new Set(['125', '175', '250', '375', '500', '750']);

function classifyVolume(volumeMl: number): ServingKind {
  const range = VOLUME_RANGES.find(([, minMl, maxMl]) => minMl <= volumeMl && volumeMl <= maxMl);
  return range?.[0] ?? 'carafe';
}

export function createServing(kind: ServingKind): Serving {
  return { serving: kind, volumeMl: null, volumeText: null };
}

/** Reads "175ml", "5 oz", "cl. 75", "0,2" and "1/4 l". The recognizer confuses l with 1, and o with 0. */
export function parseVolume(text: string): Serving {
  const spelling = text
    .toLowerCase()
    .replace(',', '.')
    .replace(/0z|ounce/, 'z')
    .replace(/(?<=[./]\d+)1$/, 'l');
  const [numerator, denominator] = spelling
    .split('/')
    .map(part => parseFloat(part.replace(/^\D+/, '')));
  const unitLetter = /[mcdz]/.exec(spelling)?.[0] ?? 'l';
  // A blurred "cl" looks like "dl", and no serving holds 20 dl.
  const unit = UNITS[unitLetter === 'd' && numerator >= 20 ? 'c' : unitLetter];
  const volumeMl = Math.round((numerator / (denominator ?? 1)) * unit.milliliters);
  // 250 ml is a large glass in Britain, and 25 cl or 1/4 l a small jug on the Continent.
  const isSmallCarafe = volumeMl === 250 && (unit.name === 'cl' || denominator !== undefined);
  return {
    serving: isSmallCarafe ? 'carafe' : classifyVolume(volumeMl),
    volumeMl,
    volumeText: `${denominator ? `${numerator}/${denominator}` : numerator} ${unit.name}`,
  };
}

/** `word` is normalized. */
export function parseServingWord(word: string): Serving | null {
  const kind = findKey(SERVING_WORDS, words => words.has(word)) as ServingKind | undefined;
  return kind ? createServing(kind) : null;
}

/** Returns `serving` as a sealed bottle: 50 cl is then a small bottle, and not a carafe. "1/2 l" is a jug. */
export function toBottledServing(serving: Serving): Serving {
  if (
    serving.serving !== 'carafe' ||
    serving.volumeMl === null ||
    serving.volumeText?.includes('/')
  ) {
    return serving;
  }
  return { ...serving, serving: serving.volumeMl < 750 ? 'half' : 'bottle' };
}

/**
 * Joins two labels that can describe one serving, such as "half" and "bottle" or "glass" and
 * "175 ml". Returns null if they are different servings.
 */
export function joinServings(first: Serving, second: Serving): Serving | null {
  const isHalf = first.volumeText === '1/2 l' || (first.serving === 'half' && !first.volumeMl);
  if (isHalf && second.volumeMl === null) {
    return second.serving === 'bottle' ? createServing('half') : second;
  }
  const [word, volume] = first.volumeMl === null ? [first, second] : [second, first];
  if (word.volumeMl !== null || volume.volumeMl === null) {
    return null;
  }
  const isCompatible =
    word.serving === volume.serving ||
    word.serving === classifyVolume(volume.volumeMl) ||
    (word.serving === 'carafe' && volume.volumeMl >= 250);
  return isCompatible ? { ...volume, serving: word.serving } : null;
}
