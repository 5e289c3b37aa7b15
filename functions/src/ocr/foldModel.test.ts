import { readFile } from 'node:fs/promises';
import { chunk, max } from 'lodash';
import sharp from 'sharp';
import { renderLabel } from '../../../test/support/renderLabel';
import { createInferencePool } from './inferencePool';
import { getModelPaths, loadModels } from './models';

async function createInput(width, height) {
  const levels = await sharp(await renderLabel(['Sancerre 2019']))
    .extract({ left: 130, top: 330, width: 640, height: 110 })
    .resize(width, height, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return Float32Array.from([...levels, ...levels, ...levels], level => level / 127.5 - 1);
}

async function runUnfoldedModel(modelPath, input, dimensions) {
  const runModel = await createInferencePool(
    await readFile(modelPath),
    { intraOpNumThreads: 1 },
    1,
  );
  return runModel(input.slice(), dimensions);
}

function expectSameProbabilities(actual, expected) {
  expect(actual).toHaveLength(expected.length);
  expect(max(expected)).toBeGreaterThan(0.9);
  expect(max(expected.map((value, index) => Math.abs(value - actual[index])))).toBeLessThan(1e-3);
}

test('the detector gives the output of the unfolded model', async () => {
  const [input, dimensions] = [await createInput(192, 32), [1, 3, 32, 192]];
  const { runDetector } = await loadModels();
  const expected = await runUnfoldedModel(getModelPaths().detectionPath, input, dimensions);
  expectSameProbabilities(await runDetector(input, dimensions), expected);
});

test('the recognizer gives the Latin classes of the unfolded model', async () => {
  const [input, dimensions] = [await createInput(288, 48), [1, 3, 48, 288]];
  const frameCount = 36;
  const { runRecognizer, latinClasses } = await loadModels();
  const allClasses = await runUnfoldedModel(getModelPaths().recognitionPath, input, dimensions);
  const expected = chunk(allClasses, allClasses.length / frameCount).flatMap(frame =>
    latinClasses.map(({ classIndex }) => frame[classIndex]),
  );
  expectSameProbabilities(await runRecognizer(input, dimensions), expected);
});
