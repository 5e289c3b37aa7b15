/* global batchedTestPaths -- set by support/createBatchedProject.js */

describe.each(batchedTestPaths)('%s', testPath => {
  require(`../${testPath}`);
});
