import { randomInt } from 'node:crypto';
import { AppError, serverErrorCodeSchema } from '@corklight/core/errors';
import kebabCase from 'lodash/kebabCase';
import times from 'lodash/times';
import { appSettings } from './environment';

/** Returns a random address in the IPv6 documentation range. It is only used as a header value. */
export function createClientAddress(): string {
  return `2001:db8:${times(6, () => randomInt(0x10000).toString(16)).join(':')}`;
}

let defaultClientAddress = createClientAddress();

/** Runs before each test, so that per-client limits do not couple tests. Returns the new address. */
export function resetClientAddress(): string {
  defaultClientAddress = createClientAddress();
  return defaultClientAddress;
}

interface CallOptions {
  clientAddress?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Sends a callable request and returns the unparsed response, for tests that read a stream. */
export function postToFunction(
  name: string,
  data: unknown,
  member?: { idToken: string } | null,
  { clientAddress = defaultClientAddress, headers, signal }: CallOptions = {},
): Promise<Response> {
  return fetch(`${appSettings.functionsUrl}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': clientAddress,
      ...(member && { Authorization: `Bearer ${member.idToken}` }),
      ...headers,
    },
    body: JSON.stringify({ data }),
    signal,
  });
}

/** Calls a function as `member`, or as a guest. Resolves to its result or rejects with an AppError. */
export async function callFunction(...request: Parameters<typeof postToFunction>) {
  const response = await postToFunction(...request);
  if (!response.headers.get('Content-Type')?.includes('application/json')) {
    throw new AppError('unavailable', `${response.url} returned HTTP ${response.status}.`);
  }
  const { result, error } = JSON.parse(await response.text());
  if (error) {
    const code = serverErrorCodeSchema.parse(kebabCase(error.status));
    throw new AppError(code, error.message, error.details?.retryAt);
  }
  return result;
}
