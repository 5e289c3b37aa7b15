import sumBy from 'lodash/sumBy';

export interface Feature {
  key: string;
  /** Scaled by the prior standard deviation of the feature's coefficient. */
  value: number;
}

interface Sample {
  features: Feature[];
  target: number;
}

const PASS_COUNT = 12;

/** Fits a sparse linear model by dual coordinate descent. Returns its prediction function. */
export function fitRidgeRegression(
  samples: Sample[],
  noiseVariance: number,
): (features: Feature[]) => number {
  const coefficients = new Map<string, { value: number }>();
  const rows = samples.map(({ features, target }) => ({
    target,
    dualValue: 0,
    variance: noiseVariance + sumBy(features, ({ value }) => value * value),
    terms: features.map(({ key, value }) => {
      const coefficient = coefficients.get(key) ?? { value: 0 };
      coefficients.set(key, coefficient);
      return { coefficient, value };
    }),
  }));

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const row of rows) {
      const prediction = row.terms.reduce(
        (sum, term) => sum + term.coefficient.value * term.value,
        0,
      );
      const step = (row.target - prediction - noiseVariance * row.dualValue) / row.variance;
      row.dualValue += step;
      for (const term of row.terms) {
        term.coefficient.value += step * term.value;
      }
    }
  }
  return features =>
    features.reduce((sum, { key, value }) => sum + (coefficients.get(key)?.value ?? 0) * value, 0);
}
