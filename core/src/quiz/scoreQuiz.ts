import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';
import { PALATE_TYPES, type Palate, type PalateType } from '../palate';
import { createTaste } from '../taste';
import { PALATE_STYLES } from './palateStyles';
import type { QuizOption } from './questions';

/** The answers' share of each taste value. The rest keeps the result near wines that exist. */
const ANSWER_WEIGHT = 0.4;

/** Picks the wine type with the most points, then moves its typical taste toward the answers. */
export function scoreQuiz(answers: readonly QuizOption[]): Palate {
  const countPoints = (type: PalateType) => sumBy(answers, answer => answer.points[type] ?? 0);
  const wineType = PALATE_TYPES.reduce((best, type) =>
    countPoints(type) > countPoints(best) ? type : best,
  );
  const { type, typicalTaste } = PALATE_STYLES[wineType];

  const taste = createTaste(axis => {
    const answerValues = answers.flatMap(answer => answer.taste[axis] ?? []);
    // Only red wines vary in tannin.
    if (answerValues.length === 0 || (axis === 'tannin' && type !== 'red')) {
      return typicalTaste[axis];
    }
    return ANSWER_WEIGHT * mean(answerValues) + (1 - ANSWER_WEIGHT) * typicalTaste[axis];
  });
  return { wineType, ...taste };
}
