import type { ServerResponse } from 'node:http';
import type { Page } from '@playwright/test';
import { startModelServer, writeFrame } from '../../support/modelServer';

/** Redirects the page's next sommelierChat call to a loopback event stream that the test writes. */
export async function controlChatStream(page: Page) {
  const server = await startModelServer();
  page.once('close', server.close);
  const openResponse = new Promise<ServerResponse>(resolve => {
    server.setHandler(response => resolve(response.setHeader('Access-Control-Allow-Origin', '*')));
  });
  await page.route(
    '**/sommelierChat',
    route => route.continue({ url: server.settings.MODEL_BASE_URL }),
    { times: 1 },
  );
  return {
    sendText: async (text: string) =>
      writeFrame(await openResponse, { message: { text, wines: [] } }),
  };
}
