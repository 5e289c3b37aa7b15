import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { HOST } from '../../../dev/stack/addresses';

export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`"${command}" was not found. Install Chromium, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
    ],
  };
}
