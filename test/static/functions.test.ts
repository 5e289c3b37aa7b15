import '../support/environment';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { intersection, uniq, without } from 'lodash';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { createBundleOptions } from '../../functions/bundleOptions';
import { dependencies, devDependencies } from '../../functions/package.json';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServices } from '../../functions/src/createServices';
import { findInFile, listSourcePaths, readProjectFile } from './sourceFiles';

const SOURCE_PATHS = listSourcePaths('functions/src');

const endpoints = Object.entries(createFunctions(createServices())).map(
  ([name, { __endpoint }]) => ({ name, ...__endpoint }),
);

describe('endpoints', () => {
  test.each(endpoints)('$name sets its region, memory, timeout and instance limit', endpoint => {
    expect(endpoint).toMatchObject({
      region: [expect.any(String)],
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  });

  test.each(endpoints.filter(endpoint => endpoint.eventTrigger))(
    '$name retries a failed event',
    ({ eventTrigger }) => {
      expect(eventTrigger.retry).toBe(true);
    },
  );
});

describe('settings', () => {
  const exampleNames = findInFile('functions/.env.example', /^(\w+)=/gm);
  const secretNames = endpoints
    .filter(endpoint => endpoint.callableTrigger)
    .flatMap(endpoint => endpoint.secretEnvironmentVariables)
    .map(secret => secret.key);

  test('every setting is in .env.example or is a declared secret', () => {
    const settingNames = SOURCE_PATHS.flatMap(filePath =>
      findInFile(filePath, /(?:(?:require|parse)Setting\('|process\.env\.)(\w+)\b(?! = )/g),
    );
    expect(new Set(settingNames)).toEqual(new Set([...exampleNames, ...secretNames]));
  });

  test('no secret is in .env.example', () => {
    expect(intersection(exampleNames, secretNames)).toEqual([]);
  });

  test('no setting has a prefix that the Firebase CLI reserves', () => {
    expect(exampleNames.filter(name => /^(X_GOOGLE|FIREBASE|EXT)_/.test(name))).toEqual([]);
  });
});

test('only logClientError, logError and requireSetting write to the log', () => {
  const loggingPaths = [...SOURCE_PATHS, ...listSourcePaths('core/src')]
    .filter(filePath => /\b(logger|console)\./.test(readProjectFile(filePath)))
    .map(filePath => path.relative(ROOT_DIRECTORY, filePath));
  expect(loggingPaths.sort()).toEqual([
    'functions/src/diagnostics/functions.ts',
    'functions/src/platform/callable.ts',
    'functions/src/platform/settings.ts',
  ]);
});

describe('the production bundle', () => {
  let metafile;

  beforeAll(async () => {
    ({ metafile } = await build({
      ...createBundleOptions('functions/src/index.ts', 'index.js'),
      absWorkingDir: ROOT_DIRECTORY,
      metafile: true,
      write: false,
    }));
  });

  test('contains only functions/src, core/src, server_core and the devDependencies', () => {
    const packageDirectories = Object.keys(devDependencies).map(name => `node_modules/${name}`);
    const directories = ['functions/src', 'core/src', 'server_core', ...packageDirectories];
    const otherPaths = Object.keys(metafile.inputs).filter(
      filePath =>
        !directories.some(directory => filePath.startsWith(`${directory}/`)) ||
        filePath.includes('.test.'),
    );
    expect(otherPaths).toEqual([]);
  });

  test('imports only the dependencies in functions/package.json', () => {
    const packageNames = metafile.outputs['index.js'].imports
      .filter(entry => !isBuiltin(entry.path))
      .map(entry => entry.path.match(/^(@[^/]+\/)?[^/]+/)[0]);
    expect(without(uniq(packageNames), ...Object.keys(dependencies))).toEqual([]);
  });
});
