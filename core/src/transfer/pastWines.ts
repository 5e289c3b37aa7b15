import orderBy from 'lodash/orderBy';
import type { CellarBottle } from '../cellar/records';
import { getRecordWine, type CellarContents } from '../cellar/wineLookup';

/**
 * An entry with no bottle left that still records something: the dates on which its bottles were
 * drunk, or an imported note. The entry that a move empties is not one.
 */
export function isPastWine({
  quantity,
  drunkOn = [],
  note,
  isEdited,
}: Partial<CellarBottle>): boolean {
  return quantity === 0 && (drunkOn.length > 0 || (Boolean(note) && !isEdited));
}

/** The most recently drunk first. */
export function listPastWines(contents: CellarContents) {
  const bottles = [...contents.tables.cellarBottles.values()].filter(isPastWine);
  return orderBy(bottles, bottle => bottle.drunkOn.at(-1) ?? '', 'desc').map(bottle => ({
    id: bottle.id,
    bottle,
    wine: getRecordWine(contents, bottle.wineId),
  }));
}
export type PastWine = ReturnType<typeof listPastWines>[number];
