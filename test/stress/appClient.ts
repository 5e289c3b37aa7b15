import path from 'node:path';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';
import once from 'lodash/once';
import { auth } from '../support/admin';
import { appSettings } from '../support/environment';
import { createXmlHttpRequestClass } from './xmlHttpRequest';

export type AppClient = typeof import('./appApi');

const compileAppApi = once(() => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'appApi.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    // Shared with this process, so that `instanceof AppError` holds for every client.
    external: ['@corklight/core', 'zod', 'lodash'],
  });
  return compileFunction(outputFiles[0].text, ['module', 'require', 'fetch', 'XMLHttpRequest']);
});

/**
 * Returns a separate instance of src/api and the Firebase SDK, which hold one session in module
 * state. All of its requests go through `sendRequest`.
 */
export function createAppClient(sendRequest: typeof fetch): AppClient {
  const clientModule = { exports: {} as AppClient };
  compileAppApi()(clientModule, require, sendRequest, createXmlHttpRequestClass(sendRequest));
  const client = clientModule.exports;
  client.connectEmulators(appSettings, client.inMemoryPersistence);
  return client;
}

export async function signInWithoutCode(client: AppClient, userId: string): Promise<void> {
  const customToken = await auth.createCustomToken(userId);
  await client.signInWithCustomToken(client.getFirebase().auth, customToken);
}
