import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getServerEnvironment } from '../../dev/stack/addresses';
import { createClientAddress } from '../support/callFunction';
import { ports } from '../support/environment';

/** Calls a function of the bundle at `bundlePath` in a new process that uses the test emulators. */
export async function callBundle(bundlePath: string, functionName: string, data: unknown) {
  const execution = promisify(execFile)(
    process.execPath,
    [path.join(__dirname, 'callBundleProcess.js'), bundlePath, functionName],
    { cwd: path.dirname(bundlePath), env: getServerEnvironment(ports) },
  );
  execution.child.stdin?.end(JSON.stringify({ data, clientAddress: createClientAddress() }));
  return JSON.parse((await execution).stdout);
}
