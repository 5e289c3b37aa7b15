import fc from 'fast-check';
import { PALATE_TYPES, palateSchema } from '../palate';
import { QUIZ_QUESTIONS } from './questions';
import { scoreQuiz } from './scoreQuiz';

const answersArbitrary = fc.tuple(
  ...QUIZ_QUESTIONS.map(question => fc.constantFrom(...question.options)),
);
const sampledResults = fc
  .sample(fc.noBias(answersArbitrary), { seed: 1, numRuns: 1000 })
  .map(answers => scoreQuiz(answers));
const scoreIndexes = indexes =>
  scoreQuiz(QUIZ_QUESTIONS.map((question, index) => question.options[indexes[index]]));

test('the quiz has eight questions', () => {
  expect(QUIZ_QUESTIONS).toHaveLength(8);
});

test.each(PALATE_TYPES)('at least 5%% of random answer sets give %s', wineType => {
  expect(sampledResults.filter(result => result.wineType === wineType).length).toBeGreaterThan(50);
});

test('every result is a valid palate', () => {
  expect(sampledResults.filter(result => !palateSchema.safeParse(result).success)).toEqual([]);
});

test('black coffee, dark fruit, dark chocolate and grilled food give a bold red', () => {
  expect(scoreIndexes([0, 3, 0, 2, 2, 0, 0, 3]).wineType).toBe('bold_red');
});

test('a liking for sour food raises the acidity target within one wine type', () => {
  expect(scoreIndexes([0, 3, 0, 2, 0, 0, 0, 3]).acidity).toBeGreaterThan(
    scoreIndexes([0, 3, 0, 2, 3, 0, 0, 3]).acidity,
  );
});
