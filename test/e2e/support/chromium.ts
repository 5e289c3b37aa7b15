import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { HOST } from '../../../dev/stack/addresses';

const DISABLED_FEATURES = [
  // Each context would otherwise spend a CPU-second on renderers for the unseen address bar.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // Each navigation would otherwise create a new frame host and compositor.
  'RenderDocument',
  // This switch replaces Playwright's own, which disables the following.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`"${command}" was not found. Install Chromium, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      ...extraArguments,
    ],
  };
}
