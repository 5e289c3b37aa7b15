import { mean, meanBy, unzip } from 'lodash';
import type { Point } from '../../../ocr/geometry';
import { getDotProduct, solveLeastSquares } from '../statistics';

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

/**
 * Fits one smooth surface to the tilt, perspective and curl of `rows`, each a list of points on one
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
  const evaluateTerms = ({ x, y }: Point) =>
    TERMS.map(
      ({ xPower, yPower }) =>
        scale * ((x - origin.x) / scale) ** xPower * ((y - origin.y) / scale) ** yPower,
    );

  // Subtracting each row's mean removes its unknown y from the equations.
  const equations = rows.flatMap(points => {
    const meanTerms = unzip(points.map(evaluateTerms)).map(mean);
    const meanY = meanBy(points, 'y');
    return points.map(point => ({
      coefficients: evaluateTerms(point).map((term, index) => term - meanTerms[index]),
      value: point.y - meanY,
      weight: 1,
    }));
  });

  const penalties = TERMS.map(({ prior }) => (pointNoise / prior) ** 2);
  let solution: number[] = [];
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    solution = solveLeastSquares(equations, penalties);
    for (const equation of equations) {
      const residual = equation.value - getDotProduct(equation.coefficients, solution);
      equation.weight = 1 / (1 + (residual / (2 * pointNoise)) ** 2);
    }
  }
  return point => point.y - getDotProduct(evaluateTerms(point), solution);
}
