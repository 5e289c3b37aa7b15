import path from 'node:path';
import difference from 'lodash/difference';
import type { InlineConfig } from 'vite';
import { getAppSettings, getOrigin, HOST, type Ports } from './addresses';
import type { BrowserSettings } from './browserSettings';
import { INBOX_PATH } from './inboxMessage';
import { ROOT_DIRECTORY } from './paths';

/** `development` reloads on change. `production` serves one optimized build. */
export type WebMode = 'development' | 'production';

export async function startWebServer(stackDirectory: string, ports: Ports, mode: WebMode) {
  const { build, createServer, preview } = await import('vite');
  const settings: BrowserSettings = {
    app: getAppSettings(ports),
    hasModelServer: Boolean(process.env.MODEL_BASE_URL),
  };
  const serverOptions = {
    host: HOST,
    port: ports.app,
    strictPort: true,
    proxy: { [INBOX_PATH]: getOrigin(ports.inbox) },
  };
  const config: InlineConfig = {
    root: path.join(ROOT_DIRECTORY, 'dev/browser'),
    mode,
    logLevel: 'warn',
    clearScreen: false,
    cacheDir: path.join(stackDirectory, 'node_modules/.vite'),
    define: { BROWSER_SETTINGS: JSON.stringify(settings) },
    build: { outDir: path.join(stackDirectory, 'web'), emptyOutDir: true },
    server: serverOptions,
    preview: serverOptions,
  };
  if (mode === 'production') {
    await build(config);
  }
  const launcherListeners = process.listeners('SIGTERM');
  const server =
    mode === 'production' ? await preview(config) : await (await createServer(config)).listen();
  // Vite's SIGTERM listener would exit the process before the emulators have stopped.
  for (const listener of difference(process.listeners('SIGTERM'), launcherListeners)) {
    process.off('SIGTERM', listener);
  }
  return server;
}
