import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../scripts/runCommand';
import { readPortOffset } from './stack/portOffset';
import { ROOT_DIRECTORY } from './stack/paths';
import { createShutdownSignal } from './stack/processes';
import { startStack } from './stack/startStack';

runCommand(async () => {
  const { values } = parseArgs({
    options: { catalog: { type: 'string', multiple: true, default: [] } },
  });
  const portOffset = readPortOffset(0);
  const stack = await startStack({
    portOffset,
    seedArguments: values.catalog.flatMap(catalogPath => ['--catalog', catalogPath]),
    dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data', `stack-${portOffset}`),
    webMode: 'development',
    signal: createShutdownSignal(),
  });
  console.log(`\nCorklight is ready at ${stack.appUrl}`);
  console.log(`Function logs are in ${path.relative(ROOT_DIRECTORY, stack.logPath)}.`);
  console.log('Ctrl-C stops everything and saves the data in .dev-data/.');
  await stack.waitForShutdown();
});
