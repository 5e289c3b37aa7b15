import isEqual from 'lodash/isEqual';
import { judgePick } from '../advice/judgePick';
import type { MemberModel } from '../advice/memberModel';
import {
  isSuitable,
  suitsMeal,
  suitsSomeDish,
  suitsTaste,
  type AssessedEntry,
} from './assessEntries';
import { writeEntryReason } from './describeEntry';
import { listRunnerUpLabels, writeOrderCaveat, writeRunnerUpReason } from './describeOrder';
import { selectDishOrder, type DishOrder } from './dishOrder';
import { NO_LIST_FILTERS, passesListFilters, type ListFilters } from './filterEntries';
import { listOrderCandidates, type OrderCandidate } from './orderCandidates';
import { selectRunnersUp } from './runnersUp';

export interface OrderChoice extends OrderCandidate {
  /** Its role, such as "Order this" or "For less". */
  label: string;
  reason: string;
}

export interface Order {
  winner: OrderChoice;
  runnersUp: OrderChoice[];
  /** Set if nothing suits, and `winner` is only the nearest wine. */
  caveat: string | null;
  /** A glass for each dish. A list without such glasses gets bottles, if no one wine suits. */
  dishOrder: DishOrder | null;
  /** No one wine suits, and `dishOrder` has a wine that suits the member's taste. */
  isDishOrderRecommended: boolean;
}

interface OrderContext {
  model: MemberModel;
  filters: ListFilters;
  currency: string | null;
}

/** A bottle budget hides the wines that are sold only by the glass, although one glass is affordable. */
function hidesSuitableGlass(
  assessedEntries: readonly AssessedEntry[],
  filters: ListFilters,
): boolean {
  return assessedEntries.some(
    ({ entry, advice }) =>
      advice &&
      (isSuitable(advice) || suitsSomeDish(advice)) &&
      !passesListFilters(entry, filters) &&
      passesListFilters(entry, { ...filters, isByTheGlass: true }),
  );
}

/** A red drinker who filters by Sparkling wants one of those, and knows that it is not their usual. */
function acceptRequestedType(candidates: OrderCandidate[], model: MemberModel): OrderCandidate[] {
  if (candidates.some(({ advice }) => suitsTaste(advice))) {
    return candidates;
  }
  return candidates.map(({ advice, ...candidate }) => ({
    ...candidate,
    advice: {
      ...advice,
      verdict: judgePick(model, advice.wine, { isForMember: true, isMet: suitsMeal(advice) }),
    },
  }));
}

/** Chooses from all entries, matched or not. Null if none with a known style passes the filters. */
export function recommendOrder(
  assessedEntries: readonly AssessedEntry[],
  { model, filters, currency }: OrderContext,
): Order | null {
  const rankedCandidates = listOrderCandidates(assessedEntries, model, filters);
  const candidates = filters.type ? acceptRequestedType(rankedCandidates, model) : rankedCandidates;
  const best = candidates.at(0);
  if (!best) {
    return null;
  }
  let caveat = writeOrderCaveat(candidates, !isEqual(filters, NO_LIST_FILTERS));
  if (caveat && hidesSuitableGlass(assessedEntries, filters)) {
    caveat += ' Try “By the glass”.';
  }
  const dishOrder =
    selectDishOrder(candidates, model, { ...filters, isByTheGlass: true }) ??
    (suitsMeal(best.advice) ? null : selectDishOrder(candidates, model, filters));
  const isDishOrderRecommended =
    caveat !== null && (dishOrder ?? []).some(({ candidate }) => suitsTaste(candidate.advice));
  const nearestLabel = isDishOrderRecommended ? 'If you want just one wine' : 'The nearest';
  const winner = {
    ...best,
    label: caveat ? nearestLabel : 'Order this',
    reason: writeEntryReason(best.entry, best.advice),
  };

  const runnersUp: OrderChoice[] = [];
  for (const candidate of selectRunnersUp(best, candidates)) {
    const [label] = listRunnerUpLabels(candidate, best).filter(text =>
      runnersUp.every(runnerUp => runnerUp.label !== text),
    );
    const reason = writeRunnerUpReason(candidate, [winner, ...runnersUp], currency);
    runnersUp.push({ ...candidate, label, reason });
  }

  return { winner, runnersUp, caveat, dishOrder, isDishOrderRecommended };
}
