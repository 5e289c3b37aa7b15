import fc from 'fast-check';

export function createRandom(seed: number) {
  const [integers] = fc.sample(fc.infiniteStream(fc.nat()), { seed, numRuns: 1, unbiased: true });

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return min + (integers.next().value % (max - min + 1));
  }

  function drawElement<Value>(values: readonly Value[]): Value {
    return values[drawInteger(0, values.length - 1)];
  }

  return { drawInteger, drawElement };
}

export type Random = ReturnType<typeof createRandom>;
