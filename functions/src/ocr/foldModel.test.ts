import { readFile } from 'node:fs/promises';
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

test.each([
  ['runDetector', 'detectionPath', 32],
  ['runRecognizer', 'recognitionPath', 48],
])('%s gives the output of the unfolded model', async (runnerName, pathName, height) => {
  const dimensions = [1, 3, height, 6 * height];
  const input = await createInput(6 * height, height);
  const runFolded = (await loadModels())[runnerName];
  const modelBytes = await readFile(getModelPaths()[pathName]);
  const runUnfolded = await createInferencePool(modelBytes, { intraOpNumThreads: 1 }, 1);

  const expected = await runUnfolded(input, dimensions);
  const actual = await runFolded(input, dimensions);

  expect(expected.some(probability => probability > 0.9)).toBe(true);
  expect(expected.every((value, index) => Math.abs(value - actual[index]) < 1e-3)).toBe(true);
});
