import { mean, meanBy, range, sumBy, unzip } from 'lodash';
import type { Point } from '../../../ocr/geometry';
import { getDotProduct, getMedian, solveLeastSquares } from '../statistics';

/** The terms of the page's vertical displacement. `prior` is a typical coefficient's size. */
const TERMS = [
  { xPower: 1, yPower: 0, prior: 0.1 }, // Remaining skew.
  { xPower: 1, yPower: 1, prior: 0.05 }, // Perspective.
  { xPower: 2, yPower: 0, prior: 0.03 }, // Curl.
  { xPower: 2, yPower: 1, prior: 0.005 },
  { xPower: 1, yPower: 2, prior: 0.002 },
  { xPower: 3, yPower: 0, prior: 0.004 },
  { xPower: 4, yPower: 0, prior: 0.002 },
];
const REWEIGHTING_COUNT = 4;
/** The two leaves of an open menu differ in skew and perspective. */
const FOLD_TERMS = TERMS.slice(0, 2);
/** A fold is assumed only if it leaves at most this fraction of the error. */
const MAX_FOLDED_ERROR_RATIO = 0.75;

/** Fits a weighted sum of the terms to `rows`, giving outliers little weight. */
function fitTerms(
  rows: Point[][],
  evaluateTerms: (point: Point) => number[],
  priors: number[],
  pointNoise: number,
) {
  // Subtracting each row's mean removes its unknown y from the equations.
  const equations = rows.flatMap(points => {
    const pointTerms = points.map(evaluateTerms);
    const meanTerms = unzip(pointTerms).map(mean);
    const meanY = meanBy(points, 'y');
    return points.map(({ y }, pointIndex) => ({
      coefficients: pointTerms[pointIndex].map((term, index) => term - meanTerms[index]),
      value: y - meanY,
      weight: 1,
    }));
  });

  const penalties = priors.map(prior => (pointNoise / prior) ** 2);
  let solution: number[] = [];
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    solution = solveLeastSquares(equations, penalties);
    for (const equation of equations) {
      const residual = equation.value - getDotProduct(equation.coefficients, solution);
      equation.weight = 1 / (1 + (residual / (2 * pointNoise)) ** 2);
    }
  }
  return {
    error: sumBy(equations, ({ weight }) => -Math.log(weight)),
    getRowY: (point: Point) => point.y - getDotProduct(evaluateTerms(point), solution),
  };
}

/** Returns the x within `radius` of `centerX` that the fewest rows cross. */
function findFoldX(rows: Point[][], centerX: number, radius: number): number {
  const xValues = range(-10, 11).map(step => centerX + (radius * step) / 10);
  const counts = xValues.map(
    x =>
      rows.filter(points => points.some(point => point.x < x) && points.some(point => point.x > x))
        .length,
  );
  return getMedian(xValues.filter((_, index) => counts[index] === Math.min(...counts)));
}

/**
 * Fits one surface to the tilt, perspective, curl and fold of `rows`, each a list of points on one
 * printed line. Returns a function that gives the y of a point on the flat page, so that a price
 * far from its wine gets the same y. `pointNoise` is the typical error of a point, in pixels.
 */
export function fitRowCurves(
  rows: Point[][],
  { width, height }: { width: number; height: number },
  pointNoise: number,
): (point: Point) => number {
  const scale = Math.max(width, height) / 3;
  const origin = { x: meanBy(rows.flat(), 'x'), y: meanBy(rows.flat(), 'y') };
  const foldX = findFoldX(rows, origin.x, scale / 2);
  const evaluateTerms = (terms: typeof TERMS, xOffset: number, y: number) =>
    terms.map(
      ({ xPower, yPower }) =>
        scale * (xOffset / scale) ** xPower * ((y - origin.y) / scale) ** yPower,
    );
  const [flat, folded] = [[], FOLD_TERMS].map(foldTerms =>
    fitTerms(
      rows.filter(points => points.length > 1),
      ({ x, y }) => [
        ...evaluateTerms(TERMS, x - origin.x, y),
        ...evaluateTerms(foldTerms, Math.abs(x - foldX), y),
      ],
      [...TERMS, ...foldTerms].map(({ prior }) => prior),
      pointNoise,
    ),
  );
  return (folded.error < MAX_FOLDED_ERROR_RATIO * flat.error ? folded : flat).getRowY;
}
