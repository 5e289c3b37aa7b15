import path from 'node:path';
import { build } from 'esbuild';
import { getStackDirectory, ROOT_DIRECTORY } from '../../dev/stack/paths';
import { createBundleOptions } from '../../functions/bundleOptions';
import { callBundle } from '../deployment/callBundle';
import { portOffset } from '../support/environment';
import { renderLabel } from '../support/renderLabel';

const BUNDLE_PATH = path.join(getStackDirectory(portOffset), 'production/index.js');

beforeAll(() =>
  build(createBundleOptions(path.join(ROOT_DIRECTORY, 'functions/src/index.ts'), BUNDLE_PATH)),
);

test('a search loads neither ONNX Runtime nor sharp', async () => {
  const request = { text: 'malbec', filters: {} };
  const { addonNames } = await callBundle(BUNDLE_PATH, 'searchCatalog', request);
  expect(addonNames).toEqual([]);
});

test('a label scan loads ONNX Runtime and sharp', async () => {
  const image = (await renderLabel(['ALAMOS', 'Malbec'])).toString('base64');
  const { addonNames } = await callBundle(BUNDLE_PATH, 'recognizeLabel', { image });
  expect(addonNames.sort()).toEqual([
    expect.stringContaining('onnxruntime'),
    expect.stringContaining('sharp'),
  ]);
});
