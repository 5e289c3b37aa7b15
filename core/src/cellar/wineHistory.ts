import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { formatVintage } from '../vintage';
import { sortTastings } from './journalEntries';
import type { CellarBottle, Tasting } from './records';
import { listLiveRecords, type Tables } from './tables';

export interface DrinkEvent {
  id: string;
  /** Empty when an imported file gave none. */
  date: string;
  vintage: string;
  bottleCount: number;
  /** The notes of the entries that were finished then. */
  notes: string[];
}

function listDrinks(bottle: CellarBottle) {
  const finalNote = bottle.quantity === 0 ? bottle.note : '';
  const dates =
    bottle.drunkOn.length === 0 && bottle.importId !== null && finalNote ? [''] : bottle.drunkOn;
  return dates.map((date, index) => ({
    date,
    vintage: formatVintage(bottle),
    note: index === dates.length - 1 ? finalNote : '',
  }));
}

/** When bottles of a wine were drunk, newest first. Emptied and deleted entries count too. */
export function listDrinkEvents(bottles: Tables['cellarBottles'], wineId: string): DrinkEvent[] {
  const drinks = [...bottles.values()]
    .filter(bottle => bottle.wineId === wineId)
    .flatMap(listDrinks);
  const events = Object.entries(groupBy(drinks, ({ date, vintage }) => `${date} ${vintage}`)).map(
    ([id, group]) => ({
      ...group[0],
      id,
      bottleCount: group.length,
      notes: group.flatMap(({ note }) => note || []),
    }),
  );
  return orderBy(events, 'id', 'desc');
}

const getVintageKey = (record: CellarBottle | Tasting) => `${record.wineId} ${record.vintage}`;

/** Returns a lookup of the member's latest stars for a bottle's vintage, or else for its wine. */
export function createRatingLookup(tastings: Tables['tastings']) {
  const ratings = new Map<string, number>();
  for (const tasting of sortTastings(listLiveRecords(tastings)).reverse()) {
    ratings.set(tasting.wineId, tasting.rating).set(getVintageKey(tasting), tasting.rating);
  }
  return (bottle: CellarBottle) => ratings.get(getVintageKey(bottle)) ?? ratings.get(bottle.wineId);
}
