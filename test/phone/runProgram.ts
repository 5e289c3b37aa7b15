import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an executable, given relative to node_modules, and resolves to its standard output. */
export async function runProgram(executable: string, args: string[], cwd = PROJECT_ROOT) {
  const executablePath = path.join(PROJECT_ROOT, 'node_modules', executable);
  // Jest's NODE_ENV and JEST_WORKER_ID would change the output of Babel plugins.
  const env = { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined };
  const { stdout } = await promisify(execFile)(executablePath, args, { cwd, env });
  return stdout;
}
