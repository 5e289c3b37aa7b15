import { createShutdownSignal, runNode } from '../dev/stack/processes';
import { runCommand } from '../scripts/runCommand';
import { findChromium } from './e2e/support/chromium';
import { startTestStack } from './support/stack';

const JEST_ARGUMENTS = [
  require.resolve('jest/bin/jest'),
  '--selectProjects=emulator-batched',
  '--runInBand',
];
const PLAYWRIGHT_ARGUMENTS = [require.resolve('@playwright/test/cli'), 'test'];
const JAVA_OPTIONS = [
  // The optimizing compiler costs more CPU time than it saves in a test run.
  '-XX:TieredStopAtLevel=1',
  '-XX:+UseSerialGC',
  // The Firestore emulator scans every document for each query.
  ...(process.platform === 'linux' ? ['-XX:+UseTransparentHugePages'] : []),
].join(' ');
const NODE_OPTIONS = `--require "${require.resolve('./support/v8Flags')}"`;
const seedArguments = ['--no-samples', '--catalog-subset'];

async function serveStack(signal: AbortSignal): Promise<void> {
  const stack = await startTestStack({ seedArguments, webMode: 'development', signal });
  console.log(`The test stack is ready at ${stack.appUrl}. Function logs: ${stack.logPath}`);
  await stack.waitForShutdown();
}

async function runTests(signal: AbortSignal): Promise<void> {
  // Reports a missing browser before the stack starts.
  findChromium();
  const stack = await startTestStack({ seedArguments, webMode: 'production', signal });
  try {
    const options = { env: stack.environment, signal };
    const hasJestPassed = await runNode(JEST_ARGUMENTS, options);
    const hasPlaywrightPassed = await runNode(PLAYWRIGHT_ARGUMENTS, options);
    if (!hasJestPassed || !hasPlaywrightPassed) {
      throw new Error(`Integration tests failed. Function logs: ${stack.logPath}`);
    }
  } finally {
    await stack.close();
  }
}

runCommand(async () => {
  process.env.JAVA_TOOL_OPTIONS = `${JAVA_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;
  process.env.NODE_OPTIONS = `${NODE_OPTIONS} ${process.env.NODE_OPTIONS ?? ''}`;
  const command = process.argv[2];
  if (command === 'serve') {
    await serveStack(createShutdownSignal());
  } else if (command === undefined) {
    await runTests(createShutdownSignal());
  } else {
    throw new Error('Usage: tsx test/runIntegration.ts [serve]');
  }
});
