import minBy from 'lodash/minBy';
import type { AdviceWine } from '../advice/adviceWine';
import type { Verdict } from '../advice/judgeWine';
import { hasKnownTaste, type MemberModel } from '../advice/memberModel';
import { rankWines } from '../advice/rankWines';
import { findSamePrivateWine } from '../cellar/privateWineIdentity';
import { EMPTY_TABLES, type Tables } from '../cellar/tables';
import { needsSweetWine } from '../knowledge/foods';
import { getWineStyle } from '../knowledge/resolveStyle';
import type { WineStyle } from '../knowledge/styles';
import { pickTaste } from '../taste';
import { getEntryWine, toPrivateWineFields } from './entryWine';
import type { ListEntry } from './listScan';
import {
  assessDishFit,
  createDishFit,
  listDishes,
  type DishFit,
  type ListContent,
} from './mealFit';
import { scoreEntries } from './scoreEntries';

/** What an entry with a known style means for one member and meal. */
export interface EntryAdvice {
  /** It has an id if it is a catalog wine or one of the member's private wines. */
  wine: AdviceWine;
  style: WineStyle;
  /** Null while nothing is known of the member's taste. */
  verdict: Verdict | null;
  /** Empty if there is no meal, or if neither the wine knowledge nor the model rated it. */
  dishFits: DishFit[];
  /** The lowest of `dishFits`. */
  mealFit: DishFit | null;
  /** Every dish needs a sweet wine. */
  isSweetMeal: boolean;
  /** The score of `rankWines`, in stars. */
  rankScore: number;
}

export interface AssessedEntry {
  entry: ListEntry;
  /** The index in `ListScan.entries`. */
  entryIndex: number;
  /** The match percentage. Null for an unmatched entry, and without a palate. */
  score: number | null;
  /** Null if the entry's style is unknown. */
  advice: EntryAdvice | null;
}

/** An unmatched entry that the member saved before takes that private wine's id and taste. */
function findMemberWine(entry: ListEntry, privateWines: Tables['privateWines']) {
  const wine = getEntryWine(entry);
  if (!wine || entry.wine) {
    return wine;
  }
  const privateWine = findSamePrivateWine(privateWines, toPrivateWineFields(entry, wine));
  return privateWine ? { ...wine, ...pickTaste(privateWine), id: privateWine.id } : wine;
}

/** Judges every entry for the member and the list's meal. The result is in reading order. */
export function assessEntries(
  list: ListContent,
  model: MemberModel,
  privateWines = EMPTY_TABLES.privateWines,
): AssessedEntry[] {
  const dishes = listDishes(list.meal);
  const isSweetMeal = dishes.length > 0 && dishes.every(dish => needsSweetWine(dish.foods));

  function listDishFits(wine: AdviceWine, pairingFit: number | null): DishFit[] {
    return dishes.length === 0 && pairingFit !== null
      ? [createDishFit('your meal', pairingFit)]
      : dishes.map(dish => assessDishFit(dish, wine));
  }

  function createAdvice(wine: AdviceWine, pairingFit: number | null): EntryAdvice {
    const dishFits = listDishFits(wine, pairingFit);
    const mealFit = minBy(dishFits, 'fit') ?? null;
    const [{ verdict, score }] = rankWines(model, [{ wine, pairingFit: mealFit?.fit }]);
    return {
      wine,
      style: getWineStyle(wine),
      verdict: hasKnownTaste(model) ? verdict : null,
      dishFits,
      mealFit,
      isSweetMeal,
      rankScore: score,
    };
  }

  return scoreEntries(list, model.palate).map(({ pairingFit, score }, entryIndex) => {
    const entry = list.entries[entryIndex];
    const wine = findMemberWine(entry, privateWines);
    return { entry, entryIndex, score, advice: wine && createAdvice(wine, pairingFit) };
  });
}

export function suitsTaste({ verdict }: EntryAdvice): boolean {
  return verdict?.grade !== 'low';
}

export function suitsMeal({ mealFit }: EntryAdvice): boolean {
  return mealFit?.grade !== 'low';
}

/** True for a wine that suits the member and at least one of the meal's dishes. */
export function suitsSomeDish(advice: EntryAdvice): boolean {
  return suitsTaste(advice) && advice.dishFits.some(({ grade }) => grade !== 'low');
}

export function isSuitable(advice: EntryAdvice): boolean {
  return suitsTaste(advice) && suitsMeal(advice);
}
