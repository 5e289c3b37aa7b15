import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** `development` reloads on change. `production` serves one optimized build. */
export type WebMode = 'development' | 'production';

/** Runs Vite in a child process, because its Babel transforms would block the SMTP inbox. */
export async function startWebServer(portOffset: number, mode: WebMode) {
  const child = fork(path.join(__dirname, 'webServerProcess.ts'), [mode, String(portOffset)], {
    cwd: ROOT_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exited]);
  if (message !== 'listening') {
    throw new Error('The web server did not start.');
  }
  return {
    async close(): Promise<void> {
      child.kill();
      await exited;
    },
  };
}
