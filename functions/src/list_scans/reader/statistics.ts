import { sortBy, sumBy } from 'lodash';

export interface Equation {
  coefficients: number[];
  value: number;
  weight: number;
}

/** Returns the value at `fraction` (0..1) of the sorted `values`, or 0 if there is none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return sortBy(values)[Math.round(fraction * (values.length - 1))] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that pass `predicate`, or 0 if there is no item. */
export function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean) {
  return items.filter(predicate).length / Math.max(1, items.length);
}

export function getDotProduct(first: readonly number[], second: readonly number[]): number {
  return first.reduce((total, value, index) => total + value * second[index], 0);
}

/** Solves weighted ridge regression. `penalties` has one positive value for each unknown. */
export function solveLeastSquares(equations: Equation[], penalties: number[]): number[] {
  const sumProducts = (index: number, getFactor: (equation: Equation) => number) =>
    sumBy(equations, row => row.weight * row.coefficients[index] * getFactor(row));
  let matrix = penalties.map((penalty, rowIndex) => [
    ...penalties.map(
      (_, columnIndex) =>
        sumProducts(rowIndex, ({ coefficients }) => coefficients[columnIndex]) +
        (rowIndex === columnIndex ? penalty : 0),
    ),
    sumProducts(rowIndex, ({ value }) => value),
  ]);

  // Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting.
  for (let pivotIndex = 0; pivotIndex < penalties.length; pivotIndex++) {
    const pivotRow = matrix[pivotIndex].map((cell, _, row) => cell / row[pivotIndex]);
    matrix = matrix.map((row, rowIndex) =>
      rowIndex === pivotIndex
        ? pivotRow
        : row.map((cell, index) => cell - row[pivotIndex] * pivotRow[index]),
    );
  }
  return matrix.map(row => row.at(-1) ?? 0);
}
