import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { getWineTraits } from '../advice/wineTraits';
import { isSuitable, suitsMeal, suitsTaste } from './assessEntries';
import { calculateOrderScore, isAfterDinnerWine, type OrderCandidate } from './orderCandidates';

const RUNNER_UP_COUNT = 2;

/** In stars, for each earlier choice that a candidate repeats. */
const REPETITION_PENALTIES = { style: 0.9, grape: 0.4 };

/** Two vintages or sizes of one wine are one choice. */
function isSameWine(first: OrderCandidate, second: OrderCandidate): boolean {
  const { name, wineId } = first.entry;
  return (
    (name === second.entry.name && first.advice.wine.type === second.advice.wine.type) ||
    (wineId !== null && wineId === second.entry.wineId)
  );
}

function calculateRepetitionPenalty(candidate: OrderCandidate, choice: OrderCandidate): number {
  const { style, mainGrape } = getWineTraits(candidate.advice.wine);
  const choiceTraits = getWineTraits(choice.advice.wine);
  return (
    (style === choiceTraits.style ? REPETITION_PENALTIES.style : 0) +
    (mainGrape !== '' && mainGrape === choiceTraits.mainGrape ? REPETITION_PENALTIES.grape : 0)
  );
}

/** True if `candidate` suits a dish that none of `choices` suits. */
function coversFurtherDish({ advice }: OrderCandidate, choices: OrderCandidate[]): boolean {
  return advice.dishFits.some(
    ({ grade }, dishIndex) =>
      grade !== 'low' && choices.every(choice => choice.advice.dishFits[dishIndex].grade === 'low'),
  );
}

/** The subsets of `candidates` from which the next runner-up is taken, in order of preference. */
function listCandidatePools(candidates: OrderCandidate[], choices: OrderCandidate[]) {
  const [winner] = choices;
  const { mealFit, isSweetMeal } = winner.advice;
  const affordableWines = candidates.filter(
    ({ isPriceOutlier }) => winner.isPriceOutlier || !isPriceOutlier,
  );
  const tableWines = affordableWines.filter(({ advice }) => !isAfterDinnerWine(advice));
  const tasteMatches = tableWines.filter(
    ({ advice }) => advice.verdict?.grade === 'high' && !isSweetMeal,
  );
  return [
    (mealFit ? tableWines : affordableWines).filter(({ advice }) => isSuitable(advice)),
    choices.some(({ advice }) => suitsTaste(advice)) ? [] : tasteMatches,
    tableWines.filter(({ advice }) => mealFit && suitsMeal(advice)),
    tableWines.filter(candidate => coversFurtherDish(candidate, choices)),
    tasteMatches,
    tableWines,
    affordableWines,
    candidates,
  ];
}

/** Two alternatives that differ from `winner` and each other, unless the list has too few wines. */
export function selectRunnersUp(
  winner: OrderCandidate,
  candidates: readonly OrderCandidate[],
): OrderCandidate[] {
  const choices = [winner];
  while (choices.length <= RUNNER_UP_COUNT) {
    const remainingCandidates = candidates.filter(
      candidate => !candidate.isDisliked && !choices.some(choice => isSameWine(candidate, choice)),
    );
    const runnerUp = maxBy(
      listCandidatePools(remainingCandidates, choices).find(pool => pool.length > 0),
      candidate =>
        calculateOrderScore(candidate) -
        sumBy(choices, choice => calculateRepetitionPenalty(candidate, choice)),
    );
    if (!runnerUp) {
      break;
    }
    choices.push(runnerUp);
  }
  return choices.slice(1);
}
