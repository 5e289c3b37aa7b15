import { z } from 'zod';
import { getAppSettings, PROJECT_ID, type Ports } from './addresses';

const accountListSchema = z.object({
  userInfo: z.array(z.object({ localId: z.string() })).default([]),
});

/** Calls the Auth emulator's admin API, which takes the constant token "owner". */
async function callAuthEmulator(ports: Ports, method: string, body: object): Promise<unknown> {
  const url = `${getAppSettings(ports).authApiUrl}/v1/projects/${PROJECT_ID}/${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} returned HTTP ${response.status}.`);
  }
  return response.json();
}

/**
 * The Auth emulator sets `validSince` of each imported account to the time of the import, which
 * revokes the ID tokens that browsers have stored. The Admin SDK cannot reset that field.
 */
export async function restoreSignIns(ports: Ports): Promise<void> {
  const { userInfo } = accountListSchema.parse(await callAuthEmulator(ports, 'accounts:query', {}));
  for (const { localId } of userInfo) {
    await callAuthEmulator(ports, 'accounts:update', { localId, validSince: '0' });
  }
}
