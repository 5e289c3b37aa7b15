import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { getWineTraits } from '../advice/wineTraits';
import { isSuitable, suitsMeal, suitsTaste } from './assessEntries';
import { calculateOrderScore, isAfterDinnerWine, type OrderCandidate } from './orderCandidates';

const RUNNER_UP_COUNT = 2;

/** In stars, for each earlier choice that a candidate repeats. */
const REPETITION_PENALTIES = { style: 0.9, grape: 0.4 };

/** Two vintages or sizes of one wine are one choice. */
function isSameWine({ entry: first }: OrderCandidate, { entry: second }: OrderCandidate): boolean {
  return first.name === second.name || (first.wineId !== null && first.wineId === second.wineId);
}

function calculateRepetitionPenalty(candidate: OrderCandidate, choice: OrderCandidate): number {
  const { style, mainGrape } = getWineTraits(candidate.advice.wine);
  const choiceTraits = getWineTraits(choice.advice.wine);
  return (
    (style === choiceTraits.style ? REPETITION_PENALTIES.style : 0) +
    (mainGrape !== '' && mainGrape === choiceTraits.mainGrape ? REPETITION_PENALTIES.grape : 0)
  );
}

/** The subsets of `candidates` from which the next runner-up is taken, in order of preference. */
function listCandidatePools(candidates: OrderCandidate[], choices: OrderCandidate[]) {
  const [winner] = choices;
  const tableWines = candidates.filter(({ advice }) => !isAfterDinnerWine(advice));
  const tasteMatches = tableWines.filter(({ advice }) => advice.verdict?.grade === 'high');
  const mealMatches = tableWines.filter(({ advice }) => advice.mealFit && suitsMeal(advice));
  return [
    (winner.advice.mealFit ? tableWines : candidates).filter(({ advice }) => isSuitable(advice)),
    choices.some(({ advice }) => suitsTaste(advice)) ? [] : tasteMatches,
    mealMatches,
    tasteMatches,
    isSuitable(winner.advice) ? [] : tableWines,
  ];
}

/** Up to two alternatives that differ from `winner` and from each other. */
export function selectRunnersUp(
  winner: OrderCandidate,
  candidates: readonly OrderCandidate[],
): OrderCandidate[] {
  const choices = [winner];
  while (choices.length <= RUNNER_UP_COUNT) {
    const remainingCandidates = candidates.filter(
      candidate =>
        !candidate.isDisliked &&
        (winner.isPriceOutlier || !candidate.isPriceOutlier) &&
        !choices.some(choice => isSameWine(candidate, choice)),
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
