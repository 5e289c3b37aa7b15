import maxBy from 'lodash/maxBy';
import type { Verdict } from '../advice/judgeWine';
import type { MemberModel } from '../advice/memberModel';
import { scoreWine } from '../advice/rankWines';
import { suitsTaste } from './assessEntries';
import { selectPrice, type ListFilters } from './filterEntries';
import type { ListPrice } from './listPrice';
import type { DishFit } from './mealFit';
import type { OrderCandidate } from './orderCandidates';

export interface DishOrderItem {
  candidate: OrderCandidate;
  dishFit: DishFit;
  price: ListPrice;
  /** Null for a wine outside the member's taste, which is chosen for its dish alone. */
  verdict: Verdict | null;
}

/** One serving for each dish of the meal. */
export type DishOrder = DishOrderItem[];

/** The dish may be another diner's, so its fit comes first and the member's taste second. */
function selectItem(items: DishOrderItem[], model: MemberModel): DishOrderItem | undefined {
  const greatItems = items.filter(({ dishFit }) => dishFit.grade === 'high');
  return maxBy(
    greatItems.length > 0 ? greatItems : items.filter(({ dishFit }) => dishFit.grade === 'medium'),
    ({ candidate, dishFit }) =>
      scoreWine(model, candidate.advice.wine, dishFit.fit) - candidate.penalty,
  );
}

/** Null unless the meal has several dishes, and each has a suitable wine priced under `filters`. */
export function selectDishOrder(
  candidates: readonly OrderCandidate[],
  model: MemberModel,
  filters: ListFilters,
): DishOrder | null {
  const servings = candidates.flatMap(candidate => {
    const price = selectPrice(candidate.entry, filters);
    const isEligible = !candidate.isPriceOutlier && !candidate.isDisliked;
    const verdict = suitsTaste(candidate.advice) ? candidate.advice.verdict : null;
    return price && isEligible ? [{ candidate, price, verdict }] : [];
  });
  const items = (candidates.at(0)?.advice.dishFits ?? []).map((_dishFit, dishIndex) =>
    selectItem(
      servings.map(serving => ({
        ...serving,
        dishFit: serving.candidate.advice.dishFits[dishIndex],
      })),
      model,
    ),
  );
  return items.length > 1 && items.every(item => item !== undefined) ? items : null;
}
