const { readFileSync } = require('node:fs');
const path = require('node:path');
const partition = require('lodash/partition');
const { globSync } = require('tinyglobby');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Module mocks, spies, fake timers and environment variables would affect the batch's other files. */
const GLOBAL_STATE_PATTERN = /\bjest\s*\.(?!fn\b)|process\.env|\/emptyProject'/;

function requiresIsolation(testPath) {
  return GLOBAL_STATE_PATTERN.test(readFileSync(path.join(ROOT_DIRECTORY, testPath), 'utf8'));
}

/**
 * Returns a Jest project with the same tests as `project`. The files that change no global state
 * run in one sandbox, which loads, initializes and optimizes each module once instead of per file.
 */
function createBatchedProject(project) {
  const testPaths = globSync(
    project.testMatch.map(pattern => pattern.replace('<rootDir>/', '')),
    { cwd: ROOT_DIRECTORY, ignore: '**/node_modules' },
  );
  const [isolatedTestPaths, batchedTestPaths] = partition(testPaths.sort(), requiresIsolation);
  return {
    ...project,
    displayName: `${project.displayName}-batched`,
    globals: { batchedTestPaths },
    testMatch: ['test/batch.test.js', ...isolatedTestPaths].map(
      testPath => `<rootDir>/${testPath}`,
    ),
  };
}

module.exports = { createBatchedProject };
