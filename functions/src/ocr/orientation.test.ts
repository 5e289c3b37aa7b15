import { readUprightSample } from './orientation';

function createSampleReader(forwardConfidence, reversedConfidence) {
  return jest.fn(async isReversed => ({
    isReversed,
    lines: [{ text: 'Sancerre', confidence: isReversed ? reversedConfidence : forwardConfidence }],
  }));
}

test('reads a confident sample once', async () => {
  const readSample = createSampleReader(0.98, 0.5);
  await readUprightSample(readSample);
  expect(readSample).toHaveBeenCalledTimes(1);
});

test.each([
  [0.6, 0.95, true],
  [0.7, 0.5, false],
])(
  'at confidence %d forward and %d reversed, isReversed is %s',
  async (forward, reversed, expected) => {
    const sample = await readUprightSample(createSampleReader(forward, reversed));
    expect(sample.isReversed).toBe(expected);
  },
);
