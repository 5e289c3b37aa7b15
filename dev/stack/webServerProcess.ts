import path from 'node:path';
import type { InlineConfig } from 'vite';
import { getErrorMessage } from '../../scripts/runCommand';
import { getAppSettings, getOrigin, getPorts, HOST } from './addresses';
import type { BrowserSettings } from './browserSettings';
import { INBOX_PATH } from './inboxMessage';
import { getStackDirectory, ROOT_DIRECTORY } from './paths';
import { scanSamplePlugin } from './scanSamplePlugin';

async function serveApp(mode: string | undefined, portOffset: number): Promise<void> {
  const { build, createServer, preview } = await import('vite');
  const ports = getPorts(portOffset);
  const stackDirectory = getStackDirectory(portOffset);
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
    plugins: [scanSamplePlugin],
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
    await preview(config);
  } else {
    const server = await createServer(config);
    await server.listen();
  }
}

// The IPC channel closes when the launcher exits, however it exits.
process.on('disconnect', () => process.exit());

serveApp(process.argv[2], Number(process.argv[3])).then(
  () => process.send?.('listening'),
  error => {
    console.error(getErrorMessage(error));
    process.exit(1);
  },
);
