import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';

/** Runs Node in the project root with the terminal's output. Resolves to whether it exited with 0. */
export async function runNode(
  nodeArguments: string[],
  options: Pick<SpawnOptions, 'env' | 'signal'>,
): Promise<boolean> {
  const child = spawn(process.execPath, nodeArguments, {
    ...options,
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

/** Returns a signal that aborts on SIGINT, SIGTERM or SIGHUP, which then no longer end the process. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  controller.signal.addEventListener('abort', () => console.log('\nStopping…'));
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort(new Error(`Interrupted by ${signalName}.`)));
  }
  return controller.signal;
}
